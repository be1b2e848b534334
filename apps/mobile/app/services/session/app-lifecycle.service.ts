import { AppState } from 'react-native'

import { accessRefused } from '@/services/api/request.service'
import { watchNetwork } from '@/services/device/network.service'
import type { Dial } from '@/services/socket/socket.types'
import { connectionChanged } from '@/store/connection/connection.slice'
import { flushStore } from '@/store/persistence'
import { expireReplies, wipeScheme } from '@/store/saved/forget.actions'
import { store } from '@/store/store'

import { connectSocket, followAccount } from './keep-in-touch.service'
import { sendOwedSignOuts } from './owed-sign-outs.service'
import { sessionEvents } from './session-events.service'
import { rereadQuickLogin, resumeSession } from './session.service'

const EXPIRY_CHECK_MS = 10 * 60_000

/** Runs something for as long as the last call said that it was wanted. */
function whileWanted(start: () => () => void): (wanted: boolean) => void {
	let stop: (() => void) | undefined
	let running = false
	return wanted => {
		if (wanted === running) return
		running = wanted
		if (wanted) stop = start()
		else stop?.()
	}
}

accessRefused.listen(schemeId => store.dispatch(wipeScheme(schemeId)))
sessionEvents.schemeWiped.listen(flushStore)

/** Runs the session, the socket and expiry until the returned function is called. */
export function runSession(dial: Dial): () => void {
	const account = whileWanted(followAccount)
	const socket = whileWanted(() => connectSocket(dial))
	const expire = (): void => store.dispatch(expireReplies())

	function update(): void {
		const { session, connection } = store.getState()
		const inFront = AppState.currentState !== 'background'
		account(session.user !== null)
		socket(session.user !== null && connection.network && inFront)
	}

	const expiry = setInterval(expire, EXPIRY_CHECK_MS)
	const stopUpdating = store.subscribe(update)
	const stopWatching = watchNetwork(network => {
		store.dispatch(connectionChanged({ network }))
		if (network) void sendOwedSignOuts()
	})
	const appState = AppState.addEventListener('change', state => {
		if (state === 'active') {
			expire()
			void rereadQuickLogin()
			void sendOwedSignOuts()
		} else void flushStore()
		update()
	})
	void resumeSession()
	update()

	return () => {
		clearInterval(expiry)
		stopUpdating()
		stopWatching()
		appState.remove()
		account(false)
		socket(false)
	}
}
