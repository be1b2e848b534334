import ListChecks from 'lucide-react-native/icons/list-checks'
import ListFilter from 'lucide-react-native/icons/list-filter'
import Siren from 'lucide-react-native/icons/siren'
import X from 'lucide-react-native/icons/x'
import { type ReactNode, useState } from 'react'
import { View } from 'react-native'

import { listMyIncidents } from '@crime-watch/contract/desk'
import {
	INCIDENT_STATUS_LABELS,
	type IncidentStatus
} from '@crime-watch/contract/incidents'
import { listMyOrganisations } from '@crime-watch/contract/organisations'

import { TablePage } from '@/components/layout/table/TablePage'
import { AppliedFilters } from '@/components/ui/AppliedFilters'
import { Card } from '@/components/ui/Card'
import { Text } from '@/components/ui/Text'
import { Button } from '@/components/ui/button/Button'
import { IconButton } from '@/components/ui/button/IconButton'
import { SwitchRow } from '@/components/ui/list/SwitchRow'
import { TickRow } from '@/components/ui/list/TickRow'

import { useDesk } from '@/hooks/useDesk'
import { useList } from '@/hooks/useList'
import { useMySchemes } from '@/hooks/useMySchemes'
import { useNeedsConnection } from '@/hooks/useNeedsConnection'
import { counted, sayWhen } from '@/utils/words'

import { StatusChips } from '../../incidents/StatusChips'
import { incidentTitle } from '../../incidents/describe-incident'
import { FromScheme } from '../FromScheme'
import { LeftOut } from '../LeftOut'
import { IncidentFilterSheet } from './IncidentFilterSheet'
import { IncidentLine } from './IncidentLine'
import { IncidentPane } from './IncidentPane'
import { StatusButtons } from './StatusButtons'
import { COLUMNS } from './columns.data'
import { NO_FILTERS, describeFilters, toQuery } from './filters'
import { useTicks } from './useTicks'

export function AllIncidents(): ReactNode {
	const desk = useDesk()
	const offline = useNeedsConnection()
	const [status, setStatus] = useState<IncidentStatus>()
	const [ours, setOurs] = useState(false)
	const [filters, setFilters] = useState(NO_FILTERS)
	const [filtering, setFiltering] = useState(false)
	// A table always has its tick boxes. A phone shows them when asked.
	const [choosing, setChoosing] = useState(false)
	const list = useList(listMyIncidents, {
		query: { ...toQuery(filters), status, ours: ours || undefined }
	})
	const inBusiness = useList(listMyOrganisations).items.some(
		({ kind }) => kind === 'business'
	)
	const applied = describeFilters(filters, useMySchemes().schemes)
	const narrowed = applied.length > 0 || !!status || ours
	const ticks = useTicks(list.items)
	const what = counted(ticks.chosen.length, 'incident')

	function stopChoosing(): void {
		ticks.clear()
		setChoosing(false)
	}

	function showAll(): void {
		setStatus(undefined)
		setOurs(false)
		setFilters(NO_FILTERS)
	}

	const footer = (choosing || ticks.chosen.length > 0) && (
		<View className='gap-2 lg:flex-row lg:items-center lg:gap-4'>
			<Text variant='label' aria-live='polite' className='text-center'>
				{offline ?? `${what} chosen`}
			</Text>
			<StatusButtons
				bulk
				incidents={ticks.chosen}
				about={what}
				onDone={stopChoosing}
			/>
		</View>
	)

	const filter = {
		label: 'Filter',
		icon: ListFilter,
		onPress: () => setFiltering(true)
	}
	const actions = desk ? (
		<Button variant='quiet' {...filter} />
	) : (
		<>
			{ticks.mayTick && (
				<IconButton
					icon={ListChecks}
					label='Choose several'
					onPress={() => setChoosing(true)}
				/>
			)}
			<IconButton {...filter} />
		</>
	)

	return (
		<>
			<TablePage
				title='All incidents'
				actions={
					choosing ? (
						<IconButton
							icon={X}
							label='Stop choosing'
							onPress={stopChoosing}
						/>
					) : (
						actions
					)
				}
				footer={footer}
				list={list}
				keyOf={incident => incident.id}
				header={
					<>
						<StatusChips status={status} onChange={setStatus} />
						{(inBusiness || ours) && (
							<Card rows>
								<SwitchRow
									label='Our premises only'
									value={ours}
									onChange={setOurs}
								/>
							</Card>
						)}
						<AppliedFilters
							applied={applied}
							onClear={name =>
								setFilters({ ...filters, [name]: null })
							}
						/>
						{!filters.schemeId && <LeftOut />}
						{choosing && !desk && ticks.mayTick && (
							<TickRow {...ticks.all} />
						)}
					</>
				}
				empty={
					narrowed
						? {
								icon: Siren,
								title: 'No incidents match',
								hint: ours
									? 'A premises counts as yours once its scheme has confirmed your business’s claim.'
									: undefined,
								action: {
									label: 'Show all incidents',
									onPress: showAll
								}
							}
						: {
								icon: Siren,
								title: 'No incidents yet',
								hint: 'An incident in any of your schemes appears here as soon as it is reported.'
							}
				}
				row={incident => (
					<FromScheme schemeId={incident.schemeId}>
						{choosing ? (
							<TickRow
								label={incidentTitle(incident)}
								hint={`${sayWhen(incident.occurredAt)} · ${INCIDENT_STATUS_LABELS[incident.status]}`}
								{...ticks.one(incident)}
							/>
						) : (
							<IncidentLine incident={incident} />
						)}
					</FromScheme>
				)}
				columns={COLUMNS}
				ticks={
					ticks.mayTick
						? {
								all: <TickRow bare {...ticks.all} />,
								one: incident => (
									<TickRow
										bare
										label={incidentTitle(incident)}
										{...ticks.one(incident)}
									/>
								)
							}
						: undefined
				}
				prompt='Choose an incident to read it.'
				detail={incident => <IncidentPane incident={incident} />}
			/>
			{filtering && (
				<IncidentFilterSheet
					filters={filters}
					onChange={setFilters}
					onClose={() => setFiltering(false)}
				/>
			)}
		</>
	)
}
