import { sql } from 'kysely'
import { existsSync } from 'node:fs'
import { readFile, readdir, stat, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { expect, test, vi } from 'vitest'

import { jsonEntry, writeArchive } from '#platform/backup/archive'
import { backUp } from '#platform/backup/backup'
import { restoreData } from '#platform/backup/restore'
import {
	dumpRows,
	dumpSequences,
	loadSequences,
	replaceRows
} from '#platform/backup/rows'
import { readConfig } from '#platform/config'
import { createLog } from '#platform/log'
import { freshEnv, freshFolder, quietPlatform } from '#test/platform'

const TABLES = sql`
	create table zoo (
		id bigint generated always as identity primary key,
		"nextId" bigint references zoo, name text, data jsonb, tags text[],
		bytes bytea, at timestamptz, day date,
		loud text generated always as (upper(name)) stored
	);
	create table keepers ("zooId" bigint not null references zoo)`

const restoreInto = (env, file) =>
	restoreData(readConfig(env), file, {
		replace: false,
		log: createLog('silent')
	})

test('every kind of value moves from the embedded database to this one', async () => {
	const from = (await quietPlatform(await freshEnv({ embedded: true }))).db
	const to = (await quietPlatform(await freshEnv())).db
	await Promise.all([TABLES.execute(from), TABLES.execute(to)])
	await sql`
		insert into zoo ("nextId", name, data, tags, bytes, at, day) values
			(2, ${'ŵ "🚨"\\\n\t'}, 'null', '{"a,b",NULL,""}', '\\x00ff', now(), '2027-07-01'),
			(1, '', '{"n": 12345678901234567890}', '{}', null, null, null)
	`.execute(from)
	await sql`insert into zoo (name) select generate_series(1, 4500)::text;
		insert into keepers values (2)`.execute(from)

	await from.transaction().execute(source =>
		to.transaction().execute(trx =>
			replaceRows(trx, async insert => {
				for await (const rows of dumpRows(source)) await insert(rows)
				await loadSequences(trx, await dumpSequences(source))
			})
		)
	)

	await Promise.all(
		[from, to].map(db => sql`insert into zoo default values`.execute(db))
	)
	const all = sql`select zoo::text from zoo order by id`
	expect((await all.execute(to)).rows).toEqual((await all.execute(from)).rows)
	await expect(
		sql`insert into keepers values (0)`.execute(to)
	).rejects.toThrow(/foreign key/)
})

test('a backup is private, whole or absent, and replaces no file', async () => {
	const platform = await quietPlatform(await freshEnv())
	await platform.storage.put('photo', Buffer.from('bytes'))
	const folder = await freshFolder()
	const file = join(folder, 'backup.tgz')

	vi.spyOn(platform.storage, 'get').mockRejectedValueOnce(new Error('Down'))
	await expect(backUp(platform, file)).rejects.toThrow('Down')
	expect(await readdir(folder)).toEqual([])

	expect(await backUp(platform, file)).toMatchObject({ files: 1 })
	expect((await stat(file)).mode & 0o777).toBe(0o600)
	await expect(backUp(platform, file)).rejects.toThrow(/already exists/)

	await expect(backUp(platform, join(file, 'inside'))).rejects.toThrow(
		/EEXIST/
	)
	expect(await backUp(platform, `${file}.2`)).toMatchObject({ files: 1 })
})

test('a file that cannot be trusted is refused before anything changes', async () => {
	const folder = await freshFolder()
	const good = join(folder, 'good')
	await backUp(await quietPlatform(await freshEnv()), good)
	const bytes = await readFile(good)
	const flipped = Buffer.from(bytes)
	flipped[bytes.length - 6] ^= 1
	const env = await freshEnv({ empty: true })

	for (const damaged of [bytes.subarray(0, -4), flipped, 'text', '']) {
		await writeFile(join(folder, 'bad'), damaged)
		await expect(restoreInto(env, join(folder, 'bad'))).rejects.toThrow(
			/Nothing was changed/
		)
	}
	const newer = join(folder, 'newer')
	await writeArchive(newer, [
		jsonEntry('manifest.json', { format: 1, migrations: ['999-later'] })
	])
	await expect(restoreInto(env, newer)).rejects.toThrow(/newer release/)
	await expect(restoreInto(env, join(folder, 'gone'))).rejects.toThrow(
		/cannot be read/
	)
	await expect(
		restoreInto({ ...env, SECRET: 'x'.repeat(32) }, good)
	).rejects.toThrow(/^SECRET is not the one/)
	expect(existsSync(join(env.DATA_DIR, 'database'))).toBe(false)
})

test('a restore that did not finish keeps the server from starting', async () => {
	const file = join(await freshFolder(), 'backup.tgz')
	const env = await freshEnv()
	const platform = await quietPlatform(env)
	await backUp(platform, file)
	await platform.close()
	await expect(restoreInto(env, file)).rejects.toThrow(/add --replace/)

	const empty = await freshEnv({ empty: true })
	await restoreInto(empty, file)
	await expect(quietPlatform(empty)).rejects.toThrow(/did not finish/)
	await expect(restoreInto(empty, file)).resolves.toMatchObject({ files: 0 })
})
