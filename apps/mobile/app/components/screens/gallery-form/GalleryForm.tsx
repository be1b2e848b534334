import type { ReactNode } from 'react'

import type { ScreenProps } from '@/navigation/navigation.types'

import { GalleryGate } from '../gallery/GalleryGate'
import { EditEntry } from './EditEntry'
import { EntryEditor } from './EntryEditor'

export function GalleryForm({ route }: ScreenProps<'GalleryForm'>): ReactNode {
	const { schemeId, entryId } = route.params
	return (
		<GalleryGate>
			{entryId ? (
				<EditEntry schemeId={schemeId} entryId={entryId} />
			) : (
				<EntryEditor />
			)}
		</GalleryGate>
	)
}
