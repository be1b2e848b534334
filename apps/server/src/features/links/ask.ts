import { sql } from 'kysely'

import { LINK_LIMITS, askToLink } from '@crime-watch/contract/links'
import { shift } from '@crime-watch/contract/london'

import type { Change } from '#access/change'
import { writes } from '#access/http/endpoint'
import { newId } from '#access/ids'
import { Refusal, badField, conflict } from '#access/refusal'
import { openSchemeAt } from '#features/schemes'

import { accept, tellOtherSide } from './actions.ts'
import { loadLink } from './present.ts'
import { ASKED, record } from './record.ts'

/** Counted from the log, so that cancelling a request gives no try back. */
async function assertNotPestering(
	{ trx, now }: Change,
	schemeId: string,
	otherId: string
): Promise<void> {
	const asked = await trx
		.selectFrom('activity')
		.select(sql<string>`detail ->> 'otherId'`.as('otherId'))
		.where('schemeId', '=', schemeId)
		.where('at', '>', shift(now, { days: -1 }))
		.where('action', '=', ASKED[0].action)
		.execute()
	const repeats = asked.filter(row => row.otherId === otherId).length
	if (
		asked.length >= LINK_LIMITS.askedDaily ||
		repeats >= LINK_LIMITS.repeatedDaily
	)
		throw new Refusal(
			429,
			'too_often',
			'This scheme has asked to link too often today. Try again tomorrow.'
		)
}

export const askToLinkEndpoint = writes(
	askToLink,
	async (change, { scope, standing: { schemeId, userId }, body }) => {
		const { trx, now } = change
		const { slug, sends = true, receives = true } = body
		const { id: otherId } = await openSchemeAt(trx, slug)
		if (otherId === schemeId)
			throw badField('slug', 'That is this scheme’s own web address.')
		await change.lock([schemeId, otherId])
		await change.standing(schemeId, 'runScheme')

		const existing = await trx
			.selectFrom('links')
			.selectAll()
			.where(eb => eb.and({ schemeId, otherId }))
			.executeTakeFirst()
		if (existing?.acceptedAt)
			throw conflict(
				'already_linked',
				'You are already linked with that scheme.',
				'slug'
			)
		if (existing?.asked)
			throw conflict(
				'already_asked',
				'You have already asked that scheme, and it has yet to answer.',
				'slug'
			)
		if (existing) {
			await accept(change, existing, { sends, receives })
			return await loadLink(trx, scope, existing.id)
		}

		await assertNotPestering(change, schemeId, otherId)
		const ours = {
			id: newId(),
			schemeId,
			otherId,
			asked: true,
			askedById: userId,
			sends,
			receives,
			gallery: false,
			createdAt: now,
			acceptedAt: null
		}
		const theirs = {
			...ours,
			schemeId: otherId,
			otherId: schemeId,
			asked: false,
			sends: true,
			receives: true
		}
		await trx.insertInto('links').values([ours, theirs]).execute()
		record(change, ASKED, ours)
		await tellOtherSide(change, ours, 'A scheme has asked to link')
		return await loadLink(trx, scope, ours.id)
	}
)
