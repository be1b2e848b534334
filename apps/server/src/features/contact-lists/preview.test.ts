import * as fc from 'fast-check'
import Papa from 'papaparse'
import sharp from 'sharp'
import { expect, test } from 'vitest'

import { checkRows, previewList } from '@crime-watch/contract/contact-lists'
import { listInvites } from '@crime-watch/contract/invite-follow-up'
import { declineCode } from '@crime-watch/contract/invite-replies'
import { createInvite, inviteInBulk } from '@crime-watch/contract/invites'
import { ROLES } from '@crime-watch/contract/roles'

import { Refusal } from '#access/refusal'
import { castOf, editMembership } from '#test/cast'
import { startTestServer } from '#test/server'
import { sheetOf, workbook } from '#test/workbook'

import { readList } from './read.ts'

const t = await startTestServer()
const { params, coordinator, member } = await castOf(t)
const preview = (body: string | Buffer) =>
	t.call(coordinator, previewList, { params, body })
const SEEDED = { seed: 41, numRuns: 200 }

const addresses = (count: number) =>
	Array.from({ length: count }, (_, n) => `shop${n}@example.com`)

test('a preview changes nothing, and agrees with a check and with sending', async () => {
	const { params, coordinator, member } = await castOf(t)
	await t.call(coordinator, inviteInBulk, {
		params,
		body: { items: [{ email: 'old@example.com' }] }
	})
	const { items, columns, notes } = await t.call(coordinator, previewList, {
		params,
		headers: { 'content-type': 'application/json' },
		body: `Quay traders\n\nPub,E-mail,Role,Notes\nThe Keel,una@example.com,PCSO,"two\nlines"\n,UNA@example.com\n,${member.email}\n,old@example.com\nThe Oar,,\n,vic@example.com,Chef`
	})
	expect(items.map(row => [row.line, row.outcome, row.role])).toEqual([
		[4, 'new', 'authority'],
		[6, 'duplicate', 'member'],
		[7, 'member', 'member'],
		[8, 'invited', 'member'],
		[9, 'invalid', 'member'],
		[10, 'new', 'member']
	])
	expect(items[5]?.remark).toMatch(/“Chef” is not a role/)
	expect(columns.map(column => column.use)).toEqual([
		'premises',
		'email',
		'role',
		null
	])
	expect(notes).toEqual([expect.stringContaining('Quay traders')])
	expect(
		(await t.call(coordinator, listInvites, { params })).items
	).toHaveLength(1)
	for (const route of [checkRows, inviteInBulk])
		expect(
			(await t.call(coordinator, route, { params, body: { items } }))
				.items
		).toMatchObject(items.map(({ outcome }) => ({ outcome })))
})

test('someone who may not invite cannot ask who is a member', async () => {
	expect(
		(await t.send(member, previewList, { params, body: 'a@example.com' }))
			.status
	).toBe(403)
	expect(
		(await t.send(member, checkRows, { params, body: { items: [] } }))
			.status
	).toBe(403)
})

