import type { ReactNode } from 'react'

import {
	ORGANISATION_LIMITS,
	inviteColleague
} from '@crime-watch/contract/organisations'

import { TextField } from '@/components/ui/field/TextField'
import { FormSheet } from '@/components/ui/overlay/FormSheet'
import { toast } from '@/components/ui/toast'

import { useSchemaForm } from '@/hooks/useSchemaForm'
import { useWrite } from '@/hooks/useWrite'

interface Props {
	organisationId: string
	onClose: () => void
}

export function InviteSheet({ organisationId, onClose }: Props): ReactNode {
	const [invite] = useWrite(inviteColleague)
	const form = useSchemaForm({
		schema: inviteColleague.body,
		defaults: { email: '' },
		onSubmit: async body => {
			await invite({ params: { organisationId }, body })
			toast.success(`${body.email} is invited.`)
			onClose()
		}
	})
	return (
		<FormSheet
			title='Invite a colleague'
			form={form}
			action='Invite'
			onClose={onClose}
		>
			<TextField
				form={form}
				name='email'
				label='Their email address'
				hint={`It waits for them for ${ORGANISATION_LIMITS.invitationDays} days. If they have no account, ask them to create one with this address.`}
				kind='otherEmail'
				submits
			/>
		</FormSheet>
	)
}
