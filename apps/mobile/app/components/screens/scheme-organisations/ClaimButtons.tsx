import type { ReactNode } from 'react'

import {
	type PremisesClaim,
	confirmClaim,
	endClaim
} from '@crime-watch/contract/holdings'

import { YesOrNo } from '@/components/ui/button/YesOrNo'
import { toast } from '@/components/ui/toast'

import { useWrite } from '@/hooks/useWrite'

export function ClaimButtons({ claim }: { claim: PremisesClaim }): ReactNode {
	const [confirm] = useWrite(confirmClaim)
	const [decline] = useWrite(endClaim)

	async function answer(yes: boolean): Promise<void> {
		await (yes ? confirm : decline)({
			params: { schemeId: claim.scheme.id, claimId: claim.id }
		})
		toast.success(
			yes ? 'The claim is confirmed.' : 'The claim is declined.'
		)
	}

	return (
		<YesOrNo
			yes='Confirm'
			about={`${claim.premisesName} for ${claim.organisation.name}`}
			onAnswer={answer}
		/>
	)
}
