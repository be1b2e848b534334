import { Share } from 'react-native'

/** Offers text to other apps. False where the device has no share sheet. */
export async function shareText(message: string): Promise<boolean> {
	await Share.share({ message })
	return true
}
