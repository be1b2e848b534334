import { sheetOf, workbook } from '../apps/server/test/workbook.ts'
import { button, field, tile } from './support/journeys.ts'
import { chooseFile } from './support/pickers.ts'
import { checkScreen, expect, test } from './support/test.ts'

test('a Coordinator mends a messy list and invites it', async ({
	cast,
	server,
	phoneOf
}) => {
	const { coordinator } = await cast.scheme(
		await cast.person('Ann Reed'),
		'Mill Shops'
	)
	const una = cast.address('Una Orr')
	const vic = cast.address('Vic Ash')
	const page = await phoneOf(coordinator)
	await tile(page, 'Members').click()
	await button(page, 'Invite someone').click()
	await button(page, 'Invite a list').click()

	await field(page, 'Paste your contacts').fill(`Una Orr <${una}>; ${vic}`)
	await checkScreen(page, 'list-source')
	await button(page, 'Check the list').click()
	await expect(button(page, 'Invite 2 people')).toBeVisible()
	await button(page, 'Start again').click()
	await button(page, 'Discard').click()

	await chooseFile(page, 'Choose a file', {
		name: 'traders.xlsx',
		mimeType: 'application/octet-stream',
		buffer: workbook(
			sheetOf([['gone@example.com'], ['left@example.com']]),
			sheetOf([
				['Quay traders'],
				['Name', 'Email', 'Role', 'Where'],
				['Una Orr', una, '', 'The Keel'],
				['U Orr', una, 'Police'],
				['Vic Ash', 'vic at home', '', 'The Oar']
			])
		)
	})
	await page.getByText('1 other sheet with addresses').click()
	await button(page, 'Tab 1: 2 addresses').click()
	await expect(
		page.getByText('Duplicate', { exact: true }).last()
	).toBeVisible()
	await page
		.getByRole('button', { name: /^How the columns were read/ })
		.click()
	await button(page, 'Where: Not used').click()
	await page.getByRole('radio', { name: 'Premises' }).click()
	await checkScreen(page, 'list-columns')
	await button(page, 'Read the list again').click()
	await expect(
		page.getByText('Name, Email address, Role, Premises.')
	).toBeVisible()
	await button(page, 'More for Una Orr').click()
	await button(page, 'Drop this row').click()
	await expect(
		page.getByText('1 person will be Coordinator or Authority')
	).toBeVisible()
	await checkScreen(page, 'list-review')

	await page.getByText('Vic Ash').click()
	await field(page, 'Email address').fill(vic)
	await checkScreen(page, 'list-fix')
	await button(page, 'Save the row').click()
	await button(page, 'Invite 2 people').click()
	await button(page, 'Send invitations').click()
	await expect(page.getByText('2 people invited')).toBeVisible()
	expect((await server.emailTo(vic)).subject).toContain('Mill Shops')
	await button(page, 'See all invitations').click()
	await expect(page.getByText(una).last()).toBeVisible()
})
