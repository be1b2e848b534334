import { expect, test } from 'vitest'

import {
	editEntry,
	listGallery,
	openEntry,
	removeEntry
} from '@crime-watch/contract/gallery'
import {
	recheckEntries,
	searchGalleries
} from '@crime-watch/contract/gallery-search'
import {
	listShares,
	withdrawShare
} from '@crime-watch/contract/gallery-sharing'
import { getIncident, listIncidents } from '@crime-watch/contract/incidents'
import { directLink, endLink } from '@crime-watch/contract/links'
import { londonDay, londonInstant, shift } from '@crime-watch/contract/london'
import { closeScheme, reopenScheme } from '@crime-watch/contract/schemes'

import { castOf } from '#test/cast'
import {
	A_BAN,
	addEntry,
	addIncident,
	linkGalleries,
	share
} from '#test/gallery'
import { startTestServer } from '#test/server'
import { openSocket } from '#test/socket'
import { canOpen, follow } from '#test/uploads'

const t = await startTestServer()

/** An entry whose last day is today, shared, opened and linked to an incident. */
async function shared() {
	const [from, to] = [await castOf(t, 'Shops'), await castOf(t, 'Pubs')]
	const linkId = await linkGalleries(t, from, to)
	const entry = await addEntry(t, from.coordinator, from.schemeId, {
		banEnd: londonDay(t.clock.now())
	})
	const params = await share(t, from.coordinator, entry, to)
	const there = { params: { ...to.params, entryId: entry.id } }
	const { cover } = await t.call(to.member, openEntry, there)
	const incident = await addIncident(t, to.member, to.schemeId, {
		galleryEntryId: entry.id
	})
	const turn = (cast, body) =>
		t.call(cast.coordinator, directLink, {
			params: { ...cast.params, linkId },
			body
		})
	const redate = banEnd =>
		t.call(from.coordinator, editEntry, {
			params,
			body: { ...A_BAN, photoIds: entry.photoIds, banEnd }
		})
	return {
		from,
		to,
		linkId,
		entry,
		params,
		there,
		cover,
		incident,
		turn,
		redate
	}
}

/** The routes by which a member of the receiving scheme can reach the entry. */
async function routesTo({ to, entry, there, cover, incident }) {
	const { member, params, schemeId } = to
	const any = async (route, input) =>
		(await t.call(member, route, input)).items.length > 0
	const routes = {
		list: await any(listGallery, { params }),
		search: await any(searchGalleries, { query: { q: 'dale' } }),
		recheck: await any(recheckEntries, {
			body: { entries: [{ id: entry.id, schemeId }] }
		}),
		detail: (await t.send(member, openEntry, there)).status === 200,
		photo: await canOpen(t, member, entry.photoIds[0]),
		issuedLink: (await follow(t, cover.thumbnailUrl)).statusCode === 200,
		incident:
			(await t.call(member, getIncident, incident)).galleryEntryId !==
			null,
		incidents: await any(listIncidents, {
			params,
			query: { galleryEntryId: entry.id }
		})
	}
	return Object.keys(routes).filter(name => routes[name])
}

const notified = ({ to, entry }) =>
	t.db
		.selectFrom('notifications')
		.select('text')
		.where('targetId', '=', entry.id)
		.where('userId', '=', to.member.id)
		.execute()

const switching = (side, choice) => [
	s => s.turn(s[side], { [choice]: false }),
	s => s.turn(s[side], { [choice]: true })
]
const unlinking = side => [
	s =>
		t.call(s[side].coordinator, endLink, {
			params: { ...s[side].params, linkId: s.linkId }
		}),
	s => linkGalleries(t, s.from, s.to)
]

/** Each way that a share ends, and what might be thought to undo it. */
const ENDINGS = {
	'it is withdrawn': [s => t.call(s.from.authority, withdrawShare, s)],
	'it is removed': [s => t.call(s.from.coordinator, removeEntry, s)],
	'its last day is moved into the past': [
		s => s.redate('2020-02-01'),
		s => s.redate(null)
	],
	'the source switches sharing off': switching('from', 'gallery'),
	'the recipient switches sharing off': switching('to', 'gallery'),
	'the source stops sending': switching('from', 'sends'),
	'the recipient stops receiving': switching('to', 'receives'),
	'the source ends the link': unlinking('from'),
	'the recipient ends the link': unlinking('to'),
	'the source closes': [
		({ from }) =>
			t.call(from.coordinator, closeScheme, {
				params: from.params,
				body: {}
			}),
		({ from }) =>
			t.call(from.coordinator, reopenScheme, { params: from.params })
	]
}

test.each(Object.entries(ENDINGS))(
	'a shared entry leaves by every route, for good, when %s',
	async (_, [end, undo]) => {
		const s = await shared()
		expect(await routesTo(s)).toHaveLength(8)
		expect(await notified(s)).toEqual([
			{ text: 'Gallery entry from a linked scheme' }
		])
		const socket = await openSocket(t, s.to.member)

		await end(s)
		expect(await routesTo(s)).toEqual([])
		expect(await notified(s)).toEqual([])
		await socket.settle()
		expect(socket.frames).toContainEqual({
			type: 'changed',
			schemeId: s.to.schemeId,
			topics: expect.arrayContaining(['gallery', 'incidents'])
		})
		await undo?.(s)
		expect(await routesTo(s)).toEqual([])
		const queued = await addIncident(t, s.to.member, s.to.schemeId, {
			galleryEntryId: s.entry.id
		})
		expect(queued.galleryEntryId).toBeNull()
	}
)

test('sharing again brings back no incident link, and the other direction’s switch ends nothing', async () => {
	const s = await shared()
	await s.turn(s.from, { receives: false })
	expect(await routesTo(s)).toHaveLength(8)
	await t.call(s.from.coordinator, withdrawShare, s)
	await share(t, s.from.coordinator, s.entry, s.to)
	expect(await routesTo(s)).toEqual([
		'list',
		'search',
		'recheck',
		'detail',
		'photo',
		'issuedLink'
	])
	expect(
		(await t.call(s.from.coordinator, listShares, s)).items
	).toMatchObject([{ ending: null }, { ending: 'withdrawn', opens: 1 }])
})

test('removing an entry erases why it was shared', async () => {
	const s = await shared()
	await t.call(s.from.coordinator, removeEntry, s)
	expect(
		await t.db
			.selectFrom('galleryShares')
			.select('reason')
			.where('entryId', '=', s.entry.id)
			.execute()
	).toEqual([{ reason: '' }])
})

test('it leaves at London’s midnight, before any job, and renewing the ban does not bring it back', async () => {
	const [early, late] = [await shared(), await shared()]
	const midnight = londonInstant(
		londonDay(shift(londonDay(t.clock.now()), { days: 1 }))
	)
	await t.advance({ seconds: (Date.parse(midnight) - +t.clock.now()) / 1000 })
	expect(await routesTo(early)).toEqual([])
	expect(
		(await t.call(early.from.coordinator, listShares, early)).items
	).toMatchObject([{ ending: 'expired' }])
	await early.redate(null)
	await t.operate('run-jobs', 'daily')
	await late.redate(null)
	for (const s of [early, late]) {
		expect(await routesTo(s)).toEqual([])
		expect(await notified(s)).toEqual([])
	}
})
