import {
	type ColumnUse,
	type Layout,
	type ListColumn,
	MOST_COLUMNS,
	columnUse
} from '@crime-watch/contract/contact-lists'
import type { Role } from '@crime-watch/contract/roles'

import {
	type Mailbox,
	hasAddress,
	hasWholeAddress,
	mailboxesIn,
	mailboxesInCell
} from './addresses.ts'
import { findHeadings, layOut } from './columns.ts'
import type { GridRow } from './grid.ts'
import { TITLE_ROWS, assertRows, clip } from './limits.ts'
import { roleOfWord } from './words.ts'

// An address book's export gives a person up to three addresses, each twice.
const SPARE_CELLS = 5

export interface Contact {
	line: number
	email: string
	name: string
	role: Role
	premises: string
	remark: string | null
}

export interface ContactList {
	contacts: Contact[]
	columns: ListColumn[]
	notes: string[]
}

export function looseContacts(text: string, line: number): Contact[] {
	return mailboxesIn(text).map(mailbox => ({
		...mailbox,
		line,
		role: 'member',
		premises: '',
		remark: null
	}))
}

function fullName(at: (use: ColumnUse) => string, layout: Layout): string {
	const [name, last] = [at('name'), at('lastName')]
	if (name && (layout.firstName !== undefined || name.endsWith(last)))
		return name
	// Beside a surname, "Name" means the first name.
	return `${name || at('firstName')} ${last}`.trim()
}

/** An address by itself, and not one that a note mentions in passing. */
function isAddressCell(cell: string): boolean {
	return mailboxesInCell(cell).every(({ email }) => !email.includes(' '))
}

function unreadAddress(cells: string[], read: Mailbox[]): string | undefined {
	const known = new Set(read.map(({ email }) => email.toLowerCase()))
	return cells
		.slice(0, SPARE_CELLS)
		.flatMap(cell => mailboxesIn(clip(cell)))
		.find(({ email }) => email && !known.has(email))?.email
}

function contactsOf(
	{ line, cells, hidden }: GridRow,
	layout: Layout,
	certain: boolean
): Contact[] {
	const own = cells[layout.email ?? -1] ?? ''
	const others = cells.filter(cell => cell !== own && hasWholeAddress(cell))
	const stray = hasAddress(own) ? undefined : others.find(isAddressCell)
	const at = (use: ColumnUse): string => {
		const cell = cells[layout[use] ?? -1] ?? ''
		return cell === stray ? '' : cell
	}
	const sources = new Set([stray ?? own, ...(certain ? [] : others)])
	const mailboxes = [...sources].flatMap(mailboxesInCell)
	const unread = unreadAddress(others, mailboxes)
	const role = roleOfWord(at('role'))
	const remarks = [
		hidden && 'This row is hidden in the workbook.',
		stray && 'The address was in another column, so check this row.',
		unread && `${unread} is on this line too, and is not invited.`,
		!role &&
			at('role') &&
			`“${clip(at('role'))}” is not a role, so they will be a Member.`
	]
	return mailboxes.map((mailbox, index) => ({
		line,
		email: mailbox.email,
		name: fullName(at, layout) || mailbox.name,
		// A second address may be someone else's, so it is given no powers.
		role: (index === 0 && role) || 'member',
		premises: at('premises'),
		remark:
			index > 0
				? 'This line has more than one address. This one is invited as a Member.'
				: remarks.filter(Boolean).join(' ') || null
	}))
}

function describe(
	body: GridRow[],
	layout: Layout,
	headings?: GridRow
): ListColumn[] {
	return Array.from({ length: MOST_COLUMNS }, (_, index) => ({
		index,
		heading: clip(headings?.cells[index] ?? '') || null,
		sample: clip(body.find(row => row.cells[index])?.cells[index] ?? ''),
		use: columnUse.options.find(use => layout[use] === index) ?? null
	})).filter(column => column.sample)
}

/** Without headings, lone cells above the first full row are its title. */
function titleCount(rows: GridRow[]): number {
	const filled = (row: GridRow): number => row.cells.filter(Boolean).length
	const first = rows
		.slice(0, TITLE_ROWS)
		.find(row => filled(row) > 1 || row.cells.some(hasAddress))
	return first && filled(first) > 1 ? rows.indexOf(first) : 0
}

export function readTable(rows: GridRow[], chosen: Layout): ContactList {
	assertRows(rows.length, TITLE_ROWS)
	const headings = findHeadings(rows)
	const above = rows.slice(
		0,
		headings ? rows.indexOf(headings) : titleCount(rows)
	)
	const repeated = headings?.cells.join()
	const body = rows
		.slice(above.length)
		.filter(row => row.cells.join() !== repeated)
	const told = chosen.email !== undefined
	const layout = told ? chosen : layOut(body, headings)

	const contacts: Contact[] = []
	const notes: string[] = []
	for (const { line, cells } of above) {
		const text = cells.filter(Boolean).join(', ')
		if (!hasAddress(text))
			notes.push(
				`Line ${line} is above the list, and was left out: “${clip(text)}”.`
			)
		else
			for (const { email, ...contact } of looseContacts(text, line))
				if (email)
					contacts.push({
						...contact,
						email,
						name: '',
						remark: 'This was above the headings, so check it.'
					})
	}
	for (const row of body) {
		contacts.push(...contactsOf(row, layout, told || !!headings))
		assertRows(contacts.length)
	}
	return { contacts, columns: describe(body, layout, headings), notes }
}
