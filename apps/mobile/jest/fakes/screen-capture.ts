import { hardware } from '../hardware'

export const display = hardware('display', () => ({
	captureBlocked: false,
	switcherBlurred: false
}))

// As in the native modules, only iOS has the app switcher's functions.
globalThis.expo.modules.ExpoScreenCapture = {
	preventScreenCapture: async () => void (display.captureBlocked = true),
	allowScreenCapture: async () => void (display.captureBlocked = false),
	...(require('react-native').Platform.OS === 'ios' && {
		enableAppSwitcherProtection: async () =>
			void (display.switcherBlurred = true),
		disableAppSwitcherProtection: async () =>
			void (display.switcherBlurred = false)
	})
}
