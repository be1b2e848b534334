export async function readCopy(uri: string): Promise<Uint8Array> {
	return new Uint8Array(await (await fetch(uri)).arrayBuffer())
}

export function deleteCopy(uri: string): void {
	URL.revokeObjectURL(uri)
}

/** A browser's copies are in memory, and go with the page. */
export function clearScratch(): void {}
