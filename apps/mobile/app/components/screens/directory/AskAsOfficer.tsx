import type { ReactNode } from 'react'

import { TextField } from '@/components/ui/field/TextField'
import { FormSheet } from '@/components/ui/overlay/FormSheet'

import { useSchemaForm } from '@/hooks/useSchemaForm'
import { accessForm } from '@/schemas/network.schema'

import {
	type AccessRequest,
	NOTE_FIELD,
	sendAccessRequest
} from './ask-for-access'

interface Props {
	title: string
	which: AccessRequest
	onClose: () => void
}

export function AskAsOfficer({ title, which, onClose }: Props): ReactNode {
	const form = useSchemaForm({
		schema: accessForm,
		defaults: { note: '' },
		async onSubmit({ note }) {
			await sendAccessRequest({ ...which, note })
			onClose()
		}
	})
	return (
		<FormSheet
			title={title}
			form={form}
			action='Ask for access'
			onClose={onClose}
		>
			<TextField form={form} {...NOTE_FIELD} submits />
		</FormSheet>
	)
}
