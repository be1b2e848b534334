import { join } from 'node:path'
import { type SendMailOptions, createTransport } from 'nodemailer'

import type { Clock } from '#platform/clock'
import type { Config } from '#platform/config'
import type { Keys } from '#platform/keys'
import { type Letter, letterAsHtml, letterAsText } from '#platform/mail/letter'
import { createMailFolder } from '#platform/mail/mail-folder'

export type { Letter }

export class MailError extends Error {
	/** The recipient or the message was refused for good: do not try again. */
	readonly permanent: boolean
	/** Otherwise the fault is the operator's, and the message may name their hosts or account. */
	readonly aboutLetter: boolean

	constructor(message: string, permanent: boolean, aboutLetter = permanent) {
		super(message)
		this.permanent = permanent
		this.aboutLetter = aboutLetter
	}
}

/** For a job's `catch`: a letter refused for good is dropped, and any other failure is tried again. */
export function dropIfRefused(error: unknown): void {
	if (!(error instanceof MailError && error.permanent)) throw error
}

export interface Mailer {
	/** Throws a MailError that holds the mail server's reason. */
	send(letter: Letter): Promise<void>
	/** Deletes .eml files that are more than 14 days old. */
	sweep(): Promise<void>
	/** Deletes the .eml files written to this address. */
	forget(address: string): Promise<void>
}

interface Parts {
	config: Config
	clock: Clock
	keys: Keys
	print: (line: string) => void
}

interface SmtpFailure extends Error {
	command?: string
	response?: string
	responseCode?: number
}

const ONE_ADDRESS = /^[^\s\p{Cc}<>@,;:"()]+@[^\s\p{Cc}<>@,;:"()]+$/u

/** Keeps text from starting another header, or driving the terminal. */
const oneLine = (text: string) => text.replace(/[\p{Cc}\s]+/gu, ' ')

function toMailError(failure: SmtpFailure): MailError {
	const { command, response, responseCode = 0 } = failure
	// A refused password or sender is the operator's to fix, so mail waits.
	const aboutThisLetter = command === 'RCPT TO' || command === 'DATA'
	return new MailError(
		oneLine(response ?? failure.message),
		aboutThisLetter && responseCode >= 500,
		aboutThisLetter
	)
}

function compose(letter: Letter, { config, clock }: Parts): SendMailOptions {
	return {
		from: config.mailFrom,
		to: { name: '', address: letter.to },
		subject: oneLine(letter.subject),
		date: clock.now(),
		text: letterAsText(letter),
		html: letterAsHtml(letter),
		headers: {
			'Auto-Submitted': 'auto-generated',
			...(letter.unsubscribeUrl && {
				'List-Unsubscribe': `<${oneLine(letter.unsubscribeUrl)}>`,
				'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click'
			})
		}
	}
}

function summarise({ to, subject, code, action }: Letter): string {
	return [
		`Email to ${to}: ${subject}`,
		code && `code ${code}`,
		action && `link ${action.url}`
	]
		.filter(Boolean)
		.join(' | ')
}

function connectSmtp(url: string) {
	const { hostname, username } = new URL(url)
	const isLocal = /^(127\.[\d.]+|\[::1\]|localhost)$/.test(hostname)
	return createTransport({
		url,
		pool: true,
		// A password never crosses a network in the clear.
		requireTLS: Boolean(username) && !isLocal,
		connectionTimeout: 15_000,
		socketTimeout: 60_000
	})
}

export function createMailer(parts: Parts): Mailer & { close(): void } {
	const { config, keys, clock, print } = parts
	const folder = createMailFolder(join(config.dataDir, 'mail'), keys, clock)
	const smtp = config.smtpUrl ? connectSmtp(config.smtpUrl) : undefined
	const encoder = createTransport({ streamTransport: true, buffer: true })

	async function deliver(letter: Letter): Promise<void> {
		const mail = compose(letter, parts)
		if (smtp) return void (await smtp.sendMail(mail))
		const { message } = await encoder.sendMail(mail)
		await folder.write(letter.to, message as Buffer)
	}

	return {
		async send(letter) {
			if (!ONE_ADDRESS.test(letter.to))
				throw new MailError('That is not an email address.', true)
			await deliver(letter).catch((failure: SmtpFailure) => {
				throw toMailError(failure)
			})
			if (config.isPrivate) print(oneLine(summarise(letter)))
		},
		sweep: () => folder.sweep(),
		forget: address => folder.forget(address),
		close: () => smtp?.close()
	}
}
