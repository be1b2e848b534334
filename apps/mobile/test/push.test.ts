import { Platform } from 'react-native'

import { muteType } from '@crime-watch/contract/account'
import { createThread, sendMessage } from '@crime-watch/contract/chat'
import { createEntry } from '@crime-watch/contract/gallery'
import { reportIncident } from '@crime-watch/contract/incidents'
import { revokeInvite } from '@crime-watch/contract/invite-follow-up'
import { createInvite } from '@crime-watch/contract/invites'
import { cancelMeeting, createMeeting } from '@crime-watch/contract/meetings'
import { updateMember } from '@crime-watch/contract/members'
import { NOTIFICATION_TYPES } from '@crime-watch/contract/notifications'
import { addComment, createPost, removePost } from '@crime-watch/contract/posts'
import { createVote } from '@crime-watch/contract/votes'

import {
	appModule,
	closeApp,
	openApp,
	openBundle,
	testServer,
	until,
	untilReadsEnd
} from '../jest/app'
import { setAppState } from '../jest/fakes/app-state'
import { setConnected } from '../jest/fakes/network'
import {
	deliver,
	fireScheduled,
	followIntent,
	phone,
	runBackgroundTasks,
	tap
} from '../jest/fakes/notifications'
import { fillSignIn, openAppAs, signIn, smallScheme } from '../jest/journeys'

const SUCCESS = 1
const MINUTE = 60_000
const state = () => appModule('store/store').store.getState()
const session = () => appModule('services/session/session.service')
const untilWay = (way: string) =>
	until(() => expect(state().push.way).toBe(way))
const untilAlerts = (...alerts: string[]) =>
	until(() => expect(phone.alerts).toEqual(alerts))

let relay
beforeAll(async () => (relay = await outside.startRelay()))
afterAll(() => relay.close())

/** Ben's phone, with notifications allowed and his socket open. */
async function scene(way: 'relay' | 'check') {
	const server = await testServer()
	server.platform.config.pushRelayUrl =
		way === 'relay' ? relay.url : undefined
	const cast = await smallScheme()
	const { coordinator, member, params } = cast
	phone.permission = 'granted'
	const app = await openApp()
	const connected = new Promise(resolve =>
		appModule(
			'services/session/session-events.service'
		).sessionEvents.reconnected.listen(resolve)
	)
	await signIn(member)
	await connected
	await untilWay(way)
	return {
		...cast,
		app,
		server,
		post: (title = 'Grey van') =>
			coordinator.call(createPost, {
				params,
				body: { title, body: 'Seen at noon.' }
			}),
		async passOnPushes() {
			await server.drain()
			const pushes = relay.to(phone.token)
			relay.delivered.length = 0
			for (const push of pushes) await deliver(push)
			return pushes
		}
	}
}

async function putAway() {
	setAppState('background')
	await closeApp()
}

function start() {
	setAppState('active')
	return openApp()
}

/** Android starts the bundle for the task alone. iOS can only start the whole app, unseen. */
async function checkInBackground() {
	await (Platform.OS === 'ios' ? openApp() : openBundle())
	expect(await runBackgroundTasks()).toEqual([SUCCESS])
}

test('acceptance 5: a chat push tapped while the app is closed opens the conversation with no login, once', async () => {
	const { coordinator, member, params, passOnPushes } = await scene('relay')
	await putAway()
	const thread = await coordinator.call(createThread, {
		params,
		body: { kind: 'direct', memberIds: [member.id] }
	})
	await coordinator.call(sendMessage, {
		params: { ...params, threadId: thread.id },
		body: { text: 'He is back at the till' }
	})
	await passOnPushes()
	expect(phone.alerts).toEqual(['New message'])

	tap()
	let app = await start()
	await app.findByText('He is back at the till')
	expect(app.queryByText('Welcome back')).toBeNull()

	app = await start()
	await app.findByText('Welcome back')
})

test('a link that poses as a tap meets Unlock', async () => {
	const { post, member, params } = await scene('relay')
	await putAway()
	const { id: targetId } = await post()
	const payload = {
		...params,
		id: 'any',
		type: 'post',
		targetId,
		userId: member.id
	}
	followIntent({ 'google.message_id': 'any', body: JSON.stringify(payload) })
	await (await start()).findByText('Welcome back')
	expect(state().session.status).toBe('locked')
})

