import { sql } from 'kysely'
import { describe, expect, test } from 'vitest'

import { getMe } from '@crime-watch/contract/auth'
import {
	resendInvite,
	revokeInvite
} from '@crime-watch/contract/invite-follow-up'
import {
	acceptMyInvite,
	listMyInvites,
	previewCode
} from '@crime-watch/contract/invite-replies'
import { createInvite, redeemInvite } from '@crime-watch/contract/invites'
import { shift } from '@crime-watch/contract/london'
import { createPremises, getPremises } from '@crime-watch/contract/premises'
import { createPreset, updatePreset } from '@crime-watch/contract/presets'

import { createLog } from '#platform/log'
import { provenPerson } from '#test/badges'
import { castOf, editMembership, enrol, newPerson } from '#test/cast'
import { inviteSteps, proofIn } from '#test/invites'
import { startTestServer } from '#test/server'

const logged: string[] = []
const t = await startTestServer(
	{ PUBLIC_URL: 'https://watch.example.com' },
	{ log: createLog('debug', { write: line => logged.push(line) }) }
)
const { address, invite, join, offer, reread } = inviteSteps(t)

const proofFor = async (email: string) =>
	proofIn((await t.mailTo(email)).at(-1)?.text)

describe('joining', () => {
	test('a pub with an ampersand in its address is emailed and gets in', async () => {
		const email = 'fox&hounds@example.com'
		const { code } = await invite(await castOf(t), { email })
		const { body } = await join({
			code,
			email,
			proof: await proofFor(email)
		})
		expect(body.user).toMatchObject({ email, emailVerified: true })
	})

	test('a newcomer gets what was offered, and the inviter hears of it', async () => {
		const cast = await castOf(t)
		const { params, coordinator } = cast
		const { id: premisesId } = await t.call(coordinator, createPremises, {
			params,
			body: { name: 'The Crown' }
		})
		const preset = await t.call(coordinator, createPreset, {
			params,
			body: {
				name: 'Secretary',
				permissions: ['meeting_manage', 'vote_create']
			}
		})
		const endsAt = shift(t.clock.now(), { days: 200 })
		const sent = await invite(cast, {
			premisesId,
			presetId: preset.id,
			endsAt
		})
		await t.call(coordinator, updatePreset, {
			params: { ...params, presetId: preset.id },
			body: {
				name: 'Secretary',
				permissions: ['meeting_manage', 'post_urgent']
			}
		})

		const typed = ` ${sent.code.toLowerCase().replaceAll('0', 'o').replaceAll('1', 'l').replace(/^.{4}/, '$& – ')} `
		const { body } = await join({
			code: typed,
			email: sent.email.toUpperCase()
		})
		expect(body).toMatchObject({
			membership: {
				role: 'member',
				permissions: ['meeting_manage'],
				endsAt
			},
			user: { emailVerified: false }
		})
		expect(
			(
				await t.call(coordinator, getPremises, {
					params: { ...params, premisesId }
				})
			).staff
		).toHaveLength(1)
		expect(
			await t.db
				.selectFrom('notifications')
				.select(['userId', 'type'])
				.where('targetId', '=', body.membership.id)
				.execute()
		).toEqual([{ userId: coordinator.id, type: 'member' }])
	})

	test('only the emailed link reveals and verifies the address', async () => {
		const cast = await castOf(t)
		const sent = await invite(cast, { name: 'Sam' })
		const proof = await proofFor(sent.email)
		expect(JSON.stringify([sent, await reread(cast, sent)])).not.toContain(
			proof
		)

		const bare = await t.call(null, previewCode, {
			body: { code: sent.code }
		})
		expect(bare).toMatchObject({
			schemeName: 'Riverside Shops',
			role: 'member',
			inviterName: 'Cora Dunn',
			invitee: null
		})
		expect(JSON.stringify(bare)).not.toContain(sent.email)
		expect(
			(
				await t.call(null, previewCode, {
					body: { code: sent.code, proof }
				})
			).invitee
		).toEqual({ email: sent.email, name: 'Sam', hasAccount: false })
		expect((await join({ ...sent, proof })).body.user.emailVerified).toBe(
			true
		)
	})

	test('a proof dies when the address is corrected, or after five wrong guesses', async () => {
		const cast = await castOf(t)
		const first = await invite(cast)
		const oldProof = await proofFor(first.email)
		const corrected = await t.call(cast.coordinator, resendInvite, {
			params: { ...cast.params, inviteId: first.id },
			body: { email: address() }
		})
		expect(
			(await join({ ...corrected, proof: oldProof })).body.user
				.emailVerified
		).toBe(false)

		const guessed = await invite(cast)
		const proof = await proofFor(guessed.email)
		for (let guess = 0; guess < 5; guess++)
			await t.call(null, previewCode, {
				body: { code: guessed.code, proof: `wrong${guess}` }
			})
		expect(
			(await join({ ...guessed, proof })).body.user.emailVerified
		).toBe(false)
	})

	test('a code never signs in to an account that exists, nor serves another address', async () => {
		const cast = await castOf(t)
		const [owner, other] = [await newPerson(t), await newPerson(t)]
		const sent = await invite(cast, { email: owner.email })
		const before = await t.call(owner, getMe)

		expect(
			(await join({ ...sent, proof: await proofFor(owner.email) })).error
				.code
		).toBe('email_taken')
		expect((await join({ ...sent, email: address() })).error.code).toBe(
			'wrong_address'
		)
		expect(
			(await t.send(other, redeemInvite, { body: { code: sent.code } }))
				.error.code
		).toBe('wrong_address')
		const joined = await t.call(owner, redeemInvite, {
			body: {
				code: sent.code,
				displayName: 'Other Name',
				password: 'another long password'
			}
		})
		expect(joined.accessToken).toBeUndefined()
		expect(await t.call(owner, getMe)).toEqual(before)
	})

	test('an invitation waits in the app only for a verified address', async () => {
		const cast = await castOf(t)
		const [proven, unproven] = [
			await newPerson(t),
			await newPerson(t, { verified: false })
		]
		const [hers, his] = [
			await invite(cast, { email: proven.email }),
			await invite(cast, { email: unproven.email })
		]

		expect((await t.call(unproven, listMyInvites)).items).toEqual([])
		expect(
			(
				await t.send(unproven, acceptMyInvite, {
					params: { inviteId: his.id }
				})
			).status
		).toBe(404)
		expect((await t.call(proven, listMyInvites)).items).toMatchObject([
			{ id: hers.id, schemeName: 'Riverside Shops' }
		])
		await t.call(proven, acceptMyInvite, { params: { inviteId: hers.id } })
		expect((await t.call(proven, listMyInvites)).items).toEqual([])
	})

	test('the landing page escapes what was typed, holds no script and uses nothing up', async () => {
		const cast = await castOf(t, '<script>Shops</script>')
		const sent = await invite(cast, { note: '<img src=x>' })
		const proof = await proofFor(sent.email)
		const page = await t.app.http.inject(
			`/join/${sent.code.toLowerCase()}?proof=${proof}`
		)
		expect(page.body).toContain(
			`href="/app/join/${sent.code}?proof=${proof}"`
		)
		expect(page.body).not.toMatch(/<script|<img/)
		expect(
			(await t.app.http.inject(`/join/${sent.code}`)).body
		).not.toContain(proof)
		expect((await join(sent)).status).toBe(200)
		expect((await t.app.http.inject(`/join/${sent.code}`)).statusCode).toBe(
			409
		)
		expect((await t.app.http.inject('/join/%00')).statusCode).toBe(404)
	})
})

