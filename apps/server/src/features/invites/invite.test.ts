import { describe, expect, test } from 'vitest'

import {
	exportInvites,
	getInviteProgress,
	listInvites,
	resendInvite,
	resendInvites,
	revokeInvite,
	revokeInvites
} from '@crime-watch/contract/invite-follow-up'
import { createInvite, inviteInBulk } from '@crime-watch/contract/invites'
import { shift } from '@crime-watch/contract/london'
import {
	attachStaff,
	changeHands,
	createPremises,
	listPremises
} from '@crime-watch/contract/premises'
import { createPreset } from '@crime-watch/contract/presets'

import { type Cast, castOf, editMembership, enrol, newPerson } from '#test/cast'
import { inviteSteps } from '#test/invites'
import { startTestServer } from '#test/server'

const t = await startTestServer()
const { address, invite, join, offer, reread } = inviteSteps(t)

async function managerIn({ schemeId }: Cast) {
	return enrol(t, schemeId, await newPerson(t), 'member', [
		'member_manage',
		'gallery_edit'
	])
}

async function premisesManagedByMember({ params, coordinator, member }: Cast) {
	const { id: premisesId } = await t.call(coordinator, createPremises, {
		params,
		body: { name: 'The Crown' }
	})
	const appoint = (manager: boolean) =>
		t.call(coordinator, attachStaff, {
			params: {
				...params,
				premisesId,
				membershipId: member.membershipId
			},
			body: { manager }
		})
	await appoint(true)
	return { premisesId, appoint }
}

describe('inviting many', () => {
	test('each row gets its own outcome, and sending twice invites nobody twice', async () => {
		const cast = await castOf(t)
		const { params, coordinator, member } = cast
		await invite(cast, { email: 'earlier@example.com' })
		const items = [
			{
				email: ' Ann@Example.com ',
				role: 'Authority',
				name: 'Ann\nReed',
				premises: 'Café Nine'
			},
			{ email: 'ann@example.com', role: 'member' },
			{ email: member.email, role: 'member' },
			{ email: 'earlier@example.com', role: 'member' },
			{ email: 'no at sign', role: 'member' },
			{ email: 'nul\0@example.com', role: 'member' },
			{ email: 'boss@example.com', role: 'boss' },
			{ email: 'long@example.com', name: 'x'.repeat(81) },
			{ name: 'No Address' },
			{ email: 'boss@example.com', premises: 'CAFE NINE' }
		]
		const first = await t.call(coordinator, inviteInBulk, {
			params,
			body: { items }
		})
		expect(first.items.map(row => row.outcome)).toEqual([
			'new',
			'duplicate',
			'member',
			'invited',
			'invalid',
			'invalid',
			'invalid',
			'invalid',
			'invalid',
			'new'
		])
		expect(first.items[0].invite).toMatchObject({
			email: 'ann@example.com',
			name: 'Ann Reed',
			role: 'authority',
			premises: 'Café Nine',
			code: expect.stringMatching(/^[0-9A-Z]{8}$/)
		})
		expect(first.items.filter(row => row.invite)).toHaveLength(2)
		expect(
			(await t.call(coordinator, listPremises, { params })).items
		).toHaveLength(1)

		const again = await t.call(coordinator, inviteInBulk, {
			params,
			body: { items }
		})
		expect(again.items.filter(row => row.outcome === 'new')).toEqual([])
	})

	test('the same list sent twice at once invites each person once', async () => {
		const { params, coordinator } = await castOf(t)
		const body = {
			items: Array.from({ length: 20 }, () => ({ email: address() }))
		}
		const replies = await Promise.all(
			[1, 2].map(() =>
				t.call(coordinator, inviteInBulk, { params, body })
			)
		)
		expect(
			replies.flatMap(reply => reply.items).filter(row => row.invite)
		).toHaveLength(20)
	})

	test('more than 5,000 rows are refused, and so is an end date that has passed', async () => {
		const cast = await castOf(t)
		const items = Array.from({ length: 5001 }, () => ({ email: address() }))
		const { error } = await t.send(cast.coordinator, inviteInBulk, {
			params: cast.params,
			body: { items }
		})
		expect(error.message).toContain('no more than 5,000')
		const past = await t.send(
			cast.coordinator,
			createInvite,
			offer(cast, { endsAt: '2020-01-01T00:00:00Z' })
		)
		expect(past.error.fields).toHaveProperty('endsAt')
	})
})

