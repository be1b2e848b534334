import {
	type Message,
	type ThreadParams,
	listMessages
} from '@crime-watch/contract/chat'
import { PAGE_SIZE, type Page } from '@crime-watch/contract/paging'

import { callApi } from '@/services/api/call-api.service'
import { exclusively } from '@/services/storage/exclusive.service'
import { api } from '@/store/api/api'
import { type ReadTarget, readTarget } from '@/store/api/read-target'
import { refetchReads } from '@/store/api/refetch.actions'
import { toSaved } from '@/store/saved/saved-rules'
import { replySaved } from '@/store/saved/saved.slice'
import { store } from '@/store/store'

// A transcript is a thread's cached list of messages, newest first. It never
// has a gap, so its newest message is always the place to catch up from.

/** Read state comes from the thread's seats instead. */
export const TRANSCRIPT_QUERY = { readBy: false }

const THE_BEGINNING = new Date(0).toISOString()
const SAVED_MESSAGES = 100
const ADDRESS = /^\/schemes\/([^/]+)\/threads\/([^/]+)\/messages\?/
const { dispatch } = store

function targetOf(params: ThreadParams): ReadTarget {
	return readTarget('list', listMessages, { params, query: TRANSCRIPT_QUERY })
}

function livePages(target: ReadTarget): Page<Message>[] | undefined {
	const { data } = api.endpoints.list.select(target)(store.getState())
	return data?.pages.length ? (data.pages as Page<Message>[]) : undefined
}

function heldPages(target: ReadTarget): Page<Message>[] | undefined {
	const saved = store.getState().saved.replies[target.key]
	return livePages(target) ?? (saved?.data as Page<Message>[] | undefined)
}

function newestOf(pages: Page<Message>[]): Message | undefined {
	return pages[0]?.items[0]
}

/** Waits out any fetch, whose reply would overwrite a change made meanwhile. */
async function settled(target: ReadTarget): Promise<void> {
	const running = dispatch(api.util.getRunningQueryThunk('list', target))
	if (running) await running.then(() => settled(target))
}

/** Adds the next messages, oldest first, to the screen's copy and the saved one. */
function extend(target: ReadTarget, next: Message[]): void {
	const pages = heldPages(target)
	if (!pages) return
	const held = newestOf(pages)?.position ?? 0
	const fresh = next.filter(({ position }) => position > held).reverse()
	if (fresh.length === 0) return
	if (livePages(target))
		dispatch(
			api.util.updateQueryData('list', target, draft => {
				draft.pages[0]?.items.unshift(...fresh)
			})
		)
	const items = [...fresh, ...pages.flatMap(page => page.items)].slice(
		0,
		SAVED_MESSAGES
	)
	const saved = store.getState().saved.replies[target.key]
	const reply =
		saved && toSaved(target, [{ items, next: null }], saved.savedAt)
	if (reply) dispatch(replySaved(reply))
}

async function fetchMissed(params: ThreadParams): Promise<void> {
	const target = targetOf(params)
	for (;;) {
		const pages = livePages(target)
		if (!pages) return
		const since = newestOf(pages)?.createdAt ?? THE_BEGINNING
		const { items, next } = await callApi(listMessages, {
			params,
			query: { ...TRANSCRIPT_QUERY, since, limit: PAGE_SIZE.most }
		})
		await settled(target)
		extend(target, items)
		if (!next) return
	}
}

function inTurn(
	params: ThreadParams,
	work: (target: ReadTarget) => unknown
): Promise<void> {
	const target = targetOf(params)
	return exclusively(target.key, async () => {
		try {
			await settled(target)
			await work(target)
		} catch {
			// An ordinary fetch shows the failure, and is tried again as any other is.
			dispatch(refetchReads([target]))
		}
	})
}

/** Takes in a message that has come live. If any before it were missed, fetches them all. */
export function receiveMessage(
	schemeId: string,
	message: Message
): Promise<void> {
	const params = { schemeId, threadId: message.threadId }
	return inTurn(params, target => {
		const pages = heldPages(target)
		if (!pages) return
		return message.position <= (newestOf(pages)?.position ?? 0) + 1
			? extend(target, [message])
			: fetchMissed(params)
	})
}

/** Starts fetching what each loaded transcript has missed, and gives those reads. */
export function catchUpTranscripts(): ReadTarget[] {
	const state = store.getState()
	return api.util.selectCachedArgsForQuery(state, 'list').filter(target => {
		const [, schemeId, threadId] = ADDRESS.exec(target.url) ?? []
		const { isError } = api.endpoints.list.select(target)(state)
		if (!schemeId || !threadId || isError || !livePages(target))
			return false
		void inTurn({ schemeId, threadId }, () =>
			fetchMissed({ schemeId, threadId })
		)
		return true
	})
}
