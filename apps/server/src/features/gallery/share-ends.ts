import { type RawBuilder, sql } from 'kysely'

import type { ShareEnding } from '@crime-watch/contract/gallery-sharing'

import type { Change } from '#access/change'
import { type Reaction, on } from '#access/events'
import { withdrawNotifications } from '#access/notify'

import { SHARE_ENDED, SHARE_GONE, WITHDRAWN } from './activities.ts'
import { ENTRY_TOPICS, logUnnamed } from './news.ts'

declare module '#access/events' {
	interface Events {
		/** An entry has left a scheme that it was shared with, which must keep nothing of it. */
		shareEnded: { entryId: string; toId: string }
	}
}

/** Ends the running shares that match, for good, and gives how many there were. */
export async function endShares(
	change: Change,
	ending: ShareEnding,
	matching: RawBuilder<boolean>
): Promise<number> {
	const ended = await change.trx
		.updateTable('galleryShares')
		.set({ ending })
		.where('ending', 'is', null)
		.where(sql<boolean>`(${matching})`)
		.returning(['id', 'entryId', 'fromId', 'toId'])
		.execute()
	for (const { id, entryId, fromId, toId } of ended) {
		const targetId = entryId
		const ours = { schemeId: fromId, targetId, detail: { otherId: toId } }
		if (ending === 'withdrawn') change.log(WITHDRAWN, ours)
		else logUnnamed(change, SHARE_ENDED, ours)
		logUnnamed(change, SHARE_GONE, { schemeId: toId, targetId })
		await withdrawNotifications(change, 'gallery', entryId, `shared ${id}`)
		await change.emit('shareEnded', { entryId, toId })
		change.announce(fromId, ['gallery'])
		change.announce(toId, ENTRY_TOPICS)
	}
	return ended.length
}

function endAlong(
	change: Change,
	{ fromId, toId }: { fromId: string; toId: string }
): Promise<number> {
	return endShares(
		change,
		'link',
		sql`"fromId" = ${fromId} and "toId" = ${toId}`
	)
}

export const reactions: Reaction[] = [
	on('sharingStopped', endAlong),
	on('gallerySharingStopped', endAlong),
	on('schemeClosed', (change, { schemeId }) =>
		endShares(change, 'link', sql`${schemeId} in ("fromId", "toId")`)
	)
]
