import {
	allowScreenCaptureAsync,
	disableAppSwitcherProtectionAsync,
	enableAppSwitcherProtectionAsync,
	preventScreenCaptureAsync
} from 'expo-screen-capture'
import { Platform } from 'react-native'

const FULL_BLUR = 1

/** Blocks screenshots, recordings and the app switcher's preview, or allows them again. */
export async function setCaptureBlocked(blocked: boolean): Promise<void> {
	await (blocked ? preventScreenCaptureAsync() : allowScreenCaptureAsync())
	// Android's block covers its app switcher already.
	if (Platform.OS !== 'ios') return
	await (blocked
		? enableAppSwitcherProtectionAsync(FULL_BLUR)
		: disableAppSwitcherProtectionAsync())
}
