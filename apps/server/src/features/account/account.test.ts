import { expect, test } from 'vitest'

import {
	askForEmailChange,
	askForReset,
	changePassword,
	confirmEmailChange,
	endOtherSignIns,
	endSignIn,
	getMutedTypes,
	listSignIns,
	muteType,
	resetPassword,
	updateProfile
} from '@crime-watch/contract/account'
import { getMe, signIn } from '@crime-watch/contract/auth'
import { listMembers } from '@crime-watch/contract/members'
import { createPost } from '@crime-watch/contract/posts'

import {
	PASSWORD,
	type TestPerson,
	castOf,
	editMembership,
	emailedCode,
	newPerson
} from '#test/cast'
import { startTestServer } from '#test/server'
import { openSocket } from '#test/socket'
import { aPhoto, canOpen, isStored, upload } from '#test/uploads'

const t = await startTestServer()
const newPassword = 'marble heron ticket 38'

const anotherDevice = ({ email }: TestPerson, deviceName?: string) =>
	t.call(null, signIn, { body: { email, password: PASSWORD, deviceName } })

async function askToMove(who: TestPerson, email: string) {
	await t.call(who, askForEmailChange, {
		body: { email, password: PASSWORD }
	})
	return { body: { code: await emailedCode(t, email) } }
}

test('a new name is found in the directory, and premises can be cleared', async () => {
	const { member, coordinator, params } = await castOf(t)
	await t.call(member, updateProfile, {
		body: { displayName: 'Zoë Lark', premises: 'The Crown' }
	})
	const { items } = await t.call(coordinator, listMembers, {
		params,
		query: { q: 'zoe' }
	})
	expect(items.map(item => item.displayName)).toEqual(['Zoë Lark'])
	expect(await t.call(member, updateProfile, { body: {} })).toMatchObject({
		premises: 'The Crown'
	})
	expect(
		await t.call(member, updateProfile, { body: { premises: ' ' } })
	).toMatchObject({ displayName: 'Zoë Lark', premises: null })
})

test('a photo is the person’s own image, seen only in their schemes, and erased when taken down', async () => {
	const { member, coordinator, authority, schemeId } = await castOf(t)
	const setPhoto = async (who: TestPerson, photoId: string | null) =>
		(await t.send(who, updateProfile, { body: { photoId } })).status
	const { id } = await upload(t, member, null, await aPhoto())
	expect(await setPhoto(coordinator, id)).toBe(404)
	expect(
		await setPhoto(member, (await upload(t, member, schemeId)).id)
	).toBeGreaterThanOrEqual(400)
	expect(await setPhoto(member, id)).toBe(200)
	const { pathname, search } = new URL((await t.call(member, getMe)).photoUrl)
	expect((await t.app.http.inject(pathname + search)).statusCode).toBe(200)

	await editMembership(t, schemeId, authority, { status: 'suspended' })
	expect(await canOpen(t, member, id)).toBe(true)
	expect(await canOpen(t, coordinator, id)).toBe(true)
	expect(await canOpen(t, authority, id)).toBe(false)
	expect(await canOpen(t, await newPerson(t), id)).toBe(false)

	await setPhoto(member, null)
	expect(await isStored(t, id)).toBe(false)
	expect((await t.call(member, getMe)).photoUrl).toBeNull()
})

test('a type that is switched off arrives silently', async () => {
	const { member, coordinator, params } = await castOf(t)
	for (const [type, muted] of [
		['post', true],
		['post', true],
		['vote', true],
		['vote', false]
	] as const)
		await t.call(member, muteType, { body: { type, muted } })
	expect(await t.call(member, getMutedTypes)).toEqual({
		mutedTypes: ['post']
	})
	await t.call(coordinator, createPost, {
		params,
		body: { title: 'Radio check', body: 'At ten.' }
	})
	expect(
		await t.db
			.selectFrom('notifications')
			.select('silent')
			.where('userId', '=', member.id)
			.where('type', '=', 'post')
			.execute()
	).toEqual([{ silent: true }])
})

test('devices are listed, and ending one cuts its socket', async () => {
	const person = await newPerson(t)
	const till = await anotherDevice(person, 'Till')
	const socket = await openSocket(t, till)
	const { items } = await t.call(person, listSignIns)
	expect(items).toMatchObject([
		{ current: true },
		{ current: false, deviceName: 'Till' }
	])
	await t.call(person, endSignIn, { params: { sessionId: items[1].id } })
	await socket.closed
	expect((await t.send(till, getMe)).status).toBe(401)

	await anotherDevice(person)
	await anotherDevice(person)
	await t.call(person, endOtherSignIns)
	expect((await t.call(person, listSignIns)).items).toMatchObject([
		{ current: true }
	])
})

test('changing a password needs the old one, and ends other sign-ins and a pending move', async () => {
	const person = await newPerson(t)
	const other = await anotherDevice(person)
	const move = await askToMove(person, 'pending@example.com')
	const change = (password: string, next: string) =>
		t.send(person, changePassword, {
			body: { password, newPassword: next }
		})
	expect((await change('wrong', newPassword)).error.code).toBe(
		'wrong_password'
	)
	expect(
		(await change(PASSWORD, 'password1')).error.fields.newPassword
	).toMatch(/three unrelated words/)
	expect((await change(PASSWORD, newPassword)).status).toBe(204)

	expect((await t.send(other, getMe)).status).toBe(401)
	expect((await t.send(person, confirmEmailChange, move)).status).toBe(400)
	await expect(anotherDevice(person)).rejects.toThrow('401')
	expect((await t.mailTo(person.email)).at(-1)?.subject).toMatch(
		/password was changed/
	)
})

test('an address changes only with its code, and the old one is told and can reset nothing', async () => {
	const person = await newPerson(t)
	const { email } = person
	await t.call(null, askForReset, { body: { email } })
	const code = await emailedCode(t, email)
	const refused = await t.send(person, askForEmailChange, {
		body: { email: 'moved@example.com', password: 'wrong' }
	})
	expect(refused.error.code).toBe('wrong_password')
	const move = await askToMove(person, 'moved@example.com')
	expect((await t.call(person, getMe)).email).toBe(email)

	expect(await t.call(person, confirmEmailChange, move)).toMatchObject({
		email: 'moved@example.com',
		emailVerified: true
	})
	expect((await t.mailTo(email)).at(-1)?.subject).toMatch(/another address/)
	for (const address of [email, 'moved@example.com'])
		expect(
			(
				await t.send(null, resetPassword, {
					body: { email: address, code, newPassword }
				})
			).status
		).toBe(400)
})

test('a taken address is revealed only to someone with its code', async () => {
	const [person, owner] = [await newPerson(t), await newPerson(t)]
	const move = await askToMove(person, owner.email)
	expect((await t.send(person, confirmEmailChange, move)).error.code).toBe(
		'email_taken'
	)
})
