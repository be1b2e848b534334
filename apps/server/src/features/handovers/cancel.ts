import { isDeepStrictEqual } from 'node:util'

import {
	HANDOVER_LIMITS,
	cancelHandover
} from '@crime-watch/contract/handovers'
import { shift } from '@crime-watch/contract/london'

import type { Change } from '#access/change'
import { type Reaction, on } from '#access/events'
import type { Sweep } from '#access/feature'
import { type Endpoint, writes } from '#access/http/endpoint'
import { changeMembership, findMembership } from '#access/membership'
import { found } from '#access/refusal'
import { JOB, write } from '#access/write'
import { tellMembers } from '#features/notices'
import { isLastCoordinator } from '#features/organisations'

import { CANCELLED, COVER_ENDED } from './activities.ts'
import { undateLeaver } from './leaver.ts'
import {
	editPart,
	lockParts,
	logPart,
	moveTo,
	refreshProgress
} from './progress.ts'
import { UNANSWERED, controlledBy, parts, stillOpen } from './queries.ts'
import type { Loan, Part } from './tables.ts'

/** Takes back what cover lent, and leaves alone whatever the scheme has since decided for itself. */
async function endCover(
	change: Change,
	part: Part,
	{ before, during }: Loan
): Promise<void> {
	await editPart(change, part, { loan: null })
	const own = await findMembership(
		change,
		part.schemeId,
		part.successorId ?? ''
	)
	if (
		!own ||
		own.status === 'removed' ||
		(await isLastCoordinator(change, own))
	)
		return
	const sameEnd = own.endsAt === during.endsAt
	if (before ? isDeepStrictEqual(before, during) : !sameEnd) return
	const edit = before
		? {
				role: own.role === during.role ? before.role : own.role,
				permissions:
					own.role === during.role
						? own.permissions.filter(
								name =>
									before.permissions.includes(name) ||
									!during.permissions.includes(name)
							)
						: own.permissions,
				presetId:
					before.presetId === own.presetId ? own.presetId : null,
				endsAt: sameEnd ? before.endsAt : own.endsAt
			}
		: { status: 'removed' as const }
	await changeMembership(change, own, edit, COVER_ENDED)
	await tellMembers(change, {
		schemeId: part.schemeId,
		userIds: [own.userId],
		text: 'The cover that you were giving in this scheme has ended.'
	})
}

async function cancel(change: Change, part: Part): Promise<void> {
	await moveTo(change, part, 'cancelled')
	logPart(change, CANCELLED, part)
}

/** Undoes these parts, whose schemes are locked. */
export async function callOff(change: Change, open: Part[]): Promise<void> {
	for (const part of open) {
		await cancel(change, part)
		if (part.loan) await endCover(change, part, part.loan)
		await undateLeaver(change, part)
	}
	await refreshProgress(change, open)
}

export const cancelling: Endpoint = writes(
	cancelHandover,
	async (change, { caller, params }) => {
		const open = await lockParts(change, all =>
			all
				.where('handoverId', '=', params.handoverId)
				.where(controlledBy(caller.userId))
				.where(stillOpen(change.now))
		)
		found(open[0], 'handover')
		await callOff(change, open)
	}
)

export const reactions: Reaction[] = [
	// Someone whom the scheme shuts out has no place left to hand over.
	on('membershipChanged', async (change, { before, after }) => {
		if (after.status === 'active' || before?.status === after.status) return
		const movedOn =
			after.status === 'removed' &&
			(change.actor.userId === after.userId ||
				(!!after.endsAt && after.endsAt <= change.now))
		const open = await parts(change.trx)
			.where('membershipId', '=', after.id)
			.where('state', 'in', UNANSWERED)
			.execute()
		const lapsed = open.filter(
			part => part.kind === 'cover' || !(movedOn || part.outlivesLeaver)
		)
		for (const part of lapsed) await cancel(change, part)
		await refreshProgress(change, lapsed)
	}),

	on('leavingOrganisation', ({ trx }, { membershipIds }) =>
		membershipIds.length > 0
			? trx
					.updateTable('handoverParts')
					.set({ outlivesLeaver: true })
					.where('membershipId', 'in', membershipIds)
					.execute()
			: undefined
	),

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
		const theirs = await lockParts(change, all =>
			all
				.where(eb =>
					eb.or({ successorId: userId, successorEmail: email })
				)
				.where('state', 'in', UNANSWERED)
		)
		for (const part of theirs) await cancel(change, part)
		await change.trx
			.updateTable('handovers')
			.set({ successorId: userId, successorEmail: '' })
			.where(eb => eb.or({ successorId: userId, successorEmail: email }))
			.execute()
	})
]

export const endCoverOnDate: Sweep = async (server, now) => {
	const due = await parts(server.db)
		.where('kind', '=', 'cover')
		.where('handovers.endsAt', '<=', now)
		.where(stillOpen(now))
		.execute()
	for (const handoverId of new Set(due.map(part => part.handoverId)))
		await write(server, JOB, async change => {
			const open = await lockParts(change, all =>
				all.where('handoverId', '=', handoverId).where(stillOpen(now))
			)
			for (const part of open)
				await (part.loan
					? endCover(change, part, part.loan)
					: cancel(change, part))
			await refreshProgress(change, open)
		})
}

export const eraseOldHandovers: Sweep = ({ db }, now) =>
	db
		.deleteFrom('handovers')
		.where('endsAt', '<', shift(now, { days: -HANDOVER_LIMITS.keptDays }))
		.execute()
