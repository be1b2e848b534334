import {
	type ColumnUse,
	type Layout,
	type ListColumn,
	MOST_COLUMNS,
	columnUse
} from '@crime-watch/contract/contact-lists'
import type { Role } from '@crime-watch/contract/roles'

import { hasAddress, mailboxesIn, mailboxesInCell } from './addresses.ts'
import { findHeadings, layOut } from './columns.ts'
import type { GridRow } from './grid.ts'
import { TITLE_ROWS, assertRows, clip } from './limits.ts'
import { roleOfWord } from './words.ts'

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

function contactsOf(
	{ line, cells }: GridRow,
	layout: Layout,
	certain: boolean
): Contact[] {
	const at = (use: ColumnUse): string => cells[layout[use] ?? -1] ?? ''
	const plain = (use: ColumnUse): string => (at(use) === stray ? '' : at(use))
	const stray = hasAddress(at('email'))
		? undefined
		: cells.find(cell => /\S@\S+\./.test(clip(cell)))
	const role = roleOfWord(at('role'))
	// Beside a surname, "Name" means the first name.
	const name =
		layout.firstName === undefined || !plain('name')
			? `${plain('name') || plain('firstName')} ${plain('name').endsWith(plain('lastName')) ? '' : plain('lastName')}`.trim()
			: plain('name')
	const remarks = [
		stray && 'The address was in another column, so check this row.',
		!role &&
			plain('role') &&
			`“${clip(at('role'))}” is not a role, so they will be a Member.`
	]
	const sources =
		!certain && cells.some(hasAddress)
			? cells.filter(hasAddress)
			: [stray ?? at('email')]
	return sources.flatMap(mailboxesInCell).map((mailbox, index) => ({
		line,
		email: mailbox.email,
		name: name || mailbox.name,
		// A second address may be someone else's, so it is given no powers.
		role: (index === 0 && role) || 'member',
		premises: plain('premises'),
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
