import { SOCKET_PATH, type ServerFrame } from '@crime-watch/contract/socket'

import { SERVER_URL } from '@/services/api/server-address.service'

import type { Dial } from './socket.types'

export const dialServer: Dial = listener => {
	const socket = new WebSocket(
		SERVER_URL.replace(/^http/, 'ws') + SOCKET_PATH
	)
	socket.onopen = () => listener.opened()
	socket.onmessage = ({ data }) =>
		listener.frame(JSON.parse(String(data)) as ServerFrame)
	socket.onclose = ({ code }) => listener.closed(code ?? 0)
	return {
		send(frame) {
			if (socket.readyState === WebSocket.OPEN)
				socket.send(JSON.stringify(frame))
		},
		close() {
			socket.onopen = socket.onmessage = socket.onclose = null
			socket.close()
		}
	}
}
