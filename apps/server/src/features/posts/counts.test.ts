import { expect, test } from 'vitest'

import { arrangeScheme } from '@crime-watch/contract/my-schemes'
import { countAlerts } from '@crime-watch/contract/posts'

import { castOf, enrol } from '#test/cast'
import { postHelpers } from '#test/posts'
import { startTestServer } from '#test/server'

const t = await startTestServer()
const { post } = postHelpers(t)

test('each post counts once, and a muted scheme’s only if it is urgent or shows in another', async () => {
	const [home, near, muted] = [
		await castOf(t),
		await castOf(t),
		await castOf(t)
	]
	const reader = home.member
	for (const { schemeId } of [near, muted]) await enrol(t, schemeId, reader)
	await t.call(reader, arrangeScheme, {
		params: muted.params,
		body: { muted: true }
	})
	await post(home)
	await post(home)
	await post(muted)
	await post(muted, { priority: 'urgent' })
	await post(muted, { audience: 'all' })
	expect(await t.call(reader, countAlerts)).toEqual({
		unread: 5,
		calling: 4,
		onlyFrom: { [home.schemeId]: 2, [muted.schemeId]: 1 }
	})
})
