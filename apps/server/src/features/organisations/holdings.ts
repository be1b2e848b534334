import { sql } from 'kysely'

import {
	type Affiliation,
	getAffiliation,
	setHolding
} from '@crime-watch/contract/holdings'
import { may } from '@crime-watch/contract/policy'

import type { Change } from '#access/change'
import { type Reaction, on } from '#access/events'
import { type Endpoint, answers, writes } from '#access/http/endpoint'
import { forbidden, found } from '#access/refusal'
import type { Standing } from '#access/standing'
import type { MembershipRow } from '#access/tables'
import { officerAt } from '#features/badges'
import { tellMembers } from '#features/notices'
import type { Db } from '#platform/database/tables'

import { HELD, MADE_PERSONAL } from './activities.ts'
import { heldFor, organisationAt, refreshOrganisation } from './queries.ts'

/** Whether its own holder may give a row of `memberships` to an organisation. They can never take it back. */
export const FREE_TO_HOLD = sql<boolean>`(memberships.role <> 'authority'
	and not exists (select from holdings where holdings."membershipId" = memberships.id))`

export async function hold(
	{ trx }: Change,
	membershipId: string,
	organisationId: string | null
): Promise<void> {
	await trx
		.insertInto('holdings')
		.values({ membershipId, organisationId })
		.onConflict(clash =>
			clash.column('membershipId').doUpdateSet({ organisationId })
		)
		.execute()
}

/** Ends a borrowed role without leaving the membership held on account of it. */
export async function keepingHolding(
	{ trx }: Change,
	membershipId: string,
	changeRole: () => Promise<unknown>
): Promise<void> {
	const chosen = await trx
		.selectFrom('holdings')
		.select('membershipId')
		.where('membershipId', '=', membershipId)
		.executeTakeFirst()
	await changeRole()
	if (!chosen)
		await trx
			.deleteFrom('holdings')
			.where('membershipId', '=', membershipId)
			.execute()
}

async function loadAffiliation(
	db: Db,
	viewer: Standing,
	membershipId: string,
	now: string
): Promise<Affiliation & { userId: string }> {
	const runs = may(viewer, 'runScheme')
	const member = found(
		await db
			.selectFrom('memberships')
			.select([
				'userId',
				officerAt('memberships.userId', now).as('officer'),
				heldFor('memberships').as('organisationId'),
				FREE_TO_HOLD.as('free')
			])
			.where('id', '=', membershipId)
			.where('schemeId', '=', viewer.schemeId)
			.where(
				'status',
				'in',
				may(viewer, 'manageMembers')
					? ['active', 'suspended']
					: ['active']
			)
			.executeTakeFirst(),
		'member'
	)
	const theirs = await db
		.selectFrom('organisationPeople as own')
		.select([
			organisationAt('own.organisationId', now).as('organisation'),
			sql<boolean>`exists (
				select from "premisesClaims" as claim where claim."organisationId" = own."organisationId"
					and claim."schemeId" = ${viewer.schemeId} and claim."confirmedAt" is not null
			)`.as('hasPremises')
		])
		.where('own.userId', '=', member.userId)
		.orderBy('own.joinedAt')
		.execute()

	// A Coordinator is not told of a business that has nothing to do with the scheme.
	const own = member.userId === viewer.userId
	const choices = theirs.filter(
		({ organisation: { id, kind }, hasPremises }) =>
			runs
				? own ||
					hasPremises ||
					kind !== 'business' ||
					id === member.organisationId
				: own && member.free
	)
	return {
		...member,
		heldFor:
			theirs.find(one => one.organisation.id === member.organisationId)
				?.organisation ?? null,
		choices: choices.map(one => one.organisation)
	}
}

export const holdings: Endpoint[] = [
	answers(getAffiliation, ({ db, now, standing, params }) =>
		loadAffiliation(db, standing, params.membershipId, now)
	),

	writes(
		setHolding,
		async (
			change,
			{
				standing,
				params: { schemeId, membershipId },
				body: { organisationId }
			}
		) => {
			const {
				userId,
				heldFor: before,
				choices
			} = await loadAffiliation(
				change.trx,
				standing,
				membershipId,
				change.now
			)
			const chosen = choices.find(choice => choice.id === organisationId)
			if (!chosen && !may(standing, 'runScheme'))
				throw forbidden(
					'Only a Coordinator can change whom this membership is held for.'
				)
			if (organisationId) found(chosen, 'organisation')

			await hold(change, membershipId, organisationId)
			change.log(chosen ? HELD : MADE_PERSONAL, {
				schemeId,
				targetId: membershipId,
				subjectId: userId,
				detail: { organisationId }
			})
			if (organisationId === (before?.id ?? null)) return
			await change.emit('holdingChanged', {
				membershipId,
				organisationId
			})
			await refreshOrganisation(change, organisationId, userId)
			if (before) await refreshOrganisation(change, before.id)
			await tellMembers(change, {
				schemeId,
				userIds: [userId],
				text: chosen
					? `Your membership is now held for ${chosen.name}. It will end if you leave that organisation.`
					: 'Your membership is now personal. No organisation can see it or end it.'
			})
		},
		{ locks: true }
	)
]

function holderOf({ id, userId, role }: MembershipRow) {
	return sql`(select ${heldFor('was')} as id from (select ${id}::text as id, ${userId}::text as "userId", ${role}::text as role) as was)`
}

export const followMemberships: Reaction[] = [
	// An officer who becomes the Coordinator is still there for their force.
	on('membershipChanged', (change, { before, after }) =>
		before?.role === 'authority' &&
		before.status !== 'removed' &&
		after.role !== 'authority'
			? sql`
				insert into holdings select ${before.id}, id from ${holderOf(before)} as holder
				where id is not null on conflict do nothing
			`.execute(change.trx)
			: undefined
	),

	on('membershipEnded', async (change, { membership }) => {
		const { rows } = await sql<{ id: string }>`
			with freed as (delete from "strandedLeavers" where "membershipId" = ${membership.id} returning "organisationId" as id),
				holder as (select id from (select id from ${holderOf(membership)} as held union select id from freed) as either where id is not null),
				vacated as (insert into vacancies select id, ${membership.schemeId} from holder on conflict do nothing),
				released as (delete from holdings where "membershipId" = ${membership.id})
			select id from holder
		`.execute(change.trx)
		for (const { id } of rows) await refreshOrganisation(change, id)
	})
]
