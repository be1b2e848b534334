import { type ReactNode, useState } from 'react'

import {
	INCIDENT_STATUS_LABELS,
	type Incident,
	updateIncident
} from '@crime-watch/contract/incidents'

import { ChoiceField } from '@/components/ui/field/ChoiceField'
import { TextField } from '@/components/ui/field/TextField'
import { FormSheet } from '@/components/ui/overlay/FormSheet'

import { useSchemaForm } from '@/hooks/useSchemaForm'
import { useWrite } from '@/hooks/useWrite'
import { optionsFrom } from '@/utils/options'

const STATUSES = optionsFrom(INCIDENT_STATUS_LABELS, {
	open: 'Nobody has taken it up yet.',
	reviewing: 'Someone is looking into it.',
	closed: 'Nothing more is to be done.'
})

interface Props {
	incident: Incident
	onClose: () => void
}

export function UpdateSheet({ incident, onClose }: Props): ReactNode {
	const [update] = useWrite(updateIncident)
	const [shown] = useState({
		status: incident.status,
		policeReference: incident.policeReference ?? ''
	})
	const form = useSchemaForm({
		schema: updateIncident.body,
		defaults: shown,
		onSubmit: async ({ status, policeReference }) => {
			// Only what was changed is sent, so that a colleague's change to the other stands.
			await update({
				params: {
					schemeId: incident.schemeId,
					incidentId: incident.id
				},
				body: {
					...(status !== shown.status && { status }),
					...(policeReference !== shown.policeReference && {
						policeReference
					})
				}
			})
			onClose()
		}
	})
	return (
		<FormSheet
			title='Update incident'
			action='Save'
			form={form}
			onClose={onClose}
		>
			<ChoiceField
				form={form}
				name='status'
				label='Status'
				options={STATUSES}
			/>
			<TextField
				form={form}
				name='policeReference'
				label='Police reference (optional)'
				kind='capitals'
				submits
			/>
		</FormSheet>
	)
}
