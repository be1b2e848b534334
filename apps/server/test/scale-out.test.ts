import { randomUUID } from 'node:crypto'
import { mkdir, readdir, utimes, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { afterAll, beforeAll, describe, expect, test } from 'vitest'

import { getAttachmentLink } from '@crime-watch/contract/attachments'
import { signIn, signOut } from '@crime-watch/contract/auth'
import {
	createThread,
	listMessages,
	sendMessage
} from '@crime-watch/contract/chat'
import { inviteInBulk } from '@crime-watch/contract/invites'
import { removeMember, updateMember } from '@crime-watch/contract/members'
import { createPost, listPosts } from '@crime-watch/contract/posts'
import { SOCKET_CLOSE } from '@crime-watch/contract/socket'

import { knownMigrations } from '#platform/database/migrate'
import { onPostgres } from '#test/database'
import { startInstances } from '#test/instances'
import { hasS3 } from '#test/s3'
import { openSocketAt } from '#test/socket'

import { uploadAs } from '../src/cli/driver/uploads.ts'

const times = (count, make) => Array.from({ length: count }, (_, n) => make(n))
const statusOf = call =>
	call.then(
		() => 200,
		error => error.status
	)

describe.runIf(onPostgres && hasS3)('two instances', () => {
	let one, two, smtp, rows, close

	beforeAll(async () => {
		;({ one, two, smtp, rows, close } = await startInstances())
	})
	afterAll(() => close())

	async function aChat() {
		const ann = await one.cast.person('Ann Reed')
		const scheme = await one.cast.scheme(ann, 'Mill Shops')
		const ben = await one.cast.member(scheme, 'Ben Cole')
		const { id } = await ann.call(createThread, {
			params: scheme.params,
			body: { kind: 'group', memberIds: [ben.id] }
		})
		const params = { ...scheme.params, threadId: id }
		const say = (server, who, text, clientId = randomUUID()) =>
			server.as(who)(sendMessage, { params, body: { text, clientId } })
		return { ann, ben, scheme, params, say }
	}

	async function guess(server, email, forwardedFor) {
		const reply = await fetch(server.url + signIn.path, {
			method: 'POST',
			headers: {
				'content-type': 'application/json',
				...(forwardedFor && { 'x-forwarded-for': forwardedFor })
			},
			body: JSON.stringify({ email, password: 'not the password' })
		})
		return reply.status
	}

	test('that start together migrate once, and book each timed job once', async () => {
		const applied = await rows('select name from kysely_migration')
		expect(applied.map(row => row.name).sort()).toEqual(
			await knownMigrations()
		)
		expect(
			await rows(
				`select from pgboss.job where name = 'daily' and state = 'created'`
			)
		).toHaveLength(1)
	})

	test('pass a message to a socket on the other, even one too large for NOTIFY', async () => {
		const { ann, ben, say } = await aChat()
		const sockets = [
			await openSocketAt(one.url, ann),
			await openSocketAt(two.url, ben)
		]
		for (const [server, who, text] of [
			[one, ann, 'Radio check.'],
			[two, ben, '警'.repeat(4000)]
		]) {
			const { id } = await say(server, who, text)
			for (const socket of sockets)
				expect(
					(await socket.next('message.new')).message
				).toMatchObject({
					id,
					text
				})
		}
	})

	test('put messages sent to both in one order, and keep a resend to the other once', async () => {
		const { ann, ben, params, say } = await aChat()
		const socket = await openSocketAt(two.url, ben)
		const pairs = await Promise.all(
			times(40, n =>
				Promise.all(
					[one, two].map(server =>
						say(server, ann, `${n}`, `try-${n}`)
					)
				)
			)
		)
		for (const [first, second] of pairs) expect(second.id).toBe(first.id)

		const { items } = await two.as(ben)(listMessages, {
			params,
			query: { since: '2020-01-01T00:00:00.000Z' }
		})
		expect(items.map(item => item.position)).toEqual(times(40, n => n + 1))
		const last = await say(one, ann, 'That is all.')
		const heard = []
		while (heard.length <= items.length)
			heard.push((await socket.next('message.new')).message)
		expect(
			heard.sort((a, b) => a.position - b.position).map(({ id }) => id)
		).toEqual([...items, last].map(({ id }) => id))
	})

	test('cut off at once, on the other, someone who is removed', async () => {
		const { ann, ben, scheme, params, say } = await aChat()
		const removed = await openSocketAt(two.url, ben)
		const staying = await openSocketAt(two.url, ann)
		await say(two, ben, 'Still here.')
		await staying.next('message.new')

		await ann.call(removeMember, {
			params: { ...params, membershipId: ben.membershipId }
		})
		expect(await statusOf(say(two, ben, 'Hello?'))).toBe(403)
		expect(await statusOf(two.as(ben)(listPosts, { params }))).toBe(403)
		expect((await removed.next('access.ended')).schemeId).toBe(scheme.id)
		await removed.settle()
		removed.frames.length = 0

		await ann.call(createPost, { params, body: { title: 'A', body: 'B' } })
		await say(one, ann, 'Ben has gone.')
		await staying.next('message.new')
		await expect
			.poll(() => staying.frames.flatMap(frame => frame.topics ?? []))
			.toContain('posts')
		await removed.settle()
		expect(removed.frames.filter(frame => frame.schemeId)).toEqual([])
	})

	test('close a socket on the other when its sign-in ends', async () => {
		const { accessToken, refreshToken } = await one.as()(signIn, {
			body: await one.cast.person('Ann Reed')
		})
		const socket = await openSocketAt(two.url, { accessToken })
		await one.as({ accessToken })(signOut, { body: { refreshToken } })
		expect(await socket.closed).toBe(SOCKET_CLOSE.signedOut)
	})

	test('leave one Coordinator when two step down at once, one on each', async () => {
		const { ann, ben, params } = await aChat()
		const [{ id }] = await rows(
			'select id from memberships where "userId" = $1',
			ann.id
		)
		const seats = [
			{ server: one, who: ann, membershipId: id },
			{ server: two, who: ben, membershipId: ben.membershipId }
		]
		const give = ({ server, who }, { membershipId }, role) =>
			server.as(who)(updateMember, {
				params: { ...params, membershipId },
				body: { role }
			})
		let left = 0
		for (let round = 0; round < 10; round++) {
			await give(seats[left], seats[1 - left], 'coordinator')
			const statuses = await Promise.all(
				seats.map(seat => statusOf(give(seat, seat, 'member')))
			)
			expect(statuses.toSorted()).toEqual([200, 409])
			left = statuses.indexOf(409)
		}
	})

	test('serve a file that the other took', async () => {
		const { ann, scheme } = await aChat()
		const bytes = Buffer.from('The rota for March.')
		const { id } = await uploadAs(ann, scheme.id, { name: 'a.txt', bytes })
		const { url } = await ann.call(getAttachmentLink, {
			params: { attachmentId: id }
		})
		const { pathname, search } = new URL(url)
		const file = await fetch(two.url + pathname + search)
		expect(await file.text()).toBe(String(bytes))
	})

	test('run each job once', async () => {
		const { ann, scheme } = await aChat()
		const lists = [one, two].map((server, at) => ({
			server,
			emails: times(40, n => `guest-${at}-${n}@example.com`)
		}))
		await Promise.all(
			lists.map(({ server, emails }) =>
				server.as(ann)(inviteInBulk, {
					params: scheme.params,
					body: {
						items: emails.map(email => ({ email, role: 'member' }))
					}
				})
			)
		)
		const unfinished = `select from pgboss.job where name = 'invite-mail' and state <> 'completed'`
		await expect.poll(() => rows(unfinished)).toEqual([])
		expect(
			smtp.received
				.map(email => email.to)
				.filter(to => to.startsWith('guest-'))
				.sort()
		).toEqual(lists.flatMap(list => list.emails).sort())
	})

	test('share one allowance of wrong passwords', async () => {
		const statuses = await Promise.all(
			times(16, n => guess(n % 2 ? one : two, 'shared@example.com'))
		)
		expect(statuses.toSorted()).toEqual([
			...times(10, () => 401),
			...times(6, () => 429)
		])
	})

	test('believe a forwarded address only from their proxy, and only its own entry', async () => {
		const email = 'proxy@example.com'
		for (let n = 0; n < 10; n++)
			expect(await guess(two, email, `198.51.100.${n}`)).toBe(401)
		expect(await guess(two, email, '198.51.100.99')).toBe(429)

		for (let n = 0; n < 10; n++)
			expect(
				await guess(one, email, `198.51.100.${n}, 203.0.113.1`)
			).toBe(401)
		expect(await guess(one, email, '203.0.113.1')).toBe(429)
		expect(await guess(one, email, '203.0.113.2')).toBe(401)
	})

	test('make clients catch up after losing the database, and carry on', async () => {
		const { ann, ben, params, say } = await aChat()
		const { createdAt: since } = await say(one, ann, 'Before.')
		const sockets = await Promise.all(
			[one, two].map(server => openSocketAt(server.url, ben))
		)
		const others = `from pg_stat_activity where datname = current_database() and pid <> pg_backend_pid()`
		await rows(`select pg_terminate_backend(pid, 5000) ${others}`)
		for (const socket of sockets)
			expect(await socket.closed).toBe(SOCKET_CLOSE.catchUp)

		await expect
			.poll(() => statusOf(say(one, ann, 'Meanwhile.', 'gap')))
			.toBe(200)
		// Each asks once more for a catch-up as it rejoins, so this may take a few tries.
		await expect
			.poll(async () => {
				const socket = await openSocketAt(two.url, ben)
				await say(one, ann, 'After.')
				return Promise.race([socket.next('message.new'), socket.closed])
			})
			.toMatchObject({ message: { text: 'After.' } })
		const missed = await two.as(ben)(listMessages, {
			params,
			query: { since }
		})
		expect(missed.items[0].text).toBe('Meanwhile.')
	})

	test('make clients catch up when the other dies, perhaps with frames unsent', async () => {
		const { ann, ben, say } = await aChat()
		const socket = await openSocketAt(two.url, ben)
		await one.process.stop('SIGKILL')
		expect(await socket.closed).toBe(SOCKET_CLOSE.catchUp)
		expect(await statusOf(say(two, ann, 'Carrying on.'))).toBe(200)
	})

	test('each clear their own disk of uploads that a crash cut short', async () => {
		await one.process.stop('SIGKILL')
		const folder = join(one.settings.DATA_DIR, 'incoming')
		await mkdir(folder, { recursive: true })
		for (const name of ['old', 'new'])
			await writeFile(join(folder, name), 'A')
		await utimes(join(folder, 'old'), 0, 0)
		await one.start()
		await expect.poll(() => readdir(folder)).toEqual(['new'])
	})
})
