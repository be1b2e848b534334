import { type Layout, MOST_COLUMNS } from '@crime-watch/contract/contact-lists'

import { hasAddress } from './addresses.ts'
import type { GridRow } from './grid.ts'
import { TITLE_ROWS } from './limits.ts'
import { roleOfWord, useOfHeading } from './words.ts'

export function namedColumns({ cells }: GridRow): Layout {
	const layout: Layout = {}
	if (cells.some(hasAddress)) return layout
	cells.slice(0, MOST_COLUMNS).forEach((cell, index) => {
		const use = useOfHeading(cell)
		if (use) layout[use] ??= index
	})
	return layout
}

export function headingCount(row: GridRow | undefined): number {
	return row ? Object.keys(namedColumns(row)).length : 0
}

/** The row near the top that names most columns. Beneath an address, one word proves nothing. */
export function findHeadings(rows: GridRow[]): GridRow | undefined {
	let best: GridRow | undefined
	let least = 1
	for (const row of rows.slice(0, TITLE_ROWS)) {
		const count = headingCount(row)
		if (count >= least) {
			best = row
			least = count + 1
		}
		if (!row.cells.some(hasAddress)) continue
		if (best) break
		least = 2
	}
	return best
}

/** Headings decide. Without them the contents do: addresses, role words, then a name and a premises. */
export function layOut(body: GridRow[], headings: GridRow | undefined): Layout {
	const layout = headings ? namedColumns(headings) : {}
	if (layout.email !== undefined) return layout

	const width = Math.min(
		MOST_COLUMNS,
		Math.max(0, ...body.map(row => row.cells.length))
	)
	const columns = Array.from({ length: width }, (_, index) =>
		body.flatMap(row => row.cells[index] || [])
	)
	const addresses = columns.map(values => values.filter(hasAddress).length)
	const email = addresses.indexOf(Math.max(1, ...addresses))
	if (headings)
		return {
			...Object.fromEntries(
				Object.entries(layout).filter(([, index]) => index !== email)
			),
			email
		}

	const mostly = (fits: (value: string) => unknown): number[] =>
		columns.flatMap((values, index) =>
			index !== email &&
			values.length > 0 &&
			values.filter(fits).length * 2 >= values.length
				? [index]
				: []
		)
	const [role] = mostly(roleOfWord)
	const [name, premises] = mostly(
		value => /\p{L}{2}/u.test(value) && !hasAddress(value)
	).filter(index => index !== role)
	return { email, role, name, premises }
}
