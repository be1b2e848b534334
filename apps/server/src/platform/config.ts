import { isIP } from 'node:net'
import { resolve } from 'node:path'
import { fileURLToPath } from 'node:url'
import { z } from 'zod'

/** Something the operator must put right. Its message is all that is shown. */
export class ConfigError extends Error {}

export type Env = Record<string, string | undefined>

export interface S3Config {
	endpoint: string
	bucket: string
	region: string
	accessKeyId: string
	secretAccessKey: string
}

export interface Config {
	/** No PUBLIC_URL: loopback only, and emailed codes are printed too. */
	isPrivate: boolean
	/** An origin, with no trailing slash. */
	publicUrl: string
	host: string
	port: number
	dataDir: string
	databaseUrl?: string
	databasePoolSize: number
	secret?: string
	smtpUrl?: string
	mailFrom: string
	s3?: S3Config
	tls?: { certFile: string; keyFile: string }
	trustProxy: string[] | false
	pushRelayUrl?: string
	/** The operator's own build of the phone app, which may open this server's links. */
	appLinks: { appId?: string; appleTeamId?: string; androidCerts?: string[] }
	webAppDir: string
	/** Where the web app was built to send crash reports. */
	crashReportOrigin?: string
	logLevel: string
}

const WEB_APP_DIR = new URL('../../../mobile/dist/web', import.meta.url)
const LOG_LEVELS = ['silent', 'error', 'warn', 'info', 'debug'] as const
const TOGETHER = [
	['TLS_CERT', 'TLS_KEY'],
	['S3_ENDPOINT', 'S3_BUCKET', 'S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY']
] as const

const wholeNumber = (min: number, max: number) =>
	z
		.string()
		.refine(
			text => /^\d+$/.test(text) && +text >= min && +text <= max,
			`must be a whole number from ${min} to ${max}`
		)
		.transform(Number)

const address = (...schemes: string[]) =>
	z
		.string()
		.refine(
			text => schemes.includes(URL.parse(text)?.protocol ?? ''),
			`must be an address that starts ${schemes.join('// or ')}//`
		)

function isHttpsOrigin(text: string): boolean {
	const url = URL.parse(text)
	return url?.protocol === 'https:' && url.href === `${url.origin}/`
}

const network = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()])

