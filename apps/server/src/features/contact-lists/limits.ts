import { LIST_TOO_LONG } from '@crime-watch/contract/contact-lists'
import { INVITE_LIMITS } from '@crime-watch/contract/invites'

import { Refusal, tooLarge } from '#access/refusal'

/** How many filled rows may stand above the headings. */
export const TITLE_ROWS = 30

export function unreadable(cause: string): Refusal {
	return new Refusal(
		400,
		'unreadable_list',
		`${cause} Paste the addresses, or choose a CSV, text or .xlsx file.`
	)
}

export function assertRows(count: number, spare: number = 0): void {
	if (count > INVITE_LIMITS.rows + spare) throw tooLarge(LIST_TOO_LONG)
}

// Longer than any field allows, so a value that was cut is still refused.
const CELL_LENGTH = 300

/** Drops invisible marks, but not the joiners that emoji and some scripts need. */
export function tidy(text: string): string {
	return text
		.replace(/(?!\p{Join_Control})\p{Cf}/gu, '')
		.replace(/\s+/g, ' ')
		.trim()
}

export function clip(text: string): string {
	return text.slice(0, CELL_LENGTH).toWellFormed()
}
