import { expect, test } from 'vitest'

import {
	askForEmailChange,
	confirmEmailChange,
	updateProfile
} from '@crime-watch/contract/account'
import { getMe } from '@crime-watch/contract/auth'
import {
	badgeKindFor,
	getMyBadge,
	setOfficerDetails
} from '@crime-watch/contract/badges'
import { requestDeletion } from '@crime-watch/contract/erasure'
import { listMembers } from '@crime-watch/contract/members'

import { OPERATOR, write } from '#access/write'
import { markVerified } from '#features/identity'
import { proveAddress, provenPerson } from '#test/badges'
import { PASSWORD, castOf, emailedCode, enrol, newPerson } from '#test/cast'
import { startTestServer } from '#test/server'

const t = await startTestServer()
await t.operate(
	'set-force',
	'wexshire',
	'Wexshire Police',
	'wexshire.police.uk'
)
const badgeOf = async who => (await t.call(who, getMe)).badge
const DETAILS = { rank: 'PC', collarNumber: '4417', team: 'Licensing' }

test.each([
	['wexshire.police.uk', 'police', 'Wexshire Police'],
	['wexshire.pnn.police.uk', 'police', 'Wexshire Police'],
	['unheard-of.police.uk', 'police', 'unheard-of.police.uk'],
	['wexcombe.gov.uk', 'council', 'wexcombe.gov.uk'],
	['aberwex.gov.wales', 'council', 'aberwex.gov.wales'],
	['aberwex.llyw.cymru', 'council', 'aberwex.llyw.cymru'],
	['inverwex.gov.scot', 'council', 'inverwex.gov.scot']
])('a mailbox at %s earns a badge', async (domain, kind, label) => {
	expect(await badgeOf(await provenPerson(t, domain))).toEqual({
		kind,
		label
	})
})

test.each([
	'wexshire.police.uk.example.com',
	'wexshire-police.uk',
	'wexshirepolice.uk',
	'wexshire.po1ice.uk',
	'wexshire.police.co.uk',
	'wexcombe.gov.uk.example.com',
	'wexcombe-gov.uk',
	'wexcombegov.uk',
	'wexcombegov.co.uk',
	'inverwexgov.scot',
	'aberwex-llyw.cymru',
	'wexcombe-counci1.uk',
	'wexshire.polce.uk',
	'wexshire.poliice.uk',
	'wexshire.pol-ice.uk',
	'xn--plice-jua.uk',
	'gmail.com',
	'hotmail.co.uk'
])('%s can earn no badge, not even a business’s', domain => {
	expect(badgeKindFor(domain)).toBeNull()
})

test.each([
	'hollywood-bowl.example.com',
	'liverpoolcentral.example.com',
	'govan-arms.example.com'
])('%s is no look-alike, and can earn a business’s badge', domain => {
	expect(badgeKindFor(domain)).toBe('business')
})

test('a company address, a look-alike and a link in an email earn nothing', async () => {
	expect(await badgeOf(await provenPerson(t, 'example.com'))).toBeNull()
	expect(
		await badgeOf(await provenPerson(t, 'wexshire.police.uk.example.com'))
	).toBeNull()
	const linked = await newPerson(t, {
		email: 'link@wexshire.police.uk',
		verified: false
	})
	await write(t.server, OPERATOR, change =>
		markVerified(change, {
			userId: linked.id,
			email: linked.email,
			signedIn: false
		})
	)
	expect(await badgeOf(linked)).toBeNull()
	expect((await proveAddress(t, linked)).badge?.kind).toBe('police')
})

test('the scheme sees the badge, and a name cannot draw one', async () => {
	const { schemeId, params, member } = await castOf(t)
	const officer = await provenPerson(t, 'wexshire.police.uk', 'Priya Nandra')
	await enrol(t, schemeId, officer, 'authority')
	const { items } = await t.call(member, listMembers, { params })
	expect(items.filter(one => one.badge).map(one => one.displayName)).toEqual([
		'Priya Nandra'
	])
	const body = { displayName: 'Mel 🛡 Wexshire Police' }
	expect((await t.send(member, updateProfile, { body })).status).toBe(400)
})

test('badges follow the operator’s list of forces', async () => {
	const officer = await provenPerson(t, 'aldren.pnn.police.uk')
	await t.operate(
		'set-force',
		'aldren',
		'Aldren Constabulary',
		'aldren.police.uk'
	)
	expect((await badgeOf(officer)).label).toBe('Aldren Constabulary')
	await t.operate('remove-force', 'aldren')
	expect((await badgeOf(officer)).label).toBe('aldren.pnn.police.uk')
})

test('only an officer gives a rank, and it goes with the badge when the address changes', async () => {
	const councillor = await provenPerson(t, 'wexcombe.gov.uk')
	expect(
		(await t.send(councillor, setOfficerDetails, { body: DETAILS })).status
	).toBe(403)
	const officer = await provenPerson(t, 'wexshire.police.uk')
	await t.call(officer, setOfficerDetails, { body: DETAILS })
	expect((await t.call(officer, getMyBadge)).officer).toEqual(DETAILS)

	const email = 'retired@example.com'
	await t.call(officer, askForEmailChange, {
		body: { email, password: PASSWORD }
	})
	await t.call(officer, confirmEmailChange, {
		body: { code: await emailedCode(t, email) }
	})
	expect(await t.call(officer, getMyBadge)).toEqual({
		badge: null,
		expiresAt: null,
		officer: null
	})
})

test('erasing an officer erases their proof and their details', async () => {
	const officer = await provenPerson(t, 'wexshire.police.uk')
	await t.call(officer, setOfficerDetails, { body: DETAILS })
	await t.call(officer, requestDeletion, { body: { password: PASSWORD } })
	for (const table of ['domainProofs', 'officers'])
		expect(
			await t.db
				.selectFrom(table)
				.selectAll()
				.where('userId', '=', officer.id)
				.execute()
		).toEqual([])
})

test('a badge is warned of once, lapses after 180 days and returns with fresh proof', async () => {
	const officer = await provenPerson(t, 'wexshire.police.uk')
	const warnings = async () =>
		(await t.mailTo(officer.email)).filter(letter =>
			letter.subject.includes('fresh proof')
		)
	for (const days of [55, 55, 55]) {
		await t.advance({ days })
		await badgeOf(officer)
	}
	await t.operate('run-jobs', 'daily')
	expect(await warnings()).toHaveLength(0)
	for (const days of [2, 12]) {
		await t.advance({ days })
		await t.operate('run-jobs', 'daily')
		expect(await badgeOf(officer)).not.toBeNull()
		expect(await warnings()).toHaveLength(1)
	}
	await t.advance({ days: 1 })
	expect(await badgeOf(officer)).toBeNull()
	expect((await proveAddress(t, officer)).badge?.label).toBe(
		'Wexshire Police'
	)
})
