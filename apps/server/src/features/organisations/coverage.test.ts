import { expect, test } from 'vitest'

import { setListing } from '@crime-watch/contract/directory'
import {
	claimPremises,
	confirmClaim,
	endClaim,
	getAffiliation,
	listPremisesClaims,
	listWaitingClaims
} from '@crime-watch/contract/holdings'
import { updateMember } from '@crime-watch/contract/members'
import { listMySchemes } from '@crime-watch/contract/my-schemes'
import { listNotices } from '@crime-watch/contract/notices'
import {
	dismissGap,
	listColleagues,
	listCoverage,
	removeColleague
} from '@crime-watch/contract/organisations'
import { listPosts } from '@crime-watch/contract/posts'
import { changeHands } from '@crime-watch/contract/premises'
import { editScheme } from '@crime-watch/contract/schemes'

import { scopeOf } from '#access/standing'
import { castOf, editMembership, enrol, newPerson } from '#test/cast'
import {
	bringInto,
	claimNew,
	holdFor,
	newBusiness,
	newForce
} from '#test/organisations'
import { startTestServer } from '#test/server'

import { claimedPremises } from './index.ts'

const t = await startTestServer()
const coverage = ({ admin, params }, query = {}) =>
	t.call(admin, listCoverage, { params, query })
const holders = async organisation =>
	Object.fromEntries(
		(await coverage(organisation)).items.map(one => [
			one.name,
			one.holders.map(({ person }) => person.id)
		])
	)
const opens = async (who, { params }) =>
	(await t.send(who, listPosts, { params })).status === 200
const redCount = async who =>
	(await t.call(who, listMySchemes)).items[0].counts.members
const leave = ({ admin, params }, { id }, by = admin) =>
	t.call(by, removeColleague, { params: { ...params, userId: id } })

/** An Authority in two schemes, one from before joining the force, and a Member of a third. */
async function officerInThree() {
	const [earlier, later, home] = [
		await castOf(t, 'Earlier'),
		await castOf(t, 'Later'),
		await castOf(t, 'Home')
	]
	const officer = earlier.authority
	const force = await newForce(t, officer)
	const inLater = await enrol(t, later.schemeId, officer, 'authority')
	await enrol(t, home.schemeId, officer)
	return { earlier, later, home, officer, inLater, force }
}

test('an Authority’s memberships are the force’s, which sees nothing personal and no content', async () => {
	const { earlier, officer, force } = await officerInThree()
	expect(await holders(force)).toEqual({
		Earlier: [officer.id],
		Later: [officer.id]
	})
	const people = await t.call(force.admin, listColleagues, {
		params: force.params,
		query: { q: 'ARUN' }
	})
	expect(
		people.items.map(one => one.schemes.map(scheme => scheme.name))
	).toEqual([['Earlier', 'Later']])
	expect(await opens(force.admin, earlier)).toBe(false)
})

test('only the Coordinator makes a held membership personal, or holds it again', async () => {
	const { later, officer, inLater, force } = await officerInThree()
	const manager = await enrol(
		t,
		later.schemeId,
		await newPerson(t),
		'member',
		['member_manage']
	)
	const ownFirm = await newBusiness(t, officer)
	for (const by of [officer, manager])
		expect((await holdFor(t, later, inLater, null, by)).status).toBe(403)
	expect((await holdFor(t, later, inLater, ownFirm.id)).status).toBe(403)
	expect(
		(await holdFor(t, later, inLater, ownFirm.id, later.coordinator)).status
	).toBe(404)

	await holdFor(t, later, inLater, null, later.coordinator)
	expect(await holders(force)).toEqual({ Earlier: [officer.id] })
	expect((await holdFor(t, later, inLater, force.id)).status).toBe(403)
	await holdFor(t, later, inLater, force.id, later.coordinator)
	const params = { ...later.params, membershipId: inLater.membershipId }
	expect(
		await t.call(later.member, getAffiliation, { params })
	).toMatchObject({ heldFor: { id: force.id }, choices: [] })
})

