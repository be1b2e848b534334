import ImageOff from 'lucide-react-native/icons/image-off'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import { useImage } from '@/hooks/useImage'
import { cn } from '@/utils/cn'

import { Icon } from '../Icon'
import { Picture, type PictureProps } from './Picture'

interface Props extends Omit<PictureProps, 'uri'> {
	/** An attachment, or only its id. */
	image: { id: string; thumbnailUrl?: string }
	/** Keeps it on the disk, encrypted, while the saved gallery names it. */
	keepOffline?: boolean
	/** Gives it a size and corners. */
	className: string
}

/** An attachment's thumbnail, held in memory only. */
export function RemoteImage({
	image,
	keepOffline,
	className,
	...picture
}: Props): ReactNode {
	const { uri, error } = useImage({
		attachmentId: image.id,
		size: 'thumbnail',
		thumbnailUrl: image.thumbnailUrl,
		keepOffline
	})
	return (
		<View
			className={cn(
				'items-center justify-center overflow-hidden bg-tile',
				className
			)}
		>
			{uri ? (
				<Picture key={image.id} uri={uri} {...picture} />
			) : (
				!!error && (
					<Icon
						icon={ImageOff}
						tone='quiet'
						label={picture.label && `${picture.label}, not loaded`}
					/>
				)
			)}
		</View>
	)
}
