import { buffer } from 'node:stream/consumers'
import { fileURLToPath } from 'node:url'

import { PALETTES } from '@crime-watch/contract/theme'

export const A4 = { width: 595.28, height: 841.89 } as const
export const INKS = PALETTES.light

const SMALLEST_TYPE = 7

/** In points, from the top left of the page. */
export interface Box {
	x: number
	y: number
	width: number
	height: number
}

interface Type {
	size: number
	bold?: boolean
	colour?: string
	align?: 'center' | 'right'
}

export interface Paper {
	doc: PDFKit.PDFDocument
	/** Centres text in the height of its box, shrinking it until it fits. */
	write: (text: string, box: Box, type: Type) => void
	drawQr: (link: string, x: number, y: number, side: number) => void
}

function geist(style: string): string {
	return fileURLToPath(
		import.meta.resolve(
			`@expo-google-fonts/geist/${style}/Geist_${style}.ttf`
		)
	)
}

/** An A4 document in Geist. Its libraries are slow to load, so they wait until first use. */
export async function makePdf(
	title: string,
	draw: (paper: Paper) => Promise<void> | void
): Promise<Buffer> {
	const [{ default: Document }, { create }] = await Promise.all([
		import('pdfkit'),
		import('qrcode')
	])
	const doc = new Document({
		size: 'A4',
		margin: 0,
		lang: 'en-GB',
		info: { Title: title }
	})
	doc.registerFont('regular', geist('400Regular'))
	doc.registerFont('bold', geist('600SemiBold'))

	await draw({
		doc,
		write(
			text,
			{ x, y, width, height },
			{ size, bold, colour = INKS.ink, align }
		) {
			doc.font(bold ? 'bold' : 'regular').fontSize(size)
			const needed = (): number => doc.heightOfString(text, { width })
			for (let trial = size; needed() > height && trial > SMALLEST_TYPE;)
				doc.fontSize(--trial)
			const gap = Math.max(0, height - needed()) / 2
			doc.fillColor(colour).text(text, x, y + gap, {
				width,
				height,
				align,
				ellipsis: true
			})
		},
		drawQr(link, x, y, side) {
			const { modules } = create(link)
			doc.save()
				.translate(x, y)
				.scale(side / modules.size)
			for (const [index, dark] of modules.data.entries())
				if (dark)
					doc.rect(
						index % modules.size,
						Math.floor(index / modules.size),
						1,
						1
					)
			doc.fill('black').restore()
		}
	})
	doc.end()
	return await buffer(doc)
}
