import type { User } from '@crime-watch/contract/people'

import type { Ending } from '@/store/session/session.slice'
import { createSignal } from '@/utils/signal'

/** Where features join in. Each `listen` may return a promise. */
export const sessionEvents = {
	/** After a sign-in, and at each start with one. The vault is open. */
	signedIn: createSignal<User>(),
	/** The tokens are gone. Only `chosen` also destroys the vault. */
	signedOut: createSignal<Ending>(),
	/** The id of a scheme whose data must now leave the device. */
	schemeWiped: createSignal<string>(),
	/** The socket is back, and events may have been missed. */
	reconnected: createSignal()
}
