import { setListing } from '@crime-watch/contract/directory'
import { askToLink } from '@crime-watch/contract/links'
import {
	createPost,
	listPosts,
	postToSeveral
} from '@crime-watch/contract/posts'

import { button, fillIn, heading, reopen, tile } from './support/journeys.ts'
import { checkScreen, expect, test } from './support/test.ts'

test.use({ serverOptions: { isPublic: true } })

const row = (page, name) =>
	page.getByRole('button', { name: new RegExp(`^${name}`) })
const bar = (page, name) =>
	page.getByRole('link', { name: new RegExp(`^${name}`) })
const manage = async page => {
	await tile(page, 'Members').click()
	await page.getByRole('tab', { name: /^(Manage|More)/ }).click()
}
const post = ({ coordinator, params }, title, priority = 'normal') =>
	coordinator.call(createPost, {
		params,
		body: { title, body: 'Details to follow.', priority }
	})

test('an officer asks an area and an unlisted scheme, and vouches; the scheme lists itself and links', async ({
	cast,
	server,
	phoneOf
}) => {
	await server.admin(
		'set-force',
		'aldren',
		'Aldren Police',
		'aldren.police.uk'
	)
	const [ann, tom] = [
		await cast.person('Ann Reed'),
		await cast.person('Tom Hale')
	]
	const inArea = { forceArea: 'aldren' }
	const mill = await cast.scheme(ann, 'Mill Shops', inArea)
	const quay = await cast.scheme(tom, 'Quay Pubwatch', {
		...inArea,
		type: 'pub'
	})
	const bay = await cast.scheme(tom, 'Bay Hotels', {
		...inArea,
		type: 'hotel'
	})
	for (const { slug, params } of [quay, bay]) {
		await server.admin('verify-scheme', slug)
		await tom.call(setListing, { params, body: { listed: true } })
	}
	const officer = await phoneOf(
		await cast.person('PC Jo Marsh', { email: 'jo.marsh@aldren.police.uk' })
	)
	const coordinator = await phoneOf(ann)

	await test.step('the officer asks', async () => {
		await row(officer, 'Directory').click()
		await expect(
			button(officer, 'Force area: Aldren Police area')
		).toBeVisible()
		await expect(row(officer, 'Quay Pubwatch')).toBeVisible()
		await checkScreen(officer, 'directory')
		await button(officer, 'Ask all 2').click()
		await button(officer, 'Ask for access').click()
		await expect(officer.getByText('Awaiting an answer')).toHaveCount(2)
		await button(officer, 'Ask an unlisted scheme').click()
		await fillIn(officer, {
			'Its web address or join link': `${server.url}/s/${mill.slug}`,
			'Why you are asking (optional)': 'Licensing officer for Wexcombe'
		})
		await checkScreen(officer, 'ask-unlisted')
		await button(officer, 'Ask for access').click()
		await officer.getByRole('tab', { name: 'Your requests' }).click()
		await expect(officer.getByText('Awaiting an answer')).toHaveCount(3)
		await checkScreen(officer, 'my-requests')
	})

	await test.step('the Coordinator approves, and the officer vouches', async () => {
		await expect(button(coordinator, 'Switch scheme')).toBeHidden()
		await manage(coordinator)
		await row(coordinator, 'Requests to join').click()
		await expect(
			coordinator.getByText('Asks to be an Authority')
		).toBeVisible()
		await checkScreen(coordinator, 'officer-request')
		await button(coordinator, 'Approve PC Jo Marsh').click()
		await button(coordinator, 'Approve').click()
		await button(coordinator, 'Back').click()
		await button(officer, 'Back').click()
		await manage(officer)
		for (const page of [coordinator, officer]) {
			await row(page, 'Scheme settings').click()
			await row(page, 'Verification and directory').click()
		}
		const listing = coordinator.getByRole('switch', {
			name: 'List this scheme'
		})
		await expect(listing).toBeDisabled()
		await expect(button(officer, 'Vouch for this scheme')).toBeVisible()
		await checkScreen(officer, 'unverified')
		await button(officer, 'Vouch for this scheme').click()
		await button(officer, 'Vouch').click()
		await listing.click()
		await expect(listing).toBeChecked()
		await checkScreen(coordinator, 'verified')
	})

	await test.step('the Coordinator accepts one link, asks for another and ends the first', async () => {
		await tom.call(askToLink, {
			params: quay.params,
			body: { slug: mill.slug }
		})
		await button(coordinator, 'Back').click()
		await row(coordinator, 'Linked schemes').click()
		await expect(button(coordinator, 'Accept Quay Pubwatch')).toBeVisible()
		await checkScreen(coordinator, 'link-request')
		await button(coordinator, 'Accept Quay Pubwatch').click()
		await expect(
			button(coordinator, 'More for Quay Pubwatch')
		).toBeVisible()
		const sending = coordinator.getByRole('switch', {
			name: 'Send our posts'
		})
		await sending.click()
		await button(coordinator, 'Stop').click()
		await expect(sending).not.toBeChecked()
		await expect(coordinator.getByText('You only receive')).toBeVisible()

		await button(coordinator, 'Link with a scheme').click()
		await row(coordinator, 'Bay Hotels').click()
		await expect(
			heading(coordinator, 'Ask Bay Hotels to link')
		).toBeVisible()
		await checkScreen(coordinator, 'ask-to-link')
		await button(coordinator, 'Send the request').click()
		await expect(
			coordinator.getByText('Awaiting their answer')
		).toBeVisible()
		await expect(sending).toBeHidden()
		await row(coordinator, 'Quay Pubwatch').click()
		await expect(sending).not.toBeChecked()
		await button(coordinator, 'More for Quay Pubwatch').click()
		await button(coordinator, 'End the link').click()
		await expect(
			heading(coordinator, 'End the link with Quay Pubwatch?')
		).toBeVisible()
		await button(coordinator, 'End the link').click()
		await expect(button(coordinator, 'More for Quay Pubwatch')).toBeHidden()
	})

	await test.step('a member of one scheme reaches the directory from Profile', async () => {
		await bar(coordinator, 'Profile').click()
		await row(coordinator, 'Other schemes').click()
		await row(coordinator, 'Directory').click()
		await row(coordinator, 'Bay Hotels').click()
		await fillIn(coordinator, { 'Your premises': 'The Mill Inn' })
		await button(coordinator, 'Ask to join').click()
		await expect(coordinator.getByText('Awaiting an answer')).toBeVisible()
	})

	await test.step('a second scheme leaves Home where it was, and sheets then name their scheme', async () => {
		await cast.scheme(ann, 'Abbey Inns')
		await bar(coordinator, 'Home').click()
		await expect(button(coordinator, 'Switch scheme')).toBeVisible()
		await expect(heading(coordinator, mill.name)).toBeVisible()
		await manage(coordinator)
		await row(coordinator, 'Linked schemes').click()
		await button(coordinator, 'Link with a scheme').click()
		await button(coordinator, 'Enter a web address instead').click()
		await expect(
			coordinator.getByRole('dialog', { name: 'Ask to link' })
		).toContainText(mill.name)
	})
})

