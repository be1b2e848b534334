import { simpleParser } from 'mailparser'
import { once } from 'node:events'
import { readFile, readdir } from 'node:fs/promises'
import { join } from 'node:path'
import { SMTPServer } from 'smtp-server'
import { expect, onTestFinished, test } from 'vitest'

import { readConfig } from '#platform/config'
import { createKeys } from '#platform/keys'
import { createMailer } from '#platform/mail/mailer'
import { testClock } from '#test/clock'
import { freshFolder } from '#test/platform'

const DAY = 24 * 3600 * 1000
const LETTER = {
	to: 'sam@example.com',
	subject: 'Join Tŷ Gwyn Watch',
	heading: 'You are invited',
	paragraphs: ['Pat has invited you.'],
	code: 'ABCD2345',
	action: { label: 'Join', url: 'https://example.com/join/ABCD2345?a=1&b=2' },
	unsubscribeUrl: 'https://example.com/stop/1'
}

async function mailerWith(env = {}) {
	const config = readConfig({ DATA_DIR: await freshFolder(), ...env })
	const clock = testClock()
	const printed = []
	const print = line => printed.push(line)
	const mailer = createMailer({ config, clock, print, keys: createKeys('s') })
	onTestFinished(() => mailer.close())
	const folder = join(config.dataDir, 'mail')
	const saved = async () =>
		Promise.all(
			(await readdir(folder))
				.sort()
				.map(async name =>
					simpleParser(await readFile(join(folder, name)))
				)
		)
	return { mailer, clock, printed, saved }
}

async function smtpServer() {
	const received = []
	const refusal = (responseCode, message) =>
		Object.assign(new Error(message), { responseCode })
	const REFUSALS = {
		'gone@example.com': refusal(550, 'No such mailbox'),
		'full@example.com': refusal(452, 'Try later')
	}
	const smtp = new SMTPServer({
		disabledCommands: ['STARTTLS'],
		disableReverseLookup: true,
		closeTimeout: 1,
		onAuth: ({ password }, _, done) =>
			done(password === 'p@ss' ? null : refusal(535, 'Wrong'), {
				user: 1
			}),
		onRcptTo: ({ address }, _, done) => done(REFUSALS[address]),
		onData: (stream, { envelope }, done) =>
			simpleParser(stream, (error, mail) => {
				received.push({
					mail,
					to: envelope.rcptTo.map(one => one.address)
				})
				done(error)
			})
	})
	await once(smtp.listen(0, '127.0.0.1'), 'listening')
	const { port } = smtp.server.address()
	const stop = () => new Promise(resolve => smtp.close(resolve))
	onTestFinished(stop)
	const url = password => `smtp://watch:${password}@127.0.0.1:${port}`
	return { received, url, stop }
}

test('a private server saves the letter, and prints its code and link', async () => {
	const { mailer, printed, saved } = await mailerWith()
	await mailer.send(LETTER)

	const [mail] = await saved()
	expect(mail.subject).toBe(LETTER.subject)
	expect(mail.text).toContain(LETTER.action.url)
	expect(mail.html).toContain('ABCD2345?a=1&amp;b=2')
	expect(mail.headers.get('list').unsubscribe.url).toBe(LETTER.unsubscribeUrl)
	expect(printed).toEqual([
		`Email to sam@example.com: ${LETTER.subject} | code ABCD2345 | link ${LETTER.action.url}`
	])
})

test('people’s text stays text in headers, HTML and the terminal', async () => {
	const { mailer, printed, saved } = await mailerWith()
	const text = '<b onclick="x">\u001b[2J\r\nBcc: other@example.com'
	await mailer.send({
		...LETTER,
		subject: text,
		heading: text,
		paragraphs: [text],
		quote: text,
		footer: text,
		action: { label: text, url: 'https://example.com/"><b onclick="x">' }
	})

	const [mail] = await saved()
	expect(mail.bcc).toBeUndefined()
	expect(mail.html).not.toContain('<b ')
	expect(printed[0]).not.toMatch(/\p{Cc}/u)
	await expect(
		mailer.send({ ...LETTER, to: 'sam@example.com, other@example.com' })
	).rejects.toMatchObject({ permanent: true })
})

test('saved letters go after 14 days, or with their recipient', async () => {
	const { mailer, clock, saved } = await mailerWith()
	const recipients = async () => (await saved()).map(mail => mail.to.text)
	await mailer.sweep()
	await mailer.send({ ...LETTER, to: 'old@example.com' })
	await clock.advance(2 * DAY)
	await mailer.send({ ...LETTER, to: 'new@example.com' })
	await mailer.send(LETTER)

	await mailer.forget(' SAM@example.com')
	expect(await recipients()).toEqual(['old@example.com', 'new@example.com'])
	await clock.advance(13 * DAY)
	await mailer.sweep()
	expect(await recipients()).toEqual(['new@example.com'])
})

test('a public server sends by SMTP, and keeps and prints nothing', async () => {
	const { received, url } = await smtpServer()
	const { mailer, printed, saved } = await mailerWith({
		PUBLIC_URL: 'https://watch.example.com',
		SMTP_URL: url('p%40ss'),
		MAIL_FROM: 'Town Watch <watch@example.com>'
	})
	await mailer.send(LETTER)

	expect(received).toMatchObject([
		{ to: [LETTER.to], mail: { subject: LETTER.subject } }
	])
	expect(received[0].mail.from.value).toEqual([
		{ name: 'Town Watch', address: 'watch@example.com' }
	])
	expect(printed).toEqual([])
	await expect(saved()).rejects.toThrow(/ENOENT/)
})

test('only a refusal of the recipient is permanent', async () => {
	const { url, stop } = await smtpServer()
	const { mailer } = await mailerWith({ SMTP_URL: url('p%40ss') })
	const wrongPassword = await mailerWith({ SMTP_URL: url('wrong') })
	const failure = (from, to) => from.send({ ...LETTER, to }).catch(e => e)

	expect(await failure(mailer, 'gone@example.com')).toMatchObject({
		permanent: true,
		message: '550 No such mailbox'
	})
	const passing = { permanent: false }
	expect(await failure(mailer, 'full@example.com')).toMatchObject(passing)
	expect(await failure(wrongPassword.mailer, LETTER.to)).toMatchObject(
		passing
	)
	await stop()
	expect(await failure(mailer, LETTER.to)).toMatchObject(passing)
})
