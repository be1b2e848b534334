import { expect, test } from 'vitest'

import {
	resendInvite,
	revokeInvite
} from '@crime-watch/contract/invite-follow-up'
import { createInvite } from '@crime-watch/contract/invites'
import { listMySchemes } from '@crime-watch/contract/my-schemes'

import { castOf, editMembership, enrol, newPerson } from '#test/cast'
import { startTestServer } from '#test/server'
import { openSocket } from '#test/socket'

const t = await startTestServer()

test('invitations awaiting reissue are on a Coordinator’s Members tile until each is dealt with', async () => {
	const { schemeId, params, coordinator, member } = await castOf(t)
	const secretary = await enrol(t, schemeId, await newPerson(t), 'member', [
		'member_manage'
	])
	const invite = async (email: string) => {
		const { id } = await t.call(secretary, createInvite, {
			params,
			body: { email, role: 'member' }
		})
		return { params: { schemeId, inviteId: id } }
	}
	const [first, second] = [
		await invite('una@example.com'),
		await invite('vic@example.com')
	]
	const onTile = async who =>
		(await t.call(who, listMySchemes)).items[0].counts.members
	const socket = await openSocket(t, coordinator)
	async function tilesRefreshed() {
		let frame = await socket.next('changed')
		while (!frame.topics.includes('schemes'))
			frame = await socket.next('changed')
	}
	expect(await onTile(coordinator)).toBe(0)

	await editMembership(t, schemeId, secretary, { status: 'removed' })
	await tilesRefreshed()
	expect([await onTile(coordinator), await onTile(member)]).toEqual([2, 0])
	await t.call(coordinator, resendInvite, first)
	await tilesRefreshed()
	expect(await onTile(coordinator)).toBe(1)
	await t.call(coordinator, revokeInvite, second)
	await tilesRefreshed()
	expect(await onTile(coordinator)).toBe(0)
})
