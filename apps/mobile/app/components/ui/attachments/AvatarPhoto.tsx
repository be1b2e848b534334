import type { ReactNode } from 'react'

import { useImage } from '@/hooks/useImage'

import { Picture } from './Picture'

/** Covers the initials once it has come. */
export function AvatarPhoto({ photoId }: { photoId: string }): ReactNode {
	const { uri } = useImage({ attachmentId: photoId, size: 'thumbnail' })
	return !!uri && <Picture key={photoId} uri={uri} />
}
