import {
	type PropsWithChildren,
	type ReactNode,
	useEffect,
	useState
} from 'react'
import { Animated, Easing, Platform } from 'react-native'

const RISE = 64

export function SlideUp({ children }: PropsWithChildren): ReactNode {
	const [translateY] = useState(() => new Animated.Value(RISE))

	useEffect(() => {
		Animated.timing(translateY, {
			toValue: 0,
			duration: 160,
			easing: Easing.out(Easing.cubic),
			useNativeDriver: Platform.OS !== 'web'
		}).start()
	}, [translateY])

	return (
		<Animated.View
			style={{
				flexShrink: 1,
				width: '100%',
				maxWidth: 560,
				transform: [{ translateY }]
			}}
		>
			{children}
		</Animated.View>
	)
}
