import {
	type ThreadParams,
	createThread,
	listMessages,
	sendMessage
} from '@crime-watch/contract/chat'

import type { TestPerson } from './cast.ts'
import type { TestServer } from './server.ts'

/** Starts a thread, and gives the params of its routes. */
export async function startChat(
	t: TestServer,
	schemeId: string,
	kind: 'direct' | 'group',
	starter: TestPerson,
	...others: TestPerson[]
): Promise<ThreadParams> {
	const { id } = await t.call(starter, createThread, {
		params: { schemeId },
		body: { kind, memberIds: others.map(person => person.id) }
	})
	return { schemeId, threadId: id }
}

export function say(
	t: TestServer,
	who: TestPerson,
	params: ThreadParams,
	text: string
) {
	return t.call(who, sendMessage, { params, body: { text } })
}

/** What someone can read of a thread, oldest first. */
export async function transcript(
	t: TestServer,
	who: TestPerson,
	params: ThreadParams
) {
	const { items } = await t.call(who, listMessages, { params })
	return items.map(message => message.text).reverse()
}
