import { parse } from 'content-disposition'
import { zipSync } from 'fflate'
import { readdirSync } from 'node:fs'
import { crc32 } from 'node:zlib'
import sharp from 'sharp'
import { describe, expect, test, vi } from 'vitest'

import {
	ATTACHMENT_LIMITS,
	DOCUMENT_TYPES,
	getAttachmentLink,
	uploadAttachment
} from '@crime-watch/contract/attachments'

import { castOf, newPerson } from '#test/cast'
import { startTestServer } from '#test/server'
import { aPdf, aPhoto, follow, formOf, linkTo, upload } from '#test/uploads'

import { incomingFolder } from './receive.ts'

const t = await startTestServer()
const { schemeId, member } = await castOf(t)
await upload(t, member, schemeId)

const fileOf = (name: string, content: string | Uint8Array) =>
	new File([new Uint8Array(Buffer.from(content))], name)
const fetched = async (id: string) => follow(t, await linkTo(t, member, id))
const blank = (width: number, height: number) =>
	sharp({ create: { width, height, channels: 3, background: '#fff' } })
const pdfOf = (bytes: number) =>
	fileOf('Big.pdf', Buffer.alloc(bytes, '%PDF-1.4\n'))

function officeFile(name: string, mainType: string) {
	const types = `<Types><Override PartName="/main.xml" ContentType="${mainType}.main+xml"/></Types>`
	return fileOf(name, zipSync({ '[Content_Types].xml': Buffer.from(types) }))
}

/** A small PNG whose header claims 40,000 pixels a side. */
async function pixelBomb() {
	const png = await blank(8, 8).png().toBuffer()
	png.writeUInt32BE(40_000, 16)
	png.writeUInt32BE(40_000, 20)
	png.writeUInt32BE(crc32(png.subarray(12, 29)), 29)
	return fileOf('Huge.png', png)
}

async function everythingKept() {
	return {
		rows: await t.db.selectFrom('attachments').select('id').execute(),
		stored: (await Array.fromAsync(t.server.storage.list())).sort(),
		incoming: readdirSync(incomingFolder(t.server))
	}
}

const PROGRAM = Buffer.concat([Buffer.from('MZ'), Buffer.alloc(200)])
const SVG = '<svg xmlns="http://www.w3.org/2000/svg"><script>1</script></svg>'
const HEIC = Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'latin1')
const noisy = await sharp({
	create: {
		width: 300,
		height: 300,
		channels: 3,
		background: '#000',
		noise: { type: 'gaussian', mean: 128, sigma: 40 }
	}
})
	.jpeg()
	.toBuffer()

describe('a refusal is clear and leaves nothing behind', async () => {
	const KIND = /cannot be attached/
	test.each([
		['20 MB and a byte', pdfOf(ATTACHMENT_LIMITS.bytes + 1), 413, /20 MB/],
		[
			'far more than 20 MB',
			pdfOf(ATTACHMENT_LIMITS.bytes * 2),
			413,
			/20 MB/
		],
		['a program renamed .pdf', fileOf('a.pdf', PROGRAM), 415, KIND],
		['a program renamed .txt', fileOf('a.txt', PROGRAM), 415, KIND],
		['a script renamed .pdf', fileOf('a.pdf', '#!/bin/sh\nls'), 415, KIND],
		['an SVG', fileOf('a.svg', SVG), 415, KIND],
		['an SVG renamed .png', fileOf('a.png', SVG), 415, KIND],
		['an SVG renamed .txt', fileOf('a.txt', SVG), 415, KIND],
		['a web page', fileOf('a.html', 'Hello <b>you</b>'), 415, KIND],
		[
			'a zip renamed .docx',
			fileOf('a.docx', zipSync({ a: PROGRAM })),
			415,
			KIND
		],
		[
			'a document with macros',
			officeFile(
				'a.docx',
				'application/vnd.ms-word.document.macroEnabled'
			),
			415,
			KIND
		],
		['an image of gigabytes', await pixelBomb(), 413, /megapixels/],
		[
			'half a photo',
			fileOf('a.jpg', noisy.subarray(0, 9000)),
			415,
			/damaged/
		],
		['a HEIC photo', fileOf('a.heic', HEIC), 415, /JPEG/],
		['an empty file', fileOf('a.txt', ''), 400, /empty/]
	])('%s', async (_, file, status, message) => {
		const before = await everythingKept()
		const body = formOf(schemeId, file)
		const reply = await t.send(member, uploadAttachment, { body })
		expect(reply.status).toBe(status)
		expect(reply.error.message).toMatch(message)
		expect(await everythingKept()).toEqual(before)
	})

	test('a form that is wrong, or from a stranger', async () => {
		const before = await everythingKept()
		const statusOf = async (body: FormData, who = member) =>
			(await t.send(who, uploadAttachment, { body })).status
		const two = formOf(schemeId, aPdf())
		two.append('file', aPdf())
		const stranger = { ...member, ...(await newPerson(t)) }
		expect(await statusOf(new FormData())).toBe(400)
		expect(await statusOf(two)).toBe(400)
		expect(await statusOf(formOf(null, aPdf()))).toBe(400)
		expect(await statusOf(formOf(schemeId, aPdf()), stranger)).toBe(403)
		expect(await everythingKept()).toEqual(before)
	})

	test('a form that is cut short', async () => {
		const before = await everythingKept()
		const reply = await t.app.http.inject({
			method: 'POST',
			url: uploadAttachment.path,
			headers: {
				authorization: `Bearer ${member.accessToken}`,
				'content-type': 'multipart/form-data; boundary=b'
			},
			payload:
				'--b\r\nContent-Disposition: form-data; name="file"; filename="a.txt"\r\n\r\nHalf of'
		})
		expect(reply.statusCode).toBe(400)
		expect(await everythingKept()).toEqual(before)
	})
})