test.each([
	[
		'To: "Orr, Una" <u@example.com>; Vic Ash <v@example.com>;',
		['Orr, Una|u', 'Vic Ash|v']
	],
	['u@example.com V@example.com,\nmailto:w@example.com', ['|u', '|v', '|w']],
	[
		'1. Una Orr - u@example.com\nVic: v@example.com.\nWyn (w@example.com)',
		['Una Orr|u', 'Vic|v', 'Wyn|w']
	],
	["'u@example.com' <u@example.com>", ['|u']],
	[
		'BMW Garage\tu@example.com\nGIFT Box\tv@example.com',
		['BMW Garage|u', 'GIFT Box|v']
	],
	[
		'Name,Email\n"Una,u@example.com\nVic,v@example.com\n"Ash, W",w@example.com',
		['Una|u', 'Vic|v', 'Ash, W|w']
	],
	['Surname;Forename;Contact\nOrr;Una;u@example.com', ['Una Orr|u']],
	[
		'Name,Email\nUna,u@example.com / v@example.com\nName,Email\nw@example.com',
		['Una|u', 'Una|v', '|w']
	],
	['Quay traders\nSpring\nUna,u@example.com', ['Una|u']],
	['```csv\nName,Email\nUna\0👩‍🍳,u@example.com\u200b\n```', ['Una 👩‍🍳|u']],
	[
		'Email: u@example.com\nKeel - Vic - v@example.com - 07700 900123',
		['|u', '|v']
	],
	[
		'Sent: 6 May\nTo: Una <u@example.com<mailto:u@example.com>>\nSubject: Radios',
		['Una|u']
	],
	[
		'[06/01/2027, 10:15:02] Una: mine is u@example.com ta\n[10:16, 06/01/2027] Vic Ash: v@example.com',
		['|u', 'Vic Ash|v']
	],
	[
		'Email\nu@example.com (work)\nVic (v@example.com)\nmailto:w@example.com?subject=Hi\n[x@example.com](mailto:x@example.com)',
		['|u', 'Vic|v', '|w', '|x']
	],
	['| Name | Email |\n|---|:--|\n| Una | u@example.com |', ['Una|u']],
	['Name,Email\nUna,una orr@example.com', ['Una|una orr']],
	[
		Buffer.from('Name,Email\nZo\xeb O\x92Dea,u@example.com', 'latin1'),
		['Zoë O’Dea|u']
	]
])('%j is read', async (body, people) => {
	const { items } = await preview(body)
	expect(
		items.map(
			row => `${row.name ?? ''}|${row.email.replace('@example.com', '')}`
		)
	).toEqual(people)
})

test.each([
	'First Name,Last Name,Organization Name,E-mail 1 - Label,E-mail 1 - Value\nUna,Orr,The Keel,Work,%',
	'First Name,Last Name,Company,E-mail Address,Manager’s Name\nUna,Orr,The Keel,%,Vic Ash',
	'Timestamp,What is your name?,Name of your business,Your email address\n1/2/27,Una Orr,The Keel,%',
	'Email,Name,Full name,Business name,Email address\nanonymous,,Una Orr,The Keel,%',
	'No.,Pub/Venue,Landlord/Landlady,E Mail\n1,The Keel,Una Orr,%',
	'Store manager,Store,Email\nUna Orr,The Keel,%',
	'Name,Contact name,Email\nThe Keel,Una Orr,%',
	'Shop,Contact,Owner,Email\nThe Keel,01632 960123,Una Orr,%',
	'Name,Shop,Twitter,Details\nUna Orr,The Keel,@thekeel,%',
	'Premises,Manager,Manager’s email,DPS,DPS email\nThe Keel,Vic Ash,,Una Orr,%',
	'Una\tOrr\t%\tThe Keel',
	'The Keel,Una Orr,%'
])('the columns of %j are told apart', async list => {
	const email = 'una@example.com'
	expect((await preview(list.replace('%', email))).items).toMatchObject([
		{ email, name: 'Una Orr', premises: 'The Keel', remark: null }
	])
})

test('an address that is passed over is named, and one in a note is not invited', async () => {
	const { items } = await preview(
		'Shop,Email,Home,Notes\nn/a,u@example.com,u2@example.com\n-,,v@example.com\nOar,tbc,,ask w@example.com'
	)
	expect(items).toMatchObject([
		{
			email: 'u@example.com',
			premises: null,
			remark: expect.stringMatching(/^u2@example.com .* not invited/)
		},
		{
			email: 'v@example.com',
			premises: null,
			remark: expect.stringMatching(/another column/)
		},
		{ email: '', outcome: 'invalid' }
	])
})

test.each([
	['una.example.com', 'no @'],
	['una orr@example.com', 'a space'],
	['una@example.co,uk', 'a comma'],
	['una@example..com', 'full stop'],
	['una@example', 'no ending']
])('the reason for refusing %s names the cause', async (email, cause) => {
	expect((await preview(`Name;Email\nUna;${email}`)).items).toMatchObject([
		{ email, outcome: 'invalid', reason: expect.stringContaining(cause) }
	])
})

