import { setStringAsync } from 'expo-clipboard'

import { toast } from '@/components/ui/toast'

import { shareText } from '@/services/device/share-text.service'

export async function copyText(text: string, done: string): Promise<void> {
	if (await setStringAsync(text)) toast.success(done)
	else toast.error('That could not be copied. Select it instead.')
}

export async function shareOrCopy(message: string): Promise<void> {
	if (!(await shareText(message)))
		await copyText(message, 'Copied, ready to paste into a message.')
}
