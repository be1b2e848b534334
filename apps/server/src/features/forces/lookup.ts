import { sql } from 'kysely'

import { domainOf } from '@crime-watch/contract/badges'
import type { Force } from '@crime-watch/contract/forces'

import type { Db } from '#platform/database/tables'

/** Police addresses come with and without the old national network's `pnn.`. */
export function plainDomain(domain: string): string {
	return domain.toLowerCase().replace(/\.pnn(?=\.police\.uk$)/, '')
}

/** The force whose domain an address has. It must match whole: a subdomain does not count. */
export function forceForEmail(
	db: Db,
	email: string
): Promise<Force | undefined> {
	const domain = plainDomain(domainOf(email))
	return db
		.selectFrom('forces')
		.select(['id', 'name', 'onsCode'])
		.where(sql<boolean>`${domain} = any(domains)`)
		.executeTakeFirst()
}

export function findForce(db: Db, id: string): Promise<Force | undefined> {
	return db
		.selectFrom('forces')
		.select(['id', 'name', 'onsCode'])
		.where('id', '=', id)
		.executeTakeFirst()
}
