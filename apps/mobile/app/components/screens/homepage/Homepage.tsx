import Globe from 'lucide-react-native/icons/globe'
import type { ReactNode } from 'react'

import { Page } from '@/components/layout/Page'
import { EmptyState } from '@/components/ui/EmptyState'

export function Homepage(): ReactNode {
	return (
		<Page title='Homepage'>
			<EmptyState
				icon={Globe}
				title='No public page yet'
				hint='The scheme’s page on the web appears here.'
			/>
		</Page>
	)
}
