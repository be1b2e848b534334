import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { useEffect } from 'react'
import { Platform } from 'react-native'

/** While `active`, the screen is left only if `mayLeave` agrees. */
export function useLeaveGuard(
	active: boolean,
	mayLeave: () => Promise<boolean>
): void {
	const navigation = useNavigation()

	usePreventRemove(active, async ({ data }) => {
		if (await mayLeave()) navigation.dispatch(data.action)
	})

	useEffect(() => {
		if (!active || Platform.OS !== 'web') return
		const ask = (event: Event): void => event.preventDefault()
		window.addEventListener('beforeunload', ask)
		return () => window.removeEventListener('beforeunload', ask)
	}, [active])
}
