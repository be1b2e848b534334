import { expect, test } from 'vitest'

import { listMySchemes } from '@crime-watch/contract/my-schemes'

import { castOf } from '#test/cast'
import { startTestServer } from '#test/server'

const t = await startTestServer({ PUBLIC_URL: 'https://watch.example.com' })

test('on a public server a scheme is unverified until the operator says so', async () => {
	const { scheme, member } = await castOf(t)
	expect(scheme.verified).toBe(false)
	expect(await t.operate('verify-scheme', scheme.slug)).toBe(
		'Riverside Shops is verified.'
	)
	expect((await t.call(member, listMySchemes)).items[0].scheme.verified).toBe(
		true
	)
	await expect(t.operate('verify-scheme', 'nowhere')).rejects.toThrow(
		/No scheme/
	)
})
