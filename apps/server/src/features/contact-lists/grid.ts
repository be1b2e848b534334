import Papa from 'papaparse'

import { TITLE_ROWS, assertRows, tidy } from './limits.ts'
import { isPlaceholder } from './words.ts'

export interface GridRow {
	line: number
	cells: string[]
	/** Hidden or filtered out, in a workbook. */
	hidden?: boolean
}

/** Nothing, for a row with nothing in it. */
export function gridRow(line: number, raw: string[]): GridRow | undefined {
	const cells = raw.map(tidy).map(cell => (isPlaceholder(cell) ? '' : cell))
	return cells.some(Boolean) ? { line, cells } : undefined
}

export const SEPARATORS = ['\t', ',', ';', '|']

/** Calls `visit` for each line that is not blank, with its number. */
export function eachLine(
	text: string,
	visit: (content: string, line: number) => void
): void {
	let line = 1
	for (const [piece] of text.matchAll(/\n+|[^\n]+/g))
		if (piece.startsWith('\n')) line += piece.length
		else if (piece.trim()) visit(piece, line)
}

/** A spreadsheet can save a million empty rows beneath the last. */
function withoutEmptyEnd(text: string, delimiter: string): string {
	let end = text.length
	while (text[end - 1] === delimiter || text[end - 1] === '\n') end--
	return text.slice(0, end)
}

/** The filled rows of separated text: all of them, or only the first few. */
export function splitRows(
	text: string,
	delimiter: string,
	first: number = Infinity
): GridRow[] {
	const rows: GridRow[] = []
	const config = { delimiter, newline: '\n', fastMode: false } as const
	const add = (raw: string[], line: number): void => {
		const row = gridRow(line, raw)
		if (row && rows.length < first) rows.push(row)
		assertRows(rows.length, TITLE_ROWS)
	}
	// A quote counts only straight after a separator, and people type a space there.
	const source = withoutEmptyEnd(text, delimiter).replaceAll(
		`${delimiter} "`,
		`${delimiter}"`
	)
	let line = 1
	let start = 0
	Papa.parse<string[]>(source, {
		...config,
		step({ data, errors, meta }, parser) {
			const raw = source.slice(start, meta.cursor)
			// A stray quote would swallow the lines after it, so each is read alone.
			if (errors.length > 0)
				eachLine(raw, (content, within) => {
					if (rows.length >= first) return
					const alone = Papa.parse<string[]>(content, config)
					add(
						alone.errors.length > 0
							? content.replaceAll('"', '').split(delimiter)
							: (alone.data[0] ?? []),
						line + within - 1
					)
				})
			else add(data, line)
			line += raw.split('\n').length - 1
			start = meta.cursor
			if (rows.length >= first) parser.abort()
		}
	})
	return rows
}
