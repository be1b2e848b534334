import { strToU8, zipSync } from 'fflate'

export interface Sheet {
	rows: string
	/** XML that follows the rows, such as merges and hyperlinks. */
	after?: string
	/** The targets of links l0, l1 and so on. */
	links?: string[]
	hidden?: boolean
}

const KINDS =
	'http://schemas.openxmlformats.org/officeDocument/2006/relationships'

function each<Item>(
	items: Item[],
	say: (item: Item, at: number) => string
): string {
	return items.map(say).join('')
}

function relationships(kind: string, targets: string[]): string {
	return `<Relationships>${each(targets, (target, at) => `<Relationship Id="l${at}" Type="${KINDS}/${kind}" Target="${target}"/>`)}</Relationships>`
}

/** A cell that starts with "=" is a formula whose value is "Send". */
export function sheetOf(rows: string[][], rest: Partial<Sheet> = {}): Sheet {
	const cell = (text: string, place: string): string =>
		text.startsWith('=')
			? `<c r="${place}" t="str"><f>${text.slice(1)}</f><v>Send</v></c>`
			: `<c r="${place}" t="inlineStr"><is><t>${text}</t></is></c>`
	const row = (cells: string[], line: number): string =>
		`<row r="${line}">${each(cells, (text, at) => cell(text, `${'ABCDEF'[at]}${line}`))}</row>`
	return { rows: each(rows, (cells, at) => row(cells, at + 1)), ...rest }
}

/** An .xlsx file whose sheets are named Tab 0, Tab 1 and so on. */
export function workbook(...sheets: Sheet[]): Buffer {
	const parts: Record<string, Uint8Array> = {
		'xl/workbook.xml': strToU8(
			`<workbook><sheets>${each(sheets, ({ hidden }, at) => `<sheet name="Tab ${at}" sheetId="${at + 1}" state="${hidden ? 'hidden' : 'visible'}" r:id="l${at}"/>`)}</sheets></workbook>`
		),
		'xl/_rels/workbook.xml.rels': strToU8(
			relationships(
				'worksheet',
				sheets.map((_, at) => `worksheets/s${at}.xml`)
			)
		)
	}
	for (const [at, { rows, after = '', links = [] }] of sheets.entries()) {
		parts[`xl/worksheets/s${at}.xml`] = strToU8(
			`<worksheet><sheetData>${rows}</sheetData>${after}</worksheet>`
		)
		parts[`xl/worksheets/_rels/s${at}.xml.rels`] = strToU8(
			relationships('hyperlink', links)
		)
	}
	return Buffer.from(zipSync(parts))
}