test('people who were removed, or who declined, are pointed out', async () => {
	const { params, coordinator, member } = await castOf(t)
	await editMembership(t, params.schemeId, member, { status: 'removed' })
	const { code, email } = await t.call(coordinator, createInvite, {
		params,
		body: { email: 'no@example.com', role: 'member' }
	})
	await t.call(null, declineCode, { body: { code } })
	const body = `${member.email} ${email}`
	expect(
		(await t.call(coordinator, previewList, { params, body })).items
	).toMatchObject([
		{ outcome: 'new', remark: expect.stringContaining('removed') },
		{ outcome: 'new', remark: expect.stringContaining('declined') }
	])
	expect((await preview(body)).items, 'in another scheme').toMatchObject([
		{ remark: null },
		{ remark: null }
	])
})

test('a workbook opens at its first visible list, and any other sheet can be asked for', async () => {
	const body = workbook(
		sheetOf([['Kept by', 'ann@example.com']]),
		sheetOf([['gone@example.com'], ['left@example.com']], { hidden: true }),
		sheetOf([
			[],
			['', 'Email', 'Shop'],
			['', 'u@example.com', 'Keel &amp; Oar'],
			['', 'v@example.com']
		]),
		sheetOf([['Notes']]),
		sheetOf([['w@example.com']])
	)
	expect(await preview(body)).toMatchObject({
		items: [
			{ line: 3, email: 'u@example.com', premises: 'Keel & Oar' },
			{ line: 4 }
		],
		sheets: [
			{ index: 0 },
			{ index: 1 },
			{ index: 2, name: 'Tab 2', addresses: 2, read: true },
			{ index: 4, read: false }
		]
	})
	const other = await t.call(coordinator, previewList, {
		params,
		body,
		query: { sheet: 4 }
	})
	expect(other.items).toMatchObject([{ email: 'w@example.com' }])
})

test('a workbook’s links, merged cells and hidden rows are read as they show', async () => {
	const sheet = sheetOf(
		[
			['Shop', 'Email'],
			['Keel', 'Email Una'],
			['', '=HYPERLINK("mailto:v@example.com","Send")'],
			['', 'w@example.com']
		],
		{
			after: '<mergeCells><mergeCell ref="A2:A3"/></mergeCells><hyperlinks><hyperlink ref="B2" r:id="l0"/><hyperlink ref="B4" r:id="l1"/></hyperlinks>',
			links: [
				'mailto:u%2Bq@example.com?subject=Hi',
				'mailto:old@example.com'
			]
		}
	)
	const rows = sheet.rows.replace('<row r="4"', '$& hidden="1"')
	expect((await preview(workbook({ ...sheet, rows }))).items).toMatchObject([
		{ email: 'u+q@example.com', premises: 'Keel', remark: null },
		{ email: 'v@example.com', name: null, premises: 'Keel' },
		{
			email: 'w@example.com',
			premises: null,
			remark: expect.stringContaining('hidden')
		}
	])
})

test('5,000 rows are read beneath their headings', async () => {
	expect(
		(await preview(['Email', ...addresses(5000)].join('\n'))).items
	).toHaveLength(5000)
})

const photo = await sharp({
	create: { width: 8, height: 8, channels: 3, background: 'red' }
})
	.jpeg()
	.toBuffer()

test.each([
	['5,001 rows', ['Email', ...addresses(5001)].join('\n'), 413, /5,000 rows/],
	['5,001 on a line', addresses(5001).join('; '), 413, /5,000 rows/],
	['over 5 MB', 'x'.repeat(5 * 1024 * 1024 + 1), 413, /large/],
	[
		'a swollen workbook',
		workbook({ rows: ' '.repeat(21 * 1024 * 1024) }),
		413,
		/20 MB/
	],
	[
		'a far-flung cell',
		workbook({
			rows: '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>'
		}),
		413,
		/cells/
	],
	[
		'a broken workbook',
		workbook({ rows: '<row r="1"><c r="A1" t="x"><v>1</v></c></row>' }),
		400,
		/damaged/
	],
	['an endless line', 'a '.repeat(300_000), 400, /too long/],
	['a PDF', '%PDF-1.4\nu@example.com', 400, /a PDF/],
	['a photo', photo, 400, /a photo/],
	['nothing', ' \n', 400, /nobody/]
])('%s is refused, with the cause', async (_, body, status, message) => {
	const reply = await t.send(coordinator, previewList, { params, body })
	expect([reply.status, reply.error.message]).toEqual([
		status,
		expect.stringMatching(message)
	])
})

