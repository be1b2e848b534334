import { sql } from 'kysely'

import {
	ASKING_MESSAGES,
	type AskedRole,
	type AskingOutcome,
	JOINING_LIMITS
} from '@crime-watch/contract/joining'
import { premisesKey } from '@crime-watch/contract/premises'

import type { Caller } from '#access/caller'
import type { Change } from '#access/change'
import { newId } from '#access/ids'
import { notify } from '#access/notify'
import { conflict, forbidden } from '#access/refusal'

import { ASKED, ASKED_FOR_ACCESS } from './activities.ts'
import { askingStateOf } from './queries.ts'

export type Request =
	| { role: 'member'; premises: string; note?: undefined }
	| { role: 'authority'; premises?: undefined; note?: string }

export interface Asked {
	schemeId: string
	name: string
	outcome: AskingOutcome
}

const BY_ROLE = {
	member: {
		kind: ASKED,
		text: 'Someone has asked to join',
		holding: 'manageMembers'
	},
	authority: {
		kind: ASKED_FOR_ACCESS,
		text: 'An officer has asked for access',
		holding: 'runScheme'
	}
} as const satisfies Record<AskedRole, object>

const IS_FULL = sql<boolean>`${JOINING_LIMITS.waiting} <= (
	select count(*) from "joinRequests" where "schemeId" = schemes.id and "declinedAt" is null
)`

/** Asks each scheme that can be asked, and says what came of it for all. */
export async function askSchemes(
	change: Change,
	{ userId, emailVerified }: Caller,
	schemeIds: string[],
	{ role, premises = '', note }: Request
): Promise<Asked[]> {
	const { trx, now } = change
	if (!emailVerified)
		throw forbidden('Verify your email address before you ask to join.')
	await change.lock(schemeIds)
	const schemes = await trx
		.selectFrom('schemes')
		.select([
			'id as schemeId',
			'name',
			askingStateOf(userId, now).as('state'),
			IS_FULL.as('full')
		])
		.where(sql<boolean>`id = any(${schemeIds})`)
		.orderBy('name')
		.execute()
	const results = schemes.map(({ state, full, ...scheme }): Asked => ({
		...scheme,
		outcome: state !== 'none' ? state : full ? 'full' : 'asked'
	}))

	const { kind, text, holding } = BY_ROLE[role]
	for (const { schemeId, outcome } of results) {
		if (outcome !== 'asked') continue
		const id = newId()
		await trx
			.insertInto('joinRequests')
			.values({
				id,
				schemeId,
				userId,
				role,
				note: note || null,
				premises,
				premisesKey: premisesKey(premises),
				createdAt: now
			})
			.execute()
		change.log(kind, { schemeId, targetId: id })
		change.announce(schemeId, ['joining', 'schemes'])
		await notify(change, {
			type: 'request',
			targetId: id,
			text,
			to: { schemeIds: [schemeId], holding }
		})
	}
	return results
}

/** Asks one scheme, or refuses with the reason that it cannot be asked. */
export async function askOne(
	change: Change,
	caller: Caller,
	schemeId: string,
	request: Request
): Promise<Asked[]> {
	const results = await askSchemes(change, caller, [schemeId], request)
	for (const { outcome } of results)
		if (outcome !== 'asked')
			throw conflict(
				outcome === 'full' ? 'too_many_requests' : outcome,
				ASKING_MESSAGES[outcome]
			)
	return results
}
