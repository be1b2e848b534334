import Pencil from 'lucide-react-native/icons/pencil'
import Trash from 'lucide-react-native/icons/trash'
import type { ReactNode } from 'react'

import {
	type GalleryEntry,
	whyNotEditEntry,
	whyNotRemoveEntry
} from '@crime-watch/contract/gallery'

import { IconButton } from '@/components/ui/button/IconButton'

import { useScheme } from '@/hooks/useScheme'
import { useStack } from '@/hooks/useStack'

import { useRemoval } from './useRemoval'

interface Props {
	entry: GalleryEntry
	/** Leave it out where the screen has its own button for removal. */
	onRemoved?: () => void
}

/** Edit and remove, for those who may. */
export function EntryMenu({ entry, onRemoved }: Props): ReactNode {
	const params = { schemeId: entry.schemeId, entryId: entry.id }
	const stack = useStack()
	const { holder } = useScheme(entry.schemeId)
	const { verb, askToRemove } = useRemoval(entry, onRemoved)
	return (
		<>
			{!whyNotEditEntry(holder, entry) && (
				<IconButton
					icon={Pencil}
					label='Edit entry'
					onPress={() => stack.navigate('GalleryForm', params)}
				/>
			)}
			{onRemoved && !whyNotRemoveEntry(holder, entry) && (
				<IconButton
					icon={Trash}
					label={`${verb} entry`}
					onPress={askToRemove}
				/>
			)}
		</>
	)
}
