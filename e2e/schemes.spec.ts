import type { Page } from '@playwright/test'

import { updateMember } from '@crime-watch/contract/members'
import { listMySchemes } from '@crime-watch/contract/my-schemes'
import { attachStaff, listPremises } from '@crime-watch/contract/premises'

import { button, field, fillIn, heading, tile } from './support/journeys.ts'
import { checkScreen, expect, test } from './support/test.ts'

const row = (page: Page, title: string) =>
	page.getByRole('button', { name: new RegExp(`^${title}`) })

async function openFromMembers(page: Page, title: string) {
	await tile(page, 'Members').click()
	await page.getByRole('tab', { name: /^(Manage|More)/ }).click()
	await row(page, title).click()
}

test('a pub watch is set up, and its members accept its rules', async ({
	cast,
	phoneOf
}) => {
	const tom = await cast.person('Tom Brayshaw')
	const page = await phoneOf(tom)
	await row(page, 'Create a scheme').click()
	await fillIn(page, {
		'Scheme name': 'Wharf Road Pubwatch',
		Town: 'Wexcombe'
	})
	await page.getByRole('radio', { name: 'Pub watch' }).click()
	await expect(page.getByText('Who decides on bans?')).toBeVisible()
	await page
		.getByRole('switch', { name: 'Authorities are advisers only' })
		.click()
	await checkScreen(page, 'create-pub-watch')
	await button(page, 'Create scheme').click()
	await expect(heading(page, 'Wharf Road Pubwatch')).toBeVisible()

	const { scheme } = (await tom.call(listMySchemes)).items[0]!
	const bernie = await cast.member(
		{ ...scheme, coordinator: tom, params: { schemeId: scheme.id } },
		'Bernie Maddox'
	)
	const hers = await phoneOf(bernie)

	await openFromMembers(page, 'Scheme settings')
	await expect(
		page.getByRole('switch', { name: 'Authorities are advisers only' })
	).toBeChecked()
	await expect(
		page.getByRole('switch', { name: 'Require two-step sign-in' })
	).toBeDisabled()
	await button(page, 'Edit details').click()
	await row(page, 'Police force area').click()
	await page.getByRole('radio', { name: 'Cumbria Constabulary' }).click()
	await checkScreen(page, 'scheme-details')
	await button(page, 'Save').click()
	await expect(heading(page, 'Scheme details')).toBeHidden()
	await expect(page.getByText('Cumbria Constabulary')).toBeVisible()
	await checkScreen(page, 'scheme-settings')

	await row(page, 'Scheme rules').click()
	await button(page, 'Write the rules').click()
	await expect(field(page, 'Rules')).toHaveValue(
		/^Wharf Road Pubwatch shares/
	)
	await field(page, 'Months until members accept again (optional)').fill('12')
	await checkScreen(page, 'rules-form')
	await button(page, 'Publish').click()
	await button(page, 'Publish now').click()
	await expect(row(page, 'Who has accepted')).toContainText('1 of 2 members')
	await checkScreen(page, 'rules')

	await expect(tile(hers, 'Noticeboard')).toBeHidden()
	await checkScreen(hers, 'home-rules-to-accept')
	await button(hers, 'Read the rules').click()
	await expect(button(hers, 'Accept and continue')).toBeDisabled()
	await hers.getByRole('checkbox', { name: /I have read/ }).click()
	await checkScreen(hers, 'rules-accept')
	await button(hers, 'Accept and continue').click()
	await expect(tile(hers, 'Noticeboard')).toBeVisible()

	await row(page, 'Who has accepted').click()
	await expect(page.getByRole('radio', { name: 'Accepted 2' })).toBeVisible()
	await checkScreen(page, 'rules-acceptances')
})

