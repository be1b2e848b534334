import { z } from 'zod'

import { INVITE_LIMITS, inviteInBulk, rowOutcome } from './invites.ts'
import { role } from './roles.ts'
import { route } from './route.ts'

const MB = 1024 * 1024

export const WORKBOOK_LIMITS = {
	unpackedBytes: 20 * MB,
	cells: 2_000_000
} as const

export const LIST_TOO_LARGE = `That list is larger than ${INVITE_LIMITS.bytes / MB} MB. Keep only the names, addresses, roles and premises.`
export const LIST_TOO_LONG = `That list has more than ${INVITE_LIMITS.rows.toLocaleString('en-GB')} rows. Split it, and send each part in turn.`
export const WORKBOOK_TOO_LARGE = `That workbook unpacks to more than ${WORKBOOK_LIMITS.unpackedBytes / MB} MB or spans more than ${WORKBOOK_LIMITS.cells.toLocaleString('en-GB')} cells. Copy the contacts to a new one.`

export const columnUse = z.enum([
	'email',
	'name',
	'firstName',
	'lastName',
	'role',
	'premises'
])
export type ColumnUse = z.infer<typeof columnUse>

export const COLUMN_LABELS: Record<ColumnUse, string> = {
	email: 'Email address',
	name: 'Name',
	firstName: 'First name',
	lastName: 'Last name',
	role: 'Role',
	premises: 'Premises'
}

export const MOST_COLUMNS = 200
export const NO_EMAIL_COLUMN =
	'Choose the column that holds the email addresses.'

const position = z.coerce
	.number()
	.int()
	.min(0)
	.max(MOST_COLUMNS - 1)
	.optional()

/** The position of each column that is used, counted from 0. */
const columnLayout = z.object({
	email: position,
	name: position,
	firstName: position,
	lastName: position,
	role: position,
	premises: position
} satisfies Record<ColumnUse, unknown>)
export type Layout = z.infer<typeof columnLayout>

const positionsIn = (layout: Layout): number[] =>
	columnUse.options.flatMap(use => layout[use] ?? [])

const listChoices = columnLayout
	.extend({ sheet: z.coerce.number().int().min(0).optional() })
	.refine(
		layout =>
			new Set(positionsIn(layout)).size === positionsIn(layout).length,
		'A column can have only one use.'
	)
	.refine(
		layout =>
			layout.email !== undefined || positionsIn(layout).length === 0,
		NO_EMAIL_COLUMN
	)
export type ListChoices = z.infer<typeof listChoices>

const listSheet = z.object({
	index: z.number(),
	name: z.string(),
	/** How many of its rows hold one. */
	addresses: z.number(),
	read: z.boolean()
})
export type ListSheet = z.infer<typeof listSheet>

const listColumn = z.object({
	index: z.number(),
	/** Null where the list has no headings. */
	heading: z.string().nullable(),
	/** Its first value. */
	sample: z.string(),
	use: columnUse.nullable()
})
export type ListColumn = z.infer<typeof listColumn>

const judgedRow = z.object({
	email: z.string(),
	name: z.string().nullable(),
	role,
	premises: z.string().nullable(),
	outcome: rowOutcome,
	reason: z.string().nullable()
})

const previewRow = judgedRow.extend({
	/** The line of the text, or the row of the sheet, counted from 1. */
	line: z.number(),
	/** Something to check, which does not stop the invitation. */
	remark: z.string().nullable()
})
export type PreviewRow = z.infer<typeof previewRow>

const listPreview = z.object({
	items: z.array(previewRow),
	/** Empty for a loose list of addresses. */
	columns: z.array(listColumn),
	/** A workbook's sheets that hold addresses, of which one is read at a time. */
	sheets: z.array(listSheet),
	/** What was passed over, such as a title. */
	notes: z.array(z.string())
})
export type ListPreview = z.infer<typeof listPreview>

export const previewList = route({
	method: 'POST',
	path: '/schemes/:schemeId/invites/preview',
	summary:
		'Read pasted text, a CSV or a workbook, and say what inviting each row would do',
	access: 'member',
	logs: { exempt: 'preview' },
	topics: [],
	/** Left empty, the sheet and the columns are worked out. */
	query: listChoices,
	body: 'bytes',
	bodyLimit: INVITE_LIMITS.bytes,
	reply: listPreview
})

export const checkRows = route({
	method: 'POST',
	path: '/schemes/:schemeId/invites/check',
	summary: 'Say what inviting each of these corrected rows would do',
	access: 'member',
	logs: { exempt: 'preview' },
	topics: [],
	body: inviteInBulk.body.pick({ items: true }),
	bodyLimit: INVITE_LIMITS.bytes,
	reply: z.object({ items: z.array(judgedRow) })
})
