import X from 'lucide-react-native/icons/x'
import { type ReactNode, useMemo } from 'react'
import { View } from 'react-native'

import { isImage } from '@crime-watch/contract/attachments'

import { useUploadProgress } from '@/hooks/useUploadProgress'
import type { PickedFile } from '@/services/files/file.types'
import { dataUri } from '@/utils/data-uri'

import { Avatar } from '../Avatar'
import { ProgressBar } from '../ProgressBar'
import { Text } from '../Text'
import { IconButton } from '../button/IconButton'
import { Picture } from './Picture'
import { RemoteImage } from './RemoteImage'
import { type FileFacts, describeFile, iconFor } from './describe-file'

interface Props {
	/** Just picked, waiting in the outbox, or attached already. */
	file: PickedFile | (FileFacts & { uploadedBy?: string | null })
	onRemove?: () => void
}

const THUMBNAIL = 'h-11 w-11 overflow-hidden rounded'

/** A file in something that is being written or sent, with its upload's progress. */
export function DraftFile({ file, onRemove }: Props): ReactNode {
	const percent = useUploadProgress(file.id)
	const facts =
		'bytes' in file ? { ...file, sizeBytes: file.bytes.length } : file
	const uri = useMemo(
		() => 'bytes' in file && isImage(file) && dataUri(file.bytes),
		[file]
	)
	return (
		<View className='min-h-14 flex-row items-center gap-3 py-2 pl-3 pr-1'>
			{uri ? (
				<View className={THUMBNAIL}>
					<Picture uri={uri} />
				</View>
			) : 'uploadedBy' in file && isImage(file) ? (
				<RemoteImage image={file} className={THUMBNAIL} />
			) : (
				<Avatar icon={iconFor(facts)} tone='accent' />
			)}
			<View className='flex-1 gap-0.5 pr-2'>
				<Text variant='label'>{file.name}</Text>
				<Text variant='small' tone='quiet'>
					{percent === undefined
						? describeFile(facts)
						: `Uploading, ${percent}%`}
				</Text>
				{percent !== undefined && (
					<ProgressBar
						label={`Uploading ${file.name}`}
						percent={percent}
					/>
				)}
			</View>
			{onRemove && percent === undefined && (
				<IconButton
					icon={X}
					label={`Remove ${file.name}`}
					tone='quiet'
					onPress={onRemove}
				/>
			)}
		</View>
	)
}
