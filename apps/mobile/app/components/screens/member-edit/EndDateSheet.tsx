import type { ReactNode } from 'react'

import { londonDay, shift } from '@crime-watch/contract/london'

import { Text } from '@/components/ui/Text'
import { DateField } from '@/components/ui/field/DateField'
import { FormSheet } from '@/components/ui/overlay/FormSheet'

import { useSchemaForm } from '@/hooks/useSchemaForm'
import { endDateForm } from '@/schemas/member-edit.schema'

import type { EditSheetProps } from './edit.types'

export function EndDateSheet({
	who,
	member,
	onApply,
	onClose
}: EditSheetProps): ReactNode {
	const form = useSchemaForm({
		schema: endDateForm,
		defaults: { endsAt: member?.endsAt ? londonDay(member.endsAt) : null },
		onSubmit: onApply
	})
	return (
		<FormSheet
			title={`End date for ${who}`}
			form={form}
			action='Save'
			onClose={onClose}
		>
			<Text tone='quiet'>
				For seasonal staff and postings. They and the scheme’s managers
				are told a week before.
			</Text>
			<DateField
				form={form}
				name='endsAt'
				label='Access ends on'
				hint='It ends as this day begins. Leave it empty for no end date.'
				earliest={londonDay(shift(new Date(), { days: 1 }))}
			/>
		</FormSheet>
	)
}
