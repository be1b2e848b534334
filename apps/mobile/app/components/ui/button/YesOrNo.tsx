import type { ReactNode } from 'react'
import { View } from 'react-native'

import { useNeedsConnection } from '@/hooks/useNeedsConnection'

import { Button } from './Button'

interface Props {
	/** The verb that goes ahead, such as "Approve". */
	yes: string
	/** Follows each verb for screen readers. */
	about: string
	onAnswer: (yes: boolean) => Promise<unknown>
}

export function YesOrNo({ yes, about, onAnswer }: Props): ReactNode {
	const offline = useNeedsConnection()
	return (
		<View className='grow flex-row flex-wrap items-start gap-2'>
			<Button
				label='Decline'
				spoken={`Decline ${about}`}
				variant='quiet'
				className='grow'
				disabled={!!offline}
				onPress={() => onAnswer(false)}
			/>
			<Button
				label={yes}
				spoken={`${yes} ${about}`}
				variant='outline'
				className='grow'
				whyNot={offline}
				onPress={() => onAnswer(true)}
			/>
		</View>
	)
}
