import { execFile } from 'node:child_process'
import { promisify } from 'node:util'

import { type Cast, createCast } from '../../apps/server/src/cli/driver/cast.ts'
import {
	type Address,
	readCertificate
} from '../../apps/server/src/cli/driver/client.ts'
import { freePort } from '../../scripts/free-port.ts'
import { SERVER_MAIN } from '../../scripts/paths.ts'
import { type Email, waitForEmail } from './mailbox.ts'
import { type ServerProcess, startProcess } from './server-process.ts'

type Settings = Record<string, string> & { DATA_DIR: string }

/** The server as an operator runs it: a process of its own, in real time. */
export interface LiveServer extends Address {
	settings: Settings
	cast: Cast
	process: ServerProcess
	/** Starts it again on the same port, after `process.stop()`. */
	start(): Promise<void>
	emailTo(address: string): Promise<Email>
	admin(...args: string[]): Promise<string>
}

/** `plainHttp` sets it up as a public server behind a proxy on loopback. */
export async function startLiveServer(
	given: Settings,
	{ plainHttp = false, program = SERVER_MAIN } = {}
): Promise<LiveServer> {
	const PORT = String(await freePort())
	const secureUrl = `https://localhost:${PORT}`
	const settings = {
		PORT,
		...(plainHttp && {
			PUBLIC_URL: secureUrl,
			TRUST_PROXY: '127.0.0.1',
			LOG_LEVEL: 'warn'
		}),
		...given
	}
	const serve = () =>
		startProcess([program, 'serve'], settings, /https:\S+\/app/)
	const first = await serve()
	const address = plainHttp
		? { url: `http://127.0.0.1:${PORT}` }
		: {
				url: secureUrl,
				certificate: await readCertificate(settings.DATA_DIR)
			}

	const server: LiveServer = {
		...address,
		settings,
		process: first,
		cast: createCast(address, async to => (await server.emailTo(to)).code),
		emailTo: to => waitForEmail(settings.DATA_DIR, to),
		async start() {
			server.process = await serve()
		},
		async admin(...args) {
			const { stdout } = await promisify(execFile)(
				process.execPath,
				[program, ...args],
				{ env: settings }
			)
			return stdout
		}
	}
	return server
}
