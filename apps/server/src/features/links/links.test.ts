import { expect, test } from 'vitest'

import {
	LINK_LIMITS,
	acceptLink,
	askToLink,
	directLink,
	endLink,
	listLinks
} from '@crime-watch/contract/links'
import { listMySchemes } from '@crime-watch/contract/my-schemes'
import { closeScheme } from '@crime-watch/contract/schemes'

import { on } from '#access/events'
import { castOf } from '#test/cast'
import { linkSchemes } from '#test/links'
import { startTestServer } from '#test/server'

import { sharesFlowTo } from './queries.ts'

// Links need no verification, so they are tried where nothing has it.
const t = await startTestServer({ PUBLIC_URL: 'https://watch.example.com' })

const stopped = []
t.server.features
	.find(feature => feature.reactions)
	.reactions.push(on('sharingStopped', (_, flow) => void stopped.push(flow)))

const pair = async () => [
	await castOf(t, 'Abbey Shops'),
	await castOf(t, 'Wharf Pubs')
]
const ask = (from, to, body = {}) =>
	t.send(from.coordinator, askToLink, {
		params: from.params,
		body: { slug: to.scheme.slug, ...body }
	})
const act = (cast, route, linkId, body = undefined, who = cast.coordinator) =>
	t.send(who, route, { params: { ...cast.params, linkId }, body })
const linksOf = async (cast, who = cast.coordinator) =>
	(await t.call(who, listLinks, { params: cast.params })).items
const home = async cast =>
	(await t.call(cast.coordinator, listMySchemes)).items[0]
const reach = cast => sharesFlowTo(t.db, cast.schemeId)
const logOf = cast =>
	t.db
		.selectFrom('activity')
		.select(['action', 'actorId'])
		.where('schemeId', '=', cast.schemeId)
		.where('targetType', '=', 'link')
		.orderBy('id')
		.execute()
const toldTo = async who =>
	(
		await t.db
			.selectFrom('notifications')
			.select('text')
			.where('userId', '=', who.id)
			.where('type', '=', 'link')
			.execute()
	).map(row => row.text)

test('nothing flows until the asked Coordinator accepts', async () => {
	const [a, b] = await pair()
	const { body: link } = await ask(a, b)
	expect(link).toMatchObject({ status: 'outgoing', askedBy: null })
	expect(await linksOf(b)).toMatchObject([
		{
			id: link.id,
			status: 'incoming',
			other: { name: 'Abbey Shops', verified: false },
			askedBy: { id: a.coordinator.id }
		}
	])
	expect(await linksOf(b, b.authority)).toEqual([])
	expect((await home(b)).counts.members).toBe(1)
	expect((await home(a)).counts.members).toBe(0)
	expect(await toldTo(b.coordinator)).toEqual(['A scheme has asked to link'])
	expect(await toldTo(b.authority)).toEqual([])
	expect([await reach(a), await reach(b)]).toEqual([[], []])

	expect((await act(a, acceptLink, link.id)).status).toBe(403)
	expect((await act(b, acceptLink, link.id, {}, b.authority)).status).toBe(
		403
	)
	expect((await act(b, acceptLink, link.id)).body.status).toBe('active')
	expect((await act(b, acceptLink, link.id)).status).toBe(409)

	expect([await reach(a), await reach(b)]).toEqual([
		[b.schemeId],
		[a.schemeId]
	])
	expect((await home(a)).scheme.linkedSchemeIds).toEqual([b.schemeId])
	expect(await home(b)).toMatchObject({
		scheme: { linkedSchemeIds: [a.schemeId] },
		counts: { members: 0 }
	})
	expect(await linksOf(b, b.member)).toMatchObject([{ askedBy: null }])
	expect(await toldTo(b.coordinator)).toEqual([])
})

test('each direction needs both sides, and switching one off withdraws only that one', async () => {
	const [a, b] = await pair()
	const { body: link } = await ask(a, b, { receives: false })
	await act(a, directLink, link.id, { sends: true })
	expect(await logOf(b)).toHaveLength(1)
	await act(b, acceptLink, link.id)
	expect([await reach(a), await reach(b)]).toEqual([[b.schemeId], []])

	stopped.length = 0
	await act(a, directLink, link.id, { receives: true })
	const { body } = await act(b, directLink, link.id, { receives: false })
	expect(body).toMatchObject({
		sends: true,
		receives: false,
		theirs: { sends: true, receives: true }
	})
	expect([await reach(a), await reach(b)]).toEqual([[], [a.schemeId]])
	expect(stopped).toEqual([{ fromId: a.schemeId, toId: b.schemeId }])
})

