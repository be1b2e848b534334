import type { ReactNode } from 'react'

import { londonDay, shift } from '@crime-watch/contract/london'

import { Text } from '@/components/ui/Text'
import { DateField } from '@/components/ui/field/DateField'
import { TextField } from '@/components/ui/field/TextField'
import { FormSheet } from '@/components/ui/overlay/FormSheet'

import { useSchemaForm } from '@/hooks/useSchemaForm'
import { suspensionForm } from '@/schemas/member-edit.schema'

import type { EditSheetProps } from './edit.types'

export function SuspendSheet({
	who,
	member,
	onApply,
	onClose
}: EditSheetProps): ReactNode {
	const already = member?.status === 'suspended'
	const form = useSchemaForm({
		schema: suspensionForm,
		defaults: {
			reason: member?.statusReason ?? '',
			suspendedUntil:
				already && member.suspendedUntil
					? londonDay(member.suspendedUntil)
					: null
		},
		onSubmit: values => onApply({ ...values, status: 'suspended' })
	})
	return (
		<FormSheet
			title={already ? `Suspension of ${who}` : `Suspend ${who}`}
			form={form}
			action={already ? 'Save' : 'Suspend'}
			destructive={!already}
			onClose={onClose}
		>
			<Text tone='quiet'>
				While suspended they see nothing of this scheme. They keep their
				role and premises, and their other schemes go on working.
			</Text>
			<TextField
				form={form}
				name='reason'
				label='Reason (optional)'
				hint='They will see this.'
			/>
			<DateField
				form={form}
				name='suspendedUntil'
				label='Access returns on (optional)'
				hint='Left empty, it lasts until someone lifts it.'
				earliest={londonDay(shift(new Date(), { days: 1 }))}
			/>
		</FormSheet>
	)
}
