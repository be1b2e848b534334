import { expect, test } from 'vitest'

import { getAttachmentLink } from '@crime-watch/contract/attachments'
import {
	approveEntry,
	createEntry,
	editEntry,
	listGallery,
	listGalleryVenues,
	openEntry,
	removeEntry
} from '@crime-watch/contract/gallery'
import { searchGalleries } from '@crime-watch/contract/gallery-search'
import {
	listShares,
	shareEntry,
	withdrawShare
} from '@crime-watch/contract/gallery-sharing'
import { getIncident, listIncidents } from '@crime-watch/contract/incidents'
import { directLink } from '@crime-watch/contract/links'
import { createPost } from '@crime-watch/contract/posts'
import { listActivity } from '@crime-watch/contract/reports'
import { editScheme } from '@crime-watch/contract/schemes'

import { castOf, editMembership, enrol, newPerson } from '#test/cast'
import {
	A_BAN,
	addEntry,
	addIncident,
	linkGalleries,
	share
} from '#test/gallery'
import { linkSchemes } from '#test/links'
import { startTestServer } from '#test/server'
import { aPhoto, canOpen, follow, upload } from '#test/uploads'

const t = await startTestServer()

const tryShare = async (who, { params }, schemeIds, reason = 'Seen nearby.') =>
	(await t.send(who, shareEntry, { params, body: { schemeIds, reason } }))
		.status
const listed = async ({ member, params }, query = {}) =>
	(await t.call(member, listGallery, { params, query })).items
const peopleOf = ({ coordinator, authority, member }) =>
	new RegExp([coordinator.id, authority.id, member.id].join('|'))

async function shared() {
	const [from, to] = [await castOf(t, 'Shops'), await castOf(t, 'Pubs')]
	await linkGalleries(t, from, to)
	const photo = await upload(
		t,
		from.authority,
		from.schemeId,
		await aPhoto('Taken by Arun.jpg')
	)
	const entry = await addEntry(t, from.authority, from.schemeId, {
		photoIds: [photo.id]
	})
	const params = await share(t, from.coordinator, entry, to)
	return {
		from,
		to,
		entry,
		params,
		there: { params: { ...params, ...to.params } }
	}
}

test('sharing is off until both Coordinators switch it on, and follows the link’s direction', async () => {
	const [from, to, stranger] = [
		await castOf(t),
		await castOf(t),
		await castOf(t)
	]
	const linkId = await linkSchemes(t, from, to)
	const entry = await addEntry(t, from.coordinator, from.schemeId)
	const turn = async (cast, body, who = cast.coordinator) =>
		(
			await t.send(who, directLink, {
				params: { ...cast.params, linkId },
				body
			})
		).status
	const attempt = (ids = [to.schemeId]) =>
		tryShare(from.coordinator, entry, ids)

	expect(await attempt()).toBe(409)
	await turn(from, { gallery: true })
	expect(await turn(to, { gallery: true }, to.authority)).toBe(403)
	expect(await attempt()).toBe(409)
	await turn(to, { gallery: true, receives: false })
	expect(await attempt()).toBe(409)
	await turn(to, { receives: true })
	for (const id of ['all', stranger.schemeId, from.schemeId])
		expect(await attempt([to.schemeId, id])).toBe(409)
	expect(await listed(to)).toEqual([])
	expect(
		(await t.call(from.coordinator, listShares, entry)).offered
	).toMatchObject([{ id: to.schemeId }])
	expect(await attempt()).toBeLessThan(300)
	expect(await attempt()).toBe(409)
	expect(await listed(to)).toHaveLength(1)
})

test('only an approver shares, only an active entry, and only with a reason', async () => {
	const [from, to] = [await castOf(t), await castOf(t)]
	await linkGalleries(t, from, to)
	const { coordinator, authority, member, schemeId, params } = from
	const ids = [to.schemeId]
	const entry = await addEntry(t, coordinator, schemeId)
	expect(await tryShare(member, entry, ids)).toBe(403)
	expect((await t.send(member, listShares, entry)).status).toBe(403)
	expect(await tryShare(coordinator, entry, ids, ' ')).toBe(400)
	expect(await tryShare(coordinator, entry, [])).toBe(400)
	expect(
		await tryShare(coordinator, await addEntry(t, member, schemeId), ids)
	).toBe(409)
	expect(
		await tryShare(
			coordinator,
			await addEntry(t, coordinator, schemeId, { banEnd: '2020-02-01' }),
			ids
		)
	).toBe(409)
	await t.call(coordinator, editScheme, {
		params,
		body: { advisersOnly: true }
	})
	expect(await tryShare(authority, entry, ids)).toBe(403)
	expect(await listed(to)).toEqual([])
})

