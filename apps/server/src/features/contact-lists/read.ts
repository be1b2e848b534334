import type {
	Layout,
	ListChoices,
	ListSheet
} from '@crime-watch/contract/contact-lists'

import { hasAddress } from './addresses.ts'
import { findHeadings, headingCount } from './columns.ts'
import { type GridRow, SEPARATORS, eachLine, splitRows } from './grid.ts'
import { TITLE_ROWS, assertRows, unreadable } from './limits.ts'
import {
	type Contact,
	type ContactList,
	looseContacts,
	readTable
} from './table.ts'
import { asText, wrongKind } from './text.ts'
import { readWorkbook } from './workbook.ts'

const SAMPLE_LENGTH = 64 * 1024

type Reading = ContactList & { sheets: ListSheet[] }

/** One bare address, with something else beside it. */
function isRecord({ cells }: GridRow): boolean {
	const [address, another] = cells.filter(hasAddress)
	return (
		!!address &&
		!another &&
		!/[\s<,;|]/.test(address) &&
		cells.filter(Boolean).length > 1
	)
}

/** How well a separator explains the first rows: zero if they are no table. */
function fit(rows: GridRow[]): number {
	const addressed = rows.filter(row => row.cells.some(hasAddress))
	const share = addressed.filter(isRecord).length / (addressed.length || 1)
	return headingCount(findHeadings(rows)) + (share >= 0.5 ? share : 0)
}

function readText(text: string, chosen: Layout): ContactList {
	const sample = text.trimStart().slice(0, SAMPLE_LENGTH)
	const fits = SEPARATORS.map(separator =>
		fit(splitRows(sample, separator, TITLE_ROWS))
	)
	const best = Math.max(...fits)
	const separator = SEPARATORS[fits.indexOf(best)]
	if (separator && best > 0)
		return readTable(splitRows(text, separator), chosen)

	const contacts: Contact[] = []
	eachLine(text, (content, line) => {
		for (const contact of looseContacts(content, line))
			contacts.push(contact)
		assertRows(contacts.length)
	})
	return { contacts, columns: [], notes: [] }
}

async function readAny(
	bytes: Uint8Array,
	{ sheet, ...chosen }: ListChoices
): Promise<Reading> {
	const text = asText(bytes)
	if (text !== null) return { ...readText(text, chosen), sheets: [] }
	if (String.fromCharCode(...bytes.subarray(0, 2)) !== 'PK')
		throw await wrongKind(bytes)
	const { rows, sheets } = await readWorkbook(bytes, sheet)
	return { ...readTable(rows, chosen), sheets }
}

/** The people in pasted text, a CSV or a workbook, in order. */
export async function readList(
	bytes: Uint8Array,
	chosen: ListChoices = {}
): Promise<Reading> {
	const list = await readAny(bytes, chosen)
	if (list.contacts.length === 0)
		throw unreadable('There is nobody in that list.')
	return list
}
