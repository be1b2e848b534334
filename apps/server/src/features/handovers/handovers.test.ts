import { expect, test } from 'vitest'

import { createThread, listThreads } from '@crime-watch/contract/chat'
import {
	answerHandoverOffer,
	cancelHandover,
	listHandovers,
	startHandover
} from '@crime-watch/contract/handovers'
import { getAffiliation } from '@crime-watch/contract/holdings'
import { londonInstant } from '@crime-watch/contract/london'
import { getMember } from '@crime-watch/contract/members'
import { listMySchemes } from '@crime-watch/contract/my-schemes'
import { removeColleague } from '@crime-watch/contract/organisations'
import { attachStaff, createPremises } from '@crime-watch/contract/premises'

import { castOf, editMembership, enrol, newPerson } from '#test/cast'
import { handoverSteps } from '#test/handovers'
import { holdFor, inDays, plan, requestIn } from '#test/organisations'
import { startTestServer } from '#test/server'

const t = await startTestServer()
const { posting, answer, placeOf, progress } = handoverSteps(t)
const callOff = (who, { id }) =>
	t.send(who, cancelHandover, { params: { handoverId: id } })

test('each scheme answers for itself; the successor gets the same terms and no chats; the leaver goes on the date', async () => {
	const { cast, force, officer, successor } = await posting()
	const [second, third, kept] = [
		await castOf(t, 'Second'),
		await castOf(t, 'Third'),
		await castOf(t, 'Kept')
	]
	for (const { schemeId } of [second, third, kept])
		await enrol(t, schemeId, officer, 'authority')
	await editMembership(t, cast.schemeId, officer, {
		permissions: ['vote_create']
	})
	await t.call(officer, createThread, {
		params: cast.params,
		body: { kind: 'direct', memberIds: [cast.member.id] }
	})

	await t.call(
		officer,
		startHandover,
		plan(t, successor, [cast, second, third])
	)
	expect(await placeOf(successor, cast)).toBeUndefined()
	expect(
		(await t.call(cast.coordinator, listMySchemes)).items[0].counts.members
	).toBe(1)
	expect(await requestIn(t, cast)).toMatchObject({
		role: 'authority',
		organisation: { id: force.id },
		successor: { id: successor.id }
	})
	await answer(cast)
	await answer(second, false)
	expect(
		(await t.call(cast.coordinator, listMySchemes)).items[0].counts.members
	).toBe(0)
	for (const who of [officer, successor, force.admin])
		expect(await progress(who)).toEqual(['approved', 'declined', 'waiting'])
	expect(await progress(cast.member)).toBeUndefined()
	expect(await placeOf(successor, cast)).toMatchObject({
		role: 'authority',
		permissions: ['vote_create'],
		endsAt: null
	})
	expect(
		(await t.call(successor, listThreads, { params: cast.params })).items
	).toEqual([])
	expect((await placeOf(officer, cast)).endsAt).toBe(
		londonInstant(inDays(t, 14))
	)

	await t.advance({ days: 14 })
	for (const gone of [cast, second, third])
		expect(await placeOf(officer, gone)).toBeUndefined()
	expect(await placeOf(officer, kept)).toBeDefined()
	await t.operate('run-jobs', 'daily')
	await answer(third)
	expect((await placeOf(successor, third)).role).toBe('authority')
})

test('someone in no organisation names anyone, who must accept, and who takes on their premises', async () => {
	const cast = await castOf(t)
	const { member, coordinator, params } = cast
	const { id: premisesId } = await t.call(coordinator, createPremises, {
		params,
		body: { name: 'Kettle' }
	})
	await t.call(coordinator, attachStaff, {
		params: { ...params, premisesId, membershipId: member.membershipId },
		body: {}
	})
	const successor = await newPerson(t)
	const started = await t.call(
		member,
		startHandover,
		plan(t, successor, [cast], { endsOn: inDays(t, 0) })
	)
	expect(started).toMatchObject({
		successor: null,
		schemes: [{ state: 'offered' }]
	})
	expect([await placeOf(member, cast), await requestIn(t, cast)]).toEqual([
		undefined,
		undefined
	])

	const accepting = {
		params: { handoverId: started.id },
		body: { accept: true }
	}
	expect((await t.send(member, answerHandoverOffer, accepting)).status).toBe(
		404
	)
	await t.call(successor, answerHandoverOffer, accepting)
	await answer(cast)
	const { id: membershipId } = await placeOf(successor, cast)
	expect(
		(
			await t.call(coordinator, getMember, {
				params: { ...params, membershipId }
			})
		).premises
	).toMatchObject([{ name: 'Kettle' }])
})

