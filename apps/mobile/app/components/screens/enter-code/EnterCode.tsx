import type { ReactNode } from 'react'

import { EntryPage } from '@/components/layout/EntryPage'
import { useDraft } from '@/components/screens/welcome/useDraft'

import type { ScreenProps } from '@/navigation/navigation.types'

import { JoinByCode } from './JoinByCode'

function Linked({ code, proof }: { code?: string; proof?: string }): ReactNode {
	return <JoinByCode {...useDraft(code)} proof={proof} />
}

export function EnterCode({
	route: { params }
}: ScreenProps<'EnterCode'>): ReactNode {
	return (
		<EntryPage title='Join a scheme'>
			<Linked key={params?.code} {...params} />
		</EntryPage>
	)
}
