import { Secret, TOTP } from 'otpauth'

import type { AuthenticatorKey } from '@crime-watch/contract/two-step'

import type { Change } from '#access/change'

const SEAL = 'two-step'

/** Replaces the key of any set-up that was left unfinished. */
export async function issueKey(
	{ trx, server }: Change,
	{ userId, email }: { userId: string; email: string }
): Promise<AuthenticatorKey> {
	const secret = new Secret()
	const sealedKey = server.keys.seal(SEAL, secret.base32)
	await trx
		.insertInto('authenticators')
		.values({ userId, sealedKey })
		.onConflict(clash => clash.column('userId').doUpdateSet({ sealedKey }))
		.execute()
	return {
		key: secret.base32,
		uri: new TOTP({
			issuer: 'Crime Watch',
			label: email,
			secret
		}).toString()
	}
}

/** Accepts the code for now, or for half a minute either side, once. */
export async function spendAppCode(
	{ trx, server, now }: Change,
	userId: string,
	token: string
): Promise<boolean> {
	const row = await trx
		.selectFrom('authenticators')
		.select('sealedKey')
		.where('userId', '=', userId)
		.executeTakeFirst()
	if (!row) return false
	const totp = new TOTP({ secret: server.keys.unseal(SEAL, row.sealedKey) })
	const timestamp = Date.parse(now)
	const drift = totp.validate({ token, timestamp, window: 1 })
	if (drift === null) return false
	const lastStep = totp.counter({ timestamp }) + drift
	const { numUpdatedRows } = await trx
		.updateTable('authenticators')
		.set({ lastStep })
		.where('userId', '=', userId)
		.where('lastStep', '<', lastStep)
		.executeTakeFirst()
	return numUpdatedRows > 0
}
