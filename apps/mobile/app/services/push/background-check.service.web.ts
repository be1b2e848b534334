import { store } from '@/store/store'

import { checkInBackground } from './push.service'

const CHECK_MS = 60_000

/** A hidden tab closes its socket, so it asks instead. */
export function defineBackgroundCheck(): void {
	setInterval(() => {
		if (document.hidden && store.getState().push.permission === 'granted')
			void checkInBackground()
	}, CHECK_MS)
}
