import { londonDay, londonInstant, sayDay, sayDayAndTime } from './london.ts'
import type { Membership } from './membership.ts'
import { type Holder, type Party, whyNotGrant, whyNotManage } from './policy.ts'
import { PERMISSION_WORDS } from './roles.ts'

/** The terms on which someone belongs to a scheme. */
export type Terms = Pick<
	Membership,
	'role' | 'permissions' | 'status' | 'suspendedUntil' | 'endsAt'
>

/** Null is never. */
function isSooner(one: string | null, other: string | null): boolean {
	return one !== null && (other === null || one < other)
}

/** Whether the person would have access at a time when they would not have had it. */
function givesBackAccess(before: Terms, after: Terms): boolean {
	if (after.status === 'removed') return false
	if (isSooner(before.endsAt, after.endsAt)) return true
	return after.status === 'active'
		? before.status !== 'active'
		: before.status === 'suspended' &&
				isSooner(after.suspendedUntil, before.suspendedUntil)
}

/**
 * Why the actor may not make this change. Giving back access gives every
 * permission that comes with it, so it is held to the ceiling too.
 */
export function whyNotChange(
	actor: Party & Holder,
	subject: Party & Terms,
	edit: Partial<Terms>
): string | null {
	const after = { ...subject, ...edit }
	const before = subject.status === 'removed' ? [] : subject.permissions
	const refusal =
		whyNotManage(actor, subject) ?? whyNotGrant(actor, after, before)
	if (refusal || !givesBackAccess(subject, after)) return refusal
	const beyond = after.permissions.find(
		name => !actor.permissions.includes(name)
	)
	return beyond
		? `They hold “${PERMISSION_WORDS[beyond].label}” and you do not, so you cannot restore or extend their access. Ask a Coordinator.`
		: null
}

/** When a suspension or a membership ends. Midnight in London reads as that day. */
export function sayEnd(moment: string): string {
	return londonInstant(londonDay(moment)) === moment
		? sayDay(moment)
		: sayDayAndTime(moment)
}
