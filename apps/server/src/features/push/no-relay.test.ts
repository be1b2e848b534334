import { expect, test } from 'vitest'

import { muteType } from '@crime-watch/contract/account'
import { signIn } from '@crime-watch/contract/auth'
import { createPost, readPost } from '@crime-watch/contract/posts'
import { PUSH_LIMITS, checkNotifications } from '@crime-watch/contract/push'

import { newId } from '#access/ids'
import { type Notice, markRead, notify } from '#access/notify'
import { JOB, write } from '#access/write'
import {
	type Cast,
	PASSWORD,
	castOf,
	editMembership,
	enrol,
	newPerson
} from '#test/cast'
import { type SignIn, startTestServer } from '#test/server'

const t = await startTestServer()

const waiting = async (who: SignIn) =>
	(await t.call(who, checkNotifications)).items
const tell = (notice: Notice) =>
	write(t.server, JOB, change => notify(change, notice))

function post({ coordinator, params }: Cast, more = {}) {
	return t.call(coordinator, createPost, {
		params,
		body: { title: 'Grey van', body: 'Seen at noon.', ...more }
	})
}

test('the check gives what is unread, recent and since this sign-in', async () => {
	const cast = await castOf(t)
	const { member, params } = cast
	const [read, unread] = [await post(cast), await post(cast)]
	await t.call(member, readPost, { params: { ...params, postId: read.id } })
	expect(await waiting(member)).toMatchObject([
		{ targetId: unread.id, title: 'Riverside Shops', text: 'New post' }
	])

	await t.advance({ minutes: 1 })
	const later = await t.call(null, signIn, {
		body: { email: member.email, password: PASSWORD }
	})
	expect(await waiting(later)).toEqual([])
	await t.advance({ hours: PUSH_LIMITS.freshHours })
	expect(await waiting(member)).toEqual([])
})

test('an urgent post is not crowded out of the check', async () => {
	const cast = await castOf(t)
	const urgent = await post(cast, { priority: 'urgent' })
	for (let made = 0; made < PUSH_LIMITS.perCheck; made++) await post(cast)
	const items = await waiting(cast.member)
	expect(items).toHaveLength(PUSH_LIMITS.perCheck)
	expect(items[0].targetId).toBe(urgent.id)
})

test('someone removed is given the news of it and nothing else of that scheme', async () => {
	const cast = await castOf(t)
	const { member, schemeId } = cast
	await post(cast)
	await editMembership(t, schemeId, member, { status: 'removed' })
	await tell({
		type: 'notice',
		targetId: newId(),
		text: 'News about your membership',
		to: { people: [member.id], schemeId }
	})
	expect(new Set((await waiting(member)).map(item => item.type))).toEqual(
		new Set(['notice'])
	)
})

test('an urgent post goes by email as a bare link, to proved addresses that want it', async () => {
	const cast = await castOf(t)
	const { member, authority, coordinator, schemeId } = cast
	const unproved = await newPerson(t, { verified: false })
	await enrol(t, schemeId, unproved)
	await t.call(authority, muteType, { body: { type: 'post', muted: true } })
	await post(cast)
	const { id } = await post(cast, { priority: 'urgent' })

	const [letter, ...more] = await t.mailTo(member.email)
	expect(more).toEqual([])
	expect(letter.subject).toBe('Urgent post in Riverside Shops')
	expect(letter.text).toContain(`/app/schemes/${schemeId}/posts/${id}\n`)
	expect(`${letter.text}${letter.html}`).not.toMatch(/van\b|noon|Cora/)
	for (const other of [authority, coordinator, unproved])
		expect(await t.mailTo(other.email)).toEqual([])
})

test('an urgent post from another scheme notifies but is not emailed', async () => {
	const [from, to] = [await castOf(t), await castOf(t, 'Harbour Pubs')]
	const { id } = await post(from, { priority: 'urgent', audience: 'all' })
	expect(await t.mailTo(to.member.email)).toEqual([])
	expect(await waiting(to.member)).toMatchObject([{ targetId: id }])
	expect(await t.mailTo(from.member.email)).toHaveLength(1)
})

test('a person reached through several schemes is told once, unless all are muted', async () => {
	const casts = [
		await castOf(t, 'Muted'),
		await castOf(t, 'Heard'),
		await castOf(t)
	]
	const officer = await newPerson(t)
	for (const { schemeId } of casts) await enrol(t, schemeId, officer)
	await t.db
		.updateTable('memberships')
		.set({ muted: true })
		.where('schemeId', '=', casts[0].schemeId)
		.execute()
	const notice = {
		type: 'vote',
		targetId: newId(),
		text: 'New vote'
	} as const
	const titles = []
	for (const { schemeId } of casts) {
		await tell({ ...notice, to: { schemeIds: [schemeId] } })
		titles.push((await waiting(officer)).map(item => item.title))
	}
	expect(titles).toEqual([[], ['Heard'], ['Heard']])
})

test('a conversation is raised again once read or after a pause, and not before', async () => {
	const { member, schemeId } = await castOf(t)
	const targetId = newId()
	const ids = new Set<string>()
	async function raisedSoFar() {
		await tell({
			type: 'message',
			targetId,
			text: 'New message',
			repeats: true,
			to: { schemeIds: [schemeId], userIds: [member.id] }
		})
		for (const { id } of await waiting(member)) ids.add(id)
		return ids.size
	}
	expect([await raisedSoFar(), await raisedSoFar()]).toEqual([1, 1])
	await write(t.server, { kind: 'user', userId: member.id }, change =>
		markRead(change, 'message', targetId)
	)
	expect(await raisedSoFar()).toBe(2)
	await t.advance({ seconds: 61 })
	expect([await raisedSoFar(), await raisedSoFar()]).toEqual([3, 3])
})
