import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Card } from '@/components/ui/Card'
import { Notice } from '@/components/ui/Notice'
import { DraftFile } from '@/components/ui/attachments/DraftFile'

import type { LibraryUpload } from './useLibraryUploads'

interface Props {
	upload: LibraryUpload
	onRetry: () => unknown
	onDismiss: () => void
}

export function UploadCard({
	upload: { file, failure, refused },
	onRetry,
	onDismiss
}: Props): ReactNode {
	return (
		<Card rows>
			<DraftFile file={file} onRemove={failure ? onDismiss : undefined} />
			{!!failure && (
				<View className='p-3'>
					<Notice
						tone='danger'
						action={
							refused
								? undefined
								: { label: 'Try again', onPress: onRetry }
						}
					>
						{failure}
					</Notice>
				</View>
			)}
		</Card>
	)
}
