import type { Updateable } from 'kysely'

import type { HandoverState } from '@crime-watch/contract/handovers'

import type { Activity } from '#access/activity'
import type { Change } from '#access/change'
import { withdrawNotifications } from '#access/notify'
import { verifiedUserId } from '#access/people'
import type { MembershipRow } from '#access/tables'
import { administratorsOf } from '#features/organisations'
import type { Tables } from '#platform/database/tables'

import { type Parts, parts } from './queries.ts'
import type { Part } from './tables.ts'

/** Locks the schemes of some parts, then reads those parts afresh. */
export async function lockParts(
	change: Change,
	narrow: (all: Parts) => Parts
): Promise<Part[]> {
	const query = narrow(parts(change.trx))
	const seen = await query.execute()
	if (seen.length === 0) return []
	await change.lock(seen.map(part => part.schemeId))
	return await query.execute()
}

export function leaverIn({ trx }: Change, part: Part): Promise<MembershipRow> {
	return trx
		.selectFrom('memberships')
		.selectAll()
		.where('id', '=', part.membershipId)
		.executeTakeFirstOrThrow()
}

export async function editPart(
	{ trx }: Change,
	part: Part,
	edit: Updateable<Tables['handoverParts']>
): Promise<void> {
	await trx
		.updateTable('handoverParts')
		.set(edit)
		.where('id', '=', part.id)
		.execute()
}

export async function moveTo(
	change: Change,
	part: Part,
	state: HandoverState
): Promise<void> {
	await editPart(change, part, { state })
	if (part.state === 'waiting')
		await withdrawNotifications(change, 'handover', part.id)
	change.announce(part.schemeId, ['handovers', 'schemes'])
}

export function logPart(
	change: Change,
	kind: Activity,
	part: Part,
	subjectId: string = part.leaverId
): void {
	change.log(kind, {
		schemeId: part.schemeId,
		targetId: part.membershipId,
		subjectId,
		detail: { handoverId: part.handoverId, kind: part.kind }
	})
}

/** Has everyone who follows these parts fetch their progress again. */
export async function refreshProgress(
	change: Change,
	changed: Part[]
): Promise<void> {
	if (changed.length === 0) return
	const followers = new Set(
		await administratorsOf(
			change.trx,
			changed.map(part => part.organisationId)
		)
	)
	for (const part of new Map(
		changed.map(one => [one.handoverId, one])
	).values()) {
		const successorId =
			part.successorId ??
			(await verifiedUserId(change.trx, part.successorEmail))
		followers.add(part.leaverId)
		if (successorId) followers.add(successorId)
	}
	change.refresh([...followers], ['handovers', 'organisations'])
}
