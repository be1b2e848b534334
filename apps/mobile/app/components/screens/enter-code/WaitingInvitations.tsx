import MailOpen from 'lucide-react-native/icons/mail-open'
import { type ReactNode, useState } from 'react'

import {
	type Invitation,
	listMyInvites
} from '@crime-watch/contract/invite-replies'
import { aRole } from '@crime-watch/contract/roles'

import { Card } from '@/components/ui/Card'
import { Row } from '@/components/ui/list/Row'

import { useRead } from '@/hooks/useRead'

import { LetterSheet } from './LetterSheet'

export function WaitingInvitations(): ReactNode {
	const offers = useRead(listMyInvites).data?.items ?? []
	const [openId, setOpenId] = useState<string | null>(null)
	const open = offers.find(offer => offer.id === openId)
	if (offers.length === 0) return null

	const letterOf = ({ letterId }: Invitation): Invitation[] =>
		offers.filter(offer => offer.letterId === letterId)

	return (
		<>
			<Card rows>
				{offers.map(offer => {
					const { id, schemeName, inviterName, role } = offer
					const letter = letterOf(offer)
					return (
						letter[0] === offer && (
							<Row
								key={id}
								icon={MailOpen}
								title={`Invitation to ${letter.length > 1 ? `${letter.length} schemes` : schemeName}`}
								preview={`${inviterName} has invited you as ${aRole(role)}.`}
								onPress={() => setOpenId(id)}
							/>
						)
					)
				})}
			</Card>
			{open && (
				<LetterSheet
					first={open}
					others={letterOf(open).filter(offer => offer !== open)}
					onClose={() => setOpenId(null)}
				/>
			)}
		</>
	)
}
