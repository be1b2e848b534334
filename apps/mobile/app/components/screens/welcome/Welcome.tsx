import type { ReactNode } from 'react'

import { EntryPage } from '@/components/layout/EntryPage'

export function Welcome(): ReactNode {
	return <EntryPage title='Crime Watch'>{null}</EntryPage>
}
