import { expect, test } from 'vitest'

import { ATTACHMENT_LIMITS } from '@crime-watch/contract/attachments'
import { SCHEME_LIMITS, createScheme } from '@crime-watch/contract/schemes'

import { castOf, newPerson } from '#test/cast'
import { startTestServer } from '#test/server'
import { upload } from '#test/uploads'

const t = await startTestServer()

test('one person can start only so many schemes in a day', async () => {
	const [keen, other] = [await newPerson(t), await newPerson(t)]
	const start = async (who, slug) => {
		const body = { name: 'Quay', type: 'pub', town: 'Eastmere', slug }
		return (await t.send(who, createScheme, { body })).status
	}
	for (let made = 0; made < SCHEME_LIMITS.startedADay; made++)
		expect(await start(keen, `quay-${made}`)).toBeLessThan(300)
	expect(await start(keen, 'one-more')).toBe(429)
	expect(await start(other, 'one-more')).toBeLessThan(300)
})

test('one person can upload only so many files in a day', async () => {
	const { member, coordinator, schemeId } = await castOf(t)
	await upload(t, member, schemeId)
	await t.app.server.db
		.updateTable('throttles')
		.set({ count: ATTACHMENT_LIMITS.uploadsADay - 1 })
		.where(
			'key',
			'=',
			t.app.server.keys.digest('throttle', `uploads ${member.id}`)
		)
		.execute()
	await upload(t, member, schemeId)
	await expect(upload(t, member, schemeId)).rejects.toThrow(/too often/)
	await upload(t, coordinator, schemeId)
})
