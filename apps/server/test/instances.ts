import { randomBytes } from 'node:crypto'
import { join } from 'node:path'
import pg from 'pg'

import { startLiveServer } from '../../../e2e/support/live-server.ts'
import { startSmtp } from '../../../e2e/support/smtp.ts'
import { connect } from '../src/cli/driver/client.ts'
import { testSettings } from './database.ts'
import { freshBucket } from './s3.ts'

/** The only proxy that the second instance trusts. No request comes from it. */
const ABSENT_PROXY = '192.0.2.1'

/**
 * Two real processes, started together on an empty PostgreSQL database. They
 * share it, a bucket and a mail server, and nothing on disk.
 */
export async function startInstances() {
	const settings = await testSettings({ empty: true })
	const smtp = await startSmtp()
	const shared = {
		...settings.env,
		...(await freshBucket()),
		PUBLIC_URL: 'https://watch.example.com',
		SECRET: randomBytes(32).toString('hex'),
		SMTP_URL: smtp.url
	}

	async function start(name: string, TRUST_PROXY: string) {
		const DATA_DIR = join(settings.env.DATA_DIR, name)
		const server = await startLiveServer(
			{ ...shared, DATA_DIR, TRUST_PROXY },
			{ plainHttp: true }
		)
		return Object.assign(server, {
			emailTo: smtp.emailTo,
			as: (who?: { accessToken: string }) =>
				connect(server, who?.accessToken)
		})
	}

	const [one, two] = await Promise.all([
		start('one', '127.0.0.1'),
		start('two', ABSENT_PROXY)
	])
	const database = new pg.Client(settings.env.DATABASE_URL)
	await database.connect()
	return {
		one,
		two,
		smtp,
		rows: async (text: string, ...values: unknown[]) =>
			(await database.query(text, values)).rows,
		async close() {
			await Promise.all([one.process.stop(), two.process.stop()])
			await Promise.all([database.end(), smtp.stop()])
			await settings.remove()
		}
	}
}
