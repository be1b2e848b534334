import { sql } from 'kysely'

import type { Directions, LinkChoices } from '@crime-watch/contract/links'

import type { Change } from '#access/change'
import { notify, withdrawNotifications } from '#access/notify'

import { ACCEPTED, DIRECTED, record, recordForOwn } from './record.ts'
import type { LinkSide } from './tables.ts'

// Every action here expects both schemes to be locked.

async function relist(
	{ trx }: Change,
	{ schemeId, otherId }: LinkSide
): Promise<void> {
	await trx
		.updateTable('schemes')
		.set({
			linkedSchemeIds: sql`array(
				select "otherId" from links
				where "schemeId" = schemes.id and "acceptedAt" is not null order by 1
			)`
		})
		.where('id', 'in', [schemeId, otherId])
		.execute()
}

function choose(
	{ trx }: Change,
	side: LinkSide,
	{
		sends = side.sends,
		receives = side.receives,
		gallery = side.gallery
	}: Partial<LinkChoices>
): Promise<LinkSide> {
	return trx
		.updateTable('links')
		.set({ sends, receives, gallery })
		.where('id', '=', side.id)
		.where('schemeId', '=', side.schemeId)
		.returningAll()
		.executeTakeFirstOrThrow()
}

/** Withdraws along each direction that is now off. Doing so twice is harmless. */
async function stopSharing(
	change: Change,
	{ schemeId, otherId, acceptedAt }: LinkSide,
	{ sends, receives, gallery }: Partial<LinkChoices>
): Promise<void> {
	if (!acceptedAt) return
	if (sends === false)
		await change.emit('sharingStopped', { fromId: schemeId, toId: otherId })
	if (receives === false)
		await change.emit('sharingStopped', { fromId: otherId, toId: schemeId })
	if (gallery !== false) return
	await change.emit('gallerySharingStopped', {
		fromId: schemeId,
		toId: otherId
	})
	await change.emit('gallerySharingStopped', {
		fromId: otherId,
		toId: schemeId
	})
}

export async function tellOtherSide(
	change: Change,
	{ id, otherId }: LinkSide,
	text: string
): Promise<void> {
	await withdrawNotifications(change, 'link', id)
	await notify(change, {
		type: 'link',
		targetId: id,
		text,
		to: { schemeIds: [otherId], holding: 'runScheme' }
	})
}

export async function accept(
	change: Change,
	side: LinkSide,
	directions: Partial<Directions>
): Promise<void> {
	await change.trx
		.updateTable('links')
		.set({ acceptedAt: change.now })
		.where('id', '=', side.id)
		.execute()
	record(change, ACCEPTED, await choose(change, side, directions))
	await relist(change, side)
	await tellOtherSide(change, side, 'A scheme has accepted your link')
}

export async function direct(
	change: Change,
	side: LinkSide,
	choices: Partial<LinkChoices>
): Promise<void> {
	// Until the other scheme has agreed to a link, this one may not fill its log.
	const log = side.acceptedAt ? record : recordForOwn
	log(change, DIRECTED, await choose(change, side, choices))
	await stopSharing(change, side, choices)
	if (side.acceptedAt && choices.gallery && !side.gallery)
		await tellOtherSide(
			change,
			side,
			'A linked scheme has switched on gallery sharing'
		)
}

/** The caller records how it came to end. */
export async function end(change: Change, side: LinkSide): Promise<void> {
	await change.trx.deleteFrom('links').where('id', '=', side.id).execute()
	await relist(change, side)
	await stopSharing(change, side, { sends: false, receives: false })
	if (side.acceptedAt)
		await tellOtherSide(change, side, 'A scheme has ended its link')
	else await withdrawNotifications(change, 'link', side.id)
}
