import {
	cancelDeletion,
	getDeletion,
	requestDeletion
} from '@crime-watch/contract/erasure'

import { type Activity, activity } from '#access/activity'
import type { Change } from '#access/change'
import { type Reaction, on } from '#access/events'
import { type Endpoint, answers, writes } from '#access/http/endpoint'
import { anchorsScheme, coordinatorRemains } from '#access/membership'
import { notify, withdrawNotifications } from '#access/notify'
import { loadUser } from '#access/people'
import { conflict } from '#access/refusal'
import type { MembershipRow } from '#access/tables'
import { checkOwnPassword } from '#features/identity'

import { eraseIfDue } from './erase.ts'
import {
	asked,
	forgetConfirmations,
	lockMemberships,
	lockUser
} from './queries.ts'

const REQUESTED = activity(
	'deletion.requested',
	'user',
	'asked for their account to be deleted'
)
const CANCELLED = activity(
	'deletion.cancelled',
	'user',
	'cancelled the deletion of their account'
)

const OCCASION = 'deletion'

const listed = new Intl.ListFormat('en-GB')

async function assertNoneStranded(
	change: Change,
	memberships: MembershipRow[]
): Promise<void> {
	const stranded: string[] = []
	for (const { schemeId, userId } of memberships.filter(anchorsScheme))
		if (!(await coordinatorRemains(change, schemeId, userId)))
			stranded.push(schemeId)
	if (stranded.length === 0) return
	const schemes = await change.trx
		.selectFrom('schemes')
		.select('name')
		.where('id', 'in', stranded)
		.orderBy('name')
		.execute()
	throw conflict(
		'last_coordinator',
		`${listed.format(schemes.map(scheme => scheme.name))} would be left with no lasting Coordinator. Make someone else a Coordinator first, or close the scheme.`
	)
}

async function setRequest(
	change: Change,
	userId: string,
	deletionRequestedAt: string | null,
	kind: Activity
): Promise<MembershipRow[]> {
	const memberships = await lockMemberships(change, userId)
	await change.trx
		.updateTable('users')
		.set({ deletionRequestedAt })
		.where('id', '=', userId)
		.execute()
	const entry = { targetId: userId, subjectId: userId }
	change.log(kind, { ...entry, schemeId: null })
	for (const { schemeId } of memberships) {
		change.log(kind, { ...entry, schemeId })
		change.announce(schemeId, ['members', 'schemes'])
	}
	return memberships
}

async function ask(change: Change, userId: string): Promise<void> {
	if ((await lockUser(change, userId)).deletionRequestedAt)
		throw conflict(
			'already_requested',
			'You have already asked for your account to be deleted.'
		)
	const memberships = await setRequest(change, userId, change.now, REQUESTED)
	await assertNoneStranded(change, memberships)
	for (const { id, schemeId } of memberships)
		await notify(change, {
			type: 'member',
			targetId: id,
			occasion: OCCASION,
			text: 'A member has asked for their account to be deleted',
			to: { schemeIds: [schemeId], holding: 'runScheme' }
		})
}

async function cancel(change: Change, userId: string): Promise<void> {
	for (const { id } of await setRequest(change, userId, null, CANCELLED))
		await withdrawNotifications(change, 'member', id, OCCASION)
	await forgetConfirmations(change, userId)
}

/** The request may have been made by someone who no longer holds the account. */
export const cancelWhenReclaimed: Reaction = on(
	'accountReclaimed',
	async (change, { userId }) => {
		if ((await lockUser(change, userId)).deletionRequestedAt)
			await cancel(change, userId)
	}
)

export const ownRequest: Endpoint[] = [
	answers(getDeletion, async ({ db, now, caller: { userId } }) => ({
		requestedAt: (await loadUser(db, userId, now)).deletionRequestedAt,
		schemes: await db
			.selectFrom(asked(now))
			.innerJoin('schemes', 'schemes.id', 'asked.schemeId')
			.select(['schemes.id', 'name', 'confirmedAt'])
			.where('userId', '=', userId)
			.orderBy('name')
			.execute()
	})),

	answers(requestDeletion, async ({ server, caller, body, write }) => {
		await checkOwnPassword(server, caller, body.password)
		await write(change => ask(change, caller.userId))
		await eraseIfDue(server, caller.userId)
	}),

	writes(cancelDeletion, async (change, { caller: { userId } }) => {
		if (!(await lockUser(change, userId)).deletionRequestedAt)
			throw conflict(
				'not_requested',
				'You have not asked for your account to be deleted.'
			)
		await cancel(change, userId)
	})
]

/** Someone who is about to be erased cannot found a scheme that would then have nobody. */
export const refuseLeavingFounder: Reaction = on(
	'membershipChanged',
	async (change, { before, after }) => {
		const { schemeId, userId } = after
		if (before || !anchorsScheme(after)) return
		if (!(await lockUser(change, userId)).deletionRequestedAt) return
		if (!(await coordinatorRemains(change, schemeId, userId)))
			throw conflict(
				'last_coordinator',
				'You cannot be a scheme’s only Coordinator while your account is waiting to be deleted. Cancel that request first.'
			)
	}
)
