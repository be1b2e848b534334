import { shift } from '@crime-watch/contract/london'
import {
	castBallot,
	createVote,
	getVote,
	listVotes
} from '@crime-watch/contract/votes'

import type { Cast } from '#test/cast'
import { example } from '#test/example'
import type { TestServer } from '#test/server'

/** The fields of a vote that closes in an hour. */
export function radioVote(t: TestServer) {
	return {
		question: 'Which radios should we buy?',
		options: ['Digital', 'Analogue', 'None'],
		closesAt: shift(t.clock.now(), { hours: 1 })
	}
}

async function aVote(t: TestServer, { params, coordinator }: Cast) {
	const body = radioVote(t)
	const { id } = await t.call(coordinator, createVote, { params, body })
	return { params: { ...params, voteId: id } }
}

export const examples = [
	example(listVotes),
	example(createVote, (t, { params }) => ({ params, body: radioVote(t) })),
	example(getVote, aVote),
	example(castBallot, async (t, cast) => ({
		...(await aVote(t, cast)),
		body: { option: 1 }
	}))
]
