import ShieldCheck from 'lucide-react-native/icons/shield-check'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import { EmptyState } from '@/components/ui/EmptyState'

import { WaitingRequests } from '../join-ask/WaitingRequests'
import { Entries } from '../my-schemes/Entries'

export function NoScheme(): ReactNode {
	return (
		<View className='w-full max-w-column self-center'>
			<WaitingRequests />
			<EmptyState
				icon={ShieldCheck}
				title='You are not in a scheme yet'
				hint='A scheme is where local businesses, police and the council warn each other and act together.'
			/>
			<Entries />
		</View>
	)
}
