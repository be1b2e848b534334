import { useWindowDimensions } from 'react-native'

/** True on a computer or a wide tablet: Tailwind's `lg:`. */
export function useDesk(): boolean {
	return useWindowDimensions().width >= 1024
}
