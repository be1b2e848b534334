import { createPost, listPosts } from '@crime-watch/contract/posts'

import { appModule, openApp, testServer, until } from '../jest/app'
import { disk } from '../jest/fakes/async-storage'
import { storage } from '../jest/fakes/file-system'
import { network, setConnected } from '../jest/fakes/network'
import { signIn, smallScheme } from '../jest/journeys'
import { PDF, isOnDisk } from '../jest/samples'

const outbox = () => appModule('services/outbox/outbox.service')
const session = () => appModule('services/session/session.service')
const queued = () =>
	appModule('store/outbox/outbox.store').outboxStore.getState().items
const untilEmpty = () => until(() => expect(queued()).toEqual([]))
const isPost = (request: string) => /^POST .*\/posts$/.test(request)
const busy = async () => new Response('Busy', { status: 503 })
const uploadsMade = () =>
	network.requests.filter(sent => sent === 'POST /attachments').length

async function restart() {
	await openApp(() => appModule('providers/OutboxProvider').OutboxProvider)
	await session().resumeSession()
}

async function scene() {
	const cast = await smallScheme()
	const { params, member, coordinator } = cast
	await restart()
	await signIn(member)
	const posts = async () =>
		(await coordinator.call(listPosts, { params })).items.reverse()
	return {
		...cast,
		posts,
		titles: async () => (await posts()).map(post => post.title),
		write: (title: string, rest = {}) =>
			outbox().enqueue(createPost, {
				params,
				body: { title, body: 'Text', ...rest }
			})
	}
}

function picked(name: string) {
	const { holdPicked } = appModule('services/files/picked.service')
	return holdPicked({ name, mime: PDF.mimeType, bytes: PDF.bytes }).id
}

test('a lost reply and a restart make one item and one notification', async () => {
	const { write, posts, coordinator } = await scene()
	network.intercept = async (request, send) => {
		const reply = await send()
		if (!isPost(request)) return reply
		setConnected(false)
		throw new TypeError('The reply was lost')
	}
	await write('Once')
	await until(() => expect(network.connected).toBe(false))
	expect(queued()).toHaveLength(1)

	network.intercept = (_, send) => send()
	await restart()
	setConnected(true)
	await until(() => expect(network.requests.filter(isPost)).toHaveLength(2))
	await untilEmpty()
	const [post, ...twins] = await posts()
	expect(twins).toEqual([])
	const { db } = (await testServer()).platform
	const told = await db
		.selectFrom('notifications')
		.select('userId')
		.where('targetId', '=', post.id)
		.execute()
	expect(told).toEqual([{ userId: coordinator.id }])
})

test('three items arrive in order though the first gets a 503 and the clock goes back', async () => {
	const { write, titles } = await scene()
	setConnected(false)
	await write('1')
	const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() - 60_000)
	await write('2')
	await write('3')
	clock.mockRestore()
	await restart()
	network.intercept = (request, send) =>
		isPost(request) && network.requests.filter(isPost).length === 1
			? busy()
			: send()
	setConnected(true)
	await untilEmpty()
	expect(await titles()).toEqual(['1', '2', '3'])
	expect(network.requests.filter(isPost)).toHaveLength(4)
})

test('a refused item keeps its text, blocks nothing, and can be discarded', async () => {
	const { write, titles } = await scene()
	await write('Not allowed', { priority: 'urgent' })
	await write('Fine')
	await until(async () => expect(await titles()).toEqual(['Fine']))
	await until(() => expect(queued()).toHaveLength(1))
	await restart()
	expect(queued()).toMatchObject([
		{
			body: { title: 'Not allowed' },
			failure: expect.stringContaining('permission')
		}
	])
	await outbox().discard(queued()[0])
	await restart()
	expect(queued()).toEqual([])
})

test('files wait encrypted, and each goes up once though an upload fails', async () => {
	const { write, posts } = await scene()
	setConnected(false)
	await write('Secret plan', {
		attachmentIds: [picked('A.pdf'), picked('B.pdf')]
	})
	expect(storage.files.size).toBe(2)
	expect(isOnDisk('under the mat')).toBe(false)
	expect([...disk.items.values()].join()).not.toContain('Secret plan')

	await restart()
	network.intercept = (request, send) =>
		request === 'POST /attachments' && uploadsMade() === 2 ? busy() : send()
	setConnected(true)
	await untilEmpty()
	expect(await posts()).toMatchObject([
		{ attachments: [{ name: 'A.pdf' }, { name: 'B.pdf' }] }
	])
	expect(uploadsMade()).toBe(3)
	expect(storage.files.size).toBe(0)
})

test('an upload that the server has since cleared goes up again', async () => {
	const { write, posts, member } = await scene()
	network.intercept = (request, send) => (isPost(request) ? busy() : send())
	await write('Late', { attachmentIds: [picked('A.pdf')] })
	await until(() => expect(network.requests.some(isPost)).toBe(true))
	const { db } = (await testServer()).platform
	await db
		.deleteFrom('attachments')
		.where('uploadedBy', '=', member.id)
		.execute()
	network.intercept = (_, send) => send()
	await outbox().retry(queued()[0])
	await untilEmpty()
	expect(await posts()).toMatchObject([{ attachments: [{ name: 'A.pdf' }] }])
})

test('a lapsed sign-in keeps the queue for the same person', async () => {
	const { write, titles, member } = await scene()
	setConnected(false)
	await write('Kept')
	await session().endSession('lapsed')
	expect(queued()).toEqual([])
	setConnected(true)
	await signIn(member)
	await until(async () => expect(await titles()).toEqual(['Kept']))
})

test.each(['chosen', 'lapsed'])(
	'after a %s sign-out, the next person finds and sends nothing',
	async ending => {
		const { write, titles, coordinator } = await scene()
		setConnected(false)
		await write('Private', { attachmentIds: [picked('A.pdf')] })
		await session().endSession(ending)
		expect(storage.files.size).toBe(ending === 'chosen' ? 0 : 1)
		setConnected(true)
		await signIn(coordinator)
		await write('Theirs')
		await untilEmpty()
		expect(await titles()).toEqual(['Theirs'])
		expect(storage.files.size).toBe(0)
	}
)

test('an item stored by 0.1.0 is sent, and a newer release’s is left alone', async () => {
	const { params, titles } = await scene()
	const stored = () => appModule('services/storage/vault.service').vault
	// Never edit this shape: phones hold items in it.
	const asReleased = (clientId: string, version: number) =>
		JSON.stringify({
			version,
			item: {
				clientId,
				schemeId: params.schemeId,
				route: { method: 'POST', access: 'member', topics: ['posts'] },
				url: `/schemes/${params.schemeId}/posts`,
				body: { title: clientId, body: 'Text' },
				files: [],
				uploadIds: {},
				place: 1,
				queuedAt: '2027-01-06T12:00:00.000Z',
				failure: null
			}
		})
	await stored().setItem('outbox:old', asReleased('old', 1))
	await stored().setItem('outbox:newer', asReleased('newer', 1000))
	await restart()
	await until(async () => expect(await titles()).toEqual(['old']))
	await untilEmpty()
	expect(await stored().names('outbox:')).toEqual(['outbox:newer'])
})
