import type { ReactNode } from 'react'
import { View } from 'react-native'

import { listGalleryVenues } from '@crime-watch/contract/gallery'

import { Chips } from '@/components/ui/Chips'
import { SearchBox } from '@/components/ui/SearchBox'
import { Select } from '@/components/ui/field/Select'

import { useLargeText } from '@/hooks/useLargeText'
import { useRead } from '@/hooks/useRead'
import { useScheme } from '@/hooks/useScheme'
import type { Option } from '@/types/option.types'

export interface Filters {
	status: 'active' | 'expired' | 'pending'
	venue: string
	q: string
}

interface Props {
	filters: Filters
	onChange: (changed: Partial<Filters>) => void
}

export function EntryFilters({ filters, onChange }: Props): ReactNode {
	const { schemeId, counts } = useScheme()
	const stacked = useLargeText()
	const venues = useRead(listGalleryVenues, { params: { schemeId } })
	const names = venues.data?.items ?? []
	const statuses: Option<Filters['status']>[] = [
		{ value: 'active', label: 'Active' },
		{ value: 'expired', label: 'Expired' },
		{
			value: 'pending',
			label: 'Pending',
			count: counts.gallery || undefined
		}
	]
	return (
		<>
			<View className={stacked ? 'gap-2' : 'flex-row gap-2'}>
				<View className={stacked ? 'w-full' : 'flex-[4]'}>
					<SearchBox
						label='Name or alias'
						onSearch={q => onChange({ q })}
					/>
				</View>
				<View className={stacked ? 'w-full' : 'flex-[3]'}>
					<Select
						label='Banned from'
						options={[
							{ value: '', label: 'Any venue' },
							...names.map(name => ({ value: name, label: name }))
						]}
						placeholder={filters.venue}
						value={filters.venue}
						onChange={venue => onChange({ venue })}
					/>
				</View>
			</View>
			<Chips
				label='Status'
				options={statuses}
				value={filters.status}
				onChange={status => onChange({ status })}
			/>
		</>
	)
}
