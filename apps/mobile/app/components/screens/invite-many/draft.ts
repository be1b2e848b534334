import type {
	ColumnUse,
	ListChoices,
	ListColumn,
	ListPreview,
	PreviewRow
} from '@crime-watch/contract/contact-lists'
import type { RowOutcome } from '@crime-watch/contract/invites'

import type { Wash } from '@/components/ui/wash.data'

/** A list as it was given, and what the server made of it. */
export interface Reading {
	body: string | Uint8Array
	query: ListChoices
	preview: ListPreview
}

/** Gives one column a use. A column that had that use takes this one's old use in exchange. */
export function reassign(
	columns: ListColumn[],
	{ index, use: old }: ListColumn,
	wanted: ColumnUse | null
): ListColumn[] {
	return columns.map(column => {
		if (column.index === index) return { ...column, use: wanted }
		return wanted && column.use === wanted
			? { ...column, use: old }
			: column
	})
}

export interface DraftRow extends Omit<PreviewRow, 'outcome'> {
	id: string
	outcome: RowOutcome | 'sent' | 'dropped'
}

export const OUTCOMES: Record<
	DraftRow['outcome'],
	{ label: string; tone: Wash }
> = {
	invalid: { label: 'Needs fixing', tone: 'danger' },
	new: { label: 'New', tone: 'info' },
	sent: { label: 'Invited', tone: 'success' },
	duplicate: { label: 'Duplicate', tone: 'quiet' },
	member: { label: 'Already a member', tone: 'quiet' },
	invited: { label: 'Already invited', tone: 'quiet' },
	dropped: { label: 'Dropped', tone: 'quiet' }
}

export type Shown = DraftRow['outcome'] | 'all' | 'raised' | 'remarked'

export const FILTER_LABELS: [Shown, string][] = [
	['all', 'All'],
	...Object.entries(OUTCOMES).map(([outcome, { label }]): [Shown, string] => [
		outcome as Shown,
		label
	]),
	['raised', 'Coordinator or Authority'],
	['remarked', 'Worth a look']
]

export function isShown(row: DraftRow, shown: Shown): boolean {
	if (shown === 'raised')
		return row.outcome === 'new' && row.role !== 'member'
	if (shown === 'remarked') return row.outcome === 'new' && !!row.remark
	return shown === 'all' || row.outcome === shown
}
