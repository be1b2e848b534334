import { z } from 'zod'

import { id, line, search } from './fields.ts'
import { askToJoin, askingOutcome, askingState } from './joining.ts'
import { pageOf, pageQuery } from './paging.ts'
import { type Badge, isOfficial } from './people.ts'
import { route } from './route.ts'
import { scheme, schemeType, slug } from './schemes.ts'

export const DIRECTORY_LIMITS = {
	/** Schemes that an officer can ask at once. */
	atOnce: 500,
	/** Unanswered requests that someone can have and still ask from the directory as a Member. */
	waitingAsMember: 20
} as const

export const VERIFY_BEFORE_LISTING =
	'Only a verified scheme can be listed in the directory.'

export function whyNotAskForAccess(badge: Badge | null): string | null {
	return isOfficial(badge)
		? null
		: 'You need a police or council badge to ask for access as an Authority. Verify your work email address in your profile.'
}

const listing = z.object({ listed: z.boolean() })

export const getListing = route({
	method: 'GET',
	path: '/schemes/:schemeId/listing',
	summary: 'Whether the scheme is in the directory',
	access: 'member',
	topics: ['schemes'],
	reply: listing
})

export const setListing = route({
	method: 'PUT',
	path: '/schemes/:schemeId/listing',
	summary: 'Put a verified scheme in the directory, or take it out',
	access: 'runScheme',
	logs: true,
	topics: ['schemes'],
	body: listing,
	reply: listing
})

const listedScheme = scheme
	.pick({
		id: true,
		name: true,
		type: true,
		town: true,
		slug: true,
		forceArea: true
	})
	.extend({
		forceName: z.string().nullable(),
		/** Where the caller stands with it. */
		state: askingState
	})
export type ListedScheme = z.infer<typeof listedScheme>

export const listDirectory = route({
	method: 'GET',
	path: '/directory',
	summary: 'The verified schemes that have chosen to be listed, by name',
	access: 'user',
	topics: ['schemes', 'joining'],
	query: pageQuery.extend({
		q: search.optional(),
		type: schemeType.optional(),
		forceArea: id.optional()
	}),
	reply: pageOf(listedScheme)
})

const listedArea = z.object({
	id,
	name: z.string(),
	listed: z.number(),
	/** Listed schemes there that the caller has neither joined nor asked. */
	unasked: z.number(),
	/** Whether it is the area of the force on the caller's police badge. */
	own: z.boolean()
})
export type ListedArea = z.infer<typeof listedArea>

export const listDirectoryAreas = route({
	method: 'GET',
	path: '/directory/areas',
	summary: 'The force areas that have listed schemes, the caller’s own first',
	access: 'user',
	topics: ['schemes', 'joining'],
	reply: z.object({ items: z.array(listedArea), next: z.null() })
})

export const askListedScheme = route({
	method: 'POST',
	path: '/directory/:schemeId/request',
	summary: 'Ask to join a listed scheme as a Member',
	access: 'user',
	logs: true,
	topics: ['joining'],
	body: askToJoin.body
})

export const accessNote = line(200)

export const askForAccess = route({
	method: 'POST',
	path: '/access-requests',
	summary:
		'As a badged officer, ask to be an Authority in every listed scheme of a force area, in chosen listed schemes, or in any scheme by its slug or join link',
	access: 'user',
	logs: true,
	topics: ['joining'],
	body: z
		.object({
			forceArea: id,
			schemeIds: z.array(id).min(1).max(DIRECTORY_LIMITS.atOnce),
			slug,
			token: id,
			/** Shown to each Coordinator. */
			note: accessNote
		})
		.partial()
		.refine(
			({ forceArea, schemeIds, slug: at, token }) =>
				[forceArea, schemeIds, at, token].filter(Boolean).length === 1,
			'Give one of forceArea, schemeIds, slug and token.'
		),
	reply: z.object({
		items: z.array(
			z.object({ schemeId: id, name: z.string(), outcome: askingOutcome })
		),
		next: z.null()
	})
})
