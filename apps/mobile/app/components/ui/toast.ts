import { AccessibilityInfo } from 'react-native'
import Toast from 'react-native-toast-message'

import { sayError } from '@/utils/words'

import type { NoticeTone } from './Notice'

const READING_MS = { least: 3000, perCharacter: 70 }

function show(tone: NoticeTone, message: string): void {
	AccessibilityInfo.announceForAccessibility(message)
	Toast.show({
		type: 'notice',
		text1: message,
		props: { tone },
		visibilityTime: Math.max(
			READING_MS.least,
			message.length * READING_MS.perCharacter
		)
	})
}

export const toast = {
	success: (message: string): void => show('success', message),
	info: (message: string): void => show('info', message),
	/** Takes a sentence, or whatever was thrown. */
	error: (error: unknown): void =>
		show('danger', typeof error === 'string' ? error : sayError(error))
}
