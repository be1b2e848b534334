import {
	createThread,
	listMessages,
	sendMessage
} from '@crime-watch/contract/chat'

import {
	appModule,
	closeApp,
	openApp,
	testServer,
	until,
	untilReadsEnd
} from '../jest/app'
import { network, setConnected } from '../jest/fakes/network'
import { signIn, smallScheme } from '../jest/journeys'

const isSend = (request: string) => /^POST .*\/messages$/.test(request)
const fetches = () =>
	network.requests.filter(request => /^GET .*\/messages/.test(request))
const queued = () =>
	appModule('store/outbox/outbox.store').outboxStore.getState().items

async function directChat() {
	const { coordinator, member, params: inScheme } = await smallScheme()
	const { id } = await coordinator.call(createThread, {
		params: inScheme,
		body: { kind: 'direct', memberIds: [member.id] }
	})
	const params = { ...inScheme, threadId: id }
	return {
		coordinator,
		member,
		params,
		say: (text: string) =>
			coordinator.call(sendMessage, { params, body: { text } }),
		stored: async () =>
			(await coordinator.call(listMessages, { params })).items
				.map(message => message.text)
				.reverse()
	}
}

/** A cold start, straight into the conversation. */
async function openConversation(params, signingIn?) {
	const app = await openApp()
	const session = appModule('services/session/session.service')
	if (signingIn) await signIn(signingIn)
	else {
		await session.resumeSession()
		session.unlock()
	}
	appModule('navigation/open-screen').openScreen({
		name: 'Conversation',
		params
	})
	await app.findByLabelText('Message')
	return app
}

async function write(app, text: string) {
	await app.fill('Message', text)
	await app.press('Send')
	await app.findByText(text)
}

/** The transcript's own hook, fed by the scripted socket in place of the server's. */
async function followScripted(params, member) {
	const shown = { texts: [] as string[] }
	let socket
	await openApp(() => {
		socket = appModule(
			'services/socket/scripted-socket.service'
		).createScriptedSocket()
		appModule('services/socket/web-socket.service').dialServer = socket.dial
		const { useList } = appModule('hooks/useList')
		const { useSession } = appModule('hooks/useSession')
		const { skip } = appModule('hooks/useRead')
		const query = appModule(
			'services/chat/transcripts.service'
		).TRANSCRIPT_QUERY
		return function Reader() {
			const { items } = useList(
				listMessages,
				useSession().user ? { params, query } : skip
			)
			shown.texts = items.map(message => message.text).reverse()
			return null
		}
	})
	await signIn(member)
	await until(() => expect(socket.sent).not.toEqual([]))
	// Connecting fetches the thread again, and that must not bring what is said next.
	await untilReadsEnd()
	return {
		socket,
		arrive: message =>
			socket.emit({
				type: 'message.new',
				schemeId: params.schemeId,
				message
			}),
		expectShown: (texts: string[]) =>
			until(() => expect(shown.texts).toEqual(texts))
	}
}

test('two messages missed while disconnected, and a third live before catch-up, all show in order', async () => {
	const { params, member, say } = await directChat()
	const before = await say('0')
	const { socket, arrive, expectShown } = await followScripted(params, member)
	await expectShown(['0'])

	socket.behave('refusing')
	socket.hangUp(1006)
	await say('1')
	await say('2')
	const third = await say('3')
	network.requests.length = 0
	network.intercept = (request, send) => {
		if (request.includes('since=')) arrive(third)
		return send()
	}
	socket.behave('answering')
	await expectShown(['0', '1', '2', '3'])
	expect(fetches()).toEqual([
		expect.stringContaining(`since=${encodeURIComponent(before.createdAt)}`)
	])
})

