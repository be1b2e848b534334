import {
	acceptLink,
	directLink,
	endLink,
	listLinks
} from '@crime-watch/contract/links'

import type { Change } from '#access/change'
import { type Endpoint, answers, writes } from '#access/http/endpoint'
import { paginate } from '#access/paging'
import { conflict, forbidden, found } from '#access/refusal'

import { accept, direct, end } from './actions.ts'
import { askToLinkEndpoint } from './ask.ts'
import { loadLink, visibleLinks } from './present.ts'
import { waitingLinks } from './queries.ts'
import { CANCELLED, DECLINED, ENDED, record } from './record.ts'
import type { LinkSide } from './tables.ts'

/** The caller's side of a link, as it stands once both schemes are locked. */
async function lockSide(
	change: Change,
	{ schemeId, linkId }: { schemeId: string; linkId: string }
): Promise<LinkSide> {
	const side = change.trx
		.selectFrom('links')
		.selectAll()
		.where(eb => eb.and({ id: linkId, schemeId }))
	const { otherId } = found(await side.executeTakeFirst(), 'link')
	await change.lock([schemeId, otherId])
	await change.standing(schemeId, 'runScheme')
	return found(await side.executeTakeFirst(), 'link')
}

export const endpoints: Endpoint[] = [
	answers(listLinks, async ({ db, scope, query }) => {
		const page = await paginate(
			db.selectFrom(visibleLinks(db, scope).as('link')).selectAll(),
			query,
			{ by: ['settled', 'name', 'id'] }
		)
		const { length } = await waitingLinks(db, scope).execute()
		return { ...page, waiting: length }
	}),

	askToLinkEndpoint,

	writes(acceptLink, async (change, { scope, params, body }) => {
		const side = await lockSide(change, params)
		if (side.acceptedAt)
			throw conflict('already_linked', 'This link is already in place.')
		if (side.asked)
			throw forbidden('Only the scheme that was asked can accept.')
		await accept(change, side, body)
		return await loadLink(change.trx, scope, side.id)
	}),

	writes(directLink, async (change, { scope, params, body }) => {
		const side = await lockSide(change, params)
		await direct(change, side, body)
		return await loadLink(change.trx, scope, side.id)
	}),

	writes(endLink, async (change, { params }) => {
		const side = await lockSide(change, params)
		const unanswered = side.asked ? CANCELLED : DECLINED
		await end(change, side)
		record(change, side.acceptedAt ? ENDED : unanswered, side)
	})
]
