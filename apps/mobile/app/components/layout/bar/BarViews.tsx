import type { ReactNode } from 'react'

import { Text } from '@/components/ui/Text'

import { useNeedsCount } from '@/hooks/useNeedsCount'

import { BarButton } from './BarButton'
import { VIEWS } from './views.data'

interface Props {
	current: string | undefined
	onGo: (name: string) => void
}

export function BarViews({ current, onGo }: Props): ReactNode {
	const needs = useNeedsCount()
	return (
		<>
			<Text variant='caption' tone='onBar' className='px-3 pb-1 pt-6'>
				Across your schemes
			</Text>
			{VIEWS.map(view => (
				<BarButton
					key={view.name}
					destination={view}
					current={view.name === current}
					count={view.name === 'NeedsYou' ? needs : 0}
					onPress={() => onGo(view.name)}
				/>
			))}
		</>
	)
}
