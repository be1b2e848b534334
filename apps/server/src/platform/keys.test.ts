import { rename, stat } from 'node:fs/promises'
import { expect, test } from 'vitest'

import { readConfig } from '#platform/config'
import { createKeys, loadSecret, secretFile } from '#platform/keys'
import { freshEnv, freshFolder, quietPlatform } from '#test/platform'

const keys = createKeys('one secret')

test('sealed text opens only unaltered, for its purpose and its secret', () => {
	const sealed = keys.seal('invite', 'Tŷ Gwyn')
	const altered = Buffer.from(sealed, 'base64url')
	altered[14] ^= 1

	expect(keys.unseal('invite', sealed)).toBe('Tŷ Gwyn')
	expect(keys.seal('invite', 'Tŷ Gwyn')).not.toBe(sealed)
	expect(() => keys.unseal('two-step', sealed)).toThrow()
	expect(() => createKeys('another').unseal('invite', sealed)).toThrow()
	expect(() => keys.unseal('invite', altered.toString('base64url'))).toThrow()
})

test('digests and derived keys repeat, and differ by purpose', () => {
	const again = createKeys('one secret')
	expect(again.digest('a', 'text')).toBe(keys.digest('a', 'text'))
	expect(keys.digest('b', 'text')).not.toBe(keys.digest('a', 'text'))
	expect(again.derive('a')).toEqual(keys.derive('a'))
	expect(keys.derive('b')).not.toEqual(keys.derive('a'))
})

test('first starts that race make one secret, for the owner alone', async () => {
	const config = readConfig({ DATA_DIR: await freshFolder() })
	const secrets = await Promise.all([1, 2, 3].map(() => loadSecret(config)))

	expect(new Set(secrets).size).toBe(1)
	expect((await stat(secretFile(config))).mode & 0o777).toBe(0o600)
})

test('a database refuses a secret other than its first', async () => {
	const env = await freshEnv()
	await (await quietPlatform(env)).close()

	await expect(
		quietPlatform({ ...env, SECRET: 'x'.repeat(32) })
	).rejects.toThrow(/^SECRET must be the one/)

	const file = secretFile(readConfig(env))
	await rename(file, `${file}.mislaid`)
	await expect(quietPlatform(env)).rejects.toThrow(/^SECRET must be the one/)
	await expect(stat(file)).rejects.toThrow(/ENOENT/)
	await rename(`${file}.mislaid`, file)
	await expect(quietPlatform(env)).resolves.toBeDefined()
})
