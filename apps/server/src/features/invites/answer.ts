import { whyNotInvite } from '@crime-watch/contract/invite-policy'
import type { Acceptances } from '@crime-watch/contract/invites'
import { defaultPermissions } from '@crime-watch/contract/roles'

import type { Change } from '#access/change'
import { admit } from '#access/membership'
import { notify, withdrawNotifications } from '#access/notify'
import { Refusal, found } from '#access/refusal'
import type { MembershipRow } from '#access/tables'
import { attachToPremises } from '#features/premises'
import { loadPreset } from '#features/presets'

import { DECLINED, JOINED } from './activities.ts'
import { type FullInvitation, invitations } from './invitations.ts'
import { presentInviter } from './inviter.ts'
import { assertOpen, withdrawn, wrongCode } from './look-up.ts'

/** Locks the scheme and reads the invitation again, so that only one answer or revocation wins. */
async function claim(
	change: Change,
	{ schemeId, codeDigest }: FullInvitation
): Promise<FullInvitation> {
	await change.lock([schemeId])
	const invite = await invitations(change.trx, change.now)
		.where('codeDigest', '=', codeDigest)
		.executeTakeFirst()
	if (!invite) throw wrongCode()
	assertOpen(invite, change.now)
	change.announce(schemeId, ['invites', 'members'])
	await withdrawNotifications(change, 'invite', invite.id)
	return invite
}

/** The invitation with what it grants today, or a refusal. Nobody has joined yet. */
async function vet(
	change: Change,
	seen: FullInvitation
): Promise<FullInvitation> {
	const invite = await claim(change, seen)
	const { schemeId, role, presetId, invitedBy } = invite
	// An inviter's end date can pass before any sweep has revoked what they sent.
	const inviter = await presentInviter(change, schemeId, invitedBy)
	if (!inviter || whyNotInvite(inviter, invite)) throw withdrawn(invite)

	// Neither more than was offered, nor more than the scheme gives today.
	const usual = presetId
		? (await loadPreset(change.trx, schemeId, presetId)).permissions
		: defaultPermissions(role, inviter.roleDefaults)
	const permissions = invite.permissions.filter(name => usual.includes(name))
	return { ...invite, permissions }
}

async function join(
	change: Change,
	invite: FullInvitation,
	userId: string
): Promise<MembershipRow> {
	const {
		id,
		schemeId,
		role,
		permissions,
		presetId,
		premisesId,
		endsAt,
		invitedBy
	} = invite
	change.actor = { kind: 'user', userId }
	await change.trx
		.updateTable('invites')
		.set({ usedAt: change.now, usedBy: userId })
		.where('id', '=', id)
		.execute()
	const membership = await admit(
		change,
		{ schemeId, userId, role, permissions, presetId, endsAt, invitedBy },
		JOINED
	)
	if (premisesId) await attachToPremises(change, membership, premisesId)
	await notify(change, {
		type: 'member',
		targetId: membership.id,
		occasion: id,
		text: 'Someone you invited has joined',
		to: { schemeIds: [schemeId], userIds: [invitedBy] }
	})
	return membership
}

/** `whose` gives the account, and is called only once the code is known to be good. */
export async function accept(
	change: Change,
	seen: FullInvitation,
	whose: () => Promise<string> | string
): Promise<MembershipRow> {
	const invite = await vet(change, seen)
	return await join(change, invite, await whose())
}

/** One that no longer works is reported, and holds up no other. `theirs` are those that the person may accept. */
export async function acceptEach(
	change: Change,
	inviteIds: readonly string[],
	theirs: readonly FullInvitation[],
	userId: string
): Promise<Acceptances> {
	const results: Acceptances = []
	for (const inviteId of new Set(inviteIds)) {
		let invite
		try {
			invite = await vet(
				change,
				found(
					theirs.find(({ id }) => id === inviteId),
					'invitation'
				)
			)
		} catch (error) {
			if (!(error instanceof Refusal)) throw error
			results.push({ inviteId, reason: error.message })
			continue
		}
		await join(change, invite, userId)
		results.push({ inviteId, reason: null })
	}
	return results
}

export async function decline(
	change: Change,
	seen: FullInvitation
): Promise<void> {
	const { id, schemeId } = await claim(change, seen)
	await change.trx
		.updateTable('invites')
		.set({ declinedAt: change.now })
		.where('id', '=', id)
		.execute()
	change.log(DECLINED, { schemeId, targetId: id })
}
