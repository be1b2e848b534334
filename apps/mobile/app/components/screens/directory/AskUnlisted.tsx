import type { ReactNode } from 'react'

import { TextField } from '@/components/ui/field/TextField'
import { FormSheet } from '@/components/ui/overlay/FormSheet'

import { useSchemaForm } from '@/hooks/useSchemaForm'
import { unlistedForm } from '@/schemas/network.schema'

import { NOTE_FIELD, sendAccessRequest } from './ask-for-access'

export function AskUnlisted({ onClose }: { onClose: () => void }): ReactNode {
	const form = useSchemaForm({
		schema: unlistedForm,
		defaults: { slug: '', note: '' },
		async onSubmit(body) {
			await sendAccessRequest(body)
			onClose()
		}
	})
	return (
		<FormSheet
			title='Ask an unlisted scheme'
			form={form}
			action='Ask for access'
			onClose={onClose}
		>
			<TextField
				form={form}
				name='slug'
				kind='exact'
				label='Its web address or join link'
				hint='Such as riverside-shops. Its Coordinator can give you either.'
			/>
			<TextField form={form} {...NOTE_FIELD} submits />
		</FormSheet>
	)
}
