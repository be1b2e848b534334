// Generates both native projects in a temporary folder, and checks what they
// ask of the phone. It needs neither Xcode nor the Android SDK.
import assert from 'node:assert/strict'
import { cpSync, readFileSync, symlinkSync } from 'node:fs'
import { join } from 'node:path'

import { MOBILE, runExpo, scratchFolder } from './run-expo.ts'

const root = scratchFolder()
const project = join(root, 'app')
for (const path of ['package.json', 'app.config.ts', 'plugins', 'app/assets'])
	cpSync(join(MOBILE, path), join(project, path), { recursive: true })
symlinkSync(join(MOBILE, '../../node_modules'), join(root, 'node_modules'))
runExpo(['prebuild', '--no-install'], project)

const read = (path: string): string => readFileSync(join(project, path), 'utf8')
const named = (text: string, pattern: RegExp): (string | undefined)[] =>
	[...text.matchAll(pattern)].map(([, name]) => name).sort()

const manifest = read('android/app/src/main/AndroidManifest.xml')
assert.deepEqual(named(manifest, /permission\.(\w+)"(?![^>]*"remove")/g), [
	'CAMERA',
	'INTERNET',
	'USE_BIOMETRIC',
	'USE_FINGERPRINT',
	'VIBRATE',
	'WRITE_EXTERNAL_STORAGE'
])
assert.match(
	manifest,
	/WRITE_EXTERNAL_STORAGE" android:maxSdkVersion="28" tools:replace="android:maxSdkVersion"/
)
// Libraries ask for these in their own manifests, which the build merges in.
assert.deepEqual(named(manifest, /permission\.(\w+)"[^>]*"remove"/g), [
	'READ_CALENDAR',
	'READ_EXTERNAL_STORAGE',
	'READ_MEDIA_IMAGES',
	'RECORD_AUDIO',
	'SYSTEM_ALERT_WINDOW',
	'WRITE_CALENDAR'
])
assert.match(manifest, /android:allowBackup="false"/)
assert.match(manifest, /android:scheme="crimewatch"/)
assert.match(manifest, /networkSecurityConfig="@xml\/network_security"/)

const releaseRules = read('android/app/src/main/res/xml/network_security.xml')
assert.match(releaseRules, /cleartextTrafficPermitted="false"/)
assert.deepEqual(named(releaseRules, /src="(\w+)"/g), ['system'])

const plist = read('ios/CrimeWatch/Info.plist')
assert.deepEqual(named(plist, /<key>NS(\w+)UsageDescription</g), [
	'Calendars',
	'CalendarsWriteOnlyAccess',
	'Camera',
	'FaceID',
	'PhotoLibrary'
])
assert.doesNotMatch(
	plist,
	/Allow \$\(PRODUCT_NAME\)/,
	'A reason is stock text.'
)
assert.match(plist, /NSAllowsArbitraryLoads<\/key>\s*<false\/>/)
assert.match(plist, /<string>crimewatch<\/string>/)
assert.match(
	plist,
	/UIBackgroundModes<\/key>\s*<array>(\s*<string>\w+<\/string>)*\s*<string>processing</
)

console.log(
	'The Android manifest and Info.plist ask only for what the app uses.'
)
