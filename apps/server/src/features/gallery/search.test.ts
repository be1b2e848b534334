import { sql } from 'kysely'
import { expect, test } from 'vitest'

import { GALLERY_LIMITS, removeEntry } from '@crime-watch/contract/gallery'
import {
	recheckEntries,
	searchGalleries
} from '@crime-watch/contract/gallery-search'

import { castOf, editMembership, enrol, newPerson } from '#test/cast'
import { allOf } from '#test/desk'
import { addEntry, linkGalleries, share } from '#test/gallery'
import { startTestServer } from '#test/server'

const t = await startTestServer()

const search = (who, q, page = {}) =>
	t.call(who, searchGalleries, { query: { q, ...page } })
const searchesIn = ({ schemeId }) =>
	t.db
		.selectFrom('activity')
		.select(['action', 'actorId', 'detail'])
		.where('schemeId', '=', schemeId)
		.where('action', 'like', 'gallery.searched%')
		.execute()
const add = (cast, fields = {}) =>
	addEntry(t, cast.coordinator, cast.schemeId, fields)

async function personIn(...casts) {
	const person = await newPerson(t)
	for (const { schemeId } of casts) await enrol(t, schemeId, person)
	return person
}

test('hits come from the person’s own schemes, best first, each with its scheme and dates', async () => {
	const [shops, pubs, others] = [
		await castOf(t, 'Shops'),
		await castOf(t, 'Pubs'),
		await castOf(t, 'Others')
	]
	const person = await personIn(shops, pubs)
	await add(shops, { name: 'Dael Orick' })
	await add(shops, { banEnd: '2021-01-01' })
	await add(pubs, { name: 'Unknown man', alias: 'Dale Orrick' })
	await add(pubs, { name: 'Lorna Pethick' })
	await add(others)
	await addEntry(t, pubs.member, pubs.schemeId)
	await t.call(pubs.coordinator, removeEntry, await add(pubs))

	const found = await search(person, 'dale orrick')
	expect(found).toMatchObject({
		searched: 2,
		unsearched: [],
		next: null,
		items: [
			{
				schemeName: 'Pubs',
				status: 'active',
				similar: false,
				banStart: '2020-01-01'
			},
			{ schemeName: 'Shops', status: 'expired', banEnd: '2021-01-01' },
			{ schemeName: 'Shops', name: 'Dael Orick', similar: true }
		]
	})
	expect(
		(await search(pubs.authority, 'dale')).items.map(hit => hit.status)
	).toEqual(['active', 'pending'])

	const first = await search(person, 'dale orrick', { limit: 2 })
	const rest = await search(person, 'dale orrick', { cursor: first.next })
	expect([...first.items, ...rest.items]).toEqual(found.items)
	expect(first.next).not.toMatch(/dale|orrick/i)
	expect(
		(await t.send(person, searchGalleries, { query: { cursor: 'x' } }))
			.status
	).toBe(400)
	expect((await search(person, '')).items).toHaveLength(4)
	expect(
		(await search(person, `%' or ''='`)).items.map(hit => hit.name)
	).not.toContain('Lorna Pethick')
})

test('pages of any size hold the same hits, and a shared entry comes from its own scheme', async () => {
	const casts = [
		await castOf(t, 'Abbey'),
		await castOf(t, 'Mill'),
		await castOf(t, 'Wharf')
	]
	const [abbey, , wharf] = casts
	const person = await personIn(...casts)
	await linkGalleries(t, wharf, abbey)
	for (const name of [
		'Dael Orick',
		'Dale Orrickson',
		'Dale Orick',
		'Dale Orrick'
	])
		for (const cast of casts) {
			const entry = await add(cast, { name })
			if (cast === wharf) await share(t, wharf.coordinator, entry, abbey)
		}

	const q = 'dale orrick'
	const { items } = await search(person, q)
	expect(items.map(hit => hit.source)).toEqual(Array(12).fill(null))
	for (const limit of [1, 2, 5])
		expect(
			await allOf(t, person, searchGalleries, { query: { q, limit } })
		).toEqual(items)
})

test('a name that grows many times longer when folded is saved and found', async () => {
	const shops = await castOf(t)
	const ligatures = step =>
		Array.from({ length: GALLERY_LIMITS.name }, (_, at) =>
			String.fromCharCode(0x3300 + ((at * step) % 88))
		).join('')
	const { id } = await add(shops, { name: ligatures(1), alias: ligatures(7) })
	expect(
		(await search(shops.member, ligatures(1).slice(0, 3))).items
	).toMatchObject([{ id }])
})

