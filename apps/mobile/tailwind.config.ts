import nativewind from 'nativewind/preset'
import type { Config } from 'tailwindcss'
import plugin from 'tailwindcss/plugin'

import { PALETTES, type Palette, SHAPE } from '@crime-watch/contract/theme'

import { FONTS } from './app/config/fonts.config'

const kebab = (name: string): string =>
	name.replace(/[A-Z]/g, capital => `-${capital.toLowerCase()}`)

const channels = (hex: string): string =>
	[1, 3, 5].map(at => parseInt(hex.slice(at, at + 2), 16)).join(' ')

const variables = (palette: Palette): Record<string, string> =>
	Object.fromEntries(
		Object.entries(palette).map(([name, hex]) => [
			`--${kebab(name)}`,
			channels(hex)
		])
	)

export default {
	content: ['./App.tsx', './app/**/*.{ts,tsx}'],
	presets: [nativewind],
	darkMode: 'class',
	// Or a tap in a phone's browser leaves its row highlighted.
	future: { hoverOnlyWhenSupported: true },
	// Each weight of Geist is a family of its own, so `font-bold` names a family.
	corePlugins: { fontWeight: false },
	theme: {
		colors: {
			transparent: 'transparent',
			...Object.fromEntries(
				Object.keys(PALETTES.light)
					.map(kebab)
					.map(name => [name, `rgb(var(--${name}) / <alpha-value>)`])
			)
		},
		fontFamily: FONTS,
		extend: {
			borderRadius: {
				DEFAULT: `${SHAPE.corner}px`,
				lg: `${SHAPE.cornerLarge}px`
			},
			spacing: {
				gutter: `${SHAPE.gutter}px`,
				control: `${SHAPE.control}px`
			},
			maxWidth: { entry: '440px', column: '720px', wide: '1360px' }
		}
	},
	plugins: [
		plugin(({ addBase }) =>
			addBase({
				':root': variables(PALETTES.light),
				'.dark:root': variables(PALETTES.dark)
			})
		)
	]
} satisfies Config
