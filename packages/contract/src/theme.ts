/** The one set of values behind the app, the emails and the public pages. */

const SHARED = {
	action: '#7C42F0',
	onAction: '#FFFFFF',
	highlight: '#36C6E2',
	onHighlight: '#063C47',
	bar: '#332281',
	onBar: '#C5C2D6',
	alarm: '#C91D1D',
	onAlarm: '#FFFFFF'
} as const

const LIGHT = {
	...SHARED,
	page: '#EFEDF7',
	card: '#FAF9FB',
	input: '#F0F0F5',
	line: '#A4AFC1',
	ink: '#211F2E',
	quiet: '#5C5775',
	link: '#6C2BEE',
	tile: '#DFDCEF'
}

export type Palette = Record<keyof typeof LIGHT, string>

export const PALETTES: Record<'light' | 'dark', Palette> = {
	light: LIGHT,
	dark: {
		...SHARED,
		page: '#151221',
		card: '#252136',
		input: '#262438',
		line: '#454158',
		ink: '#F6F5FF',
		quiet: '#A5A1BA',
		link: '#AA84F5',
		tile: '#454158'
	}
}

export const SHAPE = {
	corner: 8,
	cornerLarge: 12,
	gutter: 16,
	control: 48
} as const
