import { expect, test } from 'vitest'

import { shift } from '@crime-watch/contract/london'
import { listNotices } from '@crime-watch/contract/notices'
import {
	attachStaff,
	changeHands,
	createPremises,
	deletePremises,
	detachStaff,
	getPremises,
	listPremises
} from '@crime-watch/contract/premises'
import type { Permission } from '@crime-watch/contract/roles'

import { on } from '#access/events'
import {
	type TestMember,
	castOf,
	editMembership,
	enrol,
	newPerson
} from '#test/cast'
import { startTestServer } from '#test/server'
import { openSocket } from '#test/socket'

const t = await startTestServer()

const raised: object[] = []
t.server.features = [
	...t.server.features,
	{
		reactions: (
			['premisesManagerEnded', 'premisesChangedHands'] as const
		).map(event =>
			on(event, (_, payload) => void raised.push({ event, ...payload }))
		)
	}
]

/** Two premises, with the cast's Member managing the Anchor. */
async function quay() {
	const cast = await castOf(t)
	const { schemeId, params, coordinator, member: landlord } = cast
	const add = async (name: string) => ({
		schemeId,
		premisesId: (
			await t.call(coordinator, createPremises, {
				params,
				body: { name }
			})
		).id
	})
	const anchor = await add('The Anchor')
	const bell = await add('The Bell')
	const at = (place: typeof anchor, who: TestMember) => ({
		params: { ...place, membershipId: who.membershipId }
	})
	const attach = (place: typeof anchor, who: TestMember, manager?: boolean) =>
		t.call(coordinator, attachStaff, {
			...at(place, who),
			body: { manager }
		})
	await attach(anchor, landlord, true)

	async function hire(places: (typeof anchor)[], permissions?: Permission[]) {
		const hired = await enrol(
			t,
			schemeId,
			await newPerson(t),
			'member',
			permissions
		)
		for (const place of places) await attach(place, hired)
		return hired
	}
	const hasAccess = async (who: TestMember) =>
		(await t.send(who, listPremises, { params })).status === 200
	return { ...cast, landlord, anchor, bell, at, attach, hire, hasAccess }
}

test('someone whom a premises manager detaches from their last premises loses access, and is told', async () => {
	const { schemeId, landlord, anchor, at, hire, hasAccess } = await quay()
	const barman = await hire([anchor])
	const socket = await openSocket(t, barman)

	expect(await t.call(landlord, detachStaff, at(anchor, barman))).toEqual({
		accessEnded: true
	})
	expect(await socket.next('access.ended')).toMatchObject({ schemeId })
	expect(await hasAccess(barman)).toBe(false)
	expect((await t.call(barman, listNotices)).items).toMatchObject([
		{
			text: expect.stringContaining('The Anchor'),
			ask: landlord.displayName
		}
	])
})

test('their other premises are untouched', async () => {
	const { params, landlord, anchor, bell, at, hire } = await quay()
	const doorman = await hire([anchor, bell])
	expect(await t.call(landlord, detachStaff, at(anchor, doorman))).toEqual({
		accessEnded: false
	})
	const { items } = await t.call(doorman, listPremises, { params })
	expect(items.map(({ mine }) => mine)).toEqual([null, 'staff'])
})

test('a Coordinator who detaches someone ends no access', async () => {
	const { coordinator, anchor, at, hire, hasAccess } = await quay()
	const barman = await hire([anchor])
	await t.call(coordinator, detachStaff, at(anchor, barman))
	expect(await hasAccess(barman)).toBe(true)
})

test('a premises manager can detach nobody else, and attach nobody', async () => {
	const {
		params,
		coordinator,
		authority,
		landlord,
		anchor,
		bell,
		at,
		attach,
		hire
	} = await quay()
	const [neighbour, partner, barman] = [
		await hire([bell]),
		await hire([]),
		await hire([anchor])
	]
	await attach(anchor, partner, true)
	await attach(anchor, coordinator)
	await attach(anchor, authority)

	for (const input of [
		at(bell, neighbour),
		...[coordinator, authority, partner, landlord].map(who =>
			at(anchor, who)
		)
	])
		expect((await t.send(landlord, detachStaff, input)).status).toBe(403)
	expect(
		(await t.send(landlord, detachStaff, at(anchor, neighbour))).status
	).toBe(404)
	expect(
		(
			await t.send(landlord, attachStaff, {
				...at(anchor, neighbour),
				body: {}
			})
		).status
	).toBe(403)
	expect(
		(await t.send(landlord, changeHands, { params: anchor })).status
	).toBe(403)
	expect(
		(await t.send(neighbour, detachStaff, at(anchor, barman))).status
	).toBe(403)
	const managed = await t.call(landlord, listPremises, {
		params,
		query: { managed: true }
	})
	expect(managed.items.map(({ name }) => name)).toEqual(['The Anchor'])
})

