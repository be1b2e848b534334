/** Letters that Unicode does not split into a plain letter and an accent. */
export const PLAIN_LETTERS: Record<string, string> = {
	ł: 'l',
	ø: 'o',
	đ: 'd',
	ı: 'i',
	ß: 'ss',
	æ: 'ae',
	œ: 'oe'
}

const UNPLAIN = new RegExp(
	`[\\u0300-\\u036f'’‘${Object.keys(PLAIN_LETTERS).join('')}]`,
	'g'
)

/** Text as it is searched and sorted: no case, accents or apostrophes. */
export function fold(text: string): string {
	return text
		.normalize('NFKD')
		.toLowerCase()
		.replace(UNPLAIN, found => PLAIN_LETTERS[found] ?? '')
}
