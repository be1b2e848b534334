import ListFilter from 'lucide-react-native/icons/list-filter'
import { type ReactNode, useState } from 'react'
import { View } from 'react-native'

import { ROLE_LABELS } from '@crime-watch/contract/roles'

import { AppliedFilters } from '@/components/ui/AppliedFilters'
import { Chips } from '@/components/ui/Chips'
import { SearchBox } from '@/components/ui/SearchBox'
import { IconButton } from '@/components/ui/button/IconButton'

import { FilterSheet } from './FilterSheet'
import { useCounts } from './useCounts'
import type { Filters } from './useFilters'
import { VIEWS, type ViewName, narrows } from './views.data'

interface Props {
	filters: Filters
	q: string
	onSearch: (text: string) => void
}

export function DirectoryFilters({ filters, q, onSearch }: Props): ReactNode {
	const { view, role, premises, choose } = filters
	const [open, setOpen] = useState(false)
	const totals = useCounts()
	const counts = useCounts({ ...filters.query, q })
	const views = (Object.keys(VIEWS) as ViewName[])
		.filter(value => {
			const known = counts ?? totals
			return (
				value === 'everyone' ||
				value === view ||
				(known && narrows(value, known))
			)
		})
		.map(value => ({
			value,
			label: VIEWS[value].label,
			count: counts && VIEWS[value].count(counts)
		}))
	const applied = [
		role && ({ name: 'role', label: ROLE_LABELS[role] } as const),
		premises && ({ name: 'premises', label: premises.name } as const)
	].filter(one => !!one)

	return (
		<>
			<View className='flex-row items-center gap-1'>
				<View className='flex-1'>
					<SearchBox label='Search members' onSearch={onSearch} />
				</View>
				<IconButton
					icon={ListFilter}
					label='Filter by role or premises'
					filled={applied.length > 0}
					onPress={() => setOpen(true)}
				/>
			</View>
			<Chips
				label='Show'
				options={views}
				value={view}
				onChange={chosen => choose({ view: chosen })}
			/>
			<AppliedFilters
				applied={applied}
				onClear={name => choose({ [name]: null })}
			/>
			{open && (
				<FilterSheet
					filters={filters}
					counts={counts}
					onClose={() => setOpen(false)}
				/>
			)}
		</>
	)
}
