import { type Grant, type Holder, may, whyNot, whyNotGrant } from './policy.ts'

export interface InvitingHolder extends Holder {
	/** The premises that they manage. */
	managed: readonly { id: string }[]
}

export interface Offer extends Grant {
	premisesId: string | null
}

/** Why this person may invite nobody at all. */
export function whyNotInviteAnyone(holder: InvitingHolder): string | null {
	return holder.managed.length > 0 ? null : whyNot(holder, 'manageMembers')
}

/** The one check behind making, seeing the code of, resending and revoking an invitation. */
export function whyNotInvite(
	holder: InvitingHolder,
	offer: Offer
): string | null {
	const theirsToInvite =
		may(holder, 'manageMembers') ||
		holder.managed.some(({ id }) => id === offer.premisesId)
	return (
		whyNotInviteAnyone(holder) ??
		whyNotGrant(holder, offer) ??
		(theirsToInvite
			? null
			: 'You can invite only the staff of premises that you manage.')
	)
}
