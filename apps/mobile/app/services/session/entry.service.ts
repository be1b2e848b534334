import type { z } from 'zod'

import { signIn, signUp, signedIn } from '@crime-watch/contract/auth'
import { type Acceptances, redeemInvite } from '@crime-watch/contract/invites'

import { callApi } from '@/services/api/call-api.service'
import { DEVICE_NAME } from '@/services/device/device-name.service'
import { schemeChosen } from '@/store/saved/saved.slice'
import { store } from '@/store/store'

import { deviceProofFor } from './device-proof.service'
import { keepOfflinePassword } from './offline-password.service'
import { beginSession } from './session.service'

export async function enterWithPassword(
	given: z.output<typeof signIn.body>
): Promise<void> {
	const deviceProof = await deviceProofFor(given.email)
	const body = { ...given, deviceName: DEVICE_NAME, deviceProof }
	await beginSession(await callApi(signIn, { body }))
	await keepOfflinePassword(given.password)
}

export async function enterWithNewAccount(
	given: z.output<typeof signUp.body>
): Promise<void> {
	const body = { ...given, deviceName: DEVICE_NAME }
	await beginSession(await callApi(signUp, { body }), [
		'verifyEmail',
		'quickLogin'
	])
	await keepOfflinePassword(given.password)
}

/** Joins a scheme, as the signed-in person or else with a new account. */
export async function enterWithCode(
	given: z.output<typeof redeemInvite.body>
): Promise<Acceptances> {
	const body = { ...given, deviceName: DEVICE_NAME }
	const reply = await callApi(redeemInvite, { body })
	if (reply.accessToken) {
		await beginSession(signedIn.parse(reply))
		if (given.password) await keepOfflinePassword(given.password)
	}
	store.dispatch(schemeChosen(reply.membership.schemeId))
	return reply.others
}
