import { globSync } from 'node:fs'
import { join } from 'node:path'

import type { Feature } from '#access/feature'
import { housekeeping } from '#access/sweeps'

/** Every folder under features/ and views/, in name order. */
export async function loadFeatures(): Promise<Feature[]> {
	const paths = globSync('{features,views}/*/index.ts', {
		cwd: import.meta.dirname
	})
	const modules = await Promise.all(
		paths
			.sort()
			.map(
				path =>
					import(join(import.meta.dirname, path)) as Promise<{
						feature: Feature
					}>
			)
	)
	return [housekeeping, ...modules.map(({ feature }) => feature)]
}
