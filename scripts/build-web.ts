import { execFileSync } from 'node:child_process'
import { createHash } from 'node:crypto'
import { existsSync, globSync, readFileSync } from 'node:fs'
import { readFile, rename, rm, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { promisify } from 'node:util'
import { brotliCompress, constants, gzip } from 'node:zlib'

import { MOBILE, ROOT, bin } from './paths.ts'

const OUTPUT = join(MOBILE, 'dist/web')
const STAGING = join(MOBILE, 'dist/web-next')
const STAMP = join(MOBILE, 'dist/web.stamp')

const INPUTS = [
	'package-lock.json',
	'scripts/build-web.ts',
	'packages/contract/src/**/*.*',
	'apps/mobile/*.*',
	'apps/mobile/.env*',
	'apps/mobile/{app,bundling,public}/**/*.*'
]

// Above 9, Brotli takes many times as long for a few per cent.
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } }

function fingerprint(): string {
	const hash = createHash('sha256')
	const files = globSync(INPUTS, { cwd: ROOT, exclude: ['**/*.test.*'] })
	for (const file of files.sort()) {
		hash.update(file).update(readFileSync(join(ROOT, file)))
	}
	const settings = Object.entries(process.env).filter(([name]) =>
		name.startsWith('EXPO_PUBLIC_')
	)
	return hash.update(JSON.stringify(settings.sort())).digest('hex')
}

async function precompress(path: string): Promise<void> {
	const bytes = await readFile(path)
	await Promise.all([
		promisify(brotliCompress)(bytes, BROTLI).then(packed =>
			writeFile(`${path}.br`, packed)
		),
		promisify(gzip)(bytes).then(packed => writeFile(`${path}.gz`, packed))
	])
}

async function build(): Promise<void> {
	console.error('Building the web app…')
	execFileSync(
		bin('expo'),
		['export', '--platform', 'web', '--output-dir', STAGING],
		{
			cwd: MOBILE,
			env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
			stdio: ['ignore', 'ignore', 'inherit']
		}
	)
	const compressible = globSync('**/*.{js,css,html,json,svg,ttf}', {
		cwd: STAGING
	})
	await Promise.all(
		compressible.map(file => precompress(join(STAGING, file)))
	)
	// A running server keeps the old build until the new one is whole.
	await rm(OUTPUT, { recursive: true, force: true })
	await rename(STAGING, OUTPUT)
}

const wanted = fingerprint()
const isFresh =
	existsSync(OUTPUT) &&
	existsSync(STAMP) &&
	readFileSync(STAMP, 'utf8') === wanted

if (!isFresh) {
	await build()
	await writeFile(STAMP, wanted)
}
