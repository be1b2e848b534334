import Plus from 'lucide-react-native/icons/plus'
import Siren from 'lucide-react-native/icons/siren'
import { type ReactNode, useState } from 'react'

import {
	type IncidentStatus,
	listIncidents,
	reportIncident
} from '@crime-watch/contract/incidents'

import { Page } from '@/components/layout/Page'
import { Button } from '@/components/ui/button/Button'
import { PagedList } from '@/components/ui/list/PagedList'

import { useList } from '@/hooks/useList'
import { useOutbox } from '@/hooks/useOutbox'
import { useScrollToWritten } from '@/hooks/useScrollToWritten'
import type { ScreenProps } from '@/navigation/navigation.types'

import { IncidentRow } from './IncidentRow'
import { PendingIncident } from './PendingIncident'
import { StatusChips } from './StatusChips'

const EMPTY = {
	all: 'No incidents yet, report one.',
	open: 'No incidents are open.',
	reviewing: 'No incidents are being reviewed.',
	closed: 'No incidents have been closed.'
}

export function Incidents({
	navigation,
	route
}: ScreenProps<'Incidents'>): ReactNode {
	const { schemeId } = route.params
	const [status, setStatus] = useState<IncidentStatus>()
	const list = useList(listIncidents, {
		params: { schemeId },
		query: { status }
	})
	const pending = useOutbox(reportIncident, { schemeId }, list.items)
	const view = useScrollToWritten<(typeof list.items)[number]>(
		pending.at(-1)?.clientId,
		'scrollToTop'
	)

	function report(): void {
		// Another filter would hide the report once it was sent.
		setStatus(undefined)
		navigation.navigate('IncidentForm', { schemeId })
	}

	return (
		<Page
			title='Incidents'
			scroll={false}
			footer={
				<Button
					label='Report an incident'
					icon={Plus}
					onPress={report}
				/>
			}
		>
			<PagedList
				ref={view}
				list={list}
				keyOf={incident => incident.id}
				header={
					<>
						<StatusChips status={status} onChange={setStatus} />
						{pending.map(item => (
							<PendingIncident key={item.clientId} item={item} />
						))}
					</>
				}
				empty={{
					icon: Siren,
					title:
						pending.length > 0
							? 'Nothing else to show.'
							: EMPTY[status ?? 'all']
				}}
				renderItem={incident => (
					<IncidentRow
						incident={incident}
						onPress={() =>
							navigation.navigate('IncidentDetail', {
								schemeId,
								incidentId: incident.id
							})
						}
					/>
				)}
			/>
		</Page>
	)
}
