import { expect, test } from 'vitest'

import {
	askForEmailChange,
	askForReset,
	confirmEmailChange,
	resetPassword
} from '@crime-watch/contract/account'
import { getAgreement } from '@crime-watch/contract/agreements'
import { getMe, signIn } from '@crime-watch/contract/auth'
import { listMembers, updateMember } from '@crime-watch/contract/members'
import { listMySchemes } from '@crime-watch/contract/my-schemes'
import { listPosts } from '@crime-watch/contract/posts'

import {
	PASSWORD,
	type TestPerson,
	castOf,
	editMembership,
	emailedCode,
	enrol,
	newPerson
} from '#test/cast'
import { startTestServer } from '#test/server'

const t = await startTestServer()
const newPassword = 'marble heron ticket 38'

const ask = (email: string) => t.send(null, askForReset, { body: { email } })
const reset = (email: string, code: string, password = newPassword) =>
	t.send(null, resetPassword, {
		body: { email, code, newPassword: password }
	})

async function resetAndSignIn({ email }: TestPerson) {
	await ask(email)
	expect(await reset(email, await emailedCode(t, email))).toMatchObject({
		status: 204,
		body: undefined
	})
	return await t.call(null, signIn, {
		body: { email, password: newPassword }
	})
}

test('a stranger gets the same answers whether or not an address has an account', async () => {
	async function answersFor(email: string) {
		const replies = [
			await ask(email),
			await reset(email, '000000'),
			await reset(email, '000000', 'password1')
		]
		for (let again = 0; again < 5; again++) replies.push(await ask(email))
		return replies.map(({ status, body }) => ({ status, body }))
	}
	const unknown = await answersFor('nobody@example.com')
	expect(unknown.map(reply => reply.status)).toEqual([
		204, 400, 400, 204, 204, 204, 204, 429
	])
	expect(await answersFor((await newPerson(t)).email)).toEqual(unknown)
	expect(await t.mailTo('nobody@example.com')).toEqual([])
})

test('a reset ends every sign-in and leaves a verified member’s access alone', async () => {
	const { member, params } = await castOf(t)
	const again = await resetAndSignIn(member)
	expect((await t.send(member, getMe)).status).toBe(401)
	expect((await t.send(again, listPosts, { params })).status).toBe(200)
})

test('a code outlasts weak passwords, works once and dies after five wrong guesses', async () => {
	const { email } = await newPerson(t)
	await ask(email)
	const code = await emailedCode(t, email)
	for (let tried = 0; tried < 6; tried++)
		expect(
			(await reset(email, code, 'password1')).error.fields
		).toHaveProperty('newPassword')
	expect((await reset(email, code)).status).toBe(204)
	expect((await reset(email, code)).status).toBe(400)

	await ask(email)
	const next = await emailedCode(t, email)
	for (let tried = 0; tried < 5; tried++)
		await reset(email, next === '000000' ? '111111' : '000000')
	expect((await reset(email, next)).status).toBe(400)
})

test('an unverified account is held until a manager approves, and loses its pending move', async () => {
	const { schemeId, params, coordinator } = await castOf(t)
	const person = await enrol(
		t,
		schemeId,
		await newPerson(t, { verified: false })
	)
	await t.call(person, askForEmailChange, {
		body: { email: 'elsewhere@example.com', password: PASSWORD }
	})
	const code = await emailedCode(t, 'elsewhere@example.com')

	const holder = await resetAndSignIn(person)
	expect(holder.user.emailVerified).toBe(true)
	expect(
		(await t.send(holder, confirmEmailChange, { body: { code } })).status
	).toBe(400)
	expect((await t.send(holder, listPosts, { params })).status).toBe(403)
	expect(
		(await t.call(coordinator, listMembers, { params })).items
	).toContainEqual(
		expect.objectContaining({
			userId: person.id,
			status: 'suspended',
			awaitingApproval: true
		})
	)
	await t.call(coordinator, updateMember, {
		params: { schemeId, membershipId: person.membershipId },
		body: { status: 'active' }
	})
	expect((await t.send(holder, listPosts, { params })).status).toBe(200)
})

test('a sole Coordinator is held too, until the operator appoints them', async () => {
	const { scheme, schemeId, params, coordinator, member } = await castOf(t)
	const sole = await enrol(
		t,
		schemeId,
		await newPerson(t, { verified: false }),
		'coordinator'
	)
	await editMembership(t, schemeId, coordinator, { status: 'removed' })

	const holder = await resetAndSignIn(sole)
	expect((await t.send(holder, listPosts, { params })).status).toBe(403)
	expect((await t.send(holder, listMembers, { params })).status).toBe(403)
	expect((await t.send(holder, getAgreement, { params })).status).toBe(403)
	expect((await t.send(member, listPosts, { params })).status).toBe(200)
	await t.operate('appoint-coordinator', scheme.slug, sole.email)
	expect((await t.send(holder, listMembers, { params })).status).toBe(200)
})

test('a timed suspension neither lifts the hold when it runs out nor shows its reason', async () => {
	const { schemeId, params } = await castOf(t)
	const person = await enrol(
		t,
		schemeId,
		await newPerson(t, { verified: false })
	)
	const suspendedUntil = new Date(
		t.clock.now().getTime() + 3_600_000
	).toISOString()
	await editMembership(t, schemeId, person, {
		status: 'suspended',
		suspendedUntil,
		statusReason: 'Shared a photo'
	})
	const holder = await resetAndSignIn(person)
	expect((await t.call(holder, listMySchemes)).items).toMatchObject([
		{ membership: { statusReason: null } }
	])
	await t.advance({ hours: 2 })
	expect((await t.send(holder, listPosts, { params })).status).toBe(403)
})

test('a reset does not hide an earlier suspension from managers', async () => {
	const { params, schemeId, coordinator } = await castOf(t)
	const person = await enrol(
		t,
		schemeId,
		await newPerson(t, { verified: false })
	)
	await editMembership(t, schemeId, person, { status: 'suspended' })
	await resetAndSignIn(person)
	const { items } = await t.call(coordinator, listMembers, { params })
	expect(items.find(item => item.userId === person.id)).toMatchObject({
		awaitingApproval: true,
		statusReason: 'None.'
	})
})

test('wrong codes are throttled by network', async () => {
	const guess = () =>
		t.send(null, resetPassword, {
			body: {
				email: 'nobody@example.com',
				code: '000000',
				newPassword: 'password1'
			},
			ip: '127.0.0.9'
		})
	for (let tried = 0; tried < 60; tried++)
		expect((await guess()).status).toBe(400)
	expect((await guess()).status).toBe(429)
})

test('asking does nothing that depends on the address until its job runs', async () => {
	const { id, email } = await newPerson(t)
	const codes = () =>
		t.db
			.selectFrom('emailCodes')
			.select('purpose')
			.where('userId', '=', id)
			.execute()
	await ask(email)
	expect(await codes()).toEqual([])
	await t.drain()
	expect(await codes()).toEqual([{ purpose: 'reset' }])
})
