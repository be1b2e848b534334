import { hardware } from '../hardware'
import { CACHE, putFile, storage } from './file-system'

interface Choice {
	name: string
	mimeType: string
	bytes: Uint8Array
}

export const pickers = hardware('pickers', () => ({
	/** What the person picks next. With nothing, they back out. */
	choices: [] as Choice[],
	cameraAllowed: true,
	/** What each image was asked to become. The fake leaves its bytes alone. */
	conversions: [] as object[],
	shared: [] as { name: string; mimeType: string; bytes: Uint8Array }[],
	previewed: [] as string[]
}))

const IOS_INBOX = 'file:///app/tmp/org.example.crimewatch-Inbox'

let copies = 0

function copyInto(folder: string, bytes: Uint8Array) {
	const uri = `${folder}/copy-${++copies}`
	putFile(uri, bytes)
	return uri
}

// iOS always copies a document into the app, and Android never does.
function pickedDocument({ name, bytes }: Choice, { copyToCacheDirectory }) {
	const given =
		require('react-native').Platform.OS === 'ios'
			? copyInto(IOS_INBOX, bytes)
			: `content://documents/${name}`
	const uri = copyToCacheDirectory
		? copyInto(`${CACHE}DocumentPicker`, bytes)
		: given
	return { uri, name, size: bytes.length }
}

function pickedPhoto(bytes: Uint8Array, fileName: string | null) {
	return { uri: copyInto(`${CACHE}ImagePicker`, bytes), fileName }
}

function pick(describe: (choice: Choice, options) => object) {
	return async options => {
		const assets = pickers.choices.splice(0).map(choice => ({
			mimeType: choice.mimeType,
			...describe(choice, options)
		}))
		return assets.length > 0
			? { canceled: false, assets }
			: { canceled: true, assets: null }
	}
}

function manipulate(uri: string, bounds: object) {
	const release = () => {}
	const saveAsync = async (options: object) => {
		pickers.conversions.push({ ...bounds, ...options })
		return {
			uri: copyInto(`${CACHE}ImageManipulator`, storage.files.get(uri))
		}
	}
	return { release, renderAsync: async () => ({ release, saveAsync }) }
}

Object.assign(globalThis.expo.modules, {
	ExpoDocumentPicker: {
		getDocumentAsync: pick(pickedDocument)
	},
	ExponentImagePicker: {
		requestCameraPermissionsAsync: async () => ({
			granted: pickers.cameraAllowed
		}),
		launchCameraAsync: pick(({ bytes }) => pickedPhoto(bytes, null)),
		launchImageLibraryAsync: pick(({ bytes, name }) =>
			pickedPhoto(bytes, name)
		)
	},
	ExpoImageManipulator: { manipulate },
	ExpoSharing: {
		async shareAsync(uri: string, { mimeType }) {
			const name = decodeURIComponent(uri.split('/').at(-1))
			pickers.shared.push({
				name,
				mimeType,
				bytes: storage.files.get(uri)
			})
		}
	},
	ExpoWebBrowser: {
		async openBrowserAsync(url: string) {
			pickers.previewed.push(url)
			return { type: 'opened' }
		}
	}
})
