import Download from 'lucide-react-native/icons/download'
import Share2 from 'lucide-react-native/icons/share-2'

import type { Attachment } from '@crime-watch/contract/attachments'

import type { Action } from '@/components/ui/overlay/ActionCard'

import { downloadAttachment } from '@/services/files/download.service'

import { useSaveFile } from './useSaveFile'

/** The ways to take an attachment out of the app. */
export function useFileActions({ id, name, mime }: Attachment): Action[] {
	const { save, share } = useSaveFile()
	const file = { name, mime, content: () => downloadAttachment(id) }
	return [
		{
			label: 'Save to downloads',
			icon: Download,
			onPress: () => save(file)
		},
		{ label: 'Share', icon: Share2, onPress: () => share(file) }
	]
}
