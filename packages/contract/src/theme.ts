/** The one set of values behind the app, the emails and the public pages. */

const SHARED = {
	action: '#7C42F0',
	onAction: '#FFFFFF',
	highlight: '#36C6E2',
	onHighlight: '#063C47',
	bar: '#332281',
	onBar: '#C5C2D6',
	alarm: '#C91D1D',
	onAlarm: '#FFFFFF',
	scrim: '#0B0914'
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
	tile: '#DFDCEF',
	/** Between rows. `line` outlines things, and `edge` outlines controls. */
	rule: '#DFDCEF',
	edge: '#837E9C',
	/** Each of these five is readable on the page, a card and its own wash. */
	danger: '#B01818',
	success: '#14663A',
	warning: '#7A4A00',
	info: '#0A5C6E',
	accent: '#5B21D1',
	dangerWash: '#FBE3E3',
	successWash: '#DAF2E3',
	warningWash: '#FBECCB',
	infoWash: '#D7F1F7',
	accentWash: '#E6DCFC'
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
		tile: '#454158',
		rule: '#363149',
		edge: '#7A7594',
		danger: '#FF9C9C',
		success: '#7BDDA5',
		warning: '#F5C56B',
		info: '#72D8EC',
		accent: '#C7ADFA',
		dangerWash: '#451C28',
		successWash: '#17382E',
		warningWash: '#3E301C',
		infoWash: '#153644',
		accentWash: '#35265F'
	}
}

export const SHAPE = {
	corner: 8,
	cornerLarge: 12,
	gutter: 16,
	control: 48
} as const
