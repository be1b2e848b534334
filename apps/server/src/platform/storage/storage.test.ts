import { randomBytes } from 'node:crypto'
import { writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { buffer, text } from 'node:stream/consumers'
import { describe, expect, onTestFinished, test } from 'vitest'

import { readConfig } from '#platform/config'
import { openStorage } from '#platform/storage/open-storage'
import { freshEnv, freshFolder } from '#test/platform'
import { freshBucket, hasS3 } from '#test/s3'

import { freePort } from '../../../../../scripts/free-port.ts'
import { startServer } from '../../cli/serve.ts'

const storageWith = async env =>
	openStorage(readConfig({ DATA_DIR: await freshFolder(), ...env }))

function behavesAsStorage(settings) {
	test('stores, replaces, lists and removes files', async () => {
		const storage = await storageWith(await settings())
		const large = randomBytes(20 * 1024 * 1024)
		const upload = join(await freshFolder(), 'upload')
		await writeFile(upload, large)
		expect(await Array.fromAsync(storage.list())).toEqual([])

		await storage.putFile('scheme/large.pdf', upload)
		await storage.put('note', Buffer.from('first'))
		await storage.put('note', Buffer.from('second'))

		const read = await buffer(await storage.get('scheme/large.pdf'))
		expect(read.equals(large)).toBe(true)
		expect(await text(await storage.get('note'))).toBe('second')
		await storage.remove('note')
		await storage.remove('note')
		expect(await storage.get('note')).toBeNull()
		await expect(
			storage.putFile('lost', `${upload}-gone`)
		).rejects.toThrow()
		expect(await Array.fromAsync(storage.list())).toEqual([
			'scheme/large.pdf'
		])
	})

	test('refuses a key that is not a plain path', async () => {
		const storage = await storageWith(await settings())
		for (const key of ['../secret', 'a/../../b', '/a', '', 'a?b', 'a//b'])
			await expect(storage.get(key)).rejects.toThrow(/not a valid/)
	})
}

describe('on disk', () => {
	behavesAsStorage(() => ({}))

	test('a stray file is not listed, so it cannot fail a backup', async () => {
		const DATA_DIR = await freshFolder()
		const storage = await storageWith({ DATA_DIR })
		await storage.put('photo', Buffer.of(1))
		for (const name of ['.DS_Store', 'photo (copy)'])
			await writeFile(join(DATA_DIR, 'files', name), '')
		expect(await Array.fromAsync(storage.list())).toEqual(['photo'])
	})
})

describe.runIf(hasS3)('in S3', () => {
	behavesAsStorage(freshBucket)

	test('lists past the first page of a thousand', async () => {
		const storage = await storageWith(await freshBucket())
		const keys = Array.from({ length: 1010 }, (_, n) => `many/${n}`)
		for (let start = 0; start < keys.length; start += 50)
			await Promise.all(
				keys
					.slice(start, start + 50)
					.map(key => storage.put(key, Buffer.of(1)))
			)
		expect((await Array.fromAsync(storage.list())).sort()).toEqual(
			keys.sort()
		)
	})

	test('a wrong key or bucket is an error, not a missing file', async () => {
		const env = await freshBucket()
		for (const wrong of [
			{ S3_SECRET_ACCESS_KEY: 'wrong' },
			{ S3_BUCKET: 'no-such-bucket' }
		]) {
			const storage = await storageWith({ ...env, ...wrong })
			await expect(storage.get('note')).rejects.toThrow(
				/file store refused/
			)
		}
	})

	test('an endpoint that names the bucket is not taken for an empty bucket', async () => {
		const env = await freshBucket()
		const S3_ENDPOINT = `${env.S3_ENDPOINT}/${env.S3_BUCKET}`
		const storage = await storageWith({ ...env, S3_ENDPOINT })
		await storage.put('note', Buffer.from('kept'))
		await expect(Array.fromAsync(storage.list())).rejects.toThrow(/no list/)
	})

	test('a setting that the store refuses stops the start, and is named', async () => {
		const env = {
			...(await freshEnv()),
			...(await freshBucket()),
			PORT: '0'
		}
		for (const [name, value] of Object.entries({
			S3_ENDPOINT: `${env.S3_ENDPOINT}/${env.S3_BUCKET}`,
			S3_BUCKET: 'no-such-bucket',
			S3_ACCESS_KEY_ID: 'wrong',
			S3_SECRET_ACCESS_KEY: 'wrong'
		}))
			await expect(
				startServer({ ...env, [name]: value })
			).rejects.toThrow(new RegExp(`^${name} cannot be used`))
	})

	test('a store that is down does not stop the start', async () => {
		const server = await startServer({
			...(await freshEnv()),
			...(await freshBucket()),
			S3_ENDPOINT: `http://127.0.0.1:${await freePort()}`,
			PORT: '0',
			LOG_LEVEL: 'silent'
		})
		onTestFinished(() => server.close())
		expect((await server.app.http.inject('/health')).statusCode).toBe(200)
	})
})
