import { type RawBuilder, sql } from 'kysely'

import type { Badge, Person, User } from '@crime-watch/contract/people'

import type { Db } from '#platform/database/tables'

/** The badge of a row of `users`, while its proof is fresh. */
export function badgeOf(alias: string, now: string): RawBuilder<Badge | null> {
	const user = sql.id(alias)
	return sql`case when ${user}."badgeExpiresAt" > ${now}
		then json_build_object('kind', ${user}."badgeKind", 'label', ${user}."badgeLabel") end`
}

/**
 * The person whose id is in a column, such as `posts.authorId`. Given a
 * scheme's column too, it adds their role there, so that the app can mark an
 * Authority who has no badge.
 */
export function personAt(
	column: string,
	now: string,
	schemeColumn?: string
): RawBuilder<Person> {
	const role = schemeColumn
		? sql`, 'role', (select place.role from memberships as place
			where place."schemeId" = ${sql.ref(schemeColumn)} and place."userId" = person.id)`
		: sql``
	return sql`(
		select json_build_object('id', person.id, 'displayName', person."displayName",
			'photoId', person."photoId", 'badge', ${badgeOf('person', now)} ${role})
		from users as person where person.id = ${sql.ref(column)}
	)`
}

export function loadUser(db: Db, userId: string, now: string): Promise<User> {
	return db
		.selectFrom('users')
		.select(eb => [
			'id',
			'id as authId',
			'displayName',
			'photoId',
			'premises',
			'twoStepEnabled',
			'deletionRequestedAt',
			eb.ref('email').$notNull().as('email'),
			sql<boolean>`"emailVerifiedAt" is not null`.as('emailVerified'),
			badgeOf('users', now).as('badge')
		])
		.where('id', '=', userId)
		.executeTakeFirstOrThrow()
}

/** The account that has verified an address. An unverified one could be anyone's. */
export async function verifiedUserId(
	db: Db,
	email: string
): Promise<string | undefined> {
	const user = await db
		.selectFrom('users')
		.select('id')
		.where('email', '=', email)
		.where('emailVerifiedAt', 'is not', null)
		.executeTakeFirst()
	return user?.id
}

/** A person's address, or null while it could be anyone's. */
export function verifiedAddressOf(userId: string): RawBuilder<string> {
	return sql`(select email from users where id = ${userId} and "emailVerifiedAt" is not null)`
}
