import {
	type Handover,
	type HandoverKind,
	type HandoverState,
	isAgreed,
	listHandovers
} from '@crime-watch/contract/handovers'
import type { Colleague } from '@crime-watch/contract/organisations'
import { ROLE_LABELS } from '@crime-watch/contract/roles'

import { useList } from '@/hooks/useList'
import { useMe } from '@/hooks/useMe'
import { useMySchemes } from '@/hooks/useMySchemes'
import type { Option } from '@/types/option.types'

function schemesWhere(
	handovers: Handover[],
	holds: (state: HandoverState) => boolean
): string[] {
	return handovers
		.flatMap(one => one.schemes)
		.filter(part => holds(part.state))
		.map(part => part.scheme.id)
}

/** A colleague's schemes, or else the person's own, each with any reason that the server would refuse it. */
export function useSchemesToHandOver(
	kind: HandoverKind,
	colleague?: Colleague
): Option[] {
	const me = useMe()
	const own = useMySchemes().schemes.map(
		({ scheme, membership, barrier }) => ({
			...scheme,
			role: membership.role,
			present:
				!barrier || barrier === 'agreement' || barrier === 'two_step'
		})
	)
	const leaverId = colleague?.person.id ?? me.id
	const now = new Date().toISOString()
	const earlier = useList(listHandovers).items.filter(
		one => one.kind === kind && one.leaver.id === leaverId
	)
	const unanswered = schemesWhere(
		earlier,
		state => state === 'offered' || state === 'waiting'
	)
	const agreed = schemesWhere(
		earlier.filter(one => one.endsAt > now),
		isAgreed
	)

	function whyNot(schemeId: string, present: boolean): string | null {
		if (!present) return 'There is no access to pass on at present.'
		return unanswered.includes(schemeId)
			? 'Someone is already named. Call that off first.'
			: null
	}

	return (colleague?.schemes ?? own).map(
		({ id, name, town, role, present }) => ({
			value: id,
			label: name,
			hint: `${ROLE_LABELS[role]} · ${town}${agreed.includes(id) ? ' · Someone is already approved' : ''}`,
			whyNot: whyNot(id, present)
		})
	)
}
