import { expect, test } from 'vitest'

import { getMe, refresh, signOut } from '@crime-watch/contract/auth'
import { BACKGROUND_HEADER } from '@crime-watch/contract/route'
import { SOCKET_CLOSE } from '@crime-watch/contract/socket'

import { newPerson } from '#test/cast'
import { startTestServer } from '#test/server'
import { openSocket } from '#test/socket'

const t = await startTestServer()
const swap = (refreshToken: string, headers = {}) =>
	t.send(null, refresh, { body: { refreshToken }, headers })
const statusWith = async (accessToken: string) =>
	(
		await t.send(null, getMe, {
			headers: { authorization: `Bearer ${accessToken}` }
		})
	).status

test('a retry after a lost reply is given the same successor', async () => {
	const { refreshToken } = await newPerson(t)
	const lost = await swap(refreshToken)
	const retry = await swap(refreshToken)
	expect(lost.body.refreshToken).not.toBe(refreshToken)
	expect(retry.body.refreshToken).toBe(lost.body.refreshToken)
	expect((await swap(retry.body.refreshToken)).status).toBe(200)
})

test('using a token whose successor has been used ends the sign-in', async () => {
	const { refreshToken: first } = await newPerson(t)
	const second = (await swap(first)).body
	const third = (await swap(second.refreshToken)).body
	expect((await swap(first)).status).toBe(401)
	expect((await swap(third.refreshToken)).status).toBe(401)
	expect(await statusWith(third.accessToken)).toBe(401)
})

test('a made-up token cannot end someone’s sign-in', async () => {
	const { refreshToken } = await newPerson(t)
	const forged = refreshToken.replace('.0.', '.7.')
	expect((await swap(forged)).status).toBe(401)
	await t.call(null, signOut, { body: { refreshToken: forged } })
	expect((await swap(refreshToken)).status).toBe(200)
})

test('signing out stops the access token and cuts the socket', async () => {
	const person = await newPerson(t)
	const { closed } = await openSocket(t, person)
	await t.call(null, signOut, { body: { refreshToken: person.refreshToken } })
	expect(await closed).toBe(SOCKET_CLOSE.signedOut)
	expect(await statusWith(person.accessToken)).toBe(401)
})

test('an access token lasts 15 minutes', async () => {
	const { accessToken } = await newPerson(t)
	await t.advance({ minutes: 14 })
	expect(await statusWith(accessToken)).toBe(200)
	await t.advance({ minutes: 1 })
	expect(await statusWith(accessToken)).toBe(401)
})

test('a sign-in lapses after 60 days, and background checks do not put that off', async () => {
	const [idle, busy] = [await newPerson(t), await newPerson(t)]
	await t.advance({ days: 59 })
	const checked = await swap(idle.refreshToken, { [BACKGROUND_HEADER]: '1' })
	const used = await swap(busy.refreshToken)
	await t.advance({ days: 2 })
	expect((await swap(checked.body.refreshToken)).status).toBe(401)
	expect((await swap(used.body.refreshToken)).status).toBe(200)
})
