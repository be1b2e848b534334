import { on } from '#access/events'
import type { Feature } from '#access/feature'

import { messageEndpoints } from './messages.ts'
import { ownThreads, unreadMessages } from './queries.ts'
import { unseat } from './seating.ts'
import { send } from './send.ts'
import { threadEndpoints } from './threads.ts'

export { unreadThreads } from './queries.ts'

export const feature: Feature = {
	endpoints: [...threadEndpoints, ...messageEndpoints, send],
	attachments: [
		{
			itemType: 'message',
			exported: true,
			visible: (db, scope, messageId) =>
				ownThreads(db, scope)
					.innerJoin('messages', 'messages.threadId', 'threads.id')
					.select('messages.id')
					.where('messages.id', '=', messageId)
					.whereRef('messages.createdAt', '>', 'seats.seesAfter')
		}
	],
	counts: [{ tile: 'chat', waiting: unreadMessages }],
	reactions: [
		on('membershipEnded', (change, { membership: { userId, schemeId } }) =>
			unseat(change, userId, { schemeId })
		),
		on('accountReclaimed', async (change, { userId }) => {
			await unseat(change, userId)
			await change.trx
				.updateTable('messages')
				.set({ disowned: true })
				.where('senderId', '=', userId)
				.execute()
		}),
		// Their memberships have ended by now, and their files go with their uploads.
		on('userErased', (change, { userId }) =>
			change.trx
				.deleteFrom('messages')
				.where('senderId', '=', userId)
				.execute()
		)
	],
	exportUser: async (db, userId) => ({
		chats: await db
			.selectFrom('seats')
			.innerJoin('threads', 'threads.id', 'threadId')
			.select(['threadId', 'schemeId', 'kind', 'readAt'])
			.where('userId', '=', userId)
			.execute(),
		messages: await db
			.selectFrom('messages')
			.select(['id', 'threadId', 'text', 'attachmentId', 'createdAt'])
			.where('senderId', '=', userId)
			.where('disowned', '=', false)
			.orderBy('createdAt')
			.execute()
	})
}
