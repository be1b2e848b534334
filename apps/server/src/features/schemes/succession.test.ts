import { describe, expect, test } from 'vitest'

import { shift } from '@crime-watch/contract/london'
import { listMySchemes } from '@crime-watch/contract/my-schemes'
import { listNotices } from '@crime-watch/contract/notices'
import { PERMISSIONS, STARTING_DEFAULTS } from '@crime-watch/contract/roles'
import { handOverScheme, listCoordinators } from '@crime-watch/contract/schemes'

import {
	type TestMember,
	type TestPerson,
	castOf,
	editMembership,
	enrol,
	newPerson
} from '#test/cast'
import { startTestServer } from '#test/server'

const t = await startTestServer()
const membershipOf = async (who: TestPerson) =>
	(await t.call(who, listMySchemes)).items[0]?.membership
const nextMonth = () => shift(t.clock.now(), { days: 30 })
const askForDeletion = (who: TestPerson) =>
	t.db
		.updateTable('users')
		.set({ deletionRequestedAt: t.clock.now().toISOString() })
		.where('id', '=', who.id)
		.execute()

describe('handing over', () => {
	test('makes a lasting Coordinator and steps down, in one step', async () => {
		const { schemeId, params, coordinator, member } = await castOf(t)
		await editMembership(t, schemeId, member, { endsAt: nextMonth() })
		await t.call(coordinator, handOverScheme, {
			params,
			body: { membershipId: member.membershipId }
		})

		expect(await membershipOf(member)).toMatchObject({
			role: 'coordinator',
			permissions: PERMISSIONS,
			endsAt: null
		})
		expect(await membershipOf(coordinator)).toMatchObject({
			role: 'member',
			permissions: STARTING_DEFAULTS.member
		})
		expect((await t.mailTo(member.email)).at(-1)?.text).toContain(
			'handed over to you'
		)
	})

	test('can take the old Coordinator out of the scheme', async () => {
		const { params, coordinator, member } = await castOf(t)
		await t.call(coordinator, handOverScheme, {
			params,
			body: { membershipId: member.membershipId, afterwards: 'leave' }
		})
		expect(await membershipOf(coordinator)).toBeUndefined()
	})

	test('is refused to oneself, a stranger, the suspended and anyone being deleted', async () => {
		const { schemeId, params, coordinator, authority, member } =
			await castOf(t)
		const to = async ({ membershipId }: TestMember, from = coordinator) =>
			(
				await t.send(from, handOverScheme, {
					params,
					body: { membershipId }
				})
			).status
		expect(await to(member, authority)).toBe(403)
		await editMembership(t, schemeId, member, { status: 'suspended' })
		await askForDeletion(authority)

		const stranger = (await castOf(t)).member
		expect([
			await to(coordinator),
			await to(stranger),
			await to(member),
			await to(authority)
		]).toEqual([409, 404, 409, 409])
		expect(await membershipOf(coordinator)).toMatchObject({
			role: 'coordinator'
		})
	})

	test('by two Coordinators to each other at once leaves one', async () => {
		for (let round = 0; round < 10; round++) {
			const { schemeId, params, coordinator } = await castOf(t)
			const pair = [
				coordinator,
				await enrol(t, schemeId, await newPerson(t), 'coordinator')
			]
			await Promise.all(
				pair.map((from, at) =>
					t.send(from, handOverScheme, {
						params,
						body: {
							membershipId: pair[1 - at]!.membershipId,
							afterwards: 'leave'
						}
					})
				)
			)
			const left = await Promise.all(pair.map(membershipOf))
			expect(left.flatMap(membership => membership?.role ?? [])).toEqual([
				'coordinator'
			])
		}
	})
})

describe('the operator’s appointment', () => {
	test('makes a lasting Coordinator, is logged, and is announced to members', async () => {
		const { schemeId, scheme, coordinator, authority, member } =
			await castOf(t)
		await editMembership(t, schemeId, member, {
			status: 'suspended',
			endsAt: nextMonth()
		})
		await t.operate(
			'appoint-coordinator',
			scheme.slug,
			member.email.toUpperCase()
		)

		expect(await membershipOf(member)).toMatchObject({
			role: 'coordinator',
			status: 'active',
			endsAt: null
		})
		for (const told of [coordinator, authority])
			expect((await t.call(told, listNotices)).items).toMatchObject([
				{
					text: expect.stringContaining(
						'appointed a new Coordinator'
					),
					ask: member.displayName
				}
			])
		const log = t.db
			.selectFrom('activity')
			.select(['actorKind', 'subjectId'])
			.where('schemeId', '=', schemeId)
		expect(
			await log
				.where('action', '=', 'scheme.coordinator_appointed')
				.execute()
		).toEqual([{ actorKind: 'operator', subjectId: member.id }])
	})

	test('can bring in someone from outside, but only a verified account that is staying', async () => {
		const { scheme, member } = await castOf(t)
		const appoint = (email: string, slug = scheme.slug) =>
			t.operate('appoint-coordinator', slug, email)
		await askForDeletion(member)
		await expect(appoint(member.email)).rejects.toThrow('deleted')
		await expect(
			appoint((await newPerson(t, { verified: false })).email)
		).rejects.toThrow('not verified')
		await expect(appoint('nobody@example.com')).rejects.toThrow(
			'No account'
		)

		const outsider = await newPerson(t)
		await expect(appoint(outsider.email, 'nowhere')).rejects.toThrow(
			'No scheme'
		)
		await appoint(outsider.email)
		expect(await membershipOf(outsider)).toMatchObject({
			role: 'coordinator'
		})
	})
})

test('a second Coordinator is no cover while suspended or due to leave', async () => {
	const { schemeId, params, coordinator, member } = await castOf(t)
	const restsOn = async (who: TestPerson) =>
		(await t.call(who, listCoordinators, { params })).restsOnCaller
	expect([await restsOn(coordinator), await restsOn(member)]).toEqual([
		true,
		false
	])
	await editMembership(t, schemeId, member, { role: 'coordinator' })
	expect(await restsOn(coordinator)).toBe(false)
	await editMembership(t, schemeId, member, { endsAt: nextMonth() })
	expect([await restsOn(coordinator), await restsOn(member)]).toEqual([
		true,
		false
	])
	await editMembership(t, schemeId, member, {
		endsAt: null,
		status: 'suspended'
	})
	expect(await restsOn(coordinator)).toBe(true)
	await editMembership(t, schemeId, member, { status: 'active' })
	await askForDeletion(member)
	expect(await restsOn(coordinator)).toBe(true)
})
