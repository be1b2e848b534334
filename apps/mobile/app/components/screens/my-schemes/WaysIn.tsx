import Plus from 'lucide-react-native/icons/plus'
import Ticket from 'lucide-react-native/icons/ticket'
import type { ReactNode } from 'react'

import { Card } from '@/components/ui/Card'
import { Row } from '@/components/ui/list/Row'

import { useStack } from '@/hooks/useStack'

const WAYS = [
	{
		screen: 'EnterCode',
		icon: Ticket,
		title: 'Enter a code',
		preview: 'Join a scheme that has invited you.'
	},
	{
		screen: 'CreateScheme',
		icon: Plus,
		title: 'Create a scheme',
		preview: 'Start a pub, shop, town or hotel watch.'
	}
] as const

/** The ways into another scheme. */
export function WaysIn({ onLeave }: { onLeave?: () => void }): ReactNode {
	const stack = useStack()
	return (
		<Card rows>
			{WAYS.map(({ screen, ...row }) => (
				<Row
					key={screen}
					{...row}
					onPress={() => {
						onLeave?.()
						stack.navigate(screen)
					}}
				/>
			))}
		</Card>
	)
}
