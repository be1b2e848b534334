import { globSync } from 'node:fs'
import { extname, join } from 'node:path'

import type { Feature } from '#access/feature'
import { housekeeping } from '#access/sweeps'

async function load(path: string): Promise<Feature> {
	const file = join(import.meta.dirname, path)
	const { feature } = (await import(file)) as { feature: Feature }
	return feature
}

/** Every folder under features/ and views/, in name order. */
export async function loadFeatures(): Promise<Feature[]> {
	// The installed package holds these files as JavaScript.
	const index = `index${extname(import.meta.filename)}`
	const paths = globSync(`{features,views}/*/${index}`, {
		cwd: import.meta.dirname
	})
	return [housekeeping, ...(await Promise.all(paths.sort().map(load)))]
}
