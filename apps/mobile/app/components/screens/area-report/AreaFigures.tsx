import type { ReactNode } from 'react'
import { View } from 'react-native'

import {
	type AreaReport,
	headlines,
	sayCovered,
	sayPeriod
} from '@crime-watch/contract/area-report'
import {
	CATEGORY_LABELS,
	incidentCategory
} from '@crime-watch/contract/incidents'

import { BarChart } from '@/components/ui/BarChart'
import { Card } from '@/components/ui/Card'
import { MonthChart } from '@/components/ui/MonthChart'
import { Notice } from '@/components/ui/Notice'
import { Section } from '@/components/ui/Section'
import { Text } from '@/components/ui/Text'

import { useDesk } from '@/hooks/useDesk'
import { useLargeText } from '@/hooks/useLargeText'
import { cn } from '@/utils/cn'

import { PlacesChart } from './PlacesChart'
import { QuietSchemes } from './QuietSchemes'
import { SchemesTable } from './SchemesTable'

export function AreaFigures({ report }: { report: AreaReport }): ReactNode {
	const { months, totals, schemes, premises } = report
	const desk = useDesk()
	const stacked = useLargeText()
	return (
		<>
			<Text tone='quiet'>
				{sayCovered(report)}, {sayPeriod(report)}
			</Text>
			<View
				role='list'
				aria-label='Totals'
				className='flex-row flex-wrap gap-3'
			>
				{headlines(report).map(({ label, value, note }) => (
					<View
						key={label}
						accessible
						role='listitem'
						className={cn(
							'grow rounded-lg bg-card p-gutter',
							stacked ? 'basis-full' : 'basis-36'
						)}
					>
						<Text variant='label'>{label}</Text>
						<Text variant='display'>{value}</Text>
						<Text variant='small' tone='quiet'>
							{note}
						</Text>
					</View>
				))}
			</View>
			{totals.incidents === 0 ? (
				<Notice>
					No incidents were reported for these dates. Try a longer
					period.
				</Notice>
			) : (
				<>
					<Section title='By month'>
						<Card>
							<MonthChart
								label='Incidents by month'
								months={months}
								counts={totals.byMonth}
							/>
						</Card>
					</Section>
					<View className='gap-4 lg:flex-row'>
						<View className='lg:flex-1'>
							<Section title='By category'>
								<Card>
									<BarChart
										label='Incidents by category'
										bars={incidentCategory.options.map(
											category => ({
												label: CATEGORY_LABELS[
													category
												],
												value: totals.byCategory[
													category
												]
											})
										)}
									/>
								</Card>
							</Section>
						</View>
						<View className='gap-4 lg:flex-1'>
							{premises && (
								<PlacesChart
									kind='premises'
									places={premises}
								/>
							)}
							<PlacesChart kind='scheme' places={schemes} />
						</View>
					</View>
				</>
			)}
			<QuietSchemes report={report} />
			{desk && <SchemesTable schemes={schemes} />}
		</>
	)
}
