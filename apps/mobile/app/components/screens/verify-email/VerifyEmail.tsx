import type { ReactNode } from 'react'

import { EntryPage } from '@/components/layout/EntryPage'

export function VerifyEmail(): ReactNode {
	return <EntryPage title='Verify your email'>{null}</EntryPage>
}
