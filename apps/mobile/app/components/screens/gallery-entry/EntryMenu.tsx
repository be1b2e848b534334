import Pencil from 'lucide-react-native/icons/pencil'
import Trash from 'lucide-react-native/icons/trash'
import type { ReactNode } from 'react'

import {
	type GalleryEntry,
	removeEntry,
	whyNotEditEntry,
	whyNotRemoveEntry
} from '@crime-watch/contract/gallery'

import { IconButton } from '@/components/ui/button/IconButton'
import { toast } from '@/components/ui/toast'

import { useConfirm } from '@/hooks/useConfirm'
import { useScheme } from '@/hooks/useScheme'
import { useStack } from '@/hooks/useStack'
import { useWrite } from '@/hooks/useWrite'

interface Props {
	entry: GalleryEntry
	onRemoved: () => void
}

/** Edit and remove, for those who may. */
export function EntryMenu({ entry, onRemoved }: Props): ReactNode {
	const params = { schemeId: entry.schemeId, entryId: entry.id }
	const stack = useStack()
	const confirm = useConfirm()
	const { holder } = useScheme(entry.schemeId)
	const [remove] = useWrite(removeEntry)
	const declining =
		entry.status === 'pending' && entry.createdBy !== holder.userId
	const verb = declining ? 'Decline' : 'Remove'

	async function askToRemove(): Promise<void> {
		const agreed = await confirm({
			title: `${verb} this entry?`,
			message:
				'Its name, reason and photos are erased at once. This cannot be undone.',
			action: verb,
			destructive: true
		})
		if (!agreed) return
		await remove({ params })
		toast.success('The entry has been erased.')
		onRemoved()
	}

	return (
		<>
			{!whyNotEditEntry(holder, entry) && (
				<IconButton
					icon={Pencil}
					label='Edit entry'
					onPress={() => stack.navigate('GalleryForm', params)}
				/>
			)}
			{!whyNotRemoveEntry(holder, entry) && (
				<IconButton
					icon={Trash}
					label={`${verb} entry`}
					onPress={askToRemove}
				/>
			)}
		</>
	)
}
