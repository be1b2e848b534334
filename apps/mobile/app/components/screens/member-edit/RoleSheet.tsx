import type { ReactNode } from 'react'

import { memberEdit } from '@crime-watch/contract/members'
import { ROLE_LABELS, ROLE_MEANINGS } from '@crime-watch/contract/roles'

import { ChoiceField } from '@/components/ui/field/ChoiceField'
import { FormSheet } from '@/components/ui/overlay/FormSheet'

import { useSchemaForm } from '@/hooks/useSchemaForm'
import { useScheme } from '@/hooks/useScheme'
import { optionsFrom } from '@/utils/options'

import type { EditSheetProps } from './edit.types'

const RESETS =
	'A new role replaces their permissions with that role’s usual ones.'
const TWO_STEP =
	'An Authority or Coordinator is kept out of this scheme until they turn on two-step sign-in.'

export function RoleSheet({
	who,
	member,
	onApply,
	onClose
}: EditSheetProps): ReactNode {
	const { requireTwoStep } = useScheme().scheme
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
				hint={requireTwoStep ? `${RESETS} ${TWO_STEP}` : RESETS}
				options={optionsFrom(ROLE_LABELS, ROLE_MEANINGS).reverse()}
			/>
		</FormSheet>
	)
}
