import Siren from 'lucide-react-native/icons/siren'
import type { ReactNode } from 'react'

import { Page } from '@/components/layout/Page'
import { EmptyState } from '@/components/ui/EmptyState'

export function Incidents(): ReactNode {
	return (
		<Page title='Incidents'>
			<EmptyState
				icon={Siren}
				title='No incidents yet'
				hint='What members report appears here.'
			/>
		</Page>
	)
}
