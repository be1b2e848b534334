import type { ReactNode } from 'react'
import { z } from 'zod'

import { email } from '@crime-watch/contract/fields'
import { inviteeName } from '@crime-watch/contract/invites'
import { whyNotGrant } from '@crime-watch/contract/policy'
import { premisesName } from '@crime-watch/contract/premises'
import { ROLE_LABELS, role } from '@crime-watch/contract/roles'

import { AddressField } from '@/components/screens/invite/AddressField'
import { useSlipCheck } from '@/components/screens/invite/useSlipCheck'
import { ChoiceField } from '@/components/ui/field/ChoiceField'
import { SubmitButton } from '@/components/ui/field/SubmitButton'
import { TextField } from '@/components/ui/field/TextField'
import { Sheet } from '@/components/ui/overlay/Sheet'

import { useSchemaForm } from '@/hooks/useSchemaForm'
import { useScheme } from '@/hooks/useScheme'
import { optionsFrom } from '@/utils/options'

import type { DraftRow } from './draft'
import type { Draft } from './useDraft'

interface Props {
	row: DraftRow
	draft: Draft
	onClose: () => void
}

const schema = z.object({
	email,
	name: inviteeName,
	role,
	premises: premisesName.or(z.literal(''))
})

export function FixRow({ row, draft, onClose }: Props): ReactNode {
	const { holder } = useScheme()
	const slips = useSlipCheck()
	const form = useSchemaForm({
		schema,
		defaults: {
			email: row.email,
			name: row.name ?? '',
			role: row.role,
			premises: row.premises ?? ''
		},
		guard: false,
		async onSubmit(values) {
			slips.query(values.email)
			await draft.change(row.id, {
				...values,
				outcome: 'new',
				remark: null
			})
			onClose()
		}
	})
	const roles = optionsFrom(ROLE_LABELS)
		.reverse()
		.map(option => ({
			...option,
			whyNot: whyNotGrant(holder, { role: option.value, permissions: [] })
		}))

	return (
		<Sheet
			title={`Fix line ${row.line}`}
			onClose={onClose}
			mayClose={form.mayLeave}
			footer={<SubmitButton form={form} label='Save the row' />}
		>
			<AddressField
				form={form}
				name='email'
				label='Email address'
				suggestion={slips.suggestion}
			/>
			<TextField
				form={form}
				name='name'
				label='Name (optional)'
				kind='words'
			/>
			<TextField
				form={form}
				name='premises'
				label='Premises (optional)'
				kind='words'
			/>
			<ChoiceField form={form} name='role' label='Role' options={roles} />
		</Sheet>
	)
}