test('a recipient sees the entry and its source’s name, and nothing else of the source', async () => {
	const { from, to, entry, there } = await shared()
	const unshared = await addEntry(t, from.coordinator, from.schemeId, {
		venues: ['The Ship']
	})
	const incident = await addIncident(t, from.member, from.schemeId, {
		galleryEntryId: entry.id
	})
	const { coordinator, params } = to

	const opened = await t.call(coordinator, openEntry, there)
	expect(opened).toMatchObject({
		...A_BAN,
		schemeId: to.schemeId,
		source: { id: from.schemeId, name: 'Shops' },
		author: null,
		approver: null
	})
	const file = await follow(t, opened.cover.thumbnailUrl)
	const told = JSON.stringify([
		opened,
		file.headers,
		await listed(to),
		await t.call(coordinator, searchGalleries, { query: { q: 'dale' } }),
		await t.call(coordinator, listActivity, {
			params,
			query: { type: 'gallery' }
		})
	])
	expect(file.statusCode).toBe(200)
	expect(told).not.toMatch(peopleOf(from))
	expect(told).not.toMatch(/by Arun|near the wharf/)
	expect(told).not.toContain(unshared.id)

	expect(
		(
			await t.call(coordinator, listIncidents, {
				params,
				query: { galleryEntryId: entry.id }
			})
		).items
	).toEqual([])
	expect(
		(
			await t.send(coordinator, getIncident, {
				params: { ...incident.params, ...params }
			})
		).status
	).toBe(404)
	expect((await t.send(coordinator, openEntry, entry)).status).toBe(403)
	expect(await canOpen(t, coordinator, unshared.photoIds[0])).toBe(false)
	expect(
		(await t.call(coordinator, listGalleryVenues, { params })).items
	).toEqual([])
	expect(await listed(to, { venue: 'Our own bar' })).toEqual([])
})

test('a recipient cannot change it, pass it on or reuse its photo', async () => {
	const { to, entry, there } = await shared()
	const third = await castOf(t)
	await linkGalleries(t, to, third)
	const { coordinator, params } = to
	const status = async (route, input) =>
		(await t.send(coordinator, route, input)).status
	expect([
		await tryShare(coordinator, there, [third.schemeId]),
		await status(editEntry, { ...there, body: A_BAN }),
		await status(approveEntry, { ...there, body: {} }),
		await status(removeEntry, there),
		await status(listShares, there),
		await status(withdrawShare, there)
	]).toEqual(Array(6).fill(403))
	const { photoIds } = entry
	expect(
		await status(createEntry, { params, body: { ...A_BAN, photoIds } })
	).toBe(404)
	expect(
		await status(createPost, {
			params,
			body: {
				title: 'Look',
				body: 'Him.',
				audience: 'linked',
				attachmentIds: photoIds
			}
		})
	).toBe(404)
	expect(await listed(third)).toEqual([])
	expect(await canOpen(t, third.coordinator, photoIds[0])).toBe(false)
})

test('being in the receiving scheme gives no hold on it through a third, and none once suspended', async () => {
	const { to, entry } = await shared()
	const third = await castOf(t)
	const both = await enrol(t, to.schemeId, await newPerson(t))
	await enrol(t, third.schemeId, both, 'coordinator')
	expect(
		(
			await t.send(both, openEntry, {
				params: { ...third.params, entryId: entry.id }
			})
		).status
	).toBe(404)
	await expect(
		addIncident(t, both, third.schemeId, { galleryEntryId: entry.id })
	).rejects.toThrow()

	const { url } = await t.call(both, getAttachmentLink, {
		params: { attachmentId: entry.photoIds[0] }
	})
	await editMembership(t, to.schemeId, both, { status: 'suspended' })
	expect((await follow(t, url)).statusCode).toBe(404)
})

test('the source sees why it was shared and how often it was opened, but not by whom or their incidents', async () => {
	const { from, to, entry, there } = await shared()
	for (const who of [to.member, to.member, to.authority])
		await t.call(who, openEntry, there)
	await t.call(from.member, openEntry, entry)
	await addIncident(t, to.member, to.schemeId, { galleryEntryId: entry.id })
	const { authority, params } = from

	const sharing = await t.call(authority, listShares, entry)
	expect(sharing).toMatchObject({
		offered: [],
		items: [
			{
				scheme: { name: 'Pubs' },
				reason: 'Seen near the wharf.',
				sharedBy: { id: from.coordinator.id },
				opens: 2,
				ending: null
			}
		]
	})
	expect(
		JSON.stringify([
			sharing,
			await t.call(authority, listActivity, { params })
		])
	).not.toMatch(peopleOf(to))
	expect(
		(
			await t.call(authority, listIncidents, {
				params,
				query: { galleryEntryId: entry.id }
			})
		).items
	).toEqual([])
})

test('a correction reaches the recipient, and a photo taken out goes', async () => {
	const { from, to, entry } = await shared()
	await t.call(from.coordinator, editEntry, {
		params: entry.params,
		body: { ...A_BAN, name: 'Dale Orrock' }
	})
	expect(await listed(to)).toMatchObject([
		{ name: 'Dale Orrock', cover: null }
	])
	expect(await canOpen(t, to.member, entry.photoIds[0])).toBe(false)
})
