import { z } from 'zod'

import { attachment, attachmentIds } from './attachments.ts'
import { clientId, id, instant, instantInput, line, prose } from './fields.ts'
import { shift } from './london.ts'
import { pageOf, pageQuery } from './paging.ts'
import { person } from './people.ts'
import { premisesName } from './premises.ts'
import { route } from './route.ts'

export const INCIDENT_LIMITS = {
	description: 5000,
	photos: 5,
	policeReference: 60,
	/** How far ahead a phone's clock may be. */
	clockSlackMinutes: 5
} as const

export const CATEGORY_LABELS = {
	theft: 'Theft',
	violence: 'Violence',
	abuse: 'Abuse',
	drugs: 'Drugs',
	damage: 'Damage',
	other: 'Other'
} as const
export type IncidentCategory = keyof typeof CATEGORY_LABELS
export const incidentCategory = z.enum(
	Object.keys(CATEGORY_LABELS) as IncidentCategory[]
)

export const INCIDENT_STATUS_LABELS = {
	open: 'Open',
	reviewing: 'Reviewing',
	closed: 'Closed'
} as const
export type IncidentStatus = keyof typeof INCIDENT_STATUS_LABELS
export const incidentStatus = z.enum(
	Object.keys(INCIDENT_STATUS_LABELS) as IncidentStatus[]
)

export const IN_THE_FUTURE =
	'That is in the future. Enter when the incident happened.'

export function hasHappened(occurredAt: string, now: string | Date): boolean {
	return (
		occurredAt <= shift(now, { minutes: INCIDENT_LIMITS.clockSlackMinutes })
	)
}

export const incident = z.object({
	id,
	schemeId: id,
	reporterId: id,
	reporter: person,
	occurredAt: instant,
	venue: z.string(),
	/** Set when the venue was one of the scheme's premises. */
	premisesId: id.nullable(),
	category: incidentCategory,
	description: z.string(),
	photoIds: z.array(id),
	photos: z.array(attachment),
	/** Null unless the viewer may see that entry. */
	galleryEntryId: id.nullable(),
	status: incidentStatus,
	policeReference: z.string().nullable(),
	/** Only on the reporter’s own copy. */
	clientId: clientId.nullable(),
	createdAt: instant
})
export type Incident = z.infer<typeof incident>

const incidentFilters = z.object({
	status: incidentStatus.optional(),
	galleryEntryId: id.optional()
})
export type IncidentFilters = z.infer<typeof incidentFilters>

const incidentEdit = z.object({
	status: incidentStatus.optional(),
	/** Empty or null clears it. */
	policeReference: line(INCIDENT_LIMITS.policeReference).nullish()
})
export type IncidentEdit = z.infer<typeof incidentEdit>

export const listIncidents = route({
	method: 'GET',
	path: '/schemes/:schemeId/incidents',
	summary: 'The scheme’s incidents, the latest to happen first',
	access: 'member',
	topics: ['incidents'],
	query: pageQuery.extend(incidentFilters.shape),
	reply: pageOf(incident)
})

export const getIncident = route({
	method: 'GET',
	path: '/schemes/:schemeId/incidents/:incidentId',
	summary: 'One incident. Opening it marks its notifications as read',
	access: 'member',
	topics: ['incidents'],
	reply: incident
})

export const reportIncident = route({
	method: 'POST',
	path: '/schemes/:schemeId/incidents',
	summary: 'Report an incident to the scheme',
	access: 'member',
	logs: true,
	topics: ['incidents'],
	body: z.object({
		occurredAt: instantInput,
		venue: premisesName,
		category: incidentCategory,
		description: prose(INCIDENT_LIMITS.description).min(1),
		photoIds: attachmentIds(INCIDENT_LIMITS.photos),
		galleryEntryId: id.nullish(),
		clientId: clientId.optional()
	}),
	reply: incident
})

export const updateIncident = route({
	method: 'PATCH',
	path: '/schemes/:schemeId/incidents/:incidentId',
	summary: 'Change an incident’s status or its police reference',
	access: 'manageIncidents',
	logs: true,
	topics: ['incidents'],
	body: incidentEdit,
	reply: incident
})
