import { type ReactNode, useState } from 'react'

import type { Invitation } from '@crime-watch/contract/invite-replies'
import { ROLE_LABELS } from '@crime-watch/contract/roles'

import { FieldFrame } from '@/components/ui/field/FieldFrame'
import { TickList } from '@/components/ui/list/TickList'

const LABEL = 'Also invited to'

/** The further schemes of one email, each ticked until the person says otherwise. */
export function useOfferTicks(offers: readonly Invitation[]): {
	ticked: Invitation[]
	list: ReactNode
} {
	const [unticked, setUnticked] = useState<string[]>([])
	const ticked = offers.filter(({ id }) => !unticked.includes(id))
	const list = offers.length > 0 && (
		<FieldFrame
			label={LABEL}
			hint='Any that you untick will wait for you on Home.'
		>
			<TickList
				label={LABEL}
				options={offers.map(
					({ id, schemeName, town, role, premises }) => ({
						value: id,
						label: schemeName,
						hint: `${ROLE_LABELS[role]}${premises ? `, for ${premises}` : ''}, in ${town}`
					})
				)}
				value={ticked.map(({ id }) => id)}
				onChange={ids =>
					setUnticked(
						offers
							.map(({ id }) => id)
							.filter(id => !ids.includes(id))
					)
				}
			/>
		</FieldFrame>
	)
	return { ticked, list }
}
