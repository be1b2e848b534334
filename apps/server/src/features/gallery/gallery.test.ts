import { expect, test } from 'vitest'

import { exportMyData } from '@crime-watch/contract/erasure'
import {
	approveEntry,
	createEntry,
	editEntry,
	listGallery,
	listGalleryVenues,
	openEntry,
	removeEntry
} from '@crime-watch/contract/gallery'
import { listMySchemes } from '@crime-watch/contract/my-schemes'
import { createPremises, editPremises } from '@crime-watch/contract/premises'
import { editScheme } from '@crime-watch/contract/schemes'

import { scopeOf } from '#access/standing'
import { castOf, editMembership, enrol, newPerson } from '#test/cast'
import { A_BAN, addEntry } from '#test/gallery'
import { startTestServer } from '#test/server'
import { openSocket } from '#test/socket'
import { canOpen, follow, isStored, upload } from '#test/uploads'

import { pendingApprovals, visibleEntries } from './index.ts'

const t = await startTestServer()

const names = async (who, params, query = {}) =>
	(await t.call(who, listGallery, { params, query })).items.map(
		entry => entry.name
	)
const waiting = async who =>
	(await t.call(who, listMySchemes)).items[0].counts.gallery
const told = async (who, targetId) =>
	(
		await t.db
			.selectFrom('notifications')
			.select('text')
			.where('userId', '=', who.id)
			.where('targetId', '=', targetId)
			.execute()
	).map(row => row.text)

/** Everything that a person can learn of an entry, by each route. */
async function sightOf(who, entry) {
	const params = { schemeId: entry.schemeId }
	return {
		listed: (await names(who, params)).includes(entry.name),
		filtered:
			(await names(who, params, { status: entry.status, q: 'dale' }))
				.length > 0,
		venue:
			(await t.call(who, listGalleryVenues, { params })).items.length > 0,
		opened:
			(await t.send(who, openEntry, { params: entry.params })).status ===
			200,
		photo: await canOpen(t, who, entry.photoIds[0])
	}
}
const all = seen => ({
	listed: seen,
	filtered: seen,
	venue: seen,
	opened: seen,
	photo: seen
})

test('acceptance 6: a Member’s entry is hidden from other members until a Coordinator approves it', async () => {
	const { schemeId, coordinator, authority, member } = await castOf(t)
	const other = await enrol(t, schemeId, await newPerson(t))
	const [outside, inside] = [
		await openSocket(t, other),
		await openSocket(t, authority)
	]
	const entry = await addEntry(t, member, schemeId, { venues: ['The Ship'] })
	expect(entry).toMatchObject({ status: 'pending', approvedBy: null })

	for (const who of [member, authority, coordinator])
		expect(await sightOf(who, entry)).toEqual(all(true))
	expect(await sightOf(other, entry)).toEqual(all(false))
	const everyone = [coordinator, authority, member, other]
	expect(await Promise.all(everyone.map(waiting))).toEqual([1, 1, 0, 0])
	expect(await told(coordinator, entry.id)).toEqual([
		'Gallery entry to approve'
	])
	expect(await told(other, entry.id)).toEqual([])
	await inside.next('badge.update')
	await outside.settle()
	expect(outside.frames).toEqual([])

	const approved = await t.call(coordinator, approveEntry, {
		params: entry.params
	})
	expect(approved).toMatchObject({
		status: 'active',
		approvedBy: coordinator.id
	})
	expect((await outside.next('changed')).topics).toContain('gallery')
	expect(await sightOf(other, { ...entry, ...approved })).toEqual(all(true))
	expect(await Promise.all(everyone.map(waiting))).toEqual([0, 0, 0, 0])
	expect(await Promise.all(everyone.map(who => told(who, entry.id)))).toEqual(
		[
			[],
			['New gallery entry'],
			['Your gallery entry was approved'],
			['New gallery entry']
		]
	)
})

test('a Member changes only their own pending entry, and never approves it', async () => {
	const { params, schemeId, authority, member } = await castOf(t)
	const other = await enrol(t, schemeId, await newPerson(t), 'member', [])
	const entry = await addEntry(t, member, schemeId)
	const tries = async who => [
		(await t.send(who, approveEntry, entry)).status,
		(await t.send(who, editEntry, { ...entry, body: A_BAN })).status
	]
	expect(await tries(member)).toEqual([403, 200])
	expect(await tries(other)).toEqual([403, 404])
	expect((await t.send(other, removeEntry, entry)).status).toBe(404)
	expect(
		(await t.send(other, createEntry, { params, body: A_BAN })).status
	).toBe(403)

	expect(await tries(authority)).toEqual([200, 200])
	expect(await tries(member)).toEqual([403, 403])
	expect((await t.send(member, removeEntry, entry)).status).toBe(403)
	expect((await t.send(authority, approveEntry, entry)).status).toBe(409)
})

