import {
	type Message,
	type ThreadDetail,
	getThread,
	message as messageSchema
} from '@crime-watch/contract/chat'

import { outboxEvents } from '@/services/outbox/sender.service'
import { type FrameOf, onFrame } from '@/services/socket/frames.service'
import { api } from '@/store/api/api'
import { readTarget } from '@/store/api/read-target'
import { refetch } from '@/store/api/refetch.actions'
import { store } from '@/store/store'

import { receiveMessage } from './transcripts.service'

const { dispatch } = store

function noteMessage(schemeId: string, message: Message): Promise<void> {
	dispatch(refetch(['threads'], schemeId))
	return receiveMessage(schemeId, message)
}

async function noteRead({
	schemeId,
	threadId,
	userId,
	readUpTo,
	readAt
}: FrameOf<'message.read'>): Promise<void> {
	if (userId === store.getState().session.user?.id)
		dispatch(refetch(['threads'], schemeId))
	const target = readTarget('read', getThread, {
		params: { schemeId, threadId }
	})
	await dispatch(api.util.getRunningQueryThunk('read', target))
	dispatch(
		api.util.updateQueryData('read', target, thread => {
			const seat = (thread as ThreadDetail | null)?.seats.find(
				({ person }) => person.id === userId
			)
			if (seat && seat.readUpTo < readUpTo)
				Object.assign(seat, { readUpTo, readAt })
		})
	)
}

/** Keeps cached chats current, until the returned function is called. */
export function followChat(): () => void {
	const stops = [
		onFrame('message.new', frame =>
			noteMessage(frame.schemeId, frame.message)
		),
		onFrame('message.read', noteRead),
		onFrame('thread.new', frame =>
			dispatch(refetch(['threads'], frame.schemeId))
		),
		// One's own message must show even where sockets are blocked.
		outboxEvents.sent.listen(({ item, reply }) => {
			const { data: sent } = messageSchema.safeParse(reply)
			return sent && noteMessage(item.schemeId, sent)
		})
	]
	return () => stops.forEach(stop => stop())
}
