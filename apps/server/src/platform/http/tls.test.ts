import { X509Certificate } from 'node:crypto'
import { writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { generate } from 'selfsigned'
import { expect, onTestFinished, test, vi } from 'vitest'

import { readConfig } from '#platform/config'
import { loadCredentials } from '#platform/http/tls'
import { freshFolder } from '#test/platform'

const PUBLIC_URL = 'https://watch.example.com'
const load = env => loadCredentials(readConfig(env))

test('the self-made certificate is RSA-2048 and SHA-256, kept until it will not do', async () => {
	const DATA_DIR = await freshFolder()
	const first = await load({ DATA_DIR })
	const certificate = new X509Certificate(first.cert)
	expect(certificate.publicKey.asymmetricKeyDetails.modulusLength).toBe(2048)
	expect(certificate.signatureAlgorithm).toBe('sha256WithRSAEncryption')
	expect(certificate.subjectAltName).toBe(
		'DNS:localhost, IP Address:127.0.0.1'
	)
	expect(await load({ DATA_DIR })).toEqual(first)

	const named = await load({ DATA_DIR, PUBLIC_URL })
	const { subjectAltName, validToDate } = new X509Certificate(named.cert)
	expect(subjectAltName).toContain('DNS:watch.example.com')

	vi.setSystemTime(validToDate)
	onTestFinished(() => void vi.useRealTimers())
	const renewed = new X509Certificate((await load({ DATA_DIR })).cert)
	expect(+renewed.validToDate).toBeGreaterThan(+validToDate)
})

test('an operator’s certificate must be RSA, with its own key', async () => {
	const folder = await freshFolder()
	async function pair(name, options) {
		const made = await generate([], { algorithm: 'sha256', ...options })
		const TLS_CERT = join(folder, `${name}.crt`)
		const TLS_KEY = join(folder, `${name}.key`)
		await writeFile(TLS_CERT, made.cert)
		await writeFile(TLS_KEY, made.private)
		return { TLS_CERT, TLS_KEY }
	}
	const good = await pair('good', { keySize: 2048 })
	const short = await pair('short', { keySize: 1024 })
	const curve = await pair('curve', { keyType: 'ec' })

	expect((await load(good)).cert).toContain('BEGIN CERTIFICATE')
	await expect(load(short)).rejects.toThrow(/^TLS_CERT must be an RSA/)
	await expect(load(curve)).rejects.toThrow(/^TLS_CERT must be an RSA/)
	await expect(load({ ...good, TLS_KEY: short.TLS_KEY })).rejects.toThrow(
		/^TLS_KEY is not the key/
	)
	await expect(load({ ...good, TLS_CERT: folder })).rejects.toThrow(
		/^TLS_CERT must be a readable/
	)
})

test('behind a trusted proxy no certificate is made', async () => {
	const env = {
		DATA_DIR: await freshFolder(),
		PUBLIC_URL,
		TRUST_PROXY: '::1'
	}
	expect(await load(env)).toBeUndefined()
})
