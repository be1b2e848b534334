import { expect, test } from 'vitest'

import {
	askForEmailChange,
	confirmEmailChange
} from '@crime-watch/contract/account'
import { exportMyData, requestDeletion } from '@crime-watch/contract/erasure'
import { startHandover } from '@crime-watch/contract/handovers'
import { createInvite } from '@crime-watch/contract/invites'

import { PASSWORD, castOf, emailedCode, newPerson } from '#test/cast'
import { inviteTo, newBusiness, plan } from '#test/organisations'
import { startTestServer } from '#test/server'

const t = await startTestServer()

async function move(person) {
	const email = `new.${person.email}`
	await t.call(person, askForEmailChange, {
		body: { email, password: PASSWORD }
	})
	await t.call(person, confirmEmailChange, {
		body: { code: await emailedCode(t, email) }
	})
}
const erase = person =>
	t.call(person, requestDeletion, { body: { password: PASSWORD } })
const invite = ({ coordinator, params }, { email }) =>
	t.call(coordinator, createInvite, {
		params,
		body: { email, role: 'member' }
	})
const rowsFor = ({ email }, table, column = 'email') =>
	t.db.selectFrom(table).selectAll().where(column, '=', email).execute()

test('erasure reaches what was sent to an earlier address, but not what its next holder was sent', async () => {
	const [shops, pubs] = [await castOf(t), await castOf(t, 'Harbour Pubs')]
	const sam = await newPerson(t)
	await invite(shops, sam)
	await inviteTo(t, await newBusiness(t, shops.coordinator), sam)
	await t.call(shops.member, startHandover, plan(t, sam, [shops]))
	await move(sam)
	expect((await t.call(sam, exportMyData)).earlierAddresses).toMatchObject([
		{ email: sam.email }
	])
	await t.advance({ minutes: 1 })
	const later = await invite(pubs, sam)
	await t.drain()

	await erase(sam)
	expect(await rowsFor(sam, 'invites')).toMatchObject([{ id: later.id }])
	expect(await rowsFor(sam, 'organisationInvitations')).toEqual([])
	expect(await rowsFor(sam, 'handovers', 'successorEmail')).toEqual([])
	expect(await rowsFor(sam, 'pastAddresses')).toEqual([])
	expect(await t.mailTo(sam.email)).toEqual([])
})

test('an address that was never verified may be someone else’s, and keeps its invitations', async () => {
	const mistyped = await newPerson(t, { verified: false })
	await invite(await castOf(t), mistyped)
	await move(mistyped)
	await erase(mistyped)
	expect(await rowsFor(mistyped, 'invites')).toHaveLength(1)
})
