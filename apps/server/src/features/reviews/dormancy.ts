import { type RawBuilder, sql } from 'kysely'

import { shift } from '@crime-watch/contract/london'
import { REVIEW_LIMITS, setDormancy } from '@crime-watch/contract/reviews'

import { activity } from '#access/activity'
import type { Change } from '#access/change'
import { on } from '#access/events'
import type { Sweep } from '#access/feature'
import { writes } from '#access/http/endpoint'
import { changeMembership } from '#access/membership'
import type { MembershipRow } from '#access/tables'
import { LAST_SEEN, forEachLocked } from '#features/members'
import { tellMembers } from '#features/notices'
import type { Db } from '#platform/database/tables'

const SET = activity(
	'review.dormancy_set',
	'scheme',
	'changed when unseen members are suspended'
)
const WARNED = activity(
	'review.dormancy_warned',
	'membership',
	'warned {subject}, who had not been seen'
)
const SUSPENDED = activity(
	'review.dormant_suspended',
	'membership',
	'suspended {subject}, who had not been seen'
)

const { warningDays } = REVIEW_LIMITS

interface Dormant {
	id: string
	schemeId: string
	warned: boolean
}

/**
 * Those due a warning, or whose warning has run out. A warning lapses when its
 * person is seen. Coordinators are left to the review, so that one remains.
 */
async function findDormant(
	db: Db,
	now: string,
	among: RawBuilder<boolean> = sql`true`
): Promise<Dormant[]> {
	const { rows } = await sql<Dormant>`
		select memberships.id, memberships."schemeId", "warnedAt" is not null as warned
		from "reviewSettings"
			join schemes on schemes.id = "reviewSettings"."schemeId"
			join memberships on memberships."schemeId" = schemes.id
			join users on users.id = memberships."userId"
			left join "dormancyWarnings" on "membershipId" = memberships.id and "warnedAt" > ${LAST_SEEN}
		where ${among} and "closedAt" is null and status = 'active' and role <> 'coordinator'
			and ${LAST_SEEN} + make_interval(days => "suspendAfterDays" - ${sql.lit(warningDays)}) <= ${now}
			and coalesce("warnedAt" <= ${shift(now, { days: -warningDays })}, true)
	`.execute(db)
	return rows
}

async function warn(
	change: Change,
	{ id, schemeId, userId }: MembershipRow
): Promise<void> {
	await change.trx
		.insertInto('dormancyWarnings')
		.values({ membershipId: id, warnedAt: change.now })
		.onConflict(clash =>
			clash.column('membershipId').doUpdateSet({ warnedAt: change.now })
		)
		.execute()
	change.log(WARNED, { schemeId, targetId: id, subjectId: userId })
	await tellMembers(change, {
		schemeId,
		userIds: [userId],
		text: `You have not used Crime Watch for a while. Open it within ${warningDays} days, or your membership will be suspended.`,
		alwaysEmail: true
	})
}

async function suspend(change: Change, row: MembershipRow): Promise<void> {
	await changeMembership(
		change,
		row,
		{ status: 'suspended', statusReason: 'Not seen for a long time.' },
		SUSPENDED
	)
	await tellMembers(change, {
		schemeId: row.schemeId,
		userIds: [row.userId],
		text: 'Your membership is suspended because you have not used Crime Watch for a while. A manager can lift the suspension.',
		explains: 'suspended'
	})
}

export const sweepDormant: Sweep = async (server, now) =>
	forEachLocked(
		server,
		await findDormant(server.db, now),
		async (change, row) => {
			const [still] = await findDormant(
				change.trx,
				now,
				sql`memberships.id = ${row.id}`
			)
			if (still) await (still.warned ? suspend : warn)(change, row)
		}
	)

/** Someone let back in is warned afresh before being suspended again. */
export const forgetWarningOnReturn = on(
	'membershipChanged',
	({ trx }, { before, after }) =>
		before && before.status !== after.status
			? trx
					.deleteFrom('dormancyWarnings')
					.where('membershipId', '=', after.id)
					.execute()
			: undefined
)

export const setDormancyEndpoint = writes(
	setDormancy,
	async (change, { standing: { schemeId }, body }) => {
		await change.trx
			.insertInto('reviewSettings')
			.values({ schemeId, ...body })
			.onConflict(clash => clash.column('schemeId').doUpdateSet(body))
			.execute()
		// Warnings given under the old rule no longer say what will happen.
		await change.trx
			.deleteFrom('dormancyWarnings')
			.where('membershipId', 'in', eb =>
				eb
					.selectFrom('memberships')
					.select('id')
					.where('schemeId', '=', schemeId)
			)
			.execute()
		change.log(SET, {
			schemeId,
			targetId: schemeId,
			detail: { after: body }
		})
	},
	{ locks: true }
)
