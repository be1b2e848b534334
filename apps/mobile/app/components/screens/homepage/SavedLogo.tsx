import type { ReactNode } from 'react'

import { useImage } from '@/hooks/useImage'

import { LogoPlate } from './LogoPlate'

export function SavedLogo({ id }: { id: string }): ReactNode {
	const { uri } = useImage({ attachmentId: id, size: 'thumbnail' })
	return <LogoPlate uri={uri} />
}
