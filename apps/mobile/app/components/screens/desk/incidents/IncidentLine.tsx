import type { ReactNode } from 'react'

import type { Incident } from '@crime-watch/contract/incidents'

import { useStack } from '@/hooks/useStack'

import { IncidentRow } from '../../incidents/IncidentRow'

/** An incident's row, which opens it in its own scheme. */
export function IncidentLine({ incident }: { incident: Incident }): ReactNode {
	const stack = useStack()
	const { schemeId, id: incidentId } = incident
	return (
		<IncidentRow
			incident={incident}
			onPress={() =>
				stack.navigate('IncidentDetail', { schemeId, incidentId })
			}
		/>
	)
}
