// Expo's own stand-ins for these return empty values. Its web modules have the
// same interface as the native ones, and do real AES-GCM on Node's WebCrypto.
jest.mock('../../../../node_modules/expo-crypto/build/aes/ExpoCryptoAES', () =>
	require('../../../../node_modules/expo-crypto/build/aes/ExpoCryptoAES.web')
)
jest.mock('../../../../node_modules/expo-crypto/build/ExpoCrypto', () => ({
	__esModule: true,
	default: {
		getRandomValues: array => crypto.getRandomValues(array),
		randomUUID: () => crypto.randomUUID()
	}
}))
