import addressparser from 'nodemailer/lib/addressparser'

import { assertRows, tidy, unreadable } from './limits.ts'

const PROSE_LENGTH = 100
const LINE_LENGTH = 500_000

export interface Mailbox {
	email: string
	name: string
}

export function hasAddress(text: string): boolean {
	return /\S@|@\S/.test(text)
}

function bare(word: string): string {
	return word
		.replace(/\p{Cf}/gu, '')
		.replace(/^(mailto:|['‘“"<([•*]){1,9}|['’”">)\].,;]{1,9}$/gi, '')
		.replaceAll('’', "'")
}

/** Everyone in a line as people write them: "Jo <jo@…>; max@… kit@…". */
export function mailboxesIn(line: string): Mailbox[] {
	assertRows(line.split(/[@,;]/, 30_000).length / 5)
	if (line.length > LINE_LENGTH)
		throw unreadable('A line is too long to be a list of addresses.')
	if (line.length > PROSE_LENGTH && !line.includes('@'))
		return [{ email: '', name: line }]
	// The parser would take a colon for the start of a named group.
	const text = tidy(line)
		.replace(/^(to|cc|bcc|from):|^(\d+[.)]|[-•*]) |mailto:/gi, '')
		.replaceAll(':', ' ')
	return addressparser(text, { flatten: true }).flatMap(
		({ name, address }) => {
			const words = name.split(/[\s<>]+/)
			const emails = [
				address,
				...words.flatMap(word => word.split(/[,;]/)).filter(hasAddress)
			]
				.flatMap(found =>
					/@.*@/.test(found) ? found.split(/[\s,;/]+/) : found
				)
				.map(word => bare(word).toLowerCase())
				.filter(Boolean)
			const rest = words
				.filter(word => !hasAddress(word) && !/^[-–—/|]?$/.test(word))
				.join(' ')
				.replace(/^'(.*)'$/, '$1')
			const distinct = [...new Set(emails)]
			if (distinct.length === 0)
				return rest ? [{ email: '', name: rest }] : []
			return distinct.map(email => ({
				email,
				name: distinct.length === 1 ? rest : ''
			}))
		}
	)
}

/** In a column of addresses, "jo smith@…" is a slip to report, not a name and an address. */
export function mailboxesInCell(cell: string): Mailbox[] {
	const found =
		/@.*@/.test(cell) || (cell.includes('<') && hasAddress(cell))
			? mailboxesIn(cell)
			: []
	return found.length > 0 ? found : [{ email: bare(cell), name: '' }]
}
