import { posix } from 'node:path'
import { unescape } from 'node:querystring'

import { hasAddress } from './addresses.ts'
import type { GridRow } from './grid.ts'
import { type Parts, WORKBOOK_PATH, placeOf } from './unpack.ts'
import { readXml } from './xml.ts'

// The workbook library gives only values, so links, merges and hiding are read here.

const MAIL_LINK = /(?:^|")mailto:([^?"]+)/i
const LINK_WORDS = /\b(e?mail|send|click|link|contact)\b/i

/** What a part links to, by the link's id. */
function linksOf(parts: Parts, path: string): Map<string, string> {
	const { dir, base } = posix.parse(path)
	const links = new Map<string, string>()
	readXml(parts[`${dir}/_rels/${base}.rels`], ({ get }) =>
		links.set(get('Id'), get('Target'))
	)
	return links
}

type SheetsByName = Map<string, { path: string; hidden: boolean }>

export function describeSheets(parts: Parts): SheetsByName {
	const links = linksOf(parts, WORKBOOK_PATH)
	const sheets: SheetsByName = new Map()
	readXml(parts[WORKBOOK_PATH], ({ name, get }) => {
		if (name === 'sheet')
			sheets.set(get('name'), {
				path: posix
					.resolve('/xl', links.get(get('r:id')) ?? '')
					.slice(1),
				hidden: /hidden/i.test(get('state'))
			})
	})
	return sheets
}

/** Makes a sheet's rows say what a person sees in it, or gets by clicking. */
export function applyMarkup(rows: GridRow[], parts: Parts, path: string): void {
	const links = linksOf(parts, path)
	const byLine = new Map(rows.map(row => [row.line, row]))
	// Retyping a linked address leaves the old link behind, so the text wins.
	const lacking = new Set(rows.filter(row => !row.cells.some(hasAddress)))

	function link(reference: string, target: string = ''): void {
		const { line, column } = placeOf(reference)
		const row = byLine.get(line)
		const address = MAIL_LINK.exec(target)?.[1]
		const text = row?.cells[column]
		if (address && text && lacking.delete(row))
			row.cells[column] =
				`${LINK_WORDS.test(text) ? '' : text} <${unescape(address)}>`.trim()
	}

	function fillDown([from = '', to = '']: string[]): void {
		const { line, column } = placeOf(from)
		const last = placeOf(to).line
		const text = byLine.get(line)?.cells[column]
		for (let next = line + 1; text && next <= last; next++) {
			const cells = byLine.get(next)?.cells
			if (!cells || cells[column]) return
			cells[column] = text
		}
	}

	let cell = ''
	let inFormula = false
	readXml(
		parts[path],
		({ name, get }) => {
			inFormula = name === 'f'
			if (name === 'c') cell = get('r')
			if (name === 'hyperlink') link(get('ref'), links.get(get('r:id')))
			if (name === 'mergeCell') fillDown(get('ref').split(':'))
			if (name === 'row' && /1|true/.test(get('hidden'))) {
				const row = byLine.get(Number(get('r')))
				if (row) row.hidden = true
			}
		},
		text => inFormula && link(cell, text)
	)
}
