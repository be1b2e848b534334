import { z } from 'zod'

import { thread } from './chat.ts'
import { id } from './fields.ts'
import { galleryEntry } from './gallery.ts'
import { handoverRequest } from './handovers.ts'
import { premisesClaim } from './holdings.ts'
import { incident } from './incidents.ts'
import { joinRequest } from './joining.ts'
import { link } from './links.ts'
import { meeting } from './meetings.ts'
import { pageOf, pageQuery } from './paging.ts'
import { route } from './route.ts'
import { vote } from './votes.ts'

/** In the order listed: what keeps someone waiting first, and the longest list last. */
export const needKind = z.enum([
	'rules',
	'gallery',
	'join',
	'handover',
	'link',
	'claim',
	'vote',
	'meeting',
	'chat',
	'incident'
])
export type NeedKind = z.infer<typeof needKind>

export function totalNeeds(counts: Record<NeedKind, number>): number {
	return Object.values(counts).reduce((sum, count) => sum + count, 0)
}

function needOf<Kind extends NeedKind, Item extends z.ZodType>(
	kind: Kind,
	item: Item
) {
	return z.object({ kind: z.literal(kind), schemeId: id, item })
}

const need = z.discriminatedUnion('kind', [
	// Its id is the scheme's.
	needOf('rules', z.object({ id })),
	// No name or photo, which stay behind the gallery's notice and log.
	needOf(
		'gallery',
		galleryEntry.pick({ id: true, kind: true, createdAt: true })
	),
	needOf('join', joinRequest),
	needOf('handover', handoverRequest),
	needOf('link', link),
	needOf('claim', premisesClaim),
	needOf('vote', vote),
	needOf('meeting', meeting),
	needOf('chat', thread),
	needOf('incident', incident)
])
export type Need = z.infer<typeof need>

export const listNeeds = route({
	method: 'GET',
	path: '/me/needs',
	summary: 'What waits on the caller in all their schemes, kind by kind',
	access: 'user',
	topics: [
		'schemes',
		'agreement',
		'gallery',
		'joining',
		'handovers',
		'links',
		'organisations',
		'votes',
		'meetings',
		'threads',
		'incidents'
	],
	query: pageQuery.extend({ kind: needKind.optional() }),
	reply: pageOf(need).extend({
		/** Of every kind, whichever was asked for. */
		counts: z.record(needKind, z.number())
	})
})
