import {
	type InviteChoice,
	exportInvites,
	getInvite,
	getInviteProgress,
	listInvites
} from '@crime-watch/contract/invite-follow-up'
import {
	INVITE_STATE_LABELS,
	type IssuedInvite
} from '@crime-watch/contract/invites'
import { londonDay } from '@crime-watch/contract/london'
import { ROLE_LABELS } from '@crime-watch/contract/roles'

import type { Change } from '#access/change'
import { type Endpoint, answers, writes } from '#access/http/endpoint'
import { paginate } from '#access/paging'
import { found } from '#access/refusal'
import { csvStream } from '#platform/csv'

import { EXPORTED } from './activities.ts'
import { type Inviter, loadInviter } from './inviter.ts'
import { presentInvite, stateReason } from './present.ts'
import { loadProgress } from './progress.ts'
import {
	type DescribedInvite,
	chosenInvites,
	visibleInvites
} from './queries.ts'

/** The chosen invitations whose codes work and are this inviter's to see, oldest first. */
export async function invitesWithCodes(
	{ trx, server, now }: Change,
	inviter: Inviter,
	choice: InviteChoice
): Promise<IssuedInvite[]> {
	const rows = await chosenInvites(
		trx,
		{ config: server.config, now },
		inviter,
		choice
	)
		.orderBy('id')
		.execute()
	return rows
		.map(row => presentInvite(server, inviter, row))
		.filter((invite): invite is IssuedInvite => invite.code !== null)
}

const dayOf = (moment: string | null): string | null =>
	moment && londonDay(moment)

export const reads: Endpoint[] = [
	answers(listInvites, async ({ db, server, now, standing, query }) => {
		const inviter = await loadInviter(db, standing)
		const { items, next } = await paginate(
			visibleInvites(db, { config: server.config, now }, inviter, query),
			query,
			{ by: ['invites.id'], descending: true }
		)
		return {
			items: items.map(row => presentInvite(server, inviter, row)),
			next
		}
	}),

	answers(getInvite, async ({ db, server, now, standing, params }) => {
		const inviter = await loadInviter(db, standing)
		const row = await visibleInvites(
			db,
			{ config: server.config, now },
			inviter
		)
			.where('id', '=', params.inviteId)
			.executeTakeFirst()
		return presentInvite(server, inviter, found(row, 'invitation'))
	}),

	answers(getInviteProgress, async ({ db, server, now, standing }) =>
		loadProgress(
			db,
			{ config: server.config, now },
			await loadInviter(db, standing)
		)
	),

	writes(exportInvites, async (change, { server, now, standing, query }) => {
		const { schemeId } = standing
		const inviter = await loadInviter(change.trx, standing)
		const rows = await visibleInvites(
			change.trx,
			{ config: server.config, now },
			inviter,
			query
		)
			.orderBy('id')
			.execute()
		change.log(EXPORTED, { schemeId, targetId: schemeId })
		return {
			filename: `invitations-${londonDay(now)}.csv`,
			content: csvStream<DescribedInvite>(
				{
					Email: row => row.email,
					Name: row => row.name,
					Role: row => ROLE_LABELS[row.role],
					Premises: row => row.premises,
					State: row => INVITE_STATE_LABELS[row.state],
					Reason: row => stateReason(server, row),
					'Invited by': row => row.inviterName,
					Invited: row => dayOf(row.createdAt),
					Expires: row => dayOf(row.expiresAt),
					Joined: row => dayOf(row.usedAt)
				},
				rows
			)
		}
	})
]
