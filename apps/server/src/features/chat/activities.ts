import { activity } from '#access/activity'

const OWN = { private: true } as const

export const STARTED = activity(
	'thread.created',
	'thread',
	'started a chat',
	OWN
)
export const ADDED = activity(
	'thread.members_added',
	'thread',
	'added people to a group chat',
	OWN
)
export const LEFT = activity('thread.left', 'thread', 'left a group chat', OWN)
export const SENT = activity(
	'message.sent',
	'message',
	'sent a chat message',
	OWN
)
