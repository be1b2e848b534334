import ChartColumn from 'lucide-react-native/icons/chart-column'
import type { ReactNode } from 'react'

import { countActivity } from '@crime-watch/contract/reports'

import { Card } from '@/components/ui/Card'
import { EmptyState } from '@/components/ui/EmptyState'
import { Loaded } from '@/components/ui/Loaded'
import { MonthChart } from '@/components/ui/MonthChart'
import { Section } from '@/components/ui/Section'

import { useRead } from '@/hooks/useRead'
import { useScheme } from '@/hooks/useScheme'
import { counted } from '@/utils/words'

import { type Filters, toQuery } from './filters'

export function MonthlyCounts({ filters }: { filters: Filters }): ReactNode {
	const { schemeId } = useScheme()
	const read = useRead(countActivity, {
		params: { schemeId },
		query: toQuery(filters)
	})
	return (
		<Loaded read={read}>
			{({ months }) => {
				const total = months.reduce((sum, { count }) => sum + count, 0)
				if (total === 0)
					return (
						<EmptyState
							icon={ChartColumn}
							title='Nothing to count'
							hint='Try other dates, or clear a filter.'
						/>
					)
				return (
					<Section
						title={`${counted(total, 'action')} in ${counted(months.length, 'month')}`}
						hint={
							filters.from || filters.to
								? 'Each month is counted whole, whichever days you chose.'
								: undefined
						}
					>
						<Card>
							<MonthChart
								label='Activity by month'
								months={months
									.map(({ month }) => month)
									.reverse()}
								counts={months
									.map(({ count }) => count)
									.reverse()}
							/>
						</Card>
					</Section>
				)
			}}
		</Loaded>
	)
}
