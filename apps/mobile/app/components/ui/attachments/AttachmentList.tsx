import { type ReactNode, useState } from 'react'
import { Pressable, View } from 'react-native'

import { type Attachment, isImage } from '@crime-watch/contract/attachments'

import { cn } from '@/utils/cn'

import { Card } from '../Card'
import { AttachmentRow } from './AttachmentRow'
import { ImageViewer, type ViewerOptions } from './ImageViewer'
import { RemoteImage } from './RemoteImage'

interface Props extends ViewerOptions {
	attachments: readonly Attachment[]
	/** Names the photos in place of their file names. */
	title?: string
	/** The size of each photo, where the usual would crop it badly. */
	photoSize?: string
}

/** An item's photos as tiles and its documents as rows. */
export function AttachmentList({
	attachments,
	title,
	photoSize,
	...options
}: Props): ReactNode {
	const [viewingId, setViewingId] = useState<string | null>(null)
	if (attachments.length === 0) return null
	const images = attachments.filter(isImage)
	const documents = attachments.filter(file => !isImage(file))
	const usualSize = images.length === 1 ? 'h-48 w-56' : 'h-28 w-28'
	const viewing = images.find(image => image.id === viewingId)
	return (
		<View className='gap-2'>
			{images.length > 0 && (
				<View className='flex-row flex-wrap gap-2'>
					{images.map((image, index) => (
						<Pressable
							key={image.id}
							role='button'
							aria-label={
								title
									? `View photo ${index + 1} of ${title}`
									: `View ${image.name}`
							}
							onPress={() => setViewingId(image.id)}
							className='active:opacity-70'
						>
							<RemoteImage
								image={image}
								keepOffline={options.keepOffline}
								className={cn(
									'rounded-lg',
									photoSize ?? usualSize
								)}
							/>
						</Pressable>
					))}
				</View>
			)}
			{documents.length > 0 && (
				<Card rows>
					{documents.map(file => (
						<AttachmentRow key={file.id} file={file} />
					))}
				</Card>
			)}
			{viewing && (
				<ImageViewer
					image={viewing}
					title={title}
					onClose={() => setViewingId(null)}
					{...options}
				/>
			)}
		</View>
	)
}
