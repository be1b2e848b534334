import { getMe } from '@crime-watch/contract/auth'
import type { User } from '@crime-watch/contract/people'

import type { Failure } from '@/services/api/api-error'
import { serverAnswered } from '@/services/api/http.service'
import { followChat } from '@/services/chat/follow-chat.service'
import { catchUpTranscripts } from '@/services/chat/transcripts.service'
import { followGallery } from '@/services/gallery/follow-gallery.service'
import { frameArrived, onFrame } from '@/services/socket/frames.service'
import { keepSocketOpen } from '@/services/socket/live-socket.service'
import type { Dial } from '@/services/socket/socket.types'
import { api } from '@/store/api/api'
import { MY_SCHEMES, readTarget } from '@/store/api/read-target'
import {
	refetch,
	refetchEverything,
	refetchMySchemes,
	refetchReads
} from '@/store/api/refetch.actions'
import { connectionChanged } from '@/store/connection/connection.slice'
import { wipeScheme } from '@/store/saved/forget.actions'
import { store } from '@/store/store'

import { sendOwedSignOuts } from './owed-sign-outs.service'
import { sessionEvents } from './session-events.service'
import { rememberUser } from './session.service'
import { currentToken, renewToken } from './tokens.service'

const ME = readTarget('read', getMe)
const { dispatch } = store

function noteServer(server: boolean): void {
	dispatch(connectionChanged({ server }))
}

function catchUp(): void {
	noteServer(true)
	dispatch(refetchEverything(catchUpTranscripts()))
	void sendOwedSignOuts()
	void sessionEvents.reconnected.send()
}

/** A request can be lost while the socket stays up, so each beat checks. */
function catchUpIfBehind(): void {
	const { api: reads, connection } = store.getState()
	const lostRead = Object.values(reads.queries).some(
		entry => (entry?.error as Failure | undefined)?.status === 0
	)
	if (lostRead || !connection.server) catchUp()
}

function followMe(): () => void {
	const selectMe = api.endpoints.read.select(ME)
	let last = selectMe(store.getState()).data
	return store.subscribe(() => {
		const me = selectMe(store.getState()).data
		if (!me || me === last) return
		last = me
		void rememberUser(me as User)
	})
}

/** Keeps the account and My schemes loaded, and acts on the server's frames. */
export function followAccount(): () => void {
	const reads = [ME, MY_SCHEMES].map(target =>
		dispatch(api.endpoints.read.initiate(target))
	)
	const stops = [
		...reads.map(read => () => read.unsubscribe()),
		followMe(),
		followChat(),
		followGallery(),
		serverAnswered.listen(noteServer),
		onFrame('changed', frame =>
			dispatch(refetch(frame.topics, frame.schemeId))
		),
		onFrame('badge.update', () => dispatch(refetchReads([MY_SCHEMES]))),
		onFrame('access.ended', frame => dispatch(wipeScheme(frame.schemeId))),
		onFrame('pong', catchUpIfBehind)
	]
	return () => {
		for (const stop of stops) stop()
		noteServer(true)
	}
}

export function connectSocket(dial: Dial): () => void {
	return keepSocketOpen({
		dial,
		currentToken,
		renewToken,
		onFrame: frame => void frameArrived.send(frame),
		onConnected: catchUp,
		// Tells a server that is down from a network that only blocks sockets,
		// and finds out at once if the sign-in has been ended.
		onDropped: () => void dispatch(refetchMySchemes())
	})
}
