import { describe, expect, test } from 'vitest'

import { shift } from '@crime-watch/contract/london'
import { removeMember, updateMembers } from '@crime-watch/contract/members'
import { createPreset } from '@crime-watch/contract/presets'
import { PERMISSIONS, STARTING_DEFAULTS } from '@crime-watch/contract/roles'

import { managedCast } from '#test/members'
import { startTestServer } from '#test/server'

const t = await startTestServer()
const inDays = (days: number) => shift(t.clock.now(), { days })

describe('a Member who holds only member_manage', async () => {
	const {
		params,
		coordinator,
		authority,
		member,
		manager,
		at,
		add,
		patch,
		read
	} = await managedCast(t)
	const status = async (...args: Parameters<typeof patch>) =>
		(await patch(...args)).status

	test('cannot give post_urgent to themselves or a friend, by any means', async () => {
		const friend = await add('Fay Friend', 'member', [])
		const preset = await t.call(coordinator, createPreset, {
			params,
			body: { name: 'Warden', permissions: ['post_urgent'] }
		})
		for (const subject of [manager, friend])
			for (const edit of [
				{
					permissions: [
						'member_manage' as const,
						'post_urgent' as const
					]
				},
				{ give: ['post_urgent' as const] },
				{ presetId: preset.id },
				{ presetId: preset.id, permissions: [] },
				{ role: 'authority' as const },
				{ role: 'coordinator' as const }
			])
				expect(await status(manager, subject, edit)).toBe(403)
		expect((await read(friend)).permissions).toEqual([])
	})

	test('gives and takes only what they hold', async () => {
		expect(await status(manager, member, { give: ['member_manage'] })).toBe(
			200
		)
		expect(await status(manager, member, { take: ['member_manage'] })).toBe(
			200
		)
		expect(await status(manager, member, { take: ['files_upload'] })).toBe(
			403
		)
	})

	test('cannot touch a Coordinator or an Authority', async () => {
		for (const subject of [coordinator, authority]) {
			for (const edit of [
				{ role: 'member' },
				{ status: 'suspended' },
				{ endsAt: inDays(9) },
				{}
			] as const)
				expect(await status(manager, subject, edit)).toBe(403)
			expect(
				(await t.send(manager, removeMember, { params: at(subject) }))
					.status
			).toBe(403)
		}
	})

	test('cannot restore, hasten or extend access that carries more than they hold', async () => {
		const warden = await add('Wyn Ward', 'member', ['post_urgent'])
		await patch(coordinator, warden, {
			status: 'suspended',
			suspendedUntil: inDays(5),
			endsAt: inDays(20)
		})
		for (const edit of [
			{ status: 'active' },
			{ suspendedUntil: inDays(1) },
			{ endsAt: inDays(30) },
			{ endsAt: null }
		] as const)
			expect(await status(manager, warden, edit)).toBe(403)
		expect(await status(manager, warden, { suspendedUntil: null })).toBe(
			200
		)

		const plain = await add('Pat Plain', 'member', [])
		expect(await status(manager, plain, { status: 'suspended' })).toBe(200)
		expect(await status(manager, plain, { status: 'active' })).toBe(200)
	})

	test('reinstates with no more than they could give', async () => {
		const leaver = await add('Lee Vere', 'member', [
			'post_urgent',
			'member_manage'
		])
		await patch(coordinator, leaver, { status: 'removed' })
		expect(
			await status(manager, leaver, {
				status: 'active',
				permissions: ['post_urgent']
			})
		).toBe(403)
		expect(
			(await patch(manager, leaver, { status: 'active' })).body
				.permissions
		).toEqual(['member_manage'])
	})

	test('gets a result for each person in a bulk change', async () => {
		const already = await add('Al Ready')
		await patch(coordinator, already, { status: 'suspended' })
		const membershipIds = [member, already, authority, manager].map(
			one => one.membershipId
		)
		const { items } = await t.call(manager, updateMembers, {
			params,
			body: {
				membershipIds: [
					...membershipIds,
					'nobody',
					member.membershipId
				],
				edit: { status: 'suspended' }
			}
		})
		expect(items.map(item => item.outcome)).toEqual([
			'changed',
			'unchanged',
			'refused',
			'refused',
			'refused'
		])
		expect(items[2].reason).toBe(
			'Only a Coordinator can manage an Authority.'
		)
		expect((await read(member)).status).toBe('suspended')
		expect((await read(authority)).status).toBe('active')
	})
})

test('a change of role resets permissions unless others come with it', async () => {
	const { coordinator, manager, patch } = await managedCast(t)
	const after = async (edit: Parameters<typeof patch>[2]) =>
		(await patch(coordinator, manager, edit)).body.permissions
	expect(await after({ role: 'member' })).toEqual(['member_manage'])
	expect(await after({ role: 'authority' })).toEqual(
		STARTING_DEFAULTS.authority
	)
	expect(await after({ role: 'coordinator', permissions: [] })).toEqual(
		PERMISSIONS
	)
	expect(
		await after({ role: 'member', permissions: ['vote_create'] })
	).toEqual(['vote_create'])
})

test('of two managers who edit the same copy, the second is told', async () => {
	const { coordinator, manager, member, patch, read } = await managedCast(t)
	const { version } = await read(member)
	const replies = await Promise.all([
		patch(coordinator, member, { give: ['vote_create'], version }),
		patch(manager, member, { give: ['member_manage'], version })
	])
	expect(replies.map(reply => reply.error?.code).sort()).toEqual([
		'edited_elsewhere',
		undefined
	])
})
