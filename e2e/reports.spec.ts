import { readFile } from 'node:fs/promises'

import { createPost } from '@crime-watch/contract/posts'

import { button, fillIn, tile } from './support/journeys.ts'
import { checkScreen, expect, test } from './support/test.ts'

test('a Coordinator filters the log, reads the monthly counts and exports them', async ({
	cast,
	phoneOf
}) => {
	const scheme = await cast.scheme(
		await cast.person('Ann Reed'),
		'Mill Shops'
	)
	const sian = await cast.member(scheme, 'Siân Cole')
	for (const person of [sian, sian, scheme.coordinator])
		await person.call(createPost, {
			params: scheme.params,
			body: { title: 'Radio check', body: 'At ten.' }
		})

	const page = await phoneOf(scheme.coordinator)
	await tile(page, 'Reports').click()
	await expect(page.getByText('Ann Reed created the scheme')).toBeVisible()
	await checkScreen(page, 'reports')

	await button(page, 'Filter').click()
	await fillIn(page, { 'First day': '2/1/2024', 'Last day': '1/1/2024' })
	await button(page, 'Everyone').click()
	await page
		.getByRole('dialog')
		.getByRole('button', { name: /Siân Cole/ })
		.click()
	await button(page, 'Type: Every type').click()
	await page.getByRole('radio', { name: 'Noticeboard' }).click()
	await button(page, 'Show activity').click()
	await expect(
		page.getByText('The last day cannot be before the first.')
	).toBeVisible()
	await checkScreen(page, 'reports-filter')
	await fillIn(page, { 'Last day': '' })
	await button(page, 'Show activity').click()
	await expect(page.getByText(/^(Siân Cole|Ann Reed) \w/)).toHaveText([
		'Siân Cole posted on the noticeboard',
		'Siân Cole posted on the noticeboard'
	])

	await page.getByRole('tab', { name: 'By month' }).click()
	await expect(page.getByText(/^2 actions in/)).toBeVisible()
	await checkScreen(page, 'reports-months')

	const download = page.waitForEvent('download')
	await button(page, 'Export as CSV').click()
	await button(page, 'Save to downloads').click()
	await button(page, 'Allow').click()
	const csv = await readFile(await (await download).path(), 'utf8')
	expect(csv.split('\r\n')).toEqual([
		expect.stringMatching(/^\uFEFFDate,/),
		expect.stringContaining(',Siân Cole posted on the noticeboard,'),
		expect.stringContaining(',Siân Cole posted on the noticeboard,'),
		''
	])
})
