import { expect, test } from 'vitest'

import {
	exportInvites,
	getInviteProgress,
	listInvites,
	resendInvite,
	resendInvites,
	revokeInvite,
	revokeInvites
} from '@crime-watch/contract/invite-follow-up'
import { declineCode } from '@crime-watch/contract/invite-replies'
import { inviteInBulk } from '@crime-watch/contract/invites'
import { shift } from '@crime-watch/contract/london'
import { closeScheme, reopenScheme } from '@crime-watch/contract/schemes'

import { castOf } from '#test/cast'
import { inviteSteps } from '#test/invites'
import { startTestServer } from '#test/server'

const t = await startTestServer()
const { address, invite, join, reread } = inviteSteps(t)

test('the list gives each true state, and can be searched, filtered, counted and exported', async () => {
	const cast = await castOf(t)
	const { params, coordinator } = cast
	await invite(cast, { name: '=Expired()' })
	await t.advance({ days: 14 })
	const { items } = await t.call(coordinator, inviteInBulk, {
		params,
		body: {
			items: ['Joins', 'Declines', 'Revoked', 'Siân O’Neill'].map(
				(name, n) => ({ email: address(), name, premises: `Shop ${n}` })
			)
		}
	})
	const [joins, declines, revoked, open] = items.map(row => row.invite!)
	await join(joins)
	await t.call(null, declineCode, { body: { code: declines.code } })
	await t.call(coordinator, revokeInvite, {
		params: { ...params, inviteId: revoked.id }
	})

	const list = async (query = {}) =>
		(await t.call(coordinator, listInvites, { params, query })).items
	expect((await list()).map(({ state, code }) => [state, code])).toEqual([
		['not_emailed', open.code],
		['revoked', null],
		['declined', null],
		['joined', null],
		['expired', null]
	])
	for (const query of [
		{ q: 'sian oneill' },
		{ q: 'shop 3' },
		{ q: open.email.toUpperCase() },
		{ state: 'open' }
	])
		expect(await list(query)).toMatchObject([
			{
				id: open.id,
				stateReason: expect.stringContaining('No mail server')
			}
		])
	expect(await list({ q: '%' })).toEqual([])

	const progress = await t.call(coordinator, getInviteProgress, { params })
	expect(progress.counts).toMatchObject({
		joined: 1,
		expired: 1,
		not_emailed: 1,
		sent: 0
	})
	expect(progress.weeks.at(-1)).toMatchObject({ invited: 4, joined: 1 })
	expect(
		progress.emptyPremises.map(({ name, invited }) => [name, invited])
	).toEqual([
		['Shop 1', 0],
		['Shop 2', 0],
		['Shop 3', 1]
	])

	const { body: csv } = await t.send(coordinator, exportInvites, { params })
	expect(csv.trim().split('\r\n')).toHaveLength(6)
	expect(csv).not.toContain(open.code)
	expect(csv).not.toMatch(/,"?=Expired/)
})

test('a resend or a correction gives a new code and 14 new days, and kills the old', async () => {
	const cast = await castOf(t)
	const first = await invite(cast)
	const params = { ...cast.params, inviteId: first.id }
	await t.advance({ days: 15 })
	const second = await t.call(cast.coordinator, resendInvite, {
		params,
		body: {}
	})
	expect(Date.parse(second.expiresAt) - +t.clock.now()).toBeGreaterThan(
		13.99 * 86_400_000
	)

	const taken = await t.send(cast.coordinator, resendInvite, {
		params,
		body: { email: cast.member.email }
	})
	expect(taken.error.code).toBe('already_member')
	const third = await t.call(cast.coordinator, resendInvite, {
		params,
		body: { email: address() }
	})
	for (const dead of [first, second])
		expect((await join(dead)).status).toBe(404)
	expect((await join(third)).status).toBe(200)
	expect(
		(await t.send(cast.coordinator, resendInvite, { params, body: {} }))
			.status
	).toBe(409)
	expect(
		(await t.send(cast.coordinator, revokeInvite, { params })).status
	).toBe(409)
})

test('resending in bulk leaves an address with one working code', async () => {
	const cast = await castOf(t)
	const { params, coordinator } = cast
	const older = await invite(cast)
	await t.advance({ days: 15 })
	const newer = await invite(cast, { email: older.email })
	await t.advance({ days: 15 })

	expect(
		await t.call(coordinator, resendInvites, {
			params,
			body: { matching: { state: 'expired' } }
		})
	).toMatchObject({ done: 1, skipped: [{ id: older.id }] })
	expect(
		await t.call(coordinator, revokeInvites, {
			params,
			body: { ids: [older.id, newer.id] }
		})
	).toEqual({ done: 2, skipped: [] })
	expect(
		(
			await t.call(coordinator, resendInvites, {
				params,
				body: { ids: [newer.id] }
			})
		).done
	).toBe(0)
})

test('an unanswered invitation is erased after 90 days, and an accepted one kept', async () => {
	const cast = await castOf(t)
	const [unanswered, accepted] = [await invite(cast), await invite(cast)]
	await join(accepted)
	await t.advance({ days: 1 })
	expect((await reread(cast, unanswered)).state).toBe('not_emailed')
	await t.advance({ days: 89 })
	await t.operate('run-jobs', 'daily')
	expect(
		await t.db
			.selectFrom('invites')
			.select('id')
			.where('schemeId', '=', cast.schemeId)
			.execute()
	).toEqual([{ id: accepted.id }])
})

test('an invitation expires with the access that it gives', async () => {
	const endsAt = shift(t.clock.now(), { days: 3 })
	expect((await invite(await castOf(t), { endsAt })).expiresAt).toBe(endsAt)
})

test('mail that falls due while a scheme is closed goes once it reopens', async () => {
	const cast = await castOf(t)
	const { params, coordinator } = cast
	const { email } = await invite(cast)
	await t.call(coordinator, closeScheme, { params, body: {} })
	expect(await t.mailTo(email)).toHaveLength(0)
	await t.call(coordinator, reopenScheme, { params })
	await t.operate('run-jobs', 'daily')
	expect(await t.mailTo(email)).toHaveLength(1)
})
