import { type PayloadAction, createSlice } from '@reduxjs/toolkit'

import type { User } from '@crime-watch/contract/people'

import type { QuickLoginState } from '@/services/session/local-auth.service'

export type SessionStatus =
	'starting' | 'signedOut' | 'locked' | 'setup' | 'open'

export type SetupStep = 'verifyEmail' | 'quickLogin'

/** Why a sign-in ended. */
export type Ending = 'chosen' | 'pinLockout' | 'lapsed'

export interface QuickLogin extends QuickLoginState {
	/** The enrolled sensor's name, such as "fingerprint". */
	sensor: string | null
}

interface SessionState {
	status: SessionStatus
	steps: SetupStep[]
	user: User | null
	ending: Ending | null
	quickLogin: QuickLogin
}

const initialState: SessionState = {
	status: 'starting',
	steps: [],
	user: null,
	ending: null,
	quickLogin: {
		hasPin: false,
		triesLeft: 0,
		biometricEnabled: false,
		sensor: null
	}
}

export const sessionSlice = createSlice({
	name: 'session',
	initialState,
	reducers: {
		sessionResumed(state, { payload }: PayloadAction<User>) {
			state.status = 'locked'
			state.user = payload
		},
		sessionBegan(
			state,
			{ payload }: PayloadAction<{ user: User; steps: SetupStep[] }>
		) {
			return { ...state, ...payload, status: 'setup', ending: null }
		},
		sessionEnded(_, { payload }: PayloadAction<Ending | null>) {
			return { ...initialState, status: 'signedOut', ending: payload }
		},
		stepFinished(state, { payload }: PayloadAction<SetupStep>) {
			state.steps = state.steps.filter(step => step !== payload)
			if (state.status === 'setup' && state.steps.length === 0)
				state.status = 'open'
		},
		locked(state) {
			if (state.status === 'open') state.status = 'locked'
		},
		unlocked(state) {
			if (state.status === 'locked') state.status = 'open'
		},
		userChanged(state, { payload }: PayloadAction<User>) {
			if (state.user?.id === payload.id) state.user = payload
		},
		quickLoginRead(state, { payload }: PayloadAction<QuickLogin>) {
			state.quickLogin = payload
		}
	}
})

export const {
	sessionResumed,
	sessionBegan,
	sessionEnded,
	stepFinished,
	locked,
	unlocked,
	userChanged,
	quickLoginRead
} = sessionSlice.actions
