import { zipSync } from 'fflate'
import readXlsxFile from 'read-excel-file/node'

import type { ListSheet } from '@crime-watch/contract/contact-lists'

import { Refusal } from '#access/refusal'

import { hasWholeAddress } from './addresses.ts'
import { type GridRow, gridRow } from './grid.ts'
import { unreadable } from './limits.ts'
import { applyMarkup, describeSheets } from './markup.ts'
import { unpackWorkbook } from './unpack.ts'

interface Sheet extends Omit<ListSheet, 'read'> {
	rows: GridRow[]
	hidden: boolean
}

async function readSheets(bytes: Uint8Array): Promise<Sheet[]> {
	const parts = await unpackWorkbook(bytes)
	// Packed again, so that only what was measured is read.
	const values = await readXlsxFile(Buffer.from(zipSync(parts, { level: 0 })))
	const described = describeSheets(parts)
	return values.map(({ sheet: name, data }, index) => {
		const { path = '', hidden = false } = described.get(name) ?? {}
		const rows = data.flatMap(
			(row, at) =>
				gridRow(
					at + 1,
					row.map(cell => String(cell ?? ''))
				) ?? []
		)
		applyMarkup(rows, parts, path)
		const { length: addresses } = rows.filter(row =>
			row.cells.some(hasWholeAddress)
		)
		return { index, name, addresses, rows, hidden }
	})
}

/** One sheet's filled rows: those of the sheet asked for, or else of the first that shows a list. */
export async function readWorkbook(
	bytes: Uint8Array,
	asked: number = -1
): Promise<{ rows: GridRow[]; sheets: ListSheet[] }> {
	const sheets = await readSheets(bytes).catch((error: unknown) => {
		throw error instanceof Refusal
			? error
			: unreadable('That workbook is damaged.')
	})
	const lists = sheets.filter(sheet => sheet.addresses > 0)
	const shown = lists.filter(sheet => !sheet.hidden)
	// A cover sheet often gives one address, its keeper's.
	const chosen =
		sheets[asked] ??
		shown.find(sheet => sheet.addresses > 1) ??
		[...shown, ...lists, ...sheets][0]
	return {
		rows: chosen?.rows ?? [],
		sheets: lists.map(sheet => ({ ...sheet, read: sheet === chosen }))
	}
}
