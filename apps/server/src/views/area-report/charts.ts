import type { Place } from '@crime-watch/contract/area-report'
import { sayMonth } from '@crime-watch/contract/london'

import { type Box, INKS, type Paper } from '#platform/paper'

const LABEL = 12
const FIGURE_WIDTH = 44
const MONTHS_LABELLED = 18
const MONTHS_UPRIGHT = 12

/** Sideways bars, as on the screen. A bar past `scale` is the sum of others, and is not drawn. */
export function drawBars(
	{ doc, write }: Paper,
	bars: readonly Place[],
	{ x, y, width, height: step }: Box,
	scale: number = Math.max(...bars.map(bar => bar.value))
): void {
	for (const [at, { label, value }] of bars.entries()) {
		const line = { x, y: y + at * step, height: LABEL }
		write(label, { ...line, width: width - FIGURE_WIDTH }, { size: 9 })
		write(
			value.toLocaleString('en-GB'),
			{ ...line, width },
			{ size: 9, bold: true, align: 'right' }
		)
		if (value > scale) continue
		const top = line.y + LABEL + 1
		doc.rect(x, top, width, 4).fill(INKS.rule)
		if (value > 0)
			doc.rect(x, top, (width * value) / scale, 4).fill(INKS.action)
	}
}

/** Upright columns, each with its figure. A long run names only some of its months. */
export function drawMonths(
	{ doc, write }: Paper,
	months: readonly string[],
	counts: readonly number[],
	{ x, y, width, height }: Box
): void {
	const step = width / months.length
	const thick = Math.min(step * 0.64, 40)
	const base = y + height - 2 * LABEL
	const most = Math.max(1, ...counts)
	const every = Math.ceil(months.length / MONTHS_LABELLED)
	const crowded =
		months.length > MONTHS_UPRIGHT && String(most).length * 5 > step
	const room = crowded ? 3 * LABEL : LABEL
	let year = ''

	for (const [at, month] of months.entries()) {
		const count = counts[at] ?? 0
		const middle = x + (at + 0.5) * step
		const top = base - ((base - y - room) * count) / most
		const centred = { x: middle - 20, width: 40, height: LABEL }
		doc.rect(middle - thick / 2, top, thick, base - top).fill(INKS.action)

		const figure = count.toLocaleString('en-GB')
		if (crowded) {
			doc.save().rotate(-90, { origin: [middle, top] })
			write(
				figure,
				{ ...centred, x: middle + 2, y: top - LABEL / 2 },
				{ size: 8, bold: true }
			)
			doc.restore()
		} else
			write(
				figure,
				{ ...centred, y: top - LABEL },
				{ size: 8, bold: true, align: 'center' }
			)

		if (at % every > 0) continue
		const type = { size: 8, colour: INKS.quiet, align: 'center' } as const
		write(sayMonth(month, 'MMM'), { ...centred, y: base + 2 }, type)
		if (month.slice(0, 4) === year) continue
		year = month.slice(0, 4)
		write(year, { ...centred, y: base + LABEL }, type)
	}
	doc.rect(x, base, width, 0.5).fill(INKS.line)
}
