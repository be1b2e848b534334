import { type PayloadAction, createSlice } from '@reduxjs/toolkit'

import { isBarred } from '@/store/api/read-target'
import { sessionEnded } from '@/store/session/session.slice'

import { type SavedReply, overflow } from './saved-rules'

/** Raise this when a reply's shape changes: older copies are then dropped. */
export const SAVED_VERSION = 1

/** What is kept, encrypted, for reading without a connection. */
export interface SavedState {
	replies: Record<string, SavedReply>
	chosenSchemeId: string | null
	/** Schemes that have been wiped and have not let the person back in. */
	lost: string[]
	wipes: number
	/** When the clock was last looked at, to notice it being wound back. */
	clockAt: number
}

const initialState: SavedState = {
	replies: {},
	chosenSchemeId: null,
	lost: [],
	wipes: 0,
	clockAt: 0
}

function without(
	replies: SavedState['replies'],
	keys: string[]
): SavedState['replies'] {
	if (!keys.some(key => key in replies)) return replies
	return Object.fromEntries(
		Object.entries(replies).filter(([key]) => !keys.includes(key))
	)
}

export const savedSlice = createSlice({
	name: 'saved',
	initialState,
	reducers: {
		replySaved(state, { payload }: PayloadAction<SavedReply>) {
			if (isBarred(payload.target, state.lost)) return
			state.replies[payload.target.key] = payload
			state.clockAt = Math.max(state.clockAt, payload.savedAt)
			state.replies = without(
				state.replies,
				overflow(Object.values(state.replies))
			)
		},
		repliesDropped(state, { payload }: PayloadAction<string[]>) {
			state.replies = without(state.replies, payload)
		},
		schemeChosen(state, { payload }: PayloadAction<string>) {
			state.chosenSchemeId = payload
		},
		schemeLost(state, { payload }: PayloadAction<string>) {
			state.lost.push(payload)
			state.wipes += 1
		},
		schemeRegained(state, { payload }: PayloadAction<string>) {
			state.lost = state.lost.filter(id => id !== payload)
		},
		clockRead(state, { payload }: PayloadAction<number>) {
			state.clockAt = payload
		}
	},
	extraReducers: builder => builder.addCase(sessionEnded, () => initialState)
})

export const {
	replySaved,
	repliesDropped,
	schemeChosen,
	schemeLost,
	schemeRegained,
	clockRead
} = savedSlice.actions
