import type { ReactNode } from 'react'
import { z } from 'zod'

import { whyNotGrant } from '@crime-watch/contract/policy'
import { type Preset, listPresets } from '@crime-watch/contract/presets'

import { Loaded } from '@/components/ui/Loaded'
import { ChoiceField } from '@/components/ui/field/ChoiceField'
import { FormSheet } from '@/components/ui/overlay/FormSheet'

import { useRead } from '@/hooks/useRead'
import { useSchemaForm } from '@/hooks/useSchemaForm'
import { useScheme } from '@/hooks/useScheme'
import type { Option } from '@/types/option.types'

import { sayPermissions } from '../members/describe-member'
import type { EditSheetProps } from './edit.types'

export function PresetSheet({
	who,
	member,
	onApply,
	onClose
}: EditSheetProps): ReactNode {
	const { schemeId, holder } = useScheme()
	const read = useRead(listPresets, { params: { schemeId } })
	const form = useSchemaForm({
		schema: z.object({ presetId: z.string() }),
		defaults: { presetId: member && (member.presetId ?? '') },
		onSubmit: ({ presetId }) => onApply({ presetId: presetId || null })
	})
	const optionFor = ({ id, name, permissions }: Preset): Option => ({
		value: id,
		label: name,
		hint: sayPermissions(permissions),
		whyNot:
			whyNotGrant(holder, { role: 'member', permissions }) ??
			whyNotGrant(
				holder,
				{ role: 'member', permissions },
				member?.permissions
			)
	})
	return (
		<FormSheet
			title={`Preset for ${who}`}
			form={form}
			action='Apply preset'
			onClose={onClose}
		>
			<Loaded read={read}>
				{({ items }) => (
					<ChoiceField
						form={form}
						name='presetId'
						label='Preset'
						hint={
							items.length > 0
								? 'It replaces their permissions and shows as their title.'
								: 'This scheme has none yet. A Coordinator can add them under Manage, then Presets.'
						}
						options={[
							...items.map(optionFor),
							{
								value: '',
								label: 'No preset',
								hint: 'Their permissions stay as they are.'
							}
						]}
					/>
				)}
			</Loaded>
		</FormSheet>
	)
}
