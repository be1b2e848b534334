import { type ReactNode, useState } from 'react'

import { Page } from '@/components/layout/Page'
import { Tabs } from '@/components/ui/Tabs'

import { ActivityLog } from './ActivityLog'
import { ExportButton } from './ExportButton'
import { FilterBar } from './FilterBar'
import { MonthlyCounts } from './MonthlyCounts'
import { ReportFilterSheet } from './ReportFilterSheet'
import type { Filters } from './filters'

export function Reports(): ReactNode {
	const [tab, setTab] = useState<'log' | 'months'>('log')
	const [filters, setFilters] = useState<Filters>({})
	const [filtering, setFiltering] = useState(false)
	const header = (
		<>
			<Tabs
				value={tab}
				onChange={setTab}
				options={[
					{ value: 'log', label: 'Activity' },
					{ value: 'months', label: 'By month' }
				]}
			/>
			<FilterBar
				filters={filters}
				onChange={setFilters}
				onOpen={() => setFiltering(true)}
			/>
		</>
	)
	return (
		<Page
			title='Reports'
			scroll={tab === 'months'}
			footer={<ExportButton filters={filters} />}
		>
			{tab === 'log' ? (
				<ActivityLog
					header={header}
					filters={filters}
					onChange={setFilters}
				/>
			) : (
				<>
					{header}
					<MonthlyCounts filters={filters} />
				</>
			)}
			{filtering && (
				<ReportFilterSheet
					filters={filters}
					onChange={setFilters}
					onClose={() => setFiltering(false)}
				/>
			)}
		</Page>
	)
}
