import { expect, test } from 'vitest'

import {
	DIRECTORY_LIMITS,
	askForAccess,
	askListedScheme,
	listDirectory,
	listDirectoryAreas,
	setListing
} from '@crime-watch/contract/directory'
import {
	answerJoinRequests,
	listJoinRequests,
	listMyJoinRequests,
	setJoinLink
} from '@crime-watch/contract/joining'
import { listMySchemes } from '@crime-watch/contract/my-schemes'
import { removeColleague } from '@crime-watch/contract/organisations'
import { STARTING_DEFAULTS } from '@crime-watch/contract/roles'
import { closeScheme, editScheme } from '@crime-watch/contract/schemes'

import { castOf, editMembership, enrol, newPerson } from '#test/cast'
import { newOfficer } from '#test/officers'
import { newForce } from '#test/organisations'
import { startTestServer } from '#test/server'

const t = await startTestServer()
await t.operate('set-force', 'wexshire', 'Wexshire', 'wexshire.police.uk')
await t.operate('set-force', 'aldren', 'Aldren')

async function scheme(name, details = {}, listed = true) {
	const cast = await castOf(t, name)
	const { coordinator, params } = cast
	await t.call(coordinator, editScheme, { params, body: details })
	await t.call(coordinator, setListing, { params, body: { listed } })
	return cast
}
const requestsOf = async (cast, who = cast.coordinator) =>
	(await t.call(who, listJoinRequests, { params: cast.params })).items
const answer = async (cast, how, who = cast.coordinator) =>
	t.send(who, answerJoinRequests, {
		params: cast.params,
		body: { ids: (await requestsOf(cast)).map(one => one.id), answer: how }
	})
const access = (who, body) => t.send(who, askForAccess, { body })
const join = (who, { params }) =>
	t.send(who, askListedScheme, { params, body: { premises: 'The Loft' } })

const inWexshire = { forceArea: 'wexshire' }
const abbey = await scheme('Abbey Shops', inWexshire)
const dwr = await scheme('Tŷ Dŵr Pubwatch', { ...inWexshire, type: 'pub' })
const mill = await scheme('St Mary’s 100%', { ...inWexshire, town: 'Eastmere' })
const moor = await scheme('Moor Hotels', { forceArea: 'aldren' })
const hidden = await scheme('Hidden Shops', inWexshire, false)
const closed = await scheme('Closed Shops', inWexshire)
await t.call(closed.coordinator, closeScheme, { ...closed, body: {} })

test('lists only open schemes that chose to be, and nothing of their people', async () => {
	const stranger = await newPerson(t)
	const find = async query =>
		(await t.call(stranger, listDirectory, { query })).items
	const names = async query => (await find(query)).map(one => one.name)
	expect(await names({})).toHaveLength(4)
	expect(await find({ forceArea: 'aldren' })).toEqual([
		{
			id: moor.schemeId,
			name: 'Moor Hotels',
			type: 'shop',
			town: 'Avonbridge',
			slug: moor.scheme.slug,
			forceArea: 'aldren',
			forceName: 'Aldren',
			state: 'none'
		}
	])
	expect(await names({ type: 'pub' })).toEqual(['Tŷ Dŵr Pubwatch'])
	expect(await names({ q: 'DWR ty' })).toEqual(['Tŷ Dŵr Pubwatch'])
	expect(await names({ q: "mary's eastm" })).toEqual(['St Mary’s 100%'])
	expect(await names({ q: '%' })).toEqual(['St Mary’s 100%'])
	expect(await names({ q: 'hidden' })).toEqual([])

	const first = await t.call(stranger, listDirectory, { query: { limit: 3 } })
	expect(await names({ cursor: first.next })).toEqual(['Tŷ Dŵr Pubwatch'])
})

test('a person asks a listed scheme, and joins as a Member once approved', async () => {
	const person = await newPerson(t)
	expect((await join(person, hidden)).status).toBe(404)
	expect((await join(person, closed)).status).toBe(404)
	const unverified = await newPerson(t, { verified: false })
	expect((await join(unverified, moor)).status).toBe(403)

	expect((await join(person, moor)).status).toBe(204)
	expect((await join(person, moor)).error.code).toBe('waiting')
	expect((await t.call(person, listMySchemes)).items).toEqual([])
	await answer(moor, 'approve')
	expect((await t.call(person, listMySchemes)).items).toMatchObject([
		{ membership: { role: 'member' } }
	])
	expect((await t.call(person, listMyJoinRequests)).items).toEqual([])
})

