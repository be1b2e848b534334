import { expect, test } from 'vitest'

import { addFile, listFiles, removeFile } from '@crime-watch/contract/files'

import {
	type Cast,
	type TestPerson,
	castOf,
	editMembership,
	enrol
} from '#test/cast'
import { startTestServer } from '#test/server'
import { aPdf, aPhoto, canOpen, follow, isStored, upload } from '#test/uploads'

const t = await startTestServer()

async function add({ params }: Cast, who: TestPerson, file = aPdf()) {
	const { id } = await upload(t, who, params.schemeId, file)
	return t.call(who, addFile, { params, body: { attachmentId: id } })
}

test('members see the library, newest first, with thumbnails; outsiders do not', async () => {
	const cast = await castOf(t)
	const { params, member, authority } = cast
	const minutes = await add(cast, authority)
	await add(cast, authority, await aPhoto())

	const { items } = await t.call(member, listFiles, { params })
	expect(items).toMatchObject([
		{
			attachment: { name: 'Door.jpg' },
			addedBy: { id: authority.id, role: 'authority' }
		},
		{ attachment: { name: 'Minutes.pdf' } }
	])
	const thumbnail = await follow(t, items[0].attachment.thumbnailUrl!)
	expect(thumbnail.headers['content-type']).toBe('image/webp')
	expect(await canOpen(t, member, minutes.id)).toBe(true)
	expect(await canOpen(t, (await castOf(t)).coordinator, minutes.id)).toBe(
		false
	)
})

test('adding needs the permission', async () => {
	const cast = await castOf(t)
	await editMembership(t, cast.schemeId, cast.member, { permissions: [] })
	await expect(add(cast, cast.member)).rejects.toThrow(/403.*Upload files/)
})

test('adding a file again adds nothing, and cannot move it to another scheme', async () => {
	const [cast, other] = [await castOf(t), await castOf(t)]
	const { params, member } = cast
	await enrol(t, other.schemeId, member)
	const body = { attachmentId: (await add(cast, member)).id }
	await t.call(member, addFile, { params, body })
	const moved = await t.send(member, addFile, { params: other.params, body })
	expect(moved.status).toBe(404)
	expect((await t.call(member, listFiles, { params })).items).toHaveLength(1)
})

test('whoever added a file, or a Coordinator, can remove it for good', async () => {
	const cast = await castOf(t)
	const { member, authority, coordinator } = cast
	for (const remover of [member, coordinator]) {
		const { id } = await add(cast, member)
		const params = { ...cast.params, fileId: id }
		expect((await t.send(authority, removeFile, { params })).status).toBe(
			403
		)
		await t.call(remover, removeFile, { params })
		expect(await canOpen(t, member, id)).toBe(false)
		expect(await isStored(t, id)).toBe(false)
	}
	expect((await t.call(member, listFiles, cast)).items).toEqual([])
})
