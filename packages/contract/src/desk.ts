import { z } from 'zod'

import { day, daysInOrder, flag, id, line, search } from './fields.ts'
import { incident, incidentCategory, incidentStatus } from './incidents.ts'
import { PAGE_SIZE, pageOf, pageQuery } from './paging.ts'
import { route } from './route.ts'

export const DESK_LIMITS = {
	/** As many ids as fit in an address. */
	schemesNamed: 400,
	incidentsAtOnce: PAGE_SIZE.most
} as const

/** In a query string, with commas between them. */
const schemeIdList = z
	.string()
	.transform(text => text.split(','))
	.pipe(z.array(id).max(DESK_LIMITS.schemesNamed))

/** Each narrows the caller’s own schemes. One that they cannot open matches nothing. */
export const deskFilters = z.object({
	schemeIds: schemeIdList.optional(),
	town: line(100).optional(),
	category: incidentCategory.optional(),
	status: incidentStatus.optional(),
	/** The first and last days on which it happened, in London. */
	from: day.optional(),
	to: day.optional(),
	premisesId: id.optional(),
	/** Only premises that are confirmed as belonging to one of the caller’s businesses. */
	ours: flag.optional()
})
export type DeskFilters = z.infer<typeof deskFilters>

export const listMyIncidents = route({
	method: 'GET',
	path: '/me/incidents',
	summary:
		'Incidents in all the caller’s schemes, the latest to happen first',
	access: 'user',
	topics: ['incidents'],
	query: pageQuery.extend(deskFilters.shape).check(daysInOrder),
	reply: pageOf(incident)
})

export const setIncidentStatuses = route({
	method: 'POST',
	path: '/me/incidents/status',
	summary:
		'Give several incidents one status. Each scheme’s permission is checked, and a refusal stops no other',
	access: 'user',
	logs: true,
	topics: ['incidents'],
	body: z.object({
		ids: z.array(id).min(1).max(DESK_LIMITS.incidentsAtOnce),
		status: incidentStatus
	}),
	reply: z.object({
		/** How many now have that status. */
		done: z.number(),
		refused: z.array(z.object({ id, reason: z.string() }))
	})
})

export const listMyPremises = route({
	method: 'GET',
	path: '/me/premises',
	summary: 'The premises of all the caller’s schemes, by name',
	access: 'user',
	topics: ['premises'],
	query: pageQuery.extend({ q: search.optional() }),
	reply: pageOf(z.object({ id, schemeId: id, name: z.string() }))
})
