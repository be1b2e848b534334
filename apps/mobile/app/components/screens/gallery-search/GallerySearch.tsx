import type { ReactNode } from 'react'

import { GalleryGate } from '../gallery/GalleryGate'
import { SearchResults } from './SearchResults'

export function GallerySearch(): ReactNode {
	return (
		<GalleryGate>
			<SearchResults />
		</GalleryGate>
	)
}