test('an unverified address is shown no offer, and a refusal lets the leaver name another', async () => {
	const cast = await castOf(t)
	const [squatter, unwilling] = [
		await newPerson(t, { verified: false }),
		await newPerson(t)
	]
	const first = await t.call(
		cast.member,
		startHandover,
		plan(t, squatter, [cast])
	)
	expect(await progress(squatter)).toBeUndefined()
	expect(
		(await t.send(cast.member, startHandover, plan(t, unwilling, [cast])))
			.error.code
	).toBe('already_waiting')
	await callOff(cast.member, first)
	expect((await placeOf(cast.member, cast)).endsAt).toBeNull()

	const { id } = await t.call(
		cast.member,
		startHandover,
		plan(t, unwilling, [cast])
	)
	await t.call(unwilling, answerHandoverOffer, {
		params: { handoverId: id },
		body: { accept: false }
	})
	expect(await progress(cast.member)).toEqual(['refused'])
	const endsOn = inDays(t, 30)
	await t.call(
		cast.member,
		startHandover,
		plan(t, squatter, [cast], { endsOn })
	)
	expect((await placeOf(cast.member, cast)).endsAt).toBe(
		londonInstant(endsOn)
	)
})

test('a handover cannot be used to lengthen access', async () => {
	const { cast, officer, successor } = await posting()
	const endsAt = londonInstant(inDays(t, 5))
	await editMembership(t, cast.schemeId, officer, { endsAt })
	const started = await t.call(
		officer,
		startHandover,
		plan(t, successor, [cast])
	)
	expect((await placeOf(officer, cast)).endsAt).toBe(endsAt)
	await callOff(officer, started)
	expect((await placeOf(officer, cast)).endsAt).toBe(endsAt)
})

test('bad dates, oneself and other people’s schemes are refused', async () => {
	const { cast, officer, successor } = await posting()
	const status = async (...args) =>
		(await t.send(officer, startHandover, plan(t, ...args))).status
	for (const rest of [
		{ endsOn: inDays(t, -1) },
		{ endsOn: inDays(t, 400) },
		{ endsOn: null },
		{ kind: 'cover', endsOn: inDays(t, 0) }
	])
		expect(await status(successor, [cast], rest)).toBe(400)
	expect(await status(officer, [cast])).toBe(400)
	expect(await status(successor, [cast, await castOf(t)])).toBe(403)
	expect(await status(successor, [cast], { leaverId: cast.member.id })).toBe(
		403
	)
})

test('an administrator hands over, sees and calls off only what is held for the organisation', async () => {
	const { cast, force, officer, successor } = await posting()
	const home = await castOf(t, 'Home')
	await enrol(t, home.schemeId, officer)
	const asAdmin = casts =>
		t.send(
			force.admin,
			startHandover,
			plan(t, successor, casts, { leaverId: officer.id })
		)
	expect((await asAdmin([home])).status).toBe(403)
	const both = await t.call(
		officer,
		startHandover,
		plan(t, successor, [cast, home])
	)
	expect(
		JSON.stringify(await t.call(force.admin, listHandovers))
	).not.toContain(home.schemeId)
	await callOff(force.admin, both)
	expect(await progress(officer)).toEqual(['waiting', 'cancelled'])

	await asAdmin([cast])
	await holdFor(t, cast, officer, null, cast.coordinator)
	expect([await progress(officer), await progress(force.admin)]).toEqual([
		['cancelled'],
		undefined
	])
	expect((await placeOf(officer, cast)).endsAt).toBeNull()
})

