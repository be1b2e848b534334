import { type PayloadAction, createSlice } from '@reduxjs/toolkit'

import type { PushPermission, PushWay } from '@/services/push/push.types'

/** Each is null until it is known. */
interface PushState {
	permission: PushPermission | null
	way: PushWay | null
}

const initialState: PushState = { permission: null, way: null }

export const pushSlice = createSlice({
	name: 'push',
	initialState,
	reducers: {
		pushChanged(state, { payload }: PayloadAction<Partial<PushState>>) {
			Object.assign(state, payload)
		}
	}
})

export const { pushChanged } = pushSlice.actions
