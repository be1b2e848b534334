import ChartColumn from 'lucide-react-native/icons/chart-column'
import type { ReactNode } from 'react'

import { Page } from '@/components/layout/Page'
import { EmptyState } from '@/components/ui/EmptyState'

export function Reports(): ReactNode {
	return (
		<Page title='Reports'>
			<EmptyState
				icon={ChartColumn}
				title='Nothing to report yet'
				hint='The scheme’s activity appears here.'
			/>
		</Page>
	)
}
