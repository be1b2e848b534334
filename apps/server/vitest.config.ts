import { defineConfig } from 'vitest/config'

export default defineConfig({
	test: {
		include: ['{src,test}/**/*.test.ts'],
		// The first test to need a database makes the template for the rest.
		testTimeout: 60_000,
		hookTimeout: 120_000,
		// The default of one second would test the machine's speed.
		expect: { poll: { timeout: 30_000 } }
	}
})
