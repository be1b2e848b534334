import { describe, expect, test } from 'vitest'

import {
	sendVerification,
	signIn,
	signUp,
	verifyEmail
} from '@crime-watch/contract/auth'

import { PASSWORD, emailedCode, newPerson } from '#test/cast'
import { startTestServer } from '#test/server'

const t = await startTestServer()
const account = (email: string) => ({
	email,
	password: PASSWORD,
	displayName: 'Sam Reed'
})

describe('signing up', () => {
	test('stores an argon2id hash, and one account however the address is typed', async () => {
		const { user } = await t.call(null, signUp, {
			body: account(' Sam@Example.COM ')
		})
		expect(user).toMatchObject({
			email: 'sam@example.com',
			emailVerified: false,
			badge: null
		})
		const stored = await t.db
			.selectFrom('users')
			.select('passwordHash')
			.where('id', '=', user.id)
			.executeTakeFirstOrThrow()
		expect(stored.passwordHash).toMatch(/^\$argon2id\$/)
		expect(
			(await t.send(null, signUp, { body: account('SAM@example.com') }))
				.status
		).toBe(409)
	})

	test('refuses an easily guessed password and says why', async () => {
		const { status, error } = await t.send(null, signUp, {
			body: { ...account('weak@example.com'), password: 'password123' }
		})
		expect(status).toBe(400)
		expect(error.fields.password).toMatch(/common.*three unrelated words/)
	})

	test('lets sixty people in from one network at once', async () => {
		const replies = await Promise.all(
			Array.from({ length: 60 }, (_, n) =>
				t.send(null, signUp, {
					body: account(`guest${n}@example.com`),
					ip: '127.0.0.60'
				})
			)
		)
		expect(new Set(replies.map(reply => reply.status))).toEqual(
			new Set([200])
		)
	})
})

describe('verifying an address', () => {
	test('takes the emailed digits once, and a private server prints them', async () => {
		const who = await t.call(null, signUp, {
			body: account('once@example.com')
		})
		const code = await emailedCode(t, 'once@example.com')
		expect(t.printed.join('\n')).toContain(code)
		expect(
			(await t.call(who, verifyEmail, { body: { code } })).user
				.emailVerified
		).toBe(true)
		expect(
			(await t.send(who, verifyEmail, { body: { code } })).status
		).toBe(400)
	})

	test('five wrong guesses kill a code, and a new one works', async () => {
		const who = await t.call(null, signUp, {
			body: account('guess@example.com')
		})
		const code = await emailedCode(t, 'guess@example.com')
		const wrong = code === '000000' ? '000001' : '000000'
		for (let n = 0; n < 5; n++)
			await t.send(who, verifyEmail, { body: { code: wrong } })
		expect(
			(await t.send(who, verifyEmail, { body: { code } })).status
		).toBe(400)
		await t.call(who, sendVerification)
		const fresh = await emailedCode(t, 'guess@example.com')
		expect(
			(await t.send(who, verifyEmail, { body: { code: fresh } })).status
		).toBe(200)
	})

	test('a code expires', async () => {
		const who = await t.call(null, signUp, {
			body: account('late@example.com')
		})
		const code = await emailedCode(t, 'late@example.com')
		await t.advance({ minutes: 31 })
		expect(
			(await t.send(who, verifyEmail, { body: { code } })).status
		).toBe(400)
	})
})

describe('signing in', () => {
	const attempt = (
		email: string,
		password: string,
		ip: string,
		deviceProof?: string
	) => t.send(null, signIn, { body: { email, password, deviceProof }, ip })

	test('answers the same for a wrong password and an unknown address', async () => {
		const { email } = await newPerson(t)
		const wrong = await attempt(email, 'not it', '127.0.0.2')
		const unknown = await attempt(
			'nobody@example.com',
			'not it',
			'127.0.0.2'
		)
		expect(wrong.status).toBe(401)
		expect(unknown.body).toEqual(wrong.body)
	})

	test('throttles a stranger’s guesses without locking the owner out', async () => {
		const { email } = await newPerson(t)
		const { deviceProof } = (await attempt(email, PASSWORD, '127.0.0.3'))
			.body
		for (let n = 0; n < 10; n++)
			await attempt(email, `guess ${n}`, '127.0.0.3')
		expect((await attempt(email, PASSWORD, '127.0.0.3')).status).toBe(429)
		expect(
			(await attempt(email, PASSWORD, '127.0.0.3', deviceProof)).status
		).toBe(200)
		expect((await attempt(email, PASSWORD, '127.0.0.4')).status).toBe(200)
		await t.advance({ minutes: 15 })
		expect((await attempt(email, PASSWORD, '127.0.0.3')).status).toBe(200)
	})

	test('counts an IPv6 /64 as one network', async () => {
		const { email } = await newPerson(t)
		for (let n = 1; n <= 10; n++)
			await attempt(email, 'guess', `2001:db8::${n}`)
		expect((await attempt(email, 'guess', '2001:db8::ff')).status).toBe(429)
		expect((await attempt(email, 'guess', '2001:db8:1::1')).status).toBe(
			401
		)
	})

	test('never throttles success', async () => {
		const { email } = await newPerson(t)
		for (let n = 0; n < 12; n++)
			expect((await attempt(email, PASSWORD, '127.0.0.5')).status).toBe(
				200
			)
	})
})