test('requests to answer come first, on every page', async () => {
	const [a, b] = await pair()
	const c = await castOf(t, 'Castle Hotels')
	await linkSchemes(t, a, c)
	await ask(b, c)
	const page = cursor =>
		t.call(c.coordinator, listLinks, {
			params: c.params,
			query: { limit: 1, cursor }
		})
	const first = await page(undefined)
	expect(first).toMatchObject({ items: [{ status: 'incoming' }], waiting: 1 })
	expect((await page(first.next)).items).toMatchObject([{ status: 'active' }])
})

test('links do not chain', async () => {
	const [a, b] = await pair()
	const c = await castOf(t, 'Castle Hotels')
	await linkSchemes(t, a, b)
	await linkSchemes(t, b, c)
	expect([await reach(a), await reach(c)]).toEqual([
		[b.schemeId],
		[b.schemeId]
	])
	expect(JSON.stringify(await linksOf(a))).not.toContain(c.schemeId)
})

test('either side ends it, and both log it without naming the other’s people', async () => {
	const [a, b] = await pair()
	const linkId = await linkSchemes(t, a, b)
	stopped.length = 0
	expect((await act(b, endLink, linkId, undefined, b.member)).status).toBe(
		403
	)
	expect((await act(b, endLink, linkId)).status).toBe(204)
	expect((await act(a, endLink, linkId)).status).toBe(404)

	expect(stopped).toEqual([
		{ fromId: b.schemeId, toId: a.schemeId },
		{ fromId: a.schemeId, toId: b.schemeId }
	])
	expect((await home(a)).scheme.linkedSchemeIds).toEqual([])
	expect(await toldTo(a.coordinator)).toEqual(['A scheme has ended its link'])
	expect(await logOf(a)).toEqual([
		{ action: 'link.asked', actorId: a.coordinator.id },
		{ action: 'link.accepted_by_other', actorId: null },
		{ action: 'link.ended_by_other', actorId: null }
	])
	expect(await logOf(b)).toEqual([
		{ action: 'link.asked_by_other', actorId: null },
		{ action: 'link.accepted', actorId: b.coordinator.id },
		{ action: 'link.ended', actorId: b.coordinator.id }
	])
	expect(await linkSchemes(t, a, b)).not.toBe(linkId)
})

test('two schemes that ask each other at once get one link', async () => {
	const [a, b] = await pair()
	const replies = await Promise.all([ask(a, b), ask(b, a)])
	expect(replies.map(reply => reply.body.status).sort()).toEqual([
		'active',
		'outgoing'
	])
	expect(await linksOf(a)).toMatchObject([{ status: 'active' }])
	expect((await ask(a, b)).error.code).toBe('already_linked')
})

test('a wrong address, a repeat and pestering are each refused', async () => {
	const [a, b] = await pair()
	expect((await ask(a, a)).status).toBe(400)
	expect(await ask(a, b, { slug: 'nowhere' })).toMatchObject({
		status: 404,
		error: { fields: { slug: expect.stringContaining('No open scheme') } }
	})
	for (let tried = 0; tried < LINK_LIMITS.repeatedDaily; tried++) {
		const { body } = await ask(a, b)
		expect((await ask(a, b)).error.code).toBe('already_asked')
		await act(b, endLink, body.id)
	}
	expect((await ask(a, b)).status).toBe(429)
	expect(await toldTo(b.coordinator)).toEqual([])
	await t.advance({ hours: 25 })
	expect((await ask(a, b)).status).toBe(200)
})

test('closing stops the flow, erasing ends the link, and an old request lapses', async () => {
	const [a, b] = await pair()
	const c = await castOf(t, 'Castle Hotels')
	await linkSchemes(t, a, b)
	await ask(a, c)
	await t.call(b.coordinator, closeScheme, { params: b.params, body: {} })
	expect([await reach(a), await reach(b)]).toEqual([[], []])
	expect((await ask(c, b)).status).toBe(404)

	await t.advance({ days: 31 })
	await t.operate('run-jobs', 'daily')
	expect(await linksOf(a)).toMatchObject([{ status: 'outgoing' }])
	expect((await home(a)).scheme.linkedSchemeIds).toEqual([])

	await t.advance({ days: 59, hours: 2 })
	await t.operate('run-jobs', 'daily')
	expect(await linksOf(a)).toEqual([])
	expect((await logOf(c)).at(-1).action).toBe('link.lapsed_by_other')
})
