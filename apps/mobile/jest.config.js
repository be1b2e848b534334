const { readdirSync } = require('node:fs')
const { join } = require('node:path')

const FAKES = readdirSync(join(__dirname, 'jest/fakes')).map(
	name => `<rootDir>/jest/fakes/${name}`
)

const SHIPPED_AS_SOURCE = [
	'(jest-)?expo',
	'@expo',
	'react-native',
	'@react-native',
	'@react-navigation',
	'standard-navigation',
	'@sentry',
	'@shopify',
	'@reduxjs',
	'@paralleldrive',
	'@noble',
	'@hookform',
	'immer',
	'lucide',
	'nativewind',
	'react-redux'
]

const SCRIPTS = '\\.[jt]sx?$'

function project(platform) {
	const preset = require(`jest-expo/${platform}/jest-preset`)
	const { [SCRIPTS]: script, ...assets } = preset.transform
	const plugins = [require.resolve('./jest/import-as-require.js')]
	return {
		displayName: platform,
		rootDir: __dirname,
		roots: ['<rootDir>/app', '<rootDir>/test'],
		testMatch: ['**/*.test.ts?(x)', `**/*.test.${platform}.ts?(x)`],
		testEnvironment: '<rootDir>/jest/environment.mjs',
		testEnvironmentOptions: preset.testEnvironmentOptions,
		haste: preset.haste,
		resolver: 'react-native-reanimated/jest/resolver',
		moduleFileExtensions: [...preset.moduleFileExtensions, 'mjs', 'cjs'],
		moduleNameMapper: {
			...preset.moduleNameMapper,
			'^@/(.*)$': '<rootDir>/app/$1'
		},
		transform: {
			...assets,
			'\\.m?[jt]sx?$': [script[0], { ...script[1], plugins }]
		},
		transformIgnorePatterns: [
			`/node_modules/(?!${SHIPPED_AS_SOURCE.join('|')})`,
			...preset.transformIgnorePatterns.slice(1),
			// Node loads these itself, to run the real server beside the tests.
			'/jest/environment'
		],
		setupFiles: [...preset.setupFiles, ...FAKES],
		setupFilesAfterEnv: ['<rootDir>/jest/each-test.ts']
	}
}

module.exports = {
	projects: ['ios', 'android'].map(project),
	// With a cold cache, the first test to open the app compiles all of it.
	testTimeout: 400_000,
	maxWorkers: 2,
	workerIdleMemoryLimit: '1500MB'
}
