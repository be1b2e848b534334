import FileImage from 'lucide-react-native/icons/file-image'
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet'
import FileText from 'lucide-react-native/icons/file-text'
import Presentation from 'lucide-react-native/icons/presentation'

import {
	type Attachment,
	isImage,
	splitFileName
} from '@crime-watch/contract/attachments'

import type { Glyph } from '@/types/icon.types'

export type FileFacts = Pick<Attachment, 'id' | 'name' | 'mime' | 'sizeBytes'>

const KB = 1024

/** "PDF · 1.2 MB" */
export function describeFile({ name, sizeBytes }: FileFacts): string {
	const size =
		sizeBytes < KB * 1000
			? `${Math.ceil(sizeBytes / KB)} KB`
			: `${(sizeBytes / KB / KB).toFixed(1)} MB`
	return `${splitFileName(name)[1].toUpperCase() || 'File'} · ${size}`
}

export function iconFor(file: FileFacts): Glyph {
	if (isImage(file)) return FileImage
	if (/sheet|excel|csv/.test(file.mime)) return FileSpreadsheet
	return /presentation|powerpoint/.test(file.mime) ? Presentation : FileText
}
