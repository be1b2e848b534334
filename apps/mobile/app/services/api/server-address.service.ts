/** Fixed when the app is built. */
export const SERVER_URL = (
	process.env.EXPO_PUBLIC_SERVER_URL ?? 'https://localhost:8443'
).replace(/\/$/, '')
