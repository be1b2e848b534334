import Bell from 'lucide-react-native/icons/bell'
import type { ReactNode } from 'react'

import { Page } from '@/components/layout/Page'
import { EmptyState } from '@/components/ui/EmptyState'

export function Alerts(): ReactNode {
	return (
		<Page title='Alerts'>
			<EmptyState
				icon={Bell}
				title='No alerts'
				hint='Posts from all your schemes appear here.'
			/>
		</Page>
	)
}
