import type { LinkedScheme } from '@crime-watch/contract/joining'
import { sayPlace } from '@crime-watch/contract/schemes'

import { A4, type Box, INKS, makePdf } from '#platform/paper'

const MARGIN = 36
const INSET = 64
const QR_SIDE = 270
const STEPS = [
	'Point your phone’s camera at the code.',
	'Give your name, premises and email address.',
	'We check your request, then let you in.'
]

function row(y: number, height: number): Box {
	return { x: INSET, y, width: A4.width - 2 * INSET, height }
}

export function drawPoster(scheme: LinkedScheme, url: string): Promise<Buffer> {
	return makePdf(`Join ${scheme.name}`, ({ doc, write, drawQr }) => {
		const align = 'center'
		doc.roundedRect(MARGIN, MARGIN, A4.width - 2 * MARGIN, 190, 16).fill(
			INKS.bar
		)
		write('Crime Watch', row(54, 26), {
			size: 18,
			bold: true,
			colour: INKS.highlight,
			align
		})
		write(`Join ${scheme.name}`, row(82, 98), {
			size: 44,
			bold: true,
			colour: INKS.onAction,
			align
		})
		write(sayPlace(scheme), row(182, 26), {
			size: 16,
			colour: INKS.onBar,
			align
		})
		write(
			'Local businesses and police, keeping each other safe.',
			row(244, 28),
			{ size: 18, align }
		)
		drawQr(url, (A4.width - QR_SIDE) / 2, 304, QR_SIDE)
		write(url, row(600, 18), { size: 11, colour: INKS.quiet, align })
		for (const [index, step] of STEPS.entries()) {
			const y = 644 + index * 40
			doc.circle(112, y + 14, 14).fill(INKS.action)
			write(
				String(index + 1),
				{ x: 98, y, width: 28, height: 28 },
				{ size: 16, bold: true, colour: INKS.onAction, align }
			)
			write(step, { x: 138, y, width: 400, height: 28 }, { size: 17 })
		}
		write(
			'This is not a way to report a crime. In an emergency call 999, or otherwise 101.',
			row(784, 18),
			{ size: 11, colour: INKS.quiet, align }
		)
	})
}
