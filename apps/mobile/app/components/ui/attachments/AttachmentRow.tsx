import { type ReactNode, useState } from 'react'

import { type Attachment, isImage } from '@crime-watch/contract/attachments'
import type { Person } from '@crime-watch/contract/people'

import { useFileActions } from '@/hooks/useFileActions'
import { freshLink } from '@/services/files/download.service'
import { previewLink } from '@/services/files/hand-over.service'

import { PersonName } from '../PersonName'
import { Row } from '../list/Row'
import type { Actions } from '../overlay/ActionCard'
import { ImageViewer } from './ImageViewer'
import { RemoteImage } from './RemoteImage'
import { describeFile, iconFor } from './describe-file'

interface Props {
	file: Attachment
	/** Follows the type and size. */
	note?: string
	addedBy?: Person
	/** Offered after saving and sharing. */
	actions?: Actions
}

/** A file that opens in a preview, and can be saved or shared. */
export function AttachmentRow({
	file,
	note,
	addedBy,
	actions = []
}: Props): ReactNode {
	const fileActions = useFileActions(file)
	const [viewing, setViewing] = useState<Attachment | null>(null)
	return (
		<>
			<Row
				title={file.name}
				preview={describeFile(file) + (note ? ` · ${note}` : '')}
				tags={
					addedBy && (
						<PersonName
							person={addedBy}
							variant='small'
							tone='quiet'
						/>
					)
				}
				icon={iconFor(file)}
				avatar={
					isImage(file) ? (
						<RemoteImage
							image={file}
							className='h-11 w-11 rounded'
						/>
					) : undefined
				}
				actions={[...fileActions, ...actions]}
				onPress={() =>
					isImage(file)
						? setViewing(file)
						: previewLink(freshLink(file.id))
				}
			/>
			{viewing && (
				<ImageViewer image={viewing} onClose={() => setViewing(null)} />
			)}
		</>
	)
}
