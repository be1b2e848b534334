import { z } from 'zod'

import { id, instant, line } from './fields.ts'
import { role } from './roles.ts'

export const badge = z.object({
	kind: z.enum(['police', 'council', 'business']),
	label: z.string()
})
export type Badge = z.infer<typeof badge>

/** Whether a badge speaks for the police or a council. A business's does not. */
export function isOfficial(held: Badge | null): boolean {
	return held !== null && held.kind !== 'business'
}

// Badges are drawn with ticks and shields, so a name may hold no symbols.
export const displayName = line(80)
	.min(1)
	.refine(
		name => !/[\p{So}\p{Co}\p{Cc}\p{Bidi_Control}√]/u.test(name),
		'Leave ticks, emoji and other symbols out of your name.'
	)

export const FORMER_MEMBER = 'Former member'

/** A person as others see them: an author, an inviter, a sender. */
export const person = z.object({
	id,
	displayName: z.string(),
	photoId: id.nullable(),
	badge: badge.nullable(),
	/** Their role in the scheme where they are shown, if that is known. */
	role: role.nullish()
})
export type Person = z.infer<typeof person>

/** A person's own account. */
export const user = person.omit({ role: true }).extend({
	authId: id,
	email: z.string(),
	emailVerified: z.boolean(),
	premises: z.string().nullable(),
	twoStepEnabled: z.boolean(),
	deletionRequestedAt: instant.nullable()
})
export type User = z.infer<typeof user>
