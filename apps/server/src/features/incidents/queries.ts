import { sql } from 'kysely'

import type { Incident, IncidentFilters } from '@crime-watch/contract/incidents'

import type { Order, Selection } from '#access/paging'
import { personAt } from '#access/people'
import { found } from '#access/refusal'
import type { Scope } from '#access/standing'
import {
	type Viewing,
	attachmentsOf,
	withThumbnail
} from '#features/attachments'
import { shownId } from '#features/gallery'
import type { Db } from '#platform/database/tables'

export const ITEM_TYPE = 'incident'

export type IncidentRow = Omit<Incident, 'photoIds'>
export type Incidents = Selection<'incidents', IncidentRow>

export const INCIDENT_ORDER: Order = {
	by: ['incidents.occurredAt', 'incidents.id'],
	descending: true
}

export function visibleIncidents(
	db: Db,
	scope: Scope,
	{ status, galleryEntryId }: IncidentFilters = {}
): Incidents {
	const visibleLink = shownId(scope.now, 'incidents.galleryEntryId')
	let incidents = db
		.selectFrom('incidents')
		.innerJoin(scope.mine, 'mine.schemeId', 'incidents.schemeId')
		.select([
			'incidents.id',
			'incidents.schemeId',
			'incidents.reporterId',
			'incidents.occurredAt',
			'incidents.venue',
			'incidents.premisesId',
			'incidents.category',
			'incidents.description',
			'incidents.status',
			'incidents.policeReference',
			'incidents.createdAt',
			sql<
				string | null
			>`case when incidents."reporterId" = mine."userId" then incidents."clientId" end`.as(
				'clientId'
			),
			visibleLink.as('galleryEntryId'),
			personAt(
				'incidents.reporterId',
				scope.now,
				'incidents.schemeId'
			).as('reporter'),
			attachmentsOf(ITEM_TYPE, 'incidents.id').as('photos')
		])
	if (status) incidents = incidents.where('incidents.status', '=', status)
	if (galleryEntryId)
		incidents = incidents
			.where('incidents.galleryEntryId', '=', galleryEntryId)
			.where(visibleLink, 'is not', null)
	return incidents
}

export function incidentById(
	db: Db,
	scope: Scope,
	incidentId: string
): Incidents {
	return visibleIncidents(db, scope).where('incidents.id', '=', incidentId)
}

export async function loadIncident(
	db: Db,
	scope: Scope,
	incidentId: string
): Promise<IncidentRow> {
	return found(
		await incidentById(db, scope, incidentId).executeTakeFirst(),
		'incident'
	)
}

export function presentIncident<Row extends IncidentRow>(
	viewing: Viewing,
	incident: Row
): Row & Incident {
	return {
		...incident,
		photos: incident.photos.map(photo => withThumbnail(viewing, photo)),
		photoIds: incident.photos.map(photo => photo.id)
	}
}
