import { expect, test } from 'vitest'

import {
	approveEntry,
	editEntry,
	listGallery,
	openEntry
} from '@crime-watch/contract/gallery'
import { londonDay, londonInstant, shift } from '@crime-watch/contract/london'

import { castOf } from '#test/cast'
import { A_BAN, addEntry } from '#test/gallery'
import { startTestServer } from '#test/server'
import { isStored } from '#test/uploads'

const t = await startTestServer()

const dayFromToday = days =>
	shift(londonDay(t.clock.now()), { days }).slice(0, 10)
const advanceTo = instant =>
	t.advance({ seconds: (Date.parse(instant) - +t.clock.now()) / 1000 })
const stored = async ({ id }) =>
	(
		await t.db
			.selectFrom('galleryEntries')
			.select('status')
			.where('id', '=', id)
			.executeTakeFirstOrThrow()
	).status
const under = async (status, who, params) =>
	(await t.call(who, listGallery, { params, query: { status } })).items.map(
		entry => entry.id
	)
const byTheJob = async ({ id }) =>
	(
		await t.db
			.selectFrom('activity')
			.select('action')
			.where('targetId', '=', id)
			.where('actorKind', '=', 'job')
			.orderBy('id')
			.execute()
	).map(row => row.action)

test('acceptance 7: a ban that ended yesterday is expired by the daily job, and never shows as active before it', async () => {
	const { params, schemeId, coordinator, member } = await castOf(t)
	const add = banEnd => addEntry(t, coordinator, schemeId, { banEnd })
	const over = await add(dayFromToday(-1))
	const lastDay = await add(dayFromToday(0))
	const endless = await add(null)
	const expectFilters = async () => {
		expect(await under('expired', member, params)).toEqual([over.id])
		expect(await under('active', member, params)).toEqual([
			endless.id,
			lastDay.id
		])
		expect((await t.call(member, openEntry, over)).status).toBe('expired')
	}
	await expectFilters()

	await t.operate('run-jobs', 'daily')
	await t.operate('run-jobs', 'daily')
	await expectFilters()
	expect(await Promise.all([over, lastDay, endless].map(stored))).toEqual([
		'expired',
		'active',
		'active'
	])
	expect(await byTheJob(over)).toEqual(['gallery.expired'])
})

test('photos go 30 days after expiry, and a new last day brings an entry back', async () => {
	const { schemeId, coordinator } = await castOf(t)
	const add = days =>
		addEntry(t, coordinator, schemeId, { banEnd: dayFromToday(days) })
	const [due, nearly, renewed] = [
		await add(-31),
		await add(-30),
		await add(-30)
	]
	const kept = entry => isStored(t, entry.photoIds[0])
	await t.operate('run-jobs', 'daily')
	expect([await kept(due), await kept(nearly)]).toEqual([false, true])
	expect(await t.call(coordinator, openEntry, due)).toMatchObject({
		name: A_BAN.name,
		photos: [],
		cover: null
	})

	const { status } = await t.call(coordinator, editEntry, {
		params: renewed.params,
		body: { ...A_BAN, photoIds: renewed.photoIds, banEnd: dayFromToday(9) }
	})
	expect(status).toBe('active')
	await t.advance({ days: 1 })
	await t.operate('run-jobs', 'daily')
	expect([await kept(nearly), await kept(renewed)]).toEqual([false, true])
	expect(await byTheJob(due)).toEqual([
		'gallery.expired',
		'gallery.photos_deleted'
	])
})

test('an entry that nobody approves is erased after 30 days', async () => {
	const { params, schemeId, coordinator, member } = await castOf(t)
	const [ignored, approved] = [
		await addEntry(t, member, schemeId),
		await addEntry(t, member, schemeId)
	]
	await t.advance({ days: 29, hours: 23 })
	await t.operate('run-jobs', 'daily')
	expect(await under('pending', member, params)).toHaveLength(2)
	await t.call(coordinator, approveEntry, approved)

	await t.advance({ hours: 1 })
	await t.operate('run-jobs', 'daily')
	expect(await under(undefined, member, params)).toEqual([approved.id])
	expect(await isStored(t, ignored.photoIds[0])).toBe(false)
	expect(await byTheJob(ignored)).toEqual(['gallery.lapsed'])
})

test('in summer a ban ends at London’s midnight, an hour before UTC’s, and the scheduled job follows', async () => {
	const year = t.clock.now().getUTCFullYear() + 1
	await advanceTo(londonInstant(`${year}-07-01`, '23:50'))
	const { schemeId, coordinator } = await castOf(t)
	const entry = await addEntry(t, coordinator, schemeId, {
		banEnd: `${year}-07-01`
	})
	await t.drain()
	expect([entry.status, await stored(entry)]).toEqual(['active', 'active'])

	await advanceTo(`${year}-07-01T23:06:00Z`)
	expect((await t.call(coordinator, openEntry, entry)).status).toBe('expired')
	await t.drain()
	expect(await stored(entry)).toBe('expired')
})
