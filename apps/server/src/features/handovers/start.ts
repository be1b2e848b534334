import { sql } from 'kysely'

import { HANDOVER_LIMITS, startHandover } from '@crime-watch/contract/handovers'
import { londonDay, londonInstant, shift } from '@crime-watch/contract/london'
import type { Body } from '@crime-watch/contract/route'

import type { Caller } from '#access/caller'
import type { Change } from '#access/change'
import { type Endpoint, answers } from '#access/http/endpoint'
import { newId } from '#access/ids'
import { verifiedUserId } from '#access/people'
import { badField, conflict, forbidden } from '#access/refusal'
import { standings } from '#access/standing'
import { spend } from '#access/throttle'
import { alertPerson } from '#features/notices'
import { heldFor, organisationsOf } from '#features/organisations'

import { NAMED } from './activities.ts'
import { callOff } from './cancel.ts'
import { dateLeaver } from './leaver.ts'
import { lockParts, logPart, refreshProgress } from './progress.ts'
import { UNANSWERED, parts, stillOpen, visibleHandovers } from './queries.ts'
import { putToScheme } from './successor.ts'

type Plan = Body<typeof startHandover> & { leaverId: string }

function endOf({ kind, endsOn }: Plan, now: string): string {
	const today = londonDay(now)
	if (endsOn < today || (kind === 'cover' && endsOn === today))
		throw badField(
			'endsOn',
			kind === 'cover'
				? 'Choose a day after today.'
				: 'Choose today or a later day.'
		)
	if (endsOn > londonDay(shift(now, { days: HANDOVER_LIMITS.daysAhead })))
		throw badField('endsOn', 'Choose a day within the next year.')
	return endsOn === today ? now : londonInstant(endsOn)
}

/** The leaver's memberships. An administrator is told the same of a personal one as of none. */
async function loadMemberships(
	{ trx, now }: Change,
	caller: Caller,
	{ leaverId, schemeIds }: Plan
) {
	const rows = await trx
		.selectFrom(standings(now).as('standing'))
		.innerJoin('memberships', 'memberships.id', 'standing.membershipId')
		.select([
			'standing.membershipId',
			'standing.schemeId',
			'memberships.endsAt as endedBefore',
			heldFor('memberships').as('organisationId')
		])
		.where('standing.userId', '=', leaverId)
		.where('standing.schemeId', 'in', schemeIds)
		.where(
			sql<boolean>`coalesce(barrier in ('agreement', 'two_step'), true)`
		)
		.$if(leaverId !== caller.userId, held =>
			held.where(
				heldFor('memberships'),
				'in',
				organisationsOf(caller.userId, 'administered')
			)
		)
		.execute()
	if (rows.length < new Set(schemeIds).size)
		throw forbidden(
			'You can hand over only active memberships that are your own, or held for an organisation that you administer.'
		)
	return rows
}

/** A handover that was turned down gives way to the new one. One that is still waiting does not. */
async function clearTheWay(
	change: Change,
	{ kind }: Plan,
	membershipIds: string[]
): Promise<void> {
	const earlier = await parts(change.trx)
		.innerJoin('schemes', 'schemes.id', 'handoverParts.schemeId')
		.select('schemes.name')
		.where('membershipId', 'in', membershipIds)
		.where('kind', '=', kind)
		.where('loan', 'is', null)
		.where(stillOpen(change.now))
		.execute()
	const waiting = earlier.find(part =>
		UNANSWERED.some(state => state === part.state)
	)
	if (waiting)
		throw conflict(
			'already_waiting',
			`${waiting.name} already has one waiting. Call that off first, or leave the scheme out.`,
			'schemeIds'
		)
	await callOff(change, earlier)
}

async function shareOrganisation(
	{ trx }: Change,
	one: string,
	other: string
): Promise<boolean> {
	const shared = await trx
		.selectFrom('organisationPeople')
		.select('organisationId')
		.where('userId', '=', one)
		.where('organisationId', 'in', organisationsOf(other))
		.executeTakeFirst()
	return shared !== undefined
}

async function start(
	change: Change,
	caller: Caller,
	plan: Plan
): Promise<string> {
	const { trx, now } = change
	const { kind, leaverId, successorEmail } = plan
	if (!caller.emailVerified)
		throw forbidden(
			'Verify your email address before you name a successor.'
		)
	const endsAt = endOf(plan, now)
	const allowed = await loadMemberships(change, caller, plan)
	const namedId = await verifiedUserId(trx, successorEmail)
	if (namedId === leaverId)
		throw badField(
			'successorEmail',
			'Name someone other than the person who is handing over.'
		)

	await change.lock(plan.schemeIds)
	await clearTheWay(
		change,
		plan,
		allowed.map(row => row.membershipId)
	)
	const memberships = await loadMemberships(change, caller, plan)

	// A colleague has consented already. Anyone else is asked, so the reply never says whether an address has an account.
	const successorId =
		namedId && (await shareOrganisation(change, namedId, caller.userId))
			? namedId
			: null
	const id = newId()
	await trx
		.insertInto('handovers')
		.values({
			id,
			kind,
			leaverId,
			namedBy: caller.userId,
			successorEmail,
			successorId,
			endsAt,
			createdAt: now
		})
		.execute()
	await trx
		.insertInto('handoverParts')
		.values(
			memberships.map(row => ({
				...row,
				id: newId(),
				handoverId: id,
				state: 'offered' as const
			}))
		)
		.execute()

	const made = await lockParts(change, all =>
		all.where('handoverId', '=', id)
	)
	for (const part of made) {
		logPart(change, NAMED, part)
		await dateLeaver(change, part)
		if (successorId) await putToScheme(change, part, successorId)
	}
	for (const [userId, text] of [
		[
			namedId,
			kind === 'cover'
				? 'You have been named to give cover'
				: 'You have been named as a successor'
		],
		[
			leaverId,
			kind === 'cover'
				? 'An administrator has arranged cover for you'
				: 'An administrator has named your successor'
		]
	] as const)
		if (userId)
			await alertPerson(change, {
				userId,
				type: 'handover',
				targetId: id,
				occasion: 'named',
				text
			})
	await refreshProgress(change, made)
	return id
}

export const starting: Endpoint = answers(
	startHandover,
	async ({ server, caller, body, write }) => {
		await spend(server, {
			key: `handovers ${caller.userId}`,
			most: HANDOVER_LIMITS.startsADay,
			minutes: 24 * 60
		})
		return await write(async change => {
			const id = await start(change, caller, {
				...body,
				leaverId: body.leaverId ?? caller.userId
			})
			return await visibleHandovers(change.trx, caller, change.now)
				.where('handovers.id', '=', id)
				.executeTakeFirstOrThrow()
		})
	}
)
