import { shift } from '@crime-watch/contract/london'
import { sayEnd } from '@crime-watch/contract/member-rules'
import { MEMBER_LIMITS } from '@crime-watch/contract/members'
import { aRole } from '@crime-watch/contract/roles'
import { TWO_STEP_REQUIRED } from '@crime-watch/contract/schemes'

import type { Change } from '#access/change'
import { notify } from '#access/notify'
import type { MembershipRow } from '#access/tables'
import { tellMembers } from '#features/notices'

export function warningHorizon(now: string): string {
	return shift(now, { days: MEMBER_LIMITS.endWarningDays })
}

export function sayEndDate(endsAt: string): string {
	return `Your access to this scheme ends on ${sayEnd(endsAt)}.`
}

function sayStatus(
	before: MembershipRow,
	after: MembershipRow
): string | false {
	const { status, suspendedUntil } = after
	if (status === before.status && suspendedUntil === before.suspendedUntil)
		return false
	if (status === 'active') return 'You have access to this scheme again.'
	return suspendedUntil
		? `Your membership is suspended. Your access returns on ${sayEnd(suspendedUntil)}.`
		: 'Your membership is suspended until a manager lifts the suspension.'
}

function sayNews(
	before: MembershipRow,
	after: MembershipRow,
	now: string
): string {
	if (after.status === 'removed')
		return 'You have been removed from this scheme.'
	const { role, endsAt } = after
	const endMoved = endsAt !== before.endsAt && before.status !== 'removed'
	return [
		sayStatus(before, after),
		role !== before.role && `You are now ${aRole(role)}.`,
		endMoved && !endsAt && 'Your access no longer has an end date.',
		// A nearer date gets its warning within the minute.
		endMoved && endsAt && endsAt > warningHorizon(now) && sayEndDate(endsAt)
	]
		.filter(Boolean)
		.join(' ')
}

/** Tells a person of a change to their status, role or end date. */
export async function tellOfChange(
	change: Change,
	before: MembershipRow,
	after: MembershipRow,
	lacksTwoStep: boolean = false
): Promise<void> {
	const news = sayNews(before, after, change.now)
	if (!news) return
	const keptOut =
		lacksTwoStep && after.status === 'active' && after.role !== 'member'
	await tellMembers(change, {
		schemeId: after.schemeId,
		userIds: [after.userId],
		text: keptOut ? `${news} ${TWO_STEP_REQUIRED}` : news,
		reason: after.statusReason,
		explains:
			after.status !== 'active' && sayStatus(before, after)
				? after.status
				: undefined,
		// Someone who has been kept out has no cause to open the app and look.
		alwaysEmail: before.status !== after.status,
		appOnly:
			!keptOut && before.status === 'active' && after.status === 'active'
	})
}

export function tellManagers(
	change: Change,
	about: MembershipRow,
	text: string,
	occasion: string
): Promise<void> {
	return notify(change, {
		type: 'member',
		targetId: about.id,
		text,
		occasion,
		except: about.userId,
		to: { schemeIds: [about.schemeId], holding: 'manageMembers' }
	})
}
