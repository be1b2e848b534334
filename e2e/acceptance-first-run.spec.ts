import { listMySchemes } from '@crime-watch/contract/my-schemes'
import { createPost } from '@crime-watch/contract/posts'

import {
	button,
	enterPin,
	field,
	fillIn,
	heading,
	restart,
	signIn,
	tile
} from './support/journeys.ts'
import { checkScreen, expect, test } from './support/test.ts'
import { TILES, expectGreyTile, expectRedTile } from './support/tiles.ts'

const PIN = '24680'
const WRONG_PIN = '13579'

async function memberWithPin({ cast, newPhone }) {
	const scheme = await cast.scheme(
		await cast.person('Ann Reed'),
		'Mill Shops'
	)
	const member = await cast.member(scheme, 'Ben Cole')
	const page = await newPhone()
	await signIn(page, member, PIN)
	await expect(heading(page, 'Mill Shops')).toBeVisible()
	return { page, member }
}

test('Acceptance 1: create a scheme', async ({ cast, phoneOf }) => {
	const ann = await cast.person('Ann Reed')
	const page = await phoneOf(ann)
	await page.getByRole('button', { name: /^Create a scheme/ }).click()
	await fillIn(page, { 'Scheme name': 'Riverside Shops', Town: 'Wexcombe' })
	await page.getByRole('radio', { name: 'Shop watch' }).click()
	await expect(field(page, 'Web address')).toHaveValue('riverside-shops')
	await button(page, 'Create scheme').click()

	await expect(heading(page, 'Riverside Shops')).toBeVisible()
	await expect(
		page.getByText('Coordinator').filter({ visible: true })
	).toBeVisible()
	for (const name of TILES) await expectGreyTile(page, name)
	const { items } = await ann.call(listMySchemes)
	expect(items).toMatchObject([{ membership: { role: 'coordinator' } }])
})

test('Acceptance 2: PIN login', async ({ cast, newPhone }) => {
	const { page } = await memberWithPin({ cast, newPhone })
	await restart(page)
	await expect(field(page, 'Password')).toBeHidden()
	await expect(page.getByText('Mill Shops')).toHaveCount(0)
	await checkScreen(page, 'unlock')

	await enterPin(page, PIN)
	await expect(heading(page, 'Mill Shops')).toBeVisible()
})

test('Acceptance 3: PIN lockout', async ({ cast, newPhone }) => {
	const { page, member } = await memberWithPin({ cast, newPhone })
	await restart(page)
	for (const left of [4, 3, 2, 1]) {
		await enterPin(page, WRONG_PIN)
		await expect(page.getByText(`Wrong PIN. ${left} tr`)).toBeVisible()
		// Restarting does not reset the count.
		if (left % 2 === 1) await restart(page)
	}
	await enterPin(page, WRONG_PIN)
	await expect(page.getByText('Too many wrong PINs')).toBeVisible()
	await checkScreen(page, 'locked-out')

	// The PIN is gone for good: signing in offers to set a new one.
	await page.reload()
	await signIn(page, member)
	await restart(page)
	await expect(field(page, 'Password')).toBeVisible()
})

test('Acceptance 4: red tile', async ({ cast, phoneOf }) => {
	const scheme = await cast.scheme(
		await cast.person('Ann Reed'),
		'Mill Shops'
	)
	const page = await phoneOf(await cast.member(scheme, 'Ben Cole'))
	await expectGreyTile(page, 'Noticeboard')

	await scheme.coordinator.call(createPost, {
		params: scheme.params,
		body: { title: 'Fake notes about', body: 'Check every £20.' }
	})
	await expectRedTile(page, 'Noticeboard', 1)
	await checkScreen(page, 'home-red-tile')

	await page.getByRole('link', { name: /Alerts/ }).click()
	await expect(
		page.getByRole('button', { name: /Mill Shops.*Fake notes about/ })
	).toBeVisible()
	await checkScreen(page, 'alerts')
	await page.getByRole('link', { name: /Home/ }).click()

	await tile(page, 'Noticeboard').click()
	const post = page.getByRole('button', { name: /Fake notes about/ })
	await expect(post).toBeVisible()
	await checkScreen(page, 'noticeboard')
	await post.click()
	await expect(heading(page, 'Fake notes about')).toBeVisible()
	await checkScreen(page, 'post')
	await button(page, 'Back').click()
	await expect(post).toBeVisible()
	await button(page, 'Back').click()
	await expectGreyTile(page, 'Noticeboard')
})
