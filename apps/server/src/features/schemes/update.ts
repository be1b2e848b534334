import type { Updateable } from 'kysely'

import { TOPICS } from '@crime-watch/contract/route'

import type { Change } from '#access/change'
import { Refusal } from '#access/refusal'
import { standings } from '#access/standing'
import type { SchemeRow } from '#access/tables'
import type { Db, Tables } from '#platform/database/tables'

export function loadScheme(db: Db, schemeId: string): Promise<SchemeRow> {
	return db
		.selectFrom('schemes')
		.selectAll()
		.where('id', '=', schemeId)
		.executeTakeFirstOrThrow()
}

/** The scheme at a web address that someone has typed. */
export async function openSchemeAt(db: Db, slug: string): Promise<SchemeRow> {
	const scheme = await db
		.selectFrom('schemes')
		.selectAll()
		.where('slug', '=', slug)
		.where('closedAt', 'is', null)
		.executeTakeFirst()
	if (scheme) return scheme
	const message =
		'No open scheme has that web address. Check it with their Coordinator.'
	throw new Refusal(404, 'not_found', message, { slug: message })
}

interface Enrolled {
	userId: string
	inside: boolean
}

/** Everyone who has the scheme in their list, and whether they can open it now. */
export async function enrolledIn(
	change: Change,
	schemeId: string
): Promise<Enrolled[]> {
	const rows = await change.trx
		.selectFrom(standings(change.now).as('standing'))
		.select(['userId', 'barrier'])
		.where('schemeId', '=', schemeId)
		.execute()
	return rows
		.filter(({ barrier }) => barrier !== 'removed' && barrier !== 'ended')
		.map(({ userId, barrier }) => ({ userId, inside: barrier === null }))
}

export interface Updated {
	scheme: SchemeRow
	/** User ids: everyone enrolled, and those of them whom this change shut out. */
	everyone: string[]
	shutOut: string[]
}

/** Changes a locked scheme's row, and tells the open apps of all whose access that moves. */
export async function updateScheme(
	change: Change,
	schemeId: string,
	edit: Updateable<Tables['schemes']>
): Promise<Updated> {
	const before = await enrolledIn(change, schemeId)
	const wasInside = new Set(
		before.filter(one => one.inside).map(one => one.userId)
	)
	const scheme = await change.trx
		.updateTable('schemes')
		.set(eb => ({ ...edit, version: eb('version', '+', 1) }))
		.where('id', '=', schemeId)
		.returningAll()
		.executeTakeFirstOrThrow()
	const after = await enrolledIn(change, schemeId)
	const whoWent = (from: boolean, to: boolean): string[] =>
		after
			.filter(
				one => wasInside.has(one.userId) === from && one.inside === to
			)
			.map(one => one.userId)

	const shutOut = whoWent(true, false)
	change.send(shutOut, { type: 'access.ended', schemeId })
	change.send(whoWent(false, true), {
		type: 'changed',
		schemeId,
		topics: TOPICS
	})
	// Announcements reach only those inside, yet what keeps the others out may have changed.
	change.refresh(
		[...shutOut, ...whoWent(false, false)],
		['schemes', 'agreement']
	)
	return { scheme, everyone: after.map(one => one.userId), shutOut }
}
