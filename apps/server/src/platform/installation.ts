import { ConfigError } from '#platform/config'
import type { Db } from '#platform/database/tables'
import type { Keys } from '#platform/keys'

declare module '#platform/database/tables' {
	interface Tables {
		installation: { secretDigest: string }
	}
}

/** Under another secret, codes and second factors would fail one by one. */
export async function checkSecret(db: Db, keys: Keys): Promise<void> {
	const secretDigest = keys.digest('installation', '')
	await db
		.insertInto('installation')
		.values({ secretDigest })
		.onConflict(conflict => conflict.doNothing())
		.execute()
	const stored = await db
		.selectFrom('installation')
		.select('secretDigest')
		.executeTakeFirstOrThrow()
	if (stored.secretDigest !== secretDigest)
		throw new ConfigError(
			'SECRET must be the one that this database was first used with (by default, the text of DATA_DIR/secret).'
		)
}
