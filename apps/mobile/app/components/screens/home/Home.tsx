import type { ReactNode } from 'react'
import { ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { OfflineNotice } from '@/components/layout/OfflineNotice'
import { Loaded } from '@/components/ui/Loaded'

import { useChosenScheme } from '@/hooks/useChosenScheme'
import { useMySchemes } from '@/hooks/useMySchemes'

import { WaitingInvitations } from '../enter-code/WaitingInvitations'
import { UnreadNotices } from '../notices/UnreadNotices'
import { PushOffer } from '../profile/PushOffer'
import { Barred } from './Barred'
import { HomeHeader } from './HomeHeader'
import { NoScheme } from './NoScheme'
import { TileGrid } from './TileGrid'
import { VerifyPrompt } from './VerifyPrompt'

export function Home(): ReactNode {
	const { top, left, right } = useSafeAreaInsets()
	const read = useMySchemes()
	const { chosen } = useChosenScheme()

	function content(): ReactNode {
		if (!chosen) return <NoScheme />
		return chosen.barrier ? (
			<Barred barrier={chosen.barrier} />
		) : (
			<TileGrid mine={chosen} />
		)
	}

	return (
		<View
			role='main'
			className='flex-1 bg-page'
			style={{ paddingLeft: left, paddingRight: right }}
		>
			<View className='bg-bar' style={{ height: top }} />
			<ScrollView
				tabIndex={0}
				bounces={false}
				contentContainerClassName='w-full max-w-wide self-center lg:p-8'
			>
				<HomeHeader chosen={chosen} />
				<View className='gap-3 p-gutter lg:px-0'>
					<VerifyPrompt />
					<UnreadNotices />
					<WaitingInvitations />
					{chosen && <PushOffer />}
					<Loaded read={read}>{content}</Loaded>
				</View>
			</ScrollView>
			<OfflineNotice />
		</View>
	)
}
