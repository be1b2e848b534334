import ListChecks from 'lucide-react-native/icons/list-checks'
import type { ReactNode } from 'react'

import { listAcceptances } from '@crime-watch/contract/agreements'

import { Card } from '@/components/ui/Card'
import { Row } from '@/components/ui/list/Row'

import { useRead } from '@/hooks/useRead'
import { useScheme } from '@/hooks/useScheme'
import { useStack } from '@/hooks/useStack'
import { counted } from '@/utils/words'

export function AcceptancesRow(): ReactNode {
	const { schemeId } = useScheme()
	const stack = useStack()
	const counts = useRead(listAcceptances, {
		params: { schemeId },
		query: { limit: 1 }
	}).data?.counts
	return (
		<Card rows>
			<Row
				icon={ListChecks}
				title='Who has accepted'
				preview={
					counts &&
					`${counts.accepted} of ${counted(counts.accepted + counts.waiting, 'member')}`
				}
				onPress={() => stack.navigate('RulesAcceptances', { schemeId })}
			/>
		</Card>
	)
}
