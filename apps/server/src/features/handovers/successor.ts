import { sql } from 'kysely'
import { isDeepStrictEqual } from 'node:util'

import { sayEnd } from '@crime-watch/contract/member-rules'
import { aRole } from '@crime-watch/contract/roles'

import type { Change } from '#access/change'
import { admit, changeMembership, findMembership } from '#access/membership'
import { notify } from '#access/notify'
import { tellMembers } from '#features/notices'
import { hold } from '#features/organisations'
import { attachToPremises, setManager } from '#features/premises'

import { APPROVED, TRUSTED } from './activities.ts'
import { dateLeaver } from './leaver.ts'
import { recordLoans } from './loans.ts'
import { premisesPassed } from './premises.ts'
import { leaverIn, moveTo } from './progress.ts'
import {
	ALREADY_LENT,
	IS_COLLEAGUE,
	SHUT_OUT_BEFORE,
	parts
} from './queries.ts'
import type { Part } from './tables.ts'
import { combined, termsOf } from './terms.ts'

async function weigh(change: Change, part: Part, successorId: string) {
	const leaver = await leaverIn(change, part)
	const membership = await findMembership(change, part.schemeId, successorId)
	const present =
		membership?.status === 'active' &&
		!(membership.endsAt && membership.endsAt <= change.now)
			? membership
			: null
	const record = await parts(change.trx)
		.select([
			IS_COLLEAGUE.as('colleague'),
			SHUT_OUT_BEFORE.as('shutOut'),
			ALREADY_LENT.as('alreadyLent'),
			premisesPassed(change.now).as('passed'),
			sql<boolean>`exists (
				select from "trustedOrganisations" as tie join schemes on schemes.id = tie."schemeId"
				where tie."schemeId" = "handoverParts"."schemeId" and tie."organisationId" = "handoverParts"."organisationId"
					and schemes."closedAt" is null
			)`.as('trusted')
		])
		.where('handoverParts.id', '=', part.id)
		.executeTakeFirstOrThrow()
	const had = present && termsOf(present)
	const given = {
		...termsOf(leaver),
		endsAt: part.kind === 'cover' ? part.endsAt : null
	}
	const terms = combined(had, given)

	// Trust never undoes what the scheme itself decided: an end date, or a member's own terms.
	const limit =
		part.kind === 'handover' && leaver.endsAt === part.endsAt
			? part.endedBefore
			: leaver.endsAt
	const outlasts =
		limit !== null && (part.kind === 'handover' || part.endsAt > limit)
	const { colleague, passed: premises } = record
	const onTrust =
		record.trusted &&
		colleague &&
		!record.shutOut &&
		!record.alreadyLent &&
		leaver.role !== 'coordinator' &&
		part.namedBy !== successorId &&
		!outlasts &&
		(!membership ||
			membership.status === 'removed' ||
			(isDeepStrictEqual(had, terms) &&
				!premises.some(one => one.manager)))
	return { present, had, given, terms, premises, colleague, onTrust }
}

type Weighed = Awaited<ReturnType<typeof weigh>>

async function bringIn(
	change: Change,
	part: Part,
	userId: string,
	state: 'approved' | 'trusted',
	weighed: Weighed
): Promise<void> {
	const { schemeId } = part
	const { present, terms, premises, colleague } = weighed
	const kind = state === 'trusted' ? TRUSTED : APPROVED
	await moveTo(change, part, state)
	const membership = present
		? await changeMembership(change, present, terms, kind)
		: await admit(
				change,
				{ schemeId, userId, ...terms, invitedBy: part.namedBy },
				kind
			)
	if (!present && colleague)
		await hold(change, membership.id, part.organisationId)
	for (const place of premises) {
		await attachToPremises(change, membership, place.id)
		if (place.manager) await setManager(change, place, membership, true)
	}
	await recordLoans(change, part, membership, weighed)

	await tellMembers(change, {
		schemeId,
		userIds: [userId],
		text:
			part.kind === 'cover'
				? `You are giving cover in this scheme as ${aRole(terms.role)} until ${sayEnd(part.endsAt)}.`
				: `You have taken over in this scheme as ${aRole(terms.role)}.`
	})
	if (state === 'trusted')
		await notify(change, {
			type: 'member',
			targetId: membership.id,
			occasion: `trusted ${part.id}`,
			text: 'A trusted organisation’s replacement has joined',
			to: { schemeIds: [schemeId], holding: 'runScheme' }
		})
	await dateLeaver(change, part)
}

export async function approve(
	change: Change,
	part: Part,
	successorId: string
): Promise<void> {
	await bringIn(
		change,
		part,
		successorId,
		'approved',
		await weigh(change, part, successorId)
	)
}

/** Once the successor is known, lets them in on trust or asks the Coordinators. */
export async function putToScheme(
	change: Change,
	part: Part,
	successorId: string
): Promise<void> {
	const weighed = await weigh(change, part, successorId)
	if (weighed.onTrust)
		return await bringIn(change, part, successorId, 'trusted', weighed)
	await moveTo(change, part, 'waiting')
	await notify(change, {
		type: 'handover',
		targetId: part.id,
		text:
			part.kind === 'cover'
				? 'Temporary cover needs your approval'
				: 'A handover needs your approval',
		to: { schemeIds: [part.schemeId], holding: 'runScheme' }
	})
}