test('a request cannot approve itself by naming a status', async () => {
	const { schemeId, coordinator, member } = await castOf(t)
	expect(
		await addEntry(t, member, schemeId, {
			status: 'active',
			approvedBy: coordinator.id
		})
	).toMatchObject({ status: 'pending', approvedBy: null })
})

test('under advisers only, an Authority’s entry waits for a Coordinator', async () => {
	const { params, schemeId, coordinator, authority, member } = await castOf(t)
	expect((await addEntry(t, authority, schemeId)).status).toBe('active')
	await t.call(coordinator, editScheme, {
		params,
		body: { advisersOnly: true }
	})
	const own = await addEntry(t, authority, schemeId)
	const another = await addEntry(t, member, schemeId)
	expect(own.status).toBe('pending')
	expect((await t.send(authority, approveEntry, own)).status).toBe(403)
	expect((await t.send(authority, openEntry, another)).status).toBe(404)
	expect([await waiting(authority), await waiting(coordinator)]).toEqual([
		0, 2
	])
	expect((await t.call(coordinator, approveEntry, own)).status).toBe('active')
})

test('an approval of words that have since changed is refused', async () => {
	const { schemeId, coordinator, member } = await castOf(t)
	const { params, version } = await addEntry(t, member, schemeId)
	await t.call(member, editEntry, {
		params,
		body: { ...A_BAN, name: 'Someone Else' }
	})
	for (const [route, body] of [
		[approveEntry, { version }],
		[editEntry, { ...A_BAN, version }]
	])
		expect(
			(await t.send(coordinator, route, { params, body })).error.code
		).toBe('edited_elsewhere')
})

test.each([
	['an end before its start', { banEnd: '2019-12-31' }, 'banEnd'],
	['a person of interest with no end', { kind: 'interest' }, 'banEnd'],
	[
		'a person of interest with a venue',
		{ kind: 'interest', banEnd: '2099-01-01', venues: ['The Ship'] },
		'venues'
	],
	['a day that does not exist', { banStart: '2027-02-30' }, 'banStart'],
	['no reason', { reason: ' ' }, 'reason']
])('%s is refused at that field', async (_, fields, field) => {
	const { params, schemeId, coordinator } = await castOf(t)
	const entry = await addEntry(t, coordinator, schemeId)
	const body = { ...A_BAN, ...fields }
	for (const { status, error } of [
		await t.send(coordinator, createEntry, { params, body }),
		await t.send(coordinator, editEntry, { ...entry, body })
	])
		expect([status, Object.keys(error.fields)]).toEqual([400, [field]])
})

test('members are told when a new last day puts an entry back in force, and not of other edits', async () => {
	const { schemeId, coordinator, member } = await castOf(t)
	const entry = await addEntry(t, coordinator, schemeId, {
		banEnd: '2020-06-30'
	})
	const endOn = banEnd =>
		t.call(coordinator, editEntry, { ...entry, body: { ...A_BAN, banEnd } })

	await endOn('2021-06-30')
	expect(await told(member, entry.id)).toEqual([])
	await endOn('2099-06-30')
	expect(await told(member, entry.id)).toEqual(['New gallery entry'])
})

test('only photos can be added, and an edit erases those left out', async () => {
	const { schemeId, coordinator } = await castOf(t)
	const entry = await addEntry(t, coordinator, schemeId)
	const pdf = await upload(t, coordinator, schemeId)
	const edit = photoIds =>
		t.send(coordinator, editEntry, {
			...entry,
			body: { ...A_BAN, photoIds }
		})
	expect((await edit([pdf.id])).error.fields).toHaveProperty('photoIds')
	expect(await isStored(t, entry.photoIds[0])).toBe(true)
	expect((await edit([])).body.cover).toBeNull()
	expect(await isStored(t, entry.photoIds[0])).toBe(false)
})

test('the venue filter finds bans that name it and bans from everywhere', async () => {
	const { params, schemeId, coordinator, member } = await castOf(t)
	await t.call(coordinator, createPremises, {
		params,
		body: { name: 'Café Noor' }
	})
	for (const fields of [
		{ name: 'Ann', venues: ['cafe noor', 'The "Ship", Quay'] },
		{ name: 'Ben', venues: ['Bus station'], alias: 'O’Hare 100%' },
		{ name: 'Cal' },
		{ name: 'Dee', kind: 'interest', banEnd: '2099-01-01' }
	])
		await addEntry(t, coordinator, schemeId, fields)
	expect(await names(member, params, { venue: 'Café Noor' })).toEqual([
		'Cal',
		'Ann'
	])
	expect(await names(member, params, { q: "o'hare" })).toEqual(['Ben'])
	expect(await names(member, params, { q: '%' })).toEqual(['Ben'])
	expect((await t.call(member, listGalleryVenues, { params })).items).toEqual(
		['Bus station', 'Café Noor', 'The "Ship", Quay']
	)
})

