import type { FastifyInstance } from 'fastify'
import type { Socket } from 'node:net'

/**
 * Makes closing wait only for the requests in hand. Node would also wait on their
 * connections afterwards, and on those that a browser opened ahead of need.
 */
export function closePromptly(http: FastifyInstance): void {
	const sockets = new Set<Socket>()
	function track(socket: Socket): void {
		sockets.add(socket.once('close', () => sockets.delete(socket)))
	}
	http.server.on('connection', track).on('secureConnection', track)

	http.addHook('preClose', done => {
		http.server.keepAliveTimeout = 1
		for (const socket of sockets)
			if (socket.bytesRead === 0) socket.destroy()
		done()
	})
}
