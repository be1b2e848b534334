import { configureStore } from '@reduxjs/toolkit'

import { outboxSlice } from './outbox.slice'

/** Apart from the app's store, so that an upload's progress wakes nothing else. */
export const outboxStore = configureStore({
	reducer: outboxSlice.reducer,
	devTools: false
})
