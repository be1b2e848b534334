import { expect, test } from 'vitest'

import {
	acceptAgreement,
	getAgreement,
	listAcceptances,
	publishAgreement,
	withdrawAgreement
} from '@crime-watch/contract/agreements'
import { listMySchemes } from '@crime-watch/contract/my-schemes'
import { listNotices } from '@crime-watch/contract/notices'
import { createPost } from '@crime-watch/contract/posts'

import { runSweeps } from '#access/sweeps'
import {
	type TestPerson,
	castOf,
	editMembership,
	enrol,
	newPerson
} from '#test/cast'
import { startTestServer } from '#test/server'
import { openSocket } from '#test/socket'

const t = await startTestServer()

async function scheme() {
	const cast = await castOf(t)
	const { params, coordinator } = cast
	return {
		...cast,
		publish: (text = 'Keep it in the scheme.', more = {}) =>
			t.send(coordinator, publishAgreement, {
				params,
				body: { text, ...more }
			}),
		accept: (who: TestPerson, version: number) =>
			t.send(who, acceptAgreement, { params, body: { version } })
	}
}

const barrierOf = async (who: TestPerson) =>
	(await t.call(who, listMySchemes)).items[0]?.barrier

test('a new scheme has no rules, and only a Coordinator publishes them', async () => {
	const { params, authority, member, accept } = await scheme()
	expect(await t.call(member, getAgreement, { params })).toEqual({
		agreement: null
	})
	expect(await barrierOf(member)).toBeNull()
	expect((await accept(member, 0)).status).toBe(409)
	expect(
		(
			await t.send(authority, publishAgreement, {
				params,
				body: { text: 'Mine.' }
			})
		).status
	).toBe(403)
})

test('until they accept, every read of the scheme but its rules is refused', async () => {
	const { schemeId, params, publish } = await scheme()
	const deputy = await enrol(t, schemeId, await newPerson(t), 'coordinator')
	await publish()
	const open = []
	for (const { route } of t.server.features.flatMap(
		feature => feature.endpoints ?? []
	))
		if (
			route.method === 'GET' &&
			route.path.startsWith('/schemes/:schemeId')
		) {
			const everyParam = Object.fromEntries(
				[...route.path.matchAll(/:(\w+)/g)].map(([, name]) => [
					name,
					'any'
				])
			)
			const { status } = await t.send(deputy, route, {
				params: { ...everyParam, ...params }
			} as never)
			if (status !== 403) open.push(route.path)
		}
	expect(open).toEqual([getAgreement.path])
})

test('publishing shuts open apps out and tells people; accepting lets them back in', async () => {
	const { schemeId, params, coordinator, member, publish, accept } =
		await scheme()
	const socket = await openSocket(t, member)
	await publish()
	expect(await socket.next('access.ended')).toMatchObject({ schemeId })
	expect([await barrierOf(coordinator), await barrierOf(member)]).toEqual([
		null,
		'agreement'
	])
	expect((await t.mailTo(member.email)).at(-1)?.text).toContain(
		'published rules'
	)

	await socket.settle()
	socket.frames.length = 0
	await t.call(coordinator, createPost, {
		params,
		body: { title: 'Radio check', body: 'At ten.' }
	})
	await socket.settle()
	expect(
		socket.frames.filter(frame => frame.type !== 'badge.update')
	).toEqual([])

	const unread = async () =>
		(await t.call(member, listNotices, { query: { unread: true } })).items
	expect(await unread()).toHaveLength(1)
	expect((await accept(member, 1)).body.agreement.acceptedAt).toEqual(
		expect.any(String)
	)
	expect(await unread()).toEqual([])
	expect((await socket.next('changed')).topics).toContain('posts')
	expect((await t.call(member, listMySchemes)).items).toMatchObject([
		{ barrier: null, counts: { noticeboard: 1 } }
	])
})

test('new words need accepting again, and an old version cannot be accepted', async () => {
	const { member, publish, accept } = await scheme()
	await publish('First.')
	await accept(member, 1)
	expect(
		(await publish('First.', { renewMonths: 12 })).body.agreement
	).toMatchObject({ version: 1, renewMonths: 12 })
	expect(await barrierOf(member)).toBeNull()

	await publish('Second.', { version: 1 })
	expect((await publish('Third.', { version: 1 })).error.code).toBe(
		'edited_elsewhere'
	)
	for (const version of [1, 3])
		expect((await accept(member, version)).error.code).toBe('rules_changed')
	expect(await barrierOf(member)).toBe('agreement')
	await accept(member, 2)
	expect(await barrierOf(member)).toBeNull()
})

test('withdrawing lets everyone in, and later rules are a new version', async () => {
	const { params, coordinator, authority, member, publish, accept } =
		await scheme()
	await publish('First.')
	await accept(member, 1)
	await t.call(coordinator, withdrawAgreement, { params })
	expect(await barrierOf(authority)).toBeNull()
	expect((await publish('First.')).body.agreement.version).toBe(2)
	expect(await barrierOf(member)).toBe('agreement')
})

test('accepting lifts no suspension, and a person who rejoins accepts afresh', async () => {
	const { schemeId, authority, member, publish, accept } = await scheme()
	await publish()
	await editMembership(t, schemeId, authority, { status: 'suspended' })
	expect((await accept(authority, 1)).status).toBe(403)

	await accept(member, 1)
	await editMembership(t, schemeId, member, { status: 'removed' })
	await enrol(t, schemeId, member)
	expect(await barrierOf(member)).toBe('agreement')
})

test('managers see who has accepted and when', async () => {
	const { params, coordinator, member, publish, accept } = await scheme()
	await publish()
	await accept(member, 1)
	expect(
		await t.call(coordinator, listAcceptances, { params })
	).toMatchObject({
		counts: { accepted: 2, waiting: 1 },
		items: [
			{
				person: { displayName: 'Arun Thorne' },
				waiting: true,
				agreedAt: null
			},
			{ person: { displayName: 'Cora Dunn' }, waiting: false },
			{
				person: { displayName: 'Mel Brook' },
				waiting: false,
				agreedVersion: 1,
				agreedAt: expect.any(String)
			}
		]
	})
	const first = await t.call(coordinator, listAcceptances, {
		params,
		query: { waiting: false, limit: 1 }
	})
	const second = await t.call(coordinator, listAcceptances, {
		params,
		query: { waiting: false, cursor: first.next! }
	})
	expect(second.items.map(row => row.membershipId)).toEqual([
		member.membershipId
	])
	expect((await t.send(member, listAcceptances, { params })).status).toBe(403)
})

test('an acceptance runs out after the set months, and the person is told once each time', async () => {
	const { member, publish, accept } = await scheme()
	await publish('Monthly.', { renewMonths: 1 })
	async function reminders() {
		await runSweeps(t.server, 'everyMinute')
		return (await t.call(member, listNotices)).items.filter(({ text }) =>
			text.includes('again')
		).length
	}

	for (const round of [1, 2]) {
		await accept(member, 1)
		await t.advance({ days: 27 })
		expect([await barrierOf(member), await reminders()]).toEqual([
			null,
			round - 1
		])
		await t.advance({ days: 5 })
		expect([
			await barrierOf(member),
			await reminders(),
			await reminders()
		]).toEqual(['agreement', round, round])
	}
})
