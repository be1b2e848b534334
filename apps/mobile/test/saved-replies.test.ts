import { listMyIncidents } from '@crime-watch/contract/desk'
import { reportIncident } from '@crime-watch/contract/incidents'
import { shift } from '@crime-watch/contract/london'
import { createMeeting, listMyMeetings } from '@crime-watch/contract/meetings'
import { listMembers, removeMember } from '@crime-watch/contract/members'
import { listNeeds } from '@crime-watch/contract/needs'
import { createPost, listPosts } from '@crime-watch/contract/posts'

import {
	appModule,
	closeApp,
	openApp,
	openSession,
	testServer,
	until
} from '../jest/app'
import { setAppState } from '../jest/fakes/app-state'
import { disk } from '../jest/fakes/async-storage'
import { network, setConnected } from '../jest/fakes/network'
import { signIn, smallScheme } from '../jest/journeys'

const HOUR = 3_600_000
const TITLE = 'Man in a green coat'

const state = () => appModule('store/store').store.getState()
const savedText = () => JSON.stringify(state().saved.replies)
const savedUrls = () =>
	Object.values(state().saved.replies).map(reply => reply.target.url)

/** Shows what `useList` gives for each of these reads, and hands it to the test. */
async function openLists(person, reads) {
	const lists = []
	let change
	await openApp(() => {
		const { createElement, useState } = require('react')
		const { useList } = appModule('hooks/useList')
		const { useSession } = appModule('hooks/useSession')
		function List({ place, read }) {
			lists[place] = useList(...read)
			return null
		}
		return function Lists() {
			const [shown, setShown] = useState(reads)
			change = setShown
			if (!useSession().user) return null
			return shown.map((read, place) =>
				createElement(List, { key: place, place, read })
			)
		}
	})
	if (person) await signIn(person)
	await until(() =>
		expect(lists.map(list => list.isLoading)).toEqual(
			reads.map(() => false)
		)
	)
	return { lists, change }
}

async function schemeWithPost() {
	const made = await smallScheme()
	const { coordinator, params } = made
	const post = title =>
		coordinator.call(createPost, {
			params,
			body: { title, body: 'Seen at noon.' }
		})
	await post(TITLE)
	return { ...made, post }
}

const titles = list => list.items.map(item => item.title)

function moveDeviceClock(ms) {
	jest.spyOn(Date, 'now').mockImplementation(() => new Date().getTime() + ms)
}

test('a list pages, follows the socket, catches up after a gap and reads offline from ciphertext', async () => {
	const { member, params, post } = await schemeWithPost()
	await post('Second')
	const read = [listPosts, { params, query: { limit: 1 } }]
	const { lists } = await openLists(member, [read])
	expect(titles(lists[0])).toEqual(['Second'])
	lists[0].loadMore()
	await until(() => expect(titles(lists[0])).toEqual(['Second', TITLE]))
	expect(lists[0].hasMore).toBe(false)

	await post('Third')
	await until(() => expect(titles(lists[0])).toEqual(['Third', 'Second']))
	setAppState('background')
	await post('Fourth')
	setAppState('active')
	await until(() => expect(titles(lists[0])).toEqual(['Fourth', 'Third']))

	await closeApp()
	const stored = Buffer.from(
		disk.items.get('vault:persist:saved'),
		'base64'
	).toString('latin1')
	expect(stored + JSON.stringify([...disk.items])).not.toMatch(
		/Fourth|Riverside|Marlow/
	)

	setConnected(false)
	const offline = await openLists(null, [read, [listMembers, { params }]])
	expect(titles(offline.lists[0])).toEqual(['Fourth', 'Third'])
	expect(offline.lists[0].error).toBeUndefined()
	expect(offline.lists[1]).toMatchObject({
		items: [],
		error: { offline: true }
	})
})

test('a search keeps the last rows while it changes, and is never saved', async () => {
	const { member, params } = await smallScheme()
	const { lists, change } = await openLists(member, [
		[listMembers, { params }]
	])
	const { promise: released, resolve: release } = Promise.withResolvers()
	network.intercept = (_, send) => released.then(send)

	change([[listMembers, { params, query: { q: 'Okoro' } }]])
	await until(() => expect(network.requests.join()).toContain('q=Okoro'))
	expect(lists[0]).toMatchObject({ isLoading: false, items: { length: 2 } })
	release()
	await until(() => expect(lists[0].items).toHaveLength(1))
	expect(savedUrls().filter(url => url.includes('members'))).toEqual([
		`/schemes/${params.schemeId}/members`
	])
})

test('without contact the gallery goes after 72 hours, the rest after 14 days', async () => {
	const { member, params } = await schemeWithPost()
	const reads = [
		[{ ...listPosts, topics: ['gallery'] }, { params }],
		[listMembers, { params }]
	]
	// A socket's catch-up could land after the clock has moved.
	network.blocksSockets = true
	const { lists } = await openLists(member, reads)
	setConnected(false)

	async function rowsAfter(ms) {
		moveDeviceClock(ms)
		await openSession()
		return [
			savedText().includes(TITLE),
			savedUrls().some(url => url.endsWith('members'))
		]
	}

	moveDeviceClock(71 * HOUR)
	setAppState('active')
	expect(savedText()).toContain(TITLE)
	moveDeviceClock(73 * HOUR)
	setAppState('active')
	await until(() =>
		expect(lists.map(list => list.items.length)).toEqual([0, 2])
	)

	expect(await rowsAfter(13 * 24 * HOUR)).toEqual([false, true])
	expect(await rowsAfter(15 * 24 * HOUR)).toEqual([false, false])
})

