import ListFilter from 'lucide-react-native/icons/list-filter'
import X from 'lucide-react-native/icons/x'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Text } from '@/components/ui/Text'
import { Button } from '@/components/ui/button/Button'

import { useScheme } from '@/hooks/useScheme'

import { type Filters, describeFilters } from './filters'

interface Props {
	filters: Filters
	onChange: (filters: Filters) => void
	onOpen: () => void
}

export function FilterBar({ filters, onChange, onOpen }: Props): ReactNode {
	const { may } = useScheme()
	const applied = describeFilters(filters)
	return (
		<>
			<View className='flex-row flex-wrap items-center gap-x-2'>
				<Text variant='small' tone='quiet' className='grow basis-40'>
					{may('readReports')
						? 'Other people’s chat and ballots count only in monthly totals.'
						: 'Your own activity. Coordinators and Authorities see the whole scheme’s.'}
				</Text>
				<Button
					label='Filter'
					icon={ListFilter}
					variant='outline'
					onPress={onOpen}
				/>
			</View>
			{applied.length > 0 && (
				<View className='flex-row flex-wrap gap-2'>
					{applied.map(({ name, label }) => (
						<Button
							key={name}
							variant='outline'
							icon={X}
							label={label}
							spoken={`Clear the filter: ${label}`}
							onPress={() =>
								onChange({ ...filters, [name]: undefined })
							}
						/>
					))}
				</View>
			)}
		</>
	)
}
