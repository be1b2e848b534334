import type { Page } from '@playwright/test'

import { button } from './journeys.ts'

/** From the open card of ways to pick, such as "Choose a photo". */
export async function chooseFile(
	page: Page,
	way: string,
	file: { name: string; mimeType: string; buffer: Buffer }
): Promise<void> {
	const chooser = page.waitForEvent('filechooser')
	await button(page, way).click()
	await (await chooser).setFiles(file)
}
