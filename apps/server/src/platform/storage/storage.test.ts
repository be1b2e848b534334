import { randomBytes } from 'node:crypto'
import { writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { buffer, text } from 'node:stream/consumers'
import { describe, expect, test } from 'vitest'

import { readConfig } from '#platform/config'
import { openStorage } from '#platform/storage/open-storage'
import { freshFolder } from '#test/platform'
import { freshBucket, hasS3 } from '#test/s3'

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

describe('on disk', () => behavesAsStorage(() => ({})))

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
})