test('taps on a comment, gallery entry, incident, meeting and vote each open it from Unlock, in its own scheme', async () => {
	const { cast, member, app, passOnPushes } = await scene('relay')
	const other = await cast.scheme(member, 'Harbour Pubs')
	const dev = await cast.member(other, 'Dev Shah', 'coordinator')
	const { params } = other
	const inDays = (days: number) =>
		new Date(Date.now() + days * 1440 * MINUTE).toISOString()
	const { id: postId } = await member.call(createPost, {
		params,
		body: { title: 'Grey van', body: 'Seen at noon.' }
	})
	const made = [
		['Gone now', addComment, { body: 'Gone now' }],
		[
			'Threatened staff',
			createEntry,
			{
				name: 'Dale Orrick',
				reason: 'Threatened staff',
				banStart: '2020-01-01'
			}
		],
		[
			'Till emptied',
			reportIncident,
			{
				occurredAt: inDays(-1),
				venue: 'The Anchor',
				category: 'theft',
				description: 'Till emptied'
			}
		],
		[
			'Town hall',
			createMeeting,
			{
				title: 'Monthly',
				place: 'Town hall',
				startAt: inDays(9),
				endAt: inDays(10)
			}
		],
		[
			'Buy radios?',
			createVote,
			{
				question: 'Buy radios?',
				options: ['Yes', 'No'],
				closesAt: inDays(9)
			}
		]
	]
	for (const [words, route, body] of made) {
		session().lock()
		await app.findByText('Welcome back')
		await passOnPushes()
		phone.tray.clear()
		await dev.call(route, { params: { ...params, postId }, body })
		await passOnPushes()
		await until(() => expect(phone.tray.size).toBe(1))
		tap()
		if (route === createEntry) {
			const notice = await app.findByText('I understand')
			expect(app.queryByText(words)).toBeNull()
			await app.fireEvent.press(notice)
		}
		await app.findByText(words)
		await app.findAllByText('Harbour Pubs')
	}
})

test('what comes by both the socket and the relay shows once', async () => {
	const { post, passOnPushes, app } = await scene('relay')
	await post()
	await untilAlerts('New post')
	expect(await passOnPushes()).toHaveLength(1)
	expect(phone.alerts).toEqual(['New post'])

	session().lock()
	await app.findByText('Welcome back')
	tap()
	await app.findByText('Seen at noon.')
})

test('with no relay, the background check raises only what the socket missed', async () => {
	const { post, server, member } = await scene('check')
	expect(phone.registered).toBe(false)
	expect([...phone.tasks.values()]).toEqual([{ minimumInterval: 15 }])
	await post('Heard')
	await untilAlerts('New post')
	await putAway()
	await post('Missed')
	const seen = server.platform.db
		.selectFrom('sessions')
		.select('lastSeenAt')
		.where('userId', '=', member.id)
		.orderBy('id')
	await server.advance(20 * MINUTE)
	const before = await seen.execute()

	await checkInBackground()
	await checkInBackground()
	expect(phone.alerts).toEqual(['New post', 'New post'])
	await untilReadsEnd()
	expect(await seen.execute()).toEqual(before)
	await closeApp()
	tap()
	await (await start()).findByText('Missed')
})

test('with a lapsed sign-in, a tap leads to sign-in and then the item', async () => {
	const { post, passOnPushes, server, member } = await scene('relay')
	await putAway()
	await post()
	await passOnPushes()
	await server.platform.db
		.deleteFrom('sessions')
		.where('userId', '=', member.id)
		.execute()
	tap()
	const app = await start()
	await fillSignIn(app, member)
	await app.press('Skip for now')
	await app.findByText('Seen at noon.')
})

test('a tap on something that has gone says so', async () => {
	const { post, coordinator, params, app } = await scene('check')
	const { id: postId } = await post()
	await untilAlerts('New post')
	await coordinator.call(removePost, { params: { ...params, postId } })
	tap()
	await app.findByText(/no longer there/)
})

test('a tap on an invitation that has been withdrawn says so', async () => {
	const { cast, member, app } = await scene('check')
	// On Home an invitation shows in place, and raises nothing.
	await app.press('Profile', 'link')
	await app.findByText('Lock now')
	const other = await cast.scheme(
		await cast.person('Dev Shah'),
		'Harbour Pubs'
	)
	const { params, coordinator } = other
	const { id: inviteId } = await coordinator.call(createInvite, {
		params,
		body: { email: member.email, role: 'member' }
	})
	await until(() => expect(phone.tray.size).toBe(1))
	await coordinator.call(revokeInvite, { params: { ...params, inviteId } })
	tap()
	await app.findByText(/That invitation has been answered, withdrawn/)
})

