import {
	acceptAgreement,
	getAgreement,
	listAcceptances,
	publishAgreement,
	withdrawAgreement
} from '@crime-watch/contract/agreements'

import type { Cast } from '#test/cast'
import { example } from '#test/example'
import type { TestServer } from '#test/server'

const body = { text: 'Keep what you see here within the scheme.' }

async function published(t: TestServer, { params, coordinator }: Cast) {
	await t.call(coordinator, publishAgreement, { params, body })
	return { params }
}

export const examples = [
	example(getAgreement, published),
	example(listAcceptances, published),
	example(publishAgreement, (_, { params }) => ({ params, body })),
	example(withdrawAgreement, published),
	example(acceptAgreement, async (t, cast) => ({
		...(await published(t, cast)),
		as: cast.member,
		body: { version: 1 }
	}))
]
