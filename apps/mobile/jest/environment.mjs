import NativeEnvironment from 'jest-expo/src/preset/nativeEnvironment.js'
import { subscribe, unsubscribe } from 'node:diagnostics_channel'
import { setDefaultCACertificates } from 'node:tls'

const CONNECTED = 'undici:client:connected'

/** Lends tests what lies outside the phone: Node's network and a real server. */
export default class PhoneEnvironment extends NativeEnvironment {
	#starting
	#finished = false
	#timers = new Set()
	#connections = new Set()
	#noteConnection = ({ socket }) => this.#connections.add(socket)

	constructor(...given) {
		super(...given)
		this.global.outside = {
			fetch,
			WebSocket,
			webTypes: {
				AbortController,
				Blob,
				File,
				FormData,
				Headers,
				Request,
				Response
			},
			server: () => (this.#starting ??= this.#startServer()),
			startRelay: async () =>
				(await import('../../server/test/gorush.ts')).startGorush()
		}
		for (const name of ['setTimeout', 'setInterval']) this.#noteTimers(name)
		subscribe(CONNECTED, this.#noteConnection)
	}

	async #startServer() {
		const { startTestServer } =
			await import('../../../e2e/support/test-server.ts')
		const server = await startTestServer({})
		setDefaultCACertificates([server.certificate])
		return server
	}

	// Caches keep timers running, which would outlive the test file.
	#noteTimers(name) {
		const start = this.global[name]
		this.global[name] = (...args) => {
			const timer = start(...args)
			if (this.#finished) clearTimeout(timer)
			else this.#timers.add(timer)
			return timer
		}
	}

	handleTestEvent({ name }) {
		if (name !== 'run_finish') return
		this.#finished = true
		for (const timer of this.#timers) clearTimeout(timer)
	}

	async teardown() {
		unsubscribe(CONNECTED, this.#noteConnection)
		// The server would wait a minute for a connection that was never used.
		for (const socket of this.#connections) socket.destroy()
		await (await this.#starting)?.close()
		await super.teardown()
	}
}
