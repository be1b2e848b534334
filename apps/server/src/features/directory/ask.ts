import {
	DIRECTORY_LIMITS,
	askForAccess,
	askListedScheme,
	whyNotAskForAccess
} from '@crime-watch/contract/directory'
import type { Body } from '@crime-watch/contract/route'

import type { Change } from '#access/change'
import { type Endpoint, writes } from '#access/http/endpoint'
import { loadUser } from '#access/people'
import { conflict, found, refuseIf } from '#access/refusal'
import {
	askOne,
	askSchemes,
	askingStateOf,
	loadLinkedScheme
} from '#features/joining'
import { openSchemeAt } from '#features/schemes'

import { listedSchemes } from './queries.ts'

type Wanted = Body<typeof askForAccess>

/** Anyone can sign up, so nobody without a badge may ask the whole directory. */
async function assertFewWaiting(
	{ trx }: Change,
	userId: string
): Promise<void> {
	const { count } = await trx
		.selectFrom('joinRequests')
		.select(eb => eb.fn.countAll<number>().as('count'))
		.where(eb => eb.and({ userId, role: 'member' }))
		.executeTakeFirstOrThrow()
	if (count >= DIRECTORY_LIMITS.waitingAsMember)
		throw conflict(
			'too_many_asked',
			`You have ${count} requests that have not been approved. Wait for an answer, or ask the scheme for an invitation.`
		)
}

/** The one scheme, listed or not, that a slug or a join link names. */
async function namedScheme(
	{ trx, server }: Change,
	{ slug, token }: Wanted
): Promise<string | undefined> {
	if (slug) return (await openSchemeAt(trx, slug)).id
	if (token) return (await loadLinkedScheme(trx, server.keys, token)).id
}

/** Those not yet asked come first, so that asking again reaches any beyond the limit. */
async function listedAmong(
	{ trx, now }: Change,
	userId: string,
	{ schemeIds, forceArea = '' }: Wanted
): Promise<string[]> {
	const schemes = await listedSchemes(trx)
		.select('id')
		.where(eb =>
			schemeIds
				? eb('id', 'in', schemeIds)
				: eb('forceArea', '=', forceArea)
		)
		.orderBy(eb => eb(askingStateOf(userId, now), '<>', 'none'))
		.limit(DIRECTORY_LIMITS.atOnce)
		.execute()
	found(schemes[0], 'listing')
	return schemes.map(scheme => scheme.id)
}

export const asking: Endpoint[] = [
	writes(askListedScheme, async (change, { caller, params, body }) => {
		const listed = await listedSchemes(change.trx)
			.select('id')
			.where('id', '=', params.schemeId)
			.executeTakeFirst()
		const { id } = found(listed, 'listing')
		await assertFewWaiting(change, caller.userId)
		await askOne(change, caller, id, { role: 'member', ...body })
	}),

	writes(askForAccess, async (change, { caller, body }) => {
		const { badge } = await loadUser(change.trx, caller.userId, change.now)
		refuseIf(whyNotAskForAccess(badge))
		const request = { role: 'authority', note: body.note } as const
		const named = await namedScheme(change, body)
		const items = named
			? await askOne(change, caller, named, request)
			: await askSchemes(
					change,
					caller,
					await listedAmong(change, caller.userId, body),
					request
				)
		return { items, next: null }
	})
]
