/** Text as it is searched and sorted: no case, accents or apostrophes. */
export function fold(text: string): string {
	return text
		.normalize('NFKD')
		.toLowerCase()
		.replace(/[\u0300-\u036f'’‘]/g, '')
}
