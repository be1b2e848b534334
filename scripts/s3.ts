import { type ChildProcess, spawn } from 'node:child_process'
import { once } from 'node:events'
import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { setTimeout } from 'node:timers/promises'

import { freePort } from './free-port.ts'
import { fromCondaForge, onPath } from './programs.ts'
import type { Service } from './service.ts'

const PARTS = ['master', 'volume', 'filer', 's3']
const START_SECONDS = 90

const CREDENTIALS = { id: 'test-key', secret: 'test-secret' }

async function waitUntilAnswering(endpoint: string): Promise<void> {
	for (let tenth = 0; tenth < START_SECONDS * 10; tenth++) {
		if (await fetch(endpoint).catch(() => null)) return
		await setTimeout(100)
	}
	throw new Error('SeaweedFS did not start.')
}

/**
 * Starts an empty SeaweedFS on loopback, with the tests' settings for it.
 * It is stopped and deleted when this process exits.
 */
export async function startS3(): Promise<
	Service & { env: Record<string, string> }
> {
	const weed = onPath('weed') ?? fromCondaForge('seaweedfs', 'weed')
	const folder = mkdtempSync(join(tmpdir(), 'crime-watch-s3-'))
	const flags: Record<string, string | number> = {
		dir: folder,
		ip: '127.0.0.1',
		'filer.localSocket': join(folder, 'filer.sock'),
		's3.localSocket': join(folder, 's3.sock'),
		's3.port.iceberg': 0,
		// Otherwise a restart waits to elect its only master.
		'master.peers': 'none',
		'master.volumeSizeLimitMB': 64,
		'volume.max': 200
	}
	for (const part of PARTS) {
		flags[`${part}.port`] = await freePort()
		flags[`${part}.port.grpc`] = await freePort()
	}
	const args = Object.entries(flags).map(
		([name, value]) => `-${name}=${value}`
	)
	const endpoint = `http://127.0.0.1:${flags['s3.port']}`
	let child: ChildProcess | undefined

	function start(): Promise<void> {
		child = spawn(weed, ['server', '-s3', ...args], {
			cwd: folder,
			env: {
				AWS_ACCESS_KEY_ID: CREDENTIALS.id,
				AWS_SECRET_ACCESS_KEY: CREDENTIALS.secret
			},
			stdio: 'ignore'
		})
		return waitUntilAnswering(endpoint)
	}

	process.once('exit', () => {
		child?.kill('SIGKILL')
		rmSync(folder, { recursive: true, maxRetries: 5 })
	})
	await start()
	return {
		env: {
			TEST_S3_ENDPOINT: endpoint,
			TEST_S3_ACCESS_KEY_ID: CREDENTIALS.id,
			TEST_S3_SECRET_ACCESS_KEY: CREDENTIALS.secret
		},
		start,
		async stop() {
			if (child?.kill('SIGKILL')) await once(child, 'exit')
		}
	}
}
