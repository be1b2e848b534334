import { sql } from 'kysely'

import { INVITE_LIMITS } from '@crime-watch/contract/invites'
import { shift } from '@crime-watch/contract/london'

import type { Change } from '#access/change'
import type { Sweep } from '#access/feature'
import { JOB, write } from '#access/write'

import { ERASED, RELEASED, REMINDED } from './activities.ts'
import { type Sender, takeAllowance } from './allowance.ts'
import { queueLetters } from './mail.ts'
import { isOpen } from './queries.ts'

export const sendReminders: Sweep = (server, now) =>
	write(server, JOB, async change => {
		const due = await change.trx
			.updateTable('invites')
			.set({ remindAt: null })
			.where('remindAt', '<=', now)
			.returning([
				'id',
				'schemeId',
				'email',
				'invitedBy',
				'issuedAt',
				'delivery',
				isOpen(now).as('open')
			])
			.execute()
		const open = due.filter(invite => invite.open)
		for (const { id, schemeId } of open)
			change.log(REMINDED, { schemeId, targetId: id })
		await queueLetters(change, open, true)
	})

async function release(change: Change, sender: Sender): Promise<void> {
	const { schemeId, userId } = sender
	await change.lock([schemeId])
	const held = await change.trx
		.selectFrom('invites')
		.select('id')
		.where(eb => eb.and({ schemeId, invitedBy: userId, delivery: 'held' }))
		.where(isOpen(change.now))
		.orderBy('id')
		.execute()
	const count = await takeAllowance(change, sender, held.length)
	if (count === 0) return
	const released = await change.trx
		.updateTable('invites')
		.set({ delivery: 'queued' })
		.where('delivery', '=', 'held')
		// With any to other schemes that belong in the same email.
		.where(
			sql<boolean>`(email, "invitedBy", "issuedAt") in (
				select email, "invitedBy", "issuedAt" from invites
				where id = any(${held.slice(0, count).map(invite => invite.id)})
			)`
		)
		.returning(['id', 'email', 'invitedBy', 'issuedAt', 'delivery'])
		.execute()
	change.log(RELEASED, { schemeId, targetId: schemeId, detail: { count } })
	change.announce(schemeId, ['invites'])
	await queueLetters(change, released)
}

/** Sends mail that was held back, oldest first, as far as the day's allowance now goes. */
export const releaseHeldMail: Sweep = async (server, now) => {
	const senders = await server.db
		.selectFrom('invites')
		.select(['schemeId', 'invitedBy as userId'])
		.distinct()
		.where('delivery', '=', sql.lit('held'))
		.where(isOpen(now))
		.where(
			'schemeId',
			'not in',
			server.db
				.selectFrom('schemes')
				.select('id')
				.where('closedAt', 'is not', null)
		)
		.execute()
	for (const sender of senders)
		await write(server, JOB, change => release(change, sender))
}

/** An invitation that led to nobody joining holds a stranger's address, so it is not kept. */
export const eraseOldInvites: Sweep = (server, now) =>
	write(server, JOB, async change => {
		const erased = await change.trx
			.deleteFrom('invites')
			.where('usedAt', 'is', null)
			.where(
				'issuedAt',
				'<=',
				shift(now, { days: -INVITE_LIMITS.keptDays })
			)
			.returning('schemeId')
			.execute()
		for (const [schemeId, { length: count }] of Map.groupBy(
			erased,
			row => row.schemeId
		)) {
			change.log(ERASED, {
				schemeId,
				targetId: schemeId,
				detail: { count }
			})
			change.announce(schemeId, ['invites'])
		}
	})