describe('a code works once, for what it says', () => {
	test('ten redemptions at once make one membership', async () => {
		const sent = await invite(await castOf(t))
		const replies = await Promise.all(
			Array.from({ length: 10 }, () => join(sent))
		)
		expect(replies.map(reply => reply.status).sort()).toEqual([
			200,
			...Array(9).fill(409)
		])
	})

	test('of redeeming and revoking at once, exactly one wins', async () => {
		const cast = await castOf(t)
		for (let round = 0; round < 8; round++) {
			const person = await newPerson(t)
			const sent = await invite(cast, { email: person.email })
			const [redeemed, revoked] = await Promise.all([
				t.send(person, redeemInvite, { body: { code: sent.code } }),
				// Some other requests first, so that each side gets to win.
				Promise.all(
					Array.from({ length: round }, () => reread(cast, sent))
				).then(() =>
					t.send(cast.coordinator, revokeInvite, {
						params: { ...cast.params, inviteId: sent.id }
					})
				)
			])
			const { state } = await reread(cast, sent)
			expect([redeemed.status, revoked.status]).toEqual(
				state === 'joined' ? [200, 409] : [409, 204]
			)
		}
	})

	test('a removed Authority invited back as a Member has none of their old permissions', async () => {
		const cast = await castOf(t)
		await editMembership(t, cast.schemeId, cast.authority, {
			status: 'removed'
		})
		const { code } = await invite(cast, { email: cast.authority.email })
		const { membership } = await t.call(cast.authority, redeemInvite, {
			body: { code }
		})
		expect(membership).toMatchObject({
			role: 'member',
			permissions: ['gallery_edit', 'files_upload']
		})
	})

	test('no spare code lifts a suspension or brings a removed person back', async () => {
		const cast = await castOf(t)
		const person = await newPerson(t)
		const { code } = await invite(cast, {
			email: person.email,
			role: 'authority'
		})
		await enrol(t, cast.schemeId, person)
		await editMembership(t, cast.schemeId, person, { status: 'suspended' })
		expect(
			(
				await t.send(
					cast.coordinator,
					createInvite,
					offer(cast, { email: person.email })
				)
			).status
		).toBe(409)
		expect(
			(await t.send(person, redeemInvite, { body: { code } })).status
		).toBe(409)
		await editMembership(t, cast.schemeId, person, { status: 'removed' })
		expect(
			(await t.send(person, redeemInvite, { body: { code } })).status
		).toBe(409)
	})

	test('at 14 days and a second it has expired, and says whom to ask', async () => {
		const cast = await castOf(t)
		const [early, late] = [await invite(cast), await invite(cast)]
		await t.advance({ days: 14, minutes: -1 })
		expect((await join(early)).status).toBe(200)
		await t.advance({ seconds: 61 })
		const { status, error } = await join(late)
		expect([status, error.code]).toEqual([409, 'code_expired'])
		expect(error.message).toContain('Ask Cora Dunn at Riverside Shops')
	})
})

