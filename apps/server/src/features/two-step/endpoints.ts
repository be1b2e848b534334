import {
	confirmTwoStep,
	getTwoStep,
	renewRecoveryCodes,
	startTwoStep,
	turnOffTwoStep
} from '@crime-watch/contract/two-step'

import { activity } from '#access/activity'
import type { Caller } from '#access/caller'
import type { Change } from '#access/change'
import type { Server } from '#access/feature'
import { type Endpoint, answers } from '#access/http/endpoint'
import { conflict } from '#access/refusal'
import {
	assertPasswordUnchanged,
	checkOwnPassword,
	signOutDevices,
	throttleTwoStepCodes
} from '#features/identity'

import { issueKey, spendAppCode } from './authenticator.ts'
import { spendCode, wrongCode } from './prove.ts'
import { issueRecoveryCodes } from './recovery-codes.ts'
import { isOn, loadTwoStep, removeTwoStep, setEnabled } from './state.ts'

const STARTED = activity(
	'two_step.started',
	'user',
	'began to set up two-step sign-in'
)
const RENEWED = activity('two_step.renewed', 'user', 'got new recovery codes')

interface GuardedCall<Done> {
	server: Server
	caller: Caller
	body: { password: string; code: string }
	write: (work: (change: Change) => Promise<Done>) => Promise<Done>
}

async function assertOff(change: Change, userId: string): Promise<void> {
	if (await isOn(change, userId))
		throw conflict('two_step_on', 'Two-step sign-in is already on.')
}

async function afterBothSteps<Done>(
	{ server, caller, body, write }: GuardedCall<NoInfer<Done>>,
	work: (change: Change, userId: string) => Promise<Done>
): Promise<Done> {
	const { id, passwordHash } = await checkOwnPassword(
		server,
		caller,
		body.password
	)
	return await throttleTwoStepCodes(server, id, () =>
		write(async change => {
			await assertPasswordUnchanged(change, id, passwordHash)
			if (!(await isOn(change, id)))
				throw conflict('two_step_off', 'Two-step sign-in is off.')
			if (!(await spendCode(change, id, body.code)))
				throw wrongCode('code')
			return await work(change, id)
		})
	)
}

export const endpoints: Endpoint[] = [
	answers(getTwoStep, ({ db, caller }) => loadTwoStep(db, caller.userId)),

	answers(startTwoStep, async ({ server, caller, body, write }) => {
		const user = await checkOwnPassword(server, caller, body.password)
		return await write(async change => {
			await assertPasswordUnchanged(change, user.id, user.passwordHash)
			await assertOff(change, user.id)
			change.log(STARTED, { schemeId: null, targetId: user.id })
			return await issueKey(change, caller)
		})
	}),

	answers(
		confirmTwoStep,
		({ server, caller: { userId, sessionId }, body, write }) =>
			throttleTwoStepCodes(server, userId, () =>
				write(async change => {
					await assertOff(change, userId)
					if (!(await spendAppCode(change, userId, body.code)))
						throw wrongCode('code')
					await setEnabled(change, userId, true)
					// The others began with a password alone.
					await signOutDevices(change, userId, sessionId)
					return {
						recoveryCodes: await issueRecoveryCodes(change, userId)
					}
				})
			)
	),

	answers(renewRecoveryCodes, call =>
		afterBothSteps(call, async (change, userId) => {
			change.log(RENEWED, { schemeId: null, targetId: userId })
			return { recoveryCodes: await issueRecoveryCodes(change, userId) }
		})
	),

	answers(turnOffTwoStep, call => afterBothSteps(call, removeTwoStep))
]
