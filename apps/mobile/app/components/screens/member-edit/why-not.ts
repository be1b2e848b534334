import { type Terms, whyNotChange } from '@crime-watch/contract/member-rules'
import type { Member } from '@crime-watch/contract/members'
import type { Holder, Party } from '@crime-watch/contract/policy'

export function whyNotChangeMember(
	actor: Party & Holder,
	member: Member,
	edit: Partial<Terms>
): string | null {
	const premisesManager = member.premises.some(place => place.manager)
	return whyNotChange(actor, { ...member, premisesManager }, edit)
}
