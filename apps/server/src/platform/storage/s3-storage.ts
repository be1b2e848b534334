import { AwsClient } from 'aws4fetch'
import { readFile } from 'node:fs/promises'
import { Readable } from 'node:stream'

import type { S3Config } from '#platform/config'
import {
	type Storage,
	StorageError,
	StorageRefusal,
	checkKey,
	isKey
} from '#platform/storage/storage'

const REPLY_TIMEOUT_MS = 60_000

const elements = (xml: string, name: string) =>
	Array.from(
		xml.matchAll(new RegExp(`<${name}>([^<]*)</${name}>`, 'g')),
		match => match[1] ?? ''
	)

/** Addresses the bucket by path, which needs no DNS name for it. */
export function createS3Storage(config: S3Config): Storage {
	const { endpoint, bucket, ...credentials } = config
	const client = new AwsClient({ ...credentials, service: 's3', retries: 2 })
	const bucketUrl = `${endpoint.replace(/\/$/, '')}/${bucket}`

	/** Resolves to null where the key, rather than the bucket, is missing. */
	async function call(
		method: string,
		path: string,
		body?: Uint8Array
	): Promise<Response | null> {
		// Only the wait for a reply is timed: a slow phone may read for longer.
		const abort = new AbortController()
		const timer = setTimeout(() => abort.abort(), REPLY_TIMEOUT_MS)
		const response = await client
			.fetch(`${bucketUrl}${path}`, {
				method,
				body: body as BodyInit,
				signal: abort.signal
			})
			.catch((cause: unknown) => {
				throw new StorageError('The file store cannot be reached.', {
					cause
				})
			})
			.finally(() => clearTimeout(timer))
		if (response.ok) return response
		const { status } = response
		const [code = `HTTP ${status}`] = elements(
			await response.text(),
			'Code'
		)
		if (code === 'NoSuchKey') return null
		throw status >= 500 || status === 429
			? new StorageError(`The file store failed a ${method}: ${code}.`)
			: new StorageRefusal(code)
	}

	async function change(method: string, key: string, body?: Uint8Array) {
		const response = await call(method, `/${checkKey(key)}`, body)
		await response?.arrayBuffer()
	}

	return {
		put: (key, bytes) => change('PUT', key, bytes),
		putFile: async (key, path) => change('PUT', key, await readFile(path)),
		remove: key => change('DELETE', key),
		async get(key) {
			const response = await call('GET', `/${checkKey(key)}`)
			return response?.body
				? Readable.from(response.body, { objectMode: false })
				: null
		},
		async *list() {
			const query = new URLSearchParams({ 'list-type': '2' })
			for (;;) {
				const response = await call('GET', `?${query.toString()}`)
				const page = (await response?.text()) ?? ''
				// Where the endpoint names the bucket as well, only listing fails.
				// To take that for an empty bucket would make backups with no files.
				if (!page.includes('<ListBucketResult'))
					throw new StorageRefusal('it gave no list of files')
				yield* elements(page, 'Key').filter(isKey)
				const [next] = elements(page, 'NextContinuationToken')
				if (!next) return
				query.set('continuation-token', next)
			}
		}
	}
}
