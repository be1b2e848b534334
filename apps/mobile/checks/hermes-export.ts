// Compiles both phone apps to Hermes bytecode, which catches imports and syntax
// that only a browser accepts.
import assert from 'node:assert/strict'
import { globSync, readFileSync } from 'node:fs'
import { join } from 'node:path'

import { runExpo, scratchFolder } from './run-expo.ts'

const MOST_MB = 10
const HERMES_MAGIC = 'c61fbc03c103191f'
const PLATFORMS = ['android', 'ios']

const output = scratchFolder()
runExpo([
	'export',
	...PLATFORMS.flatMap(name => ['--platform', name]),
	'--output-dir',
	output
])

for (const platform of PLATFORMS) {
	const [file] = globSync(join(output, '_expo/static/js', platform, '*.hbc'))
	assert.ok(file, `No ${platform} bytecode was written.`)
	const bytecode = readFileSync(file)
	assert.equal(bytecode.toString('hex', 0, 8), HERMES_MAGIC)
	const megabytes = bytecode.length / 1e6
	console.log(`${platform}: ${megabytes.toFixed(2)} MB of Hermes bytecode`)
	assert.ok(
		megabytes <= MOST_MB,
		`The ${platform} app is over ${MOST_MB} MB.`
	)
}
