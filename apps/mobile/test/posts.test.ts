import {
	POST_LIMITS,
	createPost,
	listPosts,
	removePost
} from '@crime-watch/contract/posts'

import { appModule, closeApp, openApp, until } from '../jest/app'
import { setAppState } from '../jest/fakes/app-state'
import { setConnected } from '../jest/fakes/network'
import { openAppAs, smallScheme } from '../jest/journeys'

const savedText = () =>
	JSON.stringify(appModule('store/store').store.getState().saved.replies)

test('acceptance 10: a post written offline shows as pending, and publishes on reconnecting', async () => {
	const { coordinator, member, params } = await smallScheme()
	const published = async () =>
		(await coordinator.call(listPosts, { params })).items.map(
			post => post.title
		)
	const app = await openAppAs(member)
	await app.press(/Noticeboard/)
	await app.findByText('No posts yet')

	setConnected(false)
	await app.press('New post')
	await app.fill('Title', 'Van in the yard')
	await app.fill('Message', 'There since noon.')
	await app.press('Post')
	await app.findByText('Pending')
	expect(await published()).toEqual([])

	setConnected(true)
	await until(() => expect(app.queryByText('Pending')).toBeNull())
	expect(app.getAllByText('Van in the yard')).toHaveLength(1)
	expect(await published()).toEqual(['Van in the yard'])
})

test('a recalled post leaves the saved lists that no screen shows, live or at the next contact', async () => {
	const { cast, member } = await smallScheme()
	const source = await cast.scheme(await cast.person('Tom Vale'), 'Quay Pubs')
	const { coordinator, params } = source
	const send = title =>
		coordinator.call(createPost, {
			params,
			body: { title, body: 'Seen at noon.', audience: 'all' }
		})
	const recall = ({ id }) =>
		coordinator.call(removePost, { params: { ...params, postId: id } })
	const [live, later] = [await send('Green coat'), await send('Blue van')]
	await send('Road closed')

	const app = await openAppAs(member)
	await app.press(/Noticeboard/)
	await app.press(/Blue van/)
	await app.findByText(/read-only/)
	await app.press('Back')
	await app.press('Back')

	await recall(live)
	await until(() => expect(savedText()).not.toContain('Green coat'))
	setAppState('background')
	await recall(later)
	expect(savedText()).toContain('Blue van')
	setAppState('active')
	await until(() => expect(savedText()).not.toContain('Blue van'))

	await closeApp()
	setConnected(false)
	await openApp()
	await until(() => expect(savedText()).toContain('Road closed'))
	expect(savedText()).not.toMatch(/Green coat|Blue van/)
})

test('a post that was only ever listed opens with no signal', async () => {
	const { coordinator, member, params } = await smallScheme()
	await coordinator.call(createPost, {
		params,
		body: { title: 'Green coat', body: 'Seen at noon.' }
	})
	const app = await openAppAs(member)
	await app.press(/Noticeboard/)
	await app.findByText('Green coat')
	setConnected(false)
	await app.press(/Green coat/)
	await app.findByRole('heading', { name: 'Green coat' })
})

test('a queued post over the daily cap fails, and holds up no other', async () => {
	const { coordinator, params } = await smallScheme()
	const body = { title: 'Alert', body: 'To all.', audience: 'all' }
	for (let sent = 0; sent < POST_LIMITS.toAllEachDay; sent++)
		await coordinator.call(createPost, { params, body })
	await openAppAs(coordinator)
	const { enqueue, countUnsent } = appModule('services/outbox/outbox.service')
	await enqueue(createPost, { params, body })
	await enqueue(createPost, { params, body: { ...body, audience: 'scheme' } })
	const { outboxStore } = appModule('store/outbox/outbox.store')
	await until(() => {
		expect(outboxStore.getState().items[0].failure).toContain('midnight')
		expect(countUnsent()).toBe(1)
	})
})
