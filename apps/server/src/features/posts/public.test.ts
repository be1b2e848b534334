import { expect, test } from 'vitest'

import { getReach } from '@crime-watch/contract/post-sharing'
import { createPost, getPost, listAlerts } from '@crime-watch/contract/posts'

import { castOf } from '#test/cast'
import { linkSchemes } from '#test/links'
import { overlap } from '#test/overlap'
import { WORDS, postHelpers } from '#test/posts'
import { startTestServer } from '#test/server'
import { canOpen, upload } from '#test/uploads'

const t = await startTestServer({
	PUBLIC_URL: 'https://watch.example.com',
	LOG_LEVEL: 'warn'
})
const { post, board, unread } = postHelpers(t)
const ALL = { audience: 'all' }

async function verified() {
	const cast = await castOf(t)
	await t.operate('verify-scheme', cast.scheme.slug)
	return cast
}

test('a stranger’s new scheme reads no post to all, and sends none', async () => {
	const [shops, pubs] = [await verified(), await verified()]
	const stranger = await castOf(t, 'Nobody’s Watch')
	const { coordinator, params } = stranger
	const file = await upload(t, shops.coordinator, shops.schemeId)
	const { under } = await post(shops, { ...ALL, attachmentIds: [file.id] })
	expect(await board(pubs)).toHaveLength(1)

	expect((await t.call(coordinator, listAlerts)).items).toEqual([])
	expect(
		(await t.send(coordinator, getPost, { params: under(stranger) })).status
	).toBe(404)
	expect(await canOpen(t, coordinator, file.id)).toBe(false)
	expect((await t.call(coordinator, getReach, { params })).all).toBe(0)
	const body = { ...WORDS, ...ALL }
	expect(
		await t.send(coordinator, createPost, { params, body })
	).toMatchObject({
		status: 403,
		error: { message: expect.stringContaining('verified') }
	})
	expect(await board(pubs)).toHaveLength(1)
})

test('losing verification withdraws what was sent to all and received from all, but not by link', async () => {
	const [shops, pubs] = [await verified(), await verified()]
	await linkSchemes(t, shops, pubs)
	await post(shops, { ...ALL, title: 'Shops to all' })
	await post(pubs, { ...ALL, title: 'Pubs to all' })
	await post(pubs, { audience: 'linked', title: 'By link' })
	await t.operate('unverify-scheme', shops.scheme.slug)
	const titles = async cast => (await board(cast)).map(item => item.title)
	expect(await titles(shops)).toEqual(['By link', 'Shops to all'])
	expect(await titles(pubs)).toEqual(['By link', 'Pubs to all'])
	expect(await unread(shops.member, shops)).toEqual([2])
})

test.each(['first', 'second'])(
	'a scheme keeps no post to all that overlaps the loss of its verification, coming %s',
	async order => {
		const [shops, pubs] = [await verified(), await verified()]
		const steps: (() => Promise<unknown>)[] = [
			() => post(shops, ALL),
			() => t.operate('unverify-scheme', pubs.scheme.slug)
		]
		await overlap(t, ...(order === 'first' ? steps : steps.reverse()))
		expect(await board(pubs)).toEqual([])
	}
)
