import { join } from 'node:path'

import { ROOT } from '../scripts/paths.ts'
import { button, field, fillIn, heading, tile } from './support/journeys.ts'
import { checkScreen, expect, test } from './support/test.ts'

test('a Coordinator writes, previews and publishes the public page', async ({
	cast,
	phoneOf,
	newPhone
}) => {
	const scheme = await cast.scheme(
		await cast.person('Margaret Okafor'),
		'Market Row Shopwatch'
	)
	const page = await phoneOf(scheme.coordinator)
	await tile(page, 'Homepage').click()
	await button(page, 'Write the page').click()
	await fillIn(page, {
		Headline: 'Looking out for each other',
		'About the scheme':
			'We are the shops of Market Row.\n\n<script>alert(1)</script>',
		'Contact line': 'shopwatch@example.com'
	})
	for (const [at, notice] of [
		'Written by mistake.',
		'Open meeting on Tuesday.'
	].entries()) {
		await button(page, 'Add a public notice').click()
		await field(page, `Notice ${at + 1}`).fill(notice)
	}
	await button(page, 'Remove notice 1').click()
	await expect(field(page, 'Notice 1')).toHaveValue(
		'Open meeting on Tuesday.'
	)
	const chooser = page.waitForEvent('filechooser')
	await button(page, 'Add a photo').click()
	await page
		.getByRole('dialog')
		.getByRole('button', { name: /^Choose/ })
		.click()
	await (
		await chooser
	).setFiles(join(ROOT, 'apps/mobile/app/assets/icon.png'))
	await expect(button(page, 'Add a photo')).toBeHidden()
	await checkScreen(page, 'homepage-form')
	await button(page, 'Preview').click()
	await expect(
		page.getByRole('dialog').getByText('Looking out for each other')
	).toBeVisible()
	await button(page, 'Close').click()
	await button(page, 'Save draft').click()
	await button(page, 'Publish').click()
	await expect(page.getByText('Anyone can read this page')).toBeVisible()
	await checkScreen(page, 'homepage')

	const visitor = await newPhone(`/s/${scheme.slug}`)
	await expect(heading(visitor, 'Market Row Shopwatch')).toBeVisible()
	await expect(visitor.getByText('<script>alert(1)</script>')).toBeVisible()
	await expect(visitor.getByText('Written by mistake.')).toBeHidden()
	await expect(visitor.locator('img.logo')).not.toHaveJSProperty(
		'naturalWidth',
		0
	)
	await checkScreen(visitor, 'public-page')

	await button(page, 'Set up the join link').click()
	await page.getByRole('switch').first().click()
	await page.getByRole('switch', { name: /Show it on the homepage/ }).click()
	await expect(async () => {
		await visitor.reload()
		expect(
			await visitor.getByRole('link', { name: 'Ask to join' }).count()
		).toBe(1)
	}).toPass()
})
