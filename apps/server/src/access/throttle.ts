import ipaddr from 'ipaddr.js'
import { sql } from 'kysely'

import { shift } from '@crime-watch/contract/london'

import type { Server, Sweep } from './feature.ts'
import { Refusal } from './refusal.ts'

// Counts are kept in the database, so that instances share them, and outside
// any transaction, so that a refusal does not roll its own count back.

/** So many tries in a window. */
export interface Allowance {
	key: string
	most: number
	minutes: number
}

/** What to count by. One IPv6 subscriber holds a whole /64, so it counts as one. */
export function networkOf(ip: string): string {
	if (!ipaddr.isValid(ip)) return ip
	const address = ipaddr.process(ip)
	return address instanceof ipaddr.IPv6
		? address.parts.slice(0, 4).join(':')
		: address.toString()
}

function stored({ keys }: Server, { key }: Allowance): string {
	return keys.digest('throttle', key)
}

function tooOften({ minutes }: Allowance): Refusal {
	const wait = minutes > 60 ? `${minutes / 60} hours` : `${minutes} minutes`
	return new Refusal(
		429,
		'too_often',
		`That has been tried too often. Wait up to ${wait} and try again.`
	)
}

/** Uses one try, or refuses with a 429. */
export async function spend(
	server: Server,
	allowance: Allowance
): Promise<void> {
	const now = server.clock.now().toISOString()
	const running = sql`throttles."resetAt" > ${now}`
	const taken = await server.db
		.insertInto('throttles')
		.values({
			key: stored(server, allowance),
			count: 1,
			resetAt: shift(now, { minutes: allowance.minutes })
		})
		.onConflict(clash =>
			clash
				.column('key')
				.doUpdateSet({
					count: sql`case when ${running} then throttles.count + 1 else 1 end`,
					resetAt: sql`case when ${running} then throttles."resetAt" else excluded."resetAt" end`
				})
				.where(
					sql<boolean>`not ${running} or throttles.count < ${allowance.most}`
				)
		)
		.returning('count')
		.executeTakeFirst()
	if (!taken) throw tooOften(allowance)
}

export async function isSpent(
	server: Server,
	allowance: Allowance
): Promise<boolean> {
	const spent = await server.db
		.selectFrom('throttles')
		.select('key')
		.where('key', '=', stored(server, allowance))
		.where('count', '>=', allowance.most)
		.where('resetAt', '>', server.clock.now().toISOString())
		.executeTakeFirst()
	return spent !== undefined
}

function isFailure(error: unknown, code: string): boolean {
	return error instanceof Refusal && error.code === code
}

/**
 * Counts only failures. A try is taken first, so that a burst cannot
 * outrun the count, and given back unless it is refused with `failureCode`.
 */
export async function throttleFailures<Result>(
	server: Server,
	allowances: Allowance[],
	failureCode: string,
	attempt: () => Promise<Result>
): Promise<Result> {
	let toRefund: string[] = []
	try {
		for (const allowance of allowances) {
			await spend(server, allowance)
			toRefund.push(stored(server, allowance))
		}
		return await attempt()
	} catch (error) {
		if (isFailure(error, failureCode)) toRefund = []
		throw error
	} finally {
		for (const key of toRefund)
			await server.db
				.updateTable('throttles')
				.set({ count: sql`greatest(count - 1, 0)` })
				.where('key', '=', key)
				.execute()
	}
}

export const sweepThrottles: Sweep = ({ db }, now) =>
	db.deleteFrom('throttles').where('resetAt', '<=', now).execute()
