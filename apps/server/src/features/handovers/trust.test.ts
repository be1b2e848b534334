import { expect, test } from 'vitest'

import {
	answerHandoverOffer,
	listSchemeOrganisations,
	startHandover,
	trustOrganisation
} from '@crime-watch/contract/handovers'
import { londonInstant } from '@crime-watch/contract/london'

import { editMembership, enrol, newPerson } from '#test/cast'
import { handoverSteps } from '#test/handovers'
import {
	bringInto,
	holdFor,
	inDays,
	plan,
	requestIn
} from '#test/organisations'
import { startTestServer } from '#test/server'

const t = await startTestServer()
const { posting, answer, placeOf, progress } = handoverSteps(t)

test('a trusted force’s replacement is in at once, and the Coordinator is told', async () => {
	const { cast, force, officer, successor } = await posting({ trusted: true })
	const { items } = await t.call(cast.coordinator, listSchemeOrganisations, {
		params: cast.params
	})
	expect(items).toMatchObject([{ id: force.id, people: 1, trusted: true }])
	await t.call(
		force.admin,
		startHandover,
		plan(t, successor, [cast], { leaverId: officer.id })
	)
	expect(await progress(officer)).toEqual(['trusted'])
	expect((await placeOf(successor, cast)).role).toBe('authority')
	const told = await t.db
		.selectFrom('notifications')
		.select('text')
		.where('userId', '=', cast.coordinator.id)
		.execute()
	expect(told).toContainEqual({
		text: expect.stringContaining('replacement has joined')
	})
})

const onceIn =
	(...edits) =>
	async ({ cast, successor }) => {
		await enrol(t, cast.schemeId, successor, 'authority')
		for (const edit of edits)
			await editMembership(t, cast.schemeId, successor, edit)
	}

test.each(
	Object.entries({
		'the Coordinator role': ({ cast, officer }) =>
			editMembership(t, cast.schemeId, officer, { role: 'coordinator' }),
		'someone removed': onceIn({ status: 'removed' }),
		'someone suspended': onceIn({ status: 'suspended' }),
		'someone whose end date the scheme set': async scene => {
			await onceIn({ endsAt: t.clock.now().toISOString() })(scene)
			await t.operate('run-jobs', 'daily')
		},
		'a promotion for a member': ({ cast, successor }) =>
			enrol(t, cast.schemeId, successor),
		'a place that the scheme has given an end date': ({ cast, officer }) =>
			editMembership(t, cast.schemeId, officer, {
				endsAt: londonInstant(inDays(t, 30))
			}),
		'a personal membership': ({ cast, officer }) =>
			holdFor(t, cast, officer, null, cast.coordinator),
		'anyone, once withdrawn': ({ cast, force }) =>
			t.call(cast.coordinator, trustOrganisation, {
				params: { ...cast.params, ...force.params },
				body: { trusted: false }
			})
	})
)('trust does not cover %s', async (_, arrange) => {
	const scene = await posting({ trusted: true })
	await arrange(scene)
	await t.call(
		scene.officer,
		startHandover,
		plan(t, scene.successor, [scene.cast])
	)
	expect(await progress(scene.officer)).toEqual(['waiting'])
})

test('trust covers one stand-in at a time, and none of the stand-in’s choosing', async () => {
	const { cast, force, officer, successor } = await posting({ trusted: true })
	const third = await bringInto(t, force, await newPerson(t))
	const cover = (who, standIn) =>
		t.call(who, startHandover, plan(t, standIn, [cast], { kind: 'cover' }))
	await cover(officer, successor)
	expect([
		await cover(officer, third),
		await cover(successor, third)
	]).toMatchObject([
		{ schemes: [{ state: 'waiting' }] },
		{ schemes: [{ state: 'waiting' }] }
	])
})

test('trust does not pass on a role that was only lent', async () => {
	const { cast, force, officer, successor } = await posting({ trusted: true })
	const standIn = await bringInto(t, force, cast.member)
	await t.call(
		officer,
		startHandover,
		plan(t, standIn, [cast], { kind: 'cover' })
	)
	await answer(cast)
	await t.call(standIn, startHandover, plan(t, successor, [cast]))
	expect(await placeOf(successor, cast)).toBeUndefined()
})

test('trust does not cover an administrator naming themselves', async () => {
	const { cast, force, officer } = await posting({ trusted: true })
	await t.call(
		force.admin,
		startHandover,
		plan(t, force.admin, [cast], { leaverId: officer.id })
	)
	expect([await progress(officer), await placeOf(force.admin, cast)]).toEqual(
		[['waiting'], undefined]
	)
})

test('trust does not cover someone outside the organisation', async () => {
	const { cast, officer } = await posting({ trusted: true })
	const outsider = await newPerson(t)
	const { id } = await t.call(
		officer,
		startHandover,
		plan(t, outsider, [cast])
	)
	await t.call(outsider, answerHandoverOffer, {
		params: { handoverId: id },
		body: { accept: true }
	})
	expect(await requestIn(t, cast)).toMatchObject({ organisation: null })
})

test('the Coordinator is warned of a successor who was shut out, and approving lifts no suspension', async () => {
	const scene = await posting()
	await onceIn({ status: 'suspended' })(scene)
	await t.call(
		scene.officer,
		startHandover,
		plan(t, scene.successor, [scene.cast])
	)
	expect((await requestIn(t, scene.cast)).shutOutBefore).toBe(true)
	expect((await answer(scene.cast)).error.code).toBe('suspended')
})

test('cover that ran out does not count against the next time', async () => {
	const { cast, officer, successor } = await posting({ trusted: true })
	for (let turn = 0; turn < 2; turn++) {
		await t.call(
			officer,
			startHandover,
			plan(t, successor, [cast], { kind: 'cover' })
		)
		expect(await progress(officer)).toEqual(['trusted'])
		await t.advance({ days: 14 })
		await t.operate('run-jobs', 'daily')
		expect(await placeOf(successor, cast)).toBeUndefined()
	}
})
