// A viewfinder is a plain view, to which a test sends `barcodeScanned`.
jest.mock('expo-camera', () => ({
	Camera: { requestCameraPermissionsAsync: async () => ({ granted: true }) },
	CameraView: props =>
		require('react').createElement(require('react-native').View, {
			...props,
			testID: 'viewfinder'
		})
}))
