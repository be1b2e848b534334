import fastify from 'fastify'
import { expect, test } from 'vitest'

import { readConfig } from '#platform/config'

import { serveAppLinks } from './app-links.ts'

const print = (byte: string) => Array(32).fill(byte).join(':')

async function served(env: Record<string, string>) {
	const http = fastify()
	serveAppLinks(http, readConfig(env).appLinks)
	const read = async (name: string) =>
		(await http.inject(`/.well-known/${name}`)).json()
	return {
		apple: (await read('apple-app-site-association')).applinks.details,
		android: await read('assetlinks.json')
	}
}

test('links open only the app that the operator names', async () => {
	expect(await served({})).toEqual({ apple: [], android: [] })
	expect(
		await served({
			APP_ID: 'com.example.watch',
			APPLE_TEAM_ID: 'ABCDE12345',
			ANDROID_CERT_SHA256: `${print('aa')}, ${print('bb')}`
		})
	).toMatchObject({
		apple: [
			{
				appIDs: ['ABCDE12345.com.example.watch'],
				components: [{ '/': '/join/*' }, { '/': '/app/*' }]
			}
		],
		android: [
			{
				target: {
					package_name: 'com.example.watch',
					sha256_cert_fingerprints: [print('AA'), print('BB')]
				}
			}
		]
	})
})
