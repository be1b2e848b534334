import type { Page } from '@playwright/test'
import { sql } from 'kysely'
import { readFile } from 'node:fs/promises'

import { removeMember, updateMember } from '@crime-watch/contract/members'

import { button, fillIn, heading, tile } from './support/journeys.ts'
import { checkScreen, expect, test } from './support/test.ts'

const row = (page: Page, name: string) =>
	page.getByRole('button', { name: new RegExp(`^${name}`) })
const radio = (page: Page, name: string) =>
	page.getByRole('radio', { name: new RegExp(`^${name}`) })
const tick = (page: Page, name: string) =>
	page.getByRole('checkbox', { name: new RegExp(`^${name}`) }).click()
const text = (page: Page, words: string | RegExp) =>
	page.getByText(words).filter({ visible: true })
const back = (page: Page) => button(page, 'Back').click()

test('a Coordinator runs the membership, and a member sees it at once', async ({
	cast,
	phoneOf
}) => {
	const scheme = await cast.scheme(
		await cast.person('Ann Reed'),
		'Mill Shops'
	)
	const sian = await cast.member(scheme, 'Siân Pugh')
	await cast.member(scheme, 'Ben Cole')
	await cast.member(scheme, 'PC Omar Voss', 'authority')
	const params = { ...scheme.params, membershipId: sian.membershipId }
	const [ann, hers] = await Promise.all([
		phoneOf(scheme.coordinator),
		phoneOf(sian)
	])
	await tile(ann, 'Members').click()

	await test.step('acceptance 11: the last Coordinator cannot leave', async () => {
		await button(ann, 'More for Ann Reed').click()
		await button(ann, 'Leave this scheme').click()
		await button(ann, 'Leave').click()
		await expect(
			text(ann, /must always have an active Coordinator/)
		).toBeVisible()
	})

	await test.step('name a preset', async () => {
		await ann.getByRole('tab', { name: 'Manage' }).click()
		await checkScreen(ann, 'members-manage')
		await row(ann, 'Presets').click()
		await button(ann, 'New preset').click()
		await fillIn(ann, { Name: 'Secretary' })
		await tick(ann, 'Manage meetings')
		await button(ann, 'Save preset').click()
		await expect(row(ann, 'Secretary')).toBeVisible()
		await checkScreen(ann, 'presets')
		await back(ann)
		await ann.getByRole('tab', { name: 'People' }).click()
	})

	await test.step('apply it, past an edit made elsewhere', async () => {
		await ann.getByRole('searchbox').fill('sian')
		await expect(row(ann, 'Ben Cole')).toBeHidden()
		await row(ann, 'Siân Pugh').click()
		await row(ann, 'Preset').click()
		await radio(ann, 'Secretary').click()
		await scheme.coordinator.call(updateMember, {
			params,
			body: { give: ['post_urgent'] }
		})
		await button(ann, 'Apply preset').click()
		await expect(text(ann, /Not saved.*Gained: Urgent posts/)).toBeVisible()
		await button(ann, 'Apply preset').click()
		await expect(text(ann, 'Preset: Secretary')).toBeVisible()
		await checkScreen(ann, 'member-detail')
		await ann.getByRole('switch', { name: 'Open votes' }).click()
		await expect(text(ann, 'Gained: Open votes')).toBeVisible()
		await back(ann)
		await button(ann, 'Clear search').click()
	})

	await test.step('two taps end her access', async () => {
		await tile(hers, 'Members').click()
		await expect(row(hers, 'Ben Cole')).toBeVisible()
		await button(ann, 'More for Siân Pugh').click()
		await button(ann, 'Suspend now').click()
		await expect(
			text(hers, 'If you have a question, ask Ann Reed.')
		).toBeVisible()
		await expect(hers.getByText('Ben Cole')).toHaveCount(0)
		await expect(radio(ann, 'Suspended')).toContainText('1')
		await checkScreen(ann, 'members')
	})

	await test.step('restore several at once', async () => {
		await button(ann, 'More for Members').click()
		await button(ann, 'Change several people').click()
		await button(ann, 'Tick all').click()
		await checkScreen(ann, 'members-bulk')
		await button(ann, 'Choose a change for 3 people').click()
		await button(ann, 'Restore access').click()
		await expect(text(ann, 'Give 3 people access again?')).toBeVisible()
		await button(ann, 'Restore access').click()
		await expect(heading(ann, 'Changed 1 of 3')).toBeVisible()
		await button(ann, 'Done').click()
	})

	await test.step('export', async () => {
		await button(ann, 'More for Members').click()
		await button(ann, 'Save this list as CSV').click()
		const download = ann.waitForEvent('download')
		await button(ann, 'Allow').click()
		expect(await readFile(await (await download).path(), 'utf8')).toContain(
			`Siân Pugh,${sian.email},Member,Secretary`
		)
	})

	await test.step('removed, she is sent home and told', async () => {
		await tile(hers, 'Members').click()
		await expect(row(hers, 'Ben Cole')).toBeVisible()
		await scheme.coordinator.call(removeMember, { params })
		await expect(
			text(hers, 'You have been removed from this scheme.')
		).toBeVisible()
		await expect(hers.getByText('Ben Cole')).toHaveCount(0)
		await button(hers, 'See your other notices').click()
		await expect(
			text(hers, 'You have access to this scheme again.')
		).toBeVisible()
		await checkScreen(hers, 'notices')
	})
})

