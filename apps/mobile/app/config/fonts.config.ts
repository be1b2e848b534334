export const FONTS = {
	normal: 'Geist_400Regular',
	medium: 'Geist_500Medium',
	semibold: 'Geist_600SemiBold',
	bold: 'Geist_700Bold'
} as const
