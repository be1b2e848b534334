import { runCommand } from '../../apps/server/src/cli/commands.ts'
import { fillCounty } from '../../apps/server/src/cli/demo/fill.ts'
import { type Cast, createCast } from '../../apps/server/src/cli/driver/cast.ts'
import {
	type Address,
	readCertificate
} from '../../apps/server/src/cli/driver/client.ts'
import {
	type Terminal,
	createTerminal
} from '../../apps/server/src/cli/driver/terminal.ts'
import { startServer } from '../../apps/server/src/cli/serve.ts'
import type { Platform } from '../../apps/server/src/platform/platform.ts'
import { testClock } from '../../apps/server/test/clock.ts'
import { testSettings } from '../../apps/server/test/database.ts'
import { freePort } from '../../scripts/free-port.ts'
import { type Email, waitForEmail } from './mailbox.ts'

export interface ServerOptions {
	/** With a PUBLIC_URL: codes are not printed, and schemes start unverified. */
	isPublic?: boolean
	/** Starts with the demo's made-up county. */
	demo?: boolean
	settings?: Record<string, string>
}

export interface TestServer extends Address {
	cast: Cast
	platform: Platform
	terminal: Terminal
	/** The latest email to this address, once every job that is due has run. */
	emailTo(address: string): Promise<Email>
	/** Runs every job that is due. */
	drain(): Promise<void>
	/** Moves the server's clock on, then runs the jobs that fall due. */
	advance(ms: number): Promise<void>
	/** Runs an operator command, such as `verify-scheme`. */
	admin(name: string, ...args: string[]): Promise<string>
	clockMoved: boolean
	close(): Promise<void>
}

async function listening(isPublic?: boolean): Promise<Record<string, string>> {
	if (!isPublic) return { PORT: '0' }
	const PORT = String(await freePort())
	return { PORT, PUBLIC_URL: `https://localhost:${PORT}`, LOG_LEVEL: 'warn' }
}

export async function startTestServer({
	isPublic,
	demo,
	settings
}: ServerOptions): Promise<TestServer> {
	const data = await testSettings()
	const clock = testClock()
	const terminal = createTerminal()
	const running = await startServer(
		{ ...data.env, ...(await listening(isPublic)), ...settings },
		{ clock, print: terminal.print }
	)
	if (demo) await fillCounty(running, terminal)
	const { platform, app } = running
	const { dataDir, publicUrl: url } = platform.config
	const address = { url, certificate: await readCertificate(dataDir) }

	const server: TestServer = {
		...address,
		platform,
		terminal,
		cast: createCast(address, async to => (await server.emailTo(to)).code),
		clockMoved: false,
		drain: () => platform.jobs.drain(),
		async emailTo(to) {
			await server.drain()
			return waitForEmail(dataDir, to)
		},
		async advance(ms) {
			server.clockMoved = true
			await clock.advance(ms)
			await server.drain()
		},
		admin: (...args) => runCommand(platform, app, args),
		async close() {
			await running.close()
			await data.remove()
		}
	}
	return server
}
