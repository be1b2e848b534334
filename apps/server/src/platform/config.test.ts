import { expect, test } from 'vitest'

import { ConfigError, readConfig } from '#platform/config'

const PUBLIC_URL = 'https://watch.example.com'

test('with no settings the server is private, on loopback', () => {
	expect(readConfig({ PUBLIC_URL: '', PORT: '' })).toMatchObject({
		isPrivate: true,
		host: '127.0.0.1',
		publicUrl: 'https://localhost:8443',
		trustProxy: false,
		secret: undefined
	})
})

test('a public server takes its address, sender and proxies', () => {
	const env = {
		PUBLIC_URL: `${PUBLIC_URL}/`,
		HOST: '0.0.0.0',
		TRUST_PROXY: '10.0.0.0/8, ::1'
	}
	expect(readConfig(env)).toMatchObject({
		isPrivate: false,
		publicUrl: PUBLIC_URL,
		mailFrom: 'Crime Watch <no-reply@watch.example.com>',
		trustProxy: ['10.0.0.0/8', '::1']
	})
})

test.each([
	['PORT', { PORT: 'eighty' }],
	['PORT', { PORT: '70000' }],
	['HOST', { HOST: '0.0.0.0' }],
	['PUBLIC_URL', { PUBLIC_URL: 'http://watch.example.com' }],
	['PUBLIC_URL', { PUBLIC_URL: `${PUBLIC_URL}/north` }],
	['DATABASE_URL', { DATABASE_URL: 'mysql://me:hunter2@localhost/watch' }],
	['SECRET', { SECRET: 'hunter2' }],
	['SMTP_URL', { SMTP_URL: 'mail.example.com' }],
	['MAIL_FROM', { MAIL_FROM: 'a@example.com\nBcc: b@example.com' }],
	['S3_ENDPOINT', { S3_BUCKET: 'watch' }],
	['TLS_KEY', { TLS_CERT: 'cert.pem' }],
	['TRUST_PROXY', { TRUST_PROXY: '10.0.0.1' }],
	['TRUST_PROXY', { PUBLIC_URL, TRUST_PROXY: 'true' }],
	['PUSH_RELAY_URL', { PUSH_RELAY_URL: 'relay' }],
	['LOG_LEVEL', { LOG_LEVEL: 'loud' }]
])('a bad %s is named in one line, without its value', (name, env) => {
	const read = () => readConfig(env)
	expect(read).toThrow(ConfigError)
	expect(read).toThrow(new RegExp(`^${name} (?!.*hunter2).*\\.$`))
})
