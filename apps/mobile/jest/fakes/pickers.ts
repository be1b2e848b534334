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

let copies = 0

function copyInto(folder: string, bytes: Uint8Array) {
	const uri = `${CACHE}${folder}/copy-${++copies}`
	putFile(uri, bytes)
	return uri
}

function pick(folder: string, describe: (choice: Choice) => object) {
	return async () => {
		const assets = pickers.choices.splice(0).map(choice => ({
			uri: copyInto(folder, choice.bytes),
			mimeType: choice.mimeType,
			...describe(choice)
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
		return { uri: copyInto('ImageManipulator', storage.files.get(uri)) }
	}
	return { release, renderAsync: async () => ({ release, saveAsync }) }
}

Object.assign(globalThis.expo.modules, {
	ExpoDocumentPicker: {
		getDocumentAsync: pick('DocumentPicker', ({ name, bytes }) => ({
			name,
			size: bytes.length
		}))
	},
	ExponentImagePicker: {
		requestCameraPermissionsAsync: async () => ({
			granted: pickers.cameraAllowed
		}),
		launchCameraAsync: pick('ImagePicker', () => ({ fileName: null })),
		launchImageLibraryAsync: pick('ImagePicker', ({ name }) => ({
			fileName: name
		}))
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
