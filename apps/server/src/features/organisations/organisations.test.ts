import { sql } from 'kysely'
import { expect, test } from 'vitest'

import { getMe } from '@crime-watch/contract/auth'
import { requestDeletion } from '@crime-watch/contract/erasure'
import {
	answerOrganisationInvitation,
	createBusiness,
	inviteColleague,
	listColleagues,
	listCoverage,
	listMyOrganisations,
	removeColleague,
	renameBusiness,
	setAdministrator
} from '@crime-watch/contract/organisations'

import { proveAddress, provenPerson } from '#test/badges'
import { PASSWORD, newPerson } from '#test/cast'
import { bringInto, inviteTo, newBusiness, newForce } from '#test/organisations'
import { startTestServer } from '#test/server'

import { mayVouch } from './index.ts'

const t = await startTestServer()
const badgeOf = async who => (await t.call(who, getMe)).badge
const mine = who => t.call(who, listMyOrganisations)
const vouches = async ({ id }) =>
	(
		await t.db
			.selectFrom('users')
			.select(mayVouch('users.id', t.clock.now().toISOString()).as('may'))
			.where('id', '=', id)
			.executeTakeFirstOrThrow()
	).may

test('the operator sets up a council once, and only for a verified address', async () => {
	const [first, second] = [await newPerson(t), await newPerson(t)]
	const unproved = await newPerson(t, { verified: false })
	const appoint = (...args) => t.operate('appoint-administrator', ...args)
	await expect(
		appoint('council', 'Wexcombe Council', unproved.email)
	).rejects.toThrow('No account has verified')
	await expect(appoint('force', 'nowhere', first.email)).rejects.toThrow(
		'No force'
	)
	await expect(appoint('business', 'Kettle', first.email)).rejects.toThrow(
		'Say which'
	)
	await appoint('council', 'Wexcombe Council', first.email)
	await appoint('council', 'wexcombe council', second.email.toUpperCase())
	const [council] = (await mine(second)).items
	expect(council).toMatchObject({
		kind: 'council',
		name: 'Wexcombe Council',
		admin: true
	})
	expect(await t.operate('list-organisations')).toMatch(
		/Council +Wexcombe Council +2 /
	)
	const renaming = {
		params: { organisationId: council.id },
		body: { name: 'Another' }
	}
	expect((await t.send(first, renameBusiness, renaming)).status).toBe(403)
	expect(await vouches(first)).toBe(true)
})

test('a police badge vouches; a council badge or a force’s list alone does not', async () => {
	expect(await vouches(await provenPerson(t, 'wexshire.police.uk'))).toBe(
		true
	)
	expect(await vouches(await provenPerson(t, 'parish.gov.uk'))).toBe(false)
	expect(await vouches((await newForce(t)).admin)).toBe(false)
})

test('people join by consent, through a verified address', async () => {
	const force = await newForce(t)
	const { admin, params } = force
	const officer = await newPerson(t)
	const invitation = { params: await inviteTo(t, force, officer) }
	expect((await t.mailTo(officer.email)).at(-1).subject).toContain('invited')
	expect(
		(await t.call(admin, listColleagues, { params })).items
	).toHaveLength(1)
	await t.call(officer, answerOrganisationInvitation, {
		...invitation,
		body: { accept: false }
	})
	expect(await mine(officer)).toMatchObject({ items: [], invitations: [] })

	const squatter = await newPerson(t, { verified: false })
	for (const email of [squatter.email, 'nobody@example.com'])
		expect(
			(await t.send(admin, inviteColleague, { params, body: { email } }))
				.status
		).toBe(204)
	expect((await mine(squatter)).invitations).toEqual([])

	await bringInto(t, force, officer)
	for (const route of [listColleagues, listCoverage])
		expect((await t.send(officer, route, { params })).status).toBe(403)
	const second = await t.send(officer, answerOrganisationInvitation, {
		params: await inviteTo(t, await newForce(t), officer),
		body: { accept: true }
	})
	expect(second.error.code).toBe('one_public_body')
})

