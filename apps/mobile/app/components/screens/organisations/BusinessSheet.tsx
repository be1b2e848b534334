import type { ReactNode } from 'react'

import {
	type Organisation,
	createBusiness,
	renameBusiness
} from '@crime-watch/contract/organisations'

import { TextField } from '@/components/ui/field/TextField'
import { FormSheet } from '@/components/ui/overlay/FormSheet'

import { useSchemaForm } from '@/hooks/useSchemaForm'
import { useWrite } from '@/hooks/useWrite'

interface Props {
	/** Given to rename it. */
	business?: Organisation
	onClose: () => void
}

export function BusinessSheet({ business, onClose }: Props): ReactNode {
	const [create] = useWrite(createBusiness)
	const [rename] = useWrite(renameBusiness)
	const form = useSchemaForm({
		schema: createBusiness.body,
		defaults: { name: business?.name ?? '' },
		onSubmit: async body => {
			await (business
				? rename({ params: { organisationId: business.id }, body })
				: create({ body }))
			onClose()
		}
	})
	return (
		<FormSheet
			title={business ? 'Rename the business' : 'Set up a business'}
			form={form}
			action={business ? 'Save' : 'Set up'}
			onClose={onClose}
		>
			<TextField
				form={form}
				name='name'
				label='Business name'
				hint='Its badge shows the company email domain that its people have proved, never this name.'
				kind='words'
				submits
			/>
		</FormSheet>
	)
}
