import type { ReactNode } from 'react'

import { EntryPage } from '@/components/layout/EntryPage'

export function QuickLogin(): ReactNode {
	return <EntryPage title='Quick login'>{null}</EntryPage>
}
