import Store from 'lucide-react-native/icons/store'
import type { ReactNode } from 'react'

import { SearchBox } from '@/components/ui/SearchBox'
import { PagedList, type PagedListProps } from '@/components/ui/list/PagedList'

interface Props<Item> extends Pick<
	PagedListProps<Item>,
	'list' | 'renderItem'
> {
	search: string
	onSearch: (search: string) => void
}

export function PremisesSearch<Item extends { id: string }>({
	search,
	onSearch,
	...rows
}: Props<Item>): ReactNode {
	return (
		<PagedList
			{...rows}
			keyOf={premises => premises.id}
			header={<SearchBox label='Search premises' onSearch={onSearch} />}
			empty={{
				icon: Store,
				title: search
					? 'No premises match'
					: 'No premises are listed yet'
			}}
		/>
	)
}
