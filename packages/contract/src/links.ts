import { z } from 'zod'

import { id, instant } from './fields.ts'
import { pageOf, pageQuery } from './paging.ts'
import { person } from './people.ts'
import { route } from './route.ts'
import { scheme, slug } from './schemes.ts'

export const LINK_LIMITS = {
	/** Requests that one scheme may make in a day. */
	askedDaily: 50,
	/** Requests that one scheme may make of the same other in a day. */
	repeatedDaily: 3,
	/** An unanswered request lapses after this. */
	keptDays: 90
} as const

const directions = z.object({ sends: z.boolean(), receives: z.boolean() })
export type Directions = z.infer<typeof directions>

const choices = directions.extend({
	/** Gallery entries can be shared only while both sides have this on. It starts off. */
	gallery: z.boolean()
})
export type LinkChoices = z.infer<typeof choices>

/** A link as one of its two schemes sees it. */
export const link = choices.extend({
	id,
	schemeId: id,
	/** `outgoing` awaits the other scheme's answer, and `incoming` this one's. */
	status: z.enum(['outgoing', 'incoming', 'active']),
	other: scheme.pick({
		id: true,
		name: true,
		type: true,
		town: true,
		slug: true,
		verified: true
	}),
	otherClosed: z.boolean(),
	/** The other scheme's choices. Shares pass where one side sends and the other receives. */
	theirs: choices,
	/** Given only while a request awaits this scheme's answer. */
	askedBy: person.nullable(),
	createdAt: instant,
	acceptedAt: instant.nullable()
})
export type Link = z.infer<typeof link>

export const listLinks = route({
	method: 'GET',
	path: '/schemes/:schemeId/links',
	summary:
		'The scheme’s links by name. A Coordinator also sees requests, those to answer first',
	access: 'member',
	topics: ['links'],
	query: pageQuery,
	reply: pageOf(link).extend({
		/** Requests that await the caller's answer. */
		waiting: z.number()
	})
})

export const askToLink = route({
	method: 'POST',
	path: '/schemes/:schemeId/links',
	summary:
		'Ask another scheme to link. If it has already asked, this accepts',
	access: 'runScheme',
	logs: true,
	topics: ['links'],
	body: directions.partial().extend({ slug }),
	reply: link
})

export const acceptLink = route({
	method: 'POST',
	path: '/schemes/:schemeId/links/:linkId/accept',
	summary: 'Accept a request to link, both ways unless told otherwise',
	access: 'runScheme',
	logs: true,
	topics: ['links'],
	body: directions.partial(),
	reply: link
})

export const directLink = route({
	method: 'PATCH',
	path: '/schemes/:schemeId/links/:linkId',
	summary:
		'Choose whether this scheme sends, receives and shares gallery entries. Switching one off withdraws what it carried',
	access: 'runScheme',
	logs: true,
	topics: ['links'],
	body: choices.partial(),
	reply: link
})

export const endLink = route({
	method: 'DELETE',
	path: '/schemes/:schemeId/links/:linkId',
	summary:
		'End a link and withdraw what was shared, or decline or cancel a request',
	access: 'runScheme',
	logs: true,
	topics: ['links']
})
