import Plus from 'lucide-react-native/icons/plus'
import SquareUserRound from 'lucide-react-native/icons/square-user-round'
import { type ReactNode, useState } from 'react'
import { useWindowDimensions } from 'react-native'

import { listGallery } from '@crime-watch/contract/gallery'

import { Page } from '@/components/layout/Page'
import { Notice } from '@/components/ui/Notice'
import { Button } from '@/components/ui/button/Button'
import { PagedList } from '@/components/ui/list/PagedList'

import { useList } from '@/hooks/useList'
import { useScheme } from '@/hooks/useScheme'
import { useStack } from '@/hooks/useStack'
import { counted } from '@/utils/words'

import { EntryCard } from './EntryCard'
import { EntryFilters, type Filters } from './EntryFilters'

const COLUMNS = { leastWidth: 155, most: 5 }

const EMPTY = {
	active: {
		title: 'No active entries',
		hint: 'Add a ban or a person of interest.'
	},
	expired: {
		title: 'No expired entries',
		hint: 'An entry moves here after its last day.'
	},
	pending: {
		title: 'Nothing is waiting',
		hint: 'A proposed entry stays here until it is approved.'
	}
}
const NO_MATCH = {
	title: 'Nobody matches',
	hint: 'Check the spelling, or try another venue or status.'
}

export function EntryGrid(): ReactNode {
	const stack = useStack()
	const { schemeId, counts, whyNot } = useScheme()
	const { width, fontScale } = useWindowDimensions()
	const [filters, setFilters] = useState<Filters>({
		status: 'active',
		venue: '',
		q: ''
	})
	const list = useList(listGallery, { params: { schemeId }, query: filters })
	const change = (changed: Partial<Filters>): void =>
		setFilters(before => ({ ...before, ...changed }))
	const fitting = Math.floor(width / fontScale / COLUMNS.leastWidth)

	return (
		<Page
			title='Gallery'
			wide
			scroll={false}
			footer={
				<Button
					label='Add an entry'
					icon={Plus}
					whyNot={whyNot('proposeGallery')}
					onPress={() => stack.navigate('GalleryForm', { schemeId })}
				/>
			}
		>
			<PagedList
				list={list}
				layout={Math.max(1, Math.min(fitting, COLUMNS.most))}
				keyOf={entry => entry.id}
				header={
					<>
						<EntryFilters filters={filters} onChange={change} />
						{counts.gallery > 0 && filters.status !== 'pending' && (
							<Notice tone='warning'>
								{`${counted(counts.gallery, 'entry is', 'entries are')} waiting for your approval, under Pending.`}
							</Notice>
						)}
					</>
				}
				empty={{
					icon: SquareUserRound,
					...(filters.q || filters.venue
						? NO_MATCH
						: EMPTY[filters.status])
				}}
				renderItem={entry => (
					<EntryCard
						entry={entry}
						onPress={() =>
							stack.navigate('GalleryEntry', {
								schemeId,
								entryId: entry.id
							})
						}
					/>
				)}
			/>
		</Page>
	)
}
