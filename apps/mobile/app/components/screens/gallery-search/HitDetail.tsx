import type { ReactNode } from 'react'

import { type GalleryEntry, openEntry } from '@crime-watch/contract/gallery'

import { Loaded } from '@/components/ui/Loaded'

import { useRead } from '@/hooks/useRead'

import { EntryDetail } from '../gallery-entry/EntryDetail'

/** Opened as on its own screen, so it is logged as an opening. */
export function HitDetail({ hit }: { hit: GalleryEntry }): ReactNode {
	const read = useRead(openEntry, {
		params: { schemeId: hit.schemeId, entryId: hit.id }
	})
	return <Loaded read={read}>{entry => <EntryDetail entry={entry} />}</Loaded>
}
