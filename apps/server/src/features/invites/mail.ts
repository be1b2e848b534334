import { sayDay } from '@crime-watch/contract/london'
import { aRole } from '@crime-watch/contract/roles'

import { job } from '#access/feature'
import type { Queue } from '#platform/jobs/jobs'

import { openCode } from './codes.ts'

export const INVITE_MAIL: Queue<{ inviteId: string }> = { name: 'invite-mail' }

export const sendInviteMail = job(
	INVITE_MAIL,
	async ({ db, keys, mailer }, { inviteId }) => {
		const invite = await db
			.selectFrom('invites')
			.innerJoin('schemes', 'schemes.id', 'invites.schemeId')
			.innerJoin('users', 'users.id', 'invites.invitedBy')
			.select([
				'invites.email',
				'role',
				'sealedCode',
				'expiresAt',
				'schemes.name',
				'users.displayName'
			])
			.where('invites.id', '=', inviteId)
			.where('revokedAt', 'is', null)
			.executeTakeFirst()
		if (!invite) return
		await mailer.send({
			to: invite.email,
			subject: `You are invited to join ${invite.name}`,
			heading: `Join ${invite.name}`,
			paragraphs: [
				`${invite.displayName} has invited you to join as ${aRole(invite.role)}.`,
				`Open Crime Watch and enter this code by ${sayDay(invite.expiresAt)}.`
			],
			code: openCode(keys, invite.sealedCode)
		})
	}
)
