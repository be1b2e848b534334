import { expect, test } from 'vitest'

import { createInvite, redeemInvite } from '@crime-watch/contract/invites'
import { shift } from '@crime-watch/contract/london'
import {
	type MemberEdit,
	listMemberHistory,
	listMembers,
	removeMember,
	updateMembers
} from '@crime-watch/contract/members'
import { listMySchemes } from '@crime-watch/contract/my-schemes'
import { listNotices, readNotice } from '@crime-watch/contract/notices'
import { createPost } from '@crime-watch/contract/posts'
import { editScheme } from '@crime-watch/contract/schemes'

import { runSweeps } from '#access/sweeps'
import {
	type Cast,
	type TestMember,
	castOf,
	editMembership,
	enrol,
	newPerson
} from '#test/cast'
import { managedCast } from '#test/members'
import { startTestServer } from '#test/server'
import { openSocket } from '#test/socket'
import { turnOnTwoStep } from '#test/two-step'

const t = await startTestServer()
const inDays = (days: number) => shift(t.clock.now(), { days })
const sweep = () => runSweeps(t.server, 'everyMinute')

async function hasAccess(who: TestMember, { params }: Cast) {
	return (await t.send(who, listMembers, { params })).status === 200
}

async function rejoin(who: TestMember, { coordinator, params }: Cast) {
	const { code } = await t.call(coordinator, createInvite, {
		params,
		body: { email: who.email, role: 'member' }
	})
	return await t.send(who, redeemInvite, { body: { code } })
}

test('someone removed with a socket open hears no more, and keeps their other schemes', async () => {
	const cast = await managedCast(t)
	const { params, schemeId, coordinator, authority, member, at } = cast
	const elsewhere = await castOf(t, 'Harbour Pubs')
	await enrol(t, elsewhere.schemeId, member)
	const [removed, staying] = [
		await openSocket(t, member),
		await openSocket(t, authority)
	]

	await t.call(coordinator, removeMember, { params: at(member) })
	expect(await removed.next('access.ended')).toMatchObject({ schemeId })
	await removed.settle()
	removed.frames.length = 0
	await t.call(coordinator, createPost, {
		params,
		body: { title: 'Radio check', body: 'At ten.' }
	})
	await staying.next('notification.new')
	await expect.poll(() => JSON.stringify(staying.frames)).toContain('"posts"')
	await removed.settle()

	expect(removed.frames).toEqual([])
	expect(await hasAccess(member, cast)).toBe(false)
	expect(await hasAccess(member, elsewhere)).toBe(true)
})

test('a suspended person is told why and whom to ask, and gets access back on the day', async () => {
	const cast = await managedCast(t)
	const { coordinator, member, at, patch, read, noticesOf } = cast
	await patch(coordinator, member, {
		status: 'suspended',
		reason: 'Shared a PIN',
		suspendedUntil: inDays(3)
	})
	expect(await hasAccess(member, cast)).toBe(false)
	const [notice] = await noticesOf(member)
	expect(notice).toMatchObject({
		reason: 'Shared a PIN',
		ask: 'Cora Dunn',
		unread: true
	})
	expect((await t.mailTo(member.email))[0].text).toMatch(
		/access returns on[^]*Shared a PIN[^]*ask Cora Dunn/
	)
	await t.call(member, readNotice, { params: { noticeId: notice.id } })
	expect(
		(await t.call(member, listNotices, { query: { unread: true } })).items
	).toEqual([])

	await t.advance({ days: 3 })
	expect(await hasAccess(member, cast)).toBe(true)
	expect((await read(member)).status).toBe('active')
	await sweep()
	expect(await read(member)).toMatchObject({
		statusReason: null,
		suspendedUntil: null
	})
	expect(
		(await t.call(member, listMemberHistory, { params: at(member) }))
			.items[0].text
	).toBe('Crime Watch ended the suspension of Mel Brook')
})

test('once access is back, news of losing it no longer waits to be read', async () => {
	const { coordinator, member, patch, noticesOf } = await managedCast(t)
	for (const status of ['suspended', 'removed', 'active'] as const) {
		await patch(coordinator, member, { status })
		const notices = await noticesOf(member)
		expect(notices.filter(notice => notice.unread)).toEqual([notices[0]])
	}
})

test('the reason is not emailed to an address that nobody has proved', async () => {
	const { schemeId, coordinator, patch } = await managedCast(t)
	const unproved = await enrol(
		t,
		schemeId,
		await newPerson(t, { verified: false })
	)
	await patch(coordinator, unproved, { status: 'removed', reason: 'Theft' })
	const [{ text }] = await t.mailTo(unproved.email)
	expect(text).toContain('You have been removed')
	expect(text).not.toContain('Theft')
})

test('an end date brings one warning a week before, and ends access on the instant', async () => {
	const cast = await managedCast(t)
	const { coordinator, member, patch, read, noticesOf } = cast
	expect(
		(await patch(coordinator, member, { endsAt: inDays(-1) })).status
	).toBe(400)
	await patch(coordinator, member, { endsAt: inDays(10) })
	await sweep()
	expect(await t.mailTo(member.email)).toHaveLength(0)

	await t.advance({ days: 3 })
	await sweep()
	await sweep()
	expect(await t.mailTo(member.email)).toHaveLength(1)

	await t.advance({ days: 7 })
	expect(await hasAccess(member, cast)).toBe(false)
	await sweep()
	expect((await noticesOf(member))[0].text).toContain('reached its end date')
	await patch(coordinator, member, { status: 'active' })
	expect(await read(member)).toMatchObject({ status: 'active', endsAt: null })
})

