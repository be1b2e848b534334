import { TOTP } from 'otpauth'

import { confirmTwoStep, startTwoStep } from '@crime-watch/contract/two-step'

import { PASSWORD } from './cast.ts'
import type { SignIn, TestServer } from './server.ts'

/** What an authenticator app shows, now or some half minutes away. */
export function appCode(t: TestServer, key: string, steps = 0) {
	return new TOTP({ secret: key }).generate({
		timestamp: t.clock.now().getTime() + steps * 30_000
	})
}

export function startSetUp(t: TestServer, who: SignIn) {
	return t.call(who, startTwoStep, { body: { password: PASSWORD } })
}

export async function turnOnTwoStep(t: TestServer, who: SignIn) {
	const { key } = await startSetUp(t, who)
	const { recoveryCodes } = await t.call(who, confirmTwoStep, {
		body: { code: appCode(t, key) }
	})
	return { key, recoveryCodes }
}
