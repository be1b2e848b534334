import { acceptLink, askToLink } from '@crime-watch/contract/links'
import { addComment, createPost, listPosts } from '@crime-watch/contract/posts'

import { button, field, fillIn, heading, tile } from './support/journeys.ts'
import { checkScreen, expect, test } from './support/test.ts'

const card = (page, title: string) =>
	page
		.getByRole('button')
		.filter({ has: page.getByText(title, { exact: true }) })
const radio = (page, name: RegExp) => page.getByRole('radio', { name })

test('a post goes to a linked scheme, is corrected, reported and recalled, and a source is muted', async ({
	cast,
	phoneOf,
	server
}) => {
	const shops = await cast.scheme(await cast.person('Ann Reed'), 'Mill Shops')
	const pubs = await cast.scheme(await cast.person('Tom Vale'), 'Quay Pubs')
	const ben = await cast.member(shops, 'Ben Cole')
	const link = await shops.coordinator.call(askToLink, {
		params: shops.params,
		body: { slug: pubs.slug }
	})
	await pubs.coordinator.call(acceptLink, {
		params: { ...pubs.params, linkId: link.id },
		body: {}
	})
	await ben.call(createPost, {
		params: shops.params,
		body: {
			title: 'Radio check',
			body: 'Mondays at ten.',
			audience: 'linked'
		}
	})
	const ann = await phoneOf(shops.coordinator)
	const tom = await phoneOf(pubs.coordinator)
	await tile(ann, 'Noticeboard').click()
	await tile(tom, 'Noticeboard').click()

	await test.step('post to the linked scheme, and pin another above it', async () => {
		await button(ann, 'New post').click()
		await fillIn(ann, { Title: 'Fake notes', Message: 'Two on Saturday.' })
		await radio(ann, /Linked schemes.*and 1 other/).click()
		await radio(ann, /All schemes/).scrollIntoViewIfNeeded()
		await checkScreen(ann, 'post-audience')
		await button(ann, 'Post to 2 schemes').click()
		await button(ann, 'More for Radio check').click()
		await button(ann, 'Pin to the top').click()
		await expect(card(ann, 'Radio check')).toContainText('Pinned')
		await expect(card(ann, 'Fake notes')).toBeVisible()
		await checkScreen(ann, 'noticeboard-pinned')
	})

	await test.step('the other scheme reads it, and cannot comment', async () => {
		await card(tom, 'Fake notes').click()
		await expect(
			tom.getByText(/read-only and comments are off/)
		).toBeVisible()
		await expect(field(tom, 'Comment')).toBeHidden()
		await checkScreen(tom, 'post-received')
	})

	await test.step('its own scheme comments, and the author corrects it', async () => {
		await card(ann, 'Fake notes').click()
		await expect(
			ann.getByText('In 2 schemes. Read by 1 person.')
		).toBeVisible()
		await fillIn(ann, { Comment: 'Check the window.' })
		await button(ann, 'Send comment').click()
		await expect(
			button(ann, 'Delete the comment by Ann Reed')
		).toBeVisible()
		await expect(field(ann, 'Comment')).toHaveValue('')
		const { items } = await ben.call(listPosts, { params: shops.params })
		await ben.call(addComment, {
			params: { ...shops.params, postId: items[1].id },
			body: { body: 'We had one too.' }
		})
		await expect(ann.getByText('We had one too.')).toBeVisible()
		await checkScreen(ann, 'post-comments')
		await button(ann, 'Delete the comment by Ben Cole').click()
		await button(ann, 'Delete').click()
		await expect(ann.getByText('We had one too.')).toBeHidden()

		await button(ann, 'More for Fake notes').click()
		await button(ann, 'Correct').click()
		await fillIn(ann, { Title: 'Fake £20 notes' })
		await checkScreen(ann, 'post-correct')
		await button(ann, 'Save').click()
		await expect(heading(tom, 'Fake £20 notes')).toBeVisible()
	})

	await test.step('it is reported, then recalled from under the reader', async () => {
		await button(tom, 'More for Fake £20 notes').click()
		await button(tom, 'Report to the operator').click()
		await fillIn(tom, { 'What is wrong with it?': 'It names a child.' })
		await checkScreen(tom, 'post-report')
		await button(tom, 'Send report').click()
		await expect(heading(tom, 'Fake £20 notes')).toBeVisible()
		expect(await server.admin('list-reports')).toContain(
			'It names a child.'
		)

		await button(ann, 'More for Fake £20 notes').click()
		await button(ann, 'Recall').click()
		await expect(heading(ann, 'Recall this post?')).toBeVisible()
		await button(ann, 'Recall').click()
		await expect(heading(ann, 'Noticeboard')).toBeVisible()
		await expect(tom.getByText(/no longer there/)).toBeVisible()
		await button(tom, 'Back').click()
	})

	await test.step('mute the source, and unmute it', async () => {
		await button(tom, 'More for Radio check').click()
		await button(tom, 'Mute Mill Shops').click()
		await button(tom, 'Mute').click()
		await expect(tom.getByText('No posts yet')).toBeVisible()
		await button(tom, 'More for Noticeboard').click()
		await button(tom, 'Muted sources').click()
		await expect(button(tom, 'Unmute Mill Shops')).toBeVisible()
		await checkScreen(tom, 'muted-sources')
		await button(tom, 'Unmute Mill Shops').click()
		await expect(tom.getByText('No scheme is muted')).toBeVisible()
	})
})

test('an officer posts once to several schemes, and filters their alerts', async ({
	cast,
	phoneOf
}) => {
	const [owner, officer] = [
		await cast.person('Ann Reed'),
		await cast.person('Pat Nandra')
	]
	const schemes = []
	for (const [name, role] of [
		['Bridge Shops', 'authority'],
		['Canal Pubs', 'authority'],
		['Dock Hotels', 'member']
	] as const) {
		schemes.push(await cast.scheme(owner, name))
		await cast.join(schemes.at(-1), officer, role)
	}
	await owner.call(createPost, {
		params: schemes[2].params,
		body: { title: 'Lift repaired', body: 'Both lifts work again.' }
	})
	const page = await phoneOf(officer)
	await page.getByRole('link', { name: /Alerts/ }).click()
	await button(page, 'Post to several schemes').click()
	await fillIn(page, {
		Title: 'Missing child',
		Message: 'Red coat, aged six.'
	})
	await radio(page, /^Urgent/).click()
	await button(page, 'Tick all').click()
	await checkScreen(page, 'post-to-several')
	await button(page, 'Post').click()
	await expect(heading(page, 'Posted to 2 of 3 schemes')).toBeVisible()
	await checkScreen(page, 'post-to-several-results')
	await button(page, 'Done').click()

	const [urgent, unread] = [
		card(page, 'Missing child'),
		card(page, 'Lift repaired')
	]
	await expect(urgent).toHaveCount(1)
	await expect(unread).toContainText('Dock Hotels')
	await checkScreen(page, 'alerts-filters')
	await radio(page, /^Unread/).click()
	await expect(urgent).toBeHidden()
	await expect(unread).toBeVisible()
	await radio(page, /^Urgent/).click()
	await expect(unread).toBeHidden()
	await expect(urgent).toBeVisible()
	await button(page, 'Scheme: All my schemes').click()
	await radio(page, /Dock Hotels/).click()
	await expect(page.getByText('Nothing urgent')).toBeVisible()
})
