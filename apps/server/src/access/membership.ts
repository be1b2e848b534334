import { isDeepStrictEqual } from 'node:util'

import { LAST_COORDINATOR } from '@crime-watch/contract/policy'
import { PERMISSIONS } from '@crime-watch/contract/roles'
import { TOPICS } from '@crime-watch/contract/route'

import { sendAhead } from '#platform/database/prepared'
import type { Db } from '#platform/database/tables'

import type { Activity } from './activity.ts'
import type { Change } from './change.ts'
import { newId } from './ids.ts'
import { conflict } from './refusal.ts'
import type { MembershipRow } from './tables.ts'

export type MembershipEdit = Partial<
	Omit<
		MembershipRow,
		'id' | 'schemeId' | 'userId' | 'version' | 'favourite' | 'muted'
	>
>

export type Newcomer = Pick<
	MembershipRow,
	'schemeId' | 'userId' | 'role' | 'permissions'
> &
	Partial<Pick<MembershipRow, 'presetId' | 'endsAt' | 'invitedBy'>>

/** The fields whose before and after go in the log. A typed reason does not. */
const LOGGED = [
	'role',
	'permissions',
	'presetId',
	'status',
	'suspendedUntil',
	'endsAt'
] as const

interface Override {
	/** Only for an account that may have changed hands, or whose erasure is due. The operator then appoints. */
	evenIfLast?: boolean
}

const NOT_SUSPENDED = { suspendedUntil: null, awaitingApproval: false }

/**
 * Whether only what an active person may do differs, and they are a Coordinator
 * neither before nor after. Such changes to different people need not take turns.
 */
export function isRegrant(
	before: MembershipRow | null,
	after: MembershipRow
): boolean {
	if (before?.status !== 'active') return false
	const { role, permissions, presetId, version } = after
	return (
		before.role !== 'coordinator' &&
		role !== 'coordinator' &&
		isDeepStrictEqual(
			{ ...before, role, permissions, presetId, version },
			after
		)
	)
}

/**
 * The one place where a membership changes. The caller locks the scheme, reads
 * `before` and asks the policy; this keeps a Coordinator in place, logs the
 * change, lets features react and tells the person's open apps.
 */
export async function changeMembership(
	change: Change,
	before: MembershipRow,
	edit: MembershipEdit,
	kind: Activity,
	{ evenIfLast = false }: Override = {}
): Promise<MembershipRow> {
	const given = Object.entries<unknown>(edit).filter(
		([, value]) => value !== undefined
	)
	const next: MembershipRow = { ...before, ...Object.fromEntries(given) }
	if (next.role === 'coordinator') next.permissions = [...PERMISSIONS]
	if (next.status !== 'suspended') Object.assign(next, NOT_SUSPENDED)
	if (next.status === 'active') next.statusReason = null
	if (!(change.locks.hasMembership(before.id) && isRegrant(before, next)))
		change.locks.assertWhole(before.schemeId)
	if (anchorsScheme(before) && !anchorsScheme(next) && !evenIfLast)
		await assertCoordinatorRemains(change, before.schemeId, before.userId)

	const differing = Object.entries(next).filter(
		([field, value]) =>
			!isDeepStrictEqual(value, before[field as keyof MembershipRow])
	)
	const after = { ...next, version: before.version + 1 }
	const update = change.trx
		.updateTable('memberships')
		.set({ ...Object.fromEntries(differing), version: after.version })
		.where('id', '=', before.id)
	await sendAhead(change.trx, update.compile())
	return await publish(change, before, after, kind)
}

