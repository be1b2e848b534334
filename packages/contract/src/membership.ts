import { z } from 'zod'

import { id, instant, version } from './fields.ts'
import { permission, role } from './roles.ts'

export const membershipStatus = z.enum([
	'invited',
	'active',
	'suspended',
	'removed'
])
export type MembershipStatus = z.infer<typeof membershipStatus>

export const membership = z.object({
	id,
	schemeId: id,
	userId: id,
	role,
	permissions: z.array(permission),
	status: membershipStatus,
	joinedAt: instant,
	endsAt: instant.nullable(),
	suspendedUntil: instant.nullable(),
	statusReason: z.string().nullable(),
	version
})
export type Membership = z.infer<typeof membership>

/** What keeps a person out of a scheme that they belong or belonged to. */
export const barrier = z.enum([
	'removed',
	'ended',
	'suspended',
	'closed',
	'two_step',
	'agreement'
])
export type Barrier = z.infer<typeof barrier>

/** The server's 403 for each of these has the code `no_access`. */
export const BARRIER_MESSAGES: Record<Barrier, string> = {
	removed: 'You are not a member of this scheme.',
	ended: 'Your access to this scheme has ended. Ask a Coordinator if you need it back.',
	suspended:
		'Your membership of this scheme is suspended. Ask a Coordinator.',
	closed: 'This scheme has been closed.',
	two_step: 'This scheme needs you to turn on two-step sign-in first.',
	agreement: 'Accept this scheme’s rules to carry on.'
}
