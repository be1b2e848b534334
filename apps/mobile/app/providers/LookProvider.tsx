import { Geist_400Regular } from '@expo-google-fonts/geist/400Regular'
import { Geist_500Medium } from '@expo-google-fonts/geist/500Medium'
import { Geist_600SemiBold } from '@expo-google-fonts/geist/600SemiBold'
import { Geist_700Bold } from '@expo-google-fonts/geist/700Bold'
import { useFonts } from 'expo-font'
import { colorScheme } from 'nativewind'
import { type PropsWithChildren, type ReactNode, useLayoutEffect } from 'react'
import { Platform, useColorScheme } from 'react-native'
import { PaperProvider } from 'react-native-paper'

import { Toasts } from '@/components/ui/Toasts'

import { FONTS } from '@/config/fonts.config'
import { LOOKS, LookContext } from '@/config/theme.config'
import { usePreferences } from '@/hooks/usePreferences'

const FONT_FILES = {
	[FONTS.normal]: Geist_400Regular,
	[FONTS.medium]: Geist_500Medium,
	[FONTS.semibold]: Geist_600SemiBold,
	[FONTS.bold]: Geist_700Bold
}

export function LookProvider({ children }: PropsWithChildren): ReactNode {
	const [fontsLoaded, fontError] = useFonts(FONT_FILES)
	const { theme } = usePreferences()
	const system = useColorScheme() === 'dark' ? 'dark' : 'light'
	const shown = theme === 'system' ? system : theme

	// In a browser NativeWind takes 'system' to mean light.
	const scheme = Platform.OS === 'web' ? shown : theme
	useLayoutEffect(() => colorScheme.set(scheme), [scheme])

	// A browser swaps fonts in as they come; a phone does not redraw.
	if (Platform.OS !== 'web' && !fontsLoaded && !fontError) return null
	return (
		<LookContext value={LOOKS[shown]}>
			<PaperProvider theme={LOOKS[shown].paper}>{children}</PaperProvider>
			<Toasts />
		</LookContext>
	)
}
