import { hardware } from '../hardware'

export const sensor = hardware('sensor', () => ({
	enrolled: false,
	/** Whether the next reading is accepted, or the prompt is cancelled. */
	accepts: true,
	prompts: [] as object[]
}))

const LEVELS = { passcode: 1, strongBiometric: 3 }
const FINGERPRINT = 1

globalThis.expo.modules.ExpoLocalAuthentication = {
	supportedAuthenticationTypesAsync: async () => [FINGERPRINT],
	getEnrolledLevelAsync: async () =>
		sensor.enrolled ? LEVELS.strongBiometric : LEVELS.passcode,
	async authenticateAsync(options) {
		sensor.prompts.push(options)
		if (!sensor.enrolled) return { success: false, error: 'not_enrolled' }
		return sensor.accepts
			? { success: true }
			: { success: false, error: 'user_cancel' }
	}
}
