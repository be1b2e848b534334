import { getMe } from '@crime-watch/contract/auth'
import { PERSONAL_TYPES } from '@crime-watch/contract/notifications'
import type { PushPayload } from '@crime-watch/contract/push'

import { toast } from '@/components/ui/toast'

import { screenFor, whyGone } from '@/navigation/notification-targets'
import { openScreen } from '@/navigation/open-screen'
import { asApiError } from '@/services/api/api-error'
import { callApi } from '@/services/api/call-api.service'
import { sessionEvents } from '@/services/session/session-events.service'
import { unlock } from '@/services/session/session.service'
import { schemeChosen } from '@/store/saved/saved.slice'
import { store } from '@/store/store'

import { gateway } from './gateway.service'

/** Opens each tapped notification's item, until the returned function is called. */
export function followTaps(): () => void {
	/** Waits for the stores to be read, or for someone to sign in. */
	let waiting: PushPayload | null = null
	/** Opened with a stored sign-in that the server has not yet answered for. */
	let unconfirmed: PushPayload | null = null

	async function open(tap: PushPayload): Promise<void> {
		unconfirmed = tap
		unlock()
		if (tap.schemeId && !PERSONAL_TYPES.includes(tap.type))
			store.dispatch(schemeChosen(tap.schemeId))
		openScreen(screenFor(tap))
		try {
			await callApi(getMe)
			const gone = await whyGone(tap)
			if (gone) toast.info(gone)
		} catch (error) {
			// The screen itself reports anything else.
			if (asApiError(error).status === 401) return
		}
		if (unconfirmed === tap) unconfirmed = null
	}

	// Runs as the store changes, so that Unlock is never drawn first.
	function proceed(): void {
		const { status, user } = store.getState().session
		if (!waiting || !user || status === 'setup') return
		const tap = waiting
		waiting = null
		if (tap.userId === user.id) void open(tap)
		else toast.info('That notification was for someone else.')
	}

	const stops = [
		store.subscribe(proceed),
		sessionEvents.signedOut.listen(ending => {
			if (ending === 'lapsed') waiting ??= unconfirmed
			unconfirmed = null
		}),
		gateway.onOpen(tap => {
			waiting = tap
			proceed()
		})
	]
	return () => stops.forEach(stop => stop())
}
