import type { ReactNode } from 'react'

import { Text } from '@/components/ui/Text'
import { TextField } from '@/components/ui/field/TextField'
import { FormSheet } from '@/components/ui/overlay/FormSheet'

import { useSchemaForm } from '@/hooks/useSchemaForm'
import { removalForm } from '@/schemas/member-edit.schema'

import type { EditSheetProps } from './edit.types'

export function RemoveSheet({
	who,
	onApply,
	onClose
}: EditSheetProps): ReactNode {
	const form = useSchemaForm({
		schema: removalForm,
		defaults: { reason: '' },
		onSubmit: ({ reason }) => onApply({ reason, status: 'removed' })
	})
	return (
		<FormSheet
			title={`Remove ${who}`}
			form={form}
			action='Remove'
			destructive
			onClose={onClose}
		>
			<Text tone='quiet'>
				Their access ends at once, and their app wipes this scheme when
				it is next online. You can reinstate them from Former members.
			</Text>
			<TextField
				form={form}
				name='reason'
				label='Reason (optional)'
				hint='They will see this.'
			/>
		</FormSheet>
	)
}
