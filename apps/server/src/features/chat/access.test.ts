import { expect, test } from 'vitest'

import { publishAgreement } from '@crime-watch/contract/agreements'
import { leaveThread, sendMessage } from '@crime-watch/contract/chat'
import { shift } from '@crime-watch/contract/london'
import { closeScheme } from '@crime-watch/contract/schemes'

import { castOf, editMembership, enrol } from '#test/cast'
import { say, startChat } from '#test/chat'
import { startTestServer } from '#test/server'

const t = await startTestServer()

const change = ({ schemeId, authority }, edit) =>
	editMembership(t, schemeId, authority, edit)

// Sending checks access in its own statement, so each way out is tried against it.
test.each([
	['removal', 403, cast => change(cast, { status: 'removed' })],
	['suspension', 403, cast => change(cast, { status: 'suspended' })],
	[
		'an end date that no job has seen',
		403,
		({ authority }) =>
			t.db
				.updateTable('memberships')
				.set({ endsAt: shift(t.clock.now(), { minutes: -1 }) })
				.where('id', '=', authority.membershipId)
				.execute()
	],
	[
		'new rules',
		403,
		({ coordinator, params }) =>
			t.call(coordinator, publishAgreement, {
				params,
				body: { text: 'Share nothing.' }
			})
	],
	[
		'a demand for two-step',
		403,
		({ schemeId }) =>
			t.db
				.updateTable('schemes')
				.set({ requireTwoStep: true })
				.where('id', '=', schemeId)
				.execute()
	],
	[
		'the scheme’s closure',
		403,
		({ coordinator, params }) =>
			t.call(coordinator, closeScheme, { params, body: {} })
	],
	[
		'leaving the group',
		404,
		({ authority, params }) => t.call(authority, leaveThread, { params })
	]
])('%s stops someone who has just been sending', async (_, status, shutOut) => {
	const cast = await castOf(t)
	const { schemeId, authority, member } = cast
	const params = await startChat(t, schemeId, 'group', authority, member)
	await say(t, authority, params, 'Before')
	await shutOut({ ...cast, params })

	const reply = await t.send(authority, sendMessage, {
		params,
		body: { text: 'After' }
	})
	expect(reply.status).toBe(status)
	expect(
		await t.db
			.selectFrom('messages')
			.select('text')
			.where('threadId', '=', params.threadId)
			.execute()
	).toEqual([{ text: 'Before' }])
})

test('a thread cannot be written to through another scheme of the sender’s', async () => {
	const { schemeId, coordinator, member } = await castOf(t)
	const other = await castOf(t)
	await enrol(t, other.schemeId, member)
	const { threadId } = await startChat(
		t,
		schemeId,
		'direct',
		member,
		coordinator
	)
	await editMembership(t, schemeId, member, { status: 'suspended' })
	const reply = await t.send(member, sendMessage, {
		params: { schemeId: other.schemeId, threadId },
		body: { text: 'By the back door' }
	})
	expect(reply.status).toBe(404)
})
