import { publishAgreement } from '@crime-watch/contract/agreements'
import { signIn } from '@crime-watch/contract/auth'
import { listMembers, removeMember } from '@crime-watch/contract/members'
import { listMySchemes } from '@crime-watch/contract/my-schemes'

import { CAST_PASSWORD } from '../apps/server/src/cli/driver/cast.ts'
import { connect } from '../apps/server/src/cli/driver/client.ts'
import { DESK_SIZE, PHONE_SIZE } from './support/device.ts'
import {
	button,
	fillIn,
	heading,
	signIn as signInAs
} from './support/journeys.ts'
import { checkScreen, expect, test } from './support/test.ts'

test.use({ serverOptions: { demo: true } })

const row = (page, name: string | RegExp) => page.getByRole('button', { name })
const chip = (page, name: string) =>
	page.getByRole('radio', { name: new RegExp(`^${name}`) })

const openView = (page, name: string) =>
	page.getByRole('link', { name }).click()

test('an officer clears a morning’s work in four schemes at a desk, without switching', async ({
	phoneOf
}) => {
	const page = await phoneOf({
		email: 'priya.nandra@wexshire.police.uk',
		password: CAST_PASSWORD
	})
	await page.setViewportSize(DESK_SIZE)
	const detail = page.getByRole('region', { name: 'Detail' })
	await openView(page, 'Needs you')

	// In the pub watch she only advises, so its entry and its vote do not wait on her.
	await expect(row(page, 'A proposed ban')).toHaveCount(2)
	await expect(page.getByText('plastic glasses on match days')).toBeHidden()
	await row(page, /A proposed ban.*Shopwatch/).click()
	await expect(page.getByText('Kit Marlby')).toBeHidden()
	await button(page, 'I understand').click()
	for (const [name, left] of [
		['Kit Marlby', 1],
		['Nola Brindle', 0]
	] as const) {
		await row(page, 'A proposed ban').first().click()
		await expect(detail.getByText(name)).toBeVisible()
		if (left) await checkScreen(page, 'desk-needs-table')
		await button(page, 'Approve entry').click()
		await button(page, 'Approve').click()
		await expect(row(page, 'A proposed ban')).toHaveCount(left)
	}
	await row(page, 'Which radios').click()
	await chip(page, 'Keep ours').click()
	await button(page, 'Cast my vote').click()
	await expect(row(page, 'Which radios')).toBeHidden()
	await chip(page, 'Chats').click()
	await row(page, 'Match day').click()
	await expect(page.getByText('The coaches are due')).toBeVisible()
	await fillIn(page, { Message: 'I will be at the station.' })
	await button(page, 'Send').click()
	await button(page, 'Back').click()
	await expect(chip(page, 'Chats')).toBeChecked()
	await expect(row(page, 'Match day')).toBeHidden()

	await openView(page, 'Diary')
	await expect(row(page, /Clash/)).toHaveCount(2)
	await row(page, 'Derby day briefing').click()
	await expect(detail.getByText('Monthly Shopwatch meeting')).toBeVisible()
	await expect(detail.getByText('Door staff')).toBeVisible()
	await checkScreen(page, 'desk-diary-table')
	await button(page, 'No').click()
	await expect(row(page, /Clash/)).toHaveCount(0)

	await openView(page, 'Search galleries')
	await button(page, 'I understand').click()
	await page.getByRole('searchbox', { name: 'Name or alias' }).fill('brindel')
	await button(page, 'Search').click()
	await expect(row(page, /Nola Brindle.*Market Aldren/)).toBeVisible()

	await openView(page, 'Area report')
	// Her approval has joined the one ban that was there.
	await expect(
		page
			.getByRole('row', { name: 'Market Aldren' })
			.getByRole('cell')
			.nth(1)
	).toHaveText('2')
	await checkScreen(page, 'desk-report-table')

	await openView(page, 'All incidents')
	await chip(page, 'Open').click()
	await button(page, 'Filter').click()
	await button(page, 'Category: Every category').click()
	await chip(page, 'Damage').click()
	await button(page, 'Show incidents').click()
	await expect(row(page, /Copper Kettle.*Damage/)).toHaveCount(2)
	await row(page, 'Copper Kettle, Corn Hill').click()
	await button(page, 'Change status or reference').click()
	await expect(
		page.getByRole('dialog').getByText('Market Aldren Town Watch')
	).toBeVisible()
	await fillIn(page, { 'Police reference (optional)': 'WX/4417' })
	await button(page, 'Save').click()
	await expect(row(page, 'WX/4417')).toBeVisible()
	await page.getByRole('checkbox', { name: 'Choose all 2 shown' }).click()
	await checkScreen(page, 'desk-incidents-table')
	await button(page, 'Review 2 incidents').click()
	await expect(page.getByText('No incidents match')).toBeVisible()
	await chip(page, 'Reviewing').click()
	await expect(row(page, /Damage.*Reviewing/)).toHaveCount(2)

	await page.setViewportSize(PHONE_SIZE)
	await button(page, 'Choose several').click()
	await page.getByRole('checkbox', { name: 'Market Row' }).click()
	await checkScreen(page, 'desk-choosing')
	await button(page, 'Close 1 incident').click()
	await expect(row(page, 'Damage at')).toHaveText([/Corn Hill.*WX\/4417/])
})

