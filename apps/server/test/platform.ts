import { onTestFinished } from 'vitest'

import { type Env, readConfig } from '#platform/config'
import { createLog } from '#platform/log'
import { type Overrides, openPlatform } from '#platform/platform'
import { testSettings } from '#test/database'

/** Settings whose folder and database are removed when the test ends. */
export async function freshEnv(options?: Parameters<typeof testSettings>[0]) {
	const settings = await testSettings(options)
	onTestFinished(() => settings.remove())
	return settings.env
}

/** A silent platform, with no app on it, that closes when the test ends. */
export async function quietPlatform(env: Env, overrides: Overrides = {}) {
	const platform = await openPlatform(readConfig(env), {
		log: createLog('silent'),
		print: () => {},
		...overrides
	})
	onTestFinished(() => platform.close())
	return platform
}

/** An empty folder that is removed when the test ends. */
export async function freshFolder() {
	return (await freshEnv({ embedded: true, empty: true })).DATA_DIR
}
