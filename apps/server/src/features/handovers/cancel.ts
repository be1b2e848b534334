import { isDeepStrictEqual } from 'node:util'

import {
	HANDOVER_LIMITS,
	cancelHandover
} from '@crime-watch/contract/handovers'
import { shift } from '@crime-watch/contract/london'

import type { Change } from '#access/change'
import type { Sweep } from '#access/feature'
import { type Endpoint, writes } from '#access/http/endpoint'
import { changeMembership, findMembership } from '#access/membership'
import { found } from '#access/refusal'
import { JOB, write } from '#access/write'
import { tellMembers } from '#features/notices'
import { isLastCoordinator, keepingHolding } from '#features/organisations'

import { CANCELLED, COVER_ENDED } from './activities.ts'
import { undateLeaver } from './leaver.ts'
import {
	editPart,
	lockParts,
	logPart,
	moveTo,
	refreshProgress
} from './progress.ts'
import { controlledBy, parts, stillOpen } from './queries.ts'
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
	await keepingHolding(change, own.id, () =>
		changeMembership(change, own, edit, COVER_ENDED)
	)
	await tellMembers(change, {
		schemeId: part.schemeId,
		userIds: [own.userId],
		text: 'The cover that you were giving in this scheme has ended.'
	})
}

export async function cancel(change: Change, part: Part): Promise<void> {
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
