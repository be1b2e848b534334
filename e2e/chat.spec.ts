import type { Page } from '@playwright/test'
import sharp from 'sharp'

import {
	createThread,
	listMessages,
	sendMessage
} from '@crime-watch/contract/chat'

import { button, field, fillIn, heading, tile } from './support/journeys.ts'
import { chooseFile } from './support/pickers.ts'
import { checkScreen, expect, test } from './support/test.ts'
import { expectGreyTile, expectRedTile } from './support/tiles.ts'

const tick = (page: Page, name: string) =>
	page.getByRole('checkbox', { name }).click()
const said = (page: Page, text: string | RegExp) =>
	page.getByTestId('transcript').getByText(text, { exact: true })

async function write(page: Page, text: string) {
	await fillIn(page, { Message: text })
	await button(page, 'Send').click()
}

test('a group is started, read, written to offline, added to and left', async ({
	cast,
	phoneOf
}) => {
	const scheme = await cast.scheme(
		await cast.person('Ann Reed'),
		'Mill Shops'
	)
	const benCole = await cast.member(scheme, 'Ben Cole')
	await cast.member(scheme, 'Cal Frost')
	await cast.member(scheme, 'Dee Marsh')
	const ann = await phoneOf(scheme.coordinator)
	const ben = await phoneOf(benCole)

	await tile(ann, 'Chat').click()
	await expect(ann.getByText('No chats yet')).toBeVisible()
	await button(ann, 'New chat').click()
	await tick(ann, 'Ben Cole')
	await tick(ann, 'Cal Frost')
	await fillIn(ann, { 'Group name (optional)': 'Bridge end' })
	await checkScreen(ann, 'chat-new')
	await button(ann, 'Start group with 2 people').click()
	await expect(heading(ann, 'Bridge end')).toBeVisible()
	await write(ann, 'Two men are trying the back doors along Mill Lane.')
	await write(ann, 'Is yours locked?')
	await expect(said(ann, /· Sent$/)).toHaveCount(1)

	await expectRedTile(ben, 'Chat', 2)
	await tile(ben, 'Chat').click()
	const row = ben.getByRole('button', { name: /Bridge end.*2 unread/ })
	await expect(row).toContainText('Ann Reed: Is yours locked?')
	await checkScreen(ben, 'chat-list')
	await row.click()
	await expect(said(ann, /Read by 1 of 2$/)).toHaveCount(1)
	await expect(said(ann, /· Sent$/)).toBeHidden()

	await ben.context().setOffline(true)
	await button(ben, 'Add a photo or document').click()
	await chooseFile(ben, 'Choose a photo', {
		name: 'Yard.jpg',
		mimeType: 'image/jpeg',
		buffer: await sharp({
			create: {
				width: 640,
				height: 480,
				channels: 3,
				background: '#36c6e2'
			}
		})
			.jpeg()
			.toBuffer()
	})
	await expect(button(ben, 'Remove Yard.jpg')).toBeVisible()
	await write(ben, 'It is. This is the yard now.')
	await expect(said(ben, 'Pending')).toBeVisible()
	await checkScreen(ben, 'chat-pending')
	await button(ben, 'Back').click()
	await ben.getByRole('button', { name: /Bridge end.*Pending/ }).click()
	await write(ann, 'They have gone towards the bridge.')
	await ben.context().setOffline(false)
	await expect(said(ben, 'They have gone towards the bridge.')).toBeVisible()
	await expect(button(ann, 'View Yard.jpg')).toBeVisible()
	await expect(said(ben, 'Pending')).toBeHidden()
	await checkScreen(ann, 'chat-conversation')

	await button(ben, 'People in this chat').click()
	await button(ben, 'Add people').click()
	await tick(ben, 'Dee Marsh')
	await button(ben, 'Add to group').click()
	await expect(ben.getByText(/^4 people/)).toBeVisible()
	await checkScreen(ben, 'chat-people')
	await button(ben, 'Leave group').click()
	await button(ben, 'Leave').click()
	await expect(ben.getByText('No chats yet')).toBeVisible()
	await button(ben, 'Back').click()
	await expectGreyTile(ben, 'Chat')
})

test('a long direct chat opens at its end, follows new messages and scrolls back to its start', async ({
	cast,
	phoneOf
}) => {
	const ann = await cast.person('Ann Reed')
	const scheme = await cast.scheme(ann, 'Mill Shops')
	const ben = await cast.member(scheme, 'Ben Cole')
	const { id } = await ann.call(createThread, {
		params: scheme.params,
		body: { kind: 'direct', memberIds: [ben.id] }
	})
	const params = { ...scheme.params, threadId: id }
	const say = (text: string) =>
		ann.call(sendMessage, { params, body: { text } })
	for (let n = 1; n <= 120; n++) await say(`Note ${n}`)

	const page = await phoneOf(ben)
	await tile(page, 'Chat').click()
	await button(page, 'New chat').click()
	await tick(page, 'Ann Reed')
	await button(page, 'Start chat').click()
	await expect(said(page, 'Note 120')).toBeInViewport()
	await say('Note 121')
	await expect(said(page, 'Note 121')).toBeInViewport()

	// An older page is put above without moving what is being read.
	const earlier = page.waitForResponse(/cursor=/)
	await page.getByTestId('transcript').evaluate(list => (list.scrollTop = 0))
	await earlier
	await expect(said(page, 'Note 70')).toBeAttached()
	await expect(said(page, 'Note 72')).toBeInViewport()
	await expect(async () => {
		await page
			.getByTestId('transcript')
			.evaluate(list => (list.scrollTop = 0))
		await expect(said(page, 'Note 1')).toBeInViewport({ timeout: 500 })
	}).toPass()

	await page.setViewportSize({ width: 1280, height: 800 })
	await field(page, 'Message').fill('All read')
	await field(page, 'Message').press('Enter')
	await expect(said(page, 'All read')).toBeInViewport()
	await expect
		.poll(
			async () =>
				(await ann.call(listMessages, { params, query: { limit: 2 } }))
					.items
		)
		.toMatchObject([
			{ text: 'All read' },
			{ readBy: { [ben.id]: expect.any(String) } }
		])
})
