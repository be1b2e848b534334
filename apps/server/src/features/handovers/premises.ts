import { type RawBuilder, sql } from 'kysely'

import type { Workplace } from '@crime-watch/contract/premises'

import { type Reaction, on } from '#access/events'
import { workplacesAt } from '#features/premises'

const LEAVERS = workplacesAt('handoverParts.membershipId')

/** The premises that the successor would take on. A member who gives cover keeps to their own. */
export function premisesPassed(now: string): RawBuilder<Workplace[]> {
	return sql`case when handovers.kind = 'cover' and exists (
			select from memberships as own
			where own."schemeId" = "handoverParts"."schemeId" and own."userId" = handovers."successorId"
				and own.status = 'active' and coalesce(own."endsAt" > ${now}, true)
		) then '[]'::jsonb
		else coalesce("handoverParts".premises, ${LEAVERS}::jsonb) end`
}

export const followPremises: Reaction[] = [
	// This comes before the leaver is taken off their premises.
	on('membershipChanged', ({ trx }, { after }) =>
		after.status === 'removed'
			? sql`
				update "handoverParts" set premises = ${LEAVERS}
				where "membershipId" = ${after.id} and premises is null
			`.execute(trx)
			: undefined
	),

	on('premisesChangedHands', ({ trx }, { schemeId, premisesId }) =>
		sql`
			update "handoverParts" set premises = (
				select coalesce(jsonb_agg(place), '[]') from jsonb_array_elements(premises) as place
				where place ->> 'id' <> ${premisesId}
			)
			where "schemeId" = ${schemeId} and premises is not null
		`.execute(trx)
	)
]
