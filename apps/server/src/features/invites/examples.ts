import {
	exportInvites,
	getInvite,
	getInviteProgress,
	listInvites,
	resendInvite,
	resendInvites,
	revokeInvite,
	revokeInvites
} from '@crime-watch/contract/invite-follow-up'
import {
	acceptMyInvite,
	acceptMyInvites,
	declineCode,
	declineMyInvite,
	listMyInvites,
	previewCode
} from '@crime-watch/contract/invite-replies'
import {
	createInvite,
	inviteInBulk,
	inviteToSeveral,
	redeemInvite
} from '@crime-watch/contract/invites'

import { type Cast, newPerson } from '#test/cast'
import { example } from '#test/example'
import type { TestServer } from '#test/server'

async function invited(t: TestServer, { params, coordinator }: Cast) {
	const invitee = await newPerson(t)
	const { id, code } = await t.call(coordinator, createInvite, {
		params,
		body: { email: invitee.email, role: 'member' }
	})
	return { invitee, id, code }
}

async function one(t: TestServer, cast: Cast) {
	return { params: { ...cast.params, inviteId: (await invited(t, cast)).id } }
}

async function many(t: TestServer, cast: Cast) {
	return { params: cast.params, body: { ids: [(await invited(t, cast)).id] } }
}

async function byCode(t: TestServer, cast: Cast) {
	const { invitee, code } = await invited(t, cast)
	return { as: invitee, body: { code } }
}

async function mine(t: TestServer, cast: Cast) {
	const { invitee, id } = await invited(t, cast)
	return { as: invitee, params: { inviteId: id } }
}

export const examples = [
	example(inviteToSeveral, (_, { schemeId }) => ({
		body: {
			email: 'sam@example.com',
			role: 'member' as const,
			schemeIds: [schemeId]
		}
	})),
	example(acceptMyInvites, async (t, cast) => {
		const { invitee, id } = await invited(t, cast)
		return { as: invitee, body: { inviteIds: [id] } }
	}),
	example(createInvite, (_, { params }) => ({
		params,
		body: { email: 'sam@example.com', role: 'member' }
	})),
	example(inviteInBulk, (_, { params }) => ({
		params,
		body: { items: [{ email: 'sam@example.com', role: 'member' }] }
	})),
	example(listInvites),
	example(exportInvites),
	example(getInviteProgress),
	example(getInvite, one),
	example(resendInvite, async (t, cast) => ({
		...(await one(t, cast)),
		body: {}
	})),
	example(revokeInvite, one),
	example(resendInvites, many),
	example(revokeInvites, many),
	example(previewCode, byCode),
	example(declineCode, byCode),
	example(redeemInvite, byCode),
	example(listMyInvites, () => ({})),
	example(acceptMyInvite, mine),
	example(declineMyInvite, mine)
]
