import type { ReactNode } from 'react'
import { useWatch } from 'react-hook-form'
import type { z } from 'zod'

import { londonDay, shift } from '@crime-watch/contract/london'
import { whyNotGrant } from '@crime-watch/contract/policy'
import { listPresets } from '@crime-watch/contract/presets'
import { PERMISSION_WORDS } from '@crime-watch/contract/roles'

import { ChoiceField } from '@/components/ui/field/ChoiceField'
import { DateField } from '@/components/ui/field/DateField'
import { TextField } from '@/components/ui/field/TextField'

import { useRead } from '@/hooks/useRead'
import type { SchemaForm } from '@/hooks/useSchemaForm'
import { useScheme } from '@/hooks/useScheme'
import type { inviteForm } from '@/schemas/invite.schema'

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
			<DateField
				form={form}
				name='endsAt'
				label='Access ends on (optional)'
				hint='For seasonal staff, or an officer’s posting.'
				earliest={londonDay(shift(new Date(), { days: 1 }))}
			/>
			<TextField
				form={form}
				name='note'
				label='Personal note (optional)'
				hint='They read this in the email and in the app.'
				kind='prose'
			/>
		</>
	)
}
