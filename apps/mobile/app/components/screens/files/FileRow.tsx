import Trash from 'lucide-react-native/icons/trash'
import type { ReactNode } from 'react'

import {
	type LibraryFile,
	removeFile,
	whyNotRemoveFile
} from '@crime-watch/contract/files'

import { AttachmentRow } from '@/components/ui/attachments/AttachmentRow'

import { useConfirm } from '@/hooks/useConfirm'
import { useScheme } from '@/hooks/useScheme'
import { useWrite } from '@/hooks/useWrite'
import { sayWhen } from '@/utils/words'

export function FileRow({ file }: { file: LibraryFile }): ReactNode {
	const { schemeId, holder, membership } = useScheme()
	const [remove] = useWrite(removeFile)
	const confirm = useConfirm()

	async function askToRemove(): Promise<void> {
		const agreed = await confirm({
			title: 'Remove this file?',
			message: `“${file.attachment.name}” will be deleted for everyone in the scheme.`,
			action: 'Remove',
			destructive: true
		})
		if (agreed) await remove({ params: { schemeId, fileId: file.id } })
	}

	return (
		<AttachmentRow
			file={file.attachment}
			note={sayWhen(file.createdAt)}
			addedBy={file.addedBy}
			actions={[
				{
					label: 'Remove',
					icon: Trash,
					destructive: true,
					whyNot: whyNotRemoveFile(
						holder,
						file.addedBy.id === membership.userId
					),
					onPress: askToRemove
				}
			]}
		/>
	)
}
