import Vote from 'lucide-react-native/icons/vote'
import type { ReactNode } from 'react'

import { Page } from '@/components/layout/Page'
import { EmptyState } from '@/components/ui/EmptyState'

export function Votes(): ReactNode {
	return (
		<Page title='Votes'>
			<EmptyState
				icon={Vote}
				title='No votes yet'
				hint='Questions put to the scheme appear here.'
			/>
		</Page>
	)
}
