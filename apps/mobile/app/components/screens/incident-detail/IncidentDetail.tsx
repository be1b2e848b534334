import type { ReactNode } from 'react'

import { getIncident } from '@crime-watch/contract/incidents'

import { Page } from '@/components/layout/Page'
import { Loaded } from '@/components/ui/Loaded'

import { useRead } from '@/hooks/useRead'
import { useScheme } from '@/hooks/useScheme'
import type { ScreenProps } from '@/navigation/navigation.types'

import { IncidentBody } from './IncidentBody'
import { UpdateButton } from './UpdateButton'

export function IncidentDetail({
	route
}: ScreenProps<'IncidentDetail'>): ReactNode {
	const { schemeId, incidentId } = route.params
	const { may } = useScheme()
	const read = useRead(getIncident, { params: { schemeId, incidentId } })
	return (
		<Page
			title='Incident'
			footer={
				read.data &&
				may('manageIncidents') && <UpdateButton incident={read.data} />
			}
		>
			<Loaded read={read}>
				{incident => <IncidentBody incident={incident} />}
			</Loaded>
		</Page>
	)
}
