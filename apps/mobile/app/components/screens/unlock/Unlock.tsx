import type { ReactNode } from 'react'

import { EntryPage } from '@/components/layout/EntryPage'

export function Unlock(): ReactNode {
	return <EntryPage title='Unlock'>{null}</EntryPage>
}
