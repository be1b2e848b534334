import sharp from 'sharp'

import { button, field, fillIn, heading, signIn } from './support/journeys.ts'
import { chooseFile } from './support/pickers.ts'
import { checkScreen, expect, test } from './support/test.ts'

test('a person resets a forgotten password, then looks after their account', async ({
	cast,
	newPhone,
	server
}) => {
	test.slow()
	const ann = await cast.person('Ann Reed')
	await cast.scheme(ann, 'Mill Shops')
	const password = 'marble heron ticket 38'
	const page = await newPhone()
	const openTab = (name: string) => page.getByRole('tab', { name }).click()
	const openRow = (name: RegExp) => page.getByRole('button', { name }).click()
	const codeFor = async (address: string) => {
		await server.drain()
		return (await server.emailTo(address)).code ?? ''
	}

	await button(page, 'Forgotten your password?').click()
	await fillIn(page, { 'Email address': ann.email })
	await button(page, 'Send code').click()
	await field(page, 'New password').fill(password)
	await field(page, 'Six-digit code').fill(await codeFor(ann.email))
	await checkScreen(page, 'reset-password')
	await button(page, 'Reset password').click()
	await expect(heading(page, 'Reset your password')).toBeHidden()
	await signIn(page, { email: ann.email, password })

	await page.getByRole('link', { name: 'Profile' }).click()
	await openRow(/^Name and premises/)
	await fillIn(page, {
		'Your name': 'Ann Vale',
		'Where you work': 'Mill Books'
	})
	await button(page, 'Save').click()
	await expect(page.getByText('Mill Books')).toBeVisible()
	await openRow(/^Add a photo/)
	const buffer = await sharp({
		create: { width: 64, height: 64, channels: 3, background: '#36c6e2' }
	})
		.jpeg()
		.toBuffer()
	await chooseFile(page, 'Choose a photo', {
		name: 'me.jpg',
		mimeType: 'image/jpeg',
		buffer
	})
	await expect(page.getByText('Change photo')).toBeVisible()
	await checkScreen(page, 'profile-details')

	await openTab('Notify')
	const votes = page.getByRole('switch', { name: 'Votes' })
	await votes.click()
	await expect(votes).not.toBeChecked()
	await checkScreen(page, 'profile-notifications')

	await openTab('Account')
	const email = cast.address('Ann Vale')
	await openRow(/^Change email address/)
	await fillIn(page, {
		'New email address': email,
		'Current password': password
	})
	await button(page, 'Send code').click()
	await expect(heading(page, 'Check your email')).toBeVisible()
	await field(page, 'Six-digit code').fill(await codeFor(email))
	await button(page, 'Change address').click()
	await expect(heading(page, 'Check your email')).toBeHidden()
	await expect(page.getByText(email)).toBeVisible()
	await openRow(/^Change password/)
	const next = 'copper finch ladder 52'
	await fillIn(page, { 'Current password': password, 'New password': next })
	await button(page, 'Save password').click()
	await expect(heading(page, 'Change password')).toBeHidden()
	await checkScreen(page, 'profile-account')

	const other = await newPhone()
	await signIn(other, { email, password: next })
	await openTab('Devices')
	await expect(page.getByText(/^Last used/)).toBeVisible()
	await checkScreen(page, 'profile-devices')
	await button(page, 'Sign out all other devices').click()
	await button(page, 'Sign them out').click()
	await expect(other.getByText(/You have been signed out/)).toBeVisible()
})
