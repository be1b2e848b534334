import UserRoundSearch from 'lucide-react-native/icons/user-round-search'
import { type ReactNode, useState } from 'react'
import { View } from 'react-native'

import {
	type GalleryHit,
	searchGalleries
} from '@crime-watch/contract/gallery-search'

import { Cell } from '@/components/layout/table/Cell'
import { TablePage } from '@/components/layout/table/TablePage'
import type { Column } from '@/components/layout/table/table.types'
import { Text } from '@/components/ui/Text'

import { useList } from '@/hooks/useList'
import { skip } from '@/hooks/useRead'
import { counted } from '@/utils/words'

import { EntryPhoto } from '../gallery/EntryPhoto'
import { EntryTags } from '../gallery/EntryTags'
import { sayDates } from '../gallery/describe-entry'
import { HitDetail } from './HitDetail'
import { HitRow } from './HitRow'
import { SearchForm } from './SearchForm'
import { Unsearched } from './Unsearched'

const COLUMNS: Column<GalleryHit>[] = [
	{
		title: 'Person',
		share: 5,
		cell: ({ cover, name, alias }) => (
			<View className='flex-row items-center gap-3'>
				<EntryPhoto cover={cover} className='h-12 w-12 rounded-md' />
				<View className='flex-1'>
					<Cell strong text={name} note={alias && `“${alias}”`} />
				</View>
			</View>
		)
	},
	{ title: 'Scheme', share: 4, cell: hit => hit.schemeName },
	{ title: 'Dates', share: 3, cell: sayDates },
	{ title: 'Status', share: 3, cell: hit => <EntryTags entry={hit} /> }
]

const BEFORE = {
	title: 'Search all your galleries',
	hint: 'The spelling need not be exact. Each scheme whose entries you are shown logs that you searched, but not the name.'
}

export function SearchResults(): ReactNode {
	const [q, setQ] = useState('')
	const read = useList(searchGalleries, q ? { query: { q } } : skip)
	// One name's hits, or its lack of them, must never stand as the answer for the next.
	const page = q && !read.error && read.isCurrent ? read.page : undefined
	const searched = page && counted(page.searched, 'scheme')

	return (
		<TablePage
			title='Search galleries'
			list={page ? read : { ...read, items: [], isLoading: !!q }}
			keyOf={hit => `${hit.schemeId} ${hit.id}`}
			header={
				<>
					<SearchForm
						q={q}
						onSearch={asked =>
							asked === q ? void read.refresh() : setQ(asked)
						}
					/>
					{page && <Unsearched schemes={page.unsearched} />}
					{page && read.items.length > 0 && (
						<Text variant='small' tone='quiet' role='status'>
							{`Searched ${searched} for “${q}”. A name is not proof: check the photo.`}
						</Text>
					)}
				</>
			}
			sectionOf={hit => (hit.similar ? 'Similar names' : 'Matches')}
			empty={{
				icon: UserRoundSearch,
				...(page
					? {
							title: `No match in the ${searched} searched`,
							hint: `Nothing is like “${q}”. Try the surname alone, or an alias.`
						}
					: BEFORE)
			}}
			row={hit => <HitRow hit={hit} />}
			columns={COLUMNS}
			detail={hit => <HitDetail hit={hit} />}
			prompt='Choose an entry to open it. Each opening is logged.'
		/>
	)
}
