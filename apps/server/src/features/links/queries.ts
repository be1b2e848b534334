import { type RawBuilder, sql } from 'kysely'

import type { Selection } from '#access/paging'
import { type Scope, holds } from '#access/standing'
import type { Db } from '#platform/database/tables'

/** One direction of a link along which shares pass. */
export interface Flow {
	linkId: string
	fromId: string
	toId: string
	/** Whether both sides let gallery entries pass. */
	gallery: boolean
}

/** Every direction that is open now: accepted, chosen by both sides, and between open schemes. */
export const FLOWS: RawBuilder<Flow> = sql`(
	select sender.id as "linkId", sender."schemeId" as "fromId", sender."otherId" as "toId",
		sender.gallery and receiver.gallery as gallery
	from links sender
	join links receiver on receiver."schemeId" = sender."otherId" and receiver."otherId" = sender."schemeId"
	where sender."acceptedAt" is not null and sender.sends and receiver.receives
		and not exists (
			select from schemes where id in (sender."schemeId", sender."otherId") and "closedAt" is not null
		)
)`

export const GALLERY_FLOWS: RawBuilder<Flow> = sql`(select * from ${FLOWS} as open where gallery)`

/** The schemes that a share from this one would reach now. Lock it first, so that no link ends unseen. */
export async function sharesFlowTo(
	db: Db,
	schemeId: string
): Promise<string[]> {
	const flows = await db
		.selectFrom(FLOWS.as('flow'))
		.select('toId')
		.where('fromId', '=', schemeId)
		.orderBy('toId')
		.execute()
	return flows.map(flow => flow.toId)
}

export interface WaitingLink {
	id: string
	schemeId: string
	otherId: string
	createdAt: string
}

/** Requests to link that await an answer in the schemes that the viewer runs. */
export function waitingLinks(
	db: Db,
	scope: Scope
): Selection<'links' | 'schemes', WaitingLink> {
	return db
		.selectFrom('links')
		.innerJoin(scope.mine, 'mine.schemeId', 'links.schemeId')
		.innerJoin('schemes', 'schemes.id', 'links.otherId')
		.select([
			'links.id',
			'links.schemeId',
			'links.otherId',
			'links.createdAt'
		])
		.where('acceptedAt', 'is', null)
		.where('asked', '=', false)
		.where('schemes.closedAt', 'is', null)
		.where(holds('runScheme'))
}
