import { randomBytes } from 'node:crypto'
import pg from 'pg'
import { expect, onTestFinished, test } from 'vitest'

import { onPostgres } from '#test/database'
import { freshFolder, quietPlatform } from '#test/platform'

test.runIf(onPostgres).each([
	['SQL_ASCII', /^DATABASE_URL .* UTF8/],
	['UTF8', /^DATABASE_URL .* owns the database/]
])('another role’s %s database is refused', async (encoding, reason) => {
	const name = `crime_watch_test_${randomBytes(8).toString('hex')}`
	const url = new URL(process.env.TEST_DATABASE_URL)
	const admin = new pg.Pool({ connectionString: url.href })
	await admin.query(`create role ${name} login password '${name}'`)
	await admin.query(
		`create database ${name} encoding '${encoding}' locale 'C' template template0`
	)
	onTestFinished(async () => {
		await admin.query(`drop database ${name} with (force)`)
		await admin.query(`drop role ${name}`)
		await admin.end()
	})

	Object.assign(url, { username: name, password: name, pathname: name })
	await expect(
		quietPlatform({ DATA_DIR: await freshFolder(), DATABASE_URL: url.href })
	).rejects.toThrow(reason)
})
