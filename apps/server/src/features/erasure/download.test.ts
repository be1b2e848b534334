import { strFromU8, unzipSync } from 'fflate'
import { sql } from 'kysely'
import { expect, test } from 'vitest'

import { exportMyArchive, exportMyData } from '@crime-watch/contract/erasure'
import { createPost } from '@crime-watch/contract/posts'

import { OPERATOR, write } from '#access/write'
import { castOf, editMembership, enrol } from '#test/cast'
import { say, startChat } from '#test/chat'
import { addEntry, addIncident } from '#test/gallery'
import { startTestServer } from '#test/server'
import { aPdf, aPhoto, upload } from '#test/uploads'

const t = await startTestServer()

const post = (who, params, title, attachmentIds = []) =>
	t.call(who, createPost, {
		params,
		body: { title, body: 'At ten.', attachmentIds }
	})

async function archiveOf(who) {
	const { 'my-data.json': json, ...files } = unzipSync(
		(await t.send(who, exportMyArchive)).bytes
	)
	return { data: JSON.parse(strFromU8(json)), files }
}

test('the download holds the caller’s own data and nobody else’s', async () => {
	const { member, coordinator, params } = await castOf(t)
	await post(member, params, 'Mine')
	await post(coordinator, params, 'Hers')

	const data = await t.call(member, exportMyData)
	expect(data).toMatchObject({
		account: { email: member.email, displayName: 'Mel Brook' },
		memberships: [{ scheme: 'Riverside Shops', role: 'member' }],
		posts: [{ title: 'Mine', body: 'At ten.' }],
		activity: expect.arrayContaining([
			expect.objectContaining({ action: 'account.exported' })
		])
	})
	expect(JSON.stringify(data)).not.toMatch(/argon2|Cora/)

	const sections = []
	for (const feature of t.server.features)
		sections.push(
			...Object.keys((await feature.exportUser?.(t.db, member.id)) ?? {})
		)
	expect(Object.keys(data).sort(), 'no section hides another').toEqual(
		[
			'exportedAt',
			'account',
			'devices',
			'activity',
			'changesByOthers',
			'notifications',
			...sections
		].sort()
	)
})

test('every table with a row for a person is read for the download', async () => {
	const { member } = await castOf(t)
	const read = new Set(['sessions', 'notifications'])
	const watched = t.db.withPlugin({
		transformQuery({ node }) {
			for (const [, name] of JSON.stringify(node).matchAll(
				/"name":"(\w+)"/g
			))
				read.add(name)
			return node
		},
		transformResult: async ({ result }) => result
	})
	for (const feature of t.server.features)
		await feature.exportUser?.(watched, member.id)
	const { rows } = await sql`
		select distinct table_name as name from information_schema.columns
		where table_schema = 'public' and column_name in ('userId', 'authorId', 'senderId', 'reporterId', 'createdBy')
	`.execute(t.db)
	// Emailed codes are secrets, and last half an hour.
	expect(rows.map(row => row.name).filter(name => !read.has(name))).toEqual([
		'emailCodes'
	])
})

test('the archive has the uploads that can still be opened, and no gallery photo', async () => {
	const { member, schemeId, params } = await castOf(t)
	const minutes = await upload(
		t,
		member,
		schemeId,
		aPdf('Siân’s minutes.pdf')
	)
	await post(member, params, 'Minutes', [minutes.id])
	const face = await upload(t, member, schemeId, await aPhoto())
	await addEntry(t, member, schemeId, { photoIds: [face.id] })

	const { data, files } = await archiveOf(member)
	const path = `uploads/${minutes.id}/Siân’s minutes.pdf`
	expect(Object.keys(files)).toEqual([path])
	expect(strFromU8(files[path])).toBe(await aPdf().text())
	expect(data.uploads).toEqual(
		expect.arrayContaining([
			expect.objectContaining({ id: minutes.id, file: path }),
			expect.objectContaining({ id: face.id, file: null })
		])
	)

	await t.db
		.updateTable('attachments')
		.set({ sizeBytes: 101 * 1024 * 1024 })
		.where('id', '=', minutes.id)
		.execute()
	expect((await archiveOf(member)).files, 'past the limit').toEqual({})
	await t.db
		.updateTable('attachments')
		.set({ sizeBytes: minutes.sizeBytes })
		.where('id', '=', minutes.id)
		.execute()
	await editMembership(t, schemeId, member, { status: 'removed' })
	expect((await archiveOf(member)).files, 'once removed').toEqual({})
})

test('a reclaimed account downloads all but the schemes that have not let it back in', async () => {
	const { member, coordinator, schemeId, params } = await castOf(
		t,
		'Secret Shops'
	)
	const pubs = await castOf(t, 'Harbour Pubs')
	await enrol(t, pubs.schemeId, member)
	await post(member, pubs.params, 'Pub news')
	const file = await upload(t, member, schemeId, aPdf('Secret.pdf'))
	await post(member, params, 'Secret news', [file.id])
	await addIncident(t, member, schemeId, { description: 'A secret.' })
	await say(
		t,
		member,
		await startChat(t, schemeId, 'direct', coordinator, member),
		'Our secret.'
	)
	await editMembership(t, schemeId, member, { status: 'removed' })
	await write(t.server, OPERATOR, change =>
		change.emit('accountReclaimed', { userId: member.id })
	)
	await editMembership(t, pubs.schemeId, member, { status: 'active' })

	const { withheld, ...rest } = (await archiveOf(member)).data
	expect(withheld.schemeIds).toEqual([schemeId])
	expect(rest).toMatchObject({
		account: { email: member.email },
		posts: [{ title: 'Pub news' }]
	})
	expect(JSON.stringify(rest)).not.toMatch(
		new RegExp(`secret|${schemeId}`, 'i')
	)

	await editMembership(t, schemeId, member, { status: 'active' })
	const whole = await t.call(member, exportMyData)
	expect(whole.posts).toHaveLength(2)
	expect(whole).not.toHaveProperty('withheld')
})
