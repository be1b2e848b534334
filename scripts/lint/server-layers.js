import { globSync, readFileSync } from 'node:fs'
import { dirname, join, relative } from 'node:path'
import ts from 'typescript'

/** Highest first. `app` stands for the files directly inside src. */
const LAYERS = ['test', 'cli', 'app', 'views', 'features', 'access', 'platform']
const SEALED = ['views', 'features']
const SOURCE = '/apps/server/src'

/** A path's layer, and its unit: one feature or view, or else the layer. */
function placeOf(path) {
	const [top, name] = path.split('/')
	const layer = top === '..' ? 'test' : LAYERS.includes(top) ? top : 'app'
	return { layer, unit: SEALED.includes(layer) ? `${layer}/${name}` : layer }
}

function targetOf(importer, specifier) {
	if (specifier.startsWith('#')) return placeOf(specifier.slice(1))
	if (specifier.startsWith('.'))
		return placeOf(join(dirname(importer), specifier))
	return null
}

function readGraph(root) {
	const graph = new Map()
	const files = globSync(`{${SEALED.join()}}/*/**/*.ts`, {
		cwd: root,
		exclude: ['**/*.test.ts', '**/examples.ts']
	})
	for (const file of files) {
		const { unit } = placeOf(file)
		const text = readFileSync(join(root, file), 'utf8')
		const targets = ts
			.preProcessFile(text)
			.importedFiles.flatMap(
				({ fileName }) => targetOf(file, fileName)?.unit ?? []
			)
		graph.set(unit, new Set([...(graph.get(unit) ?? []), ...targets]))
	}
	return graph
}

const graphs = new Map()

function graphOf(root) {
	if (!graphs.has(root)) graphs.set(root, readGraph(root))
	return graphs.get(root)
}

function pathBetween(graph, from, to, seen = new Set()) {
	if (from === to) return [to]
	if (seen.has(from)) return null
	seen.add(from)
	for (const next of graph.get(from) ?? []) {
		const rest = pathBetween(graph, next, to, seen)
		if (rest) return [from, ...rest]
	}
	return null
}

function faultIn(root, importer, specifier) {
	const here = placeOf(importer)
	const there = targetOf(importer, specifier)
	if (!there || there.unit === here.unit) return null
	if (LAYERS.indexOf(there.layer) < LAYERS.indexOf(here.layer)) {
		return {
			messageId: 'upward',
			data: { from: here.layer, to: there.layer }
		}
	}
	if (!SEALED.includes(there.layer)) return null
	if (specifier !== `#${there.unit}`) {
		return { messageId: 'inside', data: { unit: there.unit } }
	}
	const back = pathBetween(graphOf(root), there.unit, here.unit)
	return (
		back && {
			messageId: 'cycle',
			data: { path: [here.unit, ...back].join(' → ') }
		}
	)
}

/** Imports run down the layers, and reach a feature only by its index. */
export const serverLayers = {
	meta: {
		type: 'problem',
		messages: {
			upward: '{{from}} may not import {{to}}, which is above it.',
			inside: 'Import this through #{{unit}}.',
			cycle: 'This import makes a cycle: {{path}}.'
		}
	},
	create(context) {
		const { filename } = context
		const root = filename.slice(0, filename.lastIndexOf(SOURCE)) + SOURCE
		const importer = relative(root, filename)
		return {
			'ImportDeclaration, ImportExpression, ExportAllDeclaration, ExportNamedDeclaration'({
				source
			}) {
				if (typeof source?.value !== 'string') return
				const fault = faultIn(root, importer, source.value)
				if (fault) context.report({ node: source, ...fault })
			}
		}
	}
}
