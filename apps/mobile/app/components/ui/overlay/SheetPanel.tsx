import X from 'lucide-react-native/icons/x'
import { type ReactNode, useEffect } from 'react'
import { View } from 'react-native'
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler'
import Animated, {
	Easing,
	useAnimatedStyle,
	useSharedValue,
	withTiming
} from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { IconButton } from '@/components/ui/button/IconButton'

import { useDesk } from '@/hooks/useDesk'

interface Props {
	head: ReactNode
	/** Left out, the panel is as tall as its content. */
	height?: number
	onClose: () => Promise<void>
	children: ReactNode
}

const RISE = 64
const PULL_TO_CLOSE = 72
const SETTLE = { duration: 160, easing: Easing.out(Easing.cubic) }
const FRAME = { flexShrink: 1, width: '100%', maxWidth: 560 } as const

/** A sheet's surface. It slides up, and on a phone is pulled down by its head to close. */
export function SheetPanel({
	head,
	height,
	onClose,
	children
}: Props): ReactNode {
	const desk = useDesk()
	const { bottom } = useSafeAreaInsets()
	const drop = useSharedValue(RISE)
	const moved = useAnimatedStyle(() => ({
		transform: [{ translateY: drop.get() }]
	}))
	useEffect(() => drop.set(withTiming(0, SETTLE)), [drop])

	const pull = usePanGesture({
		enabled: !desk,
		runOnJS: true,
		onUpdate: ({ translationY }) => drop.set(Math.max(0, translationY)),
		onDeactivate: ({ translationY, canceled }) => {
			// It goes back either way, as a form may decline to close.
			drop.set(withTiming(0, SETTLE))
			if (!canceled && translationY > PULL_TO_CLOSE) void onClose()
		}
	})

	return (
		<Animated.View style={[FRAME, moved]}>
			<View
				className='shrink overflow-hidden rounded-t-3xl bg-page dark:border-t dark:border-line lg:rounded-lg lg:dark:border'
				style={{ paddingBottom: bottom, height }}
			>
				<View className='absolute top-1.5 h-1 w-9 self-center rounded-full bg-line lg:hidden' />
				<View className='flex-row items-center pr-1'>
					<GestureDetector gesture={pull}>
						<View
							collapsable={false}
							className='min-h-16 flex-1 justify-center pb-3 pl-gutter pr-2 pt-4'
						>
							{head}
						</View>
					</GestureDetector>
					<IconButton
						icon={X}
						label='Close'
						tone='quiet'
						onPress={onClose}
					/>
				</View>
				{children}
			</View>
		</Animated.View>
	)
}