test('every scheme that could not be searched is named, and one that was left is not', async () => {
	const names = ['Closed', 'Left', 'Open', 'Rules', 'Suspended', 'Two-step']
	const casts = []
	for (const name of names) casts.push(await castOf(t, name))
	const [closed, left, , rules, suspended, twoStep] = casts
	const person = await newPerson(t)
	for (const cast of casts) {
		await enrol(t, cast.schemeId, person, 'authority')
		await add(cast)
	}
	const set = ({ schemeId }, values) =>
		t.db
			.updateTable('schemes')
			.set(values)
			.where('id', '=', schemeId)
			.execute()
	await set(closed, { closedAt: t.clock.now().toISOString() })
	await set(rules, { agreementVersion: 1 })
	await set(twoStep, { requireTwoStep: true })
	await editMembership(t, left.schemeId, person, { status: 'removed' })
	await editMembership(t, suspended.schemeId, person, { status: 'suspended' })

	const unsearched = [
		{ name: 'Closed', barrier: 'closed' },
		{ name: 'Rules', barrier: 'agreement' },
		{ name: 'Suspended', barrier: 'suspended' },
		{ name: 'Two-step', barrier: 'two_step' }
	]
	expect(await search(person, 'dale')).toMatchObject({
		items: [{ schemeName: 'Open' }],
		searched: 1,
		unsearched
	})
	expect(await search(person, 'nobody')).toMatchObject({
		items: [],
		unsearched
	})
})

test('a search is logged only where it showed entries, and what was typed is stored nowhere', async () => {
	const [shops, pubs, hotels] = [
		await castOf(t),
		await castOf(t),
		await castOf(t)
	]
	const person = await personIn(shops, pubs, hotels)
	const shown = await add(shops)
	await add(pubs, { name: 'Dale Orrock' })
	await add(hotels, { name: 'Lorna Pethick' })

	await search(person, 'dale orrick zzyzx', { limit: 1 })
	expect(await searchesIn(shops)).toEqual([
		{
			action: 'gallery.searched',
			actorId: person.id,
			detail: { entryIds: [shown.id] }
		}
	])
	expect(await searchesIn(pubs)).toEqual([])
	await search(person, 'dale orrick zzyzx')
	expect(await searchesIn(pubs)).toHaveLength(1)
	expect(await searchesIn(hotels)).toEqual([])
	const { rows } =
		await sql`select from activity where activity::text ~* 'zzyzx|orrick'`.execute(
			t.db
		)
	expect(rows).toEqual([])
})

test('a shared entry is found once, and its source learns of the search but not who made it', async () => {
	const [shops, pubs] = [await castOf(t, 'Shops'), await castOf(t, 'Pubs')]
	await linkGalleries(t, shops, pubs)
	const entry = await add(shops)
	await share(t, shops.coordinator, entry, pubs)

	expect((await search(pubs.member, 'dale')).items).toMatchObject([
		{ schemeId: pubs.schemeId, source: { name: 'Shops' }, createdBy: null }
	])
	expect(await searchesIn(pubs)).toMatchObject([{ actorId: pubs.member.id }])
	expect(await searchesIn(shops)).toMatchObject([
		{ action: 'gallery.searched_by_other', actorId: null }
	])
	expect(
		(await search(await personIn(shops, pubs), 'dale')).items
	).toMatchObject([{ schemeId: shops.schemeId, source: null }])
})

test('a device is told only of the saved entries that its owner may still see', async () => {
	const [shops, others] = [await castOf(t), await castOf(t)]
	const [kept, removed, foreign] = [
		await add(shops),
		await add(shops),
		await add(others)
	]
	const pending = await addEntry(t, shops.member, shops.schemeId)
	await t.call(shops.coordinator, removeEntry, removed)
	const entries = [
		kept,
		removed,
		foreign,
		pending,
		{ ...foreign, ...shops.params }
	].map(({ id, schemeId }) => ({ id, schemeId }))
	expect(
		await t.call(await personIn(shops), recheckEntries, {
			body: { entries }
		})
	).toEqual({
		items: [{ ...entries[0], photoIds: kept.photoIds }]
	})
})
