import { sql } from 'kysely'

import {
	countMembers,
	getMember,
	listAccess,
	listMembers
} from '@crime-watch/contract/members'

import { type Endpoint, answers } from '#access/http/endpoint'
import { paginate } from '#access/paging'
import { standings } from '#access/standing'

import { directoryCounts } from './counts.ts'
import { directoryPage, loadMember } from './directory.ts'
import { historyEndpoint } from './history.ts'
import { BY_NAME, memberDetails, searched } from './queries.ts'
import { exportMembersEndpoint } from './spreadsheet.ts'

const ADMITTED = sql<boolean>`barrier is null`
const KEPT_OUT = sql<boolean>`barrier not in ('removed', 'ended')`

const listAccessEndpoint = answers(listAccess, async call => {
	const { db, now, standing, query } = call
	const everyone = db
		.selectFrom(standings(now).as('standing'))
		.where('schemeId', '=', standing.schemeId)
	const page = await paginate(
		searched(memberDetails(db, call), call, query.q).where(
			'memberships.id',
			'in',
			everyone
				.select('membershipId')
				.where(query.keptOut ? KEPT_OUT : ADMITTED)
		),
		query,
		BY_NAME
	)
	const counts = await everyone
		.select(({ fn }) => [
			fn.countAll<number>().filterWhere(ADMITTED).as('admitted'),
			fn.countAll<number>().filterWhere(KEPT_OUT).as('keptOut')
		])
		.executeTakeFirstOrThrow()
	return { ...page, ...counts }
})

export const reads: Endpoint[] = [
	answers(listMembers, call => directoryPage(call.db, call, call.query)),
	answers(countMembers, call => directoryCounts(call.db, call, call.query)),
	answers(getMember, call =>
		loadMember(call.db, call, call.params.membershipId)
	),
	listAccessEndpoint,
	historyEndpoint,
	exportMembersEndpoint
]
