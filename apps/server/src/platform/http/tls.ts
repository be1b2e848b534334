import {
	X509Certificate,
	createPrivateKey,
	createPublicKey,
	generateKeyPairSync
} from 'node:crypto'
import { readFile } from 'node:fs/promises'
import { isIP } from 'node:net'
import { join } from 'node:path'

import { type Config, ConfigError } from '#platform/config'
import { ifPresent, readOrCreate, writeDurably } from '#platform/disk'

export interface Credentials {
	cert: string
	key: string
}

const RSA_BITS = 2048
const DAY_MS = 24 * 3600 * 1000
/** Apple's devices refuse a certificate that lasts more than 825 days. */
const VALID_DAYS = 820
const RENEW_DAYS = 90

async function readPem<Parsed>(
	setting: string,
	path: string,
	parse: (pem: string) => Parsed
): Promise<[string, Parsed]> {
	try {
		const pem = await readFile(path, 'utf8')
		return [pem, parse(pem)]
	} catch {
		throw new ConfigError(`${setting} must be a readable PEM file.`)
	}
}

async function operatorCredentials(
	files: NonNullable<Config['tls']>
): Promise<Credentials> {
	const [cert, certificate] = await readPem(
		'TLS_CERT',
		files.certFile,
		pem => new X509Certificate(pem)
	)
	const [key, privateKey] = await readPem(
		'TLS_KEY',
		files.keyFile,
		createPrivateKey
	)
	const { asymmetricKeyType, asymmetricKeyDetails } = certificate.publicKey
	const bits = asymmetricKeyDetails?.modulusLength ?? 0
	if (asymmetricKeyType !== 'rsa' || bits < RSA_BITS)
		throw new ConfigError(
			`TLS_CERT must be an RSA certificate of at least ${RSA_BITS} bits.`
		)
	if (!certificate.checkPrivateKey(privateKey))
		throw new ConfigError('TLS_KEY is not the key of TLS_CERT.')
	return { cert, key }
}

function stillServes({ cert, key }: Credentials, hosts: string[]): boolean {
	const certificate = new X509Certificate(cert)
	return (
		certificate.validToDate.getTime() > Date.now() + RENEW_DAYS * DAY_MS &&
		certificate.checkPrivateKey(createPrivateKey(key)) &&
		hosts.every(host =>
			isIP(host) ? certificate.checkIP(host) : certificate.checkHost(host)
		)
	)
}

async function selfSign(privateKey: string, hosts: string[]): Promise<string> {
	const { generate } = await import('selfsigned')
	const publicKey = createPublicKey(privateKey)
		.export({ type: 'spki', format: 'pem' })
		.toString()
	const { cert } = await generate(
		[{ name: 'commonName', value: 'Crime Watch' }],
		{
			algorithm: 'sha256',
			keyPair: { privateKey, publicKey },
			notBeforeDate: new Date(Date.now() - DAY_MS),
			notAfterDate: new Date(Date.now() + VALID_DAYS * DAY_MS),
			extensions: [
				{ name: 'basicConstraints', cA: false },
				{ name: 'extKeyUsage', serverAuth: true },
				{
					name: 'subjectAltName',
					altNames: hosts.map(host =>
						isIP(host)
							? { type: 7, ip: host }
							: { type: 2, value: host }
					)
				}
			]
		}
	)
	return cert
}

function newKey(): string {
	return generateKeyPairSync('rsa', { modulusLength: RSA_BITS })
		.privateKey.export({ type: 'pkcs8', format: 'pem' })
		.toString()
}

async function selfMadeCredentials(config: Config): Promise<Credentials> {
	const publicHost = new URL(config.publicUrl).hostname.replace(/[[\]]/g, '')
	const hosts = [...new Set(['localhost', '127.0.0.1', publicHost])]
	const key = await readOrCreate(join(config.dataDir, 'tls/key.pem'), newKey)
	const certFile = join(config.dataDir, 'tls/cert.pem')
	const stored = await ifPresent(readFile(certFile, 'utf8'))
	if (stored && stillServes({ cert: stored, key }, hosts))
		return { cert: stored, key }
	const cert = await selfSign(key, hosts)
	await writeDurably(certFile, cert)
	return { cert, key }
}

/** Resolves to nothing where a trusted proxy ends TLS for this server. */
export async function loadCredentials(
	config: Config
): Promise<Credentials | undefined> {
	if (config.tls) return operatorCredentials(config.tls)
	if (!config.trustProxy) return selfMadeCredentials(config)
}
