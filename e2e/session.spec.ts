import {
	button,
	choosePin,
	enterPin,
	field,
	heading,
	restart,
	signIn
} from './support/journeys.ts'
import { checkScreen, expect, test } from './support/test.ts'

test('at a desk: a typed PIN, changing it, and two tabs on one sign-in', async ({
	cast,
	newPhone,
	server
}) => {
	const person = await cast.person('Nia Pendry')
	await cast.scheme(person, 'Quayside Pubs')
	const page = await newPhone()
	await signIn(page, person, '24680')
	await expect(heading(page, 'Quayside Pubs')).toBeVisible()

	await test.step('an address waits behind Unlock, and changing the PIN takes the old one', async () => {
		await restart(page, '/app/profile')
		await page.keyboard.type('249')
		await page.keyboard.press('Backspace')
		await page.keyboard.type('680')
		await page.getByRole('tab', { name: 'Account' }).click()
		await page.getByRole('button', { name: /^Quick login/ }).click()
		await expect(heading(page, 'Confirm that it is you')).toBeVisible()
		await enterPin(page, '13579')
		await expect(page.getByText('Wrong PIN. 4 tries left.')).toBeVisible()
		await checkScreen(page, 'wrong-pin')
		await enterPin(page, '24680')
		await expect(button(page, 'Change PIN')).toBeVisible()
		await checkScreen(page, 'quick-login-settings')
		await button(page, 'Change PIN').click()
		await choosePin(page, '97531')
	})

	const second = await page.context().newPage()

	await test.step('both tabs stay signed in past the end of their access token', async () => {
		await server.advance(16 * 60_000)
		await Promise.all([restart(page), restart(second)])
		await button(page, 'Use your password').click()
		await checkScreen(page, 'unlock-password')
		await field(page, 'Password').fill(person.password)
		await button(page, 'Unlock').click()
		await enterPin(second, '97531')
		for (const tab of [page, second])
			await expect(heading(tab, 'Quayside Pubs')).toBeVisible()
		const stored = await page.evaluate(() => JSON.stringify(localStorage))
		expect(stored).toContain('vault:')
		expect(stored).not.toMatch(/Quayside|Pendry|Token/)
	})

	await test.step('signing out of one tab signs out the other and leaves no cache', async () => {
		await restart(page)
		await button(page, 'Not you? Sign out').click()
		await button(page, 'Sign out').click()
		for (const tab of [page, second])
			await expect(button(tab, 'Sign in')).toBeVisible()
		expect(
			await second.evaluate(() => Object.keys(localStorage).join())
		).not.toContain('vault:')
	})
})
