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
	/** One size for every photo, in place of each keeping its own shape. */
	photoSize?: string
}

const LONG_EDGE = { alone: 240, among: 152 }

/** Keeps a photo's shape, up to two to one, since a crop can cut off a face. */
function tileFor(
	{ width, height }: Attachment,
	longEdge: number
): { width: number; height: number } {
	const ratio = width && height ? width / height : 1
	const side = (share: number): number =>
		longEdge * Math.min(1, Math.max(share, 0.5))
	return { width: side(ratio), height: side(1 / ratio) }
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
	const longEdge = LONG_EDGE[images.length === 1 ? 'alone' : 'among']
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
							style={
								photoSize ? undefined : tileFor(image, longEdge)
							}
							className={cn(
								'max-w-full active:opacity-70',
								photoSize
							)}
						>
							<RemoteImage
								image={image}
								keepOffline={options.keepOffline}
								className='flex-1 rounded-lg'
							/>
						</Pressable>
					))}
				</View>
			)}
			{documents.length > 0 && (
				<Card rows className='border border-rule'>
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
