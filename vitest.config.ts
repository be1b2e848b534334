import { defineConfig } from 'vitest/config'

export default defineConfig({
	test: {
		projects: [
			'apps/server',
			'packages/contract',
			{
				test: {
					name: 'tooling',
					include: ['{scripts,bench/support}/**/*.test.ts'],
					testTimeout: 60_000
				}
			}
		]
	}
})
