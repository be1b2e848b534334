import * as LocalAuthentication from 'expo-local-authentication'
import { Platform } from 'react-native'

/** What the device's enrolled sensor is called, or null if there is none. */
export async function enrolledSensor(): Promise<string | null> {
	const level = await LocalAuthentication.getEnrolledLevelAsync()
	if (level < LocalAuthentication.SecurityLevel.BIOMETRIC_STRONG) return null
	const kinds = await LocalAuthentication.supportedAuthenticationTypesAsync()
	if (kinds.includes(LocalAuthentication.AuthenticationType.FINGERPRINT))
		return 'fingerprint'
	return Platform.OS === 'ios' ? 'Face ID' : 'face unlock'
}

export async function passesSensor(promptMessage: string): Promise<boolean> {
	const result = await LocalAuthentication.authenticateAsync({
		promptMessage,
		biometricsSecurityLevel: 'strong',
		// Everyone behind the bar knows a shared phone's own passcode.
		disableDeviceFallback: true,
		fallbackLabel: ''
	})
	return result.success
}
