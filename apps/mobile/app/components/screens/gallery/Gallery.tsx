import SquareUserRound from 'lucide-react-native/icons/square-user-round'
import type { ReactNode } from 'react'

import { Page } from '@/components/layout/Page'
import { EmptyState } from '@/components/ui/EmptyState'

export function Gallery(): ReactNode {
	return (
		<Page title='Gallery'>
			<EmptyState
				icon={SquareUserRound}
				title='Nobody in the gallery'
				hint='Banned people and people of interest appear here.'
			/>
		</Page>
	)
}
