import UserRound from 'lucide-react-native/icons/user-round'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import type { GalleryEntry } from '@crime-watch/contract/gallery'

import { Icon } from '@/components/ui/Icon'
import { RemoteImage } from '@/components/ui/attachments/RemoteImage'

import { cn } from '@/utils/cn'

interface Props extends Pick<GalleryEntry, 'cover'> {
	/** Gives it a size and corners. */
	className: string
}

export function EntryPhoto({ cover, className }: Props): ReactNode {
	if (cover)
		return <RemoteImage image={cover} keepOffline className={className} />
	return (
		<View className={cn('items-center justify-center bg-tile', className)}>
			<Icon icon={UserRound} size={40} tone='quiet' label='No photo' />
		</View>
	)
}
