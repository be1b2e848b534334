import addressparser from 'nodemailer/lib/addressparser'

import { assertRows, clip, tidy, unreadable } from './limits.ts'

const PROSE_LENGTH = 100
const LINE_LENGTH = 500_000

// What pasting brings along: an email's header, a bullet, a chat message's time.
const PREAMBLE =
	/^(to|cc|bcc|from):|^(sent|date|subject):[^@]*$|^(\d+[.)]|[-•*]) |^\[?[\d/:]{5,10}, [\d/:]{5,10}\]?|mailto:/gi
const FILLER = /^([-–—/|]|e-?mail)?$/i

export interface Mailbox {
	email: string
	name: string
}

export function hasAddress(text: string): boolean {
	return /\S@|@\S/.test(text)
}

/** Stricter: not a handle such as @thekeel. */
export function hasWholeAddress(text: string): boolean {
	return /\S@\S+\./.test(clip(text))
}

/** The words beside an address in running text are as often a sentence or a phone number. */
function couldBeName(text: string): boolean {
	return (
		!/\d/.test(text) &&
		/^(\S+( \S+)?|\p{Lu}\S*( \S+){1,2} \p{Lu}\S*)$/u.test(text)
	)
}

function bare(word: string): string {
	return word
		.replace(/\p{Cf}/gu, '')
		.replace(/^(mailto:|['‘“"<([•*]){1,9}|['’”">)\].,;]{1,9}$/gi, '')
		.replace(/\?(subject|body)=.*/i, '')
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
	const text = tidy(line).replace(PREAMBLE, '').replaceAll(':', ' ')
	const bracketed = text.includes('<')
	return addressparser(text, { flatten: true }).flatMap(
		({ name, address }) => {
			const words = name.split(/[\s<>]+/)
			const emails = [
				address,
				...words.flatMap(word => word.split(/[,;]/)).filter(hasAddress)
			]
				.flatMap(found =>
					/@.*@/.test(found) ? found.split(/[\s,;/#(]+/) : found
				)
				.map(word => bare(word).toLowerCase())
				.filter(Boolean)
			const rest = words
				.filter(word => !hasAddress(word) && !FILLER.test(word))
				.join(' ')
				.replace(/^'(.*)'$/, '$1')
			const distinct = [...new Set(emails)]
			if (distinct.length === 0)
				return rest ? [{ email: '', name: rest }] : []
			const named =
				distinct.length === 1 && (bracketed || couldBeName(rest))
			return distinct.map(email => ({ email, name: named ? rest : '' }))
		}
	)
}

/** In a column of addresses, "jo smith@…" is a slip to report, not a name and an address. */
export function mailboxesInCell(cell: string): Mailbox[] {
	const found = /@.*@|[<(] ?[^\s<(@]+@/.test(cell) ? mailboxesIn(cell) : []
	return found.length > 0
		? found
		: [{ email: bare(cell.replace(/ \([^(@]*\)$/, '')), name: '' }]
}