test('a premises manager ends a leaver’s access, and a sale ends the rest', async ({
	cast,
	phoneOf
}) => {
	const scheme = await cast.scheme(
		await cast.person('Tom Brayshaw'),
		'Quay Pubwatch'
	)
	const { coordinator: tom, params } = scheme
	const bernie = await cast.member(scheme, 'Bernie Maddox')
	const jasper = await cast.member(scheme, 'Jasper Quill')
	const page = await phoneOf(tom)

	await openFromMembers(page, 'Premises')
	await button(page, 'Add premises').click()
	await fillIn(page, {
		Name: 'The Three Herons',
		'Address (optional)': '18 Wharf Road',
		'Postcode (optional)': 'wx2',
		'Phone (optional)': '01632 960111'
	})
	await button(page, 'Save premises').click()
	await expect(page.getByText('Enter a full UK postcode')).toBeVisible()
	await checkScreen(page, 'premises-form')
	await fillIn(page, { 'Postcode (optional)': 'wx22qa' })
	await button(page, 'Save premises').click()
	await expect(heading(page, 'The Three Herons')).toBeVisible()

	await button(page, 'Attach a member').click()
	await page
		.getByRole('dialog')
		.getByRole('button', { name: /Bernie Maddox/ })
		.click()
	await button(page, 'More for Bernie Maddox').click()
	await button(page, 'Make premises manager').click()
	await button(page, 'Make manager').click()
	await expect(
		page.getByText('Premises manager', { exact: true })
	).toBeVisible()
	const premisesId = (await tom.call(listPremises, { params })).items[0]!.id
	await tom.call(attachStaff, {
		params: { ...params, premisesId, membershipId: jasper.membershipId },
		body: {}
	})
	await expect(button(page, 'More for Jasper Quill')).toBeVisible()
	await checkScreen(page, 'premises-detail')

	const hers = await phoneOf(bernie)
	await openFromMembers(hers, 'Premises')
	await expect(heading(hers, 'You manage')).toBeVisible()
	await checkScreen(hers, 'premises')
	await row(hers, 'The Three Herons').first().click()
	await button(hers, 'More for Jasper Quill').click()
	await button(hers, 'Detach from this premises').click()
	await button(hers, 'Detach and end access').click()
	await expect(button(page, 'More for Jasper Quill')).toBeHidden()
	expect((await jasper.call(listMySchemes)).items).toEqual([])

	await button(page, 'More for The Three Herons').click()
	await button(page, 'Changed hands').click()
	await expect(
		page.getByText('Access ends now for Bernie Maddox.')
	).toBeVisible()
	await button(page, 'End the old staff’s access').click()
	await expect(heading(hers, 'Welcome to Crime Watch')).toBeVisible()
})

test('a scheme is closed, reopened and handed over', async ({
	cast,
	phoneOf
}) => {
	const scheme = await cast.scheme(
		await cast.person('Margaret Okafor'),
		'Mill Shops'
	)
	const { coordinator: margaret, params } = scheme
	const aisha = await cast.member(scheme, 'Aisha Karim')
	const [page, hers] = [await phoneOf(margaret), await phoneOf(aisha)]
	const setStatus = (body: object) =>
		margaret.call(updateMember, {
			params: { ...params, membershipId: aisha.membershipId },
			body
		})

	await setStatus({ status: 'suspended', reason: 'Phone reported lost' })
	await expect(
		hers.getByText('Your membership is suspended', { exact: true })
	).toBeVisible()
	await expect(
		hers.getByText('Margaret Okafor', { exact: true })
	).toBeVisible()
	await checkScreen(hers, 'home-suspended')
	await setStatus({ status: 'active' })

	await openFromMembers(page, 'Scheme settings')
	await row(page, 'Close the scheme').click()
	await field(page, 'Message to members (optional)').fill('We are merging.')
	await checkScreen(page, 'close-scheme')
	await button(page, 'Close scheme').click()
	await expect(
		hers.getByText('This scheme is closed', { exact: true })
	).toBeVisible()
	await expect(button(hers, 'Reopen the scheme')).toBeHidden()
	await expect(button(page, 'Reopen the scheme')).toBeVisible()
	await checkScreen(page, 'home-closed')
	await button(page, 'Reopen the scheme').click()
	await button(page, 'Reopen').click()
	await expect(tile(hers, 'Noticeboard')).toBeVisible()

	await openFromMembers(page, 'Scheme settings')
	await row(page, 'Hand over').click()
	await page
		.getByRole('dialog')
		.getByRole('button', { name: /Aisha Karim/ })
		.click()
	await checkScreen(page, 'hand-over')
	await button(page, 'Hand over now').click()
	await expect(page.getByText('Member · Wexcombe')).toBeVisible()
	await expect(hers.getByText('Coordinator · Wexcombe')).toBeVisible()
})
