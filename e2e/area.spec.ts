import type { Page } from '@playwright/test'
import { readFile } from 'node:fs/promises'

import { claimPremises, confirmClaim } from '@crime-watch/contract/holdings'
import { reportIncident } from '@crime-watch/contract/incidents'
import { shift } from '@crime-watch/contract/london'
import { createBusiness } from '@crime-watch/contract/organisations'
import { createPremises } from '@crime-watch/contract/premises'

import { button, fillIn, heading } from './support/journeys.ts'
import { checkScreen, expect, test } from './support/test.ts'

async function openEntry(page: Page, name: RegExp) {
	await page.getByText('My schemes', { exact: true }).click()
	await page.getByRole('button', { name }).click()
}

async function save(page: Page, label: string) {
	const download = page.waitForEvent('download')
	await button(page, label).click()
	await button(page, 'Save to downloads').click()
	await button(page, 'Allow').click()
	return readFile(await (await download).path(), 'latin1')
}

test('an area manager reports on their schemes, then on their own premises, and takes it away', async ({
	cast,
	phoneOf
}) => {
	const [ann, priya] = [
		await cast.person('Ann Reed'),
		await cast.person('Priya Nair')
	]
	const mill = await cast.scheme(ann, 'Mill Shops')
	const quay = await cast.scheme(priya, 'Quay Pubs')
	await cast.join(mill, priya)
	const { id: organisationId } = await priya.call(createBusiness, {
		body: { name: 'Copper Kettle' }
	})
	const { id: premisesId } = await ann.call(createPremises, {
		params: mill.params,
		body: { name: 'Copper Kettle' }
	})
	const { id: claimId } = await priya.call(claimPremises, {
		params: { ...mill.params, premisesId },
		body: { organisationId }
	})
	await ann.call(confirmClaim, { params: { ...mill.params, claimId } })
	for (const [{ params }, venue, category, days] of [
		[mill, 'Copper Kettle', 'theft', -1],
		[mill, 'Copper Kettle', 'abuse', -120],
		[mill, 'The Wool Loft', 'theft', -2],
		[quay, 'The Anchor', 'violence', -3]
	] as const)
		await priya.call(reportIncident, {
			params,
			body: {
				venue,
				category,
				occurredAt: shift(new Date(), { days }),
				description: 'Seen by staff.'
			}
		})

	const page = await phoneOf(priya)
	const incidents = page
		.getByRole('list', { name: 'Totals' })
		.getByRole('listitem')
		.first()
	await openEntry(page, /^Area report/)
	await expect(incidents).toHaveText('Incidents4in these dates')
	await checkScreen(page, 'area-report')

	await button(page, 'All schemes').click()
	await page.getByRole('checkbox', { name: /^Mill Shops/ }).click()
	await button(page, 'Report on 1 scheme').click()
	await expect(incidents).toHaveText('Incidents3in these dates')
	await page.getByRole('switch', { name: 'Our premises only' }).click()
	await expect(
		page.getByRole('list', { name: 'Incidents by premises' })
	).toHaveText('Copper Kettle, Wexcombe2')

	await button(page, '12 months').click()
	await fillIn(page, { 'First day': '1/1/2020' })
	await button(page, 'Show the report').click()
	await expect(
		page.getByText('A report covers no more than 36 months.')
	).toBeVisible()
	await checkScreen(page, 'area-report-dates')
	await button(page, '3 months').click()
	await expect(incidents).toHaveText('Incidents1at our premises')

	expect(await save(page, 'CSV')).toContain('Premises,Copper Kettle,')
	expect(await save(page, 'One-page PDF')).toMatch(/^%PDF-/)
})

test('one invitation to several schemes is accepted together from its email', async ({
	cast,
	server,
	phoneOf,
	newPhone
}) => {
	const ann = await cast.person('Ann Reed')
	for (const name of ['Abbey Pubs', 'Mill Shops', 'Quay Hotels'])
		await cast.scheme(ann, name)
	await cast.join(
		await cast.scheme(await cast.person('Ben Cole'), 'Wharf Traders'),
		ann
	)
	const email = cast.address('Sam Ridley')

	const page = await phoneOf(ann)
	await openEntry(page, /^Invite to several schemes/)
	await fillIn(page, {
		'Email address': email,
		'Name (optional)': 'Sam Ridley'
	})
	await button(page, 'Tick all').click()
	await checkScreen(page, 'invite-several')
	await button(page, 'Send invitation').click()
	await expect(heading(page, 'Invited to 3 of 4 schemes')).toBeVisible()
	await expect(
		page.getByText(/^You need the .* permission to invite/)
	).toBeVisible()
	await checkScreen(page, 'invite-several-sent')

	const { subject, links } = await server.emailTo(email)
	expect(subject).toBe('Ann Reed has invited you to join 3 schemes')
	const guest = await newPhone(links.find(link => link.includes('proof=')))
	await guest.getByRole('link', { name: 'Carry on in the browser' }).click()
	await expect(button(guest, 'Join 3 schemes')).toBeVisible()
	await checkScreen(guest, 'invite-several-accept')
	await guest.getByRole('checkbox', { name: /^Quay Hotels/ }).click()
	await fillIn(guest, { Password: ann.password })
	await button(guest, 'Join 2 schemes').click()
	await button(guest, 'Skip for now').click()

	await guest
		.getByRole('button', { name: /^Invitation to Quay Hotels/ })
		.click()
	await button(guest, 'Join scheme').click()
	await expect(guest.getByText('You have joined Quay Hotels.')).toBeVisible()
	await guest.getByText('My schemes', { exact: true }).click()
	await expect(
		guest
			.getByRole('button', {
				name: /^(Abbey Pubs|Mill Shops|Quay Hotels)/
			})
			.first()
	).toBeVisible()
})
