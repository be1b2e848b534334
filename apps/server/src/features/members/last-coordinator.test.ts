import { expect, test } from 'vitest'

import { createInvite } from '@crime-watch/contract/invites'
import { shift } from '@crime-watch/contract/london'
import { removeMember, updateMembers } from '@crime-watch/contract/members'
import { LAST_COORDINATOR } from '@crime-watch/contract/policy'

import { managedCast } from '#test/members'
import { startTestServer } from '#test/server'

const t = await startTestServer()
const endsAt = shift(t.clock.now(), { days: 30 })

test('the last Coordinator cannot leave, step down, be suspended or get an end date', async () => {
	const { params, coordinator, member, at, add, patch } = await managedCast(t)
	await patch(coordinator, await add('Sue Spender', 'coordinator'), {
		status: 'suspended'
	})
	await t.call(coordinator, createInvite, {
		params,
		body: { email: 'next@example.com', role: 'coordinator' }
	})
	const seasonal = await add('Sol Season', 'coordinator')
	await patch(coordinator, seasonal, { endsAt })

	for (const actor of [coordinator, seasonal])
		for (const reply of [
			await t.send(actor, removeMember, { params: at(coordinator) }),
			await patch(actor, coordinator, { status: 'removed' }),
			await patch(actor, coordinator, { status: 'suspended' }),
			await patch(actor, coordinator, { role: 'member' }),
			await patch(actor, coordinator, { endsAt })
		])
			expect(reply).toMatchObject({
				status: 409,
				error: { message: LAST_COORDINATOR }
			})

	const { items } = await t.call(seasonal, updateMembers, {
		params,
		body: {
			membershipIds: [coordinator.membershipId, member.membershipId],
			edit: { status: 'removed' }
		}
	})
	expect(items).toMatchObject([
		{ outcome: 'refused', reason: LAST_COORDINATOR },
		{ outcome: 'changed' }
	])
})

test('a sole Coordinator can still suspend a Member, and can leave once there is another', async () => {
	const { coordinator, authority, member, at, patch } = await managedCast(t)
	expect(
		(await patch(coordinator, member, { status: 'suspended' })).status
	).toBe(200)
	await patch(coordinator, authority, { role: 'coordinator' })
	expect(
		(await t.call(coordinator, removeMember, { params: at(coordinator) }))
			.status
	).toBe('removed')
})

test('when two Coordinators demote each other at once, one always remains', async () => {
	const { schemeId, coordinator: one, add, patch } = await managedCast(t)
	const other = await add('Otto Other', 'coordinator')
	for (let round = 0; round < 50; round++) {
		const replies = await Promise.all([
			patch(one, other, { role: 'member' }),
			patch(other, one, { role: 'member' })
		])
		expect(replies.map(reply => reply.status).sort()).toEqual([200, 403])
		const [winner, loser] =
			replies[0].status === 200 ? [one, other] : [other, one]
		expect(
			await t.db
				.selectFrom('memberships')
				.select('userId')
				.where('schemeId', '=', schemeId)
				.where('role', '=', 'coordinator')
				.execute()
		).toEqual([{ userId: winner.id }])
		await patch(winner, loser, { role: 'coordinator' })
	}
})
