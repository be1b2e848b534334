import type { ReactNode } from 'react'

import type { ScreenProps } from '@/navigation/navigation.types'

import { GalleryGate } from '../gallery/GalleryGate'
import { EntryScreen } from './EntryScreen'

export function GalleryEntry({
	route
}: ScreenProps<'GalleryEntry'>): ReactNode {
	return (
		<GalleryGate>
			<EntryScreen {...route.params} />
		</GalleryGate>
	)
}
