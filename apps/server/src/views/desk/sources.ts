import { type Expression, type SelectQueryBuilder, sql } from 'kysely'

import type { Need, NeedKind, listNeeds } from '@crime-watch/contract/needs'
import type { Page, PageQuery } from '@crime-watch/contract/paging'

import type { Call } from '#access/http/endpoint'
import { type Order, paginate, paginateAcross } from '#access/paging'
import { type Scope, holds, standings } from '#access/standing'
import { unreadThreads } from '#features/chat'
import { ENTRY_ORDER, pendingApprovals } from '#features/gallery'
import { handoverRequests } from '#features/handovers'
import {
	INCIDENT_ORDER,
	presentIncident,
	visibleIncidents
} from '#features/incidents'
import { requestsInFull } from '#features/joining'
import { visibleLinks, waitingLinks } from '#features/links'
import {
	SOONEST_FIRST,
	presentMeeting,
	unansweredMeetings
} from '#features/meetings'
import { AWAITS_VIEWER, visibleClaims } from '#features/organisations'
import { CLOSING_FIRST, uncastVotes } from '#features/votes'
import type { Db } from '#platform/database/tables'

export type Asking = Call<typeof listNeeds> & { db: Db }

/** One kind of thing that can wait on a person. */
interface Source {
	waiting: (db: Db, scope: Scope) => Expression<unknown>
	page: (call: Asking, page: PageQuery) => Promise<Page<Need>>
}

function source<Schema, From extends keyof Schema, Row extends object>(
	waiting: (db: Db, scope: Scope) => SelectQueryBuilder<Schema, From, Row>,
	order: Order,
	present: (row: Row, call: Asking) => Need
): Source {
	return {
		waiting: (db, scope) =>
			waiting(db, scope).clearSelect().select(sql.lit(1).as('one')),
		async page(call, page) {
			const { items, next } = await paginate(
				waiting(call.db, call.scope),
				page,
				order
			)
			return { items: items.map(row => present(row, call)), next }
		}
	}
}

function openIncidents(
	db: Db,
	scope: Scope
): ReturnType<typeof visibleIncidents> {
	return visibleIncidents(db, scope, { status: 'open' }).where(
		holds('manageIncidents')
	)
}

export const SOURCES: Record<NeedKind, Source> = {
	rules: source(
		(db, { userId, now }) =>
			db
				.selectFrom(standings(now).as('standing'))
				.select('schemeId')
				.where('userId', '=', userId)
				.where('barrier', '=', 'agreement'),
		{ by: ['schemeId'] },
		({ schemeId }) => ({ kind: 'rules', schemeId, item: { id: schemeId } })
	),
	gallery: source(
		pendingApprovals,
		{ ...ENTRY_ORDER, descending: false },
		({ schemeId, id, kind, createdAt }) => ({
			kind: 'gallery',
			schemeId,
			item: { id, kind, createdAt }
		})
	),
	join: source(requestsInFull, { by: ['joinRequests.id'] }, item => ({
		kind: 'join',
		schemeId: item.schemeId,
		item
	})),
	handover: source(handoverRequests, { by: ['handoverParts.id'] }, item => ({
		kind: 'handover',
		schemeId: item.scheme.id,
		item
	})),
	link: {
		...source(
			(db, scope) =>
				visibleLinks(db, scope).where(
					sql<boolean>`(links.id, links."schemeId") in (select id, "schemeId" from ${waitingLinks(db, scope)} as waiting)`
				),
			{ by: ['links.id'] },
			item => ({ kind: 'link', schemeId: item.schemeId, item })
		),
		waiting: waitingLinks
	},
	claim: source(
		(db, scope) => visibleClaims(db, scope).where(AWAITS_VIEWER),
		{ by: ['premisesClaims.id'] },
		item => ({ kind: 'claim', schemeId: item.scheme.id, item })
	),
	vote: source(uncastVotes, CLOSING_FIRST, item => ({
		kind: 'vote',
		schemeId: item.schemeId,
		item
	})),
	meeting: source(unansweredMeetings, SOONEST_FIRST, (row, { now }) => ({
		kind: 'meeting',
		schemeId: row.schemeId,
		item: presentMeeting(row, now)
	})),
	chat: source(
		unreadThreads,
		{ by: ['threads.lastMessageAt', 'threads.id'], descending: true },
		item => ({ kind: 'chat', schemeId: item.schemeId, item })
	),
	incident: {
		waiting: (db, scope) =>
			openIncidents(db, scope).clearSelect().select('mine.schemeId'),
		async page(call, page) {
			const { items, next } = await paginateAcross(
				call,
				scope => openIncidents(call.db, scope),
				page,
				INCIDENT_ORDER
			)
			return {
				items: items.map(row => ({
					kind: 'incident',
					schemeId: row.schemeId,
					item: presentIncident(call, row)
				})),
				next
			}
		}
	}
}
