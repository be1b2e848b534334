import type { Config } from '#platform/config'
import { Parts } from '#platform/parts'
import { type Platform, openPlatform } from '#platform/platform'

import { type App, buildApp } from '../app.ts'

/** Opens the installation for one piece of work, without serving. */
export async function withApp<T>(
	config: Config,
	overrides: Parameters<typeof openPlatform>[1],
	work: (platform: Platform, app: App) => Promise<T>
): Promise<T> {
	const parts = new Parts()
	try {
		const platform = parts.keep(await openPlatform(config, overrides))
		const app = parts.keep(await buildApp(platform, { poll: false }))
		return await work(platform, app)
	} finally {
		await parts.close()
	}
}