test('an end date that is taken off and put back is warned of again', async () => {
	const { coordinator, member, patch, noticesOf } = await managedCast(t)
	for (const endsAt of [inDays(3), null, inDays(3)]) {
		await patch(coordinator, member, { endsAt })
		await sweep()
	}
	expect((await noticesOf(member))[0].text).toContain('ends on')
	expect(await t.mailTo(member.email)).toHaveLength(2)
})

test('a change to several people shortens no suspension and approves no held account', async () => {
	const { schemeId, params, coordinator, member, manager, patch, read } =
		await managedCast(t)
	await patch(coordinator, member, { status: 'suspended', reason: 'A leak' })
	await editMembership(t, schemeId, manager, {
		status: 'suspended',
		awaitingApproval: true
	})
	const outcomes = async (edit: MemberEdit) =>
		(
			await t.call(coordinator, updateMembers, {
				params,
				body: {
					membershipIds: [member.membershipId, manager.membershipId],
					edit
				}
			})
		).items.map(item => item.outcome)

	expect(
		await outcomes({
			status: 'suspended',
			reason: 'Closed for the winter',
			suspendedUntil: inDays(3)
		})
	).toEqual(['unchanged', 'unchanged'])
	expect(await read(member)).toMatchObject({
		statusReason: 'A leak',
		suspendedUntil: null
	})
	for (const edit of [
		{ suspendedUntil: inDays(3) },
		{ status: 'active' }
	] as const)
		expect(await outcomes(edit)).toEqual(['changed', 'refused'])
	expect((await read(manager)).awaitingApproval).toBe(true)
	expect(await outcomes({ status: 'removed' })).toEqual([
		'changed',
		'changed'
	])
})

test('leaving and rejoining does not shed a suspension', async () => {
	const cast = await managedCast(t)
	const { coordinator, member, at, patch, read } = cast
	await patch(coordinator, member, { status: 'suspended' })
	await t.call(member, removeMember, { params: at(member) })
	expect((await rejoin(member, cast)).error).toMatchObject({
		code: 'suspended'
	})
	expect(await read(member)).toMatchObject({
		status: 'removed',
		leftSuspended: true
	})

	await patch(coordinator, member, { status: 'active' })
	expect(await hasAccess(member, cast)).toBe(true)
})

test('someone whom a manager removed while suspended can be invited back', async () => {
	const cast = await managedCast(t)
	await cast.patch(cast.coordinator, cast.member, { status: 'suspended' })
	await cast.patch(cast.coordinator, cast.member, { status: 'removed' })
	expect((await rejoin(cast.member, cast)).status).toBe(200)
})

test('a suspended manager can leave but remove nobody else', async () => {
	const { coordinator, manager, member, at, patch } = await managedCast(t)
	await patch(coordinator, manager, { status: 'suspended' })
	expect(
		(await t.send(manager, removeMember, { params: at(member) })).status
	).toBe(403)
	expect(
		(await t.send(manager, removeMember, { params: at(manager) })).status
	).toBe(200)
})

test('a role change reaches the person’s open app', async () => {
	const { schemeId, coordinator, member, patch, noticesOf } =
		await managedCast(t)
	const socket = await openSocket(t, member)
	await patch(coordinator, member, { role: 'authority' })
	expect(await socket.next('changed')).toMatchObject({
		schemeId,
		topics: expect.arrayContaining(['schemes'])
	})
	expect((await noticesOf(member))[0].text).toBe('You are now an Authority.')
})

test('someone whose new role needs two-step sign-in is told by email that they are kept out', async () => {
	const cast = await managedCast(t)
	const { params, coordinator, member, manager, patch } = cast
	await turnOnTwoStep(t, coordinator)
	await turnOnTwoStep(t, manager)
	await t.call(coordinator, editScheme, {
		params,
		body: { requireTwoStep: true }
	})
	await patch(coordinator, member, { role: 'authority' })
	await patch(coordinator, manager, { role: 'authority' })

	expect(await hasAccess(member, cast)).toBe(false)
	expect((await t.mailTo(member.email))[0].text).toMatch(
		/now an Authority[^]*two-step sign-in[^]*\/app/
	)
	expect(await t.mailTo(manager.email)).toEqual([])
})

test('a membership held for approval turns the tile red for those who can give it', async () => {
	const { schemeId, params, coordinator, manager, member, patch } =
		await managedCast(t)
	const count = async (who: TestMember) =>
		(await t.call(who, listMySchemes)).items[0].counts.members
	await editMembership(t, schemeId, member, {
		status: 'suspended',
		awaitingApproval: true
	})
	expect([await count(coordinator), await count(manager)]).toEqual([1, 0])
	const { items } = await t.call(coordinator, listMembers, {
		params,
		query: { awaiting: true }
	})
	expect(items).toMatchObject([{ userId: member.id, awaitingApproval: true }])
	await patch(coordinator, member, { status: 'active' })
	expect(await count(coordinator)).toBe(0)
})
