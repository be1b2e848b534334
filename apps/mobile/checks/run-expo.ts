import { execFileSync } from 'node:child_process'
import { mkdtempSync, rmSync } from 'node:fs'
import { createRequire } from 'node:module'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

export const MOBILE = join(import.meta.dirname, '..')

const CLI = createRequire(import.meta.url).resolve('expo/bin/cli')

export function runExpo(args: string[], cwd: string = MOBILE): void {
	execFileSync(process.execPath, [CLI, ...args], {
		cwd,
		env: {
			...process.env,
			CI: '1',
			EXPO_OFFLINE: '1',
			EXPO_NO_TELEMETRY: '1',
			EXPO_PUBLIC_SERVER_URL: 'https://watch.example.com'
		},
		stdio: ['ignore', 'ignore', 'inherit']
	})
}

/** A folder that is removed when the process ends. */
export function scratchFolder(): string {
	const folder = mkdtempSync(join(tmpdir(), 'crime-watch-check-'))
	process.on('exit', () => rmSync(folder, { recursive: true, force: true }))
	return folder
}
