import * as fc from 'fast-check'
import { isDeepStrictEqual } from 'node:util'
import { expect, test } from 'vitest'

import { shift } from '@crime-watch/contract/london'
import { removeMember, updateMembers } from '@crime-watch/contract/members'
import {
	attachStaff,
	changeHands,
	createPremises,
	detachStaff
} from '@crime-watch/contract/premises'
import { createPreset, updatePreset } from '@crime-watch/contract/presets'
import { decideReview } from '@crime-watch/contract/reviews'
import { PERMISSIONS, ROLES } from '@crime-watch/contract/roles'
import { handOverScheme } from '@crime-watch/contract/schemes'

import { runSweeps } from '#access/sweeps'
import type { MembershipRow } from '#access/tables'
import type { TestMember } from '#test/cast'
import { managedCast } from '#test/members'
import { startTestServer } from '#test/server'

const t = await startTestServer()

const someone = fc.nat(5)
const somePermissions = fc.subarray([...PERMISSIONS])
const edit = fc.oneof(
	fc.record({ role: fc.constantFrom(...ROLES) }),
	fc.record({ permissions: somePermissions }),
	fc.record({ give: fc.subarray([...PERMISSIONS], { maxLength: 1 }) }),
	fc.record({ status: fc.constantFrom('active', 'suspended', 'removed') }),
	fc.constant({ status: 'active' as const }),
	fc.constantFrom('preset', 'end date', 'no end date', 'short suspension')
)
const step = fc.record({
	kind: fc.constantFrom(
		'patch',
		'patch',
		'patch',
		'patch',
		'bulk',
		'remove',
		'review',
		'edit preset',
		'attach',
		'appoint',
		'detach',
		'changed hands',
		'hand over',
		'wait'
	),
	// The first three manage members, and the fifth is the sixth's premises manager.
	actor: fc.oneof(fc.constantFrom(0, 1, 2, 4), someone),
	subject: fc.oneof(someone, someone, fc.constant(5)),
	other: someone,
	edit,
	permissions: somePermissions
})

const usable = (row: MembershipRow) =>
	row.status === 'active' ? row.permissions : []

