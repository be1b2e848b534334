import { type ParsedMail, simpleParser } from 'mailparser'
import type { AddressInfo } from 'node:net'
import { SMTPServer } from 'smtp-server'
import { afterAll, expect, test } from 'vitest'

import { sendVerification, verifyEmail } from '@crime-watch/contract/auth'
import {
	resendInvite,
	revokeInvite
} from '@crime-watch/contract/invite-follow-up'
import { readCode } from '@crime-watch/contract/invite-replies'
import { inviteInBulk } from '@crime-watch/contract/invites'

import { write } from '#access/write'
import { createLog } from '#platform/log'
import { castOf, enrol, newPerson } from '#test/cast'
import { inviteSteps, proofIn } from '#test/invites'
import { startTestServer } from '#test/server'

import { inviteAcross, loadInviter } from './index.ts'

const received: { to: string; mail: ParsedMail }[] = []
const busy = new Set<string>()
let suspended = false
const refusal = (responseCode: number, message: string) =>
	Object.assign(new Error(message), { responseCode })

const smtp = new SMTPServer({
	disabledCommands: ['AUTH', 'STARTTLS'],
	closeTimeout: 1,
	onMailFrom: (_from, _, done) =>
		done(
			suspended
				? refusal(550, 'Account watch-ops is suspended')
				: undefined
		),
	onRcptTo({ address }, _, done) {
		if (address.startsWith('nobody'))
			return done(refusal(550, 'No such mailbox'))
		done(busy.has(address) ? refusal(451, 'Try again later') : undefined)
	},
	async onData(stream, { envelope }, done) {
		const [to, mail] = [
			envelope.rcptTo.map(one => one.address).join(),
			await simpleParser(stream)
		]
		if (to.startsWith('filtered'))
			return done(
				refusal(554, `Blocked link ?proof=${proofIn(mail.text)}`)
			)
		if (to.startsWith('deferred'))
			return done(refusal(451, `Checking ${/https:\S+/.exec(mail.text)}`))
		received.push({ to, mail })
		done()
	}
})
await new Promise<void>(listening => smtp.listen(0, '127.0.0.1', listening))
afterAll(() => new Promise<void>(closed => smtp.close(closed)))

