import { useEffect, useState } from 'react'

import {
	type WantedImage,
	loadImage,
	rememberedImage
} from '@/services/files/images.service'

import { useOnline } from './useOnline'

interface Outcome {
	uri?: string
	error?: unknown
}

/** An attachment's picture. One that failed is tried again once back online. */
export function useImage(wanted: WantedImage): Outcome {
	const { attachmentId, size, thumbnailUrl, keepOffline } = wanted
	const online = useOnline()
	const key = `${size} ${attachmentId}`
	// Keyed, so that a recycled row never shows another's picture.
	const [last, setLast] = useState<Outcome & { key?: string }>({})
	const own = last.key === key ? last : {}
	const uri = own.uri ?? rememberedImage(wanted)

	useEffect(() => {
		let current = true
		const settle = (outcome: Outcome): unknown =>
			current && setLast({ key, ...outcome })
		if (!uri)
			loadImage({ attachmentId, size, thumbnailUrl, keepOffline }).then(
				loaded => settle({ uri: loaded }),
				(error: unknown) => settle({ error })
			)
		return () => void (current = false)
	}, [uri, key, attachmentId, size, thumbnailUrl, keepOffline, online])

	return { uri, error: own.error }
}
