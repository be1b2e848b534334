import {
	type InviteBulkResult,
	type InviteChoice,
	isUnsettled,
	resendInvite,
	resendInvites,
	revokeInvite,
	revokeInvites
} from '@crime-watch/contract/invite-follow-up'
import { whyNotInvite } from '@crime-watch/contract/invite-policy'
import {
	INVITE_LIMITS,
	type InviteState,
	type IssuedInvite
} from '@crime-watch/contract/invites'

import type { Change } from '#access/change'
import { type Endpoint, writes } from '#access/http/endpoint'
import {
	type Refusal,
	badField,
	conflict,
	forbidden,
	found
} from '#access/refusal'
import type { Standing } from '#access/standing'

import { CORRECTED, RESENT } from './activities.ts'
import { type Inviter, loadInviter } from './inviter.ts'
import { type Draft, issueInvites } from './issue.ts'
import { TAKEN_REASONS, takenAddresses } from './judge.ts'
import { queueLetters } from './mail.ts'
import {
	type DescribedInvite,
	chosenInvites,
	isUnsettledRow
} from './queries.ts'
import { revokeThese } from './revoke.ts'

interface Chosen {
	inviter: Inviter
	invites: DescribedInvite[]
}

type Refused = Map<DescribedInvite, Refusal>

const SETTLED: Partial<Record<InviteState, string>> = {
	joined: 'This person has already joined. Manage them from Members.',
	declined:
		'This invitation was declined. Send a new one if they have changed their mind.',
	revoked: 'This invitation has been revoked. Send a new one if you need to.'
}

async function choose(
	change: Change,
	standing: Standing,
	choice: InviteChoice
): Promise<Chosen> {
	const { trx, server, now } = change
	const inviter = await loadInviter(trx, standing)
	const chosen = chosenInvites(
		trx,
		{ config: server.config, now },
		inviter,
		choice
	)
	// Those picked by id are each accounted for; a filter passes over the settled.
	const invites = await (
		'ids' in choice ? chosen : chosen.where(isUnsettledRow)
	)
		.orderBy('id', 'desc')
		.limit(INVITE_LIMITS.rows + 1)
		.execute()
	if (invites.length > INVITE_LIMITS.rows)
		throw badField(
			'matching',
			`More than ${INVITE_LIMITS.rows} invitations match. Narrow the list first.`
		)
	return { inviter, invites }
}

function whyNotChange(
	inviter: Inviter,
	invite: DescribedInvite
): Refusal | undefined {
	const reason = whyNotInvite(inviter, invite)
	if (reason) return forbidden(reason)
	if (
		isUnsettled({
			state: invite.state,
			stranded: invite.revokedFor === 'inviter'
		})
	)
		return undefined
	return conflict(`invite_${invite.state}`, SETTLED[invite.state] ?? '')
}

function toDraft(
	inviter: Inviter,
	invite: DescribedInvite,
	email: string
): Draft {
	const {
		id,
		name,
		nameKey,
		role,
		permissions,
		presetId,
		premisesId,
		endsAt,
		createdAt
	} = invite
	// A note is its writer's own words, and does not go out under another's name.
	const note = invite.invitedBy === inviter.userId ? invite.note : null
	return {
		id,
		email,
		name,
		nameKey,
		role,
		permissions,
		presetId,
		premisesId,
		endsAt,
		note,
		createdAt
	}
}

async function resend(
	change: Change,
	{ inviter, invites }: Chosen,
	correction?: string
): Promise<{ issued: IssuedInvite[]; refused: Refused }> {
	const { schemeId } = inviter
	const taken = await takenAddresses(
		change.trx,
		schemeId,
		invites.map(invite => correction ?? invite.email),
		change.now
	)

	function whyNotResend(
		invite: DescribedInvite,
		email: string
	): Refusal | undefined {
		const holder = taken.get(email)
		if (holder && holder.id !== invite.id)
			return conflict(
				`already_${holder.outcome}`,
				TAKEN_REASONS[holder.outcome],
				'email'
			)
		if (invite.endsAt && invite.endsAt <= change.now)
			return conflict(
				'invite_ended',
				'The end date on this invitation has passed. Revoke it and send a new one.'
			)
		return undefined
	}

	const refused: Refused = new Map()
	const drafts: Draft[] = []
	for (const invite of invites) {
		const email = correction ?? invite.email
		const refusal =
			whyNotChange(inviter, invite) ?? whyNotResend(invite, email)
		if (refusal) {
			refused.set(invite, refusal)
			continue
		}
		taken.set(email, { outcome: 'invited', id: invite.id })
		if (invite.revokedFor) change.announce(schemeId, ['schemes'])
		drafts.push(toDraft(inviter, invite, email))
		change.log(email === invite.email ? RESENT : CORRECTED, {
			schemeId,
			targetId: invite.id
		})
	}
	const issued = await issueInvites(change, inviter, drafts)
	await queueLetters(
		change,
		issued.map(({ row }) => row)
	)
	return { issued: issued.map(({ invite }) => invite), refused }
}

async function revoke(
	change: Change,
	{ inviter, invites }: Chosen
): Promise<Refused> {
	const refused: Refused = new Map()
	for (const invite of invites) {
		const refusal = whyNotChange(inviter, invite)
		if (refusal) refused.set(invite, refusal)
	}
	await revokeThese(
		change,
		inviter.schemeId,
		invites.filter(invite => !refused.has(invite)),
		'choice'
	)
	return refused
}

function throwFirst(refused: Refused): void {
	const [refusal] = refused.values()
	if (refusal) throw refusal
}

function summarise({ invites }: Chosen, refused: Refused): InviteBulkResult {
	return {
		done: invites.length - refused.size,
		skipped: [...refused].map(([{ id, email }, { message }]) => ({
			id,
			email,
			reason: message
		}))
	}
}

export const followingUp: Endpoint[] = [
	writes(
		resendInvite,
		async (change, { standing, params, body }) => {
			const chosen = await choose(change, standing, {
				ids: [params.inviteId]
			})
			const { issued, refused } = await resend(change, chosen, body.email)
			throwFirst(refused)
			return found(issued[0], 'invitation')
		},
		{ locks: true }
	),

	writes(
		revokeInvite,
		async (change, { standing, params }) => {
			const chosen = await choose(change, standing, {
				ids: [params.inviteId]
			})
			found(chosen.invites[0], 'invitation')
			throwFirst(await revoke(change, chosen))
		},
		{ locks: true }
	),

	writes(
		resendInvites,
		async (change, { standing, body }) => {
			const chosen = await choose(change, standing, body)
			return summarise(chosen, (await resend(change, chosen)).refused)
		},
		{ locks: true }
	),

	writes(
		revokeInvites,
		async (change, { standing, body }) => {
			const chosen = await choose(change, standing, body)
			return summarise(chosen, await revoke(change, chosen))
		},
		{ locks: true }
	)
]
