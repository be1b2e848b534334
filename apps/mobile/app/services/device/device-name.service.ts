import { modelName, osName } from 'expo-device'
import { Platform } from 'react-native'

/** The model, never the name that its owner gave it. */
export const DEVICE_NAME =
	Platform.OS === 'web'
		? `Browser on ${osName ?? 'a computer'}`
		: (modelName ?? 'Phone')
