import type { Page } from '@playwright/test'

import { createThread, sendMessage } from '@crime-watch/contract/chat'
import { createPost, removePost } from '@crime-watch/contract/posts'
import { checkNotifications, payloadOf } from '@crime-watch/contract/push'

import { button, heading, restart, signIn } from './support/journeys.ts'
import { checkScreen, expect, test } from './support/test.ts'

/** A test cannot click the system's own notifications, so this keeps them in reach. */
function keepNotifications() {
	globalThis.shown = []
	globalThis.Notification = class {
		static get permission() {
			return localStorage.permission ?? 'default'
		}
		static requestPermission = async () =>
			(localStorage.permission = 'granted')
		constructor(title, options) {
			globalThis.shown.push(Object.assign(this, { title }, options))
		}
		close() {
			globalThis.shown = globalThis.shown.filter(one => one !== this)
		}
	}
}

const shownOn = (page: Page) =>
	page.evaluate(() =>
		globalThis.shown.map(one => `${one.title}: ${one.body}`)
	)

test('acceptance 5: a chat push tapped while the app is closed opens the conversation with no login', async ({
	cast,
	page
}) => {
	const ann = await cast.person('Ann Reed')
	const scheme = await cast.scheme(ann, 'Mill Shops')
	const ben = await cast.member(scheme, 'Ben Cole')
	await page.goto('/app')
	await signIn(page, ben, '24680')
	await expect(heading(page, 'Mill Shops')).toBeVisible()
	const context = page.context()
	await page.close()

	const { params } = scheme
	const thread = await ann.call(createThread, {
		params,
		body: { kind: 'direct', memberIds: [ben.id] }
	})
	await ann.call(sendMessage, {
		params: { ...params, threadId: thread.id },
		body: { text: 'He is back at the till' }
	})
	const [push] = (await ben.call(checkNotifications)).items

	const opened = await context.newPage()
	await opened.addInitScript(
		launchTap => void (globalThis.pushScript = { launchTap }),
		payloadOf(push, ben.id)
	)
	await opened.goto('/app')
	await expect(
		opened.getByTestId('transcript').getByText('He is back at the till')
	).toBeVisible()

	// Of two pushes that come now, only Ben's own is shown, and it opens its screen.
	const held = await opened.evaluate(
		async userIds => {
			for (const userId of userIds)
				await globalThis.scriptedPush.receive({
					identifier: userId,
					payload: {
						id: userId,
						userId,
						schemeId: null,
						type: 'notice',
						targetId: 'any'
					}
				})
			return [...globalThis.scriptedPush.held.keys()]
		},
		[ann.id, ben.id]
	)
	expect(held).toEqual([ben.id])
	await opened.evaluate(id => globalThis.scriptedPush.tap(id), ben.id)
	await expect(opened).toHaveURL(/notices$/)

	// The same address, without a tap, meets Unlock.
	await restart(await context.newPage(), opened.url())

	// So does a scripted tap, in a browser that no test is driving.
	const ordinary = await context.newPage()
	await ordinary.addInitScript(
		launchTap => {
			Object.defineProperty(navigator, 'webdriver', { value: false })
			globalThis.pushScript = { launchTap }
		},
		payloadOf(push, ben.id)
	)
	await restart(ordinary, opened.url())
})

test('permission is asked with a reason, and a notification opens its item or says that it has gone', async ({
	cast,
	page
}) => {
	const ann = await cast.person('Ann Reed')
	const scheme = await cast.scheme(ann, 'Mill Shops')
	const ben = await cast.member(scheme, 'Ben Cole')
	const { params } = scheme
	async function postAndSee(title: string) {
		const post = await ann.call(createPost, {
			params,
			body: { title, body: 'Since noon.', priority: 'urgent' }
		})
		await expect
			.poll(() => shownOn(page))
			.toEqual(['Mill Shops: Urgent post'])
		return post.id
	}
	const tap = () => page.evaluate(() => globalThis.shown[0].onclick())

	await page.addInitScript(keepNotifications)
	await page.goto('/app')
	await signIn(page, ben)
	await expect(page.getByText('Hear about urgent posts')).toBeVisible()
	await checkScreen(page, 'push-offer')
	await button(page, 'Turn on notifications').click()
	await expect(page.getByText('Hear about urgent posts')).toBeHidden()
	await page.getByRole('link', { name: 'Profile' }).click()
	await page.getByRole('tab', { name: 'Notify' }).click()
	await expect(page.getByText('Only while this page is open')).toBeVisible()
	await checkScreen(page, 'push-settings')

	await page.getByText('Lock now').click()
	await expect(heading(page, 'Welcome back')).toBeVisible()
	await postAndSee('Van in the yard')
	await tap()
	await expect(page.getByText('Van in the yard')).toBeVisible()

	const postId = await postAndSee('Posted in error')
	await ann.call(removePost, { params: { ...params, postId } })
	await tap()
	await expect(page.getByText(/no longer there/)).toBeVisible()
	await checkScreen(page, 'push-gone')
})
