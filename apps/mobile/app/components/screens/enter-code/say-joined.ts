import type { Invitation } from '@crime-watch/contract/invite-replies'
import type { Acceptances } from '@crime-watch/contract/invites'

import { toast } from '@/components/ui/toast'

import { counted } from '@/utils/words'

export function joinLabel(count: number): string {
	return count === 1 ? 'Join scheme' : `Join ${counted(count, 'scheme')}`
}

/** Says how accepting these invitations went. */
export function sayJoined(
	offers: readonly Invitation[],
	results: Acceptances
): void {
	const reasonFor = ({ id }: Invitation): string | null | undefined =>
		results.find(result => result.inviteId === id)?.reason
	const missed = offers.filter(reasonFor)
	const [first] = missed
	const all = counted(offers.length, 'scheme')
	if (first)
		toast.error(
			`You have joined ${offers.length - missed.length} of ${all}, but not ${missed.map(offer => offer.schemeName).join(' or ')}. ${reasonFor(first)}`
		)
	else
		toast.success(
			`You have joined ${offers.length === 1 ? offers[0]?.schemeName : all}.`
		)
}
