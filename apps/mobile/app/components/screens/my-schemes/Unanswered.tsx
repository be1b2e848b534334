import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left'
import Building2 from 'lucide-react-native/icons/building-2'
import type { ReactNode } from 'react'

import { listHandovers } from '@crime-watch/contract/handovers'
import { listMyOrganisations } from '@crime-watch/contract/organisations'

import { Notice } from '@/components/ui/Notice'

import { useList } from '@/hooks/useList'
import { useRead } from '@/hooks/useRead'
import { useStack } from '@/hooks/useStack'

/** What awaits the person's answer outside any scheme, and would be missed beneath thirty of them. */
export function Unanswered(): ReactNode {
	const stack = useStack()
	const offered = useList(listHandovers).items.some(one => one.mayAnswer)
	const invited = !!useRead(listMyOrganisations).data?.invitations.length
	return (
		<>
			{offered && (
				<Notice
					icon={ArrowRightLeft}
					action={{
						label: 'See the request',
						onPress: () => stack.navigate('Handovers')
					}}
				>
					You are asked to take someone’s place in their schemes.
				</Notice>
			)}
			{invited && (
				<Notice
					icon={Building2}
					action={{
						label: 'See the invitation',
						onPress: () => stack.navigate('Organisations')
					}}
				>
					You are invited to join an organisation.
				</Notice>
			)}
		</>
	)
}
