import type { ReactNode } from 'react'

import { resendInvite } from '@crime-watch/contract/invite-follow-up'
import type { Invite } from '@crime-watch/contract/invites'

import { AddressField } from '@/components/screens/invite/AddressField'
import { useSlipCheck } from '@/components/screens/invite/useSlipCheck'
import { SubmitButton } from '@/components/ui/field/SubmitButton'
import { Sheet } from '@/components/ui/overlay/Sheet'
import { toast } from '@/components/ui/toast'

import { useSchemaForm } from '@/hooks/useSchemaForm'
import { useWrite } from '@/hooks/useWrite'

interface Props {
	invite: Invite
	onClose: () => void
}

const schema = resendInvite.body.required()

export function CorrectAddress({ invite, onClose }: Props): ReactNode {
	const [resend] = useWrite(resendInvite)
	const slips = useSlipCheck()
	const form = useSchemaForm({
		schema,
		defaults: { email: invite.email },
		async onSubmit(body) {
			slips.query(body.email)
			await resend({
				params: { schemeId: invite.schemeId, inviteId: invite.id },
				body
			})
			toast.success(`${body.email} has a new code.`)
			onClose()
		}
	})
	return (
		<Sheet
			title='Correct the address'
			onClose={onClose}
			mayClose={form.mayLeave}
			footer={<SubmitButton form={form} label='Save and resend' />}
		>
			<AddressField
				form={form}
				name='email'
				label='Email address'
				hint='They get a new code. The old code and link stop working.'
				suggestion={slips.suggestion}
				submits
			/>
		</Sheet>
	)
}
