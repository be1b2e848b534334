import UserPlus from 'lucide-react-native/icons/user-plus'
import { type ReactNode, useState } from 'react'
import { useController, useWatch } from 'react-hook-form'

import { inviteToSeveral } from '@crime-watch/contract/invites'
import { whyNotGrant } from '@crime-watch/contract/policy'
import { ROLE_LABELS, ROLE_MEANINGS } from '@crime-watch/contract/roles'

import { Page } from '@/components/layout/Page'
import { EmptyState } from '@/components/ui/EmptyState'
import { ChoiceField } from '@/components/ui/field/ChoiceField'
import { FieldFrame } from '@/components/ui/field/FieldFrame'
import { SubmitButton } from '@/components/ui/field/SubmitButton'
import { TextField } from '@/components/ui/field/TextField'

import { useNeedsConnection } from '@/hooks/useNeedsConnection'
import { useOpenSchemes } from '@/hooks/useOpenSchemes'
import { type SchemeStanding, standingIn } from '@/hooks/useOptionalScheme'
import { useSchemaForm } from '@/hooks/useSchemaForm'
import { useWrite } from '@/hooks/useWrite'
import { severalForm } from '@/schemas/invite.schema'
import { optionsFrom } from '@/utils/options'

import { SchemeTicks } from '../my-schemes/SchemeTicks'
import { AddressField } from './AddressField'
import { SeveralInvited, type SeveralSent } from './SeveralInvited'
import { TermsFields } from './TermsFields'
import { useSlipCheck } from './useSlipCheck'

const TITLE = 'Invite to several schemes'

export function InviteToSeveral(): ReactNode {
	const schemes = useOpenSchemes().map(standingIn)
	const offline = useNeedsConnection()
	const [send] = useWrite(inviteToSeveral)
	const [sent, setSent] = useState<SeveralSent | null>(null)
	const slips = useSlipCheck()
	const form = useSchemaForm({
		schema: severalForm,
		defaults: {
			email: '',
			name: '',
			role: 'member',
			schemeIds: [],
			endsAt: null,
			note: ''
		},
		async onSubmit(body) {
			slips.query(body.email)
			setSent({ email: body.email, ...(await send({ body })) })
		}
	})
	const role = useWatch({ control: form.control, name: 'role' })
	const { field, fieldState } = useController({
		control: form.control,
		name: 'schemeIds'
	})
	// A tick made for another role stays free, so that it can be taken off.
	const whyNot = ({ schemeId, holder }: SchemeStanding): string | null =>
		field.value.includes(schemeId)
			? null
			: whyNotGrant(holder, { role, permissions: [] })

	if (sent) return <SeveralInvited {...sent} />
	if (schemes.length === 0)
		return (
			<Page title={TITLE}>
				<EmptyState
					icon={UserPlus}
					title='No schemes to invite to'
					hint='Join or create a scheme first.'
				/>
			</Page>
		)
	return (
		<Page
			title={TITLE}
			footer={
				<SubmitButton
					form={form}
					label='Send invitation'
					whyNot={offline}
				/>
			}
		>
			<AddressField
				form={form}
				name='email'
				label='Email address'
				hint='They get one email, and accept every scheme together.'
				suggestion={slips.suggestion}
			/>
			<TextField
				form={form}
				name='name'
				label='Name (optional)'
				kind='words'
			/>
			<ChoiceField
				form={form}
				name='role'
				label='Role'
				options={optionsFrom(ROLE_LABELS, ROLE_MEANINGS).reverse()}
			/>
			<FieldFrame
				label='Schemes'
				hint={
					schemes.every(one => one.may('manageMembers'))
						? undefined
						: 'Where you do not manage members, you can invite only to a premises that you manage.'
				}
				error={fieldState.error?.message}
			>
				<SchemeTicks
					schemes={schemes}
					value={field.value}
					onChange={field.onChange}
					whyNot={whyNot}
				/>
			</FieldFrame>
			<TermsFields form={form} endsAt='endsAt' note='note' />
		</Page>
	)
}
