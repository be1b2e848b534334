import { sql } from 'kysely'

import { fold } from '@crime-watch/contract/fold'
import { listMembers } from '@crime-watch/contract/members'
import { may } from '@crime-watch/contract/policy'

import { answers } from '#access/http/endpoint'
import { paginate } from '#access/paging'
import { badgeOf } from '#access/people'

export const listMembersEndpoint = answers(
	listMembers,
	({ db, now, standing, query }) => {
		const manager = may(standing, 'manageMembers')
		const members = db
			.selectFrom('memberships')
			.innerJoin('users', 'users.id', 'memberships.userId')
			.selectAll('memberships')
			.select([
				'users.displayName',
				'users.nameKey',
				'users.photoId',
				badgeOf('users', now).as('badge')
			])
			.$if(manager, rows =>
				rows.select(eb => eb.ref('users.email').$notNull().as('email'))
			)
			.where('schemeId', '=', standing.schemeId)
			.where(
				'status',
				'in',
				manager ? ['active', 'suspended'] : ['active']
			)
			.$if(!!query.q, rows =>
				rows.where(
					sql<boolean>`strpos(users."nameKey", ${fold(query.q ?? '')}) > 0`
				)
			)
		return paginate(members, query, {
			by: ['users.nameKey', 'memberships.id']
		})
	}
)
