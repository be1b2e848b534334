import type { SelectQueryBuilder } from 'kysely'

import { shift } from '@crime-watch/contract/london'
import {
	ORGANISATION_LIMITS,
	answerOrganisationInvitation,
	inviteColleague,
	withdrawColleagueInvitation
} from '@crime-watch/contract/organisations'

import type { Caller } from '#access/caller'
import type { Change } from '#access/change'
import type { Sweep } from '#access/feature'
import { type Endpoint, answers, writes } from '#access/http/endpoint'
import { newId } from '#access/ids'
import { withdrawNotifications } from '#access/notify'
import { verifiedUserId } from '#access/people'
import { conflict, found } from '#access/refusal'
import { spend } from '#access/throttle'
import { alertPerson } from '#features/notices'
import type { Db, Tables } from '#platform/database/tables'

import { DECLINED, INVITED, JOINED, UNINVITED } from './activities.ts'
import { enlist } from './join.ts'
import {
	assertAdministers,
	lockOrganisation,
	refreshOrganisation
} from './queries.ts'

type Invitations = SelectQueryBuilder<
	Tables,
	'organisationInvitations',
	{ id: string }
>

export function openInvitations(db: Db, now: string): Invitations {
	return db
		.selectFrom('organisationInvitations')
		.select('id')
		.where('expiresAt', '>', now)
		.orderBy('id')
}

/** An address that is not verified could be anyone's, so it is shown none. */
export function invitationsTo(
	db: Db,
	caller: Caller,
	now: string
): Invitations {
	return openInvitations(db, now).where(
		'email',
		'=',
		caller.emailVerified ? caller.email : ''
	)
}

async function erase(change: Change, id: string): Promise<void> {
	const { organisationId, email } = found(
		await change.trx
			.deleteFrom('organisationInvitations')
			.where('id', '=', id)
			.returningAll()
			.executeTakeFirst(),
		'invitation'
	)
	await withdrawNotifications(change, 'organisation', id)
	const userId = await verifiedUserId(change.trx, email)
	await refreshOrganisation(
		change,
		organisationId,
		...(userId ? [userId] : [])
	)
}

async function invite(
	change: Change,
	organisationId: string,
	email: string,
	invitedBy: string
): Promise<void> {
	const { trx, now } = change
	await assertAdministers(trx, organisationId, invitedBy)
	const colleague = await trx
		.selectFrom('organisationPeople')
		.innerJoin('users', 'users.id', 'userId')
		.select('userId')
		.where('organisationId', '=', organisationId)
		.where('email', '=', email)
		.executeTakeFirst()
	if (colleague)
		throw conflict(
			'already_member',
			'That person is already in the organisation.',
			'email'
		)

	const fresh = {
		invitedBy,
		expiresAt: shift(now, { days: ORGANISATION_LIMITS.invitationDays })
	}
	const newcomerId = newId()
	const { id } = await trx
		.insertInto('organisationInvitations')
		.values({ id: newcomerId, organisationId, email, ...fresh })
		.onConflict(clash =>
			clash.columns(['organisationId', 'email']).doUpdateSet(fresh)
		)
		.returning('id')
		.executeTakeFirstOrThrow()
	change.log(INVITED, { schemeId: null, targetId: organisationId })

	const userId = await verifiedUserId(trx, email)
	if (!userId || id !== newcomerId) return
	change.refresh([userId], ['organisations'])
	await alertPerson(change, {
		userId,
		type: 'organisation',
		targetId: id,
		occasion: 'invited',
		text: 'You are invited to join an organisation'
	})
}

export const invitations: Endpoint[] = [
	answers(
		inviteColleague,
		async ({ server, caller: { userId }, params, body, write }) => {
			await spend(server, {
				key: `colleagues ${userId}`,
				most: ORGANISATION_LIMITS.invitationsADay,
				minutes: 24 * 60
			})
			await write(change =>
				invite(change, params.organisationId, body.email, userId)
			)
		}
	),

	writes(
		withdrawColleagueInvitation,
		async (
			change,
			{ caller, params: { organisationId, invitationId } }
		) => {
			await assertAdministers(change.trx, organisationId, caller.userId)
			const invitation = await openInvitations(change.trx, change.now)
				.where('id', '=', invitationId)
				.where('organisationId', '=', organisationId)
				.executeTakeFirst()
			await erase(change, found(invitation, 'invitation').id)
			change.log(UNINVITED, { schemeId: null, targetId: organisationId })
		}
	),

	writes(
		answerOrganisationInvitation,
		async (change, { caller, params, body }) => {
			const { id, organisationId } = found(
				await invitationsTo(change.trx, caller, change.now)
					.select('organisationId')
					.where('id', '=', params.invitationId)
					.executeTakeFirst(),
				'invitation'
			)
			await lockOrganisation(change, organisationId)
			await erase(change, id)
			if (body.accept)
				await enlist(change, organisationId, caller.userId, false)
			change.log(body.accept ? JOINED : DECLINED, {
				schemeId: null,
				targetId: organisationId
			})
		}
	)
]

export const eraseOldInvitations: Sweep = ({ db }, now) =>
	db
		.deleteFrom('organisationInvitations')
		.where('expiresAt', '<=', now)
		.execute()
