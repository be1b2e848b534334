import { sql } from 'kysely'
import { expect, test } from 'vitest'

import { addFile } from '@crime-watch/contract/files'

import type { Change } from '#access/change'
import { OPERATOR, write } from '#access/write'
import { type TestPerson, castOf, editMembership, enrol } from '#test/cast'
import { startTestServer } from '#test/server'
import {
	aPhoto,
	canOpen,
	follow,
	isStored,
	linkTo,
	upload
} from '#test/uploads'

import { attachmentsOf, claimAttachments, replaceAttachments } from './items.ts'

const t = await startTestServer()
const statusOf = async (url: string) => (await follow(t, url)).statusCode

function as<Done>(who: TestPerson, work: (change: Change) => Promise<Done>) {
	return write(t.server, { kind: 'user', userId: who.id }, work)
}

async function castWithFile() {
	const cast = await castOf(t)
	const { id } = await upload(t, cast.authority, cast.schemeId)
	const body = { attachmentId: id }
	await t.call(cast.authority, addFile, { params: cast.params, body })
	return { ...cast, id }
}

test('until it is claimed, an upload is its uploader’s alone', async () => {
	const { schemeId, member, coordinator } = await castOf(t)
	const { id } = await upload(t, member, schemeId)
	expect(await canOpen(t, member, id)).toBe(true)
	expect(await canOpen(t, coordinator, id)).toBe(false)
	await editMembership(t, schemeId, member, { status: 'removed' })
	expect(await canOpen(t, member, id)).toBe(false)
})

test('a link stops when its viewer loses access', async () => {
	const { schemeId, member, coordinator, id } = await castWithFile()
	const theirs = await linkTo(t, member, id)
	const others = await linkTo(t, coordinator, id)
	expect(await statusOf(theirs)).toBe(200)
	await editMembership(t, schemeId, member, { status: 'suspended' })
	expect(await statusOf(theirs)).toBe(404)
	expect(await statusOf(others)).toBe(200)
})

test('a link stops when its sign-in ends, and after minutes', async () => {
	const { member, coordinator, id } = await castWithFile()
	const signedOut = await linkTo(t, member, id)
	const lapsing = await linkTo(t, coordinator, id)
	await t.db.deleteFrom('sessions').where('userId', '=', member.id).execute()
	expect(await statusOf(signedOut)).toBe(403)
	await t.advance({ minutes: 4 })
	expect(await statusOf(lapsing)).toBe(200)
	await t.advance({ minutes: 6 })
	expect(await statusOf(lapsing)).toBe(403)
})

test('a link cannot be stretched, moved to another file or left unsigned', async () => {
	const { schemeId, member, id } = await castWithFile()
	const other = await upload(t, member, schemeId)
	const url = await linkTo(t, member, id)
	for (const altered of [
		url.replace(id, other.id),
		url.replace(/\.\d{13}\./, '.9999999999999.'),
		url.replace(/\?.*/, '')
	])
		expect(await statusOf(altered)).toBe(403)
})

test('only an unused upload of the caller’s, for that scheme, can be claimed', async () => {
	const { schemeId, member, authority, id: used } = await castWithFile()
	const elsewhere = await castOf(t)
	await enrol(t, elsewhere.schemeId, authority)
	const item = { itemType: 'note', itemId: 'first', schemeId }
	const own = await upload(t, authority, schemeId)
	const theirs = await upload(t, member, schemeId)
	const astray = await upload(t, authority, elsewhere.schemeId)

	for (const id of [theirs.id, astray.id, used, 'unknown'])
		await expect(
			as(authority, change =>
				claimAttachments(change, item, [own.id, id])
			)
		).rejects.toMatchObject({ status: 404, code: 'upload_gone' })
	await expect(
		as(authority, change =>
			claimAttachments(change, item, [own.id], { imagesOnly: true })
		)
	).rejects.toMatchObject({ status: 400 })
	expect(
		await as(authority, change => claimAttachments(change, item, [own.id]))
	).toMatchObject([{ id: own.id }])
})

test('an edit keeps its order and others’ files, and erases what it drops', async () => {
	const { schemeId, member, coordinator } = await castOf(t)
	const item = { itemType: 'note', itemId: 'edited', schemeId }
	const kept = await upload(t, member, schemeId)
	const dropped = await upload(t, member, schemeId, await aPhoto())
	const added = await upload(t, coordinator, schemeId)
	await as(member, change =>
		claimAttachments(change, item, [kept.id, dropped.id])
	)
	await as(coordinator, change =>
		replaceAttachments(change, item, [added.id, kept.id])
	)

	const { files } = await t.db
		.selectFrom(sql`(select 'edited' as id)`.as('note'))
		.select(attachmentsOf('note', 'note.id').as('files'))
		.executeTakeFirstOrThrow()
	expect(files.map(file => file.id)).toEqual([added.id, kept.id])
	expect(await isStored(t, dropped.id)).toBe(false)
	expect(await isStored(t, kept.id)).toBe(true)
})

test('an abandoned upload is cleared after a day', async () => {
	const { schemeId, member, id } = await castWithFile()
	const abandoned = await upload(t, member, schemeId, await aPhoto())
	await t.advance({ hours: 23 })
	await t.operate('run-jobs', 'daily')
	expect(await isStored(t, abandoned.id)).toBe(true)
	await t.advance({ hours: 1 })
	await t.operate('run-jobs', 'daily')
	expect(await isStored(t, abandoned.id)).toBe(false)
	expect(await isStored(t, id)).toBe(true)
})

test('erasing a person leaves only what is the scheme’s, and erasing that leaves nothing', async () => {
	const { schemeId, authority, id } = await castWithFile()
	const loose = await upload(t, authority, null, await aPhoto())
	const posted = await upload(t, authority, schemeId)
	const item = { itemType: 'note', itemId: 'theirs', schemeId }
	await as(authority, change => claimAttachments(change, item, [posted.id]))

	await write(t.server, OPERATOR, change =>
		change.emit('userErased', {
			userId: authority.id,
			email: authority.email
		})
	)
	expect(await isStored(t, loose.id)).toBe(false)
	expect(await isStored(t, posted.id)).toBe(false)
	expect(await isStored(t, id)).toBe(true)

	await write(t.server, OPERATOR, change =>
		change.emit('schemeErased', { schemeId })
	)
	expect(await isStored(t, id)).toBe(false)
})
