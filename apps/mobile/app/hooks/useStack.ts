import { useNavigation } from '@react-navigation/native'

import type { Stack } from '@/navigation/navigation.types'

/** The typed navigator, for a part that is not handed a screen's props. */
export function useStack(): Stack {
	return useNavigation<Stack>()
}
