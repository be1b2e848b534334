import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Text } from '@/components/ui/Text'
import { Button } from '@/components/ui/button/Button'

import { counted } from '@/utils/words'

import type { BulkActions } from './useBulkActions'

interface Props {
	ids: string[]
	bulk: BulkActions
}

export function ChosenBar({ ids, bulk }: Props): ReactNode {
	const what = counted(ids.length, 'invitation')
	const none = ids.length === 0
	return (
		<>
			<Text variant='label' aria-live='polite' className='text-center'>
				{none ? 'Tick the invitations to change' : `${what} chosen`}
			</Text>
			<View className='flex-row flex-wrap gap-2'>
				<Button
					label='Revoke'
					spoken={`Revoke ${what}`}
					variant='outline'
					className='grow'
					disabled={none}
					onPress={() => bulk.run('revoke', { ids }, what)}
				/>
				<Button
					label='Resend'
					spoken={`Resend ${what}`}
					className='grow'
					disabled={none}
					onPress={() => bulk.run('resend', { ids }, what)}
				/>
			</View>
		</>
	)
}
