import { type Persistor, persistStore } from 'redux-persist'

import { store } from './store'

let persistor: Persistor | undefined

/** Reads the stored slices and starts saving them. Open the vault first. */
export function restoreStore(): Promise<void> {
	return new Promise(resolve => {
		persistor = persistStore(store, null, resolve)
	})
}

/** Writes now what would otherwise be written in a moment. */
export async function flushStore(): Promise<void> {
	await persistor?.flush()
}
