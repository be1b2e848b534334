import { Readable } from 'node:stream'

export type Cell = string | number | null | undefined

/** Each column's heading, with how to read its cell from a row. */
export type Columns<Row> = Record<string, (row: Row) => Cell>

/** Without this mark Excel reads the file as Windows-1252. */
const BYTE_ORDER_MARK = '\uFEFF'
const CHUNK_LENGTH = 32_768

// Spreadsheets run these as formulas, even in quotes or after spaces.
const FORMULA = /^(?:[\t\r\n]|\s*[=+\-@＝＋－＠])/

function encode(cell: Cell): string {
	if (typeof cell !== 'string') return String(cell ?? '')
	const text = FORMULA.test(cell) ? `'${cell}` : cell
	return /[",;\t\r\n]/.test(text) ? `"${text.replaceAll('"', '""')}"` : text
}

function record(cells: Cell[]): string {
	return `${cells.map(encode).join()}\r\n`
}

async function* chunks<Row>(
	columns: Columns<Row>,
	rows: Iterable<Row> | AsyncIterable<Row>
): AsyncIterable<string> {
	const readers = Object.values(columns)
	let chunk = BYTE_ORDER_MARK + record(Object.keys(columns))
	for await (const row of rows) {
		chunk += record(readers.map(read => read(row)))
		if (chunk.length < CHUNK_LENGTH) continue
		yield chunk
		chunk = ''
	}
	yield chunk
}

/** A CSV file that reads its rows only as fast as it is downloaded. */
export function csvStream<Row>(
	columns: Columns<Row>,
	rows: Iterable<Row> | AsyncIterable<Row>
): Readable {
	return Readable.from(chunks(columns, rows), { objectMode: false })
}
