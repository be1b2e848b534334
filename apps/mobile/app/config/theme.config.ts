import { DarkTheme, DefaultTheme, type Theme } from '@react-navigation/native'
import { createContext } from 'react'
// Importing Paper's MD3 themes, or a type, would bundle all of its components.
import { configureFonts, DefaultTheme as paper } from 'react-native-paper'

import { PALETTES, type Palette } from '@crime-watch/contract/theme'

import { FONTS } from './fonts.config'

export interface Look {
	dark: boolean
	palette: Palette
	paper: typeof paper
	navigation: Theme
}

function lookFor(name: keyof typeof PALETTES): Look {
	const dark = name === 'dark'
	const palette = PALETTES[name]
	return {
		dark,
		palette,
		paper: {
			...paper,
			dark,
			fonts: configureFonts({ config: { fontFamily: FONTS.normal } }),
			colors: {
				...paper.colors,
				primary: palette.link,
				background: palette.page,
				surface: palette.card,
				onSurface: palette.ink,
				onSurfaceVariant: palette.quiet,
				outline: palette.edge,
				error: palette.danger,
				// Overlay draws its own, the same on every platform.
				backdrop: 'transparent'
			}
		},
		navigation: {
			...(dark ? DarkTheme : DefaultTheme),
			colors: {
				primary: palette.link,
				background: palette.page,
				card: palette.card,
				text: palette.ink,
				border: palette.rule,
				notification: palette.alarm
			}
		}
	}
}

export const LOOKS = { light: lookFor('light'), dark: lookFor('dark') }

export const LookContext = createContext(LOOKS.light)
