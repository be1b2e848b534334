import { sql } from 'kysely'

import { INVITE_LIMITS } from '@crime-watch/contract/invites'
import { londonDay } from '@crime-watch/contract/london'

import type { Change } from '#access/change'
import type { Command } from '#access/feature'
import { badField, found } from '#access/refusal'
import { OPERATOR, write } from '#access/write'
import { prepared, preparedRows, sendAhead } from '#platform/database/prepared'

import { ALLOWANCE_SET } from './activities.ts'

export interface Sender {
	schemeId: string
	userId: string
}

type Asking = Sender & { day: string; wanted: number }

// A spent allowance is left unwritten, so that invitations do not queue at its row.
const addToUsed = preparedRows(
	({ schemeId, userId, day, wanted }: Asking) => sql<{ over: number }>`
		with today as (
			select coalesce(max(most), ${INVITE_LIMITS.mailADay}) as most,
				coalesce(max(used) filter (where day = ${day}), 0) as used
			from "inviteMailAllowances" where "holderId" in (${schemeId}, ${userId})
		)
		insert into "inviteMailAllowances" as held ("holderId", day, used)
		select unnest(array[${schemeId}, ${userId}]), ${day}, ${wanted} from today where used < most
		on conflict ("holderId") do update
			set day = excluded.day, used = excluded.used + case when held.day = excluded.day then held.used else 0 end
		returning used - (select most from today) as over
	`
)

const giveBack = prepared(
	({ holders, over }: { holders: string[]; over: number }) =>
		sql`update "inviteMailAllowances" set used = used - ${over} where "holderId" = any(${holders})`
)

/**
 * Takes up to `wanted` emails from today's allowance, and says how many it got.
 * The scheme and the inviter are each held to it, so that neither more schemes
 * nor more inviters buy more mail. The higher of their two limits applies.
 */
export async function takeAllowance(
	change: Change,
	{ schemeId, userId }: Sender,
	wanted: number
): Promise<number> {
	const day = londonDay(change.now)
	const rows = await addToUsed(change.trx, { schemeId, userId, day, wanted })
	if (rows.length === 0) return 0
	const holders = [schemeId, userId]
	const over = Math.min(wanted, Math.max(0, ...rows.map(row => row.over)))
	if (over > 0)
		await sendAhead(change.trx, giveBack(change.trx, { holders, over }))
	return wanted - over
}

export function forgetAllowance(
	change: Change,
	holderId: string
): Promise<unknown> {
	return change.trx
		.deleteFrom('inviteMailAllowances')
		.where('holderId', '=', holderId)
		.execute()
}

const USAGE = 'mail-allowance SLUG|EMAIL NUMBER'

export const setAllowance: Command = {
	name: 'mail-allowance',
	usage: USAGE,
	summary:
		'Set how many invitations a scheme or an inviter may email in a day',
	run: (server, [whose = '', number = '']) =>
		write(server, OPERATOR, async change => {
			if (!/^\d{1,6}$/.test(number))
				throw badField('number', `Give a whole number: ${USAGE}`)
			const most = Number(number)
			const name = whose.toLowerCase()
			const isPerson = name.includes('@')
			const holder = isPerson
				? change.trx
						.selectFrom('users')
						.select('id')
						.where('email', '=', name)
				: change.trx
						.selectFrom('schemes')
						.select('id')
						.where('slug', '=', name)
			const { id } = found(
				await holder.executeTakeFirst(),
				isPerson ? 'person' : 'scheme'
			)
			await change.trx
				.insertInto('inviteMailAllowances')
				.values({ holderId: id, most })
				.onConflict(clash =>
					clash.column('holderId').doUpdateSet({ most })
				)
				.execute()
			change.log(ALLOWANCE_SET, {
				schemeId: isPerson ? null : id,
				targetId: id,
				detail: { most }
			})
			return `${name} may now email ${most} invitations a day. Any that are waiting go within a minute.`
		})
}
