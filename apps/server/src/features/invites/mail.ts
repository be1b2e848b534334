import { type Updateable, sql } from 'kysely'

import { INVITE_LIMITS } from '@crime-watch/contract/invites'
import { shift } from '@crime-watch/contract/london'

import type { Change } from '#access/change'
import { type Server, job } from '#access/feature'
import { JOB, write } from '#access/write'
import type { Tables } from '#platform/database/tables'
import type { Queue } from '#platform/jobs/jobs'
import { MailError } from '#platform/mail/mailer'

import { proofOf } from './codes.ts'
import { type FullInvitation, invitations } from './invitations.ts'
import { invitationLetter } from './letter.ts'
import { isOpen } from './queries.ts'
import { stoppedSchemes } from './stop-mail.ts'
import type { StoredInvite } from './tables.ts'

interface Envelope {
	inviteIds: string[]
	/** A job for a code that has since been replaced finds nothing to send. */
	issuedAt: string
	reminder: boolean
}

const INVITE_MAIL: Queue<Envelope> = {
	name: 'invite-mail',
	givesWay: true
}
const REASON_LENGTH = 300
const MAIL_IS_DOWN =
	'Crime Watch could not use its mail server. If this goes on, tell whoever runs it.'

type Mailable = Pick<
	StoredInvite,
	'id' | 'email' | 'invitedBy' | 'issuedAt' | 'delivery'
>

/** Queues one email for each address among the invitations that may be sent. */
export async function queueLetters(
	change: Change,
	invites: readonly Mailable[],
	reminder: boolean = false
): Promise<void> {
	const letters = new Map<string, Envelope>()
	for (const { id, email, invitedBy, issuedAt, delivery } of invites) {
		if (!reminder && delivery !== 'queued') continue
		const key = `${email} ${invitedBy} ${issuedAt}`
		const letter = letters.get(key) ?? { inviteIds: [], issuedAt, reminder }
		letter.inviteIds.push(id)
		letters.set(key, letter)
	}
	await change.enqueue(INVITE_MAIL, [...letters.values()])
}

/** The next reminder day that is more than a day off, so that late mail is not chased at once. */
function nextReminder(issuedAt: string, now: string): string | null {
	return (
		INVITE_LIMITS.reminderDays
			.map(days => shift(issuedAt, { days }))
			.find(due => due > shift(now, { days: 1 })) ?? null
	)
}

function record(
	server: Server,
	invites: FullInvitation[],
	result: Updateable<Tables['invites']>
): Promise<void> {
	return write(server, JOB, async change => {
		await change.trx
			.updateTable('invites')
			.set(result)
			.where(
				sql<boolean>`"codeDigest" = any(${invites.map(invite => invite.codeDigest)})`
			)
			.execute()
		change.refresh(
			[...new Set(invites.map(invite => invite.invitedBy))],
			['invites']
		)
	})
}

export const sendInviteMail = job(
	INVITE_MAIL,
	async (server, { inviteIds, issuedAt, reminder }, { last }) => {
		const { db, keys, config, mailer } = server
		const now = server.clock.now().toISOString()
		const open = await invitations(db, now)
			.where(sql<boolean>`invites.id = any(${inviteIds})`)
			.where('issuedAt', '=', issuedAt)
			.where('delivery', 'in', reminder ? ['sent', 'filed'] : ['queued'])
			.where(isOpen(now))
			.orderBy('schemes.name')
			.execute()
		const paused = open.filter(invite => invite.closedAt)
		if (paused.length > 0 && !reminder)
			await record(server, paused, { delivery: 'held' })
		const due = open.filter(invite => !invite.closedAt)
		const stopped = await stoppedSchemes(server, due)
		const unwanted = due.filter(invite => stopped.has(invite.schemeId))
		if (unwanted.length > 0 && !reminder)
			await record(server, unwanted, { delivery: 'stopped' })
		const wanted = due.filter(invite => !stopped.has(invite.schemeId))
		const [first, ...others] = wanted
		if (!first) return

		try {
			await mailer.send(
				invitationLetter(server, [first, ...others], reminder)
			)
		} catch (error) {
			if (!(error instanceof MailError)) throw error
			// A spam filter may quote the link that it refused, and the inviter reads this.
			const mailReason = error.aboutLetter
				? `The mail server said: ${error.message}`
						.replace(new RegExp(proofOf(keys, first), 'gi'), '…')
						.slice(0, REASON_LENGTH)
				: MAIL_IS_DOWN
			const givenUp = error.permanent || last
			await record(
				server,
				wanted,
				givenUp ? { mailReason, delivery: 'failed' } : { mailReason }
			)
			if (givenUp) return
			// Such a quotation must not reach the log either.
			throw error.aboutLetter
				? new Error('The mail server put off an invitation')
				: error
		}
		await record(server, wanted, {
			delivery: config.smtpUrl ? 'sent' : 'filed',
			mailReason: null,
			sentAt: first.sentAt ?? now,
			remindAt: nextReminder(issuedAt, now)
		})
	}
)
