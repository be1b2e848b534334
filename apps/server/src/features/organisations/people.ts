import { sql } from 'kysely'

import { fold } from '@crime-watch/contract/fold'
import {
	type Colleague,
	type MyOrganisation,
	ORGANISATION_LIMITS,
	createBusiness,
	listColleagues,
	listMyOrganisations,
	renameBusiness,
	setAdministrator
} from '@crime-watch/contract/organisations'

import type { Caller } from '#access/caller'
import type { Change } from '#access/change'
import { type Endpoint, answers, writes } from '#access/http/endpoint'
import { newId } from '#access/ids'
import { paginate } from '#access/paging'
import { personAt } from '#access/people'
import { conflict, forbidden } from '#access/refusal'

import { APPOINTED, CREATED, RENAMED, STOOD_DOWN } from './activities.ts'
import { settleBusinessBadges } from './business-badges.ts'
import { FREE_TO_HOLD } from './holdings.ts'
import { invitationsTo, openInvitations } from './invitations.ts'
import { assertAdministratorRemains, enlist } from './join.ts'
import {
	assertAdministers,
	heldFor,
	heldMemberships,
	isPresent,
	loadPlace,
	lockOrganisation,
	organisationAt,
	refreshOrganisation,
	schemeAt
} from './queries.ts'

async function assertMaySetUp({ trx }: Change, caller: Caller): Promise<void> {
	if (!caller.emailVerified)
		throw forbidden(
			'Verify your email address before you set up a business.'
		)
	const administered = await trx
		.selectFrom('organisationPeople')
		.select('organisationId')
		.where('userId', '=', caller.userId)
		.where('admin', '=', true)
		.execute()
	const most = ORGANISATION_LIMITS.businessesEach
	if (administered.length >= most)
		throw conflict(
			'too_many',
			`You already administer ${most} organisations, so you cannot set up another.`
		)
}

export const people: Endpoint[] = [
	answers(listMyOrganisations, async ({ db, now, caller, scope }) => {
		const held = sql`coalesce(${heldFor('memberships')} = own."organisationId", false)`
		const rows = await db
			.selectFrom('organisationPeople as own')
			.select([
				organisationAt('own.organisationId', now).as('organisation'),
				'own.admin',
				sql<MyOrganisation['memberships']>`(
					select coalesce(json_agg(json_build_object(
						'id', memberships.id, 'scheme', ${schemeAt('schemes.id')}, 'role', memberships.role, 'held', ${held}
					) order by schemes.name), '[]')
					from memberships join schemes on schemes.id = memberships."schemeId"
					where memberships."userId" = own."userId" and status <> 'removed'
						and (${held} or (${FREE_TO_HOLD} and memberships.id in (select "membershipId" from ${scope.mine})))
				)`.as('memberships')
			])
			.where('own.userId', '=', caller.userId)
			.orderBy('own.joinedAt')
			.execute()
		return {
			items: rows.map(({ organisation, ...place }) => ({
				...organisation,
				...place
			})),
			next: null,
			invitations: await invitationsTo(db, caller, now)
				.select([
					organisationAt(
						'organisationInvitations.organisationId',
						now
					).as('organisation'),
					personAt('invitedBy', now).as('invitedBy')
				])
				.execute()
		}
	}),

	writes(createBusiness, async (change, { caller, body: { name } }) => {
		await assertMaySetUp(change, caller)
		const id = newId()
		await change.trx
			.insertInto('organisations')
			.values({ id, kind: 'business', name, createdAt: change.now })
			.execute()
		await enlist(change, id, caller.userId, true)
		change.log(CREATED, { schemeId: null, targetId: id })
		return await change.trx
			.selectFrom('organisations')
			.selectAll()
			.where('id', '=', id)
			.executeTakeFirstOrThrow()
	}),

	writes(
		renameBusiness,
		async (change, { caller, params: { organisationId }, body }) => {
			await assertAdministers(change.trx, organisationId, caller.userId)
			const renamed = await change.trx
				.updateTable('organisations')
				.set(body)
				.where('id', '=', organisationId)
				.where('kind', '=', 'business')
				.returning('id')
				.executeTakeFirst()
			if (!renamed)
				throw forbidden(
					'The server’s operator names forces and councils.'
				)
			change.log(RENAMED, { schemeId: null, targetId: organisationId })
		}
	),

	answers(
		listColleagues,
		async ({ db, now, caller, params: { organisationId }, query }) => {
			await assertAdministers(db, organisationId, caller.userId)
			const key = fold(query.q ?? '')
			const schemes = heldMemberships(db, organisationId, now)
				.innerJoin('schemes', 'schemes.id', 'memberships.schemeId')
				.select([
					'schemes.id',
					'schemes.name',
					'schemes.town',
					'memberships.role',
					isPresent(now).as('present')
				])
				.where('schemes.closedAt', 'is', null)
				.where(sql<boolean>`holder."userId" = users.id`)
			const colleagues = db
				.selectFrom('organisationPeople')
				.innerJoin('users', 'users.id', 'userId')
				.select([
					'users.id',
					'nameKey',
					'admin',
					sql<string>`users.email`.as('email'),
					personAt('users.id', now).as('person'),
					sql<
						Colleague['schemes']
					>`(select coalesce(json_agg(held order by held.name), '[]') from ${schemes} as held)`.as(
						'schemes'
					)
				])
				.where('organisationId', '=', organisationId)
				.where(
					sql<boolean>`(strpos("nameKey", ${key}) > 0 or strpos(users.email, ${key}) > 0)`
				)
				.$if(!!query.userId, rows =>
					rows.where('users.id', '=', query.userId ?? '')
				)
			return {
				...(await paginate(colleagues, query, {
					by: ['nameKey', 'users.id']
				})),
				invitations: await openInvitations(db, now)
					.select(['email', 'expiresAt'])
					.where('organisationId', '=', organisationId)
					.execute()
			}
		}
	),

	writes(
		setAdministrator,
		async (
			change,
			{ caller, params: { organisationId, userId }, body }
		) => {
			await lockOrganisation(change, organisationId)
			await assertAdministers(change.trx, organisationId, caller.userId)
			await loadPlace(change.trx, organisationId, userId, 'person')
			if (!body.admin)
				await assertAdministratorRemains(change, organisationId, userId)
			await change.trx
				.updateTable('organisationPeople')
				.set(body)
				.where('organisationId', '=', organisationId)
				.where('userId', '=', userId)
				.execute()
			change.log(body.admin ? APPOINTED : STOOD_DOWN, {
				schemeId: null,
				targetId: organisationId,
				subjectId: userId
			})
			await settleBusinessBadges(change, userId)
			await refreshOrganisation(change, organisationId, userId)
		}
	)
]