test('detaching is no way to lift a suspension, nor does access return', async () => {
	const { schemeId, authority, landlord, anchor, at, hire, hasAccess } =
		await quay()
	const barman = await hire([anchor])
	await editMembership(t, schemeId, barman, {
		status: 'suspended',
		suspendedUntil: shift(t.clock.now(), { days: 1 })
	})
	for (const [viewer, length] of [
		[authority, 1],
		[landlord, 2]
	] as const)
		expect(
			await t.call(viewer, getPremises, { params: anchor })
		).toMatchObject({ staff: { length }, staffCount: length })

	await t.call(landlord, detachStaff, at(anchor, barman))
	await t.advance({ days: 2 })
	expect(await hasAccess(barman)).toBe(false)
	await expect(enrol(t, schemeId, barman)).rejects.toMatchObject({
		code: 'suspended'
	})
})

test('member_manage attaches Members, but makes and touches no premises manager', async () => {
	const { authority, landlord, anchor, bell, at, hire } = await quay()
	const secretary = await hire([], ['member_manage'])
	const friend = await hire([])
	const attach = (who: TestMember, body = {}) =>
		t.send(secretary, attachStaff, { ...at(bell, who), body })

	expect((await attach(friend, { manager: true })).status).toBe(403)
	expect(
		(await t.call(secretary, getPremises, { params: bell })).staff
	).toEqual([])
	expect((await attach(friend)).status).toBe(204)
	expect((await attach(secretary)).status).toBe(403)
	expect((await attach(authority)).status).toBe(403)
	expect((await attach(landlord)).status).toBe(403)
	expect(
		(await t.send(secretary, detachStaff, at(anchor, landlord))).status
	).toBe(403)
	expect(
		(await t.send(secretary, changeHands, { params: anchor })).status
	).toBe(403)
	expect(
		(await t.send(secretary, deletePremises, { params: anchor })).status
	).toBe(403)
	expect(await t.call(secretary, changeHands, { params: bell })).toEqual({
		removed: 1,
		kept: 0
	})
})

test('a member of another scheme cannot be attached', async () => {
	const { coordinator, anchor, at } = await quay()
	const { member: stranger } = await castOf(t)
	expect(
		(
			await t.send(coordinator, attachStaff, {
				...at(anchor, stranger),
				body: {}
			})
		).status
	).toBe(404)
})

test('changing hands ends the access of the old staff, in one step', async () => {
	const {
		coordinator,
		authority,
		landlord,
		anchor,
		bell,
		attach,
		hire,
		hasAccess
	} = await quay()
	const [barman, doorman] = [await hire([anchor]), await hire([anchor, bell])]
	await attach(anchor, coordinator)
	await attach(anchor, authority)

	expect(await t.call(coordinator, changeHands, { params: anchor })).toEqual({
		removed: 2,
		kept: 3
	})
	expect(
		await Promise.all(
			[landlord, barman, doorman, coordinator, authority].map(hasAccess)
		)
	).toEqual([false, false, true, true, true])
	expect(
		(await t.call(coordinator, getPremises, { params: anchor })).staff
	).toEqual([])
	expect(raised).toContainEqual({ event: 'premisesChangedHands', ...anchor })
	expect((await t.mailTo(barman.email)).at(-1)?.text).toContain(
		'changed hands'
	)
})

type Quay = Awaited<ReturnType<typeof quay>>

test.each<[string, (scene: Quay) => Promise<unknown>]>([
	['being stood down', q => q.attach(q.anchor, q.landlord, false)],
	[
		'being detached',
		q => t.call(q.coordinator, detachStaff, q.at(q.anchor, q.landlord))
	],
	['a sale', q => t.call(q.coordinator, changeHands, { params: q.anchor })],
	[
		'the premises being deleted',
		q => t.call(q.coordinator, deletePremises, { params: q.anchor })
	],
	[
		'removal',
		q => editMembership(t, q.schemeId, q.landlord, { status: 'removed' })
	]
])(
	'other features hear once that a manager has gone, on %s',
	async (_, happen) => {
		const scene = await quay()
		raised.length = 0
		await happen(scene)
		expect(raised.filter(event => 'userId' in event)).toEqual([
			{
				event: 'premisesManagerEnded',
				...scene.anchor,
				userId: scene.landlord.id
			}
		])
	}
)

test('someone who rejoins manages nothing', async () => {
	const { schemeId, params, landlord } = await quay()
	await editMembership(t, schemeId, landlord, { status: 'removed' })
	await enrol(t, schemeId, landlord)
	const { items } = await t.call(landlord, listPremises, { params })
	expect(items.map(({ mine }) => mine)).toEqual([null, null])
})

test('only a Coordinator parts a premises manager from a premises where they are only staff', async () => {
	const { coordinator, landlord, bell, at, attach, hire } = await quay()
	const [secretary, neighbour] = [
		await hire([], ['member_manage']),
		await hire([])
	]
	await attach(bell, neighbour, true)
	await attach(bell, landlord)
	for (const who of [secretary, neighbour])
		expect(
			(await t.send(who, detachStaff, at(bell, landlord))).status
		).toBe(403)
	await t.call(coordinator, detachStaff, at(bell, neighbour))
	for (const route of [changeHands, deletePremises])
		expect((await t.send(secretary, route, { params: bell })).status).toBe(
			403
		)
	expect(await t.call(coordinator, detachStaff, at(bell, landlord))).toEqual({
		accessEnded: false
	})
})
