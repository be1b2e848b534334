import ListFilter from 'lucide-react-native/icons/list-filter'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import { AppliedFilters } from '@/components/ui/AppliedFilters'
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
			<AppliedFilters
				applied={applied}
				onClear={name => onChange({ ...filters, [name]: undefined })}
			/>
		</>
	)
}
