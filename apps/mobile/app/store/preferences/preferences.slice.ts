import { type PayloadAction, createSlice } from '@reduxjs/toolkit'

export type ThemeChoice = 'system' | 'light' | 'dark'

/** Choices that belong to the device. They are not encrypted, and outlive sign-out. */
export interface Preferences {
	theme: ThemeChoice
	/** "Not now" was the answer to Home's offer of notifications. */
	pushPutOff: boolean
}

const initialState: Preferences = {
	theme: 'system',
	pushPutOff: false
}

export const preferencesSlice = createSlice({
	name: 'preferences',
	initialState,
	reducers: {
		preferencesChanged(
			state,
			{ payload }: PayloadAction<Partial<Preferences>>
		) {
			return { ...state, ...payload }
		}
	}
})

export const { preferencesChanged } = preferencesSlice.actions
