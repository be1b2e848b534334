import type { ReactNode } from 'react'

import { memberEdit } from '@crime-watch/contract/members'
import { ROLE_LABELS, ROLE_MEANINGS } from '@crime-watch/contract/roles'

import { ChoiceField } from '@/components/ui/field/ChoiceField'
import { FormSheet } from '@/components/ui/overlay/FormSheet'

import { useSchemaForm } from '@/hooks/useSchemaForm'
import { optionsFrom } from '@/utils/options'

import type { EditSheetProps } from './edit.types'

export function RoleSheet({
	who,
	member,
	onApply,
	onClose
}: EditSheetProps): ReactNode {
	const form = useSchemaForm({
		schema: memberEdit.pick({ role: true }).required(),
		defaults: { role: member?.role },
		onSubmit: onApply
	})
	return (
		<FormSheet
			title={`Role for ${who}`}
			form={form}
			action='Change role'
			onClose={onClose}
		>
			<ChoiceField
				form={form}
				name='role'
				label='Role'
				hint='A new role replaces their permissions with that role’s usual ones.'
				options={optionsFrom(ROLE_LABELS, ROLE_MEANINGS).reverse()}
			/>
		</FormSheet>
	)
}