test('A signs out offline and B signs in: nothing of A’s is shown, pushed or opened', async () => {
	const { post, passOnPushes, cast, server } = await scene('relay')
	await post()
	await untilAlerts('New post')
	const [kept] = phone.tray.values()
	const [late] = await passOnPushes()
	setConnected(false)
	await session().signOut()
	expect(phone.tray.size).toBe(0)

	// Even before the server has heard, the app shows nothing that was sent to A.
	phone.registered = true
	await deliver(late)
	expect(phone.alerts).toEqual(['New post'])

	setConnected(true)
	const other = await cast.person('Cara Lind')
	await openAppAs(other)
	await until(async () =>
		expect(
			await server.platform.db
				.selectFrom('deviceTokens')
				.select('userId')
				.where('token', '=', phone.token)
				.execute()
		).toEqual([{ userId: other.id }])
	)
	await post()
	expect(await passOnPushes()).toEqual([])

	await closeApp()
	tap(kept)
	await (await start()).findByText('Welcome back')
})

test('an offline sign-out reaches the server at the next background check', async () => {
	const { post, passOnPushes } = await scene('relay')
	setConnected(false)
	await session().signOut()
	await putAway()
	setConnected(true)
	await checkInBackground()
	await post()
	expect(await passOnPushes()).toEqual([])
})

test('with no relay, reminders are set on the phone, follow changes and show once', async () => {
	const { coordinator, member, params, server } = await scene('check')
	const now = +server.platform.clock.now()
	const at = (minutes: number) =>
		new Date(now + minutes * MINUTE).toISOString()
	const schedule = () =>
		coordinator.call(createMeeting, {
			params,
			body: {
				title: 'Monthly',
				place: 'The Anchor',
				startAt: at(90),
				endAt: at(150),
				reminderMinutes: [60]
			}
		})
	const untilSet = (count: number) =>
		until(() =>
			expect(
				[...phone.scheduled.values()].map(one => one.trigger?.timestamp)
			).toEqual(Array(count).fill(now + 30 * MINUTE))
		)

	const dropped = await schedule()
	await schedule()
	await untilSet(2)
	await coordinator.call(cancelMeeting, {
		params: { ...params, meetingId: dropped.id }
	})
	await untilSet(1)
	await member.call(muteType, { body: { type: 'meeting', muted: true } })
	await untilSet(0)
	await member.call(muteType, { body: { type: 'meeting', muted: false } })
	await untilSet(1)

	await putAway()
	await checkInBackground()
	phone.alerts.length = 0
	await fireScheduled()
	const [reminder] = phone.alerts
	await server.advance(31 * MINUTE)
	await checkInBackground()
	expect(phone.alerts).toEqual([reminder])
	await closeApp()
	tap()
	await (await start()).findByText('The Anchor')
})

test('losing a scheme takes its notifications off the phone', async () => {
	const { post, coordinator, member, params } = await scene('check')
	await post()
	await untilAlerts('New post')
	await coordinator.call(updateMember, {
		params: { ...params, membershipId: member.membershipId },
		body: { status: 'suspended' }
	})
	await until(() =>
		expect([...phone.tray.values()].map(one => one.content.body)).toEqual([
			'News about your membership'
		])
	)
})

test('permission is asked with a reason, and only after joining', async () => {
	const { cast, member } = await smallScheme()
	;(await testServer()).platform.config.pushRelayUrl = relay.url
	phone.token = null
	let app = await openAppAs(await cast.person('Dev Shah'))
	await until(() => expect(state().push.permission).toBe('unasked'))
	expect(app.queryByText('Turn on notifications')).toBeNull()
	await session().signOut()

	app = await openAppAs(member)
	await app.findByText(/never a person/)
	expect(phone.permission).toBe('undetermined')
	await app.press('Turn on notifications')
	// A build with no push credentials falls back, and Settings says so.
	await app.press('Profile', 'link')
	await app.press('Notify', 'tab')
	await app.findByText('Delayed while the app is closed')
})

test('every type of notification opens a screen that exists, with the params in its address', async () => {
	await openBundle()
	const { screenFor } = appModule('navigation/notification-targets')
	const { routeNamed } = appModule('navigation/routes')
	for (const type of Object.keys(NOTIFICATION_TYPES)) {
		const { name, params = {} } = screenFor({
			type,
			schemeId: 's',
			targetId: 't'
		})
		const route = routeNamed(name)
		expect(route.stages).toContain('open')
		const wanted = [...route.path.matchAll(/:(\w+)/g)].map(
			([, param]) => param
		)
		expect([type, Object.keys(params)]).toEqual([type, wanted])
	}
})
