import { reportIncident, updateIncident } from '@crime-watch/contract/incidents'
import { shift } from '@crime-watch/contract/london'
import { createPost } from '@crime-watch/contract/posts'

import {
	button,
	field,
	fillIn,
	heading,
	reopen,
	tile
} from './support/journeys.ts'
import { checkScreen, expect, test } from './support/test.ts'

test('someone in two schemes switches, follows addresses and keeps a draft', async ({
	cast,
	phoneOf
}) => {
	const ada = await cast.person('Ada Whitlock')
	const shops = await cast.scheme(ada, 'Market Row Shops')
	const pubs = await cast.scheme(
		await cast.person('Tom Reed'),
		'Wexcombe Pubwatch',
		{ type: 'pub' }
	)
	const others = await cast.scheme(pubs.coordinator, 'Quayside Hotels')
	await cast.join(pubs, ada)
	const post = await pubs.coordinator.call(createPost, {
		params: pubs.params,
		body: {
			title: 'Forged £20 notes on Quay Street',
			body: 'Three were passed last night. Check the window and the foil before you give change.',
			priority: 'urgent'
		}
	})
	const page = await phoneOf(ada)
	const link = (name: string) => page.getByRole('link', { name, exact: true })

	await test.step('what waits in another scheme shows on the bar', async () => {
		await expect(heading(page, shops.name)).toBeVisible()
		await link('My schemes, 1 waiting').click()
		await checkScreen(page, 'my-schemes')
		await link('Home').click()
		await button(page, 'Switch scheme').click()
		await checkScreen(page, 'switcher')
		await page.getByRole('button', { name: pubs.name }).click()
		await expect(link('Home, 1 waiting')).toBeVisible()
	})

	await test.step('a long list keeps its place, though it changes while covered', async () => {
		const ids: string[] = []
		for (let stall = 0; stall < 30; stall++) {
			const { id } = await ada.call(reportIncident, {
				params: shops.params,
				body: {
					venue: `Stall ${stall}`,
					category: 'theft',
					occurredAt: shift(new Date(), { hours: -1 - stall }),
					description: 'Seen by staff.'
				}
			})
			ids.push(id)
		}
		await link('Needs you, 30 waiting').click()
		await page.getByText('Theft at Stall 0').hover()
		await page.mouse.wheel(0, 2000)
		const row = page.getByText('Theft at Stall 12')
		await row.click({ trial: true })
		const spot = await row.boundingBox()
		await row.click()
		await ada.call(updateIncident, {
			params: { ...shops.params, incidentId: ids[12] },
			body: { policeReference: 'WX/12' }
		})
		await expect(page.getByText('WX/12', { exact: true })).toBeVisible()
		await expect(page.getByText('Ref WX/12')).toBeAttached()
		await button(page, 'Back').click()
		await expect(page.getByText('Ref WX/12')).toBeInViewport()
		expect(await row.boundingBox()).toEqual(spot)
		await button(page, 'Back').click()
	})

	await test.step('the address follows the screen, and Back works', async () => {
		await tile(page, 'Noticeboard').click()
		await expect(page).toHaveURL(`/app/schemes/${pubs.id}/noticeboard`)
		await expect(page.getByRole('main').getByText(pubs.name)).toBeVisible()
		await page.goBack()
		await expect(tile(page, 'Noticeboard')).toBeVisible()
	})

	await test.step('a draft survives a refusal, lost signal and a stray Back', async () => {
		await tile(page, 'Noticeboard').click()
		await button(page, 'New post').click()
		await expect(link('Profile')).toBeHidden()
		await fillIn(page, { Title: 'Door staff rota' })
		await button(page, 'Post').click()
		await expect(page.getByText('Fill this in.')).toBeVisible()
		await expect(field(page, 'Message')).toBeFocused()

		await fillIn(page, { Message: 'Who can cover Friday?' })
		await page.context().setOffline(true)
		await expect(
			page.getByRole('main').getByText('You are offline')
		).toBeVisible()
		await page.context().setOffline(false)

		await page.goBack()
		await expect(heading(page, 'Discard your changes?')).toBeVisible()
		await checkScreen(page, 'discard')
		await button(page, 'Keep editing').click()
		await expect(field(page, 'Title')).toHaveValue('Door staff rota')
		await button(page, 'Back').click()
		await button(page, 'Discard').click()
		await expect(heading(page, 'Noticeboard')).toBeVisible()
	})

	await test.step('an address opens only after Unlock', async () => {
		await reopen(page, ada, `/app/schemes/${pubs.id}/posts/${post.id}`)
		await expect(heading(page, post.title)).toBeVisible()
		await button(page, 'Back').click()
		await expect(heading(page, pubs.name)).toBeVisible()
	})

	await test.step('the address of someone else’s scheme ends on Home', async () => {
		await reopen(page, ada, `/app/schemes/${others.id}/members`)
		await expect(
			page.getByText('You are not a member of this scheme.')
		).toBeVisible()
		await expect(heading(page, pubs.name)).toBeVisible()
	})

	await test.step('the chosen theme outlasts a restart', async () => {
		await link('Profile').click()
		await checkScreen(page, 'profile')
		await page.getByRole('tab', { name: 'Theme' }).click()
		await page.getByRole('radio', { name: 'Dark' }).press('Space')
		await expect(page.locator('html')).toHaveClass(/dark/)
		await reopen(page, ada)
		await expect(page.locator('html')).toHaveClass(/dark/)
	})
})
