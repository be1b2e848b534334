import { describe, expect, test } from 'vitest'

import { PALETTES } from './theme.ts'

function luminance(hex: string) {
	const [red, green, blue] = [1, 3, 5].map(at => {
		const part = parseInt(hex.slice(at, at + 2), 16) / 255
		return part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4
	})
	return 0.2126 * red + 0.7152 * green + 0.0722 * blue
}

function contrast(one: string, other: string) {
	const [darker, lighter] = [luminance(one), luminance(other)].sort(
		(a, b) => a - b
	)
	return (lighter + 0.05) / (darker + 0.05)
}

const STATUSES = ['accent', 'info', 'success', 'warning', 'danger']

const TEXT_ON_GROUND = [
	...['ink', 'quiet', 'link', ...STATUSES].flatMap(text =>
		['page', 'card', 'input'].map(ground => [text, ground])
	),
	...STATUSES.flatMap(status =>
		[status, 'ink'].map(text => [text, `${status}Wash`])
	),
	['quiet', 'rule'],
	['ink', 'tile'],
	['onAction', 'action'],
	['onAlarm', 'alarm'],
	['onHighlight', 'highlight'],
	['onBar', 'bar'],
	['highlight', 'bar']
]

describe.each(Object.entries(PALETTES))('the %s theme', (_, palette) => {
	test('all text clears a contrast of 4.5', () => {
		const faint = TEXT_ON_GROUND.filter(
			([text, ground]) => contrast(palette[text], palette[ground]) < 4.5
		)
		expect(faint).toEqual([])
	})

	test('a control’s border clears a contrast of 3', () => {
		for (const ground of [palette.page, palette.card, palette.input])
			expect(contrast(palette.edge, ground)).toBeGreaterThanOrEqual(3)
	})
})
