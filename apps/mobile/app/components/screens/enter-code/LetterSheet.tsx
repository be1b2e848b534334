import type { ReactNode } from 'react'

import {
	type Invitation,
	acceptMyInvites,
	declineMyInvite
} from '@crime-watch/contract/invite-replies'

import { Button } from '@/components/ui/button/Button'
import { Sheet } from '@/components/ui/overlay/Sheet'

import { useChosenScheme } from '@/hooks/useChosenScheme'
import { callApi } from '@/services/api/call-api.service'

import { DeclineButton } from './DeclineButton'
import { OfferCard } from './OfferCard'
import { joinLabel, sayJoined } from './say-joined'
import { useOfferTicks } from './useOfferTicks'

interface Props {
	first: Invitation
	others: Invitation[]
	onClose: () => void
}

/** The waiting invitations of one email. */
export function LetterSheet({ first, others, onClose }: Props): ReactNode {
	const { choose } = useChosenScheme()
	const { ticked, list } = useOfferTicks(others)
	const offers = [first, ...ticked]

	async function accept(): Promise<void> {
		const { items } = await callApi(acceptMyInvites, {
			body: { inviteIds: offers.map(({ id }) => id) }
		})
		const joined = offers.find((_, at) => !items[at]?.reason)
		if (joined) choose(joined.schemeId)
		sayJoined(offers, items)
		onClose()
	}

	async function decline(): Promise<void> {
		for (const { id } of offers)
			await callApi(declineMyInvite, { params: { inviteId: id } })
		onClose()
	}

	return (
		<Sheet title='Your invitation' onClose={onClose}>
			<OfferCard offer={first} />
			{list}
			<Button label={joinLabel(offers.length)} onPress={accept} />
			<DeclineButton
				offer={first}
				count={offers.length}
				onDecline={decline}
			/>
		</Sheet>
	)
}
