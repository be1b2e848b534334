import type { ReactNode } from 'react'

import { EntryPage } from '@/components/layout/EntryPage'

export function EnterCode(): ReactNode {
	return <EntryPage title='Enter a code'>{null}</EntryPage>
}
