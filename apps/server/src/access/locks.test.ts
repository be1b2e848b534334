import { sql } from 'kysely'
import { describe, expect, test } from 'vitest'

import { createInvite, inviteInBulk } from '@crime-watch/contract/invites'
import { type MemberEdit, removeMember } from '@crime-watch/contract/members'
import type { Role } from '@crime-watch/contract/roles'

import { OPERATOR, write } from '#access/write'
import type { Cast, TestMember } from '#test/cast'
import { onPostgres } from '#test/database'
import { inviteSteps } from '#test/invites'
import { managedCast } from '#test/members'
import { overlap } from '#test/overlap'
import { startTestServer } from '#test/server'

const t = await startTestServer()
const { address, offer, reread } = inviteSteps(t)

const inviting =
	(cast: Cast, inviter: TestMember, email = address()) =>
	() =>
		t.send(inviter, createInvite, offer(cast, { email }))

const statuses = ({ replies }: { replies: { status: number }[] }) =>
	replies.map(reply => reply.status)

describe.each<[string, Role, MemberEdit]>([
	['loses the permission', 'member', { take: ['member_manage'] }],
	['is demoted from Authority', 'authority', { role: 'member' }],
	['is demoted from Coordinator', 'coordinator', { role: 'member' }],
	['is suspended', 'member', { status: 'suspended' }],
	['is removed', 'member', { status: 'removed' }]
])('an inviter who %s', (_, role, edit) => {
	async function scene() {
		const cast = await managedCast(t)
		const inviter = await cast.add('Ivy Tate', role, ['member_manage'])
		const unseat = () => cast.patch(cast.coordinator, inviter, edit)
		return { cast, inviter, unseat }
	}

	test('loses the invitation that they are making', async () => {
		const { cast, inviter, unseat } = await scene()
		const race = await overlap(t, inviting(cast, inviter), unseat)
		expect(statuses(race)).toEqual([200, 200])
		expect((await reread(cast, race.replies[0]?.body)).state).toBe(
			'revoked'
		)
	})

	test('cannot invite or change anyone while that is being saved', async () => {
		const { cast, inviter, unseat } = await scene()
		const race = await overlap(t, unseat, inviting(cast, inviter), () =>
			cast.patch(inviter, cast.member, { give: ['member_manage'] })
		)
		expect(statuses(race)).toEqual([200, 403, 403])
	})
})

test('further invitations cannot overtake a removal that is waiting', async () => {
	const cast = await managedCast(t)
	const { coordinator, manager, at } = cast
	const race = await overlap(
		t,
		inviting(cast, manager),
		() => t.send(coordinator, removeMember, { params: at(manager) }),
		inviting(cast, manager)
	)
	expect(statuses(race)).toEqual([200, 200, 403])
})

test('of two managers who unseat each other at once, exactly one succeeds', async () => {
	const { coordinator, manager, add, patch } = await managedCast(t)
	const rival = await add('Rex Vale', 'member', ['member_manage'])
	const unseat = (actor: TestMember, subject: TestMember) => () =>
		patch(actor, subject, { take: ['member_manage'] })
	const both = [unseat(manager, rival), unseat(rival, manager)]
	expect(statuses(await overlap(t, ...both))).toEqual([200, 403])

	for (let round = 0; round < 25; round++) {
		for (const one of [manager, rival])
			await patch(coordinator, one, { give: ['member_manage'] })
		const replies = await Promise.all(both.map(request => request()))
		expect(statuses({ replies }).sort()).toEqual([200, 403])
	}
})

test('two changes to one member both count, unless the second names the old version', async () => {
	const { coordinator, manager, member, patch, read } = await managedCast(t)
	const { version, permissions } = await read(member)
	const race = await overlap(
		t,
		() => patch(coordinator, member, { give: ['post_urgent'], version }),
		() => patch(manager, member, { give: ['member_manage'] }),
		() => patch(coordinator, member, { permissions: [], version })
	)
	expect(statuses(race)).toEqual([200, 200, 409])
	expect(new Set((await read(member)).permissions)).toEqual(
		new Set([...permissions, 'post_urgent', 'member_manage'])
	)
})

