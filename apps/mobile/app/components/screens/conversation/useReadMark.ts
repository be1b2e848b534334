import { useIsFocused } from '@react-navigation/native'
import { useEffect } from 'react'

import {
	type Message,
	type ThreadDetail,
	readThread
} from '@crime-watch/contract/chat'

import { useMe } from '@/hooks/useMe'
import { useOnline } from '@/hooks/useOnline'
import { callApi } from '@/services/api/call-api.service'
import { refetch } from '@/store/api/refetch.actions'
import { store } from '@/store/store'

/** Marks the thread as read up to the latest message from someone else that is on screen. */
export function useReadMark(
	thread: ThreadDetail | undefined,
	newestFirst: Message[]
): void {
	const me = useMe()
	const online = useOnline()
	const focused = useIsFocused()
	const upTo = newestFirst.find(
		message => message.senderId !== me.id
	)?.createdAt
	const seat = thread?.seats.find(({ person }) => person.id === me.id)
	const due = online && focused && upTo && seat && seat.readUpTo < upTo
	const { schemeId, id: threadId } = thread ?? {}

	useEffect(() => {
		if (!due || !schemeId || !threadId) return
		// A mark that fails leaves the messages unread, to be marked next time.
		callApi(readThread, {
			params: { schemeId, threadId },
			body: { upTo }
		}).then(
			() => store.dispatch(refetch(['threads'], schemeId)),
			() => {}
		)
	}, [due, schemeId, threadId, upTo])
}
