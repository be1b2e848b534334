import type { ReactNode } from 'react'

import type { GalleryHit } from '@crime-watch/contract/gallery-search'

import { useStack } from '@/hooks/useStack'

import { EntryRow } from '../gallery/EntryRow'
import { sayDates } from '../gallery/describe-entry'

export function HitRow({ hit }: { hit: GalleryHit }): ReactNode {
	const stack = useStack()
	const { id: entryId, schemeId } = hit
	return (
		<EntryRow
			entry={hit}
			preview={`${sayDates(hit)}\n${hit.schemeName}`}
			onPress={() =>
				stack.navigate('GalleryEntry', { schemeId, entryId })
			}
		/>
	)
}
