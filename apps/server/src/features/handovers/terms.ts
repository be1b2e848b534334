import { isDeepStrictEqual } from 'node:util'

import { PERMISSIONS, ROLES } from '@crime-watch/contract/roles'

import type { Loan, Terms } from './tables.ts'

export function termsOf({ role, permissions, presetId, endsAt }: Terms): Terms {
	return { role, permissions, presetId, endsAt }
}

/** The better of the two in each respect, so that a member loses nothing by taking over. */
export function combined(own: Terms | null, given: Terms): Terms {
	if (!own) return given
	const permissions = PERMISSIONS.filter(
		name =>
			own.permissions.includes(name) || given.permissions.includes(name)
	)
	return {
		role:
			ROLES.find(role => role === own.role || role === given.role) ??
			own.role,
		permissions,
		presetId:
			[own, given].find(one =>
				isDeepStrictEqual(one.permissions, permissions)
			)?.presetId ?? null,
		endsAt:
			own.endsAt &&
			given.endsAt &&
			(own.endsAt > given.endsAt ? own.endsAt : given.endsAt)
	}
}

/**
 * A stand-in's terms less what was lent, or null if they would then have no
 * place. Whatever the scheme has since decided for itself is left alone.
 */
export function withoutLoan(
	own: Terms,
	{ before, during }: Pick<Loan, 'before' | 'during'>
): Terms | null {
	if (!before) {
		const keptOn = !own.endsAt || own.endsAt > (during.endsAt ?? '')
		return keptOn ? own : null
	}
	const sameRole = own.role === during.role
	const permissions = own.permissions.filter(
		name =>
			!sameRole ||
			before.permissions.includes(name) ||
			!during.permissions.includes(name)
	)
	return {
		role: sameRole ? before.role : own.role,
		permissions,
		presetId:
			permissions.length === own.permissions.length ? own.presetId : null,
		endsAt: own.endsAt === during.endsAt ? before.endsAt : own.endsAt
	}
}
