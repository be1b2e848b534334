import AsyncStorage from '@react-native-async-storage/async-storage'
import {
	type ThunkAction,
	type ThunkDispatch,
	type UnknownAction,
	combineReducers,
	configureStore
} from '@reduxjs/toolkit'
import { KEY_PREFIX, persistReducer } from 'redux-persist'

import { vault } from '@/services/storage/vault.service'

import { api } from './api/api'
import { connectionSlice } from './connection/connection.slice'
import { preferencesSlice } from './preferences/preferences.slice'
import { pushSlice } from './push/push.slice'
import { savedListeners } from './saved/saved.listeners'
import { SAVED_VERSION, savedSlice } from './saved/saved.slice'
import { sessionSlice } from './session/session.slice'

/** The name under which the offline copies lie in the vault. */
export const SAVED_ITEM = KEY_PREFIX + savedSlice.name

const reducer = combineReducers({
	api: api.reducer,
	session: sessionSlice.reducer,
	connection: connectionSlice.reducer,
	push: pushSlice.reducer,
	preferences: persistReducer(
		{ key: preferencesSlice.name, storage: AsyncStorage, timeout: 0 },
		preferencesSlice.reducer
	),
	saved: persistReducer(
		{
			key: savedSlice.name,
			storage: vault,
			timeout: 0,
			throttle: 100,
			version: SAVED_VERSION,
			migrate: async kept =>
				kept?._persist.version === SAVED_VERSION ? kept : undefined
		},
		savedSlice.reducer
	)
})

export type AppState = ReturnType<typeof reducer>
export type AppDispatch = ThunkDispatch<AppState, unknown, UnknownAction>
export type Thunk<Value = void> = ThunkAction<
	Value,
	AppState,
	unknown,
	UnknownAction
>

export const store = configureStore({
	reducer,
	devTools: false,
	// Both checks walk every cached reply at each action.
	middleware: usual =>
		usual({ serializableCheck: false, immutableCheck: false })
			.prepend(savedListeners.middleware)
			.concat(api.middleware)
})
