import { sql } from 'kysely'
import { isDeepStrictEqual } from 'node:util'

import type { MemberEdit } from '@crime-watch/contract/members'

import type { Activity } from '#access/activity'
import type { Change } from '#access/change'
import { changeMembership } from '#access/membership'
import { assertVersion, badField, found } from '#access/refusal'
import type { Standing } from '#access/standing'
import type { MembershipRow } from '#access/tables'
import { isPremisesManager } from '#features/premises'
import { loadPreset } from '#features/presets'
import { preparedRows } from '#platform/database/prepared'

import {
	CHANGED,
	LEFT,
	REINSTATED,
	REMOVED,
	RESTORED,
	ROLE_CHANGED,
	SUSPENDED
} from './activities.ts'
import { catchUp } from './dates.ts'
import { releaseSuspension } from './held-suspensions.ts'
import { tellManagers, tellOfChange } from './news.ts'
import { type Plan, type Request, plan } from './plan.ts'
import type { Subject } from './tables.ts'

export async function readRequest(
	change: Change,
	actor: Standing,
	edit: MemberEdit
): Promise<Request> {
	for (const field of ['suspendedUntil', 'endsAt'] as const)
		if (edit[field] && edit[field] <= change.now)
			throw badField(field, 'Choose a date in the future.')
	const preset = edit.presetId
		? await loadPreset(change.trx, actor.schemeId, edit.presetId)
		: undefined
	return { ...edit, actor, preset }
}

const findSubject = preparedRows(
	(
		{ schemeId, membershipId }: { schemeId: string; membershipId: string },
		db
	) =>
		db
			.selectFrom('memberships')
			.innerJoin('schemes', 'schemes.id', 'memberships.schemeId')
			.innerJoin('users', 'users.id', 'memberships.userId')
			.selectAll('memberships')
			.select([
				'roleDefaults',
				sql<boolean>`"requireTwoStep" and not "twoStepEnabled"`.as(
					'lacksTwoStep'
				),
				isPremisesManager('memberships.id').as('premisesManager')
			])
			.where('memberships.id', '=', membershipId)
			.where('schemeId', '=', schemeId)
			.where('erasedAt', 'is', null)
)

/** A member of a locked scheme, refused if they have changed since `version`. */
export async function loadSubject(
	change: Change,
	schemeId: string,
	membershipId: string,
	version?: number
): Promise<Subject> {
	const [subject] = await findSubject(change.trx, { schemeId, membershipId })
	const { premisesManager, roleDefaults, lacksTwoStep, ...row } = found(
		subject,
		'member'
	)
	assertVersion(row.version, version)
	return {
		row: await catchUp(change, row),
		premisesManager,
		roleDefaults,
		lacksTwoStep
	}
}

function kindOf(before: MembershipRow, { status, role }: Plan): Activity {
	if (status === before.status)
		return role === before.role ? CHANGED : ROLE_CHANGED
	if (status === 'active')
		return before.status === 'removed' ? REINSTATED : RESTORED
	return status === 'removed' ? REMOVED : SUSPENDED
}

/** Makes a planned change. Gives back the subject's own row if there is nothing to change. */
export async function carryOut(
	change: Change,
	{ row: before, lacksTwoStep }: Subject,
	next: Plan
): Promise<MembershipRow> {
	if (isDeepStrictEqual(before, { ...before, ...next })) return before
	const kind = kindOf(before, next)
	const afresh = { joinedAt: change.now, agreedVersion: 0, agreedAt: null }
	if (kind === REINSTATED) await releaseSuspension(change, before.id)
	const after = await changeMembership(
		change,
		before,
		kind === REINSTATED ? { ...next, ...afresh } : next,
		kind
	)
	if (kind === REMOVED) await releaseSuspension(change, before.id)
	await tellOfChange(change, before, after, lacksTwoStep)
	return after
}

/** A manager's change to one member. The scheme must be locked. */
export async function manageMember(
	change: Change,
	actor: Standing,
	membershipId: string,
	{ version, ...edit }: MemberEdit & { version?: number }
): Promise<MembershipRow> {
	const subject = await loadSubject(
		change,
		actor.schemeId,
		membershipId,
		version
	)
	return await carryOut(
		change,
		subject,
		plan(subject, await readRequest(change, actor, edit))
	)
}

export async function leave(
	change: Change,
	{ schemeId, membershipId }: Standing
): Promise<MembershipRow> {
	const { row } = await loadSubject(change, schemeId, membershipId)
	const after = await changeMembership(
		change,
		row,
		{ status: 'removed' },
		LEFT
	)
	await tellManagers(
		change,
		after,
		'A member has left',
		`left ${after.version}`
	)
	return after
}
