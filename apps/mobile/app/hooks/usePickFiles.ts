import Camera from 'lucide-react-native/icons/camera'
import FileText from 'lucide-react-native/icons/file-text'
import Images from 'lucide-react-native/icons/images'
import { useEffect, useState } from 'react'

import { type Action, offered } from '@/components/ui/overlay/ActionCard'

import type { PickedFile } from '@/services/files/file.types'
import { type Source, pickAttachments } from '@/services/files/pick.service'
import { holdPicked, releasePicked } from '@/services/files/picked.service'

interface Options {
	/** How many may be picked at once. One, unless given. */
	most?: number
	imagesOnly?: boolean
	onPicked: (files: [PickedFile, ...PickedFile[]]) => unknown
}

/**
 * The ways to pick, for an ActionCard. While the caller is mounted, a picked
 * file's id can go in a body given to `enqueue` or `uploadPicked`.
 */
export function usePickFiles({ most = 1, imagesOnly, onPicked }: Options): {
	actions: Action[]
	/** A picker is open, or its photos are being compressed. */
	picking: boolean
} {
	const [held] = useState(() => new Set<string>())
	const [picking, setPicking] = useState(false)
	useEffect(() => () => held.forEach(releasePicked), [held])

	const from = (source: Source) => async (): Promise<void> => {
		setPicking(true)
		const files = await pickAttachments(source, most).finally(() =>
			setPicking(false)
		)
		const picked = files.map(holdPicked)
		for (const { id } of picked) held.add(id)
		const [first, ...rest] = picked
		if (first) await onPicked([first, ...rest])
	}

	const actions = offered([
		{ label: 'Take a photo', icon: Camera, onPress: from('camera') },
		{ label: 'Choose a photo', icon: Images, onPress: from('photos') },
		!imagesOnly && {
			label: 'Choose a document',
			icon: FileText,
			onPress: from('documents')
		}
	])
	return { actions, picking }
}
