import {
	answerHandoverOffer,
	answerHandoverRequest
} from '@crime-watch/contract/handovers'

import type { Change } from '#access/change'
import { type Endpoint, writes } from '#access/http/endpoint'
import { markRead, notify } from '#access/notify'
import { conflict, found } from '#access/refusal'

import { ACCEPTED, DECLINED, REFUSED } from './activities.ts'
import { lockParts, logPart, moveTo, refreshProgress } from './progress.ts'
import { offeredTo, parts } from './queries.ts'
import { approve, putToScheme } from './successor.ts'
import type { Part } from './tables.ts'

function tellNamers(
	change: Change,
	part: Part,
	occasion: string,
	text: string
): Promise<void> {
	return notify(change, {
		type: 'handover',
		targetId: part.handoverId,
		occasion,
		text,
		to: {
			people: [...new Set([part.leaverId, part.namedBy])],
			schemeId: null
		}
	})
}

function hasRunOut({ now }: Change, part: Part): boolean {
	return part.kind === 'cover' && part.endsAt <= now
}

export const answering: Endpoint[] = [
	writes(
		answerHandoverOffer,
		async (
			change,
			{ caller, params: { handoverId }, body: { accept } }
		) => {
			const offered = await lockParts(change, all =>
				all
					.where('handoverId', '=', handoverId)
					.where(offeredTo(caller))
					.where('state', '=', 'offered')
			)
			const first = found(
				offered.find(
					part =>
						part.leaverId !== caller.userId &&
						!hasRunOut(change, part)
				),
				'handover'
			)
			if (accept)
				await change.trx
					.updateTable('handovers')
					.set({ successorId: caller.userId })
					.where('id', '=', handoverId)
					.execute()
			for (const part of offered) {
				logPart(change, accept ? ACCEPTED : REFUSED, part)
				await (accept
					? putToScheme(change, part, caller.userId)
					: moveTo(change, part, 'refused'))
			}
			await markRead(change, 'handover', handoverId)
			await tellNamers(
				change,
				first,
				'answered',
				accept
					? 'The person you named has accepted'
					: 'The person you named has said no'
			)
			await refreshProgress(change, offered)
		}
	),

	writes(
		answerHandoverRequest,
		async (change, { params: { schemeId, requestId }, body }) => {
			const part = found(
				await parts(change.trx)
					.where('handoverParts.id', '=', requestId)
					.where('schemeId', '=', schemeId)
					.executeTakeFirst(),
				'handover'
			)
			const { successorId } = part
			if (
				part.state !== 'waiting' ||
				!successorId ||
				hasRunOut(change, part)
			)
				throw conflict(
					'already_answered',
					'That is no longer waiting for an answer.'
				)
			if (body.approve) await approve(change, part, successorId)
			else {
				await moveTo(change, part, 'declined')
				logPart(change, DECLINED, part, successorId)
				await tellNamers(
					change,
					part,
					part.id,
					'A scheme has declined the person you named'
				)
			}
			await refreshProgress(change, [part])
		},
		{ locks: true }
	)
]
