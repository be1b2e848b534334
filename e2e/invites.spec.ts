import { createInvite, inviteInBulk } from '@crime-watch/contract/invites'

import {
	button,
	field,
	fillIn,
	heading,
	signIn,
	tile
} from './support/journeys.ts'
import { checkScreen, expect, test } from './support/test.ts'

test('a Coordinator invites and follows up, and a newcomer joins from the email', async ({
	cast,
	server,
	phoneOf,
	newPhone
}) => {
	const { coordinator, params } = await cast.scheme(
		await cast.person('Ann Reed'),
		'Mill Shops'
	)
	const items = ['Dev Marchant', 'Rhian Pask'].map(name => ({
		name,
		email: cast.address(name),
		premises: `${name}’s Stores`
	}))
	await coordinator.call(inviteInBulk, { params, body: { items } })
	const email = cast.address('Ben Cole')

	const ann = await phoneOf(coordinator)
	await tile(ann, 'Members').click()
	await button(ann, 'Invite someone').click()
	await button(ann, 'Add a preset, end date or note').click()
	await fillIn(ann, {
		'Email address': email.replace(/com$/, 'con'),
		'Name (optional)': 'Ben Cole',
		'Personal note (optional)': 'Do join us.'
	})
	await button(ann, 'Send invitation').click()
	await expect(ann.getByText(`Did you mean ${email}?`)).toBeVisible()
	await checkScreen(ann, 'invite-slip')
	await button(ann, `Use ${email}`).click()
	await button(ann, 'Send invitation').click()
	await expect(ann.getByTestId('invite-code')).toHaveText(/^\w{4}-\w{4}$/)
	await checkScreen(ann, 'invite-sent')

	const ben = await newPhone((await server.emailTo(email)).links[0])
	await expect(heading(ben, 'Join Mill Shops')).toBeVisible()
	await checkScreen(ben, 'invite-landing')
	await ben.getByRole('link', { name: 'Carry on in the browser' }).click()
	await expect(field(ben, 'Email address')).toHaveValue(email)
	await expect(ben.getByText('Do join us.')).toBeVisible()
	await checkScreen(ben, 'join-newcomer')
	await fillIn(ben, { Password: coordinator.password })
	await button(ben, 'Join scheme').click()
	await button(ben, 'Skip for now').click()
	await expect(heading(ben, 'Mill Shops')).toBeVisible()
	await expect(ben.getByText('Verify your email address')).toBeHidden()

	await button(ann, 'See all invitations').click()
	await expect(ann.getByText('1 of 3 has joined')).toBeVisible()
	await checkScreen(ann, 'invitations')
	await ann.getByText('1 of 3 has joined').click()
	await expect(heading(ann, 'Premises with nobody yet')).toBeVisible()
	await checkScreen(ann, 'invite-progress')
	await button(ann, 'Back').click()

	await ann.getByRole('button', { name: /^Dev Marchant/ }).click()
	await expect(button(ann, 'Correct the address')).toBeVisible()
	await checkScreen(ann, 'invitation')
	await button(ann, 'Correct the address').click()
	const corrected = cast.address('Dev at work')
	await fillIn(ann, { 'Email address': corrected })
	await button(ann, 'Save and resend').click()
	await expect(ann.getByTestId('invite-code')).toContainText(
		(await server.emailTo(corrected)).code.slice(0, 4)
	)
	await button(ann, 'Back').click()

	await button(ann, 'More for Invitations').click()
	await button(ann, 'Choose several').click()
	await ann.getByRole('checkbox', { name: 'Choose all 2 shown' }).click()
	await ann.getByRole('checkbox', { name: /^Dev Marchant/ }).click()
	await checkScreen(ann, 'invitations-choosing')
	await button(ann, 'Revoke 1 invitation').click()
	await button(ann, 'Revoke').click()
	await expect(ann.getByText('1 of 2 has joined')).toBeVisible()
})

test('someone with an account is offered a switch, joins, and finds another invitation waiting', async ({
	cast,
	phoneOf
}) => {
	const [ann, ben, other] = [
		await cast.person('Ann Reed'),
		await cast.person('Ben Cole'),
		await cast.person('Cal Moss')
	]
	const body = { email: ben.email, role: 'authority' } as const
	const { code } = await ann.call(createInvite, {
		params: (await cast.scheme(ann, 'Quay Pubs')).params,
		body
	})
	await ann.call(createInvite, {
		params: (await cast.scheme(ann, 'Bay Hotels')).params,
		body
	})

	const phone = await phoneOf(other)
	await phone.getByRole('button', { name: /^Enter a code/ }).click()
	await fillIn(phone, { 'Invite code': code.toLowerCase() })
	await expect(phone.getByText('This is for another address')).toBeVisible()
	await checkScreen(phone, 'join-switch')
	await button(phone, 'Switch account').click()
	await button(phone, 'Sign out').click()
	await signIn(phone, ben)
	await button(phone, 'Join scheme').click()
	await expect(heading(phone, 'Quay Pubs')).toBeVisible()

	await phone
		.getByRole('button', { name: /^Invitation to Bay Hotels/ })
		.click()
	await checkScreen(phone, 'invitation-waiting')
	await button(phone, 'Decline invitation').click()
	await button(phone, 'Decline').click()
	await expect(phone.getByText('Invitation to Bay Hotels')).toBeHidden()
})
