import type { ClientFrame, ServerFrame } from '@crime-watch/contract/socket'

import type { Dial, LineListener } from './socket.types'

export interface ScriptedSocket {
	dial: Dial
	/** Every frame that the app has sent. */
	sent: ClientFrame[]
	emit(frame: ServerFrame): void
	hangUp(code: number): void
	/** `silent` is a dead line that nobody has closed. */
	behave(manner: 'answering' | 'refusing' | 'silent'): void
}

const ABNORMAL_CLOSE = 1006

/** An in-memory stand-in for the server's socket, which emits what it is told. */
export function createScriptedSocket(): ScriptedSocket {
	const sent: ClientFrame[] = []
	let caller: LineListener | null = null
	let manner: Parameters<ScriptedSocket['behave']>[0] = 'answering'

	function hangUp(code: number): void {
		const listener = caller
		caller = null
		listener?.closed(code)
	}

	const dial: Dial = listener => {
		caller = listener
		void Promise.resolve().then(() => {
			if (manner === 'refusing') hangUp(ABNORMAL_CLOSE)
			else if (manner === 'answering') caller?.opened()
		})
		return {
			send(frame) {
				sent.push(frame)
				if (manner === 'answering')
					caller?.frame({
						type: frame.type === 'auth' ? 'ready' : 'pong'
					})
			},
			close() {
				if (caller === listener) caller = null
			}
		}
	}

	return {
		dial,
		sent,
		hangUp,
		emit: frame => caller?.frame(frame),
		behave(next) {
			manner = next
		}
	}
}
