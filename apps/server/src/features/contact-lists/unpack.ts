import { Unzip, UnzipInflate } from 'fflate'

import {
	WORKBOOK_LIMITS,
	WORKBOOK_TOO_LARGE
} from '@crime-watch/contract/contact-lists'

import { tooLarge } from '#access/refusal'

import { wrongKind } from './text.ts'

/** A workbook's XML files, by path. */
export type Parts = Record<string, Buffer>

export const WORKBOOK_PATH = 'xl/workbook.xml'
const SLICE = 4096
const PLACE = /<(?:\w+:)?(?:c|row)\s(?:[^<>]*?\s)?r\s*=\s*["']([^"'<>]*)[^<>]*/g

/** "C7" is line 7 and column 2. */
export function placeOf(reference: string): { line: number; column: number } {
	const [letters = ''] = /^[A-Z]*/.exec(reference) ?? []
	let column = 0
	for (const letter of letters)
		column = column * 26 + parseInt(letter, 36) - 9
	return { line: Number(reference.slice(letters.length)), column: column - 1 }
}

/** Counts what really comes out, since the sizes in a zip can be false. */
function unzip(bytes: Uint8Array): Parts {
	const parts: Parts = {}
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
	for (const [tag, reference = ''] of xml.toString().matchAll(PLACE)) {
		const { line, column } = placeOf(reference)
		rows = Math.max(rows, line)
		if (!tag.endsWith('/')) columns = Math.max(columns, column + 1)
	}
	return rows * columns
}

/** Refuses any other zip, and a workbook that is past the limits. */
export async function unpackWorkbook(bytes: Uint8Array): Promise<Parts> {
	const parts = unzip(bytes)
	if (!parts[WORKBOOK_PATH]) throw await wrongKind(bytes)
	const cells = Object.values(parts).reduce(
		(sum, xml) => sum + cellsSpanned(xml),
		0
	)
	if (!(cells <= WORKBOOK_LIMITS.cells)) throw tooLarge(WORKBOOK_TOO_LARGE)
	return parts
}
