import { expect, test } from 'vitest'

import { getMe, signIn } from '@crime-watch/contract/auth'
import { listPosts } from '@crime-watch/contract/posts'
import { editScheme } from '@crime-watch/contract/schemes'
import {
	confirmTwoStep,
	getTwoStep,
	renewRecoveryCodes,
	startTwoStep,
	turnOffTwoStep
} from '@crime-watch/contract/two-step'

import { OPERATOR, write } from '#access/write'
import { PASSWORD, castOf, newPerson } from '#test/cast'
import { startTestServer } from '#test/server'
import { openSocket } from '#test/socket'
import { appCode, startSetUp, turnOnTwoStep } from '#test/two-step'

const t = await startTestServer()

async function enter({ email }, twoStepCode?, password = PASSWORD, ip?) {
	const { error } = await t.send(null, signIn, {
		body: { email, password, twoStepCode },
		ip
	})
	return error?.code ?? 'in'
}

async function protectedPerson() {
	const person = await newPerson(t)
	return { person, ...(await turnOnTwoStep(t, person)) }
}

const storedFor = ({ id }) =>
	t.db
		.selectFrom('authenticators')
		.selectAll()
		.where('userId', '=', id)
		.execute()

test('set-up needs the password and a code for the latest key, then ends other sign-ins', async () => {
	const person = await newPerson(t)
	const start = password =>
		t.send(person, startTwoStep, { body: { password } })
	const confirm = code => t.send(person, confirmTwoStep, { body: { code } })
	expect((await confirm('123456')).status).toBe(400)
	expect((await start('not it')).error.code).toBe('wrong_password')

	const abandoned = await startSetUp(t, person)
	const { key, uri } = await startSetUp(t, person)
	expect(new URL(uri).searchParams.get('secret')).toBe(key)
	const elsewhere = await t.call(null, signIn, {
		body: { email: person.email, password: PASSWORD }
	})
	expect((await confirm(appCode(t, abandoned.key))).status).toBe(400)

	const { recoveryCodes } = (await confirm(appCode(t, key))).body
	expect(new Set(recoveryCodes).size).toBe(10)
	expect((await t.call(person, getMe)).twoStepEnabled).toBe(true)
	expect((await t.send(elsewhere, getMe)).status).toBe(401)
	expect((await start(PASSWORD)).status).toBe(409)
	expect((await confirm(appCode(t, key, 1))).status).toBe(409)

	const stored = JSON.stringify(await storedFor(person)).replaceAll('-', '')
	for (const secret of [key, ...recoveryCodes])
		expect(stored).not.toContain(secret.replace('-', ''))
})

test('sign-in asks for a code only after the right password, and takes each once', async () => {
	const { person, key } = await protectedPerson()
	expect(await enter(person)).toBe('two_step_needed')
	expect(await enter(person, undefined, 'not it')).toBe('wrong_password')
	expect(await enter(person, appCode(t, key))).toBe('wrong_code')

	await t.advance({ minutes: 5 })
	expect(await enter(person, appCode(t, key), 'not it')).toBe(
		'wrong_password'
	)
	for (const steps of [-3, 3])
		expect(await enter(person, appCode(t, key, steps))).toBe('wrong_code')
	const code = appCode(t, key)
	const together = await Promise.all([1, 2, 3].map(() => enter(person, code)))
	expect(together.sort()).toEqual(['in', 'wrong_code', 'wrong_code'])
	expect(await enter(person, appCode(t, key, -1))).toBe('wrong_code')
	expect(await enter(person, appCode(t, key, 1))).toBe('in')
})

test('ten wrong codes from anywhere stop every use of a code for an hour', async () => {
	const { person, key } = await protectedPerson()
	for (let n = 1; n <= 10; n++)
		expect(
			await enter(person, 'AAAAA-AAAAA', PASSWORD, `192.0.2.${n}`)
		).toBe('wrong_code')
	const code = appCode(t, key, 1)
	expect(await enter(person, code)).toBe('too_often')
	const body = { password: PASSWORD, code }
	expect((await t.send(person, turnOffTwoStep, { body })).status).toBe(429)
	await t.advance({ minutes: 61 })
	expect(await enter(person, appCode(t, key))).toBe('in')
})

test('a recovery code works once, for its owner, until they are renewed', async () => {
	const { person, recoveryCodes } = await protectedPerson()
	const [first, second, third] = recoveryCodes
	expect(await enter((await protectedPerson()).person, first)).toBe(
		'wrong_code'
	)
	const together = await Promise.all([
		enter(person, first.toLowerCase().replace('-', ' ')),
		enter(person, first)
	])
	expect(together.sort()).toEqual(['in', 'wrong_code'])
	expect((await t.call(person, getTwoStep)).recoveryCodesLeft).toBe(9)

	const renewed = await t.call(person, renewRecoveryCodes, {
		body: { password: PASSWORD, code: second }
	})
	expect((await t.call(person, getTwoStep)).recoveryCodesLeft).toBe(10)
	expect(await enter(person, third)).toBe('wrong_code')
	expect(await enter(person, renewed.recoveryCodes[0])).toBe('in')
})

test('it opens and shuts a scheme that requires it, and open apps hear', async () => {
	const { params, coordinator, authority } = await castOf(t)
	await turnOnTwoStep(t, coordinator)
	await t.call(coordinator, editScheme, {
		params,
		body: { requireTwoStep: true }
	})
	const reading = async () =>
		(await t.send(authority, listPosts, { params })).status
	expect(await reading()).toBe(403)

	const { key, recoveryCodes } = await turnOnTwoStep(t, authority)
	expect(await reading()).toBe(200)

	const turnOff = async (password, code) =>
		(await t.send(authority, turnOffTwoStep, { body: { password, code } }))
			.status
	expect(await turnOff('not it', recoveryCodes[0])).toBe(401)
	expect(await turnOff(PASSWORD, 'AAAAA-AAAAA')).toBe(400)
	const own = await openSocket(t, authority)
	const colleague = await openSocket(t, coordinator)
	expect(await turnOff(PASSWORD, appCode(t, key, 1))).toBe(204)
	expect((await own.next('changed')).topics).toEqual(['me', 'schemes'])
	expect((await colleague.next('changed')).topics).toEqual(['members'])
	expect(await reading()).toBe(403)
	expect(await turnOff(PASSWORD, recoveryCodes[1])).toBe(409)
	expect(await enter(authority)).toBe('in')
})

test.each(['accountReclaimed', 'userErased'] as const)(
	'%s leaves none of it',
	async event => {
		const { person } = await protectedPerson()
		await write(t.server, OPERATOR, change =>
			change.emit(event, { userId: person.id, email: person.email })
		)
		expect(await storedFor(person)).toEqual([])
		expect(await enter(person)).toBe('in')
	}
)

test('the operator resets it for someone who has lost everything', async () => {
	const { person } = await protectedPerson()
	await expect(t.operate('reset-two-step')).rejects.toThrow(
		/Give the address/
	)
	await t.operate('reset-two-step', person.email.toUpperCase())
	expect((await t.send(person, getMe)).status).toBe(401)
	expect(await enter(person)).toBe('in')
})