test('a Member’s is personal until they give it to their business, and they cannot take it back', async () => {
	const cast = await castOf(t, 'Shops')
	const chain = await newBusiness(t, await newPerson(t))
	await bringInto(t, chain, cast.member)
	expect(await holders(chain)).toEqual({})
	await holdFor(t, cast, cast.member, chain.id)
	expect(await holders(chain)).toEqual({ Shops: [cast.member.id] })
	expect((await holdFor(t, cast, cast.member, null)).status).toBe(403)
})

test('coverage is searched word by word, whatever the accents or apostrophes', async () => {
	const name = 'St Mary’s Łódź Quarter'
	const force = await newForce(t, (await castOf(t, name)).authority)
	const found = async q =>
		(await coverage(force, { q })).items.map(one => one.name)
	expect(await found("lodz mary's")).toEqual([name])
	expect(await found('lodz wharf')).toEqual([])
})

test('a scheme where nobody has access is a gap', async () => {
	const { earlier, later, officer, force } = await officerInThree()
	await editMembership(t, earlier.schemeId, officer, { status: 'suspended' })
	await editMembership(t, later.schemeId, officer, { status: 'removed' })
	expect(await coverage(force, { gaps: true })).toMatchObject({
		total: 2,
		gaps: 2,
		items: [
			{ holders: [], dismissible: false },
			{ holders: [], dismissible: true }
		]
	})
	await t.call(force.admin, dismissGap, {
		params: { ...force.params, gapId: later.schemeId }
	})
	expect(await holders(force)).toEqual({ Earlier: [] })
})

test('a force also sees the listed schemes in its area, and no unlisted one', async () => {
	const force = await newForce(t)
	const { forceId: forceArea } = await t.db
		.selectFrom('organisations')
		.select('forceId')
		.where('id', '=', force.id)
		.executeTakeFirstOrThrow()
	const [listed, unlisted] = [
		await castOf(t, 'Listed'),
		await castOf(t, 'Unlisted')
	]
	for (const { coordinator, params } of [listed, unlisted])
		await t.call(coordinator, editScheme, { params, body: { forceArea } })
	await t.call(listed.coordinator, setListing, {
		params: listed.params,
		body: { listed: true }
	})
	expect(await holders(force)).toEqual({ Listed: [] })
})

test('a leaver loses every held membership in one step, and each scheme is told and logs it', async () => {
	const { earlier, later, home, officer, force } = await officerInThree()
	const { ended, needCoordinator } = await leave(force, officer)
	expect([ended.map(one => one.name), needCoordinator]).toEqual([
		['Earlier', 'Later'],
		[]
	])
	expect(
		await Promise.all(
			[earlier, later, home].map(cast => opens(officer, cast))
		)
	).toEqual([false, false, true])
	for (const { schemeId, coordinator } of [earlier, later]) {
		const logged = await t.db
			.selectFrom('activity')
			.select('actorId')
			.where('schemeId', '=', schemeId)
			.where('action', '=', 'member.left_organisation')
			.execute()
		expect(logged).toEqual([{ actorId: force.admin.id }])
		const told = await t.db
			.selectFrom('notifications')
			.select('text')
			.where('userId', '=', coordinator.id)
			.execute()
		expect(told).toContainEqual({
			text: expect.stringContaining('left their organisation')
		})
	}
	expect((await t.call(officer, listNotices)).items).toHaveLength(2)
	expect((await coverage(force)).gaps).toBe(2)
})

test('leaving of one’s own accord ends the same memberships', async () => {
	const { earlier, officer, force } = await officerInThree()
	await leave(force, officer, officer)
	expect(await opens(officer, earlier)).toBe(false)
})

