import { createPost, listPosts } from '@crime-watch/contract/posts'

import { button, fillIn, reopen, tile } from './support/journeys.ts'
import { chooseFile } from './support/pickers.ts'
import { checkScreen, expect, test } from './support/test.ts'

const NOTE = {
	name: 'Plates.txt',
	mimeType: 'text/plain',
	buffer: Buffer.from('A grey van')
}

test('acceptance 10: a post written offline is pending, survives a restart and publishes on reconnecting', async ({
	cast,
	phoneOf
}) => {
	const scheme = await cast.scheme(
		await cast.person('Ann Reed'),
		'Mill Shops'
	)
	const ben = await cast.member(scheme, 'Ben Cole')
	const { params, coordinator } = scheme
	for (let n = 1; n <= 8; n++)
		await coordinator.call(createPost, {
			params,
			body: { title: `Notice ${n}`, body: 'For all to read.' }
		})
	const published = async () =>
		(await coordinator.call(listPosts, { params })).items.filter(
			post => post.authorId === ben.id
		)
	const page = await phoneOf(ben)
	const pending = page.getByText('Pending', { exact: true })
	await tile(page, 'Noticeboard').click()
	await page.getByText('Notice 8').hover()
	await page.mouse.wheel(0, 2000)
	await expect(page.getByText('Notice 1')).toBeInViewport()

	await page.context().setOffline(true)
	await button(page, 'New post').click()
	await fillIn(page, {
		Title: 'Van in the yard',
		Message: 'There since noon.'
	})
	await button(page, 'Add a photo or document').click()
	await chooseFile(page, 'Choose a document', NOTE)
	await expect(button(page, `Remove ${NOTE.name}`)).toBeVisible()
	await checkScreen(page, 'post-form-attachment')
	await button(page, 'Post').click()
	await expect(pending).toBeInViewport()
	await checkScreen(page, 'post-pending')

	// A browser needs the network to load the page, so only uploads stay cut off.
	await page.route('**/attachments', route => route.abort())
	await page.context().setOffline(false)
	await reopen(page, ben, page.url())
	await expect(pending).toBeVisible()
	expect(await published()).toEqual([])

	await page.context().setOffline(true)
	await page.unroute('**/attachments')
	await page.context().setOffline(false)
	await expect(pending).toBeHidden()
	expect(await published()).toMatchObject([
		{ title: 'Van in the yard', attachments: [{ name: NOTE.name }] }
	])
	await page.getByText('Van in the yard').click()
	await expect(button(page, `More for ${NOTE.name}`)).toBeVisible()
})
