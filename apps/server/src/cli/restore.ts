import { restoreData } from '#platform/backup/restore'
import { markFinished } from '#platform/backup/unfinished'
import type { Config } from '#platform/config'
import { createLog } from '#platform/log'

import { withApp } from './with-app.ts'

export async function restore(config: Config, args: string[]): Promise<string> {
	const replace = args.includes('--replace')
	const [file, ...extra] = args.filter(arg => arg !== '--replace')
	if (!file || extra.length > 0)
		throw new Error('Usage: restore FILE [--replace]')

	const log = createLog(config.logLevel)
	const restored = await restoreData(config, file, { replace, log })
	return withApp(config, { log, restoring: true }, async (platform, app) => {
		await platform.db.transaction().execute(async trx => {
			for (const { queue, items, startAfter } of restored.jobs)
				await platform.jobs.enqueue(trx, queue, items, { startAfter })
		})
		const tidied = await app.commands
			.find(command => command.name === 'after-restore')
			?.run([])
		await markFinished(platform.db)
		const summary = `Restored ${restored.rows} rows and ${restored.files} files, as they were at ${restored.createdAt}.`
		return tidied ? `${summary}\n${tidied}` : summary
	})
}