test('a ban follows a premises to its new name, in that scheme alone', async () => {
	const { params, schemeId, coordinator, member } = await castOf(t)
	const elsewhere = await castOf(t)
	const venues = ['the ship', 'Bus station']
	const { id: premisesId } = await t.call(coordinator, createPremises, {
		params,
		body: { name: 'The Ship' }
	})
	const ours = await addEntry(t, coordinator, schemeId, { venues })
	const theirs = await addEntry(
		t,
		elsewhere.coordinator,
		elsewhere.schemeId,
		{ venues }
	)

	await t.call(coordinator, editPremises, {
		params: { ...params, premisesId },
		body: { name: 'The Anchor' }
	})

	expect(await names(member, params, { venue: 'The Anchor' })).toEqual([
		ours.name
	])
	expect((await t.call(member, openEntry, ours)).venues).toEqual([
		'The Anchor',
		'Bus station'
	])
	expect((await t.call(elsewhere.member, openEntry, theirs)).venues).toEqual(
		venues
	)
})

test('removing an entry erases its words and photos at once', async () => {
	const { params, schemeId, coordinator, member } = await castOf(t)
	const entry = await addEntry(t, coordinator, schemeId, {
		alias: 'Dale O',
		venues: ['Orrick Arms']
	})
	const [{ cover }] = (await t.call(member, listGallery, { params })).items
	expect((await follow(t, cover.thumbnailUrl)).statusCode).toBe(200)
	await t.call(coordinator, removeEntry, entry)

	expect((await follow(t, cover.thumbnailUrl)).statusCode).toBe(404)
	expect(await isStored(t, cover.id)).toBe(false)
	expect(await sightOf(coordinator, { ...entry, status: 'removed' })).toEqual(
		all(false)
	)
	expect(await told(member, entry.id)).toEqual([])
	const kept = await t.db
		.selectFrom('galleryEntries')
		.selectAll()
		.where('id', '=', entry.id)
		.execute()
	expect(JSON.stringify(kept)).not.toMatch(/dale|orrick|threatened/i)
})

test('a removed member’s photo links stop at once', async () => {
	const { params, schemeId, coordinator, member } = await castOf(t)
	await addEntry(t, coordinator, schemeId)
	const [{ cover }] = (await t.call(member, listGallery, { params })).items
	await editMembership(t, schemeId, member, { status: 'removed' })
	expect((await follow(t, cover.thumbnailUrl)).statusCode).toBe(404)
})

test('each opening is logged once, and no row or download names the person', async () => {
	const { schemeId, coordinator, member } = await castOf(t)
	const entry = await addEntry(t, coordinator, schemeId)
	await t.call(member, openEntry, entry)
	await t.call(member, openEntry, entry)
	await t.call(coordinator, openEntry, entry)
	await t.advance({ minutes: 6 })
	await t.call(member, openEntry, entry)
	const rows = await t.db
		.selectFrom('activity')
		.selectAll()
		.where('targetId', '=', entry.id)
		.orderBy('id')
		.execute()
	expect(rows.map(row => [row.action, row.actorId])).toEqual([
		['gallery.added', coordinator.id],
		['gallery.opened', member.id],
		['gallery.opened', coordinator.id],
		['gallery.opened', member.id]
	])
	const download = JSON.stringify(await t.call(coordinator, exportMyData))
	expect(download).toContain(entry.id)
	expect(JSON.stringify(rows) + download).not.toContain('Orrick')
})

test('over several schemes, each scheme’s own standing decides', async () => {
	const [shops, pubs] = [await castOf(t), await castOf(t)]
	await enrol(t, pubs.schemeId, shops.authority, 'member')
	const [mine, , active] = [
		await addEntry(t, shops.member, shops.schemeId),
		await addEntry(t, pubs.member, pubs.schemeId),
		await addEntry(t, pubs.coordinator, pubs.schemeId)
	]
	const scope = scopeOf(shops.authority.id, t.clock.now().toISOString())
	const idsOf = async query =>
		(await query(t.db, scope).orderBy('id').execute()).map(row => row.id)
	expect(await idsOf(visibleEntries)).toEqual([mine.id, active.id])
	expect(await idsOf(pendingApprovals)).toEqual([mine.id])
})
