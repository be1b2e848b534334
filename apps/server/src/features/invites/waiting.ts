import { sql } from 'kysely'

import {
	acceptMyInvite,
	acceptMyInvites,
	declineMyInvite,
	listMyInvites
} from '@crime-watch/contract/invite-replies'

import type { Caller } from '#access/caller'
import type { Change } from '#access/change'
import { type Endpoint, answers, writes } from '#access/http/endpoint'
import { found } from '#access/refusal'
import type { Db } from '#platform/database/tables'

import { accept, acceptEach, decline } from './answer.ts'
import { type FullInvitation, invitations } from './invitations.ts'
import { isOpen } from './queries.ts'

/** Anyone can sign up with any address, so an unverified one is shown nothing. */
function addressedTo(
	db: Db,
	now: string,
	{ email, emailVerified }: Caller
): ReturnType<typeof invitations> {
	return invitations(db, now)
		.where('invites.email', '=', email)
		.where(sql.lit(emailVerified))
}

async function loadMine(
	{ trx, now }: Change,
	caller: Caller,
	inviteId: string
): Promise<FullInvitation> {
	return found(
		await addressedTo(trx, now, caller)
			.where('invites.id', '=', inviteId)
			.executeTakeFirst(),
		'invitation'
	)
}

export const waiting: Endpoint[] = [
	answers(listMyInvites, async ({ db, now, caller }) => ({
		items: await addressedTo(db, now, caller)
			.where(isOpen(now))
			.where('closedAt', 'is', null)
			.where(sql<boolean>`coalesce(invites."endsAt" > ${now}, true)`)
			.orderBy('invites.id', 'desc')
			.execute(),
		next: null
	})),

	writes(acceptMyInvite, async (change, { caller, params }) => ({
		membership: await accept(
			change,
			await loadMine(change, caller, params.inviteId),
			() => caller.userId
		)
	})),

	writes(acceptMyInvites, async (change, { caller, body: { inviteIds } }) => {
		const theirs = await addressedTo(change.trx, change.now, caller)
			.where(sql<boolean>`invites.id = any(${inviteIds})`)
			.execute()
		if (theirs.length > 0)
			await change.lock(theirs.map(invite => invite.schemeId))
		return {
			items: await acceptEach(change, inviteIds, theirs, caller.userId)
		}
	}),

	writes(declineMyInvite, async (change, { caller, params }) =>
		decline(change, await loadMine(change, caller, params.inviteId))
	)
]
