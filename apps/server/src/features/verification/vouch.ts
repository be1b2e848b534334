import { sql } from 'kysely'

import {
	type Verification,
	getVerification,
	vouchForScheme,
	whyNotVouch
} from '@crime-watch/contract/verification'

import { activity } from '#access/activity'
import { type Endpoint, answers, writes } from '#access/http/endpoint'
import { personAt } from '#access/people'
import { conflict, refuseIf } from '#access/refusal'
import type { Scope } from '#access/standing'
import { mayVouch } from '#features/organisations'
import type { Db } from '#platform/database/tables'

import { markVerified } from './mark.ts'

const VOUCHED = activity('scheme.vouched', 'scheme', 'vouched for the scheme')

function loadVerification(db: Db, { mine, now }: Scope): Promise<Verification> {
	return db
		.selectFrom('schemes')
		.innerJoin(mine, 'mine.schemeId', 'schemes.id')
		.leftJoin('verifications', 'verifications.schemeId', 'schemes.id')
		.select([
			'verifiedAt',
			sql<Verification['vouchedBy']>`case when "withdrawnAt" is null
				then ${personAt('verifications.vouchedById', now)} end`.as('vouchedBy'),
			sql<boolean>`"withdrawnAt" is not null`.as('withdrawn'),
			mayVouch('mine.userId', now).as('official')
		])
		.executeTakeFirstOrThrow()
}

export const vouching: Endpoint[] = [
	answers(getVerification, ({ db, scope }) => loadVerification(db, scope)),

	writes(
		vouchForScheme,
		async (change, { scope, standing: { schemeId, userId, role } }) => {
			const before = await loadVerification(change.trx, scope)
			refuseIf(whyNotVouch(role, before))
			if (before.verifiedAt)
				throw conflict(
					'already_verified',
					'This scheme is already verified.'
				)
			await change.trx
				.insertInto('verifications')
				.values({ schemeId, vouchedById: userId })
				.execute()
			await markVerified(change, schemeId, true, VOUCHED)
			change.server.log.warn(
				{ schemeId },
				'A scheme has been vouched for: run list-schemes'
			)
			return await loadVerification(change.trx, scope)
		},
		{ locks: true }
	)
]
