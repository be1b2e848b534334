import { storage } from './fakes/file-system'

export const PDF = {
	name: 'Café rota.pdf',
	mimeType: 'application/pdf',
	bytes: new TextEncoder().encode('%PDF-1.4\nKeys are under the mat\n%%EOF')
}

/** One pixel. */
export const PHOTO = {
	name: 'Door.png',
	mimeType: 'image/png',
	bytes: Uint8Array.from(
		Buffer.from(
			'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
			'base64'
		)
	)
}

/** Whether any file on the phone holds this text as it is. */
export function isOnDisk(text: string) {
	return [...storage.files.values()].some(bytes =>
		Buffer.from(bytes).includes(text)
	)
}
