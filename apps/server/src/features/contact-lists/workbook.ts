import { Unzip, UnzipInflate, zipSync } from 'fflate'
import readXlsxFile from 'read-excel-file/node'

import {
	WORKBOOK_LIMITS,
	WORKBOOK_TOO_LARGE
} from '@crime-watch/contract/contact-lists'

import { Refusal, tooLarge } from '#access/refusal'

import type { GridRow } from './grid.ts'
import { tidy, unreadable } from './limits.ts'
import { wrongKind } from './text.ts'

const SLICE = 4096
const PLACE =
	/<(?:\w+:)?(?:c|row)\s(?:[^<>]*?\s)?r\s*=\s*["']([A-Z]*)([^"'<>]*)[^<>]*/g

/** Counts what really comes out, since the sizes in a zip can be false. */
function unpack(bytes: Uint8Array): Record<string, Buffer> {
	const parts: Record<string, Buffer> = {}
	let size = 0
	const zip = new Unzip(file => {
		if (!/\.(xml|rels)$/.test(file.name)) return
		const chunks: Uint8Array[] = []
		file.ondata = (error, chunk, last) => {
			if (error) throw error
			size += chunk.length
			if (size > WORKBOOK_LIMITS.unpackedBytes)
				throw tooLarge(WORKBOOK_TOO_LARGE)
			chunks.push(chunk)
			if (last) parts[file.name] = Buffer.concat(chunks)
		}
		file.start()
	})
	zip.register(UnzipInflate)
	for (let at = 0; at < bytes.length; at += SLICE)
		zip.push(bytes.subarray(at, at + SLICE), at + SLICE >= bytes.length)
	return parts
}

/** The reader fills in every cell up to the furthest, however few are used. */
function cellsSpanned(xml: Buffer): number {
	let rows = 0
	let columns = 1
	for (const [tag, letters = '', row] of xml.toString().matchAll(PLACE)) {
		rows = Math.max(rows, Number(row))
		if (tag.endsWith('/')) continue
		let column = 0
		for (const letter of letters)
			column = column * 26 + parseInt(letter, 36) - 9
		columns = Math.max(columns, column)
	}
	return rows * columns
}

async function readSheets(
	bytes: Uint8Array
): ReturnType<typeof readXlsxFile<number>> {
	const parts = unpack(bytes)
	if (!parts['xl/workbook.xml']) throw await wrongKind(bytes)
	const cells = Object.values(parts).reduce(
		(sum, xml) => sum + cellsSpanned(xml),
		0
	)
	if (!(cells <= WORKBOOK_LIMITS.cells)) throw tooLarge(WORKBOOK_TOO_LARGE)
	// Packed again, so that only what was measured is read.
	return readXlsxFile(Buffer.from(zipSync(parts, { level: 0 })))
}

/** The filled rows of the first sheet that holds addresses. */
export async function readWorkbook(
	bytes: Uint8Array
): Promise<{ rows: GridRow[]; notes: string[] }> {
	const sheets = await readSheets(bytes).catch((error: unknown) => {
		throw error instanceof Refusal
			? error
			: unreadable('That workbook is damaged.')
	})
	const [first = sheets[0], ...others] = sheets.filter(({ data }) =>
		data.some(row =>
			row.some(cell => typeof cell === 'string' && cell.includes('@'))
		)
	)
	return {
		rows: (first?.data ?? []).flatMap((row, index) => {
			const cells = row.map(cell =>
				cell === null ? '' : tidy(String(cell))
			)
			return cells.some(Boolean) ? [{ line: index + 1, cells }] : []
		}),
		notes: others.map(
			({ sheet }) =>
				`The sheet “${sheet}” has addresses too, and was not read. Paste it separately.`
		)
	}
}
