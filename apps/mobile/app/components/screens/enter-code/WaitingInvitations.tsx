import MailOpen from 'lucide-react-native/icons/mail-open'
import { type ReactNode, useState } from 'react'

import {
	type Invitation,
	acceptMyInvite,
	declineMyInvite,
	listMyInvites
} from '@crime-watch/contract/invite-replies'
import { aRole } from '@crime-watch/contract/roles'

import { Card } from '@/components/ui/Card'
import { Button } from '@/components/ui/button/Button'
import { Row } from '@/components/ui/list/Row'
import { Sheet } from '@/components/ui/overlay/Sheet'
import { toast } from '@/components/ui/toast'

import { useChosenScheme } from '@/hooks/useChosenScheme'
import { useRead } from '@/hooks/useRead'
import { callApi } from '@/services/api/call-api.service'

import { DeclineButton } from './DeclineButton'
import { OfferCard } from './OfferCard'

export function WaitingInvitations(): ReactNode {
	const offers = useRead(listMyInvites).data?.items ?? []
	const { choose } = useChosenScheme()
	const [openId, setOpenId] = useState<string | null>(null)
	const open = offers.find(offer => offer.id === openId)
	if (offers.length === 0) return null

	async function accept({
		id,
		schemeId,
		schemeName
	}: Invitation): Promise<void> {
		await callApi(acceptMyInvite, { params: { inviteId: id } })
		choose(schemeId)
		toast.success(`You have joined ${schemeName}.`)
	}

	return (
		<>
			<Card rows>
				{offers.map(({ id, schemeName, inviterName, role }) => (
					<Row
						key={id}
						icon={MailOpen}
						title={`Invitation to ${schemeName}`}
						preview={`${inviterName} has invited you as ${aRole(role)}.`}
						onPress={() => setOpenId(id)}
					/>
				))}
			</Card>
			{open && (
				<Sheet title='Your invitation' onClose={() => setOpenId(null)}>
					<OfferCard offer={open} />
					<Button label='Join scheme' onPress={() => accept(open)} />
					<DeclineButton
						offer={open}
						onDecline={() =>
							callApi(declineMyInvite, {
								params: { inviteId: open.id }
							})
						}
					/>
				</Sheet>
			)}
		</>
	)
}
