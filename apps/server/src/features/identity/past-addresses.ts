import { type Expression, type RawBuilder, sql } from 'kysely'

import type { Change } from '#access/change'
import type { Db } from '#platform/database/tables'

export async function rememberAddress(
	{ trx, now }: Change,
	userId: string,
	email: string
): Promise<void> {
	await trx
		.insertInto('pastAddresses')
		.values({ userId, email, until: now })
		.onConflict(clash =>
			clash.columns(['userId', 'email']).doUpdateSet({ until: now })
		)
		.execute()
}

export function pastAddressesOf(
	db: Db,
	userId: string
): Promise<{ email: string; until: string }[]> {
	return db
		.selectFrom('pastAddresses')
		.select(['email', 'until'])
		.where('userId', '=', userId)
		.orderBy('until')
		.execute()
}

/**
 * Whether a row was addressed to this person before they moved. What is sent
 * later is not theirs, since a work mailbox passes to the next in the job.
 */
export function wentToPastAddress(
	userId: string,
	emailColumn: string,
	sentAt: Expression<unknown>
): RawBuilder<boolean> {
	return sql`exists (
		select from "pastAddresses" as past
		where past."userId" = ${userId} and past.email = ${sql.ref(emailColumn)} and past.until >= ${sentAt}
	)`
}

/** Gives back those that no account has taken since. */
export async function forgetPastAddresses(
	{ trx }: Change,
	userId: string
): Promise<string[]> {
	const rows = await trx
		.deleteFrom('pastAddresses')
		.where('userId', '=', userId)
		.returning([
			'email',
			sql<boolean>`exists (select from users where users.email = "pastAddresses".email)`.as(
				'taken'
			)
		])
		.execute()
	return rows.filter(row => !row.taken).map(row => row.email)
}
