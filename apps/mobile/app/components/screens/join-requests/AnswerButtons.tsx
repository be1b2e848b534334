import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Button } from '@/components/ui/button/Button'

import type { Answer } from './useAnswer'

interface Props {
	ids: string[]
	who: string
	onAnswer: Answer
	/** Set in the footer, where approving is the screen's main action. */
	main?: boolean
}

export function AnswerButtons({ ids, who, onAnswer, main }: Props): ReactNode {
	const shared = { className: 'grow', disabled: ids.length === 0 }
	return (
		<View className='grow flex-row flex-wrap gap-2'>
			<Button
				label='Decline'
				spoken={`Decline ${who}`}
				variant={main ? 'outline' : 'quiet'}
				onPress={() => onAnswer('decline', ids, who)}
				{...shared}
			/>
			<Button
				label='Approve'
				spoken={`Approve ${who}`}
				variant={main ? 'filled' : 'outline'}
				onPress={() => onAnswer('approve', ids, who)}
				{...shared}
			/>
		</View>
	)
}
