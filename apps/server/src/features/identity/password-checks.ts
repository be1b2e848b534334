import type { Caller } from '#access/caller'
import type { Server } from '#access/feature'
import { Refusal } from '#access/refusal'
import type { UserRow } from '#access/tables'
import { type Allowance, networkOf, throttleFailures } from '#access/throttle'

import { passwordMatches } from './passwords.ts'
import { sameSecret } from './secrets.ts'
import { deviceProof } from './sessions.ts'

const WRONG_PASSWORD = 'wrong_password'
const TRIES = { most: 10, minutes: 15 }

interface SignInTry {
	email: string
	password: string
	ip: string
	deviceProof?: string
}

/** A device that has signed in before has its own allowance, which no stranger can use up. */
function allowancesFor(
	server: Server,
	{ email, ip, deviceProof: proof }: SignInTry
): Allowance[] {
	const nonce = proof?.split('.')[0] ?? ''
	if (proof && sameSecret(proof, deviceProof(server, email, nonce)))
		return [{ key: `sign-in device ${nonce}`, ...TRIES }]
	return [
		{ key: `sign-in ${email} from ${networkOf(ip)}`, ...TRIES },
		{ key: `sign-in from ${networkOf(ip)}`, most: 200, minutes: 15 }
	]
}

function check(
	server: Server,
	{ email, password }: Pick<SignInTry, 'email' | 'password'>,
	allowances: Allowance[],
	message: string
): Promise<UserRow> {
	return throttleFailures(server, allowances, WRONG_PASSWORD, async () => {
		const user = await server.db
			.selectFrom('users')
			.selectAll()
			.where('email', '=', email)
			.executeTakeFirst()
		if (!(await passwordMatches(password, user?.passwordHash)) || !user)
			throw new Refusal(401, WRONG_PASSWORD, message, {
				password: message
			})
		return user
	})
}

export function checkSignIn(
	server: Server,
	attempt: SignInTry
): Promise<UserRow> {
	return check(
		server,
		attempt,
		allowancesFor(server, attempt),
		'That email address and password do not match.'
	)
}

/** For unlocking, and before a change that a borrowed phone should not be able to make. */
export function checkOwnPassword(
	server: Server,
	{ email, sessionId }: Caller,
	password: string
): Promise<UserRow> {
	return check(
		server,
		{ email, password },
		[{ key: `password ${sessionId}`, ...TRIES }],
		'That is not your password.'
	)
}
