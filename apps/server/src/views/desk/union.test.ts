import * as fc from 'fast-check'
import { expect, test } from 'vitest'

import {
	acceptAgreement,
	publishAgreement
} from '@crime-watch/contract/agreements'
import { getAreaReport } from '@crime-watch/contract/area-report'
import { listThreads } from '@crime-watch/contract/chat'
import { listMyIncidents, listMyPremises } from '@crime-watch/contract/desk'
import { listGallery } from '@crime-watch/contract/gallery'
import { searchGalleries } from '@crime-watch/contract/gallery-search'
import { listHandoverRequests } from '@crime-watch/contract/handovers'
import { listWaitingClaims } from '@crime-watch/contract/holdings'
import { listIncidents } from '@crime-watch/contract/incidents'
import { listJoinRequests } from '@crime-watch/contract/joining'
import { askToLink, endLink, listLinks } from '@crime-watch/contract/links'
import { listMeetings, listMyMeetings } from '@crime-watch/contract/meetings'
import { listMySchemes } from '@crime-watch/contract/my-schemes'
import { listNeeds, needKind } from '@crime-watch/contract/needs'
import { may } from '@crime-watch/contract/policy'
import { createPost, listAlerts, listPosts } from '@crime-watch/contract/posts'
import { listPremises } from '@crime-watch/contract/premises'
import { PERMISSIONS } from '@crime-watch/contract/roles'
import { listVotes } from '@crime-watch/contract/votes'

import { editMembership, enrol, newPerson } from '#test/cast'
import { say, startChat } from '#test/chat'
import { addMeeting, addVote, allOf, busyScheme } from '#test/desk'
import { addEntry, linkGalleries, share } from '#test/gallery'
import { linkSchemes } from '#test/links'
import { startTestServer } from '#test/server'

const t = await startTestServer()

/** Three schemes in a ring. The first has rules, and in the second Authorities only advise. */
const schemes = []
for (const name of ['Abbey Shops', 'Mill Pubs', 'Wharf Hotels']) {
	const cast = await busyScheme(t, name)
	schemes.push({
		...cast,
		ban: await addEntry(t, cast.coordinator, cast.schemeId)
	})
}
const [ruled, advised] = schemes
const accept = who =>
	t.call(who, acceptAgreement, { params: ruled.params, body: { version: 1 } })
await t.call(ruled.coordinator, publishAgreement, {
	params: ruled.params,
	body: { text: 'Keep it within the scheme.' }
})
await t.db
	.updateTable('schemes')
	.set({ advisersOnly: true })
	.where('id', '=', advised.schemeId)
	.execute()

const place = fc.record({
	role: fc.constantFrom('coordinator', 'authority', 'member'),
	permissions: fc.subarray([...PERMISSIONS]),
	state: fc.constantFrom(
		'active',
		'active',
		'active',
		'suspended',
		'removed',
		'stranger'
	),
	link: fc.constantFrom('none', 'asked', 'posts', 'gallery')
})

async function arrange(places, accepts) {
	// A scheme may ask to link only so often in a day. This also leaves past meetings and closed votes behind.
	await t.advance({ days: 1, minutes: 1 })
	const viewer = await newPerson(t)
	const links = []
	for (const [at, { role, permissions, state, link }] of places.entries()) {
		const here = schemes[at]
		const next = schemes[(at + 1) % schemes.length]
		const { schemeId, params, coordinator } = here
		await addMeeting(t, here, 30, 31)
		await addVote(t, here)
		const linkId = await {
			none: async () => null,
			asked: async () =>
				(
					await t.call(coordinator, askToLink, {
						params,
						body: { slug: next.scheme.slug }
					})
				).id,
			posts: () => linkSchemes(t, here, next),
			gallery: () => linkGalleries(t, here, next)
		}[link]()
		if (linkId)
			links.push(() =>
				t.call(coordinator, endLink, { params: { schemeId, linkId } })
			)
		if (link === 'gallery') await share(t, coordinator, here.ban, next)
		if (link === 'posts')
			await t.call(coordinator, createPost, {
				params,
				body: {
					title: 'Radio check',
					body: 'At ten.',
					audience: 'linked'
				}
			})
		if (state === 'stranger') continue

		await enrol(
			t,
			schemeId,
			viewer,
			role,
			role === 'coordinator' ? undefined : permissions
		)
		if (here === ruled && accepts) await accept(viewer)
		if (here !== ruled || accepts)
			await say(
				t,
				coordinator,
				await startChat(t, schemeId, 'direct', coordinator, viewer),
				'Hello'
			)
		if (state !== 'active')
			await editMembership(t, schemeId, viewer, { status: state })
	}
	await t.drain()
	return { viewer, unlink: () => Promise.all(links.map(end => end())) }
}

const idsOf = (items: { id: string }[]) =>
	[...new Set(items.map(({ id }) => id))].sort()

