import { hardware } from '../hardware'

type Interceptor = (
	request: string,
	send: () => Promise<Response>
) => Promise<Response>

export const network = hardware('network', () => ({
	connected: true,
	/** As on a network that lets requests through but not sockets. */
	blocksSockets: false,
	/** Each request so far, as `GET /me`. */
	requests: [] as string[],
	/** Can delay, lose or replace a reply. */
	intercept: ((_, send) => send()) as Interceptor,
	listeners: new Set<(state: object) => void>(),
	sockets: new Set<WebSocket>()
}))

const report = () => ({
	type: network.connected ? 'wifi' : 'none',
	isConnected: network.connected
})

export function setConnected(connected: boolean) {
	network.connected = connected
	if (!connected) for (const socket of network.sockets) socket.close()
	for (const listener of network.listeners) listener(report())
}

const mockNetInfo = {
	configure() {},
	addEventListener(listener) {
		network.listeners.add(listener)
		listener(report())
		return () => network.listeners.delete(listener)
	}
}

async function phoneFetch(url, options) {
	if (!network.connected) throw new TypeError('Network request failed')
	const request = `${options?.method ?? 'GET'} ${url.replace(/^\w+:\/\/[^/]+/, '')}`
	network.requests.push(request)
	return network.intercept(request, () => outside.fetch(url, options))
}

class PhoneSocket extends outside.WebSocket {
	constructor(url) {
		super(url)
		network.sockets.add(this)
		if (!network.connected || network.blocksSockets)
			queueMicrotask(() => this.close())
	}
}

jest.mock('@react-native-community/netinfo', () => ({
	__esModule: true,
	default: mockNetInfo
}))

// At each restart Expo would put back its own fetch, which needs a phone.
jest.mock('../../../../node_modules/expo/build/winter/runtime', () => ({}))

const GLOBALS = {
	...outside.webTypes,
	fetch: phoneFetch,
	WebSocket: PhoneSocket
}
for (const [name, value] of Object.entries(GLOBALS))
	Object.defineProperty(globalThis, name, {
		value,
		configurable: true,
		writable: true
	})