const settingsSchema = z.object({
	PORT: wholeNumber(0, 65535).default(8443),
	HOST: z
		.string()
		.refine(
			host => host === 'localhost' || isIP(host) !== 0,
			'must be an IP address, such as 0.0.0.0'
		)
		.default('127.0.0.1'),
	DATA_DIR: z.string().default('data'),
	PUBLIC_URL: z
		.string()
		.refine(isHttpsOrigin, 'must be an https:// address with no path')
		.transform(text => new URL(text).origin)
		.optional(),
	DATABASE_URL: address('postgres:', 'postgresql:').optional(),
	DATABASE_POOL_SIZE: wholeNumber(2, 200).default(10),
	SECRET: z.string().min(32, 'must be at least 32 characters').optional(),
	SMTP_URL: address('smtp:', 'smtps:').optional(),
	MAIL_FROM: z
		.string()
		.regex(
			/^(?:[^\s<>@]+@[^\s<>@]+|[^<>\r\n]*<[^\s<>@]+@[^\s<>@]+>)$/,
			'must be an email address, or a name and <address>'
		)
		.optional(),
	S3_ENDPOINT: address('https:', 'http:').optional(),
	S3_BUCKET: z
		.string()
		.regex(/^[a-z0-9][a-z0-9.-]{2,62}$/, 'must be the name of a bucket')
		.optional(),
	S3_REGION: z.string().default('us-east-1'),
	S3_ACCESS_KEY_ID: z.string().optional(),
	S3_SECRET_ACCESS_KEY: z.string().optional(),
	TLS_CERT: z.string().optional(),
	TLS_KEY: z.string().optional(),
	TRUST_PROXY: z
		.string()
		.transform(list => list.split(',').map(entry => entry.trim()))
		.refine(
			list => list.every(entry => network.safeParse(entry).success),
			'must be IP addresses or ranges, separated by commas'
		)
		.optional(),
	PUSH_RELAY_URL: address('https:', 'http:').optional(),
	APP_ID: z
		.string()
		.regex(/^[\w-]+(\.[\w-]+)+$/, 'must be an id such as org.example.watch')
		.optional(),
	APPLE_TEAM_ID: z
		.string()
		.regex(/^[A-Z0-9]{10}$/, 'must be ten capitals and digits')
		.optional(),
	ANDROID_CERT_SHA256: z
		.string()
		.transform(list => list.toUpperCase().split(/\s*,\s*/))
		.refine(
			list =>
				list.every(entry =>
					/^([0-9A-F]{2}:){31}[0-9A-F]{2}$/.test(entry)
				),
			'must be SHA-256 fingerprints, separated by commas'
		)
		.optional(),
	WEB_APP_DIR: z.string().default(fileURLToPath(WEB_APP_DIR)),
	EXPO_PUBLIC_SENTRY_DSN: address('https:')
		.transform(text => new URL(text).origin)
		.optional(),
	LOG_LEVEL: z
		.enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`)
		.optional()
})

type Settings = z.infer<typeof settingsSchema>

function checkCombination(settings: Settings): void {
	for (const group of TOGETHER) {
		const given = group.find(name => settings[name])
		const missing = group.find(name => !settings[name])
		if (given && missing)
			throw new ConfigError(`${missing} must be set when ${given} is.`)
	}
	if (settings.PUBLIC_URL) return
	if (!/^(127\.[\d.]+|::1|localhost)$/.test(settings.HOST))
		throw new ConfigError(
			'HOST must be a loopback address unless PUBLIC_URL is set.'
		)
	if (settings.TRUST_PROXY)
		throw new ConfigError('TRUST_PROXY needs PUBLIC_URL to be set.')
}

function s3Config(settings: Settings): S3Config | undefined {
	const {
		S3_ENDPOINT: endpoint,
		S3_BUCKET: bucket,
		S3_REGION: region,
		S3_ACCESS_KEY_ID: accessKeyId,
		S3_SECRET_ACCESS_KEY: secretAccessKey
	} = settings
	return endpoint && bucket && accessKeyId && secretAccessKey
		? { endpoint, bucket, region, accessKeyId, secretAccessKey }
		: undefined
}

/** An empty setting counts as not set. No message repeats a setting's value. */
export function readConfig(env: Env): Config {
	const parsed = settingsSchema.safeParse(
		Object.fromEntries(Object.entries(env).filter(([, value]) => value))
	)
	if (!parsed.success) {
		const [issue] = parsed.error.issues
		throw new ConfigError(`${String(issue?.path[0])} ${issue?.message}.`)
	}
	const settings = parsed.data
	checkCombination(settings)

	const { TLS_CERT: certFile, TLS_KEY: keyFile } = settings
	const isPrivate = !settings.PUBLIC_URL
	const publicUrl =
		settings.PUBLIC_URL ?? `https://localhost:${settings.PORT}`
	return {
		isPrivate,
		publicUrl,
		host: settings.HOST,
		port: settings.PORT,
		dataDir: resolve(settings.DATA_DIR),
		databaseUrl: settings.DATABASE_URL,
		databasePoolSize: settings.DATABASE_POOL_SIZE,
		secret: settings.SECRET,
		smtpUrl: settings.SMTP_URL,
		mailFrom:
			settings.MAIL_FROM ??
			`Crime Watch <no-reply@${new URL(publicUrl).hostname}>`,
		s3: s3Config(settings),
		tls: certFile && keyFile ? { certFile, keyFile } : undefined,
		trustProxy: settings.TRUST_PROXY ?? false,
		pushRelayUrl: settings.PUSH_RELAY_URL,
		appLinks: {
			appId: settings.APP_ID,
			appleTeamId: settings.APPLE_TEAM_ID,
			androidCerts: settings.ANDROID_CERT_SHA256
		},
		crashReportOrigin: settings.EXPO_PUBLIC_SENTRY_DSN,
		webAppDir: resolve(settings.WEB_APP_DIR),
		// Request lines would bury the codes that a private server prints.
		logLevel: settings.LOG_LEVEL ?? (isPrivate ? 'warn' : 'info')
	}
}
