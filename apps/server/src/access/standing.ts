import { type AliasedRawBuilder, type RawBuilder, sql } from 'kysely'

import {
	BARRIER_MESSAGES,
	type Barrier
} from '@crime-watch/contract/membership'
import {
	type Ability,
	type Holder,
	RULES,
	type Rule,
	whyNot
} from '@crime-watch/contract/policy'
import type { Permission } from '@crime-watch/contract/roles'

import { Refusal, refuseIf } from './refusal.ts'

/** One person's place in one scheme at this moment. */
export interface Standing extends Holder {
	membershipId: string
	schemeId: string
	userId: string
	permissions: Permission[]
	joinedAt: string
	muted: boolean
	/** Null for a person who has access. */
	barrier: Barrier | null
}

type Moment = string | RawBuilder<string>

export type SchemeAccess = 'member' | 'enrolled' | Ability

/** When membership `m` must accept the rules of scheme `s` again. Null if never. */
export const AGREEMENT_LAPSES = sql<
	string | null
>`(m."agreedAt" + make_interval(months => s."agreementRenewMonths"))`

/** Whether membership `m` has yet to accept the rules of scheme `s`. */
export function owesAgreement(now: Moment): RawBuilder<boolean> {
	return sql`(m."agreedVersion" < s."agreementVersion"
		or (s."agreementVersion" > 0 and coalesce(${AGREEMENT_LAPSES} <= ${now}, false)))`
}

/**
 * Every membership with what keeps its holder out. This is the only test of
 * who has access: requests, sockets, notifications and file links all use it.
 */
export function standings(now: Moment): RawBuilder<Standing> {
	return sql<Standing>`(
		select m.id as "membershipId", m."schemeId", m."userId", m.role, m.permissions,
			m."joinedAt", m.muted, s."advisersOnly",
			case
				when m.status = 'removed' then 'removed'
				when m."endsAt" <= ${now} then 'ended'
				when m.status = 'suspended' and coalesce(m."suspendedUntil" > ${now}, true) then 'suspended'
				when s."closedAt" is not null then 'closed'
				when s."requireTwoStep" and m.role <> 'member'
					and not (select "twoStepEnabled" from users where id = m."userId") then 'two_step'
				when ${owesAgreement(now)} then 'agreement'
			end as barrier
		from memberships m join schemes s on s.id = m."schemeId"
	)`
}

/** A viewer and the schemes being looked at. One scheme is a set of one. */
export interface Scope {
	userId: string
	now: string
	/** Their standing in each of those schemes to which they have access. */
	mine: AliasedRawBuilder<Standing, 'mine'>
}

export function scopeOf(
	userId: string,
	now: string,
	schemeIds?: string | readonly string[]
): Scope {
	const chosen =
		schemeIds === undefined
			? sql``
			: typeof schemeIds === 'string'
				? sql`and "schemeId" = ${schemeIds}`
				: sql`and "schemeId" = any(${schemeIds})`
	const mine = sql<Standing>`(
		select * from ${standings(now)} as standing
		where "userId" = ${userId} and barrier is null ${chosen}
	)`
	return { userId, now, mine: mine.as('mine') }
}

/** The policy's `may`, as SQL over a row of standings. */
export function holds(
	ability: Ability,
	alias: string = 'mine'
): RawBuilder<boolean> {
	const rule: Rule = RULES[ability]
	const row = sql.id(alias)
	const granted = rule.permission
		? sql`${sql.lit(rule.permission)} = any(${row}.permissions)`
		: sql`${row}.role = any(${sql.lit(`{${(rule.roles ?? []).join()}}`)})`
	const sidelined = rule.decides
		? sql`(${row}."advisersOnly" and ${row}.role = 'authority')`
		: sql`false`
	return sql<boolean>`(${row}.role = 'coordinator' or (${granted} and not ${sidelined}))`
}

export function assertAccess(
	standing: Standing | undefined,
	access: SchemeAccess
): Standing {
	// A stranger is told the same as a leaver, whether or not the scheme exists.
	if (!standing) throw noAccess('removed')
	const { barrier } = standing
	if (access === 'enrolled' && barrier !== 'removed' && barrier !== 'ended')
		return standing
	if (barrier) throw noAccess(barrier)
	if (access !== 'member' && access !== 'enrolled')
		refuseIf(whyNot(standing, access))
	return standing
}

function noAccess(barrier: Barrier): Refusal {
	return new Refusal(403, 'no_access', BARRIER_MESSAGES[barrier])
}
