import { AxeBuilder } from '@axe-core/playwright'
import { type Page, expect, test } from '@playwright/test'
import { resolve } from 'node:path'

import { DESK_SIZE, PHONE_SIZE } from './device.ts'
import { takeFaults } from './faults.ts'
import { clippedText, doubleText } from './large-text.ts'

const WCAG = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa']
const folder = process.env.SCREENSHOTS

const axe = (page: Page) => new AxeBuilder({ page }).setLegacyMode()

async function violations(scan: AxeBuilder): Promise<string[]> {
	const { violations: found } = await scan.analyze()
	return found.flatMap(({ id, nodes }) =>
		nodes.map(
			node => `${id}: ${node.failureSummary} ${node.html.slice(0, 300)}`
		)
	)
}

/** Tries again while a screen fades in, and lets the journey go on if not. */
async function expectNone(
	what: string,
	find: () => Promise<string[]>
): Promise<void> {
	await expect
		.configure({ soft: true })
		.poll(find, { message: what, timeout: 8000 })
		.toEqual([])
}

async function afterLayout(page: Page): Promise<void> {
	await page.evaluate(async () => {
		for (let frame = 0; frame < 3; frame++)
			await new Promise(requestAnimationFrame)
	})
}

async function photograph(page: Page, name: string): Promise<void> {
	if (!folder) return
	await afterLayout(page)
	await page.screenshot({
		path: resolve(folder, `${name}.png`),
		animations: 'disabled'
	})
}

/**
 * Checks what is showing: axe, contrast in the dark theme, 200% text, and no
 * console errors or CSP breaches so far. SCREENSHOTS=folder saves pictures.
 */
export function checkScreen(page: Page, name: string): Promise<void> {
	return test.step(
		`check ${name}`,
		async () => {
			await expectNone(`${name}: axe`, () =>
				violations(axe(page).withTags(WCAG))
			)
			await photograph(page, `${name}-light`)

			await page.emulateMedia({ colorScheme: 'dark' })
			await afterLayout(page)
			await expectNone(`${name}: dark contrast`, () =>
				violations(axe(page).withRules('color-contrast'))
			)
			await photograph(page, `${name}-dark`)
			await page.emulateMedia({ colorScheme: 'light' })

			const restoreText = await doubleText(page)
			await afterLayout(page)
			await expectNone(`${name}: text cut off at 200%`, () =>
				clippedText(page)
			)
			await photograph(page, `${name}-large-text`)
			await restoreText()

			if (folder) {
				const size = page.viewportSize() ?? PHONE_SIZE
				await page.setViewportSize(DESK_SIZE)
				await photograph(page, `${name}-wide`)
				await page.setViewportSize(size)
			}
			expect
				.soft(takeFaults(page.context()), `${name}: console`)
				.toEqual([])
		},
		{ box: true }
	)
}
