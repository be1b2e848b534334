import { z } from 'zod'

import { flag, id, instant, prose, search, version } from './fields.ts'
import { pageOf, pageQuery } from './paging.ts'
import { person } from './people.ts'
import { role } from './roles.ts'
import { route } from './route.ts'

const agreement = z.object({
	version,
	text: z.string(),
	publishedAt: instant,
	/** How often everyone accepts again. Null for only when the text changes. */
	renewMonths: z.number().nullable(),
	/** When the caller accepted this version. Null while they have yet to. */
	acceptedAt: instant.nullable(),
	/** When the caller's acceptance runs out. */
	lapsesAt: instant.nullable()
})
export type Agreement = z.infer<typeof agreement>

const acceptance = z.object({
	membershipId: id,
	person,
	role,
	/** Whether they are kept out until they accept. */
	waiting: z.boolean(),
	/** The last version that they accepted, or 0. */
	agreedVersion: version,
	agreedAt: instant.nullable()
})
export type Acceptance = z.infer<typeof acceptance>

const current = z.object({ agreement: agreement.nullable() })

export const getAgreement = route({
	method: 'GET',
	path: '/schemes/:schemeId/agreement',
	summary: 'The scheme’s rules, if it has published any',
	access: 'enrolled',
	topics: ['agreement'],
	reply: current
})

export const publishAgreement = route({
	method: 'PUT',
	path: '/schemes/:schemeId/agreement',
	summary:
		'Publish the rules. A changed text is a new version, which everyone must accept',
	access: 'runScheme',
	logs: true,
	topics: ['agreement', 'schemes'],
	body: z.object({
		text: prose(20_000).min(1),
		renewMonths: z.int().min(1).max(60).nullable().default(null),
		/** The version that was edited, or 0 if there were no rules. */
		version: version.optional()
	}),
	reply: current
})

export const withdrawAgreement = route({
	method: 'DELETE',
	path: '/schemes/:schemeId/agreement',
	summary: 'Withdraw the rules, so that nobody has to accept them',
	access: 'runScheme',
	logs: true,
	topics: ['agreement', 'schemes']
})

export const acceptAgreement = route({
	method: 'POST',
	path: '/schemes/:schemeId/agreement/accept',
	summary: 'Accept the version of the rules that the caller has read',
	access: 'enrolled',
	logs: true,
	quiet: true,
	topics: ['agreement', 'schemes'],
	body: z.object({ version }),
	reply: current
})

export const listAcceptances = route({
	method: 'GET',
	path: '/schemes/:schemeId/agreement/acceptances',
	summary: 'Who has accepted the rules and when, by name',
	access: 'manageMembers',
	topics: ['agreement', 'members'],
	query: pageQuery.extend({ q: search.optional(), waiting: flag.optional() }),
	reply: pageOf(acceptance).extend({
		counts: z.object({ accepted: z.number(), waiting: z.number() })
	})
})
