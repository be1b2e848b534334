// Node will not run TypeScript from inside node_modules, so the package holds
// the server as JavaScript. Each file keeps its depth, and so its relative paths.
import { globSync, readFileSync } from 'node:fs'
import { join } from 'node:path'
import { build } from 'rolldown'

import { ROOT, SERVER_MAIN } from './paths.ts'

const SOURCE = join(ROOT, 'apps/server/src')

const manifest: { dependencies: Record<string, string> } = JSON.parse(
	readFileSync(join(ROOT, 'package.json'), 'utf8')
)
const libraries = Object.keys(manifest.dependencies)

const { output } = await build({
	input: [
		SERVER_MAIN,
		...globSync(join(SOURCE, '{features,views}/*/index.ts'))
	],
	platform: 'node',
	external: name =>
		libraries.some(library => `${name}/`.startsWith(`${library}/`)),
	output: {
		dir: join(ROOT, 'apps/server/dist'),
		cleanDir: true,
		preserveModules: true,
		preserveModulesRoot: SOURCE
	}
})

const strays = output
	.map(file => file.fileName)
	.filter(name => name.includes('node_modules'))
if (strays.length > 0)
	throw new Error(
		`The server imports ${strays[0]}, which package.json does not depend on.`
	)