test('a last Coordinator’s scheme is reported, the rest go through, and they go once it has another', async () => {
	const { earlier, later, officer, inLater, force } = await officerInThree()
	await t.call(later.coordinator, updateMember, {
		params: { ...later.params, membershipId: inLater.membershipId },
		body: { role: 'coordinator' }
	})
	await editMembership(t, later.schemeId, later.coordinator, {
		status: 'removed'
	})

	expect(await leave(force, officer)).toMatchObject({
		ended: [{ name: 'Earlier' }],
		needCoordinator: [{ name: 'Later' }]
	})
	await t.operate('run-jobs', 'daily')
	expect([
		await opens(officer, earlier),
		await opens(officer, later)
	]).toEqual([false, true])
	expect(
		(await coverage(force, { q: 'later' })).items[0].lastCoordinator.id
	).toBe(officer.id)
	expect(await t.operate('needs-coordinator')).toContain(later.scheme.slug)

	await t.operate(
		'appoint-coordinator',
		later.scheme.slug,
		later.member.email
	)
	await t.operate('run-jobs', 'daily')
	expect(await opens(officer, later)).toBe(false)
	expect(await t.operate('needs-coordinator')).toContain('No scheme')
	expect((await coverage(force, { q: 'later' })).items[0]).toMatchObject({
		lastCoordinator: null,
		holders: []
	})
})

test('a last Coordinator who is taken back keeps their scheme when it gains another', async () => {
	const { later, officer, force } = await officerInThree()
	const { schemeId } = later
	await editMembership(t, schemeId, officer, { role: 'coordinator' })
	await editMembership(t, schemeId, later.coordinator, { status: 'removed' })
	await leave(force, officer)
	await bringInto(t, force, officer)
	await editMembership(t, schemeId, later.member, { role: 'coordinator' })
	await t.operate('run-jobs', 'daily')
	expect(await opens(officer, later)).toBe(true)
})

test('an administrator is told which of a colleague’s schemes cannot be handed over', async () => {
	const { later, officer, force } = await officerInThree()
	await editMembership(t, later.schemeId, officer, { status: 'suspended' })
	const { items } = await t.call(force.admin, listColleagues, {
		params: force.params,
		query: { userId: officer.id }
	})
	expect(items[0].schemes).toMatchObject([
		{ name: 'Earlier', present: true },
		{ name: 'Later', present: false }
	])
})

test('a claim waits on the Coordinator, beats its rivals once confirmed, and goes when the premises is sold', async () => {
	const cast = await castOf(t, 'Shops')
	const { coordinator, member, authority } = cast
	const chain = await newBusiness(t, member)
	const params = await claimNew(t, cast, chain)
	const claims = async who =>
		(await t.call(who, listPremisesClaims, { params })).items
	const owned = () =>
		claimedPremises(
			t.db,
			scopeOf(member.id, t.clock.now().toISOString())
		).execute()
	expect([await redCount(coordinator), await redCount(member)]).toEqual([
		1, 0
	])
	expect([
		await claims(authority),
		await owned(),
		await holders(chain)
	]).toEqual([[], [], {}])

	await bringInto(t, chain, authority)
	const rival = await newBusiness(
		t,
		await enrol(t, cast.schemeId, await newPerson(t)),
		'Rival'
	)
	await bringInto(t, rival, authority)
	expect(
		(await t.send(authority, claimPremises, { params, body: rival.params }))
			.status
	).toBe(403)
	await t.call(rival.admin, claimPremises, { params, body: rival.params })
	expect((await t.call(coordinator, listWaitingClaims)).items).toHaveLength(2)
	expect((await t.send(member, confirmClaim, { params })).status).toBe(403)

	await t.call(coordinator, confirmClaim, { params })
	expect(await redCount(coordinator)).toBe(0)
	expect(await claims(rival.admin)).toMatchObject([
		{ confirmed: true, organisation: { id: chain.id } }
	])
	expect((await t.send(authority, endClaim, { params })).status).toBe(403)
	expect(await owned()).toMatchObject([{ premisesId: params.premisesId }])
	expect(await coverage(chain)).toMatchObject({
		gaps: 1,
		items: [{ premises: ['Kettle, Market Row'] }]
	})

	await t.call(coordinator, changeHands, { params })
	expect(await owned()).toEqual([])
})
