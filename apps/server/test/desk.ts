import { startHandover } from '@crime-watch/contract/handovers'
import { askToJoin } from '@crime-watch/contract/joining'
import { shift } from '@crime-watch/contract/london'
import { createMeeting } from '@crime-watch/contract/meetings'
import type { Route } from '@crime-watch/contract/route'
import { createVote } from '@crime-watch/contract/votes'

import { switchOn } from '../src/features/joining/examples.ts'
import { type Cast, type TestPerson, castOf, newPerson } from './cast.ts'
import { addEntry, addIncident } from './gallery.ts'
import { claimNew, newBusiness, newForce, plan } from './organisations.ts'
import type { TestServer } from './server.ts'

/** A meeting so many hours from now. */
export function addMeeting(
	t: TestServer,
	{ coordinator, params }: Cast,
	from: number,
	to: number,
	title = 'Briefing'
) {
	const [startAt = '', endAt = ''] = [from, to].map(hours =>
		shift(t.clock.now(), { hours })
	)
	return t.call(coordinator, createMeeting, {
		params,
		body: { title, place: 'The Corn Hall', startAt, endAt }
	})
}

export function addVote(t: TestServer, { coordinator, params }: Cast) {
	const closesAt = shift(t.clock.now(), { days: 2 })
	return t.call(coordinator, createVote, {
		params,
		body: { question: 'New radios?', options: ['Yes', 'No'], closesAt }
	})
}

/** A scheme in which an entry, a request to join, a handover, a claim, a vote, a meeting and an incident all wait. */
export async function busyScheme(t: TestServer, name?: string) {
	const cast = await castOf(t, name)
	const { schemeId, authority, member } = cast
	await addEntry(t, member, schemeId)
	await t.call(await newPerson(t), askToJoin, {
		...(await switchOn(t, cast)),
		body: { premises: 'The Wool Loft' }
	})
	const successor = await newPerson(t)
	await newForce(t, authority, successor)
	await t.call(authority, startHandover, plan(t, successor, [cast]))
	await claimNew(t, cast, await newBusiness(t, member))
	const vote = await addVote(t, cast)
	const meeting = await addMeeting(t, cast, 24, 25)
	const incident = await addIncident(t, member, schemeId)
	return { ...cast, vote, meeting, incident }
}

/** Every page of a list, or nothing if the person is refused it. */
export async function allOf(
	t: TestServer,
	who: TestPerson,
	route: Route,
	{ params = {}, query = {} } = {}
) {
	const items = []
	let cursor
	do {
		const { status, body } = await t.send(who, route, {
			params,
			query: { ...query, cursor }
		} as never)
		if (status === 403) return []
		if (status !== 200) throw new Error(`${route.path} gave ${status}`)
		items.push(...body.items)
		cursor = body.next
	} while (cursor)
	return items
}
