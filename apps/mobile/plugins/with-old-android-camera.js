const { withAndroidManifest } = require('expo/config-plugins')

// Before Android 10, expo-image-picker will not open the camera without this.
const STORAGE = 'android.permission.WRITE_EXTERNAL_STORAGE'
const ANDROID_9 = '28'

module.exports = config =>
	withAndroidManifest(config, edited => {
		const permission = edited.modResults.manifest['uses-permission'].find(
			({ $ }) => $['android:name'] === STORAGE
		)
		permission.$['android:maxSdkVersion'] = ANDROID_9
		return edited
	})
