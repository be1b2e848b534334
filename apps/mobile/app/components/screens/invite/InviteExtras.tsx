import type { ReactNode } from 'react'
import { useWatch } from 'react-hook-form'
import type { z } from 'zod'

import { whyNotGrant } from '@crime-watch/contract/policy'
import { listPresets } from '@crime-watch/contract/presets'
import { PERMISSION_WORDS } from '@crime-watch/contract/roles'

import { ChoiceField } from '@/components/ui/field/ChoiceField'

import { useRead } from '@/hooks/useRead'
import type { SchemaForm } from '@/hooks/useSchemaForm'
import { useScheme } from '@/hooks/useScheme'
import type { inviteForm } from '@/schemas/invite.schema'

import { TermsFields } from './TermsFields'

interface Props {
	form: SchemaForm<z.input<typeof inviteForm>, z.output<typeof inviteForm>>
}

export function InviteExtras({ form }: Props): ReactNode {
	const { schemeId, holder } = useScheme()
	const role = useWatch({ control: form.control, name: 'role' })
	const presets =
		useRead(listPresets, { params: { schemeId } }).data?.items ?? []
	const options = presets.map(({ id, name, permissions }) => ({
		value: id,
		label: name,
		hint: permissions.map(one => PERMISSION_WORDS[one].label).join(', '),
		whyNot: whyNotGrant(holder, { role: 'member', permissions })
	}))

	return (
		<>
			{role !== 'coordinator' && (
				<ChoiceField
					dropDown
					form={form}
					name='presetId'
					label='Preset (optional)'
					hint={
						presets.length > 0
							? 'Gives them its permissions, and its name as their title.'
							: 'This scheme has no presets yet.'
					}
					none='The role’s usual permissions'
					options={options}
				/>
			)}
			<TermsFields form={form} endsAt='endsAt' note='note' />
		</>
	)
}