/** What one scheme's own screens would ask of the viewer. */
async function needsIn(viewer, schemeId) {
	const params = { schemeId }
	const mine = (await allOf(t, viewer, listMySchemes)).find(
		({ scheme }) => scheme.id === schemeId
	)
	const can = ability =>
		!!mine && may({ ...mine.scheme, ...mine.membership }, ability)
	const own = async (route, wanted = _ => true) =>
		(await allOf(t, viewer, route, { params, query: params })).filter(
			wanted
		)
	const waiting = {
		rules: mine?.barrier === 'agreement' ? [{ id: schemeId }] : [],
		gallery: await own(
			listGallery,
			({ status }) => status === 'pending' && can('approveGallery')
		),
		join: await own(listJoinRequests),
		handover: await own(listHandoverRequests),
		link: await own(listLinks, ({ status }) => status === 'incoming'),
		claim: await own(listWaitingClaims),
		vote: await own(listVotes, vote => vote.awaitsBallot),
		meeting: await own(listMeetings, meeting => meeting.awaitsAnswer),
		chat: await own(listThreads, thread => thread.unread > 0),
		incident: await own(
			listIncidents,
			({ status }) => status === 'open' && can('manageIncidents')
		)
	}
	return Object.entries(waiting).flatMap(([kind, items]) =>
		items.map(({ id }) => `${kind} ${schemeId} ${id}`)
	)
}

const VIEWS = [
	[listMyIncidents, listIncidents],
	[listMyPremises, listPremises],
	[listMyMeetings, listMeetings, { when: 'upcoming' }],
	[listAlerts, listPosts],
	[searchGalleries, listGallery]
]

const kindsSeen = new Set()

async function expectUnion(viewer) {
	const inEach = async read => (await Promise.all(schemes.map(read))).flat()
	for (const [across, single, query] of VIEWS) {
		const union = await inEach(({ params }) =>
			allOf(t, viewer, single, { params, query })
		)
		const shown = await allOf(t, viewer, across, { query: { limit: 2 } })
		expect(shown.map(({ id }) => id).sort(), across.path).toEqual(
			idsOf(union)
		)
	}

	const { totals } = await t.call(viewer, getAreaReport, {
		query: { to: '2020-12-31' }
	})
	const incidents = await inEach(({ params }) =>
		allOf(t, viewer, listIncidents, { params })
	)
	expect(totals).toMatchObject({
		incidents: incidents.length,
		// Each scheme has one of each. A ban that it is shown over a link is not its own.
		activeBans: incidents.length
	})

	const needs = await allOf(t, viewer, listNeeds, { query: { limit: 7 } })
	expect(
		needs
			.map(({ kind, schemeId, item }) => `${kind} ${schemeId} ${item.id}`)
			.sort()
	).toEqual(
		(await inEach(({ schemeId }) => needsIn(viewer, schemeId))).sort()
	)
	const { counts } = await t.call(viewer, listNeeds)
	for (const kind of needKind.options)
		expect(counts[kind], kind).toBe(
			needs.filter(need => need.kind === kind).length
		)
	for (const { kind } of needs) kindsSeen.add(kind)
}

test(
	'every view across schemes is the union of what each scheme shows',
	{ timeout: 180_000 },
	async () => {
		await fc.assert(
			fc.asyncProperty(
				fc.tuple(place, place, place),
				fc.boolean(),
				async (places, accepts) => {
					const { viewer, unlink } = await arrange(places, accepts)
					try {
						await expectUnion(viewer)
					} finally {
						await unlink()
					}
				}
			),
			{ seed: 2027, numRuns: 20, endOnFailure: true }
		)
		expect(kindsSeen).toEqual(new Set(needKind.options))
	}
)

test.each(['suspended', 'removed'] as const)(
	'once someone is %s, that scheme’s rows leave every view, and the others’ stay',
	async status => {
		const held = { role: 'coordinator', state: 'active', link: 'none' }
		const { viewer } = await arrange([held, held, held], true)
		for (const { coordinator, params } of schemes)
			await t.call(coordinator, createPost, {
				params,
				body: { title: 'Radio check', body: 'At ten.' }
			})
		async function expectRowsFrom(casts) {
			for (const [view] of [...VIEWS, [listNeeds]])
				expect(
					new Set(
						(await allOf(t, viewer, view)).map(row => row.schemeId)
					),
					view.path
				).toEqual(new Set(casts.map(cast => cast.schemeId)))
			// Naming the lost scheme does not bring it back.
			for (const schemeIds of [
				undefined,
				schemes.map(cast => cast.schemeId)
			]) {
				const report = await t.call(viewer, getAreaReport, {
					query: { schemeIds, to: '2020-12-31' }
				})
				expect(report.schemes.map(row => row.schemeId).sort()).toEqual(
					casts.map(cast => cast.schemeId).sort()
				)
				expect(report.totals).toMatchObject({
					incidents: casts.length,
					activeBans: casts.length
				})
			}
		}

		await expectRowsFrom(schemes)
		await editMembership(t, ruled.schemeId, viewer, { status })
		await expectRowsFrom(schemes.slice(1))
	}
)
