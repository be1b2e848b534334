import FolderOpen from 'lucide-react-native/icons/folder-open'
import Upload from 'lucide-react-native/icons/upload'
import { type ReactNode, useState } from 'react'

import { type LibraryFile, listFiles } from '@crime-watch/contract/files'

import { Page } from '@/components/layout/Page'
import { Button } from '@/components/ui/button/Button'
import { PagedList } from '@/components/ui/list/PagedList'
import { ActionCard } from '@/components/ui/overlay/ActionCard'

import { useList } from '@/hooks/useList'
import { usePickFiles } from '@/hooks/usePickFiles'
import { useScheme } from '@/hooks/useScheme'
import { useScrollToWritten } from '@/hooks/useScrollToWritten'

import { FileRow } from './FileRow'
import { UploadCard } from './UploadCard'
import { useLibraryUploads } from './useLibraryUploads'

const MOST_AT_ONCE = 5

export function Files(): ReactNode {
	const { schemeId, whyNot } = useScheme()
	const list = useList(listFiles, { params: { schemeId } })
	const { uploads, start, dismiss } = useLibraryUploads(schemeId)
	const view = useScrollToWritten<LibraryFile>(
		uploads.at(-1)?.file.id,
		'scrollToTop'
	)
	const [choosing, setChoosing] = useState(false)
	const { actions, picking } = usePickFiles({
		most: MOST_AT_ONCE,
		onPicked: files => files.forEach(start)
	})
	return (
		<Page
			title='Files'
			scroll={false}
			footer={
				<Button
					label='Upload a file'
					icon={Upload}
					busy={picking}
					whyNot={whyNot('uploadFiles')}
					onPress={() => setChoosing(true)}
				/>
			}
		>
			<PagedList
				ref={view}
				list={list}
				keyOf={file => file.id}
				renderItem={file => <FileRow file={file} />}
				header={
					uploads.length > 0 &&
					uploads.map(upload => (
						<UploadCard
							key={upload.file.id}
							upload={upload}
							onRetry={() => start(upload.file)}
							onDismiss={() => dismiss(upload.file)}
						/>
					))
				}
				empty={{
					icon: FolderOpen,
					title: 'No files yet',
					hint: 'Upload minutes, forms or posters for every member to read.'
				}}
			/>
			{choosing && (
				<ActionCard
					title='Upload a file'
					actions={actions}
					onClose={() => setChoosing(false)}
				/>
			)}
		</Page>
	)
}
