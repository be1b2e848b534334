import { analyse } from 'chardet'
import { fileTypeFromBuffer } from 'file-type'
import { isUtf8 } from 'node:buffer'
import { stripVTControlCharacters } from 'node:util'

import type { Refusal } from '#access/refusal'

import { unreadable } from './limits.ts'

// Other signatures are not trusted: a list that starts "BMW" or "GIFT" would pass for a picture.
const WORDY_FILE = /^(%PDF-|\{\\rtf|BEGIN:VCARD|PK[^\P{Cc}\s])/u
const CONTROL = /[^\P{Cc}\s]/gu

function isBinary(text: string): boolean {
	const start = text.slice(0, 4096)
	return (
		WORDY_FILE.test(start) ||
		(start.match(CONTROL)?.length ?? 0) > start.length / 20
	)
}

/** The text that these bytes hold, or null if they are some other kind of file. */
export function asText(bytes: Uint8Array): string | null {
	// A short list gives too little to tell one 8-bit encoding from another.
	const encoding = isUtf8(bytes)
		? 'utf-8'
		: (analyse(bytes.subarray(0, 64)).find(({ name }) =>
				name.startsWith('UTF-16')
			)?.name ?? 'windows-1252')
	const text = stripVTControlCharacters(
		new TextDecoder(encoding).decode(bytes)
	)
	return isBinary(text)
		? null
		: text
				.normalize()
				.replace(/\r\n?/g, '\n')
				.replace(CONTROL, ' ')
				.replace(/^```\w*$/gm, '')
}

const KINDS: Record<string, string> = {
	pdf: 'a PDF',
	docx: 'a Word document',
	rtf: 'a Word document',
	ods: 'an OpenDocument spreadsheet',
	vcf: 'a contact card',
	cfb: 'an older Office file, or one with a password'
}

export async function wrongKind(bytes: Uint8Array): Promise<Refusal> {
	const type = await fileTypeFromBuffer(bytes).catch(() => undefined)
	if (!type) return unreadable('That file is not text that can be read.')
	const kind = type.mime.startsWith('image/')
		? 'a photo or picture'
		: (KINDS[type.ext] ?? `a .${type.ext} file`)
	return unreadable(`That is ${kind}.`)
}
