import X from 'lucide-react-native/icons/x'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import type { Attachment } from '@crime-watch/contract/attachments'

import { useFileActions } from '@/hooks/useFileActions'
import { useImage } from '@/hooks/useImage'
import { sayError } from '@/utils/words'

import { Notice } from '../Notice'
import { Spinner } from '../Spinner'
import { Text } from '../Text'
import { IconButton } from '../button/IconButton'
import { Overlay } from '../overlay/Overlay'
import { Picture } from './Picture'

export interface ViewerOptions {
	/** Offers neither saving nor sharing. */
	noSaving?: boolean
	/** As on RemoteImage. */
	keepOffline?: boolean
}

interface Props extends ViewerOptions {
	image: Attachment
	/** The file's name, unless given. */
	title?: string
	onClose: () => void
}

/** Fills the screen. The thumbnail stands in until the whole image comes. */
export function ImageViewer({
	image,
	title = image.name,
	noSaving,
	keepOffline,
	onClose
}: Props): ReactNode {
	const { id: attachmentId, thumbnailUrl } = image
	const { top, bottom } = useSafeAreaInsets()
	const actions = useFileActions(image)
	const full = useImage({ attachmentId, size: 'full' })
	const small = useImage({
		attachmentId,
		size: 'thumbnail',
		thumbnailUrl,
		keepOffline
	})
	const uri = full.uri ?? small.uri
	return (
		<Overlay label={title} onClose={onClose}>
			<View
				className='flex-1 bg-scrim'
				style={{ paddingTop: top, paddingBottom: bottom }}
			>
				<View className='flex-row items-center gap-1 p-1'>
					<IconButton
						icon={X}
						label='Close'
						tone='onAction'
						onPress={onClose}
					/>
					<Text
						variant='strong'
						tone='onAction'
						numberOfLines={2}
						className='flex-1'
					>
						{title}
					</Text>
					{!noSaving &&
						actions.map(action => (
							<IconButton
								key={action.label}
								tone='onAction'
								{...action}
							/>
						))}
				</View>
				<View className='flex-1 justify-center'>
					{uri ? (
						<Picture
							key={full.uri ? 'full' : 'small'}
							uri={uri}
							label={title}
							fit='contain'
						/>
					) : (
						!full.error && <Spinner />
					)}
				</View>
				{!!full.error && (
					<View className='p-gutter'>
						<Notice tone='warning'>
							{`The full picture could not be loaded. ${sayError(full.error)}`}
						</Notice>
					</View>
				)}
			</View>
		</Overlay>
	)
}
