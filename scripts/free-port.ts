import { randomInt } from 'node:crypto'
import { once } from 'node:events'
import { createServer } from 'node:net'

// Below the ports that the system hands out, and never the same one twice, so
// that a port stays free while its program is starting or has been stopped.
let next = randomInt(11_000, 32_000)

/** For programs that must be told their port before they start. */
export async function freePort(): Promise<number> {
	const port = next++
	const probe = createServer().listen(port, '127.0.0.1')
	try {
		await once(probe, 'listening')
	} catch (error) {
		if ((error as NodeJS.ErrnoException).code !== 'EADDRINUSE') throw error
		return freePort()
	}
	await once(probe.close(), 'close')
	return port
}
