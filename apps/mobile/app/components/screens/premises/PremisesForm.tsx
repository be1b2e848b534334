import type { ReactNode } from 'react'

import {
	type Premises,
	createPremises,
	editPremises
} from '@crime-watch/contract/premises'

import { TextField } from '@/components/ui/field/TextField'
import { FormSheet } from '@/components/ui/overlay/FormSheet'

import { useEditVersion } from '@/hooks/useEditVersion'
import { useSchemaForm } from '@/hooks/useSchemaForm'
import { useScheme } from '@/hooks/useScheme'
import { useWrite } from '@/hooks/useWrite'

interface Props {
	/** Left out, a new one is added. */
	premises?: Premises
	onClose: () => void
	onSaved?: (premises: Premises) => unknown
}

export function PremisesForm({ premises, onClose, onSaved }: Props): ReactNode {
	const { schemeId } = useScheme()
	const [create] = useWrite(createPremises)
	const [edit] = useWrite(editPremises)
	const version = useEditVersion(premises?.version)
	const form = useSchemaForm({
		schema: createPremises.body,
		defaults: {
			name: premises?.name ?? '',
			address: premises?.address ?? '',
			postcode: premises?.postcode ?? '',
			phone: premises?.phone ?? ''
		},
		onSubmit: async body => {
			const saved = await (premises
				? edit({
						params: { schemeId, premisesId: premises.id },
						body: { ...body, version: version() }
					})
				: create({ params: { schemeId }, body }))
			onClose()
			await onSaved?.(saved)
		}
	})
	return (
		<FormSheet
			title={premises ? 'Edit premises' : 'Add premises'}
			onClose={onClose}
			form={form}
			action='Save premises'
		>
			<TextField form={form} name='name' label='Name' kind='words' />
			<TextField
				form={form}
				name='address'
				label='Address (optional)'
				kind='words'
			/>
			<TextField
				form={form}
				name='postcode'
				label='Postcode (optional)'
				kind='capitals'
			/>
			<TextField
				form={form}
				name='phone'
				label='Phone (optional)'
				hint='Shown to its own staff and to those who manage members.'
				kind='phone'
				autoComplete='off'
				submits
			/>
		</FormSheet>
	)
}
