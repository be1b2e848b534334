import type { ReactNode } from 'react'

import {
	type Preset,
	createPreset,
	updatePreset
} from '@crime-watch/contract/presets'

import { TextField } from '@/components/ui/field/TextField'
import { TickListField } from '@/components/ui/field/TickListField'
import { FormSheet } from '@/components/ui/overlay/FormSheet'

import { useEditVersion } from '@/hooks/useEditVersion'
import { useSchemaForm } from '@/hooks/useSchemaForm'
import { useScheme } from '@/hooks/useScheme'
import { callApi } from '@/services/api/call-api.service'

import { PERMISSION_OPTIONS } from '../members/describe-member'

interface Props {
	/** Left out for a new one. */
	preset?: Preset
	onClose: () => void
}

export function PresetForm({ preset, onClose }: Props): ReactNode {
	const { schemeId } = useScheme()
	const versionSeen = useEditVersion(preset?.version)
	const form = useSchemaForm({
		schema: createPreset.body,
		defaults: {
			name: preset?.name ?? '',
			permissions: preset?.permissions ?? []
		},
		async onSubmit(body) {
			await (preset
				? callApi(updatePreset, {
						params: { schemeId, presetId: preset.id },
						body: { ...body, version: versionSeen() }
					})
				: callApi(createPreset, { params: { schemeId }, body }))
			onClose()
		}
	})
	return (
		<FormSheet
			title={preset ? 'Edit preset' : 'New preset'}
			form={form}
			action='Save preset'
			onClose={onClose}
		>
			<TextField
				form={form}
				name='name'
				label='Name'
				hint='Shown as their title, such as Secretary or Door staff.'
			/>
			<TickListField
				form={form}
				name='permissions'
				label='Permissions'
				hint={
					preset &&
					'Everyone with this preset gains what you tick and loses what you untick.'
				}
				options={PERMISSION_OPTIONS}
			/>
		</FormSheet>
	)
}
