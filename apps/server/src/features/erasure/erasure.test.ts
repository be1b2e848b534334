import { expect, test } from 'vitest'

import {
	cancelDeletion,
	confirmDeletion,
	getDeletion,
	listDeletions,
	requestDeletion
} from '@crime-watch/contract/erasure'
import { listMySchemes } from '@crime-watch/contract/my-schemes'
import { closeScheme, createScheme } from '@crime-watch/contract/schemes'

import { OPERATOR, write } from '#access/write'
import { PASSWORD, castOf, editMembership, enrol, newPerson } from '#test/cast'
import { startTestServer } from '#test/server'

const t = await startTestServer()

const ask = (who, password = PASSWORD) =>
	t.send(who, requestDeletion, { body: { password } })
const confirm = ({ coordinator, params }, { membershipId }, as = coordinator) =>
	t.send(as, confirmDeletion, { params: { ...params, membershipId } })
const rowOf = ({ id }) =>
	t.db
		.selectFrom('users')
		.selectAll()
		.where('id', '=', id)
		.executeTakeFirstOrThrow()
const isErased = async who => (await rowOf(who)).erasedAt !== null
const tileCount = async who =>
	(await t.call(who, listMySchemes)).items[0].counts.members

async function inTwoSchemes() {
	const shops = await castOf(t)
	const pubs = await castOf(t, 'Harbour Pubs')
	return {
		shops,
		pubs,
		mel: shops.member,
		melInPubs: await enrol(t, pubs.schemeId, shops.member)
	}
}

test('asking takes the password, and is done once', async () => {
	const { member } = await castOf(t)
	expect((await ask(member, 'not the password')).error.code).toBe(
		'wrong_password'
	)
	expect((await t.send(member, cancelDeletion)).status).toBe(409)
	expect((await ask(member)).status).toBe(204)
	expect((await ask(member)).error.code).toBe('already_requested')
})

test('each scheme is asked, and the last confirmation erases', async () => {
	const { shops, pubs, mel, melInPubs } = await inTwoSchemes()
	expect((await confirm(shops, mel)).status, 'before asking').toBe(404)
	await ask(mel)
	expect(await tileCount(shops.coordinator)).toBe(1)
	expect(await tileCount(shops.authority)).toBe(0)
	expect(
		await t.call(pubs.coordinator, listDeletions, { params: pubs.params })
	).toMatchObject({
		items: [{ person: { id: mel.id } }]
	})
	expect((await confirm(shops, mel, shops.authority)).status).toBe(403)

	await confirm(shops, mel)
	expect(await tileCount(shops.coordinator)).toBe(0)
	expect((await t.call(mel, getDeletion)).schemes).toMatchObject([
		{ name: 'Harbour Pubs', confirmedAt: null },
		{ name: 'Riverside Shops', confirmedAt: expect.any(String) }
	])

	await confirm(pubs, melInPubs)
	expect(await isErased(mel)).toBe(true)
	expect((await t.send(mel, getDeletion)).status).toBe(401)
})

test('two schemes that confirm at once erase the account', async () => {
	const { shops, pubs, mel, melInPubs } = await inTwoSchemes()
	await ask(mel)
	const replies = await Promise.all([
		confirm(shops, mel),
		confirm(pubs, melInPubs)
	])
	expect(replies.map(reply => reply.status)).toEqual([204, 204])
	expect(await isErased(mel)).toBe(true)
})

test('cancelling forgets the confirmations and takes back the notifications', async () => {
	const { shops, pubs, mel, melInPubs } = await inTwoSchemes()
	await ask(mel)
	await confirm(shops, mel)
	const notified = t.db
		.selectFrom('notifications')
		.select('userId')
		.where('targetId', '=', melInPubs.membershipId)
	expect(await notified.execute()).toEqual([{ userId: pubs.coordinator.id }])
	await t.call(mel, cancelDeletion)
	expect(await notified.execute()).toEqual([])
	expect((await confirm(pubs, melInPubs)).status).toBe(404)
	await ask(mel)
	await confirm(pubs, melInPubs)
	expect(await isErased(mel)).toBe(false)
})

test('someone with no scheme to ask is erased at once', async () => {
	const loner = await newPerson(t)
	expect((await ask(loner)).status).toBe(204)
	expect(await isErased(loner)).toBe(true)
})

test('a sole Coordinator must hand over or close the scheme', async () => {
	const { coordinator, params } = await castOf(t)
	expect(await ask(coordinator)).toMatchObject({
		status: 409,
		error: {
			code: 'last_coordinator',
			message: expect.stringContaining('Riverside Shops')
		}
	})
	expect((await rowOf(coordinator)).deletionRequestedAt).toBeNull()
	await t.call(coordinator, closeScheme, { params, body: {} })
	await ask(coordinator)
	expect(await isErased(coordinator)).toBe(true)
})

test('of two Coordinators who ask at once, one is refused and confirms the other', async () => {
	for (let round = 0; round < 5; round++) {
		const cast = await castOf(t)
		const pair = [cast.coordinator, cast.member]
		await editMembership(t, cast.schemeId, cast.member, {
			role: 'coordinator'
		})
		const statuses = (await Promise.all(pair.map(who => ask(who)))).map(
			reply => reply.status
		)
		expect(statuses.toSorted()).toEqual([204, 409])
		const [leaver, stayer] = statuses[0] === 204 ? pair : pair.toReversed()
		expect((await confirm(cast, leaver, leaver)).status, 'their own').toBe(
			404
		)
		await confirm(cast, leaver, stayer)
		expect(await isErased(leaver)).toBe(true)
	}
})

test('someone who has asked cannot found a scheme', async () => {
	const { member } = await castOf(t)
	await ask(member)
	const { error } = await t.send(member, createScheme, {
		body: {
			name: 'Late Shops',
			type: 'shop',
			town: 'Avonbridge',
			slug: 'late-shops'
		}
	})
	expect(error.code).toBe('last_coordinator')
})

test('erasure comes on day 30 regardless, unless cancelled', async () => {
	const { member, authority } = await castOf(t)
	await ask(member)
	await ask(authority)
	await t.call(authority, cancelDeletion)
	await t.advance({ days: 29, hours: 23 })
	await t.operate('run-jobs', 'daily')
	expect(await isErased(member)).toBe(false)
	await t.advance({ hours: 1 })
	await t.operate('run-jobs', 'daily')
	expect(await isErased(member)).toBe(true)
	expect(await isErased(authority)).toBe(false)
})

test('reclaiming an account cancels its last holder’s request', async () => {
	const { member } = await castOf(t)
	await ask(member)
	await write(t.server, OPERATOR, change =>
		change.emit('accountReclaimed', { userId: member.id })
	)
	expect((await rowOf(member)).deletionRequestedAt).toBeNull()
})

test('day 30 erases a Coordinator even if the other has since been put on hold', async () => {
	const { schemeId, coordinator } = await castOf(t)
	const other = await enrol(t, schemeId, await newPerson(t), 'coordinator')
	await ask(coordinator)
	await write(t.server, OPERATOR, change =>
		change.emit('accountReclaimed', { userId: other.id })
	)
	await t.advance({ days: 30 })
	await t.operate('run-jobs', 'daily')
	expect(await isErased(coordinator)).toBe(true)
})