/** Lets someone in afresh. Nothing of an earlier membership carries over. */
export async function admit(
	change: Change,
	newcomer: Newcomer,
	kind: Activity
): Promise<MembershipRow> {
	const {
		schemeId,
		userId,
		role,
		presetId = null,
		endsAt = null,
		invitedBy = null
	} = newcomer
	await change.lock([schemeId])
	const before = await findMembership(change, schemeId, userId)
	if (before?.status === 'suspended')
		throw conflict(
			'suspended',
			'This membership is suspended. Only a manager of the scheme can lift that.'
		)
	if (
		before?.status === 'active' &&
		!(before.endsAt && before.endsAt <= change.now)
	)
		throw conflict(
			'already_member',
			'This person is already a member of the scheme.'
		)

	const permissions =
		role === 'coordinator' ? [...PERMISSIONS] : newcomer.permissions
	const fresh = {
		role,
		permissions,
		presetId,
		endsAt,
		invitedBy,
		status: 'active',
		joinedAt: change.now
	} as const
	if (before) {
		// An end date may have passed before the sweep noticed; features still need to tidy up.
		if (before.status === 'active')
			await change.emit('membershipEnded', { membership: before })
		return await changeMembership(
			change,
			before,
			{ ...fresh, agreedVersion: 0, agreedAt: null },
			kind
		)
	}
	const after = await change.trx
		.insertInto('memberships')
		.values({ ...fresh, id: newId(), schemeId, userId })
		.returningAll()
		.executeTakeFirstOrThrow()
	return await publish(change, null, after, kind)
}

export function findMembership(
	change: Change,
	schemeId: string,
	userId: string
): Promise<MembershipRow | undefined> {
	return change.trx
		.selectFrom('memberships')
		.selectAll()
		.where('schemeId', '=', schemeId)
		.where('userId', '=', userId)
		.executeTakeFirst()
}

export async function activeCoordinatorIds(
	change: Change,
	schemeId: string
): Promise<string[]> {
	const rows = await change.trx
		.selectFrom('memberships')
		.select('userId')
		.where('schemeId', '=', schemeId)
		.where('role', '=', 'coordinator')
		.where('status', '=', 'active')
		.execute()
	return rows.map(row => row.userId)
}

/** Whether the scheme is closed or has a lasting Coordinator besides this person. */
export async function coordinatorRemains(
	change: { trx: Db },
	schemeId: string,
	withoutUserId: string
): Promise<boolean> {
	const safe = await change.trx
		.selectFrom('schemes')
		.select('id')
		.where('id', '=', schemeId)
		.where(({ or, eb, exists, selectFrom }) =>
			or([
				eb('closedAt', 'is not', null),
				exists(
					selectFrom('memberships')
						.innerJoin('users', 'users.id', 'memberships.userId')
						.select('users.id')
						.where('schemeId', '=', schemeId)
						.where('userId', '<>', withoutUserId)
						.where('role', '=', 'coordinator')
						.where('status', '=', 'active')
						.where('endsAt', 'is', null)
						.where('deletionRequestedAt', 'is', null)
				)
			])
		)
		.executeTakeFirst()
	return safe !== undefined
}

async function assertCoordinatorRemains(
	change: Change,
	schemeId: string,
	withoutUserId: string
): Promise<void> {
	if (!(await coordinatorRemains(change, schemeId, withoutUserId)))
		throw conflict('last_coordinator', LAST_COORDINATOR)
}

export function anchorsScheme({
	role,
	status,
	endsAt
}: MembershipRow): boolean {
	return role === 'coordinator' && status === 'active' && endsAt === null
}

async function publish(
	change: Change,
	before: MembershipRow | null,
	after: MembershipRow,
	kind: Activity
): Promise<MembershipRow> {
	const { schemeId, userId } = after
	const changed = LOGGED.filter(
		field => !isDeepStrictEqual(before?.[field] ?? null, after[field])
	)
	const values = (row: MembershipRow): object =>
		Object.fromEntries(changed.map(field => [field, row[field]]))
	change.log(kind, {
		schemeId,
		targetId: after.id,
		subjectId: userId,
		detail: { before: before && values(before), after: values(after) }
	})

	await change.emit('membershipChanged', { before, after })
	if (after.status === 'removed' && before?.status !== 'removed')
		await change.emit('membershipEnded', { membership: after })

	change.announce(schemeId, ['members'])
	if (after.status === 'active')
		change.send([userId], { type: 'changed', schemeId, topics: TOPICS })
	else {
		if (before?.status === 'active')
			change.send([userId], { type: 'access.ended', schemeId })
		change.refresh([userId], ['schemes'])
	}
	return after
}
