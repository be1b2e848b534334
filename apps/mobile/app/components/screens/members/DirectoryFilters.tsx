import ListFilter from 'lucide-react-native/icons/list-filter'
import X from 'lucide-react-native/icons/x'
import { type ReactNode, useState } from 'react'
import { View } from 'react-native'

import type { MemberCounts } from '@crime-watch/contract/members'
import { ROLE_LABELS } from '@crime-watch/contract/roles'

import { Chips } from '@/components/ui/Chips'
import { SearchBox } from '@/components/ui/SearchBox'
import { Button } from '@/components/ui/button/Button'
import { IconButton } from '@/components/ui/button/IconButton'

import { FilterSheet } from './FilterSheet'
import type { Filters } from './useFilters'
import { VIEWS, type ViewName } from './views.data'

interface Props {
	filters: Filters
	counts: MemberCounts | undefined
	onSearch: (text: string) => void
}

export function DirectoryFilters({
	filters,
	counts,
	onSearch
}: Props): ReactNode {
	const { view, role, premises, choose } = filters
	const [open, setOpen] = useState(false)
	const views = (Object.keys(VIEWS) as ViewName[])
		.map(value => ({
			value,
			label: VIEWS[value].label,
			count: counts && VIEWS[value].count(counts)
		}))
		.filter(
			({ value, count }) =>
				value === 'everyone' || value === view || !!count
		)
	const narrowing = [role && ROLE_LABELS[role], premises?.name]
		.filter(Boolean)
		.join(' at ')

	return (
		<>
			<View className='flex-row items-center gap-1'>
				<View className='flex-1'>
					<SearchBox label='Search members' onSearch={onSearch} />
				</View>
				<IconButton
					icon={ListFilter}
					label='Filter by role or premises'
					filled={!!narrowing}
					onPress={() => setOpen(true)}
				/>
			</View>
			<Chips
				label='Show'
				options={views}
				value={view}
				onChange={chosen => choose({ view: chosen })}
			/>
			{!!narrowing && (
				<Button
					variant='outline'
					icon={X}
					label={narrowing}
					spoken={`Clear the filter: ${narrowing}`}
					className='self-start'
					onPress={() => choose({ role: null, premises: null })}
				/>
			)}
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