describe('the ceiling', () => {
	test('a plain member can neither invite nor see invitations', async () => {
		const cast = await castOf(t)
		const { params, member } = cast
		const replies = await Promise.all([
			t.send(member, createInvite, offer(cast)),
			t.send(member, inviteInBulk, { params, body: { items: [] } }),
			t.send(member, listInvites, { params }),
			t.send(member, exportInvites, { params }),
			t.send(member, getInviteProgress, { params }),
			t.send(member, revokeInvites, { params, body: { matching: {} } })
		])
		expect(replies.map(reply => reply.status)).toEqual(Array(6).fill(403))
	})

	test('a manager invites only Members, with no more than they hold', async () => {
		const cast = await castOf(t)
		const { params, coordinator } = cast
		const manager = await managerIn(cast)
		const preset = await t.call(coordinator, createPreset, {
			params,
			body: { name: 'Door staff', permissions: ['post_urgent'] }
		})

		expect((await invite(cast, {}, manager)).permissions).toEqual([
			'gallery_edit'
		])
		for (const beyond of [
			{ role: 'authority' },
			{ role: 'coordinator' },
			{ presetId: preset.id }
		] as const)
			expect(
				(await t.send(manager, createInvite, offer(cast, beyond)))
					.status
			).toBe(403)
		const { items } = await t.call(manager, inviteInBulk, {
			params,
			body: {
				items: [
					{ email: address(), role: 'coordinator' },
					{ email: address() }
				]
			}
		})
		expect(items).toMatchObject([
			{
				outcome: 'invalid',
				reason: expect.stringContaining('Only a Coordinator')
			},
			{ outcome: 'new' }
		])
	})

	test('a manager can neither read nor redirect a code that they could not have made', async () => {
		const cast = await castOf(t)
		const manager = await managerIn(cast)
		const theirs = await invite(cast, { role: 'coordinator' })
		const params = { ...cast.params, inviteId: theirs.id }

		expect(await reread(cast, theirs, manager)).toMatchObject({
			code: null,
			link: null
		})
		expect(
			(
				await t.send(manager, resendInvite, {
					params,
					body: { email: address() }
				})
			).status
		).toBe(403)
		expect((await t.send(manager, revokeInvite, { params })).status).toBe(
			403
		)
		expect(
			await t.call(manager, resendInvites, {
				params,
				body: { matching: {} }
			})
		).toMatchObject({ done: 0, skipped: [{ id: theirs.id }] })
		expect((await reread(cast, theirs)).code).toBe(theirs.code)
	})

	test('a premises manager invites and sees only their own staff', async () => {
		const cast = await castOf(t)
		const { params, member, coordinator } = cast
		const { premisesId, appoint } = await premisesManagedByMember(cast)
		const other = await t.call(coordinator, createPremises, {
			params,
			body: { name: 'The Swan' }
		})
		await invite(cast, { premisesId: other.id })

		expect(
			(
				await t.send(
					member,
					createInvite,
					offer(cast, { premisesId: other.id })
				)
			).status
		).toBe(403)
		const { items } = await t.call(member, inviteInBulk, {
			params,
			body: {
				items: ['the crown', '', 'The Swan', 'Brand New'].map(
					premises => ({ email: address(), premises })
				)
			}
		})
		expect(items.map(row => row.invite?.premisesId ?? row.outcome)).toEqual(
			[premisesId, premisesId, 'invalid', 'invalid']
		)
		expect(
			(await t.call(member, listInvites, { params })).items
		).toHaveLength(2)

		await appoint(false)
		expect(await reread(cast, items[0].invite!)).toMatchObject({
			state: 'revoked',
			stranded: true
		})
	})

	test('a premises or preset of another scheme is not found', async () => {
		const [cast, other] = [await castOf(t), await castOf(t)]
		const { premisesId } = await premisesManagedByMember(other)
		const preset = await t.call(other.coordinator, createPreset, {
			params: other.params,
			body: { name: 'Theirs', permissions: [] }
		})
		for (const foreign of [{ premisesId }, { presetId: preset.id }])
			expect(
				(
					await t.send(
						cast.coordinator,
						createInvite,
						offer(cast, foreign)
					)
				).status
			).toBe(404)
	})

	test.each([
		{ status: 'removed' },
		{ status: 'suspended' },
		{ permissions: [] }
	] as const)(
		'an inviter changed to %o loses their invitations, which a Coordinator reissues in one step',
		async edit => {
			const cast = await castOf(t)
			const manager = await managerIn(cast)
			const [sent, untouched] = [
				await invite(cast, { note: 'From me' }, manager),
				await invite(cast)
			]
			await editMembership(t, cast.schemeId, manager, edit as object)
			expect((await join(sent)).error.code).toBe('code_revoked')

			const reissued = await t.call(cast.coordinator, resendInvites, {
				params: cast.params,
				body: { matching: { state: 'stranded' } }
			})
			expect(reissued).toEqual({ done: 1, skipped: [] })
			const fresh = await reread(cast, sent)
			expect(fresh).toMatchObject({
				inviterName: 'Cora Dunn',
				note: null,
				stranded: false
			})
			expect((await join({ ...sent, code: fresh.code! })).status).toBe(
				200
			)
			expect((await reread(cast, untouched)).code).toBe(untouched.code)
		}
	)

	test('a change of hands revokes the invitations to that premises', async () => {
		const cast = await castOf(t)
		const { premisesId } = await premisesManagedByMember(cast)
		const sent = [
			await invite(cast, { premisesId }),
			await invite(cast, {}, cast.member)
		]
		await t.call(cast.coordinator, changeHands, {
			params: { ...cast.params, premisesId }
		})
		for (const one of sent)
			expect(await reread(cast, one)).toMatchObject({
				state: 'revoked',
				stranded: false
			})
	})

	test('a code dies with its inviter’s end date, before any sweep', async () => {
		const cast = await castOf(t)
		const manager = await managerIn(cast)
		await editMembership(t, cast.schemeId, manager, {
			endsAt: shift(t.clock.now(), { hours: 1 })
		})
		const sent = await invite(cast, {}, manager)
		await t.advance({ hours: 2 })
		expect((await join(sent)).error.code).toBe('code_revoked')
	})
})
