import type { ExpoConfig } from 'expo/config'

import { PALETTES } from '@crime-watch/contract/theme'

const { bar, action } = PALETTES.dark

const APP_ID = process.env.APP_ID ?? 'org.example.crimewatch'

// The server's links open the app, once the server names the app in turn.
const LINK_HOST = new URL(
	process.env.EXPO_PUBLIC_SERVER_URL ?? 'https://localhost'
).hostname

const REASONS = {
	camera: 'Crime Watch uses the camera to scan invitations and to take the photos that you attach.',
	photos: 'Crime Watch attaches the photos that you choose.',
	faceId: 'Crime Watch uses Face ID to unlock the app.',
	calendar: 'Crime Watch adds the meetings that you choose to your calendar.'
}

const UNUSED_ANDROID_PERMISSIONS = [
	'RECORD_AUDIO',
	'SYSTEM_ALERT_WINDOW',
	'READ_CALENDAR',
	'WRITE_CALENDAR',
	'READ_EXTERNAL_STORAGE',
	'READ_MEDIA_IMAGES'
]

const config: ExpoConfig = {
	name: 'Crime Watch',
	slug: 'crime-watch',
	version: '0.1.0',
	scheme: 'crimewatch',
	platforms: ['ios', 'android', 'web'],
	userInterfaceStyle: 'automatic',
	icon: './app/assets/icon.png',
	ios: {
		bundleIdentifier: APP_ID,
		supportsTablet: true,
		associatedDomains: [`applinks:${LINK_HOST}`]
	},
	android: {
		package: APP_ID,
		allowBackup: false,
		// Only a build that is to use a push relay needs one.
		googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
		intentFilters: [
			{
				action: 'VIEW',
				autoVerify: true,
				category: ['BROWSABLE', 'DEFAULT'],
				data: ['/join/', '/app/'].map(pathPrefix => ({
					scheme: 'https',
					host: LINK_HOST,
					pathPrefix
				}))
			}
		],
		adaptiveIcon: {
			foregroundImage: './app/assets/mark.png',
			monochromeImage: './app/assets/mark-plain.png',
			backgroundColor: bar
		},
		blockedPermissions: UNUSED_ANDROID_PERMISSIONS.map(
			name => `android.permission.${name}`
		)
	},
	web: {
		output: 'single',
		lang: 'en-GB',
		themeColor: bar,
		favicon: './app/assets/icon.png'
	},
	experiments: { baseUrl: '/app' },
	plugins: [
		'./plugins/with-old-android-camera',
		'./plugins/with-tls-only',
		'expo-background-task',
		[
			'expo-calendar',
			{
				// Only iOS 16 asks: later versions add an event with no permission.
				calendarPermission: REASONS.calendar,
				writeOnlyCalendarPermission: REASONS.calendar,
				writeOnlyAccess: true,
				remindersPermission: false
			}
		],
		[
			'expo-camera',
			{
				cameraPermission: REASONS.camera,
				microphonePermission: false,
				recordAudioAndroid: false
			}
		],
		[
			'expo-image-picker',
			{
				cameraPermission: REASONS.camera,
				photosPermission: REASONS.photos,
				microphonePermission: false
			}
		],
		['expo-local-authentication', { faceIDPermission: REASONS.faceId }],
		[
			'expo-notifications',
			{ icon: './app/assets/notification.png', color: action }
		],
		['expo-secure-store', { faceIDPermission: REASONS.faceId }],
		[
			'expo-splash-screen',
			{
				image: './app/assets/mark.png',
				imageWidth: 240,
				backgroundColor: bar
			}
		]
	]
}

export default config
