import { sql } from 'kysely'

import type { Change } from '#access/change'
import { type Reaction, on } from '#access/events'
import { wentToPastAddress } from '#features/identity'

import { CANCELLED } from './activities.ts'
import { callOff, cancel } from './cancel.ts'
import {
	editPart,
	lockParts,
	logPart,
	moveTo,
	refreshProgress
} from './progress.ts'
import { type Parts, UNANSWERED, parts, stillOpen } from './queries.ts'
import type { Part } from './tables.ts'

/** The successor has gone. The leaver's date stands, and they can name another. */
async function standDown(change: Change, unanswered: Part[]): Promise<void> {
	for (const part of unanswered) {
		await moveTo(change, part, 'refused')
		logPart(change, CANCELLED, part)
	}
	await refreshProgress(change, unanswered)
}

export const reactions: Reaction[] = [
	// Someone whom the scheme shuts out, or lets in afresh, no longer has the place that they were handing over.
	on('membershipChanged', async (change, { before, after }) => {
		if (!before) return
		const rejoined =
			before.status === 'removed'
				? after.status !== 'removed'
				: after.joinedAt !== before.joinedAt
		if (
			!rejoined &&
			(after.status === 'active' || before.status === after.status)
		)
			return
		const movedOn =
			after.status === 'removed' &&
			(change.actor.userId === after.userId ||
				(!!after.endsAt && after.endsAt <= change.now))
		const open = await parts(change.trx)
			.where('membershipId', '=', after.id)
			.where('state', 'in', UNANSWERED)
			.execute()
		const lapsed = open.filter(
			part =>
				rejoined ||
				part.kind === 'cover' ||
				!(movedOn || part.outlivesLeaver)
		)
		for (const part of lapsed) await cancel(change, part)
		await refreshProgress(change, lapsed)
	}),

	on('leavingOrganisation', async (change, { organisationId, userId }) => {
		const ours = (all: Parts): Parts =>
			all.where('organisationId', '=', organisationId)
		for (const part of await ours(parts(change.trx))
			.where('leaverId', '=', userId)
			.execute())
			await editPart(change, part, { outlivesLeaver: true })
		const toThem = await lockParts(change, all =>
			ours(all).where('successorId', '=', userId)
		)
		await callOff(
			change,
			toThem.filter(part => part.loan)
		)
		await standDown(
			change,
			toThem.filter(part => part.state === 'waiting')
		)
	}),

	// The organisation no longer speaks for this membership, nor sees its handovers.
	on('holdingChanged', async (change, { membershipId, organisationId }) => {
		await callOff(
			change,
			await parts(change.trx)
				.where('membershipId', '=', membershipId)
				.whereRef('namedBy', '<>', 'leaverId')
				.where('loan', 'is', null)
				.where(stillOpen(change.now))
				.execute()
		)
		await change.trx
			.updateTable('handoverParts')
			.set({ organisationId })
			.where('membershipId', '=', membershipId)
			.execute()
	}),

	on('userErased', async (change, { userId, email }) => {
		const named = sql<boolean>`("successorId" = ${userId} or "successorEmail" = ${email}
			or ("successorId" is null and ${wentToPastAddress(userId, 'successorEmail', sql.ref('handovers.createdAt'))}))`
		const theirs = await lockParts(change, all =>
			all.where(named).where('state', 'in', UNANSWERED)
		)
		await standDown(change, theirs)
		await change.trx
			.updateTable('handovers')
			.set({ successorId: userId, successorEmail: '' })
			.where(named)
			.execute()
	})
]
