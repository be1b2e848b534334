import { detectCfbf } from '@file-type/cfbf'
import { FileTypeParser } from 'file-type'
import { createReadStream } from 'node:fs'

import {
	DOCUMENT_TYPES,
	FILE_TYPE_REFUSED,
	TEXT_TYPES,
	safeFileName,
	splitFileName
} from '@crime-watch/contract/attachments'

import { Refusal } from '#access/refusal'

import { type ImageFormat, KEPT_AS } from './images.ts'

export interface Kind {
	mime: string
	/** Ends in the extension that the content deserves. */
	name: string
	image?: ImageFormat
}

const BINARY = /[^\t\n\f\r -~\u0080-\uffff]/
const MARKUP = /^\s*<(\?xml|svg|html|!doctype)/i
const UTF16_MARKS: Record<string, string> = {
	fffe: 'utf-16le',
	feff: 'utf-16be'
}
const IMAGE_ENDING = /^(jpe?g|a?png|gif|webp|tiff?|avif|hei[cf])$/
const HEIC_REFUSED =
	'HEIC photos are converted by the phone app. Add it from there, or save it as a JPEG first.'

function lookUp<Value>(
	table: Record<string, Value>,
	key: string
): Value | undefined {
	return Object.hasOwn(table, key) ? table[key] : undefined
}

/** Text has no signature, so it is known by holding nothing else. */
async function isPlainText(path: string): Promise<boolean> {
	let decoder: TextDecoder | undefined
	for await (const chunk of createReadStream(path) as AsyncIterable<Buffer>) {
		const first = !decoder
		decoder ??= new TextDecoder(UTF16_MARKS[chunk.toString('hex', 0, 2)])
		const text = decoder.decode(chunk, { stream: true })
		if (BINARY.test(text) || (first && MARKUP.test(text))) return false
	}
	return true
}

function ending(name: string, extension: string): string {
	return splitFileName(name)[1] === extension
		? name
		: safeFileName(`${name}.${extension}`)
}

function imageName(name: string, format: ImageFormat): string {
	const [stem, given] = splitFileName(name)
	if (given === format) return name
	const extension = format === 'jpeg' ? 'jpg' : format
	return ending(IMAGE_ENDING.test(given) ? stem : name, extension)
}

/** What a file is, by its content, or a 415. */
export async function inspect(path: string, name: string): Promise<Kind> {
	const textType = lookUp<string>(TEXT_TYPES, splitFileName(name)[1] || 'txt')
	// Text comes first, because a note that starts "BMW" has a bitmap's signature.
	if (textType && (await isPlainText(path)))
		return {
			mime: textType,
			name: ending(name, splitFileName(name)[1] || 'txt')
		}

	const parser = new FileTypeParser({ customDetectors: [detectCfbf] })
	const { mime = '' } = (await parser.fromFile(path).catch(() => null)) ?? {}
	const image = lookUp<ImageFormat>(KEPT_AS, mime)
	if (image)
		return { mime: `image/${image}`, name: imageName(name, image), image }
	const [extension] =
		Object.entries(DOCUMENT_TYPES).find(([, type]) => type === mime) ?? []
	if (extension) return { mime, name: ending(name, extension) }
	throw new Refusal(
		415,
		'wrong_type',
		mime.startsWith('image/hei') ? HEIC_REFUSED : FILE_TYPE_REFUSED
	)
}
