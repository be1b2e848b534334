import { sql } from 'kysely'

import { inviteToSeveral } from '@crime-watch/contract/invites'
import { BARRIER_MESSAGES } from '@crime-watch/contract/membership'
import { may } from '@crime-watch/contract/policy'
import type { Reply } from '@crime-watch/contract/route'

import type { Change } from '#access/change'
import { type Endpoint, writes } from '#access/http/endpoint'
import { type Standing, standings } from '#access/standing'

import { type Batch, inviteAcross } from './invite.ts'
import { describeInviter } from './inviter.ts'

type Result = Omit<Reply<typeof inviteToSeveral>['items'][number], 'schemeId'>

const WHICH_PREMISES =
	'You manage more than one premises here. Invite them from this scheme, where you can say which.'

function refused(reason: string): Result {
	return { outcome: 'refused', reason }
}

/** Locks only the caller's own schemes, and reads their standing again once it has. */
async function lockOwn(
	change: Change,
	userId: string,
	schemeIds: string[]
): Promise<Standing[]> {
	const own = change.trx
		.selectFrom(standings(change.now).as('standing'))
		.selectAll()
		.where('userId', '=', userId)
	const among = (ids: string[]): Promise<Standing[]> =>
		own.where(sql<boolean>`"schemeId" = any(${ids})`).execute()
	const locked = (await among(schemeIds))
		.filter(({ barrier }) => barrier !== 'removed')
		.map(({ schemeId }) => schemeId)
	if (locked.length === 0) return []
	await change.lock(locked)
	return await among(locked)
}

export const invitingToSeveral: Endpoint = writes(
	inviteToSeveral,
	async (change, { caller, body }) => {
		const schemeIds = [...new Set(body.schemeIds)]
		const results = new Map<string, Result>()
		const batches: Batch[] = []
		for (const standing of await lockOwn(
			change,
			caller.userId,
			schemeIds
		)) {
			const { schemeId, barrier } = standing
			if (barrier) {
				results.set(schemeId, refused(BARRIER_MESSAGES[barrier]))
				continue
			}
			const inviter = await describeInviter(change.trx, standing)
			if (!may(inviter, 'manageMembers') && inviter.managed.length > 1)
				results.set(schemeId, refused(WHICH_PREMISES))
			else batches.push({ inviter, rows: [body], terms: body })
		}

		// Each scheme judges the row by the inviter's permissions and ceiling there.
		const outcomes = (await inviteAcross(change, batches)).flat()
		for (const [at, { outcome, reason, invite }] of outcomes.entries())
			results.set(batches[at]?.inviter.schemeId ?? '', {
				outcome:
					outcome === 'invalid' || outcome === 'duplicate'
						? 'refused'
						: outcome,
				reason,
				invite
			})
		return {
			items: schemeIds.map(schemeId => ({
				schemeId,
				...(results.get(schemeId) ?? refused(BARRIER_MESSAGES.removed))
			}))
		}
	}
)
