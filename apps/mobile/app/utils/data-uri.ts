const ARGUMENTS_AT_ONCE = 8192

// Of the three formats that are stored, by their first byte.
const IMAGE_TYPES: Record<number, string> = { 0x89: 'png', 0x52: 'webp' }

export function dataUri(image: Uint8Array): string {
	let binary = ''
	for (let start = 0; start < image.length; start += ARGUMENTS_AT_ONCE)
		binary += String.fromCharCode(
			...image.subarray(start, start + ARGUMENTS_AT_ONCE)
		)
	const type = IMAGE_TYPES[image[0] ?? 0] ?? 'jpeg'
	return `data:image/${type};base64,${btoa(binary)}`
}