test('a Coordinator sees who has access, and reviews it', async ({
	cast,
	phoneOf
}) => {
	const scheme = await cast.scheme(await cast.person('Ann Reed'), 'Quay Pubs')
	await cast.member(scheme, 'Ben Cole')
	await cast.member(scheme, 'PC Omar Voss', 'authority')
	const page = await phoneOf(scheme.coordinator)
	await tile(page, 'Members').click()
	await page.getByRole('tab', { name: 'Manage' }).click()

	await row(page, 'Invitations').click()
	await expect(heading(page, 'Invitations')).toBeVisible()
	await back(page)

	await row(page, 'Who can do what').click()
	await expect(
		row(page, 'Ben Cole, Member: Add to the gallery, Upload files')
	).toBeVisible()
	await checkScreen(page, 'permission-grid')
	await back(page)

	await row(page, 'Access review').click()
	await button(page, 'Start a review').click()
	await expect(text(page, '0 reviewed, 2 to go')).toBeVisible()
	await checkScreen(page, 'review-pass')
	await button(page, 'Suspend').click()
	await expect(text(page, 'PC Omar Voss')).toBeVisible()
	await button(page, 'Keep').click()
	await button(page, 'Finish the review').click()
	await expect(
		text(page, '1 kept, 1 suspended, 0 removed, by Ann Reed')
	).toBeVisible()
	await checkScreen(page, 'access-review')
	await back(page)

	await row(page, 'Who can see the gallery').click()
	await expect(text(page, '2 people can see offenders’ photos')).toBeVisible()
	await expect(row(page, 'PC Omar Voss')).toContainText('invited by Ann Reed')
	await checkScreen(page, 'gallery-access')
	await back(page)

	await test.step('a suspended Coordinator is no cover', async () => {
		const hint = text(page, /You are the only Coordinator/)
		await page.getByRole('tab', { name: 'People' }).click()
		await expect(hint).toBeVisible()
		await cast.member(scheme, 'Dee Marsh', 'coordinator')
		await expect(hint).toBeHidden()
		await button(page, 'More for Dee Marsh').click()
		await button(page, 'Suspend now').click()
		await expect(hint).toBeVisible()
	})
})

test('a scheme of 5,000 scrolls with few rows mounted, and can be searched offline', async ({
	cast,
	phoneOf,
	server
}) => {
	const scheme = await cast.scheme(
		await cast.person('Ann Reed'),
		'City Centre'
	)
	await sql`
		with people as (
			insert into users (id, "displayName", "nameKey", email, "createdAt")
			select id, name, lower(name), id || '@example.com', now()
			from generate_series(1001, 5999) as n, concat(${scheme.id}::text, n) as id,
				concat('Trader ', n, case when n % 40 = 0 then ' Night' end) as name
			returning id
		)
		insert into memberships (id, "schemeId", "userId", role, permissions, status, "joinedAt")
		select id, ${scheme.id}, id, 'member', '{}', 'active', now() from people
	`.execute(server.platform.db)
	const page = await phoneOf(scheme.coordinator)
	await tile(page, 'Members').click()
	await row(page, 'Trader 1002').hover()

	await expect(async () => {
		await page.mouse.wheel(0, 20_000)
		expect(await row(page, 'Trader 1[6-9]').count()).toBeGreaterThan(0)
	}).toPass({ intervals: [100] })
	// At least 600 are loaded by now. A fast scroll leaves some spare rows to recycle.
	expect(await row(page, 'Trader').count()).toBeLessThan(150)

	await page.mouse.wheel(0, -200_000)
	await page.getByRole('searchbox').fill('night')
	await expect(radio(page, 'Everyone')).toContainText('124')
	await button(page, 'More for Members').click()
	await button(page, 'Change several people').click()
	await button(page, 'Tick all').click()
	await expect(button(page, 'Choose a change for 124 people')).toBeVisible()
	await button(page, 'Close').last().click()

	await page.context().setOffline(true)
	await page.getByRole('searchbox').fill('1333')
	await expect(
		text(page, /Only the start of this list is saved/)
	).toBeVisible()
	await row(page, 'Trader 1333').click()
	await expect(
		page.getByRole('switch', { name: 'Open votes' })
	).toBeDisabled()
	await button(page, 'More for Trader 1333').click()
	await expect(row(page, 'Suspend now')).toContainText(
		'This needs a connection.'
	)
})
