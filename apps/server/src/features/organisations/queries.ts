import { type RawBuilder, type SelectQueryBuilder, sql } from 'kysely'

import type {
	Organisation,
	SchemeLabel
} from '@crime-watch/contract/organisations'

import type { Change } from '#access/change'
import { forbidden, found } from '#access/refusal'
import type { Db, Tables } from '#platform/database/tables'

/** The organisation whose id is in a column. Null if the column is. */
export function organisationAt(
	column: string,
	now: string
): RawBuilder<Organisation> {
	return sql`(
		select json_build_object('id', body.id, 'kind', body.kind, 'name', body.name, 'domain', (
			select proof.domain from "organisationPeople" as staff join "domainProofs" as proof using ("userId")
			where staff."organisationId" = body.id and proof.domain = body.domain and proof."expiresAt" > ${now}
			limit 1
		))
		from organisations as body where body.id = ${sql.ref(column)}
	)`
}

export function schemeAt(column: string): RawBuilder<SchemeLabel> {
	return sql`(
		select json_build_object('id', named.id, 'name', named.name, 'town', named.town)
		from schemes as named where named.id = ${sql.ref(column)}
	)`
}

/**
 * The organisation for which a row of `memberships` is held, or null if it is
 * personal. Unless somebody has chosen, an Authority's is their force's or council's.
 */
export function heldFor(alias: string): RawBuilder<string | null> {
	const membership = sql.id(alias)
	return sql`(
		select employer.id
		from "organisationPeople" as post
		join organisations as employer on employer.id = post."organisationId"
		left join holdings as chosen on chosen."membershipId" = ${membership}.id
		where post."userId" = ${membership}."userId" and case
			when chosen."membershipId" is not null then chosen."organisationId" = employer.id
			else ${membership}.role = 'authority' and employer.kind <> 'business'
		end
		limit 1
	)`
}

/** Every membership that is held for an organisation and has not ended. */
export function heldMemberships(
	db: Db,
	organisationId: string,
	now: string
): SelectQueryBuilder<
	Tables & { holder: Tables['organisationPeople'] },
	'holder' | 'memberships',
	object
> {
	return db
		.selectFrom('organisationPeople as holder')
		.innerJoin('memberships', 'memberships.userId', 'holder.userId')
		.where('holder.organisationId', '=', organisationId)
		.where('memberships.status', '<>', 'removed')
		.where(sql<boolean>`coalesce(memberships."endsAt" > ${now}, true)`)
		.where(heldFor('memberships'), '=', organisationId)
}

/** Whether a row of `heldMemberships` is free of any suspension. */
export function isPresent(now: string): RawBuilder<boolean> {
	return sql`(memberships.status = 'active' or coalesce(memberships."suspendedUntil" <= ${now}, false))`
}

/** The ids of a person's organisations, as a subquery. */
export function organisationsOf(
	userId: string,
	only?: 'administered'
): RawBuilder<string> {
	return sql`(select "organisationId" from "organisationPeople"
		where "userId" = ${userId} ${only ? sql`and admin` : sql``})`
}

/** A person's place in an organisation, or a 404. */
export async function loadPlace(
	db: Db,
	organisationId: string,
	userId: string,
	what: string = 'organisation'
): Promise<Pick<Organisation, 'kind' | 'domain'> & { admin: boolean }> {
	return found(
		await db
			.selectFrom('organisationPeople')
			.innerJoin('organisations', 'organisations.id', 'organisationId')
			.select(['admin', 'kind', 'domain'])
			.where('organisationId', '=', organisationId)
			.where('userId', '=', userId)
			.executeTakeFirst(),
		what
	)
}

export async function assertAdministers(
	db: Db,
	organisationId: string,
	userId: string
): Promise<void> {
	if (!(await loadPlace(db, organisationId, userId)).admin)
		throw forbidden(
			'Only an administrator of the organisation can do that.'
		)
}

/** Takes turns with other changes to who is in the organisation. */
export async function lockOrganisation(
	{ trx }: Change,
	organisationId: string
): Promise<void> {
	await trx
		.selectFrom('organisations')
		.select('id')
		.where('id', '=', organisationId)
		.forNoKeyUpdate()
		.execute()
}

export async function administratorsOf(
	db: Db,
	organisationIds: (string | null)[]
): Promise<string[]> {
	const rows = await db
		.selectFrom('organisationPeople')
		.select('userId')
		.where(
			sql<boolean>`admin and "organisationId" = any(${organisationIds}::text[])`
		)
		.execute()
	return rows.map(row => row.userId)
}

/** Has the administrators' devices, and these people's, fetch the organisation again. */
export async function refreshOrganisation(
	change: Change,
	organisationId: string | null,
	...userIds: string[]
): Promise<void> {
	const administrators = await administratorsOf(change.trx, [organisationId])
	change.refresh(
		[...new Set([...administrators, ...userIds])],
		['organisations', 'handovers']
	)
}
