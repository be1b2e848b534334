import { createInvite } from '@crime-watch/contract/invites'
import {
	answerJoinRequests,
	askToJoin,
	getJoinLink,
	getMyJoinRequest,
	listJoinRequests,
	listMyJoinRequests,
	previewJoinLink,
	printPoster,
	printSlips,
	replaceJoinLink,
	setJoinLink,
	withdrawJoinRequest
} from '@crime-watch/contract/joining'

import { type Cast, newPerson } from '#test/cast'
import { example } from '#test/example'
import type { TestServer } from '#test/server'

export async function switchOn(t: TestServer, { params, coordinator }: Cast) {
	const { url } = await t.call(coordinator, setJoinLink, {
		params,
		body: { enabled: true }
	})
	return { params: { token: url?.split('/').at(-1) ?? '' } }
}

async function asking(t: TestServer, cast: Cast) {
	return {
		...(await switchOn(t, cast)),
		as: await newPerson(t),
		body: { premises: 'The Wool Loft' }
	}
}

export const examples = [
	example(getJoinLink),
	example(setJoinLink, (_, { params }) => ({
		params,
		body: { enabled: true }
	})),
	example(replaceJoinLink),
	example(printPoster, async (t, cast) => {
		await switchOn(t, cast)
		return { params: cast.params }
	}),
	example(printSlips, async (t, { params, coordinator }) => {
		const { id } = await t.call(coordinator, createInvite, {
			params,
			body: { email: 'sam@example.com', role: 'member' }
		})
		return { params, body: { ids: [id] } }
	}),
	example(previewJoinLink, switchOn),
	example(getMyJoinRequest, switchOn),
	example(askToJoin, asking),
	example(listMyJoinRequests),
	example(withdrawJoinRequest, async (t, cast) => {
		const { as, ...input } = await asking(t, cast)
		await t.call(as, askToJoin, input)
		const { items } = await t.call(as, listMyJoinRequests)
		return { as, params: { requestId: items[0]?.id ?? '' } }
	}),
	example(listJoinRequests),
	example(answerJoinRequests, async (t, cast) => {
		const { as, ...input } = await asking(t, cast)
		await t.call(as, askToJoin, input)
		const { params, coordinator } = cast
		const { items } = await t.call(coordinator, listJoinRequests, {
			params
		})
		return {
			params,
			body: {
				ids: items.map(item => item.id),
				answer: 'approve' as const
			}
		}
	})
]
