import { expect, test } from 'vitest'

import { getMe, signOut } from '@crime-watch/contract/auth'
import { listInvites } from '@crime-watch/contract/invite-follow-up'
import { listMembers } from '@crime-watch/contract/members'

import { castOf } from '#test/cast'
import { startTestServer } from '#test/server'

const t = await startTestServer()

test('requests that come together are each judged as their own caller', async () => {
	const { params, coordinator, member, authority } = await castOf(t)
	const other = await castOf(t, 'Harbour Pubs')
	await t.call(null, signOut, {
		body: { refreshToken: authority.refreshToken }
	})

	const replies = await Promise.all([
		t.send(coordinator, listInvites, { params }),
		t.send(authority, listMembers, { params }),
		t.send(member, listInvites, { params }),
		t.send(other.coordinator, listMembers, { params }),
		t.send(other.coordinator, listInvites, { params: other.params }),
		t.send(member, listMembers, { params: { schemeId: 'a\0b' } }),
		t.send(member, listMembers, { params }),
		t.send(member, getMe)
	])
	expect(replies.map(reply => reply.status)).toEqual([
		200, 401, 403, 403, 200, 400, 200, 200
	])
	expect(replies.at(-1).body.id).toBe(member.id)
})
