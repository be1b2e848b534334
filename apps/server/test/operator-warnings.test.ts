import { beforeEach, expect, test, vi } from 'vitest'

import { removeColleague } from '@crime-watch/contract/organisations'
import { reportPost } from '@crime-watch/contract/post-sharing'
import { vouchForScheme } from '@crime-watch/contract/verification'

import { VISITOR, write } from '#access/write'

import { castOf, enrol } from './cast.ts'
import { linkSchemes } from './links.ts'
import { newOfficer } from './officers.ts'
import { holdFor, newForce } from './organisations.ts'
import { postHelpers } from './posts.ts'
import { startTestServer } from './server.ts'

const t = await startTestServer({
	PUBLIC_URL: 'https://watch.example.com',
	LOG_LEVEL: 'warn'
})
const warn = vi.spyOn(t.server.log, 'warn').mockImplementation(() => {})
beforeEach(() => void warn.mockClear())

/** One warning, which names the command that then lists it. */
async function expectWarning(about: object, command: string, listed: string) {
	expect(warn.mock.calls).toEqual([
		[about, expect.stringContaining(`run ${command}`)]
	])
	expect(await t.operate(command)).toContain(listed)
}

const reclaim = ({ id: userId }) =>
	write(t.server, VISITOR, change =>
		change.emit('accountReclaimed', { userId })
	)

test('a reported post', async () => {
	const [shops, pubs] = [await castOf(t), await castOf(t)]
	await linkSchemes(t, shops, pubs)
	const { id, under } = await postHelpers(t).post(shops, {
		audience: 'linked'
	})
	await t.call(pubs.coordinator, reportPost, {
		params: under(pubs),
		body: { reason: 'An advert.' }
	})
	await expectWarning({ ...shops.params, postId: id }, 'list-reports', id)
})

test('a vouch', async () => {
	const { params, schemeId } = await castOf(t)
	const officer = await enrol(t, schemeId, await newOfficer(t), 'authority')
	await t.call(officer, vouchForScheme, { params })
	await expectWarning(params, 'list-schemes', officer.email)
})

test('a last Coordinator who leaves their organisation', async () => {
	const cast = await castOf(t)
	const force = await newForce(t, cast.coordinator)
	await holdFor(t, cast, cast.coordinator, force.id)
	await t.call(force.admin, removeColleague, {
		params: { ...force.params, userId: cast.coordinator.id }
	})
	await expectWarning(cast.params, 'needs-coordinator', cast.scheme.slug)
})

test('a scheme that loses its last Coordinator, and not one of two', async () => {
	const { params, scheme, coordinator } = await castOf(t)
	const second = await enrol(t, scheme.id, await newOfficer(t), 'coordinator')
	await reclaim(second)
	await reclaim(coordinator)
	await expectWarning(params, 'needs-coordinator', scheme.slug)
})
