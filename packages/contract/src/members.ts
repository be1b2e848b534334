import { z } from 'zod'

import { id, search } from './fields.ts'
import { membership, membershipStatus } from './membership.ts'
import { pageOf, pageQuery } from './paging.ts'
import { badge } from './people.ts'
import { route } from './route.ts'

export const member = membership.extend({
	displayName: z.string(),
	photoId: id.nullable(),
	badge: badge.nullable(),
	/** Given only to those who manage members. */
	email: z.string().optional()
})
export type Member = z.infer<typeof member>

export const listMembers = route({
	method: 'GET',
	path: '/schemes/:schemeId/members',
	summary: 'The scheme’s members, by name',
	access: 'member',
	topics: ['members'],
	query: pageQuery.extend({
		q: search.optional(),
		status: membershipStatus.optional()
	}),
	reply: pageOf(member)
})