test('a request outlives a leaver whom the force takes out, but not one whom the scheme does', async () => {
	const { cast, force, officer, successor } = await posting()
	await t.call(officer, startHandover, plan(t, successor, [cast]))
	await t.call(force.admin, removeColleague, {
		params: { ...force.params, userId: officer.id }
	})
	await answer(cast)
	const { id: membershipId } = await placeOf(successor, cast)
	expect(
		(
			await t.call(successor, getAffiliation, {
				params: { ...cast.params, membershipId }
			})
		).heldFor.id
	).toBe(force.id)

	for (const status of ['suspended', 'removed']) {
		const other = await posting()
		await t.call(
			other.officer,
			startHandover,
			plan(t, other.successor, [other.cast])
		)
		await editMembership(t, other.cast.schemeId, other.officer, { status })
		expect(await progress(other.officer)).toEqual(['cancelled'])
	}
})

test('a late approval neither passes on nor ends a place that the leaver has since been given afresh', async () => {
	const { cast, officer, successor } = await posting()
	await t.call(
		officer,
		startHandover,
		plan(t, successor, [cast], { endsOn: inDays(t, 0) })
	)
	await enrol(t, cast.schemeId, officer, 'coordinator')
	await answer(cast)
	expect((await placeOf(officer, cast))?.role).toBe('coordinator')
	expect(await placeOf(successor, cast)).toBeUndefined()
	expect(await progress(officer)).toEqual(['cancelled'])
})

test('a last Coordinator stays until the successor is approved', async () => {
	const cast = await castOf(t)
	const { coordinator, member } = cast
	const started = await t.call(
		coordinator,
		startHandover,
		plan(t, member, [cast], { endsOn: inDays(t, 0) })
	)
	expect(started.schemes[0].leaverStays).toBe(true)
	await t.call(member, answerHandoverOffer, {
		params: { handoverId: started.id },
		body: { accept: true }
	})
	expect((await placeOf(coordinator, cast)).endsAt).toBeNull()
	await answer(cast)
	expect([
		await placeOf(coordinator, cast),
		(await placeOf(member, cast)).role
	]).toEqual([undefined, 'coordinator'])
})

test('two answers at once let the successor in once', async () => {
	const { cast, officer, successor } = await posting()
	await t.call(officer, startHandover, plan(t, successor, [cast]))
	const replies = await Promise.all([answer(cast), answer(cast)])
	expect(replies.filter(reply => reply.status === 204)).toHaveLength(1)
})

test('cover ends on its date or when called off, and the person covered stays', async () => {
	const { cast, officer, successor } = await posting()
	const cover = plan(t, successor, [cast], { kind: 'cover' })
	const early = await t.call(officer, startHandover, cover)
	await answer(cast)
	await callOff(officer, early)
	expect(await placeOf(successor, cast)).toBeUndefined()

	await t.call(officer, startHandover, cover)
	await answer(cast)
	expect((await placeOf(successor, cast)).role).toBe('authority')
	await t.advance({ days: 14 })
	expect([
		await placeOf(successor, cast),
		(await placeOf(officer, cast)).endsAt
	]).toEqual([undefined, null])
})

test('a member who gives cover goes back to their own terms', async () => {
	const cast = await castOf(t)
	const { member, coordinator } = cast
	const { role, permissions } = await placeOf(member, cast)
	const { id } = await t.call(
		coordinator,
		startHandover,
		plan(t, member, [cast], { kind: 'cover' })
	)
	await t.call(member, answerHandoverOffer, {
		params: { handoverId: id },
		body: { accept: true }
	})
	await answer(cast)
	expect((await placeOf(member, cast)).role).toBe('coordinator')
	await t.advance({ days: 14 })
	await t.operate('run-jobs', 'daily')
	expect(await placeOf(member, cast)).toMatchObject({
		role,
		permissions,
		endsAt: null
	})
})

test('a successor who leaves the force is no longer put forward, and loses what cover lent them', async () => {
	const { cast, force, officer, successor } = await posting()
	const home = await castOf(t, 'Home')
	await enrol(t, home.schemeId, officer, 'authority')
	await enrol(t, home.schemeId, successor)
	await t.call(
		officer,
		startHandover,
		plan(t, successor, [home], { kind: 'cover' })
	)
	await answer(home)
	await t.call(officer, startHandover, plan(t, successor, [cast]))
	await t.call(force.admin, removeColleague, {
		params: { ...force.params, userId: successor.id }
	})
	expect([await progress(officer), await requestIn(t, cast)]).toEqual([
		['refused'],
		undefined
	])
	expect((await placeOf(successor, home)).role).toBe('member')
})
