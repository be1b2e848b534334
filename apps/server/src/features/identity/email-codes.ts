import { randomInt } from 'node:crypto'

import { SIGN_IN_LIMITS } from '@crime-watch/contract/auth'
import { shift } from '@crime-watch/contract/london'

import type { Change } from '#access/change'
import { type Server, type Sweep, job } from '#access/feature'
import { type Refusal, badField } from '#access/refusal'
import { spend } from '#access/throttle'
import type { Queue } from '#platform/jobs/jobs'
import { dropIfRefused } from '#platform/mail/mailer'

import { sameSecret } from './secrets.ts'
import type { CodePurpose } from './tables.ts'

interface CodeKey {
	userId: string
	purpose: CodePurpose
}

export interface ProvenCode extends CodeKey {
	email: string
	sealedCode: string
}

const SEAL = 'email-code'
const CODE_MAIL: Queue<CodeKey> = { name: 'code-mail' }

const HEADINGS: Record<CodePurpose, string> = {
	verify: 'Confirm your email address',
	reset: 'Reset your password',
	change: 'Confirm your new email address'
}

function wrongCode(): Refusal {
	return badField(
		'code',
		'That code is wrong or out of date. Check the latest email, or ask for a new code.'
	)
}

/** Each new code brings fresh guesses and an email, so asking for one is rationed. */
export async function rationCodes(
	server: Server,
	email: string,
	purpose: CodePurpose
): Promise<void> {
	await spend(server, {
		key: `codes ${purpose} ${email}`,
		most: 5,
		minutes: 60
	})
}

/** Emails six digits that are bound to one address and purpose, replacing any earlier ones. */
export async function issueCode(
	change: Change,
	key: CodeKey,
	email: string
): Promise<void> {
	const fresh = {
		email,
		sealedCode: change.server.keys.seal(
			SEAL,
			String(randomInt(1_000_000)).padStart(6, '0')
		),
		guesses: 0,
		expiresAt: shift(change.now, {
			minutes: SIGN_IN_LIMITS.emailCodeMinutes
		})
	}
	await change.trx
		.insertInto('emailCodes')
		.values({ ...key, ...fresh })
		.onConflict(clash =>
			clash.columns(['userId', 'purpose']).doUpdateSet(fresh)
		)
		.execute()
	await change.enqueue(CODE_MAIL, [key])
}

/** Counts a guess, outside any transaction so that a wrong one stays counted. */
export async function proveCode(
	{ db, keys, clock }: Server,
	{ userId, purpose }: CodeKey,
	code: string
): Promise<ProvenCode> {
	const row = await db
		.updateTable('emailCodes')
		.set(eb => ({ guesses: eb('guesses', '+', 1) }))
		.where('userId', '=', userId)
		.where('purpose', '=', purpose)
		.where('guesses', '<', SIGN_IN_LIMITS.emailCodeGuesses)
		.where('expiresAt', '>', clock.now().toISOString())
		.returningAll()
		.executeTakeFirst()
	if (!row || !sameSecret(code, keys.unseal(SEAL, row.sealedCode)))
		throw wrongCode()
	return row
}

/** Uses up a proven code, unless another request got there first. */
export async function consumeCode(
	change: Change,
	{ userId, sealedCode }: ProvenCode
): Promise<void> {
	const { numDeletedRows } = await change.trx
		.deleteFrom('emailCodes')
		.where('userId', '=', userId)
		.where('sealedCode', '=', sealedCode)
		.executeTakeFirst()
	if (!numDeletedRows) throw wrongCode()
}

export const sendCodeMail = job(
	CODE_MAIL,
	async ({ db, keys, mailer }, { userId, purpose }) => {
		const row = await db
			.selectFrom('emailCodes')
			.selectAll()
			.where('userId', '=', userId)
			.where('purpose', '=', purpose)
			.executeTakeFirst()
		if (!row) return
		const code = keys.unseal(SEAL, row.sealedCode)
		await mailer
			.send({
				to: row.email,
				subject: `${code} is your Crime Watch code`,
				heading: HEADINGS[purpose],
				paragraphs: [
					`Enter this code in Crime Watch within ${SIGN_IN_LIMITS.emailCodeMinutes} minutes.`
				],
				code,
				footer: 'Never give this code to anyone. If you did not ask for it, you can ignore this email.'
			})
			.catch(dropIfRefused)
	}
)

export const eraseExpiredCodes: Sweep = ({ db }, now) =>
	db.deleteFrom('emailCodes').where('expiresAt', '<=', now).execute()