test('an officer asks a whole area at once, and each scheme decides for itself', async () => {
	const officer = await newOfficer(t)
	await enrol(t, mill.schemeId, officer, 'authority')
	await editMembership(t, mill.schemeId, officer, { status: 'suspended' })
	expect((await t.call(officer, listDirectoryAreas)).items).toEqual([
		{ id: 'wexshire', name: 'Wexshire', listed: 3, unasked: 2, own: true },
		{ id: 'aldren', name: 'Aldren', listed: 1, unasked: 1, own: false }
	])

	const { body } = await access(officer, { ...inWexshire, note: 'Licensing' })
	expect(body.items.map(one => [one.schemeId, one.outcome])).toEqual([
		[abbey.schemeId, 'asked'],
		[mill.schemeId, 'suspended'],
		[dwr.schemeId, 'asked']
	])
	expect(await requestsOf(hidden)).toEqual([])
	expect(await requestsOf(abbey)).toMatchObject([
		{
			role: 'authority',
			note: 'Licensing',
			badge: { kind: 'police' },
			newPremises: false
		}
	])

	await answer(abbey, 'approve')
	await answer(dwr, 'decline')
	const { items } = await t.call(officer, listMySchemes)
	expect(items.filter(one => !one.barrier)).toMatchObject([
		{
			scheme: { id: abbey.schemeId },
			membership: {
				role: 'authority',
				permissions: STARTING_DEFAULTS.authority
			}
		}
	])
	expect((await t.call(officer, listMyJoinRequests)).items).toMatchObject([
		{ scheme: { name: 'Tŷ Dŵr Pubwatch' }, declined: true }
	])
	const again = await access(officer, inWexshire)
	expect(again.body.items.map(one => one.outcome)).toEqual([
		'member',
		'suspended',
		'declined'
	])
})

test('only a Coordinator sees or answers a request to be an Authority', async () => {
	const manager = await enrol(
		t,
		moor.schemeId,
		await newPerson(t),
		'member',
		['member_manage']
	)
	const waiting = async who =>
		(await t.call(who, listMySchemes)).items[0].counts.members
	await access(await newOfficer(t, 'council'), { schemeIds: [moor.schemeId] })
	expect(await requestsOf(moor, manager)).toEqual([])
	expect([await waiting(manager), await waiting(moor.coordinator)]).toEqual([
		0, 1
	])
	expect((await answer(moor, 'approve', manager)).status).toBe(409)
	expect(await requestsOf(moor)).toHaveLength(1)
})

test('an unlisted scheme is asked by slug or join link, with a badge', async () => {
	const { slug } = hidden.scheme
	for (const who of [await newPerson(t), await newOfficer(t, 'business')])
		for (const body of [{ slug }, inWexshire])
			expect((await access(who, body)).status).toBe(403)

	const officer = await newOfficer(t)
	for (const body of [
		{ schemeIds: [hidden.schemeId] },
		{ slug: closed.scheme.slug },
		{ token: 'nothing' }
	])
		expect((await access(officer, body)).status).toBe(404)
	for (const body of [{}, { slug, ...inWexshire }])
		expect((await access(officer, body)).status).toBe(400)

	expect((await access(officer, { slug })).status).toBe(200)
	expect((await access(officer, { slug })).error.code).toBe('waiting')
	const { url } = await t.call(hidden.coordinator, setJoinLink, {
		params: hidden.params,
		body: { enabled: true }
	})
	await access(await newOfficer(t), { token: url.split('/').at(-1) })
	expect((await requestsOf(hidden)).map(one => one.role)).toEqual([
		'authority',
		'authority'
	])
})

test('nobody without a badge can ask the whole directory', async () => {
	const person = await newPerson(t)
	for (let n = 0; n < DIRECTORY_LIMITS.waitingAsMember; n++)
		await join(person, await scheme(`Parade ${n}`))
	expect((await join(person, abbey)).error.code).toBe('too_many_asked')
})

test('a force’s leaver has their requests to be an Authority withdrawn, and keeps any other', async () => {
	const [work, home] = [await scheme('Work'), await scheme('Home')]
	const officer = await newOfficer(t)
	const { admin, params } = await newForce(t, officer)
	await access(officer, { schemeIds: [work.schemeId] })
	await join(officer, home)
	expect(await requestsOf(work)).toHaveLength(1)
	await t.call(admin, removeColleague, {
		params: { ...params, userId: officer.id }
	})
	expect(await requestsOf(work)).toEqual([])
	expect(await requestsOf(home)).toHaveLength(1)
})