test('a business’s badge shows only the domain that each of its people has proved', async () => {
	const founder = await provenPerson(t, 'kettle.example.com')
	const chain = await newBusiness(t, founder, 'Any Name At All')
	const badge = { kind: 'business', label: 'kettle.example.com' }
	expect(await badgeOf(founder)).toEqual(badge)

	const later = await bringInto(
		t,
		chain,
		await newPerson(t, { email: 'later@kettle.example.com' })
	)
	const outsider = await bringInto(
		t,
		chain,
		await provenPerson(t, 'other.example.com')
	)
	const officer = await bringInto(
		t,
		chain,
		await provenPerson(t, 'wexshire.police.uk')
	)
	expect(await badgeOf(later)).toBeNull()
	expect((await proveAddress(t, later)).badge).toEqual(badge)
	expect(await badgeOf(outsider)).toBeNull()
	expect((await badgeOf(officer)).kind).toBe('police')

	await t.call(founder, removeColleague, {
		params: { ...chain.params, userId: later.id }
	})
	expect(await badgeOf(later)).toBeNull()
})

test('a force’s leaver needs fresh proof of their badge', async () => {
	const officer = await provenPerson(t, 'wexshire.police.uk')
	const { admin, params } = await newForce(t, officer)
	await t.call(admin, removeColleague, {
		params: { ...params, userId: officer.id }
	})
	expect([await badgeOf(officer), await vouches(officer)]).toEqual([
		null,
		false
	])
	expect((await proveAddress(t, officer)).badge.kind).toBe('police')
})

test('a business’s leaver cannot set up another under its badge', async () => {
	const domain = 'teapot.example.com'
	const chain = await newBusiness(t, await provenPerson(t, domain))
	const leaver = await bringInto(t, chain, await provenPerson(t, domain))
	await t.call(chain.admin, removeColleague, {
		params: { ...chain.params, userId: leaver.id }
	})
	await newBusiness(t, leaver)
	expect([
		await badgeOf(leaver),
		(await mine(leaver)).items[0].domain
	]).toEqual([null, null])
	expect((await proveAddress(t, leaver)).badge.label).toBe(domain)
})

test('a business cannot pass for the police or a council', async () => {
	const imitator = await provenPerson(t, 'wexshire-police.example.com')
	for (const name of [
		'Wexshire Police',
		'Wexshire P0lice',
		'Wexcombe Council'
	])
		expect(
			(await t.send(imitator, createBusiness, { body: { name } })).status
		).toBe(400)
	expect(
		await t.call(imitator, createBusiness, {
			body: { name: 'Wexshire Force' }
		})
	).toMatchObject({ kind: 'business', domain: null })
	expect(await badgeOf(imitator)).toBeNull()
	const unproved = await newPerson(t, { verified: false })
	expect(
		(await t.send(unproved, createBusiness, { body: { name: 'Kettle' } }))
			.status
	).toBe(403)
})

test('an organisation keeps an administrator, even against two requests at once', async () => {
	const chain = await newBusiness(t, await newPerson(t))
	const deputy = await bringInto(t, chain, await newPerson(t))
	const about = ({ id }) => ({ ...chain.params, userId: id })
	const set = (who, admin) =>
		t.send(who, setAdministrator, { params: about(who), body: { admin } })
	expect((await set(deputy, true)).status).toBe(403)
	expect(
		(
			await t.send(chain.admin, removeColleague, {
				params: about(chain.admin)
			})
		).error.code
	).toBe('last_administrator')
	await t.call(chain.admin, setAdministrator, {
		params: about(deputy),
		body: { admin: true }
	})
	const both = await Promise.all([
		set(deputy, false),
		set(chain.admin, false)
	])
	expect(both.map(reply => reply.status).sort()).toEqual([204, 409])
})

test('an erased administrator’s business passes on, and goes with its last person', async () => {
	const chain = await newBusiness(t, await newPerson(t))
	const deputy = await bringInto(t, chain, await newPerson(t))
	const erase = who =>
		t.call(who, requestDeletion, { body: { password: PASSWORD } })
	await erase(chain.admin)
	expect((await mine(deputy)).items).toMatchObject([{ admin: true }])
	await erase(deputy)
	expect(
		(
			await sql`select from organisations where id = ${chain.id}`.execute(
				t.db
			)
		).rows
	).toEqual([])
})
