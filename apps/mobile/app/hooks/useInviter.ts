import {
	type InvitingHolder,
	whyNotInviteAnyone
} from '@crime-watch/contract/invite-policy'

import { useManagedPremises } from './useManagedPremises'
import { useScheme } from './useScheme'

export interface InviterStanding {
	/** The person as the contract's invitation policy takes them. */
	inviter: InvitingHolder
	/** Why they may invite nobody. */
	whyNot: string | null
	/** True until it is known whether they manage a premises, where that matters. */
	isLoading: boolean
}

export function useInviter(): InviterStanding {
	const { holder, may } = useScheme()
	const { items, isLoading } = useManagedPremises()
	const inviter = { ...holder, managed: items }
	return {
		inviter,
		whyNot: whyNotInviteAnyone(inviter),
		isLoading: isLoading && !may('manageMembers')
	}
}