const words = fc.constantFrom(
	'',
	'Zoë O’Dea',
	'Orr, Una',
	'Keel; Oar',
	'The "Tap"',
	'A | B',
	'=1+1',
	'Bar @ 9',
	'Ŵyn'
)
const person = fc.record({
	email: fc.stringMatching(/^[a-z]{1,6}['+.][a-z]{1,6}@example\.com$/),
	name: words,
	role: fc.constantFrom(...ROLES),
	premises: words
})
const people = fc.array(person, { minLength: 1 })

test('a table reads the same however it is saved', () =>
	fc.assert(
		fc.asyncProperty(
			people,
			fc.shuffledSubarray(
				['email', 'name', 'role', 'premises'] as const,
				{ minLength: 4 }
			),
			fc.record({
				delimiter: fc.constantFrom(',', ';', '\t', '|'),
				newline: fc.constantFrom('\n', '\r\n', '\r', '\n\n'),
				quotes: fc.boolean()
			}),
			fc.constantFrom('', 'Traders, spring; draft\n\n'),
			fc.constantFrom('utf8', 'utf16le'),
			async (people, order, format, title, encoding) => {
				const rows = [
					order.map(name => name.toUpperCase()),
					...people.map(one => order.map(name => one[name]))
				]
				const list = await readList(
					Buffer.from(
						`\uFEFF${title}${Papa.unparse(rows, format)}`,
						encoding
					)
				)
				expect(list.contacts).toMatchObject(people)
			}
		),
		SEEDED
	))

test('a loose list loses no address', () =>
	fc.assert(
		fc.asyncProperty(
			fc.array(
				fc.tuple(
					person,
					fc.constantFrom('%', '<%>', 'Una Orr <%>', 'mailto:%'),
					fc.constantFrom('; ', ', ', '\n', ' ', '\t')
				),
				{ minLength: 1 }
			),
			async entries => {
				const text = entries
					.map(
						([{ email }, form, gap]) =>
							form.replace('%', email) + gap
					)
					.join('')
				const { contacts } = await readList(Buffer.from(text))
				expect(contacts.map(one => one.email)).toEqual(
					expect.arrayContaining(entries.map(([one]) => one.email))
				)
			}
		),
		SEEDED
	))

test('any bytes give rows or a refusal', () =>
	fc.assert(
		fc.asyncProperty(
			fc.oneof(
				fc.uint8Array(),
				fc
					.string({
						unit: fc.constantFrom(
							...'"<>@,;\n\t(a.',
							'Email',
							'PK\x03\x04'
						)
					})
					.map(text => Buffer.from(text))
			),
			bytes =>
				readList(bytes).then(
					list => list.contacts.length > 0,
					error => error instanceof Refusal
				)
		),
		SEEDED
	))

test('columns that were read wrongly can be given by position', async () => {
	const body = 'Keel,Una Orr,,Quay Street,una@example.com'
	const read = (query: object) =>
		t.send(coordinator, previewList, { params, body, query })
	expect((await preview(body)).items[0]).toMatchObject({
		name: 'Keel',
		premises: 'Una Orr'
	})
	expect((await read({ premises: 0, name: 1, email: 4 })).body).toMatchObject(
		{
			items: [
				{
					email: 'una@example.com',
					name: 'Una Orr',
					premises: 'Keel'
				}
			],
			columns: [
				{ index: 0, use: 'premises' },
				{ index: 1, use: 'name' },
				{ index: 3, use: null },
				{ index: 4, use: 'email' }
			]
		}
	)
	for (const query of [
		{ name: 1 },
		{ name: 4, email: 4 },
		{ email: 200 },
		{ email: 'x' }
	])
		expect((await read(query)).status).toBe(400)
})
