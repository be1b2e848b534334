import * as fc from 'fast-check'
import { expect, test } from 'vitest'

import { ATTACHMENT_LIMITS, safeFileName } from './attachments.ts'

test.each([
	['Café “Tŷ Gwŷn”.pdf', 'Café “Tŷ Gwŷn”.pdf'],
	[
		'The "Crown" minutes 03/04/2027.PDF',
		'The “Crown” minutes 03-04-2027.pdf'
	],
	['../../etc/passwd', 'etc-passwd'],
	['C:\\notes\\rota.txt', 'C-notes-rota.txt'],
	['invoice\u202Efdp.exe', 'invoicefdp.exe'],
	['two\r\nlines.txt', 'two lines.txt'],
	['Rota v1.2', 'Rota v1.2'],
	['.pdf', 'File.pdf'],
	['', 'File']
])('%j is kept as %j', (given, kept) => {
	expect(safeFileName(given)).toBe(kept)
})

test('any name comes out short, visible and no path', async () => {
	const letter = fc.oneof(
		fc.constantFrom(...'./\\" \0\n:'),
		fc.string({ unit: 'binary', maxLength: 2 })
	)
	await fc.assert(
		fc.property(fc.string({ unit: letter, size: 'large' }), given => {
			const name = safeFileName(given)
			expect(name).toMatch(/^[^./\\"\p{Cc}][^/\\"\p{Cc}]*$/u)
			expect([...name].length).toBeLessThanOrEqual(
				ATTACHMENT_LIMITS.nameLength
			)
		}),
		{ seed: 1 }
	)
})
