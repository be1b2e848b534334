import { existsSync } from 'node:fs'

import { type Config, ConfigError } from '#platform/config'
import type { Db } from '#platform/database/tables'
import { type Keys, createKeys, loadSecret, secretFile } from '#platform/keys'

declare module '#platform/database/tables' {
	interface Tables {
		installation: { secretDigest: string }
	}
}

const WRONG_SECRET =
	'SECRET must be the one that this database was first used with (by default, the text of DATA_DIR/secret).'

/** Refuses another secret, under which codes and second factors would fail one by one. */
export async function openKeys(db: Db, config: Config): Promise<Keys> {
	const stored = db.selectFrom('installation').select('secretDigest')
	// A secret made now would be wrong, and would stay to be taken for the real one.
	const isInUse = await stored.executeTakeFirst()
	if (isInUse && !config.secret && !existsSync(secretFile(config)))
		throw new ConfigError(WRONG_SECRET)

	const keys = createKeys(await loadSecret(config))
	const secretDigest = keys.digest('installation', '')
	await db
		.insertInto('installation')
		.values({ secretDigest })
		.onConflict(conflict => conflict.doNothing())
		.execute()
	if ((await stored.executeTakeFirstOrThrow()).secretDigest !== secretDigest)
		throw new ConfigError(WRONG_SECRET)
	return keys
}
