/** A file held in memory. */
export interface LocalFile {
	name: string
	mime: string
	bytes: Uint8Array
}

/** A file that has been picked and not yet sent. */
export interface PickedFile extends LocalFile {
	/** Stands in for the attachment's id until the file is uploaded. */
	id: string
}

export interface UploadForm {
	fields: Record<string, string>
	file: LocalFile
	headers: Record<string, string>
	signal: AbortSignal
	/** From 0 to 1. */
	onProgress: (share: number) => void
}
