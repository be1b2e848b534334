/** The app's mark, a shield that keeps an eye open, on a square of 96. */
export const MARK = {
	size: 96,
	shield: 'M48 8c9 6 20 10 32 11a3 3 0 0 1 3 3v24c0 20-13 35-35 43C26 81 13 66 13 46V22a3 3 0 0 1 3-3c12-1 23-5 32-11Z',
	eye: 'M24 46c6-10 14-15 24-15s18 5 24 15c-6 10-14 15-24 15s-18-5-24-15Z',
	iris: { cx: 48, cy: 46, r: 9 }
} as const
