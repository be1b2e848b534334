import { type GalleryEntry, removeEntry } from '@crime-watch/contract/gallery'

import { toast } from '@/components/ui/toast'

import { useConfirm } from '@/hooks/useConfirm'
import { useScheme } from '@/hooks/useScheme'
import { useWrite } from '@/hooks/useWrite'

interface Removal {
	verb: 'Decline' | 'Remove'
	askToRemove: () => Promise<void>
}

/** Declining someone else's proposal erases it, just as removing an entry does. */
export function useRemoval(
	entry: GalleryEntry,
	onRemoved?: () => void
): Removal {
	const { id: entryId, schemeId, status, createdBy } = entry
	const confirm = useConfirm()
	const { holder } = useScheme(schemeId)
	const [remove] = useWrite(removeEntry)
	const verb =
		status === 'pending' && createdBy !== holder.userId
			? 'Decline'
			: 'Remove'

	async function askToRemove(): Promise<void> {
		const agreed = await confirm({
			title: `${verb} this entry?`,
			message:
				'Its name, reason and photos are erased at once. This cannot be undone.',
			action: verb,
			destructive: true
		})
		if (!agreed) return
		await remove({ params: { schemeId, entryId } })
		toast.success('The entry has been erased.')
		onRemoved?.()
	}

	return { verb, askToRemove }
}
