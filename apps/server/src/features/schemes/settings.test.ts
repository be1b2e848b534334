import { expect, test } from 'vitest'

import { listMySchemes } from '@crime-watch/contract/my-schemes'
import {
	createScheme,
	editScheme,
	listCoordinators
} from '@crime-watch/contract/schemes'

import { type TestPerson, castOf, editMembership } from '#test/cast'
import { startTestServer } from '#test/server'
import { openSocket } from '#test/socket'

const t = await startTestServer()
const mineOf = async (who: TestPerson) =>
	(await t.call(who, listMySchemes)).items[0]!

test('a Coordinator changes the settings, open apps hear, and the log holds nothing typed', async () => {
	const { schemeId, scheme, params, coordinator, authority, member } =
		await castOf(t)
	expect(scheme).toMatchObject({
		advisersOnly: false,
		requireTwoStep: false,
		forceArea: null
	})
	const socket = await openSocket(t, member)
	const body = {
		name: 'Quay Pubs',
		type: 'pub',
		slug: 'quay-pubs',
		forceArea: 'kent',
		advisersOnly: true
	} as const
	expect((await t.send(authority, editScheme, { params, body })).status).toBe(
		403
	)

	await t.call(coordinator, editScheme, { params, body })
	expect((await socket.next('changed')).topics).toEqual(
		expect.arrayContaining(['schemes', 'gallery', 'votes'])
	)
	await t.call(coordinator, editScheme, {
		params,
		body: { town: 'Eastmere' }
	})
	expect((await mineOf(member)).scheme).toMatchObject({
		...body,
		town: 'Eastmere'
	})

	const log = await t.db
		.selectFrom('activity')
		.select('detail')
		.where('schemeId', '=', schemeId)
		.where('action', '=', 'scheme.edited')
		.orderBy('id')
		.execute()
	expect(log[0]?.detail).toMatchObject({
		before: { advisersOnly: false },
		after: { advisersOnly: true }
	})
	expect(JSON.stringify(log)).not.toMatch(/quay|eastmere/i)
})

test('a taken slug, an unknown force and a stale copy are each refused', async () => {
	const { scheme, params, coordinator } = await castOf(t)
	const other = await castOf(t)
	const edit = (body: object) =>
		t.send(coordinator, editScheme, { params, body })

	expect(await edit({ slug: other.scheme.slug.toUpperCase() })).toMatchObject(
		{ status: 409, error: { fields: { slug: expect.any(String) } } }
	)
	expect(await edit({ forceArea: 'gotham' })).toMatchObject({
		status: 400,
		error: { fields: { forceArea: expect.any(String) } }
	})
	expect(
		(
			await t.send(coordinator, createScheme, {
				body: { ...scheme, slug: 'new', forceArea: 'gotham' }
			})
		).status
	).toBe(400)
	expect(
		(await edit({ slug: scheme.slug, version: scheme.version })).status
	).toBe(200)
	expect(
		(await edit({ town: 'Eastmere', version: scheme.version })).error.code
	).toBe('edited_elsewhere')
})

test('settings cannot verify, close or reopen a scheme', async () => {
	const { schemeId, params, coordinator } = await castOf(t)
	await t.db
		.updateTable('schemes')
		.set({ verifiedAt: null })
		.where('id', '=', schemeId)
		.execute()
	const now = t.clock.now().toISOString()
	const saved = await t.call(coordinator, editScheme, {
		params,
		body: { verified: true, verifiedAt: now, closedAt: now } as object
	})
	expect(saved).toMatchObject({ verified: false, closedAt: null })
})

test('requiring two-step keeps out Authorities without it, and never the one who asks', async () => {
	const { schemeId, params, coordinator, authority, member } = await castOf(t)
	const require = (requireTwoStep: boolean) =>
		t.send(coordinator, editScheme, { params, body: { requireTwoStep } })
	const barriers = () =>
		Promise.all(
			[coordinator, authority, member].map(
				async who => (await mineOf(who)).barrier
			)
		)
	expect(await require(true)).toMatchObject({
		status: 409,
		error: { code: 'two_step_first' }
	})

	await t.db
		.updateTable('users')
		.set({ twoStepEnabled: true })
		.where('id', '=', coordinator.id)
		.execute()
	const socket = await openSocket(t, authority)
	await require(true)
	expect(await barriers()).toEqual([null, 'two_step', null])
	expect(await socket.next('access.ended')).toMatchObject({ schemeId })
	expect((await t.mailTo(authority.email)).at(-1)?.text).toContain('two-step')
	expect(await t.mailTo(member.email)).toEqual([])

	await require(false)
	expect(await barriers()).toEqual([null, null, null])
})

test('a suspended person can see whom to ask', async () => {
	const { schemeId, params, member } = await castOf(t)
	await editMembership(t, schemeId, member, { status: 'suspended' })
	const { items } = await t.call(member, listCoordinators, { params })
	expect(items.map(person => person.displayName)).toEqual(['Cora Dunn'])
})
