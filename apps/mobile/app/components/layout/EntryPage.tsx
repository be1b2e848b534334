import { useRoute } from '@react-navigation/native'
import ArrowLeft from 'lucide-react-native/icons/arrow-left'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { Heading } from '@/components/ui/Heading'
import { Logo } from '@/components/ui/Logo'
import { Text } from '@/components/ui/Text'
import { IconButton } from '@/components/ui/button/IconButton'

import { useStack } from '@/hooks/useStack'

import { OfflineNotice } from './OfflineNotice'

interface Props {
	title: string
	intro?: string
	children: ReactNode
}

const GROW = { flexGrow: 1 }
// Leaves the button under the last field in view above the keyboard.
const BENEATH_FIELD = 112

/** One centred column under the mark, for signing in and the steps after it. */
export function EntryPage({ title, intro, children }: Props): ReactNode {
	const { top, bottom } = useSafeAreaInsets()
	const stack = useStack()
	const { key } = useRoute()
	return (
		<View
			role='main'
			className='flex-1 bg-page'
			style={{ paddingTop: top, paddingBottom: bottom }}
		>
			<OfflineNotice />
			<KeyboardAwareScrollView
				tabIndex={0}
				bottomOffset={BENEATH_FIELD}
				keyboardShouldPersistTaps='handled'
				contentContainerStyle={GROW}
			>
				<View className='min-h-14 items-start p-1'>
					{stack.getState().routes[0]?.key !== key && (
						<IconButton
							icon={ArrowLeft}
							label='Back'
							onPress={() => stack.goBack()}
						/>
					)}
				</View>
				<View className='w-full max-w-entry gap-4 self-center px-6 pb-8 lg:pt-10'>
					<View className='items-center gap-2 pb-2'>
						<View className='mb-2 rounded-[20px] bg-bar p-2.5'>
							<Logo size={52} />
						</View>
						<Heading level={1} className='text-center'>
							{title}
						</Heading>
						{!!intro && (
							<Text tone='quiet' className='text-center'>
								{intro}
							</Text>
						)}
					</View>
					{children}
				</View>
			</KeyboardAwareScrollView>
		</View>
	)
}
