import { expect, test } from 'vitest'

import { listMySchemes } from '@crime-watch/contract/my-schemes'

import { castOf, enrol } from '#test/cast'
import { startTestServer } from '#test/server'

const t = await startTestServer()

test('lists every scheme by name, and pages when asked to', async () => {
	const { member } = await castOf(t, 'Wharf Pubs')
	await enrol(t, (await castOf(t, 'Abbey Shops')).schemeId, member)
	const page = async (query = {}) => {
		const { items, next } = await t.call(member, listMySchemes, { query })
		return { names: items.map(item => item.scheme.name), next }
	}
	expect(await page()).toEqual({
		names: ['Abbey Shops', 'Wharf Pubs'],
		next: null
	})
	const first = await page({ limit: 1 })
	expect(first.names).toEqual(['Abbey Shops'])
	expect(await page({ limit: 1, cursor: first.next })).toEqual({
		names: ['Wharf Pubs'],
		next: null
	})
})
