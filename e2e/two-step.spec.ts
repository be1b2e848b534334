import { TOTP } from 'otpauth'

import { button, field, fillIn, heading, reopen } from './support/journeys.ts'
import { checkScreen, expect, test } from './support/test.ts'

test('two-step sign-in is set up, asked for, renewed and turned off', async ({
	cast,
	phoneOf,
	newPhone,
	server
}) => {
	const ann = await cast.person('Ann Reed')
	const page = await phoneOf(ann)
	await reopen(page, ann, '/app/profile/two-step')
	await expect(page.getByText('Two-step sign-in is off')).toBeVisible()
	await checkScreen(page, 'two-step-off')
	await fillIn(page, { Password: ann.password })
	await button(page, 'Start set-up').click()

	const key = await page.getByTestId('two-step-key').innerText()
	await checkScreen(page, 'two-step-key')
	const code = new TOTP({ secret: key.replaceAll(' ', '') }).generate({
		timestamp: server.platform.clock.now().getTime()
	})
	await fillIn(page, { 'Six-digit code': code })
	await button(page, 'Turn on').click()

	const shown = page.getByTestId('recovery-code')
	await expect(shown).toHaveCount(10)
	const [first, second] = await shown.allInnerTexts()
	await checkScreen(page, 'two-step-recovery-codes')
	await button(page, 'I have kept them').click()
	await expect(page.getByText('10 of 10 left')).toBeVisible()

	const other = await newPhone()
	await fillIn(other, { 'Email address': ann.email, Password: ann.password })
	await button(other, 'Sign in').click()
	await field(other, 'Six-digit code').fill(code)
	await button(other, 'Sign in').click()
	await expect(other.getByText(/wrong or has been used/)).toBeVisible()
	await checkScreen(other, 'two-step-sign-in')
	await button(other, 'Use a recovery code').click()
	await fillIn(other, { 'Recovery code': first })
	await button(other, 'Sign in').click()
	await expect(heading(other, 'Choose a PIN')).toBeVisible()

	await expect(page.getByText('9 of 10 left')).toBeVisible()
	await checkScreen(page, 'two-step-on')
	await button(page, 'Get new recovery codes').click()
	await fillIn(page, { Password: ann.password, Code: second })
	await button(page, 'Get new codes').click()
	const renewed = await shown.first().innerText()
	await button(page, 'I have kept them').click()

	await button(page, 'Turn off two-step sign-in').click()
	await fillIn(page, { Password: ann.password, Code: renewed })
	await checkScreen(page, 'two-step-turn-off')
	await button(page, 'Turn off').click()
	await expect(button(page, 'Start set-up')).toBeVisible()
})
