import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Card } from '@/components/ui/Card'
import { Text } from '@/components/ui/Text'
import { Button } from '@/components/ui/button/Button'

import { usePreferences } from '@/hooks/usePreferences'
import { useStoreValue } from '@/hooks/useStoreValue'
import { turnOnNotifications } from '@/services/push/push.service'
import { preferencesChanged } from '@/store/preferences/preferences.slice'
import { store } from '@/store/store'

import { WHY_NOTIFY } from './push-delivery.data'

function putOff(): void {
	store.dispatch(preferencesChanged({ pushPutOff: true }))
}

async function turnOn(): Promise<void> {
	await turnOnNotifications()
	// Android lets an app ask twice, but one refusal is an answer.
	putOff()
}

/** For Home, once in a scheme: the reason, before the device's own question. */
export function PushOffer(): ReactNode {
	const permission = useStoreValue(state => state.push.permission)
	const { pushPutOff } = usePreferences()
	if (permission !== 'unasked' || pushPutOff) return null
	return (
		<Card>
			<View className='gap-0.5'>
				<Text variant='label' className='font-semibold'>
					Hear about urgent posts
				</Text>
				<Text variant='small' tone='quiet'>
					{WHY_NOTIFY}
				</Text>
			</View>
			<View className='flex-row flex-wrap justify-end gap-2'>
				<Button variant='quiet' label='Not now' onPress={putOff} />
				<Button
					variant='outline'
					label='Turn on notifications'
					onPress={turnOn}
				/>
			</View>
		</Card>
	)
}
