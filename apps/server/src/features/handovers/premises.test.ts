import { expect, test } from 'vitest'

import { startHandover } from '@crime-watch/contract/handovers'
import { getMember } from '@crime-watch/contract/members'
import {
	attachStaff,
	changeHands,
	createPremises
} from '@crime-watch/contract/premises'

import { enrol } from '#test/cast'
import { handoverSteps } from '#test/handovers'
import { inDays, plan, requestIn } from '#test/organisations'
import { startTestServer } from '#test/server'

const t = await startTestServer()
const { posting, answer, placeOf, progress } = handoverSteps(t)

/** The leaver manages the Anchor and works at the Bell. */
async function scene(options = {}) {
	const { cast, officer, successor } = await posting(options)
	const { coordinator, params } = cast
	const post = (premisesId, manager) =>
		t.call(coordinator, attachStaff, {
			params: {
				...params,
				premisesId,
				membershipId: officer.membershipId
			},
			body: { manager }
		})
	const open = async (name, manager) => {
		const { id } = await t.call(coordinator, createPremises, {
			params,
			body: { name }
		})
		await post(id, manager)
		return id
	}
	const anchor = await open('Anchor', true)
	await open('Bell', false)
	return {
		cast,
		officer,
		successor,
		anchor,
		post,
		name: (rest = {}) =>
			t.call(officer, startHandover, plan(t, successor, [cast], rest)),
		async taken() {
			const { id: membershipId } = await placeOf(successor, cast)
			const { premises } = await t.call(coordinator, getMember, {
				params: { ...params, membershipId }
			})
			return premises.map(({ name, manager }) => [name, manager])
		}
	}
}

test.each([
	['handover', 14],
	['handover', 0],
	['cover', 14]
])(
	'a manager’s successor manages the same premises, as the Coordinator was told (%s, %i days)',
	async (kind, days) => {
		const { cast, name, taken } = await scene()
		await name({ kind, endsOn: inDays(t, days) })
		expect((await requestIn(t, cast)).premises).toMatchObject([
			{ name: 'Anchor', manager: true },
			{ name: 'Bell', manager: false }
		])
		await answer(cast)
		expect(await taken()).toEqual([
			['Anchor', true],
			['Bell', false]
		])
	}
)

test('a leaver who was stood down before the end passes on no more than they then had', async () => {
	const { cast, anchor, post, name, taken } = await scene()
	await name()
	await post(anchor, false)
	await t.advance({ days: 15 })
	await t.operate('run-jobs', 'daily')
	await answer(cast)
	expect(await taken()).toEqual([
		['Anchor', false],
		['Bell', false]
	])
})

test('a premises that has changed hands since the leaver went is not passed on', async () => {
	const { cast, anchor, name, taken } = await scene()
	await name({ endsOn: inDays(t, 0) })
	await t.call(cast.coordinator, changeHands, {
		params: { ...cast.params, premisesId: anchor }
	})
	await answer(cast)
	expect(await taken()).toEqual([['Bell', false]])
})

test('trust does not make a present member a premises manager', async () => {
	const { cast, officer, successor, name } = await scene({ trusted: true })
	await enrol(t, cast.schemeId, successor, 'authority')
	await name()
	expect(await progress(officer)).toEqual(['waiting'])
})
