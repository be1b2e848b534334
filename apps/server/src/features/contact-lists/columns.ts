import {
	type ColumnUse,
	type Layout,
	MOST_COLUMNS
} from '@crime-watch/contract/contact-lists'

import { hasAddress, hasWholeAddress } from './addresses.ts'
import type { GridRow } from './grid.ts'
import { TITLE_ROWS } from './limits.ts'
import {
	type Heading,
	readHeading,
	roleOfWord,
	soundsLikePremises
} from './words.ts'

interface Column extends Partial<Heading> {
	index: number
	values: string[]
}

type Test = (value: string) => unknown

/** How many kinds of column a row names. "Manager" alone proves nothing, being as often a person's job. */
export function headingCount(row: GridRow | undefined): number {
	if (!row || row.cells.some(hasAddress)) return 0
	const uses = row.cells
		.slice(0, MOST_COLUMNS)
		.flatMap(cell => readHeading(cell) ?? [])
		.flatMap(({ use, whose }) => (whose && use === 'name' ? [] : use))
	return new Set(uses).size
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

function share({ values }: Column, test: Test): number {
	return values.filter(test).length / (values.length || 1)
}

/** The first with the highest score, if any is above zero. */
function best(
	columns: Column[],
	score: (column: Column) => number
): Column | undefined {
	const scores = columns.map(score)
	return columns[scores.indexOf(Math.max(Number.MIN_VALUE, ...scores))]
}

function findEmail(columns: Column[]): Column | undefined {
	const addresses = ({ values }: Column): number =>
		values.filter(hasWholeAddress).length
	const headed = columns.filter(({ use }) => use === 'email')
	return best(headed, addresses) ?? headed[0] ?? best(columns, addresses)
}

function likeliestPremises(columns: Column[]): Column | undefined {
	return best(columns, column => share(column, soundsLikePremises) - 0.2)
}

function byHeadings(columns: Column[], whose: string = ''): Layout {
	const headed = (wanted: ColumnUse): Column[] =>
		columns.filter(({ use }) => use === wanted)
	const [firstName] = headed('firstName')
	// The name that goes with "DPS email" is the DPS's.
	const doubt = (column: Column): number =>
		2 * Number(column.whose !== whose) + Number(column.vague)
	const names = headed('name')
		.filter(column => !(firstName && column.whose))
		.filter(
			column => share(column, value => /\d{5}|\S@/.test(value)) <= 0.5
		)
		.sort((one, other) => doubt(one) - doubt(other))
	const premises =
		headed('premises')[0] ??
		likeliestPremises(names.length > 1 ? names.filter(n => n.vague) : [])
	return {
		name: names.find(column => column !== premises)?.index,
		firstName: firstName?.index,
		lastName: headed('lastName')[0]?.index,
		role: headed('role')[0]?.index,
		premises: premises?.index
	}
}

function byContents(columns: Column[]): Layout {
	const mostly = (column: Column | undefined, test: Test): boolean =>
		!!column && share(column, test) >= 0.5
	const role = columns.find(column => mostly(column, roleOfWord))
	const wordy = columns.filter(
		column =>
			column !== role &&
			mostly(column, text => /\p{L}{2}/u.test(text) && !hasAddress(text))
	)
	const premises = wordy.length > 1 ? likeliestPremises(wordy) : undefined
	const [first, second, third] = wordy.filter(column => column !== premises)
	const inHalves =
		first &&
		second?.index === first.index + 1 &&
		[first, second].every(
			half => share(half, text => text.includes(' ')) < 0.2
		)
	return {
		role: role?.index,
		premises: (premises ?? (inHalves ? third : second))?.index,
		...(inHalves
			? { firstName: first.index, lastName: second.index }
			: { name: first?.index })
	}
}

/** Headings decide, where what is beneath bears them out. Without headings the contents do. */
export function layOut(body: GridRow[], headings: GridRow | undefined): Layout {
	const width = Math.min(
		MOST_COLUMNS,
		Math.max(0, ...body.map(row => row.cells.length))
	)
	const columns = Array.from({ length: width }, (_, index): Column => ({
		index,
		values: body.flatMap(row => row.cells[index] || []),
		...readHeading(headings?.cells[index] ?? '')
	}))
	const email = findEmail(columns)
	const rest = columns.filter(one => one !== email && one.values.length > 0)
	return {
		email: email?.index,
		...(headings ? byHeadings(rest, email?.whose) : byContents(rest))
	}
}
