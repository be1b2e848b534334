import { DarkTheme, DefaultTheme, type Theme } from '@react-navigation/native'
import { createContext } from 'react'
import {
	MD3DarkTheme,
	MD3LightTheme,
	type MD3Theme,
	configureFonts
} from 'react-native-paper'

import { PALETTES, type Palette } from '@crime-watch/contract/theme'

import { FONTS } from './fonts.config'

export interface Look {
	dark: boolean
	palette: Palette
	paper: MD3Theme
	navigation: Theme
}

function lookFor(name: keyof typeof PALETTES): Look {
	const dark = name === 'dark'
	const palette = PALETTES[name]
	const paper = dark ? MD3DarkTheme : MD3LightTheme
	return {
		dark,
		palette,
		paper: {
			...paper,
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
