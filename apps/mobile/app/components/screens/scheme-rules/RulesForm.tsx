import type { ReactNode } from 'react'

import { getAgreement } from '@crime-watch/contract/agreements'

import { Page } from '@/components/layout/Page'
import { Loaded } from '@/components/ui/Loaded'

import { useRead } from '@/hooks/useRead'
import type { ScreenProps } from '@/navigation/navigation.types'

import { RulesEditor } from './RulesEditor'

export function RulesForm({ route }: ScreenProps<'RulesForm'>): ReactNode {
	const read = useRead(getAgreement, {
		params: { schemeId: route.params.schemeId }
	})
	if (read.data) return <RulesEditor agreement={read.data.agreement} />
	return (
		<Page title='Write the rules'>
			<Loaded read={read}>{() => null}</Loaded>
		</Page>
	)
}
