import MessagesSquare from 'lucide-react-native/icons/messages-square'
import type { ReactNode } from 'react'

import { Page } from '@/components/layout/Page'
import { EmptyState } from '@/components/ui/EmptyState'

export function Chat(): ReactNode {
	return (
		<Page title='Chat'>
			<EmptyState
				icon={MessagesSquare}
				title='No chats yet'
				hint='Conversations with other members appear here.'
			/>
		</Page>
	)
}