test('a live message beyond a gap fetches the gap to its end, and one in turn fetches nothing', async () => {
	const { params, member, say } = await directChat()
	await say('0')
	const { arrive, expectShown } = await followScripted(params, member)
	await expectShown(['0'])
	const texts = Array.from({ length: 206 }, (_, n) => `${n}`)
	let last
	for (const text of texts.slice(1)) last = await say(text)
	arrive(last)
	await expectShown(texts)

	network.requests.length = 0
	arrive(last)
	arrive(await say('Next'))
	await expectShown([...texts, 'Next'])
	expect(fetches()).toEqual([])
})

test('a message that comes live while the thread is being fetched is not overwritten', async () => {
	const { params, member, say } = await directChat()
	await say('0')
	const { socket, arrive, expectShown } = await followScripted(params, member)
	await expectShown(['0'])
	network.intercept = async (request, send) => {
		const reply = await send()
		if (request.endsWith('readBy=false')) arrive(await say('2'))
		return reply
	}
	await say('1')
	socket.emit({
		type: 'changed',
		schemeId: params.schemeId,
		topics: ['chat']
	})
	await expectShown(['0', '1', '2'])
})

test('what came live can be read offline, and a queue arrives in order though the first try gets a 503', async () => {
	const { params, member, say, stored } = await directChat()
	let app = await openConversation(params, member)
	await app.findByText('No messages yet')
	await say('Live')
	await app.findByText('Live')

	await closeApp()
	setConnected(false)
	app = await openConversation(params)
	await app.findByText('Live')
	for (const text of ['One', 'Two', 'Three']) await write(app, text)
	expect(app.getAllByText('Pending')).toHaveLength(3)

	network.intercept = async (request, send) =>
		isSend(request) && network.requests.filter(isSend).length === 1
			? new Response('Busy', { status: 503 })
			: send()
	// Replies alone must be enough to show one's own messages.
	network.blocksSockets = true
	setConnected(true)
	await until(() => {
		expect(queued()).toEqual([])
		expect(app.queryByText('Pending')).toBeNull()
		expect(app.getAllByText(/^(One|Two|Three)$/)).toHaveLength(3)
	})
	expect(await stored()).toEqual(['Live', 'One', 'Two', 'Three'])
	expect(network.requests.filter(isSend)).toHaveLength(4)
})

test('a lost reply and a restart make one message and one notification', async () => {
	const { params, member, coordinator, stored } = await directChat()
	const app = await openConversation(params, member)
	network.intercept = async (request, send) => {
		const reply = await send()
		if (!isSend(request)) return reply
		setConnected(false)
		throw new TypeError('The reply was lost')
	}
	await write(app, 'Once')
	await until(() => expect(network.connected).toBe(false))
	const { db } = (await testServer()).platform
	const told = () =>
		db
			.selectFrom('notifications')
			.select(['id', 'userId'])
			.where('targetId', '=', params.threadId)
			.execute()
	const first = await told()

	network.intercept = (_, send) => send()
	const again = await openConversation(params)
	expect(queued()).toHaveLength(1)
	setConnected(true)
	await until(() => expect(queued()).toEqual([]))
	await until(() => expect(again.getAllByText('Once')).toHaveLength(1))
	expect(network.requests.filter(isSend)).toHaveLength(2)
	expect(await stored()).toEqual(['Once'])
	expect(first).toMatchObject([{ userId: coordinator.id }])
	expect(await told()).toEqual(first)
})

test('on a shared phone, the next person sees nothing of a chat and sends none of it', async () => {
	const { params, member, say, stored } = await directChat()
	const { cast } = await testServer()
	await say('For Ben only')
	const app = await openConversation(params, member)
	await app.findByText('For Ben only')
	setConnected(false)
	await write(app, 'Unsent')
	await appModule('services/session/session.service').signOut()

	setConnected(true)
	await signIn(await cast.person('Cal Frost'))
	const state = JSON.stringify([
		appModule('store/store').store.getState(),
		queued()
	])
	expect(state).not.toMatch(/For Ben only|Unsent/)
	expect(await stored()).toEqual(['For Ben only'])
})
