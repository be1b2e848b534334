import { type ReactNode, useState } from 'react'

import {
	INVITE_DAYS,
	type IssuedInvite,
	createInvite
} from '@crime-watch/contract/invites'
import { whyNotGrant } from '@crime-watch/contract/policy'
import { ROLE_LABELS, ROLE_MEANINGS } from '@crime-watch/contract/roles'

import { Page } from '@/components/layout/Page'
import { Button } from '@/components/ui/button/Button'
import { ChoiceField } from '@/components/ui/field/ChoiceField'
import { SubmitButton } from '@/components/ui/field/SubmitButton'
import { TextField } from '@/components/ui/field/TextField'

import { useSchemaForm } from '@/hooks/useSchemaForm'
import { useScheme } from '@/hooks/useScheme'
import { useWrite } from '@/hooks/useWrite'
import type { ScreenProps } from '@/navigation/navigation.types'
import { optionsFrom } from '@/utils/options'

import { InviteSent } from './InviteSent'

export function Invite({ navigation }: ScreenProps<'Invite'>): ReactNode {
	const { schemeId, holder, whyNot } = useScheme()
	const [send] = useWrite(createInvite)
	const [sent, setSent] = useState<IssuedInvite | null>(null)
	const form = useSchemaForm({
		schema: createInvite.body,
		defaults: { email: '', role: 'member' },
		clear: true,
		onSubmit: async body =>
			setSent(await send({ params: { schemeId }, body }))
	})
	const roles = optionsFrom(ROLE_LABELS, ROLE_MEANINGS)
		.reverse()
		.map(option => ({
			...option,
			whyNot: whyNotGrant(holder, { role: option.value, permissions: [] })
		}))

	if (sent)
		return (
			<Page
				title='Invite someone'
				footer={
					<Button label='Done' onPress={() => navigation.goBack()} />
				}
			>
				<InviteSent invite={sent} />
				<Button
					label='Invite another'
					variant='outline'
					onPress={() => setSent(null)}
				/>
			</Page>
		)

	return (
		<Page
			title='Invite someone'
			footer={
				<SubmitButton
					form={form}
					label='Send invitation'
					whyNot={whyNot('manageMembers')}
				/>
			}
		>
			<TextField
				form={form}
				name='email'
				label='Email address'
				hint={`They get a code that works once, for ${INVITE_DAYS} days.`}
				kind='otherEmail'
			/>
			<ChoiceField form={form} name='role' label='Role' options={roles} />
		</Page>
	)
}
