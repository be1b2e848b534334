import { DELETION_DAYS } from '@crime-watch/contract/erasure'
import { fold } from '@crime-watch/contract/fold'
import { shift } from '@crime-watch/contract/london'
import { FORMER_MEMBER } from '@crime-watch/contract/people'
import { TOPICS } from '@crime-watch/contract/route'

import { activity } from '#access/activity'
import type { Change } from '#access/change'
import type { Server, Sweep } from '#access/feature'
import { changeMembership } from '#access/membership'
import type { UserRow } from '#access/tables'
import { JOB, write } from '#access/write'
import { forgetPastAddresses, signOutDevices } from '#features/identity'
import type { Db } from '#platform/database/tables'

import {
	asked,
	forgetConfirmations,
	lockMemberships,
	lockUser
} from './queries.ts'

const ERASED = activity('account.erased', 'user', 'erased an account')
const MEMBER_ERASED = activity(
	'member.erased',
	'membership',
	'erased the account of a member who had asked for it'
)

// Names every column, so that a new one cannot be overlooked.
const BLANK: Omit<UserRow, 'id' | 'createdAt' | 'erasedAt'> = {
	email: null,
	emailVerifiedAt: null,
	passwordHash: null,
	displayName: FORMER_MEMBER,
	nameKey: fold(FORMER_MEMBER),
	premises: null,
	photoId: null,
	twoStepEnabled: false,
	badgeKind: null,
	badgeLabel: null,
	badgeExpiresAt: null,
	mutedTypes: [],
	schemeGrouping: 'pressing',
	lastSeenAt: null,
	deletionRequestedAt: null
}

function dueUsers(db: Db, now: string) {
	return db
		.selectFrom('users')
		.select('id')
		.where('deletionRequestedAt', 'is not', null)
		.where(({ or, eb, not, exists, selectFrom }) =>
			or([
				eb(
					'deletionRequestedAt',
					'<=',
					shift(now, { days: -DELETION_DAYS })
				),
				not(
					exists(
						selectFrom(asked(now))
							.select('membershipId')
							.whereRef('userId', '=', 'users.id')
							.where('confirmedAt', 'is', null)
					)
				)
			])
		)
}

async function erase(
	change: Change,
	userId: string,
	email: string
): Promise<void> {
	const { trx, now } = change
	for (const membership of await lockMemberships(change, userId)) {
		await changeMembership(
			change,
			membership,
			{ status: 'removed' },
			MEMBER_ERASED,
			{ evenIfLast: true }
		)
		// Their name is on whatever they wrote.
		change.announce(membership.schemeId, TOPICS)
	}
	await signOutDevices(change, userId)
	await change.emit('userErased', { userId, email })

	await forgetConfirmations(change, userId)
	for (const table of ['emailCodes', 'notifications'] as const)
		await trx.deleteFrom(table).where('userId', '=', userId).execute()
	await trx
		.updateTable('users')
		.set({ ...BLANK, erasedAt: now })
		.where('id', '=', userId)
		.execute()
	change.log(ERASED, { schemeId: null, targetId: userId, subjectId: userId })
}

/** Erases someone who has asked, if no scheme has yet to confirm or the time is up. */
export async function eraseIfDue(
	server: Server,
	userId: string
): Promise<void> {
	const addresses = await write(server, JOB, async change => {
		const { email } = await lockUser(change, userId)
		const due = await dueUsers(change.trx, change.now)
			.where('id', '=', userId)
			.executeTakeFirst()
		if (!due || !email) return []
		await erase(change, userId, email)
		return [email, ...(await forgetPastAddresses(change, userId))]
	})
	for (const address of addresses) await server.mailer.forget(address)
}

/** One account that cannot be erased does not hold up the rest. */
export const eraseDueAccounts: Sweep = async (server, now) => {
	const failures: unknown[] = []
	for (const { id } of await dueUsers(server.db, now).execute())
		await eraseIfDue(server, id).catch((error: unknown) =>
			failures.push(error)
		)
	if (failures.length > 0) throw failures[0]
}
