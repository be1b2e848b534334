import type { ReactNode } from 'react'
import { z } from 'zod'

import { whyNotGrant } from '@crime-watch/contract/policy'
import { permissions } from '@crime-watch/contract/roles'

import { ChoiceField } from '@/components/ui/field/ChoiceField'
import { TickListField } from '@/components/ui/field/TickListField'
import { FormSheet } from '@/components/ui/overlay/FormSheet'

import { useSchemaForm } from '@/hooks/useSchemaForm'
import { useScheme } from '@/hooks/useScheme'
import { optionsFrom } from '@/utils/options'

import { PERMISSION_OPTIONS } from '../members/describe-member'
import type { EditSheetProps } from './edit.types'

export function PermissionsSheet({
	who,
	onApply,
	onClose
}: EditSheetProps): ReactNode {
	const { holder } = useScheme()
	const form = useSchemaForm({
		schema: z.object({
			way: z.enum(['give', 'take']),
			chosen: permissions.min(1, 'Tick at least one.')
		}),
		defaults: { way: 'give', chosen: [] },
		onSubmit: ({ way, chosen }) => onApply({ [way]: chosen })
	})
	return (
		<FormSheet
			title={`Permissions for ${who}`}
			form={form}
			action='Change permissions'
			onClose={onClose}
		>
			<ChoiceField
				form={form}
				name='way'
				label='Change'
				options={optionsFrom({ give: 'Give', take: 'Take away' })}
			/>
			<TickListField
				form={form}
				name='chosen'
				label='Permissions'
				hint='Their other permissions stay as they are.'
				options={PERMISSION_OPTIONS.map(option => ({
					...option,
					whyNot: whyNotGrant(holder, {
						role: 'member',
						permissions: [option.value]
					})
				}))}
			/>
		</FormSheet>
	)
}
