import {
	answerHandoverOffer,
	answerHandoverRequest,
	cancelHandover,
	listHandoverRequests,
	listHandovers,
	startHandover
} from '@crime-watch/contract/handovers'

import { type Cast, newPerson } from '#test/cast'
import { example } from '#test/example'
import { plan, requestIn } from '#test/organisations'
import type { TestServer } from '#test/server'

async function offer(t: TestServer, cast: Cast) {
	const as = await newPerson(t)
	const { id } = await t.call(
		cast.authority,
		startHandover,
		plan(t, as, [cast])
	)
	return { as, params: { handoverId: id }, body: { accept: true } }
}

export const examples = [
	example(listHandovers),
	example(listHandoverRequests),
	example(startHandover, (t, cast) => plan(t, cast.member, [cast])),
	example(answerHandoverOffer, offer),
	example(cancelHandover, async (t, cast) => ({
		as: cast.authority,
		params: (await offer(t, cast)).params
	})),
	example(answerHandoverRequest, async (t, cast) => {
		const { as, ...input } = await offer(t, cast)
		await t.call(as, answerHandoverOffer, input)
		return {
			params: {
				...cast.params,
				requestId: (await requestIn(t, cast))?.id ?? ''
			},
			body: { approve: true }
		}
	})
]
