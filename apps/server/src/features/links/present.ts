import { sql } from 'kysely'

import type { Link } from '@crime-watch/contract/links'

import type { Selection } from '#access/paging'
import { personAt } from '#access/people'
import { type Scope, holds } from '#access/standing'
import type { Db } from '#platform/database/tables'

const STATUS = sql<Link['status']>`case
	when links."acceptedAt" is not null then 'active'
	when links.asked then 'outgoing' else 'incoming' end`

/** Links as their own schemes see them. Requests are for Coordinators alone. */
export function visibleLinks(
	db: Db,
	scope: Scope
): Selection<'links' | 'schemes', Link & { settled: boolean; name: string }> {
	return db
		.selectFrom('links')
		.innerJoin(scope.mine, 'mine.schemeId', 'links.schemeId')
		.innerJoin('schemes', 'schemes.id', 'links.otherId')
		.select([
			'links.id',
			'links.schemeId',
			'links.sends',
			'links.receives',
			'links.gallery',
			'links.createdAt',
			'links.acceptedAt',
			'schemes.name',
			STATUS.as('status'),
			sql<boolean>`${STATUS} <> 'incoming'`.as('settled'),
			sql<Link['other']>`json_build_object(
				'id', schemes.id, 'name', schemes.name, 'type', schemes.type, 'town', schemes.town,
				'slug', schemes.slug, 'verified', schemes."verifiedAt" is not null
			)`.as('other'),
			sql<boolean>`schemes."closedAt" is not null`.as('otherClosed'),
			sql<Link['theirs']>`(
				select json_build_object('sends', sends, 'receives', receives, 'gallery', gallery) from links theirs
				where theirs."schemeId" = links."otherId" and theirs."otherId" = links."schemeId"
			)`.as('theirs'),
			sql<Link['askedBy']>`case when ${STATUS} = 'incoming'
				then ${personAt('links.askedById', scope.now)} end`.as('askedBy')
		])
		.where(({ or, eb }) =>
			or([eb('links.acceptedAt', 'is not', null), holds('runScheme')])
		)
}

export function loadLink(db: Db, scope: Scope, id: string): Promise<Link> {
	return visibleLinks(db, scope)
		.where('links.id', '=', id)
		.executeTakeFirstOrThrow()
}
