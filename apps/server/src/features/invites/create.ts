import { INVITE_DAYS, createInvite } from '@crime-watch/contract/invites'
import { shift } from '@crime-watch/contract/london'
import { startingPermissions, whyNotGrant } from '@crime-watch/contract/policy'

import { activity } from '#access/activity'
import { writes } from '#access/http/endpoint'
import { newId } from '#access/ids'
import { refuseIf } from '#access/refusal'

import { newCode, storedCode } from './codes.ts'
import { INVITE_MAIL } from './mail.ts'

const INVITED = activity('invite.created', 'invite', 'sent an invitation')

export const createInviteEndpoint = writes(
	createInvite,
	async (change, { server, caller, standing, body: { email, role } }) => {
		const { schemeId } = standing
		const { roleDefaults } = await change.trx
			.selectFrom('schemes')
			.select('roleDefaults')
			.where('id', '=', schemeId)
			.executeTakeFirstOrThrow()
		const permissions = startingPermissions(standing, role, roleDefaults)
		refuseIf(whyNotGrant(standing, { role, permissions }))

		const code = newCode()
		const invite = await change.trx
			.insertInto('invites')
			.values({
				id: newId(),
				schemeId,
				email,
				role,
				permissions,
				invitedBy: caller.userId,
				...storedCode(server.keys, code),
				expiresAt: shift(change.now, { days: INVITE_DAYS }),
				createdAt: change.now
			})
			.returningAll()
			.executeTakeFirstOrThrow()
		change.log(INVITED, { schemeId, targetId: invite.id, detail: { role } })
		if (caller.emailVerified)
			await change.enqueue(INVITE_MAIL, [{ inviteId: invite.id }])
		return { ...invite, code, emailed: caller.emailVerified }
	},
	{ locks: true }
)
