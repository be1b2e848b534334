import { z } from 'zod'

import { attachment } from './attachments.ts'
import {
	clientId,
	flag,
	id,
	instant,
	instantInput,
	line,
	prose
} from './fields.ts'
import { pageOf, pageQuery } from './paging.ts'
import { person } from './people.ts'
import { route } from './route.ts'

import type {} from './socket.ts'

export const CHAT_LIMITS = {
	text: 4000,
	title: 80,
	groupSize: 1000,
	/** How much of the latest message a list of threads carries. */
	preview: 140,
	/** How many of its people a list of threads names. */
	named: 4,
	/** A thread's unread count looks no further back than this. */
	counted: 1000
} as const

export const GROUP_TOO_LARGE = `A group can hold up to ${CHAT_LIMITS.groupSize.toLocaleString('en-GB')} people. Use the noticeboard to reach more.`

/** The params that name a thread. */
export type ThreadParams = { schemeId: string; threadId: string }

const threadKind = z.enum(['direct', 'group'])

const threadBase = z.object({
	id,
	schemeId: id,
	kind: threadKind,
	title: z.string().nullable(),
	/** Everyone in it now, the viewer included. */
	memberIds: z.array(id),
	/** The first few, to name it by. A direct thread keeps both, even if one has gone. */
	people: z.array(person),
	/** When it was started, until there is a message. */
	lastMessageAt: instant
})

export const thread = threadBase.extend({
	lastMessage: z
		.object({
			senderId: id,
			senderName: z.string(),
			text: z.string().nullable(),
			fileName: z.string().nullable()
		})
		.nullable(),
	unread: z.number()
})
export type Thread = z.infer<typeof thread>

/** Someone in a thread, and how far they have read. */
const seat = z.object({
	person,
	/** They are shown only the messages after this. */
	seesAfter: instant,
	readUpTo: instant,
	readAt: instant.nullable()
})
export type Seat = z.infer<typeof seat>

const threadDetail = threadBase.extend({ seats: z.array(seat) })
export type ThreadDetail = z.infer<typeof threadDetail>

export const message = z.object({
	id,
	threadId: id,
	senderId: id,
	sender: person,
	text: z.string().nullable(),
	attachmentId: id.nullable(),
	attachment: attachment.nullable(),
	/** Only on the sender’s own copy. */
	clientId: clientId.nullable(),
	/** Counts up by one in each thread, so that a missed message shows as a gap. */
	position: z.number(),
	/** Rises strictly within a thread, in the order of commits. */
	createdAt: instant,
	/** Who has read it, each with when they last read in the thread. */
	readBy: z.record(z.string(), instant)
})
export type Message = z.infer<typeof message>

export function hasRead(
	{ person: reader, seesAfter, readUpTo }: Seat,
	{ senderId, createdAt }: Pick<Message, 'senderId' | 'createdAt'>
): boolean {
	return (
		reader.id !== senderId && seesAfter < createdAt && createdAt <= readUpTo
	)
}

declare module './socket.ts' {
	interface Frames {
		'thread.new': { schemeId: string; thread: Thread }
		'message.new': { schemeId: string; message: Message }
		'message.read': {
			schemeId: string
			threadId: string
			userId: string
			readUpTo: string
			readAt: string
		}
	}
}

/** The other people, by user id, or all who have access to the scheme now. */
const chosenPeople = z.object({
	memberIds: z
		.array(id)
		.max(CHAT_LIMITS.groupSize, GROUP_TOO_LARGE)
		.default([]),
	everyone: z.boolean().default(false)
})
export type ChosenPeople = z.infer<typeof chosenPeople>

export const listThreads = route({
	method: 'GET',
	path: '/schemes/:schemeId/threads',
	summary: 'The caller’s chats, the latest first',
	access: 'member',
	// The app refetches `threads` at each message and read mark.
	topics: ['chat', 'threads'],
	query: pageQuery,
	reply: pageOf(thread)
})

export const getThread = route({
	method: 'GET',
	path: '/schemes/:schemeId/threads/:threadId',
	summary: 'One chat, with its people and how far each has read',
	access: 'member',
	topics: ['chat'],
	reply: threadDetail
})

export const createThread = route({
	method: 'POST',
	path: '/schemes/:schemeId/threads',
	summary: 'Start a chat, or find the direct one that a pair already has',
	access: 'member',
	logs: true,
	quiet: true,
	topics: ['chat'],
	body: chosenPeople.extend({
		kind: threadKind,
		title: line(CHAT_LIMITS.title).nullish()
	}),
	reply: thread
})

export const addToThread = route({
	method: 'POST',
	path: '/schemes/:schemeId/threads/:threadId/members',
	summary: 'Add people to a group. They do not see its earlier messages',
	access: 'member',
	logs: true,
	quiet: true,
	topics: ['chat'],
	body: chosenPeople,
	reply: thread
})

export const leaveThread = route({
	method: 'POST',
	path: '/schemes/:schemeId/threads/:threadId/leave',
	summary: 'Leave a group',
	access: 'member',
	logs: true,
	quiet: true,
	topics: ['chat', 'schemes']
})

export const listMessages = route({
	method: 'GET',
	path: '/schemes/:schemeId/threads/:threadId/messages',
	summary:
		'A chat’s messages: newest first, or oldest first from strictly after `since`',
	access: 'member',
	topics: ['chat'],
	query: pageQuery.extend({
		since: instantInput.optional(),
		/** Off, `readBy` is left empty, which keeps a large group's pages small. */
		readBy: flag.default(true)
	}),
	reply: pageOf(message)
})

// These two name no topics: their own frames carry the change, and nobody refetches.
export const sendMessage = route({
	method: 'POST',
	path: '/schemes/:schemeId/threads/:threadId/messages',
	summary: 'Send text, a file or both',
	access: 'member',
	logs: true,
	quiet: true,
	topics: [],
	body: z
		.object({
			text: prose(CHAT_LIMITS.text).nullish(),
			attachmentId: id.nullish(),
			clientId: clientId.optional()
		})
		.refine(({ text, attachmentId }) => Boolean(text || attachmentId), {
			path: ['text'],
			error: 'Write a message or attach a file.'
		}),
	reply: message
})

export const readThread = route({
	method: 'POST',
	path: '/schemes/:schemeId/threads/:threadId/read',
	summary: 'Mark a chat as read, to its end or up to a message’s `createdAt`',
	access: 'member',
	logs: { exempt: 'read mark' },
	quiet: true,
	topics: [],
	body: z.object({ upTo: instantInput.optional() })
})