describe('guessing', () => {
	const look = (ip: string, code: string, email?: string) =>
		t.send(null, previewCode, { ip, body: { code, email } })

	test('past a network’s limit, a right code and a wrong one look alike without the address', async () => {
		const sent = await invite(await castOf(t))
		const ip = '192.0.2.1'
		for (let guess = 0; guess < 30; guess++)
			expect((await look(ip, 'AAAAAAAA')).status).toBe(404)
		const [right, wrong] = [
			await look(ip, sent.code),
			await look(ip, 'AAAAAAAA')
		]
		expect([right.status, right.error]).toEqual([429, wrong.error])
		expect(
			(
				await t.app.http.inject({
					url: `/join/${sent.code}`,
					remoteAddress: ip
				})
			).body
		).not.toContain('Riverside')

		for (let guess = 0; guess < 10; guess++)
			await look(ip, 'AAAAAAAA', sent.email)
		expect((await look(ip, sent.code, sent.email)).error.code).toBe(
			'too_often'
		)
		expect(
			(await join(sent, '192.0.2.2')).status,
			'the owner, elsewhere'
		).toBe(200)
	})

	test('sixty people on one network all get in, though each mistypes first', async () => {
		const cast = await castOf(t)
		const ip = '192.0.2.3'
		const people = []
		for (let count = 0; count < 60; count++) {
			const person = await newPerson(t)
			people.push({
				person,
				sent: await invite(cast, { email: person.email })
			})
		}
		const statuses = await Promise.all(
			people.map(async ({ person, sent }) => {
				await t.send(person, redeemInvite, {
					ip,
					body: { code: 'AAAAAAAA' }
				})
				return (
					await t.send(person, redeemInvite, {
						ip,
						body: { code: sent.code }
					})
				).status
			})
		)
		expect(statuses).toEqual(Array(60).fill(200))
	})

	test('neither the database nor the logs hold a code or a proof', async () => {
		const sent = await invite(await castOf(t))
		const proof = await proofFor(sent.email)
		await t.app.http.inject(`/join/${sent.code}?proof=${proof}`)
		await t.app.http.inject(`/join/${sent.code}/nowhere`)
		const { rows } = await sql`
			select query_to_xml(format('select * from %I.%I', schemaname, tablename), true, false, '')::text
			from pg_tables where schemaname in ('public', 'pgboss')
		`.execute(t.db)
		const everything = JSON.stringify([rows, logged, t.printed])
		expect(everything).toContain(sent.email)
		expect(everything).toContain('/join/:code')
		expect(everything).not.toContain(sent.code)
		expect(everything).not.toContain(proof)
	})
})

test('a name cannot pass for a badge, in the email or on the landing page', async () => {
	const cast = await castOf(t)
	async function shownFor(domain: string, name: string) {
		const inviter = await provenPerson(t, domain, name)
		await enrol(t, cast.schemeId, inviter, 'coordinator')
		const { email, code } = await invite(cast, {}, inviter)
		const [mail] = await t.mailTo(email)
		return [mail?.text, (await t.app.http.inject(`/join/${code}`)).body]
	}
	for (const text of await shownFor('kent.police.uk', 'Jo'))
		expect(text).toContain('badge for Kent Police')
	for (const text of await shownFor('example.com', 'Jo (Kent Police)')) {
		expect(text).toContain('has not confirmed')
		expect(text).not.toContain('badge')
	}
})
