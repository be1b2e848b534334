import { type Page, expect } from '@playwright/test'

import { PALETTES } from '@crime-watch/contract/theme'

import { tile } from './journeys.ts'

export const TILES = [
	'Noticeboard',
	'Chat',
	'Gallery',
	'Incidents',
	'Meetings',
	'Votes',
	'Files',
	'Members',
	'Reports',
	'Homepage'
]

function asRgb(hex: string): string {
	const channels = [1, 3, 5].map(at => parseInt(hex.slice(at, at + 2), 16))
	return `rgb(${channels.join(', ')})`
}

export async function expectGreyTile(page: Page, name: string): Promise<void> {
	await expect(tile(page, name)).toBeVisible()
	await expect(tile(page, name)).toHaveCSS(
		'background-color',
		asRgb(PALETTES.light.tile)
	)
	await expect(tile(page, name)).toHaveAccessibleName(
		new RegExp(`^${name}\\D*$`)
	)
}

/** Red, with the count both drawn and spoken. */
export async function expectRedTile(
	page: Page,
	name: string,
	count: number
): Promise<void> {
	await expect(tile(page, name)).toHaveCSS(
		'background-color',
		asRgb(PALETTES.light.alarm)
	)
	await expect(
		tile(page, name).getByText(String(count), { exact: true })
	).toBeVisible()
	await expect(tile(page, name)).toHaveAccessibleName(
		new RegExp(`${name},? ${count} `)
	)
}
