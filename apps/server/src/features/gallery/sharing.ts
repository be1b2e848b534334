import { sql } from 'kysely'

import {
	type EntryShare,
	type EntrySharing,
	listShares,
	shareEntry,
	withdrawShare
} from '@crime-watch/contract/gallery-sharing'

import type { Change } from '#access/change'
import { type Endpoint, answers, writes } from '#access/http/endpoint'
import { newId } from '#access/ids'
import { notify } from '#access/notify'
import { personAt } from '#access/people'
import { conflict, found } from '#access/refusal'
import { GALLERY_FLOWS } from '#features/links'
import type { Db } from '#platform/database/tables'

import { RECEIVED, SHARED } from './activities.ts'
import { ENTRY_TOPICS, logUnnamed } from './news.ts'
import { type EntryRow, lockEntry, ownEntry } from './queries.ts'
import { endShares } from './share-ends.ts'

async function sharingOf(
	db: Db,
	now: string,
	entry: EntryRow
): Promise<EntrySharing> {
	const shares = await db
		.selectFrom('galleryShares as share')
		.innerJoin('schemes', 'schemes.id', 'share.toId')
		.select([
			'share.id',
			'share.reason',
			'share.createdAt',
			'share.opens',
			'share.ending',
			sql<
				EntryShare['scheme']
			>`json_build_object('id', schemes.id, 'name', schemes.name)`.as(
				'scheme'
			),
			personAt('share.sharedBy', now, 'share.fromId').as('sharedBy')
		])
		.where('share.entryId', '=', entry.id)
		.orderBy('share.id', 'desc')
		.execute()
	if (entry.status !== 'active')
		return {
			// The calendar ends a share before the daily job records it.
			items: shares.map(share => ({
				...share,
				ending: share.ending ?? 'expired'
			})),
			offered: []
		}
	const linked = await db
		.selectFrom(GALLERY_FLOWS.as('flow'))
		.innerJoin('schemes', 'schemes.id', 'flow.toId')
		.select([
			'schemes.id',
			'schemes.name',
			sql<boolean>`schemes."verifiedAt" is not null`.as('verified')
		])
		.where('flow.fromId', '=', entry.schemeId)
		.orderBy('schemes.name')
		.execute()
	const holding = shares.filter(share => !share.ending)
	return {
		items: shares,
		offered: linked.filter(
			({ id }) => !holding.some(share => share.scheme.id === id)
		)
	}
}

async function startShare(
	change: Change,
	{ id: entryId, schemeId: fromId }: EntryRow,
	terms: { toId: string; reason: string; sharedBy: string }
): Promise<void> {
	const id = newId()
	const { toId } = terms
	await change.trx
		.insertInto('galleryShares')
		.values({ ...terms, id, entryId, fromId, createdAt: change.now })
		.execute()
	change.log(SHARED, {
		schemeId: fromId,
		targetId: entryId,
		detail: { otherId: toId }
	})
	logUnnamed(change, RECEIVED, {
		schemeId: toId,
		targetId: entryId,
		detail: { otherId: fromId }
	})
	change.announce(toId, ENTRY_TOPICS)
	await notify(change, {
		type: 'gallery',
		targetId: entryId,
		occasion: `shared ${id}`,
		text: 'Gallery entry from a linked scheme',
		to: { schemeIds: [toId] }
	})
}

export const sharing: Endpoint[] = [
	answers(listShares, async ({ db, now, scope, params }) =>
		sharingOf(db, now, await ownEntry(db, scope, params.entryId))
	),

	writes(
		shareEntry,
		async (change, { scope, standing, params, body }) => {
			const { trx, now } = change
			const entry = await lockEntry(change, scope, params.entryId)
			if (entry.status !== 'active')
				throw conflict(
					'not_active',
					'Only an active entry can be shared.'
				)
			const { items, offered } = await sharingOf(trx, now, entry)
			for (const toId of new Set(body.schemeIds)) {
				if (
					items.some(
						share => share.scheme.id === toId && !share.ending
					)
				)
					throw conflict(
						'already_shared',
						'This entry is already shared with one of those schemes.',
						'schemeIds'
					)
				if (!offered.some(scheme => scheme.id === toId))
					throw conflict(
						'sharing_off',
						'An entry can go only to a linked scheme that receives from this one, once both Coordinators have switched on gallery sharing.',
						'schemeIds'
					)
				await startShare(change, entry, {
					toId,
					reason: body.reason,
					sharedBy: standing.userId
				})
			}
			return await sharingOf(trx, now, entry)
		},
		// Every change to a link locks both its schemes, so none can end unseen.
		{ locks: true }
	),

	writes(withdrawShare, async (change, { scope, params }) => {
		const entry = await lockEntry(change, scope, params.entryId)
		const ended = await endShares(
			change,
			'withdrawn',
			sql`id = ${params.shareId} and "entryId" = ${entry.id}`
		)
		found(ended || undefined, 'share')
	})
]
