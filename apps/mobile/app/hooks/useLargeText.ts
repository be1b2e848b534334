import { useWindowDimensions } from 'react-native'

/** True when text is so large for the screen that columns should stack. */
export function useLargeText(): boolean {
	const { width, fontScale } = useWindowDimensions()
	return width / fontScale < 280
}
