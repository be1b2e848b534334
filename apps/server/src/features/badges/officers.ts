import { type RawBuilder, sql } from 'kysely'

import type { OfficerDetails } from '@crime-watch/contract/badges'

/** The rank, collar number and team of the user in a column, while they hold a police badge. */
export function officerAt(
	column: string,
	now: string
): RawBuilder<OfficerDetails | null> {
	return sql`(
		select json_build_object('rank', rank, 'collarNumber', "collarNumber", 'team', team)
		from officers join users as officer on officer.id = officers."userId"
		where officer.id = ${sql.ref(column)} and officer."badgeKind" = 'police' and officer."badgeExpiresAt" > ${now}
	)`
}
