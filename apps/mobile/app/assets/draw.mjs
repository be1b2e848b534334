// Redraws the icon, splash and notification pictures: node app/assets/draw.mjs
import { join } from 'node:path'
import sharp from 'sharp'

import { PALETTES } from '@crime-watch/contract/theme'

import { MARK } from '../config/mark.config.ts'

const { bar, highlight, onAction } = PALETTES.dark

function draw(name, { pixels, margin, ground = 'none', iris = highlight }) {
	const side = MARK.size + 2 * margin
	const { cx, cy, r } = MARK.iris
	const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="0 0 ${side} ${side}">
		<rect width="${side}" height="${side}" fill="${ground}"/>
		<g transform="translate(${margin} ${margin})">
			<path d="${MARK.shield}${MARK.eye}" fill="${onAction}" fill-rule="evenodd"/>
			<circle cx="${cx}" cy="${cy}" r="${r}" fill="${iris}"/>
		</g>
	</svg>`
	return sharp(Buffer.from(svg))
		.png({ palette: true })
		.toFile(join(import.meta.dirname, name))
}

await draw('icon.png', { pixels: 1024, margin: 14, ground: bar })
// Android crops an adaptive icon to its middle two thirds.
await draw('mark.png', { pixels: 1024, margin: 40 })
await draw('mark-plain.png', { pixels: 1024, margin: 40, iris: onAction })
await draw('notification.png', { pixels: 96, margin: 0, iris: onAction })
