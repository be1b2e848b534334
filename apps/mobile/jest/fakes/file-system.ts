import { hardware } from '../hardware'

export const CACHE = 'file:///app/cache/'
export const DOWNLOADS = 'file:///downloads/'

export const storage = hardware('file system', () => ({
	files: new Map<string, Uint8Array>(),
	folders: new Set([
		CACHE,
		DOWNLOADS,
		'file:///app/documents/',
		'file:///app/tmp/'
	]),
	/** Whether the person picks a folder when asked for one. */
	grantsFolder: true
}))

/** The decoded path of each file in or below a folder. */
export function filesUnder(folder: string) {
	return [...storage.files.keys()]
		.filter(uri => uri.startsWith(folder))
		.map(uri => decodeURIComponent(uri.slice(folder.length)))
}

const parentOf = (uri: string) => uri.replace(/[^/]+\/?$/, '')

function makeParent(uri: string, intermediates?: boolean) {
	const parent = parentOf(uri)
	if (storage.folders.has(parent)) return
	if (!intermediates)
		throw new Error(`Unable to create ${uri}: no such folder`)
	makeParent(parent, true)
	storage.folders.add(parent)
}

export function putFile(uri: string, bytes: Uint8Array) {
	makeParent(uri, true)
	storage.files.set(uri, bytes)
}

class FileSystemFile {
	constructor(readonly uri: string) {}
	validatePath() {}
	get exists() {
		return storage.files.has(this.uri)
	}
	get size() {
		return storage.files.get(this.uri)?.length ?? 0
	}
	create({ intermediates = false, overwrite = false } = {}) {
		if (this.exists && !overwrite) throw new Error('File already exists')
		makeParent(this.uri, intermediates)
		storage.files.set(this.uri, new Uint8Array())
	}
	async write(bytes: Uint8Array) {
		makeParent(this.uri)
		storage.files.set(this.uri, Uint8Array.from(bytes))
	}
	async bytes() {
		if (!this.exists) throw new Error(`${this.uri} does not exist`)
		return Uint8Array.from(storage.files.get(this.uri))
	}
	delete() {
		if (!storage.files.delete(this.uri))
			throw new Error(`${this.uri} does not exist`)
	}
}

class FileSystemDirectory {
	readonly uri: string
	constructor(uri: string) {
		this.uri = uri.replace(/\/?$/, '/')
	}
	validatePath() {}
	get exists() {
		return storage.folders.has(this.uri)
	}
	create({ intermediates = false } = {}) {
		if (this.exists) throw new Error('Directory already exists')
		makeParent(this.uri, intermediates)
		storage.folders.add(this.uri)
	}
	// As on iOS, which refuses a name that is taken where Android numbers it.
	createFile(name: string) {
		const file = new FileSystemFile(this.uri + encodeURI(name))
		file.create()
		return file
	}
	listAsRecords() {
		return [...storage.folders, ...storage.files.keys()]
			.filter(uri => parentOf(uri) === this.uri)
			.map(uri => ({ uri, isDirectory: uri.endsWith('/') }))
	}
	delete() {
		if (!this.exists) throw new Error(`${this.uri} does not exist`)
		for (const kept of [storage.files, storage.folders])
			for (const uri of kept.keys())
				if (uri.startsWith(this.uri)) kept.delete(uri)
	}
}

class FileSystemUploadTask {
	listeners = new Set<(progress: object) => void>()
	controller = new AbortController()
	addListener(_, listener) {
		this.listeners.add(listener)
		return { remove: () => this.listeners.delete(listener) }
	}
	async start(url, file, { httpMethod, headers, parameters, fieldName }) {
		const body = new FormData()
		for (const [name, value] of Object.entries<string>(parameters))
			body.set(name, value)
		body.set(fieldName, new Blob([await file.bytes()]), file.name)
		for (const listener of this.listeners)
			listener({ bytesSent: file.size / 2, totalBytes: file.size })
		const { signal } = this.controller
		const reply = await fetch(url, {
			method: httpMethod,
			headers,
			body,
			signal
		})
		return {
			status: reply.status,
			body: await reply.text(),
			headers: Object.fromEntries(reply.headers)
		}
	}
	cancel() {
		this.controller.abort()
	}
}

const mockFileSystem = {
	FileSystemFile,
	FileSystemDirectory,
	FileSystemUploadTask,
	cacheDirectory: CACHE,
	documentDirectory: 'file:///app/documents/',
	async pickDirectoryAsync() {
		if (!storage.grantsFolder)
			throw new Error('The file picker was cancelled by the user')
		return { uri: DOWNLOADS }
	}
}

// jest-expo would prefer the package's own mock to one in `expo.modules`.
jest.mock(
	'../../../../node_modules/expo-file-system/build/ExpoFileSystem',
	() => ({
		__esModule: true,
		default: mockFileSystem
	})
)
