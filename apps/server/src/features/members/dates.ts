import { sql } from 'kysely'

import type { Change } from '#access/change'
import { on } from '#access/events'
import type { Server, Sweep } from '#access/feature'
import { changeMembership } from '#access/membership'
import type { MembershipRow } from '#access/tables'
import { JOB, write } from '#access/write'
import { tellMembers } from '#features/notices'

import { EXPIRED, RESTORED, WARNED } from './activities.ts'
import {
	sayEndDate,
	tellManagers,
	tellOfChange,
	warningHorizon
} from './news.ts'

async function expire(
	change: Change,
	row: MembershipRow
): Promise<MembershipRow> {
	const after = await changeMembership(
		change,
		row,
		{ status: 'removed', statusReason: null },
		EXPIRED
	)
	await tellMembers(change, {
		schemeId: row.schemeId,
		userIds: [row.userId],
		text: 'Your access to this scheme has reached its end date.'
	})
	return after
}

async function restore(
	change: Change,
	row: MembershipRow
): Promise<MembershipRow> {
	const after = await changeMembership(
		change,
		row,
		{ status: 'active' },
		RESTORED
	)
	await tellOfChange(change, row, after)
	return after
}

/** Records an end date or a suspension that has run out. Access itself changed on the instant. */
export async function catchUp(
	change: Change,
	row: MembershipRow
): Promise<MembershipRow> {
	const passed = (moment: string | null): boolean =>
		moment !== null && moment <= change.now
	const step = passed(row.endsAt)
		? expire
		: passed(row.suspendedUntil) && restore
	if (!step || row.status === 'removed') return row
	// The date did this, whoever's request came across it.
	const { actor } = change
	change.actor = JOB
	const after = await step(change, row)
	change.actor = actor
	return after
}

/** Acts on memberships that a sweep has found, a scheme at a time, each read afresh under the lock. */
export async function forEachLocked(
	server: Server,
	due: Pick<MembershipRow, 'id' | 'schemeId'>[],
	act: (change: Change, row: MembershipRow) => Promise<unknown>
): Promise<void> {
	for (const [schemeId, group] of Map.groupBy(due, row => row.schemeId))
		await write(server, JOB, async change => {
			await change.lock([schemeId])
			const rows = await change.trx
				.selectFrom('memberships')
				.selectAll()
				.where(sql<boolean>`id = any(${group.map(row => row.id)})`)
				.execute()
			for (const row of rows) await act(change, row)
		})
}

export const catchUpWithDates: Sweep = async (server, now) => {
	const due = await server.db
		.selectFrom('memberships')
		.select(['id', 'schemeId'])
		.where(
			sql<boolean>`(status <> 'removed' and "endsAt" <= ${now}) or (status = 'suspended' and "suspendedUntil" <= ${now})`
		)
		.execute()
	await forEachLocked(server, due, catchUp)
}

async function warnOfEnd(change: Change, row: MembershipRow): Promise<void> {
	const { id, schemeId, userId, endsAt } = row
	if (
		!endsAt ||
		endsAt > warningHorizon(change.now) ||
		row.status === 'removed'
	)
		return
	const first = await change.trx
		.insertInto('endWarnings')
		.values({ membershipId: id, endsAt })
		.onConflict(clash => clash.doNothing())
		.returning('membershipId')
		.executeTakeFirst()
	if (!first) return
	change.log(WARNED, { schemeId, targetId: id, subjectId: userId })
	await tellMembers(change, {
		schemeId,
		userIds: [userId],
		text: sayEndDate(endsAt),
		alwaysEmail: true
	})
	await tellManagers(
		change,
		row,
		'A member’s access ends within a week',
		`ends ${endsAt}`
	)
}

/** A date that is taken off and put back needs its warning again. */
export const forgetEndWarnings = on(
	'membershipChanged',
	({ trx }, { before, after }) =>
		before?.endsAt &&
		(before.endsAt !== after.endsAt || after.status === 'removed')
			? trx
					.deleteFrom('endWarnings')
					.where('membershipId', '=', after.id)
					.execute()
			: undefined
)

export const warnOfEndDates: Sweep = async (server, now) => {
	const due = await server.db
		.selectFrom('memberships')
		.select(['id', 'schemeId'])
		.where('endsAt', '<=', warningHorizon(now))
		.where(
			sql<boolean>`status <> 'removed' and not exists (
				select from "endWarnings" where "membershipId" = memberships.id and "endsAt" = memberships."endsAt"
			)`
		)
		.execute()
	await forEachLocked(server, due, warnOfEnd)
}
