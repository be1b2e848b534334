import type { ReactNode } from 'react'

import {
	type OfficerDetails,
	setOfficerDetails
} from '@crime-watch/contract/badges'

import { Text } from '@/components/ui/Text'
import { TextField } from '@/components/ui/field/TextField'
import { FormSheet } from '@/components/ui/overlay/FormSheet'

import { useSchemaForm } from '@/hooks/useSchemaForm'
import { useWrite } from '@/hooks/useWrite'

interface Props {
	officer: OfficerDetails | null
	onClose: () => void
}

export function OfficerSheet({ officer, onClose }: Props): ReactNode {
	const [save] = useWrite(setOfficerDetails)
	const form = useSchemaForm({
		schema: setOfficerDetails.body,
		defaults: officer ?? { rank: '', collarNumber: '', team: '' },
		onSubmit: async body => {
			await save({ body })
			onClose()
		}
	})
	return (
		<FormSheet
			title='Your details as an officer'
			form={form}
			action='Save'
			onClose={onClose}
		>
			<Text tone='quiet'>
				Members of your schemes can see these. Each is optional.
			</Text>
			<TextField form={form} name='rank' label='Rank' kind='words' />
			<TextField
				form={form}
				name='collarNumber'
				label='Collar number'
				kind='capitals'
			/>
			<TextField
				form={form}
				name='team'
				label='Team'
				kind='words'
				submits
			/>
		</FormSheet>
	)
}
