import type { FastifyRequest } from 'fastify'

import {
	type Message,
	type ThreadParams,
	sendMessage
} from '@crime-watch/contract/chat'
import { shift } from '@crime-watch/contract/london'
import type { Body } from '@crime-watch/contract/route'

import type { Bearer } from '#access/access-tokens'
import { lapseCutoff } from '#access/caller'
import type { Server } from '#access/feature'
import { type Endpoint, answers, bearerOf } from '#access/http/endpoint'
import { assertStorable } from '#access/http/validation'
import { newId } from '#access/ids'
import { found } from '#access/refusal'
import type { Scope } from '#access/standing'
import { inBatches } from '#platform/batches'
import type { Db } from '#platform/database/tables'

import { present } from './messages.ts'
import { type MessageRow, loadOwn, messageRows, ownThreads } from './queries.ts'
import { type Draft, storeMessages } from './store.ts'

type Store = (draft: Draft) => Promise<Message | undefined>

const IN_USE_MINUTES = 5

const stores = new WeakMap<Server, Store>()

/** Most of a send's cost is its transaction, so messages that come together share one. */
async function store(server: Server, draft: Draft): ReturnType<Store> {
	// A file can be refused, and that must undo nobody else's message.
	if (draft.attachmentId) return (await storeMessages(server, [draft]))[0]
	const shared =
		stores.get(server) ??
		inBatches(
			(drafts: Draft[]) => storeMessages(server, drafts),
			({ threadId }) => threadId
		)
	stores.set(server, shared)
	return await shared(draft)
}

/** A draft that was not stored is either a resend or not the sender's to send. */
async function firstCopyOf(
	db: Db,
	scope: Scope,
	draft: Draft
): Promise<MessageRow> {
	const { seesAfter } = await loadOwn(
		ownThreads(db, scope).select('seesAfter'),
		draft.threadId
	)
	const first = await messageRows(db, scope.now)
		.where('senderId', '=', draft.senderId)
		.where('clientId', '=', draft.clientId)
		.where('threadId', '=', draft.threadId)
		.where('createdAt', '>', seesAfter)
		.executeTakeFirst()
	return found(first, 'message')
}

function draftOf(
	{ userId, sessionId }: Bearer,
	{ schemeId, threadId }: ThreadParams,
	body: Body<typeof sendMessage>,
	seenSince: string
): Draft {
	return {
		id: newId(),
		schemeId,
		threadId,
		senderId: userId,
		clientId: body.clientId ?? null,
		text: body.text || null,
		attachmentId: body.attachmentId ?? null,
		sessionId,
		seenSince
	}
}

const sendChecked = answers(sendMessage, async call => {
	const { server, db, now, scope, caller, params, body } = call
	const draft = draftOf(caller, params, body, lapseCutoff(now))
	return present(
		call,
		(await store(server, draft)) ?? (await firstCopyOf(db, scope, draft))
	)
})

/** Text from someone who is using the app now, or undefined for any other request. */
function usualDraft(
	server: Server,
	request: FastifyRequest
): Draft | undefined {
	const { data: body } = sendMessage.body.safeParse(request.body)
	if (!body || body.attachmentId) return undefined
	assertStorable(request.params)
	assertStorable(body)
	const seenSince = shift(server.clock.now(), { minutes: -IN_USE_MINUTES })
	return draftOf(
		bearerOf(server, request),
		request.params as ThreadParams,
		body,
		seenSince
	)
}

/**
 * Storing checks the sign-in and access for itself, so the usual message skips
 * the round trip that checks them first. Whatever is not stored goes the long
 * way, which gives each refusal its reason and records the sign-in as seen.
 */
export const send: Endpoint = {
	route: sendMessage,
	async handle(server, request, reply) {
		const draft = usualDraft(server, request)
		const message = draft && (await store(server, draft))
		return message ?? (await sendChecked.handle(server, request, reply))
	}
}
