import ScrollText from 'lucide-react-native/icons/scroll-text'
import type { ReactNode } from 'react'

import { listActivity } from '@crime-watch/contract/reports'

import { PagedList } from '@/components/ui/list/PagedList'

import { useList } from '@/hooks/useList'
import { useScheme } from '@/hooks/useScheme'

import { LogRow } from './LogRow'
import { type Filters, describeFilters, toQuery } from './filters'

interface Props {
	header: ReactNode
	filters: Filters
	onChange: (filters: Filters) => void
}

export function ActivityLog({ header, filters, onChange }: Props): ReactNode {
	const { schemeId, may } = useScheme()
	const list = useList(listActivity, {
		params: { schemeId },
		query: toQuery(filters)
	})
	const choose =
		may('readReports') && !filters.person
			? (person: Filters['person']): void =>
					onChange({ ...filters, person })
			: undefined
	return (
		<PagedList
			list={list}
			header={header}
			keyOf={row => row.id}
			renderItem={row => <LogRow row={row} onChoose={choose} />}
			empty={{
				icon: ScrollText,
				...(describeFilters(filters).length > 0
					? {
							title: 'Nothing matches',
							hint: 'Clear a filter to see more.'
						}
					: {
							title: 'Nothing to report yet',
							hint: 'Each change is listed here as it is made.'
						})
			}}
		/>
	)
}
