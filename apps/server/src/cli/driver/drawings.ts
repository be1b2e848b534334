import sharp from 'sharp'

import type { NamedBytes } from './uploads.ts'

const GROUNDS = ['#C9D6E8', '#E3D5C3', '#CFE0D2', '#DAD0E8', '#E8D0D0']
const COATS = ['#33415C', '#5C4033', '#2F5245', '#4A3B6B', '#3D3D46', '#7A4A2B']
const BLANK_FACE = '#8E93A3'

/** What is worn behind the head and in front of it. */
const HEADWEAR = [
	['', ''],
	['<ellipse cx="50" cy="44" rx="24" ry="28"/>', ''],
	['', '<path d="M32 36a18 17 0 0 1 36 0h10v4H32z"/>'],
	['', '<path d="M32 37a18 19 0 0 1 36 0z"/><circle cx="50" cy="17" r="4"/>']
] as const

async function drawn(name: string, shapes: string): Promise<NamedBytes> {
	const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100" width="600" height="600">${shapes}</svg>`
	return { name, bytes: await sharp(Buffer.from(svg)).jpeg().toBuffer() }
}

/** A head and shoulders with no face. Each number gives a different one. */
export function silhouette(number: number): Promise<NamedBytes> {
	const [behind, before] = HEADWEAR[number % HEADWEAR.length] ?? []
	return drawn(
		'Drawing.jpg',
		`<rect width="100" height="100" fill="${GROUNDS[number % GROUNDS.length]}"/>
		<g fill="${COATS[number % COATS.length]}">
			${behind}<path d="M12 100c0-24 16-33 38-33s38 9 38 33z"/>
			<ellipse cx="50" cy="44" rx="17" ry="20" fill="${BLANK_FACE}"/>${before}
		</g>`
	)
}

export function crackedWindow(): Promise<NamedBytes> {
	return drawn(
		'Window.jpg',
		`<rect width="100" height="100" fill="#8A5A44"/>
		<rect x="14" y="14" width="72" height="72" fill="#BBD7E8" stroke="#F4F1EA" stroke-width="4"/>
		<path d="M58 48 30 24M58 48 22 58M58 48 50 82M58 48 82 70M58 48 76 20M48 40l-2 12 10 10 11-6-3-17z" fill="none" stroke="#33415C" stroke-width=".8"/>`
	)
}

export function shopFront(): Promise<NamedBytes> {
	return drawn(
		'Logo.jpg',
		`<rect width="100" height="100" fill="#FFF"/>
		<circle cx="50" cy="50" r="49" fill="#1F5C4A"/>
		<path d="M30 26h40l7 17a6.75 6.75 0 0 1-13.5 0 6.75 6.75 0 0 1-13.5 0 6.75 6.75 0 0 1-13.5 0A6.75 6.75 0 0 1 23 43z" fill="#F2C14E"/>
		<path d="M29 54h42v20h-6V59H55v15H29zm6 5v9h14v-9z" fill="#FFF" fill-rule="evenodd"/>`
	)
}
