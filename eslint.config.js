import expo from 'eslint-plugin-expo'
import react from 'eslint-plugin-react'
import hooks from 'eslint-plugin-react-hooks'
import { defineConfig, globalIgnores } from 'eslint/config'
import typescript from 'typescript-eslint'

import { serverLayers } from './scripts/lint/server-layers.js'
import { webSiblings } from './scripts/lint/web-siblings.js'

const TESTS = [
	'**/*.{test,spec}.{ts,tsx}',
	'**/examples.ts',
	'apps/*/{test,jest}/**'
]

const APP_BARRELS = [
	{
		name: 'lucide-react-native',
		message:
			'Import lucide-react-native/icons/NAME: the barrel adds 2.4 MB.',
		allowTypeImports: true
	},
	{
		name: '@expo-google-fonts/geist',
		message:
			'Import one weight, such as @expo-google-fonts/geist/400Regular.'
	}
]

/** Node and browsers have these, so no test would fail, but the phone's engine does not. */
const NOT_IN_HERMES = [
	...[
		'toSorted',
		'fromAsync',
		'toBase64',
		'fromBase64',
		'toHex',
		'fromHex',
		'getOrInsert',
		'getOrInsertComputed'
	].map(property => ({ property })),
	{ object: 'Intl' },
	{ object: 'Temporal' }
].map(missing => ({
	...missing,
	message: 'Hermes lacks it, or has only part.'
}))

export default defineConfig(
	globalIgnores([
		'**/{dist,.expo,.tools,test-results}/',
		'{data,demo-data}/',
		'apps/mobile/{android,ios}/'
	]),
	typescript.configs.strict,
	{
		plugins: {
			local: {
				rules: {
					'server-layers': serverLayers,
					'web-siblings': webSiblings
				}
			}
		},
		linterOptions: { reportUnusedDisableDirectives: 'error' },
		rules: {
			eqeqeq: ['error', 'smart'],
			'no-warning-comments': 'error',
			'local/web-siblings': 'error',
			// Route tables, socket frames and database tables grow by augmentation.
			'@typescript-eslint/no-empty-object-type': [
				'error',
				{ allowInterfaces: 'always' }
			],
			'@typescript-eslint/no-unused-vars': [
				'error',
				{ argsIgnorePattern: '^_', ignoreRestSiblings: true }
			]
		}
	},
	{
		files: ['**/*.{ts,tsx}'],
		ignores: [...TESTS, 'packages/contract/**'],
		rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' }
	},
	{
		files: ['{apps/server,packages/contract}/src/**/*.ts'],
		ignores: TESTS,
		languageOptions: {
			parserOptions: {
				project: 'apps/server/tsconfig.json',
				tsconfigRootDir: import.meta.dirname
			}
		},
		rules: {
			'@typescript-eslint/no-floating-promises': 'error',
			'@typescript-eslint/no-misused-promises': 'error'
		}
	},
	{
		files: ['apps/server/src/**/*.ts'],
		ignores: TESTS,
		rules: { 'local/server-layers': 'error' }
	},
	{
		files: ['packages/contract/src/**/*.ts'],
		ignores: TESTS,
		rules: {
			'no-restricted-imports': [
				'error',
				{
					patterns: [
						{
							regex: '^(?!\\./|\\.\\./[\\w-]+\\.ts$|(zod|postcode|date-fns)(/|$))',
							message:
								'The contract does no I/O, and imports only pure libraries.'
						}
					]
				}
			],
			'no-restricted-globals': [
				'error',
				...[
					'fetch',
					'process',
					'console',
					'WebSocket',
					'localStorage'
				].map(name => ({ name, message: 'The contract does no I/O.' }))
			]
		}
	},
	{
		files: ['apps/mobile/**/*.{ts,tsx}'],
		extends: [
			react.configs.flat.recommended,
			react.configs.flat['jsx-runtime'],
			hooks.configs.flat.recommended
		],
		plugins: { expo },
		settings: { react: { version: '19' } },
		rules: {
			'expo/no-dynamic-env-var': 'error',
			'expo/no-env-var-destructuring': 'error',
			'react/prop-types': 'off',
			'react-hooks/exhaustive-deps': 'error',
			'@typescript-eslint/no-require-imports': [
				'error',
				{ allow: ['\\.(png|ttf)$'] }
			]
		}
	},
	{
		files: ['apps/mobile/{app/**/*,App,index}.{ts,tsx}'],
		ignores: TESTS,
		rules: {
			'@typescript-eslint/no-restricted-imports': [
				'error',
				{
					paths: APP_BARRELS,
					patterns: [
						{
							regex: '^@crime-watch/server|/server/src/',
							message:
								'The app knows the server only by the contract.'
						}
					]
				}
			]
		}
	},
	{
		files: ['{apps/mobile/app,packages/contract/src}/**/*.{ts,tsx}'],
		ignores: [...TESTS, '**/*.web.{ts,tsx}'],
		rules: { 'no-restricted-properties': ['error', ...NOT_IN_HERMES] }
	},
	{
		files: [
			...TESTS,
			'apps/mobile/**/*.{js,cjs}',
			'apps/mobile/tailwind.config.ts'
		],
		rules: {
			'@typescript-eslint/no-non-null-assertion': 'off',
			'@typescript-eslint/no-require-imports': 'off'
		}
	}
)