test('replies saved by a release with another version are dropped, not shown', async () => {
	const { member, params } = await schemeWithPost()
	const reads = [[listPosts, { params }]]
	await openLists(member, reads)
	setConnected(false)
	expect(titles((await openLists(null, reads)).lists[0])).toEqual([TITLE])

	await closeApp()
	const { vault } = appModule('services/storage/vault.service')
	const { SAVED_ITEM } = appModule('store/store')
	const stored = JSON.parse(await vault.getItem(SAVED_ITEM))
	const { version } = JSON.parse(stored._persist)
	expect(version).toBe(appModule('store/saved/saved.slice').SAVED_VERSION)
	const _persist = JSON.stringify({ version: version + 1 })
	await vault.setItem(SAVED_ITEM, JSON.stringify({ ...stored, _persist }))

	expect(titles((await openLists(null, reads)).lists[0])).toEqual([])
	expect(state().session.user.id).toBe(member.id)
})

test('winding the clock back empties the cache at once', async () => {
	const { member, params } = await schemeWithPost()
	await openLists(member, [[listPosts, { params }]])
	setConnected(false)
	moveDeviceClock(48 * HOUR)
	await openSession()
	expect(savedText()).toContain(TITLE)
	moveDeviceClock(24 * HOUR)
	await openSession()
	expect(savedUrls()).toEqual([])
})

test.each([
	'the socket says so',
	'a request is refused',
	'My schemes lacks it'
])('a scheme is wiped when %s, and others are untouched', async way => {
	const { cast, member, params } = await schemeWithPost()
	const other = await cast.scheme(member, 'Hilltop Pubs')
	await member.call(createPost, {
		params: other.params,
		body: { title: 'Quiz night', body: 'At eight.' }
	})
	network.blocksSockets = true
	// Stands for a read across schemes: it has no scheme among its parameters.
	const across = {
		...listPosts,
		path: `/schemes/${params.schemeId}/posts`,
		access: 'user'
	}
	const { lists } = await openLists(member, [
		[listPosts, { params }],
		[across, { query: { limit: 5 } }],
		[listPosts, { params: other.params }]
	])
	const wiped = []
	appModule(
		'services/session/session-events.service'
	).sessionEvents.schemeWiped.listen(id => wiped.push(id))
	expect(lists.map(titles)).toEqual([[TITLE], [TITLE], ['Quiz night']])

	// Only the way under test gets news of the removal to the app.
	const heard = {
		'a request is refused': /\/posts$/,
		'My schemes lacks it': /\/me\/schemes$/
	}[way]
	network.intercept = (request, send) =>
		heard?.test(request)
			? send()
			: Promise.reject(new TypeError('Network request failed'))
	const { platform } = await testServer()
	await platform.db
		.updateTable('memberships')
		.set({ status: 'removed' })
		.where('id', '=', member.membershipId)
		.execute()
	if (way === 'the socket says so')
		await appModule('services/socket/frames.service').frameArrived.send({
			type: 'access.ended',
			...params
		})
	else if (way === 'a request is refused') await lists[0].refresh()

	await until(() =>
		expect(lists.map(titles)).toEqual([[], [], ['Quiz night']])
	)
	expect(wiped).toEqual([params.schemeId])
	expect(JSON.stringify(state())).not.toContain(TITLE)
	setConnected(false)
	await openSession()
	expect(savedText()).not.toContain(TITLE)
	expect(savedText()).toContain('Quiz night')
})

test('losing a scheme takes its rows from each view across schemes before any refetch', async () => {
	const { cast, coordinator, member, params } = await smallScheme()
	const other = await cast.scheme(coordinator, 'Hilltop Pubs')
	await cast.join(other, member)
	const [startAt, endAt] = [1, 2].map(hours => shift(new Date(), { hours }))
	for (const [where, words] of [
		[params, TITLE],
		[other.params, 'Quiz night']
	]) {
		await coordinator.call(createMeeting, {
			params: where,
			body: { title: words, place: 'The hall', startAt, endAt }
		})
		await coordinator.call(reportIncident, {
			params: where,
			body: {
				occurredAt: '2020-01-01T12:00:00Z',
				venue: 'The hall',
				category: 'theft',
				description: words
			}
		})
	}
	const { lists } = await openLists(member, [
		[listNeeds],
		[listMyIncidents],
		[listMyMeetings]
	])
	const counts = () => lists.map(list => list.items.length)
	expect(counts()).toEqual([2, 2, 2])
	expect(savedText()).toContain(TITLE)

	const { promise: released, resolve: release } = Promise.withResolvers()
	network.intercept = (_, send) => released.then(send)
	await coordinator.call(removeMember, {
		params: { ...params, membershipId: member.membershipId }
	})
	await until(() => expect(counts()).toEqual([0, 0, 0]))
	expect(savedText()).not.toContain(TITLE)

	release()
	await until(() => expect(counts()).toEqual([1, 1, 1]))
	expect(savedText()).toContain('Quiz night')
	expect(savedText()).not.toContain(TITLE)
})
