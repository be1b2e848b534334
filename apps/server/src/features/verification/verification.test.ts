import { expect, test } from 'vitest'

import {
	getListing,
	listDirectory,
	setListing
} from '@crime-watch/contract/directory'
import { listMySchemes } from '@crime-watch/contract/my-schemes'
import { listNotices } from '@crime-watch/contract/notices'
import {
	getVerification,
	vouchForScheme
} from '@crime-watch/contract/verification'

import { castOf, enrol } from '#test/cast'
import { newOfficer } from '#test/officers'
import { startTestServer } from '#test/server'

const t = await startTestServer({ PUBLIC_URL: 'https://watch.example.com' })

const isVerified = async ({ member }) =>
	(await t.call(member, listMySchemes)).items[0].scheme.verified
const vouch = async (who, { params }) =>
	(await t.send(who, vouchForScheme, { params })).status
const officerIn = async ({ schemeId }, role = 'authority', kind = 'police') =>
	enrol(t, schemeId, await newOfficer(t, kind), role)
const operatorSees = async ({ scheme }) =>
	(await t.operate('list-schemes'))
		.split('\n')
		.find(line => line.startsWith(`${scheme.slug} `))

test('on a public server a scheme is unverified until the operator says so', async () => {
	const cast = await castOf(t)
	expect(await isVerified(cast)).toBe(false)
	expect(await operatorSees(cast)).toMatch(/not verified$/)
	expect(await t.operate('verify-scheme', cast.scheme.slug)).toBe(
		'Riverside Shops is verified.'
	)
	expect(await isVerified(cast)).toBe(true)
	await expect(t.operate('verify-scheme', 'nowhere')).rejects.toThrow(
		/No scheme/
	)
	await expect(t.operate('unverify-scheme')).rejects.toThrow(/Say which/)
})

test('only an Authority with a fresh police badge vouches, and the operator sees who', async () => {
	const cast = await castOf(t)
	const lapsed = await officerIn(cast)
	await t.db
		.updateTable('users')
		.set({ badgeExpiresAt: t.clock.now().toISOString() })
		.where('id', '=', lapsed.id)
		.execute()
	for (const who of [
		cast.coordinator,
		cast.authority,
		lapsed,
		await officerIn(cast, 'member'),
		await officerIn(cast, 'coordinator'),
		await officerIn(cast, 'authority', 'business'),
		// Any parish or agency has a gov.uk mailbox.
		await officerIn(cast, 'authority', 'council'),
		await newOfficer(t)
	])
		expect(await vouch(who, cast)).toBe(403)
	expect(await isVerified(cast)).toBe(false)

	const officer = await officerIn(cast)
	expect(await vouch(officer, cast)).toBe(200)
	expect(await vouch(officer, cast)).toBe(409)
	expect(await isVerified(cast)).toBe(true)
	expect(await t.call(cast.member, getVerification, cast)).toMatchObject({
		vouchedBy: { id: officer.id, badge: { kind: 'police' } },
		official: false
	})
	expect(await operatorSees(cast)).toContain(
		`vouched for by Priya Nandra (${officer.email})`
	)
})

test('someone who belongs to a council that the operator set up can vouch', async () => {
	const cast = await castOf(t)
	const warden = await officerIn(cast, 'authority', 'council')
	const now = t.clock.now().toISOString()
	await t.db
		.insertInto('organisations')
		.values({
			id: 'council',
			kind: 'council',
			name: 'Wexshire Council',
			createdAt: now
		})
		.execute()
	await t.db
		.insertInto('organisationPeople')
		.values({
			organisationId: 'council',
			userId: warden.id,
			admin: false,
			joinedAt: now
		})
		.execute()
	expect(await vouch(warden, cast)).toBe(200)
})

test('withdrawal unlists the scheme, and only the operator can undo it', async () => {
	const cast = await castOf(t)
	const { params, coordinator, scheme } = cast
	const body = { listed: true }
	const list = () => t.send(coordinator, setListing, { params, body })
	expect((await list()).error.code).toBe('not_verified')
	const officer = await officerIn(cast)
	await vouch(officer, cast)
	await list()
	expect((await t.call(officer, listDirectory)).items).toHaveLength(1)

	await t.operate('unverify-scheme', scheme.slug)
	expect(await isVerified(cast)).toBe(false)
	expect((await t.call(officer, listDirectory)).items).toEqual([])
	expect((await t.call(coordinator, listNotices)).items[0].text).toContain(
		'has withdrawn'
	)
	expect(await operatorSees(cast)).toMatch(/withdrawn .*Priya Nandra/)
	expect(await vouch(officer, cast)).toBe(403)
	expect(await vouch(await officerIn(cast), cast)).toBe(403)

	await t.operate('verify-scheme', scheme.slug)
	expect(await t.call(coordinator, getVerification, cast)).toMatchObject({
		verifiedAt: expect.any(String),
		vouchedBy: null,
		withdrawn: false
	})
	expect(await t.call(coordinator, getListing, cast)).toEqual({
		listed: false
	})
})
