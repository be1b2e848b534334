import {
	addToThread,
	createThread,
	getThread,
	leaveThread,
	listMessages,
	listThreads,
	readThread,
	sendMessage
} from '@crime-watch/contract/chat'

import type { Cast } from '#test/cast'
import { startChat } from '#test/chat'
import { example } from '#test/example'
import type { TestServer } from '#test/server'

async function aGroup(t: TestServer, { schemeId, coordinator, member }: Cast) {
	return {
		params: await startChat(t, schemeId, 'group', coordinator, member)
	}
}

export const examples = [
	example(listThreads),
	example(createThread, (_, { params, member }) => ({
		params,
		body: { kind: 'direct' as const, memberIds: [member.id] }
	})),
	example(getThread, aGroup),
	example(addToThread, async (t, cast) => ({
		...(await aGroup(t, cast)),
		body: { memberIds: [cast.authority.id] }
	})),
	example(leaveThread, aGroup),
	example(listMessages, aGroup),
	example(sendMessage, async (t, cast) => ({
		...(await aGroup(t, cast)),
		body: { text: 'Radio check at ten.' }
	})),
	example(readThread, async (t, cast) => ({
		...(await aGroup(t, cast)),
		body: {}
	}))
]
