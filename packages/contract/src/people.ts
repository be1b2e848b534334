import { z } from 'zod'

import { id, instant, line } from './fields.ts'
import { fold } from './fold.ts'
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

// Badges are drawn with ticks and shields, so a name may hold no symbol beyond
// a keyboard's, and no mark that rings a letter or turns it into an emoji.
const DRAWS =
	/[\p{So}\p{Co}\p{Cc}\p{Me}\p{Bidi_Control}]|(?![ -~])\p{Sm}|\ufe0f/u

export const displayName = line(80)
	.min(1)
	.refine(
		name => !DRAWS.test(name),
		'Leave ticks, emoji and other symbols out of your name.'
	)

const PUBLIC_BODY =
	/(p[o0][l1i|]{2}ce|c[o0]nstabulary|heddlu|c[o0]unc[l1i|]{2}|cyng[o0]r)(?![a-z])|\b(g[o0]v|llyw)\.[a-z]/
// Greek and Cyrillic have twins of most Latin letters.
const MIXED_ALPHABETS = /[a-z][\u0370-\u052f]|[\u0370-\u052f][a-z]/

/** Whether a name would be read as that of the police or a council. */
export function soundsOfficial(name: string): boolean {
	const seen = fold(name).replace(/\p{Default_Ignorable_Code_Point}/gu, '')
	return PUBLIC_BODY.test(seen) || MIXED_ALPHABETS.test(seen)
}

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

/** Whether a role or a name claims an office that no badge bears out. */
export function isUnverified(
	who: Pick<Person, 'displayName' | 'badge' | 'role'>
): boolean {
	return (
		!isOfficial(who.badge) &&
		(who.role === 'authority' || soundsOfficial(who.displayName))
	)
}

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
