import { z } from 'zod'

import { instant } from './fields.ts'
import { person } from './people.ts'
import type { Role } from './roles.ts'
import { route } from './route.ts'

const verification = z.object({
	verifiedAt: instant.nullable(),
	/** Null unless the scheme is verified on this person's word. */
	vouchedBy: person.nullable(),
	/** The operator withdrew it, and only the operator can give it back. */
	withdrawn: z.boolean(),
	/** Whether the caller holds a police badge or belongs to a council. */
	official: z.boolean()
})
export type Verification = z.infer<typeof verification>

export function whyNotVouch(
	role: Role,
	{ official, withdrawn }: Verification
): string | null {
	if (withdrawn)
		return 'The operator of this server withdrew the scheme’s verification, so only they can give it back.'
	return role === 'authority' && official
		? null
		: 'Only one of the scheme’s Authorities can vouch for it, and they need a police badge or to belong to a council that the operator set up.'
}

export const getVerification = route({
	method: 'GET',
	path: '/schemes/:schemeId/verification',
	summary: 'Whether the scheme is verified, and on whose word',
	access: 'member',
	topics: ['schemes'],
	reply: verification
})

export const vouchForScheme = route({
	method: 'POST',
	path: '/schemes/:schemeId/verification/vouch',
	summary: 'Verify the scheme, as one of its police or council Authorities',
	access: 'member',
	logs: true,
	topics: ['schemes'],
	reply: verification
})
