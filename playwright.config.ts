import { defineConfig } from '@playwright/test'
import { availableParallelism } from 'node:os'

import { BROWSER, PHONE } from './e2e/support/device.ts'

export default defineConfig({
	testDir: 'e2e',
	globalSetup: './e2e/support/build.ts',
	// Node runs this TypeScript as it is.
	build: { external: ['**/apps/**', '**/packages/**'] },
	forbidOnly: true,
	workers: Math.ceil(availableParallelism() / 2),
	timeout: 180_000,
	expect: { timeout: 15_000 },
	reporter: 'list',
	use: {
		...PHONE,
		launchOptions: BROWSER,
		actionTimeout: 15_000,
		screenshot: 'only-on-failure'
	}
})
