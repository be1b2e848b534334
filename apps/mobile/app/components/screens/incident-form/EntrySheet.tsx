import SquareUserRound from 'lucide-react-native/icons/square-user-round'
import { type ReactNode, useState } from 'react'

import { type GalleryEntry, listGallery } from '@crime-watch/contract/gallery'

import { SearchBox } from '@/components/ui/SearchBox'
import { Button } from '@/components/ui/button/Button'
import { PagedList } from '@/components/ui/list/PagedList'
import { Sheet } from '@/components/ui/overlay/Sheet'

import { useList } from '@/hooks/useList'
import { useOnline } from '@/hooks/useOnline'
import { skip } from '@/hooks/useRead'
import { useScheme } from '@/hooks/useScheme'
import { matches } from '@/utils/words'

import { DataNotice } from '../gallery/DataNotice'
import { EntryRow } from '../gallery/EntryRow'
import { useGalleryVisit } from '../gallery/useGalleryVisit'

const TITLE = 'Link a gallery entry'

interface Props {
	onChoose: (entry: GalleryEntry) => void
	onClose: () => void
}

export function EntrySheet({ onChoose, onClose }: Props): ReactNode {
	const { schemeId } = useScheme()
	const { accepted, accept } = useGalleryVisit()
	const online = useOnline()
	const [q, setQ] = useState('')
	// With no signal, the grid's saved list of active entries is searched here.
	const query = online ? { q } : { status: 'active' as const }
	const list = useList(
		listGallery,
		accepted ? { params: { schemeId }, query } : skip
	)
	const items = list.items.filter(
		({ name, alias }) => online || matches(q, name, alias)
	)

	if (!accepted)
		return (
			<Sheet
				title={TITLE}
				onClose={onClose}
				footer={<Button label='I understand' onPress={accept} />}
			>
				<DataNotice />
			</Sheet>
		)
	return (
		<Sheet title={TITLE} scroll={false} onClose={onClose}>
			<PagedList
				list={{ ...list, items }}
				keyOf={entry => entry.id}
				header={<SearchBox label='Name or alias' onSearch={setQ} />}
				empty={{
					icon: SquareUserRound,
					title: q ? 'Nobody matches' : 'Nobody is in the gallery'
				}}
				renderItem={entry => (
					<EntryRow entry={entry} onPress={() => onChoose(entry)} />
				)}
			/>
		</Sheet>
	)
}