const logged: string[] = []
const t = await startTestServer(
	{
		SMTP_URL: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`
	},
	{ log: createLog('debug', { write: line => logged.push(line) }) }
)
const { address, invite, join, reread, sweep } = inviteSteps(t)

async function inbox(email: string) {
	await sweep()
	return received.filter(({ to }) => to === email).map(({ mail }) => mail)
}

test('the email says who invited them to what, and typed text adds no header or markup', async () => {
	const cast = await castOf(t, 'Shops\r\nBcc: spy@example.com <b>')
	const sent = await invite(cast, {
		role: 'authority',
		name: '<i>Sam',
		note: 'Hello\r\nX-Extra: 1\r\n\r\n<a href="https://example.com">Click</a>'
	})
	expect(sent.state).toBe('waiting')
	const [mail] = await inbox(sent.email)
	expect(mail.subject).toBe(
		'Cora Dunn has invited you to join Shops Bcc: spy@example.com <b>'
	)
	expect([...mail.headers.keys()]).not.toContain('bcc')
	expect([...mail.headers.keys()]).not.toContain('x-extra')
	expect(mail.html).not.toMatch(/<b>|<i>|<a href="https:\/\/example/)
	for (const part of [mail.text, mail.html])
		expect(part).toMatch(new RegExp(`as an Authority[^]*${sent.code}`))
	expect((await reread(cast, sent)).state).toBe('sent')
	const copied = String(mail.html).replace(/<[^>]*>/g, ' ')
	expect(readCode(copied)?.code, 'pasted whole').toBe(sent.code)
})

test('trouble with the operator’s mail account delays the mail, and is not quoted to the inviter', async () => {
	const cast = await castOf(t)
	suspended = true
	const sent = await invite(cast)
	await sweep()
	suspended = false
	const { state, stateReason } = await reread(cast, sent)
	expect(state).toBe('waiting')
	expect(stateReason).toContain('could not use its mail server')
	expect(stateReason).not.toContain('watch-ops')
	await t.advance({ minutes: 2 })
	expect(await inbox(sent.email)).toHaveLength(1)
})

test('a refusal for good shows its reason, never the proof, and a correction puts it right', async () => {
	const cast = await castOf(t)
	const [unknown, filtered] = [
		await invite(cast, { email: 'nobody@example.com' }),
		await invite(cast, { email: 'filtered@example.com' })
	]
	await sweep()
	expect(await reread(cast, unknown)).toMatchObject({
		state: 'undelivered',
		stateReason: 'The mail server said: 550 No such mailbox'
	})
	expect((await reread(cast, filtered)).stateReason).toMatch(
		/Blocked link \?proof=…$/
	)

	const corrected = await t.call(cast.coordinator, resendInvite, {
		params: { ...cast.params, inviteId: unknown.id },
		body: { email: address() }
	})
	expect(await inbox(corrected.email)).toHaveLength(1)
	expect(await reread(cast, unknown)).toMatchObject({
		state: 'sent',
		stateReason: null
	})
})

test('a temporary failure is tried again later', async () => {
	const cast = await castOf(t)
	const email = address()
	busy.add(email)
	const sent = await invite(cast, { email })
	await sweep()
	expect(await reread(cast, sent)).toMatchObject({
		state: 'waiting',
		stateReason: expect.stringContaining('451 Try again later')
	})
	busy.clear()
	expect(await inbox(email), 'before the pause is over').toHaveLength(0)
	await t.advance({ minutes: 2 })
	expect(await inbox(email)).toHaveLength(1)
})

test('a link that the mail server quotes stays out of the log', async () => {
	const cast = await castOf(t)
	const sent = await invite(cast, { email: 'deferred@example.com' })
	await sweep()
	expect((await reread(cast, sent)).stateReason).toContain(
		`/join/${sent.code}?proof=…`
	)
	expect(logged.join()).toContain('put off an invitation')
	expect(logged.join()).not.toContain(sent.code)
	await t.call(cast.coordinator, revokeInvite, {
		params: { ...cast.params, inviteId: sent.id }
	})
})

test('only the latest code of an open invitation is sent', async () => {
	const cast = await castOf(t)
	const [resent, revoked] = [await invite(cast), await invite(cast)]
	const { code } = await t.call(cast.coordinator, resendInvite, {
		params: { ...cast.params, inviteId: resent.id },
		body: {}
	})
	await t.call(cast.coordinator, revokeInvite, {
		params: { ...cast.params, inviteId: revoked.id }
	})
	expect(await inbox(resent.email)).toMatchObject([
		{ text: expect.stringContaining(code) }
	])
	expect(await inbox(revoked.email)).toEqual([])
})

test('reminders go on days 3 and 11, and not to someone who has joined', async () => {
	const cast = await castOf(t)
	const [slow, quick] = [await invite(cast), await invite(cast)]
	await sweep()
	await join(quick)
	const counts = []
	for (let day = 1; day <= 15; day++) {
		await t.advance({ days: 1 })
		counts.push((await inbox(slow.email)).length)
	}
	expect(counts.join('')).toBe('112222222233333')
	expect((await inbox(slow.email))[2].subject).toMatch(/^Reminder: /)
	expect(
		(await inbox(quick.email)).filter(mail =>
			mail.subject?.includes('invited')
		)
	).toHaveLength(1)
})

test('a recipient can stop one scheme’s mail, which fetching the link does not do', async () => {
	const [cast, other] = [await castOf(t), await castOf(t, 'Harbour Pubs')]
	const sent = await invite(cast)
	const resend = () =>
		t.call(cast.coordinator, resendInvite, {
			params: { ...cast.params, inviteId: sent.id },
			body: {}
		})
	const url = /\/stop-invitations\/\S+/.exec(
		(await inbox(sent.email))[0].text ?? ''
	)![0]
	expect((await t.app.http.inject(url)).body).toContain('Riverside Shops')
	expect((await t.app.http.inject(url.slice(0, -3))).statusCode).toBe(404)
	await resend()
	expect(await inbox(sent.email)).toHaveLength(2)

	await t.app.http.inject({
		method: 'POST',
		url,
		headers: { 'content-type': 'application/x-www-form-urlencoded' },
		payload: 'List-Unsubscribe=One-Click'
	})
	await t.advance({ days: 3 })
	await sweep()
	await resend()
	expect(await inbox(sent.email)).toHaveLength(2)
	expect(await reread(cast, sent)).toMatchObject({
		state: 'not_emailed',
		stateReason: expect.stringContaining('no more email')
	})
	await invite(other, { email: sent.email })
	expect(await inbox(sent.email)).toHaveLength(3)
})

test('an inviter’s mail waits until their own address is verified', async () => {
	const cast = await castOf(t)
	const inviter = await enrol(
		t,
		cast.schemeId,
		await newPerson(t, { verified: false }),
		'coordinator'
	)
	const sent = await invite(cast, {}, inviter)
	expect(sent).toMatchObject({
		state: 'not_emailed',
		stateReason: expect.stringContaining('Share the code')
	})
	expect(await inbox(sent.email)).toEqual([])

	await t.call(inviter, sendVerification)
	await t.call(inviter, verifyEmail, {
		body: { code: (await inbox(inviter.email))[0].subject!.slice(0, 6) }
	})
	expect(await inbox(sent.email)).toHaveLength(1)
})

test('mail over the day’s allowance waits, says so, and goes on later days', async () => {
	const [cast, second] = [await castOf(t), await castOf(t)]
	await t.operate('mail-allowance', cast.coordinator.email, '2')
	await enrol(t, second.schemeId, cast.coordinator, 'coordinator')
	const { items } = await t.call(cast.coordinator, inviteInBulk, {
		params: cast.params,
		body: { items: Array.from({ length: 5 }, () => ({ email: address() })) }
	})
	const sent = async () => {
		await sweep()
		return received.filter(({ to }) => items.some(row => row.email === to))
			.length
	}
	expect(items[2].invite).toMatchObject({
		state: 'waiting',
		stateReason: expect.stringContaining('allowance')
	})
	expect(await sent()).toBe(2)
	const elsewhere = await invite(second, {}, cast.coordinator)
	expect(elsewhere.stateReason, 'another scheme buys no more').toContain(
		'allowance'
	)
	await t.call(cast.coordinator, revokeInvite, {
		params: { ...second.params, inviteId: elsewhere.id }
	})

	await t.advance({ hours: 25 })
	expect(await sent()).toBe(4)
	await t.operate('mail-allowance', cast.scheme.slug, '10')
	expect(await sent()).toBe(5)
})

test('invitations to several schemes share one email', async () => {
	const casts = [await castOf(t), await castOf(t, 'Harbour Pubs')]
	const { coordinator } = casts[0]
	await enrol(t, casts[1].schemeId, coordinator, 'coordinator')
	const email = address()
	await write(
		t.server,
		{ kind: 'user', userId: coordinator.id },
		async change => {
			await change.lock(casts.map(cast => cast.schemeId))
			const batches = []
			for (const { schemeId } of casts)
				batches.push({
					inviter: await loadInviter(
						change.trx,
						await change.standing(schemeId)
					),
					rows: [{ email }]
				})
			await inviteAcross(change, batches)
		}
	)
	expect(await inbox(email)).toMatchObject([
		{
			subject: 'Cora Dunn has invited you to join 2 schemes',
			text: expect.stringMatching(
				/Harbour Pubs.*\nCode .*\n\nRiverside Shops.*\nCode /
			)
		}
	])
})
