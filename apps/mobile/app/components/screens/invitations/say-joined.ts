import type { InviteProgress } from '@crime-watch/contract/invite-follow-up'

/** "12 of 40 have joined". Revoked invitations are left out, as nobody is waiting on them. */
export function sayJoined({ counts }: InviteProgress): string {
	const invited =
		Object.values(counts).reduce((sum, count) => sum + count, 0) -
		counts.revoked
	return `${counts.joined.toLocaleString('en-GB')} of ${invited.toLocaleString('en-GB')} ${counts.joined === 1 ? 'has' : 'have'} joined`
}