test('an area manager goes through her morning on a phone, and then loses a scheme', async ({
	phoneOf,
	cast,
	server
}) => {
	async function apiOf(email: string) {
		const { accessToken } = await cast.visitor(signIn, {
			body: { email, password: CAST_PASSWORD }
		})
		return connect(server, accessToken)
	}
	const idris = await apiOf('idris.penhallow@example.com')
	const [{ scheme }] = (await idris(listMySchemes)).items
	const params = { schemeId: scheme.id }
	await idris(publishAgreement, {
		params,
		body: { text: 'Keep what you see within the scheme.' }
	})

	const page = await phoneOf({
		email: 'dana@copperkettle.example.com',
		password: CAST_PASSWORD
	})
	await expect(
		page.getByRole('link', { name: /^Needs you, \d+ waiting/ })
	).toBeVisible()
	await checkScreen(page, 'desk-home')
	await page.getByRole('link', { name: /^My schemes/ }).click()
	await checkScreen(page, 'desk-my-schemes')
	await row(page, /^Needs you/).click()
	await expect(row(page, 'Read and accept the rules')).toBeVisible()
	await checkScreen(page, 'desk-needs')
	await row(page, 'Read and accept the rules').click()
	await page
		.getByRole('checkbox', { name: 'I have read these rules' })
		.click()
	await button(page, 'Accept and continue').click()
	await expect(row(page, 'Read and accept the rules')).toBeHidden()

	const derby = row(page, 'Derby day briefing')
	await row(page, 'plastic glasses').hover()
	await page.mouse.wheel(0, 700)
	await derby.scrollIntoViewIfNeeded()
	await derby.click({ trial: true })
	const spot = await derby.boundingBox()
	await derby.click()
	await expect(page.getByText('Door staff')).toBeVisible()
	await button(page, 'Back').click()
	await expect.poll(() => derby.boundingBox()).toEqual(spot)
	await page
		.getByRole('group', { name: 'Are you going to Derby day briefing?' })
		.getByRole('button', { name: 'Yes' })
		.click()
	await expect(row(page, 'Derby day briefing')).toBeHidden()
	await button(page, 'Back').click()

	await row(page, /^Diary/).click()
	await expect(page.getByText('Clashes with')).toHaveCount(2)
	await checkScreen(page, 'desk-diary')
	await button(page, 'Back').click()

	async function expectReportOf(incidents: number) {
		await row(page, /^Area report/).click()
		await page.getByRole('switch', { name: 'Our premises only' }).click()
		await expect(
			page
				.getByRole('list', { name: 'Totals' })
				.getByRole('listitem')
				.first()
		).toHaveText(`Incidents${incidents}at our premises`)
	}
	await expectReportOf(4)
	await checkScreen(page, 'desk-report')
	await button(page, 'Back').click()

	await row(page, /^All incidents/).click()
	await expect(row(page, 'at The Three Herons').first()).toBeVisible()
	await page.getByRole('switch', { name: 'Our premises only' }).click()
	// The shop watch has yet to confirm the third branch.
	await expect(row(page, 'at The Three Herons')).toHaveCount(0)
	await expect(row(page, 'at Copper Kettle')).toHaveCount(4)
	await checkScreen(page, 'desk-incidents')
	await button(page, 'Filter').click()
	await heading(page, 'Filter incidents').dragTo(
		button(page, 'Show incidents'),
		{ steps: 5, force: true }
	)
	await expect(heading(page, 'Filter incidents')).toBeHidden()
	await button(page, 'Filter').click()
	await checkScreen(page, 'desk-filter')
	await row(page, 'All premises').click()
	await page.getByRole('searchbox', { name: 'Search premises' }).fill('corn')
	await row(page, /^Copper Kettle, Corn Hill/).click()
	await button(page, 'Show incidents').click()
	await expect(row(page, 'at Copper Kettle')).toHaveCount(2)
	await button(page, 'Clear the filter: Copper Kettle, Corn Hill').click()
	await expect(row(page, 'at Copper Kettle')).toHaveCount(4)

	const { items } = await idris(listMembers, { params, query: { q: 'Dana' } })
	await idris(removeMember, {
		params: { ...params, membershipId: items[0].id }
	})
	await expect(row(page, 'at Copper Kettle Tap Room')).toHaveCount(2)
	await expect(row(page, 'Corn Hill')).toHaveCount(0)
	await button(page, 'Back').click()
	await expectReportOf(2)
	await expect(page.getByText('Corn Hill')).toHaveCount(0)
})

test('a Coordinator answers requests in place', async ({ newPhone }) => {
	const page = await newPhone('/app/needs-you')
	await signInAs(page, {
		email: 'margaret.okafor@example.com',
		password: CAST_PASSWORD
	})
	for (const [kind, name, answer] of [
		['Handovers', 'PC Leah Ostrow', 'Approve'],
		['Premises', 'Copper Kettle, Market Row', 'Confirm']
	]) {
		await chip(page, kind).click()
		await row(page, name).click()
		await row(page, `${answer} ${name}`).click()
		await expect(page.getByText('All of those are done')).toBeVisible()
	}
	await chip(page, 'Links').click()
	await row(page, /Watch/).click()
	await row(page, /^Accept /).click()
	await expect(page.getByText('You are now linked with')).toBeVisible()
	await chip(page, 'Joining').click()
	const approvals = row(page, /^Approve /)
	await expect(approvals.first()).toBeVisible()
	const waiting = await approvals.count()
	await checkScreen(page, 'desk-joining')
	await approvals.first().click()
	await button(page, 'Approve').click()
	await expect(approvals).toHaveCount(waiting - 1)
})
