import { expect, test } from 'vitest'

import { getMe } from '@crime-watch/contract/auth'
import { listMySchemes } from '@crime-watch/contract/my-schemes'
import {
	type Decision,
	decideReview,
	finishReview,
	getReview,
	listReviewQueue,
	setDormancy
} from '@crime-watch/contract/reviews'

import type { TestMember } from '#test/cast'
import { managedCast } from '#test/members'
import { startTestServer } from '#test/server'

const t = await startTestServer()

/** Moves on, with these people opening the app, and runs the daily job. */
async function pass(days: number, ...present: TestMember[]) {
	await t.advance({ days })
	for (const person of present) await t.call(person, getMe)
	await t.operate('run-jobs', 'daily')
}

test('goes through members longest unseen first, and is recorded', async () => {
	const { params, coordinator, authority, member, manager, at, read } =
		await managedCast(t)
	await pass(1, authority)
	await pass(1, member)
	const queue = (cursor?: string) =>
		t.call(coordinator, listReviewQueue, {
			params,
			query: { limit: 2, cursor }
		})
	const decide = (subject: TestMember, decision: Decision) =>
		t.send(coordinator, decideReview, {
			params: at(subject),
			body: { decision }
		})
	const first = await queue()
	expect(
		[...first.items, ...(await queue(first.next!)).items].map(
			item => item.userId
		)
	).toEqual([manager.id, authority.id, member.id])

	await decide(manager, 'remove')
	await decide(authority, 'suspend')
	expect((await decide(coordinator, 'keep')).status).toBe(403)
	expect([
		(await read(manager)).status,
		(await read(authority)).status
	]).toEqual(['removed', 'suspended'])
	expect((await queue()).items).toMatchObject([{ userId: member.id }])
	expect(
		(await t.send(coordinator, finishReview, { params, body: {} })).status
	).toBe(409)

	await t.call(coordinator, finishReview, {
		params,
		body: { keepRest: true }
	})
	expect(await t.call(coordinator, getReview, { params })).toMatchObject({
		remaining: 2,
		decided: { keep: 0, suspend: 0, remove: 0 },
		past: [
			{
				finishedBy: { id: coordinator.id },
				decided: { keep: 1, suspend: 1, remove: 1 }
			}
		]
	})
})

test('is prompted once after six months, and the tile stays red until it is done', async () => {
	const { params, coordinator, manager, noticesOf } = await managedCast(t)
	const count = async (who: TestMember) =>
		(await t.call(who, listMySchemes)).items[0].counts.members
	for (let month = 0; month < 4; month++) await pass(44, coordinator, manager)
	expect(await count(coordinator)).toBe(0)
	await pass(10, coordinator)
	await pass(1, coordinator)
	expect([await count(coordinator), await count(manager)]).toEqual([1, 0])
	expect(await noticesOf(coordinator)).toMatchObject([
		{ text: expect.stringContaining('review is due') }
	])
	await t.call(coordinator, finishReview, {
		params,
		body: { keepRest: true }
	})
	expect(await count(coordinator)).toBe(0)
})

test('suspends the unseen only a week after a warning that they ignore', async () => {
	const { params, coordinator, authority, member, add, patch, read } =
		await managedCast(t)
	const absent = await add('Abe Sent', 'coordinator')
	const statuses = () =>
		Promise.all(
			[member, authority, absent].map(
				async one => (await read(one)).status
			)
		)
	await pass(40, coordinator)
	await t.call(coordinator, setDormancy, {
		params,
		body: { suspendAfterDays: 30 }
	})
	await pass(0)
	await pass(6, authority, coordinator)
	expect(await t.mailTo(member.email)).toMatchObject([
		{ text: expect.stringContaining('within 7 days') }
	])
	expect(await statuses()).toEqual(['active', 'active', 'active'])

	await pass(1, coordinator)
	expect(await statuses()).toEqual(['suspended', 'active', 'active'])
	await patch(coordinator, member, { status: 'active' })
	await pass(1, coordinator)
	expect(await statuses()).toEqual(['active', 'active', 'active'])
})
