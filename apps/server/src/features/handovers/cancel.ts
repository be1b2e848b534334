import {
	HANDOVER_LIMITS,
	cancelHandover
} from '@crime-watch/contract/handovers'
import { shift } from '@crime-watch/contract/london'

import type { Change } from '#access/change'
import type { Sweep } from '#access/feature'
import { type Endpoint, writes } from '#access/http/endpoint'
import { found } from '#access/refusal'
import { JOB, write } from '#access/write'

import { CANCELLED } from './activities.ts'
import { undateLeaver } from './leaver.ts'
import { endCover } from './loans.ts'
import { lockParts, logPart, moveTo, refreshProgress } from './progress.ts'
import { controlledBy, parts, stillOpen } from './queries.ts'
import type { Part } from './tables.ts'

export async function cancel(change: Change, part: Part): Promise<void> {
	await moveTo(change, part, 'cancelled')
	logPart(change, CANCELLED, part)
}

/** Undoes these parts, whose schemes are locked. */
export async function callOff(change: Change, open: Part[]): Promise<void> {
	for (const part of open) {
		await cancel(change, part)
		if (part.loan) await endCover(change, part)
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
					? endCover(change, part)
					: cancel(change, part))
			await refreshProgress(change, open)
		})
}

export const eraseOldHandovers: Sweep = ({ db }, now) =>
	db
		.deleteFrom('handovers')
		.where('endsAt', '<', shift(now, { days: -HANDOVER_LIMITS.keptDays }))
		.execute()
