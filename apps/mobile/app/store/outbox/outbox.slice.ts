import { type PayloadAction, createSlice } from '@reduxjs/toolkit'

import type { Route } from '@crime-watch/contract/route'

export interface QueuedFile {
	id: string
	name: string
	mime: string
	sizeBytes: number
}

/** A request that waits to be sent. */
export interface Queued<Body = object> {
	clientId: string
	schemeId: string
	route: Pick<Route, 'method' | 'access' | 'topics'>
	/** Items for one address, such as a thread's, go in order. */
	url: string
	body: Body
	files: QueuedFile[]
	/** The attachment id of each file that has gone up already. */
	uploadIds: Record<string, string>
	/** Rises from item to item, whatever the clock does. */
	place: number
	queuedAt: string
	/** Why the server refused it. */
	failure: string | null
	/** Its id on the server, for the moment until the lists show it. */
	sentId?: string
}

interface OutboxState {
	items: Queued[]
	/** The percentage sent of each file that is going up now. */
	uploads: Record<string, number | undefined>
}

const initialState: OutboxState = { items: [], uploads: {} }

/** Mirrors the vault, where each item is stored by itself. */
export const outboxSlice = createSlice({
	name: 'outbox',
	initialState,
	reducers: {
		itemsRead(state, { payload }: PayloadAction<Queued[]>) {
			return { ...state, items: payload }
		},
		itemKept(state, { payload }: PayloadAction<Queued>) {
			const items = state.items
				.filter(item => item.clientId !== payload.clientId)
				.concat(payload as (typeof state.items)[number])
			state.items = items.sort((a, b) => a.place - b.place)
		},
		itemDropped(state, { payload }: PayloadAction<string>) {
			state.items = state.items.filter(item => item.clientId !== payload)
		},
		uploadProgressed(
			state,
			{
				payload
			}: PayloadAction<{ fileId: string; percent: number | null }>
		) {
			state.uploads[payload.fileId] = payload.percent ?? undefined
		}
	}
})

export const { itemsRead, itemKept, itemDropped, uploadProgressed } =
	outboxSlice.actions
