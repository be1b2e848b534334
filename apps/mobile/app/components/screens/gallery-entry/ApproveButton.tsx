import Check from 'lucide-react-native/icons/check'
import type { ReactNode } from 'react'

import { type GalleryEntry, approveEntry } from '@crime-watch/contract/gallery'

import { Button } from '@/components/ui/button/Button'
import { toast } from '@/components/ui/toast'

import { useConfirm } from '@/hooks/useConfirm'
import { useNeedsConnection } from '@/hooks/useNeedsConnection'
import { useWrite } from '@/hooks/useWrite'

export function ApproveButton({ entry }: { entry: GalleryEntry }): ReactNode {
	const { id: entryId, schemeId, version } = entry
	const confirm = useConfirm()
	const whyNot = useNeedsConnection()
	const [approve] = useWrite(approveEntry)

	async function askToApprove(): Promise<void> {
		const agreed = await confirm({
			title: 'Approve this entry?',
			message:
				'Every member will see it. Check that it is the right person, and that the reason is accurate and fair.',
			action: 'Approve'
		})
		if (!agreed) return
		await approve({ params: { schemeId, entryId }, body: { version } })
		toast.success('Approved. Members can now see this entry.')
	}

	return (
		<Button
			label='Approve entry'
			icon={Check}
			whyNot={whyNot}
			onPress={askToApprove}
		/>
	)
}
