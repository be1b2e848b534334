import {
	type BrowserContext,
	type Page,
	test as base,
	expect
} from '@playwright/test'

import type { Actor, Cast } from '../../apps/server/src/cli/driver/cast.ts'
import { takeFaults, watchForFaults } from './faults.ts'
import { signIn } from './journeys.ts'
import {
	type ServerOptions,
	type TestServer,
	startTestServer
} from './test-server.ts'

export { checkScreen } from './check-screen.ts'
export { expect }

interface TestFixtures {
	server: TestServer
	cast: Cast
	/** A fresh install on a phone of its own, showing this address. */
	newPhone(url?: string): Promise<Page>
	/** A phone of its own, signed in as this person and showing Home. */
	phoneOf(person: Pick<Actor, 'email' | 'password'>): Promise<Page>
}

interface WorkerFixtures {
	serverOptions: ServerOptions
	workerServer: { current?: TestServer }
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
	serverOptions: [{}, { scope: 'worker', option: true }],

	workerServer: [
		async ({ serverOptions: _startsAfreshForEach }, use) => {
			const held: WorkerFixtures['workerServer'] = {}
			await use(held)
			await held.current?.close()
		},
		{ scope: 'worker' }
	],

	async server({ workerServer, serverOptions }, use) {
		const server = (workerServer.current ??=
			await startTestServer(serverOptions))
		await use(server)
		// Time cannot be wound back, so the next test gets a new server.
		if (server.clockMoved) {
			workerServer.current = undefined
			await server.close()
		}
	},

	cast: ({ server }, use) => use(server.cast),
	baseURL: ({ server }, use) => use(server.url),

	async context({ context }, use) {
		await watchForFaults(context)
		await use(context)
		expect(takeFaults(context), 'console errors').toEqual([])
	},

	async newPhone({ browser }, use) {
		const contexts: BrowserContext[] = []
		await use(async (url = '/app') => {
			const context = await browser.newContext()
			contexts.push(context)
			await watchForFaults(context)
			const page = await context.newPage()
			await page.goto(url)
			return page
		})
		const faults = contexts.flatMap(takeFaults)
		await Promise.all(contexts.map(context => context.close()))
		expect(faults, 'console errors').toEqual([])
	},

	phoneOf: ({ newPhone }, use) =>
		use(async person => {
			const page = await newPhone()
			await signIn(page, person)
			return page
		})
})
