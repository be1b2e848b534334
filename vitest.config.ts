import { availableParallelism } from 'node:os'
import { defineConfig } from 'vitest/config'

export default defineConfig({
	test: {
		// Left to itself, Vitest would use only one of two cores.
		maxWorkers: Math.max(2, availableParallelism() - 1),
		projects: [
			'apps/server',
			{
				test: {
					name: 'contract and tooling',
					include: [
						'{packages/contract/src,scripts,bench/support}/**/*.test.ts'
					],
					testTimeout: 60_000
				}
			}
		]
	}
})