test(
	'any sequence keeps a Coordinator, respects the ceiling and logs each change',
	{ timeout: 120_000 },
	async () => {
		const changes: string[] = []
		await fc.assert(
			fc.asyncProperty(
				fc.array(step, { minLength: 30, maxLength: 30 }),
				async steps => {
					const cast = await managedCast(t)
					const { schemeId, params, coordinator, at } = cast
					const people = [
						coordinator,
						cast.manager,
						await cast.add('Sam Second', 'member', [
							'member_manage',
							'gallery_edit',
							'files_upload'
						]),
						cast.authority,
						cast.member,
						await cast.add('Bea Bare', 'member', [])
					]
					const preset = await t.call(coordinator, createPreset, {
						params,
						body: { name: 'Warden', permissions: ['post_urgent'] }
					})
					const shop = await t.call(coordinator, createPremises, {
						params,
						body: { name: 'The Corner Shop' }
					})
					const atShop = (who: TestMember) => ({
						params: { ...at(who), premisesId: shop.id }
					})
					for (const who of people.slice(3))
						await t.call(coordinator, attachStaff, {
							...atShop(who),
							body: { manager: who === cast.member }
						})
					const staff = () =>
						t.db
							.selectFrom('premisesStaff')
							.select(['membershipId', 'manager'])
							.where('premisesId', '=', shop.id)
							.execute()
					const rows = () =>
						t.db
							.selectFrom('memberships')
							.selectAll()
							.where('schemeId', '=', schemeId)
							.orderBy('id')
							.execute()
					const log = () =>
						t.db
							.selectFrom('activity')
							.selectAll()
							.where('schemeId', '=', schemeId)
							.orderBy('id')
							.execute()

					for (const { kind, permissions, ...chosen } of steps) {
						const [actor, subject, other] = [
							chosen.actor,
							chosen.subject,
							chosen.other
						].map(index => people[index])
						const soon = shift(t.clock.now(), { hours: 1 })
						const named = {
							preset: { presetId: preset.id },
							'end date': { endsAt: soon },
							'no end date': { endsAt: null },
							'short suspension': {
								status: 'suspended' as const,
								suspendedUntil: soon
							}
						}
						const body =
							typeof chosen.edit === 'string'
								? named[chosen.edit]
								: chosen.edit
						const acts = {
							patch: () => cast.patch(actor, subject, body),
							bulk: () =>
								t.send(actor, updateMembers, {
									params,
									body: {
										membershipIds: [
											subject.membershipId,
											other.membershipId
										],
										edit: body
									}
								}),
							remove: () =>
								t.send(actor, removeMember, {
									params: at(subject)
								}),
							review: () =>
								t.send(actor, decideReview, {
									params: at(subject),
									body: { decision: 'suspend' }
								}),
							'edit preset': () =>
								t.send(actor, updatePreset, {
									params: { ...params, presetId: preset.id },
									body: { name: 'Warden', permissions }
								}),
							attach: () =>
								t.send(actor, attachStaff, {
									...atShop(subject),
									body: {}
								}),
							appoint: () =>
								t.send(actor, attachStaff, {
									...atShop(subject),
									body: { manager: true }
								}),
							detach: () =>
								t.send(actor, detachStaff, atShop(subject)),
							'changed hands': () =>
								t.send(actor, changeHands, atShop(subject)),
							'hand over': () =>
								t.send(actor, handOverScheme, {
									params,
									body: { membershipId: subject.membershipId }
								}),
							async wait() {
								await t.advance({ hours: 2 })
								await runSweeps(t.server, 'everyMinute')
								return { status: 200 }
							}
						}

						const [before, working, logged] = [
							await rows(),
							await staff(),
							(await log()).length
						]
						expect([200, 204, 403, 404, 409]).toContain(
							(await acts[kind]()).status
						)
						const [after, entries] = [
							await rows(),
							(await log()).slice(logged)
						]

						expect(
							after.some(
								row =>
									row.role === 'coordinator' &&
									row.status === 'active' &&
									!row.endsAt
							)
						).toBe(true)
						const standing = before.find(
							row => row.userId === actor.id
						)!
						for (const [index, row] of after.entries()) {
							const was = before[index]
							if (isDeepStrictEqual(row, was)) continue
							changes.push(kind)
							expect(entries).toContainEqual(
								expect.objectContaining({
									targetId: row.id,
									actorId: kind === 'wait' ? null : actor.id
								})
							)
							if (
								kind === 'wait' ||
								(standing.role === 'coordinator' &&
									standing.status === 'active')
							)
								continue
							if (row.userId === actor.id) {
								expect([kind, row.status]).toEqual([
									'remove',
									'removed'
								])
								continue
							}
							expect([was.role, row.role]).toEqual([
								'member',
								'member'
							])
							expect(working).not.toContainEqual({
								membershipId: row.id,
								manager: true
							})
							if (kind === 'detach') {
								expect(usable(row)).toEqual([])
								expect(working).toEqual(
									expect.arrayContaining([
										{
											membershipId: standing.id,
											manager: true
										},
										{ membershipId: row.id, manager: false }
									])
								)
								continue
							}
							const gained = usable(row).filter(
								name => !usable(was).includes(name)
							)
							expect(usable(standing)).toEqual(
								expect.arrayContaining([
									'member_manage',
									...gained
								])
							)
						}
					}
				}
			),
			{ seed: 2027, numRuns: 24 }
		)
		expect(changes.length).toBeGreaterThan(60)
		expect(changes).toEqual(
			expect.arrayContaining(['detach', 'changed hands', 'hand over'])
		)
	}
)
