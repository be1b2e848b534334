import { expect, test } from '@playwright/test'

import { clippedText, doubleText } from './support/large-text.ts'

test('the 200% text check finds cut-off text, and only that', async ({
	page
}) => {
	const box =
		'height:20px;width:200px;font:16px/20px sans-serif;white-space:nowrap'
	await page.setContent(`
		<div style="${box};overflow:hidden">Cut off</div>
		<div style="${box};overflow:auto">Scrolls</div>
		<div style="${box};overflow:hidden;text-overflow:ellipsis">Shortened</div>
		<div>Grows</div>
	`)
	const restore = await doubleText(page)
	await expect(page.getByText('Grows')).toHaveCSS('font-size', '32px')
	expect(await clippedText(page)).toEqual(['Cut off'])
	await restore()
	await expect(page.getByText('Grows')).toHaveCSS('font-size', '16px')
})
