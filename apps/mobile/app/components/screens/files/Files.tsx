import FolderOpen from 'lucide-react-native/icons/folder-open'
import type { ReactNode } from 'react'

import { Page } from '@/components/layout/Page'
import { EmptyState } from '@/components/ui/EmptyState'

export function Files(): ReactNode {
	return (
		<Page title='Files'>
			<EmptyState
				icon={FolderOpen}
				title='No files yet'
				hint='The scheme’s shared documents appear here.'
			/>
		</Page>
	)
}