test.each([
	[pdfOf(ATTACHMENT_LIMITS.bytes), 'Big.pdf', DOCUMENT_TYPES.pdf],
	[aPdf('Rules.exe'), 'Rules.exe.pdf', DOCUMENT_TYPES.pdf],
	[
		officeFile('Rota.xlsx', DOCUMENT_TYPES.xlsx),
		'Rota.xlsx',
		DOCUMENT_TYPES.xlsx
	],
	[fileOf('Car.txt', 'BMW, grey, at the quay'), 'Car.txt', 'text/plain'],
	[fileOf('Notes', 'Shut at ten'), 'Notes.txt', 'text/plain'],
	[
		fileOf('Old.csv', Buffer.from('café,£5', 'latin1')),
		'Old.csv',
		'text/csv'
	],
	[
		fileOf('Wide.txt', Buffer.from('\ufeffTŷ', 'utf16le')),
		'Wide.txt',
		'text/plain'
	]
])(
	'document %# comes back as it went, under its true type',
	async (file, name, mime) => {
		const kept = await upload(t, member, schemeId, file)
		expect(kept).toMatchObject({ name, mime, sizeBytes: file.size })
		const { rawPayload, headers } = await fetched(kept.id)
		expect(rawPayload.equals(Buffer.from(await file.arrayBuffer()))).toBe(
			true
		)
		expect(headers['content-type']).toContain(mime)
		expect(headers).toMatchObject({
			'x-content-type-options': 'nosniff',
			'cache-control': 'no-store',
			'content-security-policy':
				expect.stringContaining(`default-src 'none'`)
		})
	}
)

test('a name with accents, quotes and slashes is safe and readable', async () => {
	const name = '../Café "Tŷ Gwyn" 3/4.pdf'
	const kept = await upload(t, member, schemeId, aPdf(name))
	expect(kept.name).toBe('Café “Tŷ Gwyn” 3-4.pdf')
	const { headers } = await fetched(kept.id)
	expect(
		parse(String(headers['content-disposition'])).parameters.filename
	).toBe(kept.name)
})

test('a photo is turned upright, cut to size and stripped of its location', async () => {
	const sideways = await blank(3000, 1500)
		.withExif({
			IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' }
		})
		.withMetadata({ orientation: 6 })
		.jpeg()
		.toBuffer()
	expect((await sharp(sideways).metadata()).exif).toBeDefined()
	const kept = await upload(t, member, schemeId, fileOf('a.png', sideways))
	expect(kept).toMatchObject({ name: 'a.jpg', width: 1024, height: 2048 })

	const full = await sharp((await fetched(kept.id)).rawPayload).metadata()
	expect(full).toMatchObject({ format: 'jpeg', width: 1024, height: 2048 })
	expect([full.exif, full.xmp]).toEqual([undefined, undefined])

	const { url } = await t.call(member, getAttachmentLink, {
		params: { attachmentId: kept.id },
		query: { size: 'thumbnail' }
	})
	expect(
		await sharp((await follow(t, url)).rawPayload).metadata()
	).toMatchObject({
		width: 240,
		height: 480
	})
})

test('a file that was stored but never recorded is removed later', async () => {
	const before = await everythingKept()
	const { storage } = t.server
	const real = storage.put
	const failing = vi
		.spyOn(storage, 'put')
		.mockImplementationOnce(real)
		.mockRejectedValueOnce(Object.assign(new Error(), { code: 'ENOSPC' }))
	const body = formOf(null, await aPhoto())
	expect((await t.send(member, uploadAttachment, { body })).status).toBe(507)
	failing.mockRestore()
	expect((await everythingKept()).stored).not.toEqual(before.stored)

	await t.advance({ hours: 2 })
	await t.drain()
	expect(await everythingKept()).toEqual(before)
})
