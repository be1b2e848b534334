import { once } from 'node:events'
import { type AddressInfo, createServer } from 'node:net'

import {
	type Config,
	ConfigError,
	type Env,
	readConfig
} from '#platform/config'
import { hasCode } from '#platform/disk'
import { loadCredentials } from '#platform/http/tls'
import { Parts } from '#platform/parts'
import { type Overrides, type Platform, openPlatform } from '#platform/platform'
import { checkBucket } from '#platform/storage/check-bucket'

import { type App, buildApp } from '../app.ts'
import { runCommand } from './commands.ts'
import { listenForOperator } from './operator-socket.ts'

export interface RunningServer {
	/** Where this process listens, which behind a proxy is not the public URL. */
	url: string
	platform: Platform
	app: App
	close(): Promise<void>
}

export type ServerOverrides = Overrides & { poll?: boolean }

const SHUTDOWN_MS = 20_000

function explainListening(error: unknown, { host, port }: Config): unknown {
	if (hasCode(error, 'EADDRINUSE'))
		return new ConfigError(`PORT ${port} is already in use.`)
	if (hasCode(error, 'EACCES'))
		return new ConfigError(`PORT ${port} may not be used by this account.`)
	if (hasCode(error, 'EADDRNOTAVAIL'))
		return new ConfigError(
			`HOST ${host} is not an address of this machine.`
		)
	return error
}

function explainDisk(error: unknown, { dataDir }: Config): unknown {
	const { path, message } = error as NodeJS.ErrnoException
	return path?.startsWith(dataDir)
		? new ConfigError(`DATA_DIR cannot be used: ${message}.`)
		: error
}

/** The port is part of a private server's address, so it is needed early. */
async function holdPort(
	config: Config
): Promise<{ port: number; close(): void }> {
	const holder = createServer(socket => socket.destroy())
	try {
		await once(holder.listen(config.port, config.host), 'listening')
	} catch (error) {
		throw explainListening(error, config)
	}
	const { port } = holder.address() as AddressInfo
	return { port, close: () => void holder.close() }
}

function localUrl({ host, port, isPrivate, publicUrl }: Config, tls: boolean) {
	if (isPrivate) return publicUrl
	const reachable = host === '0.0.0.0' || host === '::' ? '127.0.0.1' : host
	const name = reachable.includes(':') ? `[${reachable}]` : reachable
	return `${tls ? 'https' : 'http'}://${name}:${port}`
}

export async function startServer(
	env: Env,
	{ poll, ...overrides }: ServerOverrides = {}
): Promise<RunningServer> {
	const asked = readConfig(env)
	const parts = new Parts()
	try {
		const held = parts.keep(await holdPort(asked))
		const config = readConfig({ ...env, PORT: String(held.port) })
		const platform = parts.keep(await openPlatform(config, overrides))
		if (config.s3) await checkBucket(config.s3, platform.log)
		const https = await loadCredentials(config)
		const app = parts.keep(await buildApp(platform, { https, poll }))
		await app.http.ready()
		// PostgreSQL admits many processes, so there commands open it themselves.
		if (!config.databaseUrl)
			parts.keep(
				await listenForOperator(config.dataDir, args =>
					runCommand(platform, app, args)
				)
			)
		held.close()
		await app.http.listen({ host: config.host, port: config.port })
		const url = localUrl(config, Boolean(https))
		return { url, platform, app, close: () => parts.close() }
	} catch (error) {
		await parts.close()
		throw explainDisk(error, asked)
	}
}

function announce({ config, print }: Platform): void {
	print(`Crime Watch is ready. Open ${config.publicUrl}/app`)
	if (!config.tls && !config.trustProxy)
		print(
			'The certificate is self-made, so your browser will warn about it.'
		)
	if (config.isPrivate)
		print('Only this machine can connect. Emailed codes are printed here.')
	else if (!config.smtpUrl)
		print('SMTP_URL is not set, so emails are saved to files and not sent.')
}

/** Prints the address, and on a signal finishes the work in hand and stops. */
export async function serveUntilStopped(server: RunningServer): Promise<void> {
	// The listeners stay: under npm, one Ctrl-C arrives more than once.
	const signalled = new Promise(resolve => {
		process.on('SIGINT', resolve).on('SIGTERM', resolve)
	})
	announce(server.platform)
	await signalled
	setTimeout(() => {
		server.platform.log.error('Stopped without waiting any longer')
		process.exit(1)
	}, SHUTDOWN_MS).unref()
	await server.close()
}
