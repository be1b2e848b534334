import { expect, test } from 'vitest'

import {
	answerHandoverOffer,
	cancelHandover,
	startHandover
} from '@crime-watch/contract/handovers'

import { castOf, editMembership, enrol, newPerson } from '#test/cast'
import { handoverSteps } from '#test/handovers'
import { inDays, plan } from '#test/organisations'
import { startTestServer } from '#test/server'

const t = await startTestServer()
const { posting, answer, placeOf, progress } = handoverSteps(t)

async function approved(cast, leaver, successor, kind, days) {
	const { id: handoverId } = await t.call(
		leaver,
		startHandover,
		plan(t, successor, [cast], { kind, endsOn: inDays(t, days) })
	)
	const params = { handoverId }
	await t.call(successor, answerHandoverOffer, {
		params,
		body: { accept: true }
	})
	await answer(cast)
	return { params }
}

async function roleAfter(days, who, cast) {
	await t.advance({ days })
	await t.operate('run-jobs', 'daily')
	return (await placeOf(who, cast))?.role
}

test.each([
	{ forAuthority: 5, forCoordinator: 10, between: 'coordinator' },
	{ forAuthority: 10, forCoordinator: 5, between: 'authority' }
])(
	'a Member who covers for two people keeps only what is still lent: $between',
	async ({ forAuthority, forCoordinator, between }) => {
		const cast = await castOf(t)
		const { member, authority, coordinator } = cast
		const { permissions } = await placeOf(member, cast)
		await approved(cast, authority, member, 'cover', forAuthority)
		await approved(cast, coordinator, member, 'cover', forCoordinator)
		expect(await roleAfter(5, member, cast)).toBe(between)
		expect(await roleAfter(5, member, cast)).toBe('member')
		expect(await placeOf(member, cast)).toMatchObject({
			permissions,
			endsAt: null
		})
	}
)

test('an outsider who covers for two people loses each role with its cover', async () => {
	const cast = await castOf(t)
	const standIn = await newPerson(t)
	const first = await approved(cast, cast.coordinator, standIn, 'cover', 5)
	await approved(cast, cast.member, standIn, 'cover', 10)
	await t.call(cast.coordinator, cancelHandover, first)
	expect(await roleAfter(6, standIn, cast)).toBe('member')
	expect(await roleAfter(4, standIn, cast)).toBeUndefined()
})

test('a stand-in who then takes over for good keeps the role when the cover ends', async () => {
	const cast = await castOf(t)
	await approved(cast, cast.authority, cast.member, 'cover', 5)
	await approved(cast, cast.authority, cast.member, 'handover', 3)
	expect(await roleAfter(5, cast.member, cast)).toBe('authority')
})

test('taking over as a Member does not make a borrowed Coordinator’s role permanent', async () => {
	const cast = await castOf(t)
	const standIn = await newPerson(t)
	await approved(cast, cast.coordinator, standIn, 'cover', 5)
	await approved(cast, cast.member, standIn, 'handover', 3)
	expect(await roleAfter(4, standIn, cast)).toBe('coordinator')
	expect(await roleAfter(1, standIn, cast)).toBe('member')
	expect((await placeOf(standIn, cast)).endsAt).toBeNull()
})

test('trust does not make permanent a role that the Coordinator only lent', async () => {
	const { cast, officer, successor } = await posting({ trusted: true })
	await enrol(t, cast.schemeId, successor)
	await t.call(
		officer,
		startHandover,
		plan(t, successor, [cast], { kind: 'cover' })
	)
	await answer(cast)
	await t.call(officer, startHandover, plan(t, successor, [cast]))
	expect(await progress(officer)).toEqual(['waiting'])
})

test('the end of cover takes nothing from a stand-in who has left and joined afresh', async () => {
	const cast = await castOf(t)
	const { schemeId, member, authority } = cast
	await approved(cast, authority, member, 'cover', 5)
	await editMembership(t, schemeId, member, { status: 'removed' })
	await enrol(t, schemeId, member, 'authority')
	expect(await roleAfter(5, member, cast)).toBe('authority')
	expect(await progress(authority)).toEqual(['cancelled'])
})
