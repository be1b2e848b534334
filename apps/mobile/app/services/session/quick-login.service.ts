import { confirmPassword } from '@crime-watch/contract/auth'

import { callApi } from '@/services/api/call-api.service'
import { passesSensor } from '@/services/device/biometrics.service'
import { unlocked } from '@/store/session/session.slice'
import { store } from '@/store/store'

import {
	erasePin,
	resetPinTries,
	storeBiometricChoice,
	storePin,
	tryPin
} from './local-auth.service'
import { endSession, rereadQuickLogin } from './session.service'

export async function setPin(pin: string): Promise<void> {
	await storePin(pin)
	await rereadQuickLogin()
}

export async function removePin(): Promise<void> {
	await erasePin()
	await rereadQuickLogin()
}

/** Turning it on takes one successful reading. */
export async function setBiometricLogin(enabled: boolean): Promise<void> {
	if (enabled && !(await passesSensor('Confirm that it is you'))) return
	await storeBiometricChoice(enabled)
	await rereadQuickLogin()
}

/** The last wrong try wipes the PIN and ends the sign-in. */
export async function checkPin(pin: string): Promise<boolean> {
	const outcome = await tryPin(pin)
	await (outcome === 'lockedOut'
		? endSession('pinLockout')
		: rereadQuickLogin())
	return outcome === 'right'
}

export async function unlockWithPin(pin: string): Promise<boolean> {
	const right = await checkPin(pin)
	if (right) store.dispatch(unlocked())
	return right
}

async function unlockAfresh(): Promise<void> {
	store.dispatch(unlocked())
	await resetPinTries()
	await rereadQuickLogin()
}

export async function unlockWithSensor(): Promise<void> {
	await rereadQuickLogin()
	const { biometricEnabled, sensor } = store.getState().session.quickLogin
	if (
		biometricEnabled &&
		sensor &&
		(await passesSensor('Unlock Crime Watch'))
	)
		await unlockAfresh()
}

export async function unlockWithPassword(password: string): Promise<void> {
	await callApi(confirmPassword, { body: { password } })
	await unlockAfresh()
}
