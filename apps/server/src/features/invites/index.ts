import type { Feature } from '#access/feature'
import { verifiedAddressOf } from '#access/people'

import { setAllowance } from './allowance.ts'
import { serveAppLinks } from './app-links.ts'
import { followingUp } from './follow-up.ts'
import { inviting } from './invite.ts'
import { serveLandingPage } from './landing.ts'
import { sendInviteMail } from './mail.ts'
import { awaitingReissue } from './queries.ts'
import { reactions } from './reactions.ts'
import { reads } from './reads.ts'
import { redeeming } from './redeem.ts'
import { invitingToSeveral } from './several.ts'
import { serveStopPage } from './stop-mail.ts'
import { eraseOldInvites, releaseHeldMail, sendReminders } from './sweeps.ts'
import { waiting } from './waiting.ts'

export { inviteAcross } from './invite.ts'
export { type Inviter, loadInviter } from './inviter.ts'
export { type Verdict, judgeRows } from './judge.ts'
export { WAYS_ON } from './landing.ts'
export { pendingInvites } from './queries.ts'
export { invitesWithCodes } from './reads.ts'

export const feature: Feature = {
	endpoints: [
		...inviting,
		invitingToSeveral,
		...reads,
		...followingUp,
		...redeeming,
		...waiting
	],
	pages(http, server) {
		serveLandingPage(http, server)
		serveStopPage(http, server)
		serveAppLinks(http, server.config.appLinks)
	},
	reactions,
	jobs: [sendInviteMail],
	everyMinute: [sendReminders, releaseHeldMail],
	daily: [eraseOldInvites],
	counts: [{ tile: 'members', waiting: awaitingReissue }],
	commands: [setAllowance],
	exportUser: async (db, userId) => ({
		invitationsAccepted: await db
			.selectFrom('invites')
			.select([
				'schemeId',
				'email',
				'name',
				'role',
				'note',
				'createdAt',
				'usedAt'
			])
			.where('usedBy', '=', userId)
			.execute(),
		invitationsReceived: await db
			.selectFrom('invites')
			.select([
				'schemeId',
				'name',
				'role',
				'note',
				'createdAt',
				'declinedAt',
				'revokedAt'
			])
			.where('email', '=', verifiedAddressOf(userId))
			.where('usedAt', 'is', null)
			.execute(),
		invitationsSent: await db
			.selectFrom('invites')
			.select(['schemeId', 'role', 'note', 'createdAt'])
			.where('invitedBy', '=', userId)
			.execute()
	})
}
