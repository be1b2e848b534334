import type { ReactNode } from 'react'

import { type Incident, getIncident } from '@crime-watch/contract/incidents'

import { DetailActions } from '@/components/layout/table/DetailActions'

import { useRead } from '@/hooks/useRead'
import { useScheme } from '@/hooks/useScheme'

import { IncidentBody } from '../../incident-detail/IncidentBody'
import { UpdateButton } from '../../incident-detail/UpdateButton'
import { incidentTitle } from '../../incidents/describe-incident'
import { StatusButtons } from './StatusButtons'

export function IncidentPane({ incident }: { incident: Incident }): ReactNode {
	const { schemeId, may } = useScheme()
	// The row holds it all. Reading it marks its notifications as read.
	useRead(getIncident, { params: { schemeId, incidentId: incident.id } })
	return (
		<>
			<IncidentBody incident={incident} />
			{may('manageIncidents') && (
				<DetailActions>
					<StatusButtons
						incidents={[incident]}
						about={incidentTitle(incident)}
					/>
					<UpdateButton incident={incident} />
				</DetailActions>
			)}
		</>
	)
}
