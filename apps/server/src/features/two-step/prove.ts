import {
	TWO_STEP_NEEDED,
	WRONG_TWO_STEP_CODE
} from '@crime-watch/contract/auth'

import type { Change } from '#access/change'
import { type Reaction, on } from '#access/events'
import { Refusal } from '#access/refusal'

import { spendAppCode } from './authenticator.ts'
import { spendRecoveryCode } from './recovery-codes.ts'
import { isOn } from './state.ts'

export function wrongCode(field: string): Refusal {
	const message = 'That code is wrong or has been used. Try a new one.'
	return new Refusal(400, WRONG_TWO_STEP_CODE, message, { [field]: message })
}

/** Uses up a code of either kind. Call it inside `throttleTwoStepCodes`. */
export function spendCode(
	change: Change,
	userId: string,
	code: string
): Promise<boolean> {
	return /^\d{6}$/.test(code)
		? spendAppCode(change, userId, code)
		: spendRecoveryCode(change, userId, code)
}

export const askForSecondStep: Reaction = on(
	'signingIn',
	async (change, { userId, twoStepCode }) => {
		if (!(await isOn(change, userId))) return
		if (!twoStepCode)
			throw new Refusal(
				403,
				TWO_STEP_NEEDED,
				'Enter the code from your authenticator app, or a recovery code.'
			)
		change.actor = { kind: 'user', userId }
		if (!(await spendCode(change, userId, twoStepCode)))
			throw wrongCode('twoStepCode')
	}
)
