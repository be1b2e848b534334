import type { ReactNode } from 'react'

import { EntryGrid } from './EntryGrid'
import { GalleryGate } from './GalleryGate'

export function Gallery(): ReactNode {
	return (
		<GalleryGate>
			<EntryGrid />
		</GalleryGate>
	)
}
