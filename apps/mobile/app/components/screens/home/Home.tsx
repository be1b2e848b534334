import type { ReactNode } from 'react'
import { ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { OfflineNotice } from '@/components/layout/OfflineNotice'
import { Loaded } from '@/components/ui/Loaded'

import { useChosenScheme } from '@/hooks/useChosenScheme'
import { useDesk } from '@/hooks/useDesk'
import { useMySchemes } from '@/hooks/useMySchemes'

import { WaitingInvitations } from '../enter-code/WaitingInvitations'
import { UnreadNotices } from '../notices/UnreadNotices'
import { PushOffer } from '../profile/PushOffer'
import { Barred } from './Barred'
import { HomeHeader } from './HomeHeader'
import { HomeViews } from './HomeViews'
import { NoScheme } from './NoScheme'
import { TileGrid } from './TileGrid'
import { VerifyPrompt } from './VerifyPrompt'
import { useHasPrompt } from './useHasPrompt'

export function Home(): ReactNode {
	const { top, left, right } = useSafeAreaInsets()
	const desk = useDesk()
	const hasPrompt = useHasPrompt()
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

	const pushOffer = chosen && !chosen.barrier && <PushOffer />
	const main = <Loaded read={read}>{content}</Loaded>
	// The way past a barrier comes first, and at a desk the prompts are in view beneath the tiles.
	const mainLeads = !!chosen && (desk || !!chosen.barrier)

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
					{!desk && read.schemes.length > 1 && (
						<HomeViews schemes={read.schemes.length} />
					)}
					{mainLeads && main}
					<VerifyPrompt />
					<UnreadNotices />
					<WaitingInvitations />
					{!hasPrompt && pushOffer}
					{!mainLeads && main}
					{/* A second prompt above the tiles would push them off a phone. */}
					{hasPrompt && pushOffer}
				</View>
			</ScrollView>
			<OfflineNotice />
		</View>
	)
}
