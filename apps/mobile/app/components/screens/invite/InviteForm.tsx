import Plus from 'lucide-react-native/icons/plus'
import Users from 'lucide-react-native/icons/users'
import { type ReactNode, useState } from 'react'

import type { InvitingHolder } from '@crime-watch/contract/invite-policy'
import {
	INVITE_DAYS,
	type IssuedInvite,
	createInvite
} from '@crime-watch/contract/invites'
import { whyNotGrant } from '@crime-watch/contract/policy'
import { ROLE_LABELS, ROLE_MEANINGS } from '@crime-watch/contract/roles'

import { Page } from '@/components/layout/Page'
import { PremisesField } from '@/components/screens/premises/PremisesField'
import { Button } from '@/components/ui/button/Button'
import { ChoiceField } from '@/components/ui/field/ChoiceField'
import { SubmitButton } from '@/components/ui/field/SubmitButton'
import { TextField } from '@/components/ui/field/TextField'

import { useSchemaForm } from '@/hooks/useSchemaForm'
import { useScheme } from '@/hooks/useScheme'
import { useStack } from '@/hooks/useStack'
import { useWrite } from '@/hooks/useWrite'
import { inviteForm } from '@/schemas/invite.schema'
import { optionsFrom } from '@/utils/options'

import { AddressField } from './AddressField'
import { InviteExtras } from './InviteExtras'
import { useSlipCheck } from './useSlipCheck'

interface Props {
	title: string
	inviter: InvitingHolder
	premisesId?: string
	onSent: (invite: IssuedInvite) => void
}

export function InviteForm({
	title,
	inviter,
	premisesId,
	onSent
}: Props): ReactNode {
	const { schemeId, may } = useScheme()
	const stack = useStack()
	const ownStaffOnly = !may('manageMembers')
	const [send] = useWrite(createInvite)
	const [extras, setExtras] = useState(false)
	const slips = useSlipCheck()
	const form = useSchemaForm({
		schema: inviteForm,
		defaults: {
			email: '',
			name: '',
			role: 'member',
			premisesId:
				premisesId ?? (ownStaffOnly ? inviter.managed[0]?.id : null),
			presetId: null,
			endsAt: null,
			note: ''
		},
		async onSubmit(body) {
			slips.query(body.email)
			onSent(await send({ params: { schemeId }, body }))
		}
	})
	const roles = optionsFrom(ROLE_LABELS, ROLE_MEANINGS)
		.reverse()
		.map(option => ({
			...option,
			whyNot: whyNotGrant(inviter, {
				role: option.value,
				permissions: []
			})
		}))

	return (
		<Page
			title={title}
			footer={<SubmitButton form={form} label='Send invitation' />}
		>
			<Button
				label='Invite a list'
				variant='outline'
				icon={Users}
				onPress={() => stack.navigate('InviteMany', { schemeId })}
			/>
			<AddressField
				form={form}
				name='email'
				label='Email address'
				hint={`They get a code that works once, for ${INVITE_DAYS} days.`}
				suggestion={slips.suggestion}
			/>
			<TextField
				form={form}
				name='name'
				label='Name (optional)'
				kind='words'
			/>
			<PremisesField
				form={form}
				name='premisesId'
				label={ownStaffOnly ? 'Premises' : 'Premises (optional)'}
				managed={ownStaffOnly}
			/>
			<ChoiceField form={form} name='role' label='Role' options={roles} />
			{extras ? (
				<InviteExtras form={form} />
			) : (
				<Button
					label='Add a preset, end date or note'
					variant='quiet'
					icon={Plus}
					onPress={() => setExtras(true)}
				/>
			)}
		</Page>
	)
}
