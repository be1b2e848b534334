import * as fc from 'fast-check'
import { buffer } from 'node:stream/consumers'
import Papa from 'papaparse'
import { expect, test } from 'vitest'

import { type Cell, csvStream } from './csv.ts'

async function written(cells: Cell[]) {
	const file = csvStream<Cell>({ Name: cell => cell, End: () => '.' }, cells)
	return (await buffer(file)).toString()
}

async function readBack(cells: Cell[]) {
	const { data } = Papa.parse<{ Name: string }>(await written(cells), {
		header: true,
		delimiter: ',',
		newline: '\r\n',
		skipEmptyLines: true
	})
	return data.map(row => row.Name)
}

test('starts with a byte order mark and ends lines as Excel expects', async () => {
	expect(await written(['Siân', 'Smith, "Jo"', -3, null])).toBe(
		'\uFEFFName,End\r\nSiân,.\r\n"Smith, ""Jo""",.\r\n-3,.\r\n,.\r\n'
	)
})

test.each(['=HYPERLINK("x")', '+44', '-1+1', '@SUM(A1)', ' =1', '\t1', '＝1'])(
	'%j is not a formula',
	async text => {
		expect(await readBack([text])).toEqual([`'${text}`])
	}
)

test('any text comes back whole, over many chunks', async () => {
	const unit = fc.constantFrom(...'a ŵ",;=\r\n')
	const texts = await fc.sample(fc.string({ unit, maxLength: 40 }), {
		seed: 3,
		numRuns: 8000
	})
	const read = await readBack(texts)
	expect(read.map(text => text.replace(/^'/, ''))).toEqual(texts)
})