test('My schemes is live, shared between devices and readable offline, and nothing crosses a switch', async ({
	cast,
	phoneOf
}) => {
	const [dana, owner] = [
		await cast.person('Dana Frost'),
		await cast.person('Lee Park')
	]
	const schemes = []
	for (const [name, town, type] of [
		['Abbey Shops', 'Wexcombe', 'shop'],
		['Bridge Street Pubwatch', 'Eastmere', 'pub'],
		['Castle Hotels', 'Eastmere', 'hotel'],
		['Dock Road Traders', 'Saltmere Bay', 'shop'],
		['Elm Parade', 'Wexcombe', 'town'],
		['Ferry Inns', 'Saltmere Bay', 'pub'],
		['Green Market', 'Eastmere', 'other']
	]) {
		schemes.push(await cast.scheme(owner, name, { town, type }))
		await cast.join(schemes.at(-1), dana)
	}
	const [abbey, bridge, castle, dock] = schemes
	const [phone, tablet] = [await phoneOf(dana), await phoneOf(dana)]
	const waiting = page => page.getByRole('link', { name: /^My schemes/ })
	const switchTo = async ({ name }) => {
		await bar(phone, 'Home').click()
		await button(phone, 'Switch scheme').click()
		await phone.getByRole('searchbox').fill(name)
		await row(phone, name).click()
		await expect(heading(phone, name)).toBeVisible()
	}

	await test.step('what waits is counted as it comes, less what is muted', async () => {
		await post(abbey, 'Abbey news')
		await post(bridge, 'Bridge news')
		await post(castle, 'Castle news')
		await post(dock, 'Forged notes', 'urgent')
		await expect(phone.getByTestId('waiting-elsewhere')).toHaveText('3')
		await checkScreen(phone, 'home-of-several')
		await waiting(phone).click()
		await button(phone, `More for ${castle.name}`).click()
		await button(phone, 'Mute all but urgent posts').click()
		await button(phone, `More for ${bridge.name}`).click()
		await button(phone, 'Add to favourites').click()
		await expect(heading(phone, 'Favourites')).toBeVisible()
		await checkScreen(phone, 'my-schemes-many')
		await expect(waiting(tablet)).toHaveAccessibleName(
			'My schemes, 2 waiting'
		)
		await post(castle, 'Missing child', 'urgent')
		await expect(waiting(tablet)).toHaveAccessibleName(
			'My schemes, 3 waiting'
		)
		await phone.getByRole('radio', { name: 'Town' }).click()
		await expect(heading(phone, 'Eastmere')).toBeVisible()
		await waiting(tablet).click()
		await expect(heading(tablet, 'Eastmere')).toBeVisible()
		await tablet.getByRole('radio', { name: 'Most pressing' }).click()
		await expect(heading(phone, 'Favourites')).toBeVisible()
	})

	await test.step('a post that shows in two schemes counts once on the bar', async () => {
		await owner.call(postToSeveral, {
			body: {
				title: 'Late opening',
				body: 'Until nine.',
				schemeIds: schemes.slice(-2).map(scheme => scheme.id)
			}
		})
		await expect(row(tablet, 'Ferry Inns')).toContainText('1 post')
		await expect(waiting(tablet)).toHaveAccessibleName(
			'My schemes, 4 waiting'
		)
		await expect(bar(tablet, 'Alerts')).toHaveAccessibleName(
			'Alerts, 5 waiting'
		)
	})

	await test.step('a slow reply stays with the scheme that it is for', async () => {
		const held = Promise.withResolvers()
		const slow = `**/schemes/${abbey.id}/posts*`
		await phone.route(slow, async route => {
			await held.promise
			await route.continue()
		})
		await bar(phone, 'Home').click()
		await tile(phone, 'Noticeboard').click()
		await switchTo(bridge)
		await tile(phone, 'Noticeboard').click()
		await expect(phone.getByText('Bridge news')).toBeVisible()
		const arrived = phone.waitForResponse(slow)
		held.resolve()
		await (await arrived).finished()
		await expect(phone.getByText('Abbey news')).toBeHidden()
		await expect(phone.getByText('Bridge news')).toBeVisible()
	})

	await test.step('a post written offline goes to the scheme named on its form', async () => {
		await phone.context().setOffline(true)
		await button(phone, 'New post').click()
		await expect(
			phone.getByRole('main').getByText(bridge.name).first()
		).toBeVisible()
		await fillIn(phone, { Title: 'Radio check', Message: 'At ten.' })
		await button(phone, 'Post').click()
		await expect(phone.getByText('Radio check')).toBeVisible()
		await switchTo(abbey)
		await tile(phone, 'Noticeboard').click()
		await expect(phone.getByText('Abbey news')).toBeVisible()
		await expect(phone.getByText('Radio check')).toBeHidden()
		await phone.context().setOffline(false)
		const titles = async ({ params }) =>
			(await owner.call(listPosts, { params })).items.map(
				item => item.title
			)
		await expect.poll(() => titles(bridge)).toContain('Radio check')
		expect(await titles(abbey)).toEqual(['Abbey news'])
	})

	await test.step('the list outlasts a restart with the server out of reach', async () => {
		await tablet.route('**/me/schemes*', route => route.abort())
		await reopen(tablet, dana, '/app/schemes')
		await expect(heading(tablet, 'Urgent')).toBeVisible()
		await expect(row(tablet, bridge.name)).toContainText('Favourite')
	})
})
