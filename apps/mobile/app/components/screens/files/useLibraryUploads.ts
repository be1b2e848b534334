import { useState } from 'react'

import { addFile } from '@crime-watch/contract/files'

import { toast } from '@/components/ui/toast'

import { useWrite } from '@/hooks/useWrite'
import type { PickedFile } from '@/services/files/file.types'
import { uploadFile } from '@/services/files/upload.service'
import { isFinal } from '@/services/outbox/deliver.service'
import { sayError } from '@/utils/words'

export interface LibraryUpload {
	file: PickedFile
	/** Kept once known, so that trying again cannot add the file twice. */
	attachmentId?: string
	failure?: string
	/** Another try would get the same answer. */
	refused?: boolean
}

export function useLibraryUploads(schemeId: string): {
	uploads: LibraryUpload[]
	start: (file: PickedFile) => Promise<void>
	dismiss: (file: PickedFile) => void
} {
	const [add] = useWrite(addFile)
	const [uploads, setUploads] = useState<LibraryUpload[]>([])

	const put = (file: PickedFile, ...now: LibraryUpload[]): void =>
		setUploads(all => [...all.filter(other => other.file !== file), ...now])

	async function start(file: PickedFile): Promise<void> {
		let attachmentId = uploads.find(old => old.file === file)?.attachmentId
		put(file, { file })
		try {
			attachmentId ??= (await uploadFile(file, schemeId)).id
			await add({ params: { schemeId }, body: { attachmentId } })
			put(file)
			toast.success(`Added “${file.name}”.`)
		} catch (error) {
			put(file, {
				file,
				attachmentId,
				failure: sayError(error),
				refused: isFinal(error)
			})
			// The person may have left the screen while it went up.
			toast.error(`“${file.name}” was not added.`)
		}
	}

	return { uploads, start, dismiss: file => put(file) }
}
