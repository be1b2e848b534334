import { whyNotInvite } from '@crime-watch/contract/invite-policy'
import { defaultPermissions } from '@crime-watch/contract/roles'

import type { Change } from '#access/change'
import { admit } from '#access/membership'
import { notify, withdrawNotifications } from '#access/notify'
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

/** `whose` gives the account, and is called only once the code is known to be good. */
export async function accept(
	change: Change,
	seen: FullInvitation,
	whose: () => Promise<string> | string
): Promise<MembershipRow> {
	const invite = await claim(change, seen)
	const { id, schemeId, role, presetId, premisesId, endsAt, invitedBy } =
		invite
	// An inviter's end date can pass before any sweep has revoked what they sent.
	const inviter = await presentInviter(change, schemeId, invitedBy)
	if (!inviter || whyNotInvite(inviter, invite)) throw withdrawn(invite)

	// Neither more than was offered, nor more than the scheme gives today.
	const usual = presetId
		? (await loadPreset(change.trx, schemeId, presetId)).permissions
		: defaultPermissions(role, inviter.roleDefaults)
	const permissions = invite.permissions.filter(name => usual.includes(name))

	const userId = await whose()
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
