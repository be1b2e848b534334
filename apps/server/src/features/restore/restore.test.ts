import { expect, test } from 'vitest'

import { getMe, refresh, signIn } from '@crime-watch/contract/auth'
import {
	decideReview,
	finishReview,
	getReview
} from '@crime-watch/contract/reviews'

import { PASSWORD, castOf } from '#test/cast'
import { startTestServer } from '#test/server'

const t = await startTestServer()

const signInAgain = ({ email }) =>
	t.call(null, signIn, { body: { email, password: PASSWORD } })

test('after a restore nobody is signed in, and each scheme reviews everyone afresh', async () => {
	const { params, coordinator, member } = await castOf(t)
	const reviewed = await castOf(t, 'Quay Pubs')
	await t.call(coordinator, decideReview, {
		params: { ...params, membershipId: member.membershipId },
		body: { decision: 'keep' }
	})
	await t.call(reviewed.coordinator, finishReview, {
		params: reviewed.params,
		body: { keepRest: true }
	})
	expect(await t.call(coordinator, getReview, { params })).toMatchObject({
		due: false,
		remaining: 1
	})
	await t.advance({ minutes: 1 })

	await t.operate('after-restore')
	for (const person of [coordinator, member, reviewed.authority]) {
		expect((await t.send(person, getMe)).status).toBe(401)
		const body = { refreshToken: person.refreshToken }
		expect((await t.send(null, refresh, { body })).status).toBe(401)
	}

	await t.operate('run-jobs', 'daily')
	for (const scheme of [{ params, coordinator }, reviewed]) {
		const input = { params: scheme.params }
		const back = await signInAgain(scheme.coordinator)
		expect(await t.call(back, getReview, input)).toMatchObject({
			due: true,
			remaining: 2
		})
		const letters = await t.mailTo(scheme.coordinator.email)
		expect(
			letters.filter(({ text }) => text?.includes('access review is due'))
		).toHaveLength(1)
		await t.call(back, finishReview, { ...input, body: { keepRest: true } })
		expect((await t.call(back, getReview, input)).due).toBe(false)
	}
})

test('it runs the daily sweeps itself', async () => {
	const { coordinator } = await castOf(t)
	await t.operate('after-restore')
	expect((await t.mailTo(coordinator.email)).at(-1)?.text).toContain(
		'access review is due'
	)
})
