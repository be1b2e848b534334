import { expect, test } from 'vitest'

import { revokeInvite } from '@crime-watch/contract/invite-follow-up'
import {
	acceptMyInvites,
	declineCode,
	listMyInvites,
	previewCode
} from '@crime-watch/contract/invite-replies'
import {
	inviteToSeveral,
	redeemInvite,
	sayCode
} from '@crime-watch/contract/invites'
import { listMySchemes } from '@crime-watch/contract/my-schemes'
import type { Role } from '@crime-watch/contract/roles'

import {
	type Cast,
	PASSWORD,
	castOf,
	editMembership,
	enrol,
	newPerson
} from '#test/cast'
import { inviteSteps, proofIn } from '#test/invites'
import { type SignIn, startTestServer } from '#test/server'

const t = await startTestServer()
const { address, invite, sweep } = inviteSteps(t)

const NEWCOMER = { displayName: 'Sam Ridley', password: PASSWORD }

async function send(
	who: SignIn,
	casts: Cast[],
	email: string,
	role: Role = 'member'
) {
	const schemeIds = casts.map(cast => cast.schemeId)
	return (
		await t.call(who, inviteToSeveral, { body: { email, role, schemeIds } })
	).items
}

async function threeSchemes() {
	const inviter = await newPerson(t)
	const casts = [
		await castOf(t, 'Abbey'),
		await castOf(t, 'Mill'),
		await castOf(t, 'Wharf')
	] as const
	for (const { schemeId } of casts)
		await enrol(t, schemeId, inviter, 'coordinator')
	return { inviter, casts: [...casts] }
}

async function invitedToThree(email = address()) {
	const { inviter, casts } = await threeSchemes()
	const invites = (await send(inviter, casts, email)).map(
		item => item.invite!
	)
	const letters = await t.mailTo(email)
	const [{ code }, ...rest] = invites as [(typeof invites)[0]]
	const alsoIds = (rest as typeof invites).map(one => one.id)
	return {
		inviter,
		casts,
		email,
		invites,
		letters,
		code,
		alsoIds,
		proof: proofIn(letters[0]?.text)
	}
}

async function schemesOf(who: SignIn) {
	return (await t.call(who, listMySchemes)).items.map(
		item => item.scheme.name
	)
}

test('one email holds a code for each scheme, and its link accepts them together', async () => {
	const { email, invites, letters, code, proof, alsoIds } =
		await invitedToThree()
	expect(letters).toHaveLength(1)
	expect(new Set(invites.map(one => one.code)).size).toBe(3)
	for (const one of invites)
		expect(letters[0]?.text).toContain(sayCode(one.code))
	expect(
		(await t.app.http.inject(`/join/${code}?proof=${proof}`)).body
	).toContain('Mill, Wharf')
	const { others } = await t.call(null, previewCode, {
		body: { code, proof }
	})
	expect(others.map(other => other.id)).toEqual(alsoIds)

	const joined = await t.call(null, redeemInvite, {
		body: { ...NEWCOMER, email, code, proof, alsoIds }
	})
	expect(joined.others).toMatchObject([{ reason: null }, { reason: null }])
	expect(await schemesOf(joined as SignIn)).toEqual([
		'Abbey',
		'Mill',
		'Wharf'
	])
})

test('a code alone, which one scheme’s managers can see, neither shows nor opens the others', async () => {
	const { casts, email, code, alsoIds } = await invitedToThree()
	expect((await t.app.http.inject(`/join/${code}`)).body).not.toContain(
		'Wharf'
	)
	for (const who of [null, casts[0]!.coordinator])
		expect(
			(await t.call(who, previewCode, { body: { code, email } })).others
		).toEqual([])
	const joined = await t.call(null, redeemInvite, {
		body: { ...NEWCOMER, email, code, alsoIds }
	})
	const { items } = await t.call(joined as SignIn, acceptMyInvites, {
		body: { inviteIds: alsoIds }
	})
	expect([...joined.others, ...items].filter(one => one.reason)).toHaveLength(
		4
	)
	expect(await schemesOf(joined as SignIn)).toEqual(['Abbey'])
})

