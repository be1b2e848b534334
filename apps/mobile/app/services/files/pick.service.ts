import {
	type DocumentPickerOptions,
	getDocumentAsync
} from 'expo-document-picker'
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator'
import {
	launchCameraAsync,
	launchImageLibraryAsync,
	requestCameraPermissionsAsync
} from 'expo-image-picker'
import { Platform } from 'react-native'

import {
	ATTACHMENT_LIMITS,
	DOCUMENT_TYPES,
	FILE_TOO_LARGE,
	FILE_TYPE_REFUSED,
	TEXT_TYPES,
	isImage,
	safeFileName,
	splitFileName
} from '@crime-watch/contract/attachments'

import type { LocalFile } from './file.types'
import { deleteCopy, readCopy } from './scratch.service'

export type Source = 'camera' | 'photos' | 'documents'

interface Copy {
	uri: string
	name: string
	mimeType?: string
	size?: number
}

const TYPES: Record<string, string> = { ...DOCUMENT_TYPES, ...TEXT_TYPES }
const { longEdge } = ATTACHMENT_LIMITS
const NO_CAMERA =
	'Crime Watch is not allowed to use the camera. Allow it in your phone’s settings, or choose a photo.'
const UNREADABLE =
	'That photo cannot be read on this device. Save it as a JPEG and try again.'

async function documentCopies(options: DocumentPickerOptions): Promise<Copy[]> {
	const { assets } = await getDocumentAsync({
		...options,
		// A browser would otherwise read the whole file, whatever its size.
		base64: false,
		// iOS has made a copy already, which a second would leave behind.
		copyToCacheDirectory: Platform.OS !== 'ios'
	})
	return assets ?? []
}

async function photoCopies(source: Source, most: number): Promise<Copy[]> {
	const camera = source === 'camera'
	if (camera && !(await requestCameraPermissionsAsync()).granted)
		throw new Error(NO_CAMERA)
	const { assets } = await (camera
		? launchCameraAsync()
		: launchImageLibraryAsync({
				allowsMultipleSelection: most > 1,
				selectionLimit: most
			}))
	return (assets ?? []).map(({ uri, fileName, mimeType }) => ({
		uri,
		name: (!camera && fileName) || 'Photo',
		mimeType: mimeType ?? 'image/jpeg'
	}))
}

/** Whatever the device can draw, HEIC included, becomes a JPEG or stays a PNG. */
async function compress({ uri, name, mimeType }: Copy): Promise<LocalFile> {
	const png = mimeType === 'image/png'
	const format = png ? SaveFormat.PNG : SaveFormat.JPEG
	const context = ImageManipulator.manipulate(uri, {
		maxWidth: longEdge,
		maxHeight: longEdge
	})
	const image = await context
		.renderAsync()
		.catch((cause: unknown) => {
			throw new Error(UNREADABLE, { cause })
		})
		.finally(() => context.release())
	const saved = await image
		.saveAsync({ format, compress: 0.8 })
		.finally(() => image.release())
	return {
		name: safeFileName(`${splitFileName(name)[0]}.${png ? 'png' : 'jpg'}`),
		mime: `image/${format}`,
		bytes: await readCopy(saved.uri).finally(() => deleteCopy(saved.uri))
	}
}

async function read(copy: Copy, mime: string): Promise<LocalFile> {
	if ((copy.size ?? 0) > ATTACHMENT_LIMITS.bytes)
		throw new Error(FILE_TOO_LARGE)
	const bytes = await readCopy(copy.uri)
	if (bytes.length === 0) throw new Error('That file is empty.')
	return { name: safeFileName(copy.name), mime, bytes }
}

async function prepare(copy: Copy): Promise<LocalFile> {
	const { name, mimeType = '' } = copy
	if (isImage({ mime: mimeType }) && !mimeType.includes('svg'))
		return compress(copy)
	const mime =
		TYPES[splitFileName(name)[1]] ??
		Object.values(TYPES).find(type => type === mimeType)
	if (!mime) throw new Error(FILE_TYPE_REFUSED)
	return read(copy, mime)
}

/** Files fit to attach, or none if the person backs out. No copy stays on the disk. */
export async function pickAttachments(
	source: Source,
	most: number
): Promise<LocalFile[]> {
	const copies =
		source === 'documents'
			? await documentCopies({ multiple: most > 1 })
			: await photoCopies(source, most)
	try {
		if (copies.length > most)
			throw new Error(`There is room for ${most} more. Choose fewer.`)
		const files: LocalFile[] = []
		for (const copy of copies) files.push(await prepare(copy))
		return files
	} finally {
		for (const { uri } of copies) deleteCopy(uri)
	}
}

/** One document as it is, such as a list to import. Null if the person backs out. */
export async function pickDocument(
	type: string | string[] = '*/*'
): Promise<LocalFile | null> {
	const copy = (await documentCopies({ type }))[0]
	if (!copy) return null
	return read(copy, copy.mimeType ?? 'application/octet-stream').finally(() =>
		deleteCopy(copy.uri)
	)
}