test.each(['authority', 'coordinator'] as const)(
	'a manager cannot touch a Member who is being made %s',
	async role => {
		const { coordinator, manager, member, patch } = await managedCast(t)
		const race = await overlap(
			t,
			() => patch(coordinator, member, { role }),
			() => patch(manager, member, { give: ['member_manage'] })
		)
		expect(statuses(race)).toEqual([200, 403])
	}
)

test('a promotion against demotions always leaves a Coordinator', async () => {
	const { coordinator, authority, patch } = await managedCast(t)
	const race = await overlap(
		t,
		() => patch(coordinator, authority, { role: 'coordinator' }),
		() => patch(coordinator, coordinator, { role: 'member' }),
		() => patch(coordinator, authority, { role: 'member' }),
		() => patch(authority, authority, { role: 'member' })
	)
	const { length } = await t.db
		.selectFrom('memberships')
		.select('id')
		.where('id', 'in', [coordinator.membershipId, authority.membershipId])
		.where('role', '=', 'coordinator')
		.execute()
	expect(race.replies[0]?.status).toBe(200)
	expect(length).toBe(1)
})

test('an address invited several times at once gets one invitation', async () => {
	const cast = await managedCast(t)
	const { coordinator, manager, params } = cast
	const email = address()
	const race = await overlap(
		t,
		inviting(cast, coordinator, email),
		inviting(cast, coordinator, email),
		inviting(cast, manager, ` ${email.toUpperCase()}`),
		() =>
			t.send(manager, inviteInBulk, {
				params,
				body: { items: [{ email }] }
			})
	)
	expect(statuses(race)).toEqual([200, 409, 409, 200])
	expect(race.replies[3]?.body.items).toMatchObject([{ outcome: 'invited' }])
})

test('invitations made at once use the mail allowance exactly', async () => {
	const cast = await managedCast(t)
	await t.operate('mail-allowance', cast.scheme.slug, '5')
	await Promise.all(
		Array.from({ length: 20 }, (_, turn) =>
			inviting(cast, turn % 2 ? cast.coordinator : cast.manager)()
		)
	)
	const { rows } = await sql`
		select delivery, count(*) from invites where "schemeId" = ${cast.schemeId} group by 1 order by 1
	`.execute(t.db)
	expect(rows).toEqual([
		{ delivery: 'held', count: 15 },
		{ delivery: 'queued', count: 5 }
	])
})

test.runIf(onPostgres)(
	'changes to different people and an invitation do not wait for each other',
	async () => {
		const cast = await managedCast(t)
		const { coordinator, authority, member, patch } = cast
		const race = await overlap(
			t,
			() => patch(coordinator, member, { role: 'authority' }),
			() => patch(coordinator, authority, { role: 'member' }),
			inviting(cast, coordinator)
		)
		expect(statuses(race)).toEqual([200, 200, 200])
		expect(race.queued).toBe(0)
	}
)

test('a share that asks for the whole scheme starts again with it', async () => {
	const { schemeId, coordinator } = await managedCast(t)
	const hadWhole: boolean[] = []
	await write(t.server, OPERATOR, async change => {
		await change.locks.share({ schemeId, actorId: coordinator.id })
		hadWhole.push(change.hasLocked(schemeId))
		await change.lock([schemeId])
	})
	expect(hadWhole).toEqual([false, true])
})

test('one change can lock a thousand schemes', async () => {
	const ids = Array.from({ length: 1000 }, (_, number) => `scheme ${number}`)
	const held = await write(t.server, OPERATOR, async change => {
		await change.lock(ids)
		return await sql`
			select count(*) from pg_locks where locktype = 'advisory' and pid = pg_backend_pid()
		`.execute(change.trx)
	})
	expect(held.rows).toEqual([{ count: 1000 }])
})
