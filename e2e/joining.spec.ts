import { createInvite } from '@crime-watch/contract/invites'
import { askToJoin } from '@crime-watch/contract/joining'

import { button, fillIn, heading, tile } from './support/journeys.ts'
import { checkScreen, expect, test } from './support/test.ts'

async function saved(page, label) {
	const download = page.waitForEvent('download')
	await button(page, label).click()
	await button(page, 'Allow').click()
	return (await download).suggestedFilename()
}

test('a newcomer asks by the join link and is approved, and the poster and slips print', async ({
	cast,
	server,
	phoneOf,
	newPhone
}) => {
	const { coordinator, params } = await cast.scheme(
		await cast.person('Ann Reed'),
		'Mill Shops'
	)
	await coordinator.call(createInvite, {
		params,
		body: {
			email: cast.address('Dev'),
			name: 'Dev Marchant',
			role: 'member'
		}
	})
	const ann = await phoneOf(coordinator)
	const open = name => ann.getByRole('button', { name }).click()
	await tile(ann, 'Members').click()
	await ann.getByRole('tab', { name: /^Manage/ }).click()
	await open(/^Join link and poster/)
	await ann.getByRole('switch', { name: 'Take requests by link' }).click()
	const url = await ann.getByTestId('join-link').innerText()
	await checkScreen(ann, 'join-link')
	expect(await saved(ann, 'Print a poster')).toBe('joining-poster.pdf')
	await button(ann, 'Back').click()

	const email = cast.address('Ben Cole')
	const ben = await newPhone(url)
	await expect(heading(ben, 'Ask to join Mill Shops')).toBeVisible()
	await checkScreen(ben, 'ask-landing')
	await ben.getByRole('link', { name: 'Carry on in the browser' }).click()
	await fillIn(ben, {
		'Your name': 'Ben Cole',
		'Email address': email,
		Password: coordinator.password
	})
	await checkScreen(ben, 'ask-account')
	await button(ben, 'Create account').click()
	await fillIn(ben, { 'Six-digit code': (await server.emailTo(email)).code })
	await button(ben, 'Verify').click()
	await button(ben, 'Skip for now').click()
	await fillIn(ben, { 'Your premises': 'Cole’s Cycles' })
	await checkScreen(ben, 'ask-form')
	await button(ben, 'Ask to join').click()
	await button(ben, 'Withdraw my request').click()
	await button(ben, 'Withdraw').click()
	await fillIn(ben, { 'Your premises': 'Cole’s Cycles' })
	await button(ben, 'Ask to join').click()
	await expect(ben.getByText('Request sent')).toBeVisible()
	await checkScreen(ben, 'ask-sent')

	const stranger = await cast.person('Cal Moss')
	await stranger.call(askToJoin, {
		params: { token: url.split('/').at(-1) },
		body: { premises: 'A van' }
	})
	const cal = await phoneOf(stranger)
	const asked = cal.getByText('You have asked to join Mill Shops')
	await expect(asked).toBeVisible()
	await open(/^Requests to join/)
	await expect(button(ann, 'Decline Cal Moss')).toBeVisible()
	await checkScreen(ann, 'join-requests')
	await button(ann, 'Choose several').click()
	await ann.getByRole('checkbox', { name: /^Ben Cole/ }).click()
	await checkScreen(ann, 'join-requests-choosing')
	await button(ann, 'Approve 1 request').click()
	await button(ann, 'Approve').click()
	await expect(ben.getByText('You are in', { exact: true })).toBeVisible()
	await button(ben, 'Go to Home').click()
	await expect(heading(ben, 'Mill Shops')).toBeVisible()
	await button(ann, 'Decline Cal Moss').click()
	await button(ann, 'Decline').click()
	await expect(ann.getByText('Nobody is waiting')).toBeVisible()
	await expect(asked).toBeHidden()

	await button(ann, 'Back').click()
	await open(/^Invitations/)
	await button(ann, 'More for Invitations').click()
	await button(ann, 'Print slips').click()
	await ann.getByRole('checkbox', { name: /^Dev Marchant/ }).click()
	expect(await saved(ann, 'Print 1 slip')).toBe('invitation-slips.pdf')
})