test('each scheme checks permission and the ceiling, and gives its own outcome', async () => {
	const [inviter, guest] = [await newPerson(t), await newPerson(t)]
	const casts = []
	for (let count = 0; count < 7; count++) casts.push(await castOf(t))
	const [runs, manages, plain, suspended, hasGuest, hasInvited] = casts as [
		Cast,
		Cast,
		Cast,
		Cast,
		Cast,
		Cast
	]
	for (const { schemeId } of [runs, suspended, hasGuest, hasInvited])
		await enrol(t, schemeId, inviter, 'coordinator')
	await enrol(t, manages.schemeId, inviter, 'member', [
		'member_manage',
		'files_upload'
	])
	for (const person of [inviter, guest])
		await enrol(t, plain.schemeId, person)
	await editMembership(t, suspended.schemeId, inviter, {
		status: 'suspended'
	})
	await enrol(t, hasGuest.schemeId, guest)
	await invite(hasInvited, { email: guest.email })

	const items = await send(inviter, [...casts, runs], guest.email)
	expect(items.map(item => item.outcome)).toEqual([
		'new',
		'new',
		'refused',
		'refused',
		'member',
		'invited',
		'refused'
	])
	expect(items.map(item => item.invite?.permissions).slice(0, 3)).toEqual([
		['gallery_edit', 'files_upload'],
		['files_upload'],
		undefined
	])
	expect(
		await send(inviter, [runs, manages], address(), 'authority')
	).toMatchObject([
		{ outcome: 'new', invite: { role: 'authority' } },
		{
			outcome: 'refused',
			reason: 'Only a Coordinator can make someone an Authority.'
		}
	])
	expect(await send(inviter, casts.slice(6), address())).toMatchObject([
		{ outcome: 'refused' }
	])
})

test('an account is told once and accepts together, despite one that was withdrawn or lost its inviter', async () => {
	const guest = await newPerson(t)
	const { inviter, casts, invites } = await invitedToThree(guest.email)
	await invite(await castOf(t), { email: guest.email })
	const waiting = (await t.call(guest, listMyInvites)).items
	expect([
		waiting.length,
		new Set(waiting.map(one => one.letterId)).size
	]).toEqual([4, 2])
	expect(
		await t.db
			.selectFrom('notifications')
			.select('id')
			.where('userId', '=', guest.id)
			.execute()
	).toHaveLength(2)

	await t.call(inviter, revokeInvite, {
		params: { ...casts[0]!.params, inviteId: invites[0]!.id }
	})
	await editMembership(t, casts[2]!.schemeId, inviter, { status: 'removed' })
	const { items } = await t.call(guest, acceptMyInvites, {
		body: { inviteIds: invites.map(one => one.id) }
	})
	const withdrawn = expect.stringContaining('withdrawn')
	expect(items.map(item => item.reason)).toEqual([withdrawn, null, withdrawn])
	expect(await schemesOf(guest)).toEqual(['Mill'])
})

test('declining takes only those that are named', async () => {
	const guest = await newPerson(t)
	const { code, proof, alsoIds } = await invitedToThree(guest.email)
	await t.call(null, declineCode, {
		body: { code, proof, alsoIds: alsoIds.slice(0, 1) }
	})
	expect((await t.call(guest, listMyInvites)).items).toMatchObject([
		{ schemeName: 'Wharf' }
	])
})

test('the email counts once against the allowance, and stays one if it has to wait', async () => {
	const { inviter, casts } = await threeSchemes()
	await t.operate('mail-allowance', inviter.email, '1')
	const [first, second] = [address(), address()]
	for (const email of [first, second]) await send(inviter, casts, email)
	const subjects = async (email: string) =>
		(await t.mailTo(email)).map(letter => letter.subject)
	const one = [expect.stringMatching(/join 3 schemes$/)]
	await sweep()
	expect([await subjects(first), await subjects(second)]).toEqual([one, []])
	await t.advance({ days: 1, hours: 1 })
	await sweep()
	expect(await subjects(second)).toEqual(one)
})
