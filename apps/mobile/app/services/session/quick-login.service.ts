import { confirmPassword } from '@crime-watch/contract/auth'

import { ApiError, asApiError } from '@/services/api/api-error'
import { callApi } from '@/services/api/call-api.service'
import { passesSensor } from '@/services/device/biometrics.service'
import { store } from '@/store/store'

import {
	erasePin,
	resetPinTries,
	storeBiometricChoice,
	storePin,
	tryPin
} from './local-auth.service'
import {
	dropOfflinePassword,
	keepOfflinePassword,
	tryOfflinePassword
} from './offline-password.service'
import { endSession, rereadQuickLogin } from './session.service'

const WRONG_PASSWORD = 'That is not your password.'
const SENSOR_PROMPT = 'Confirm that it is you'

export async function setPin(pin: string): Promise<void> {
	await storePin(pin)
	await dropOfflinePassword()
	await rereadQuickLogin()
}

export async function removePin(): Promise<void> {
	await erasePin()
	await rereadQuickLogin()
}

/** Turning it on takes one successful reading. False if that did not come. */
export async function setBiometricLogin(enabled: boolean): Promise<boolean> {
	if (enabled && !(await passesSensor(SENSOR_PROMPT))) return false
	await storeBiometricChoice(enabled)
	await rereadQuickLogin()
	return true
}

/** The last wrong try wipes the PIN and ends the sign-in. */
export async function checkPin(pin: string): Promise<boolean> {
	const outcome = await tryPin(pin)
	if (outcome === 'lockedOut') await endSession('pinLockout')
	else await rereadQuickLogin()
	return outcome === 'right'
}

async function forgiveWrongPins(): Promise<void> {
	await resetPinTries()
	await rereadQuickLogin()
}

/** False at once unless the person turned it on and the device is enrolled. */
export async function checkSensor(): Promise<boolean> {
	await rereadQuickLogin()
	const { biometricEnabled, sensor } = store.getState().session.quickLogin
	if (!biometricEnabled || !sensor) return false
	const passed = await passesSensor(SENSOR_PROMPT)
	if (passed) await forgiveWrongPins()
	return passed
}

async function checkWithoutServer(
	password: string,
	error: unknown
): Promise<void> {
	const { status } = asApiError(error)
	const unreachable = status === 0 || status >= 500
	const outcome = unreachable ? await tryOfflinePassword(password) : 'unknown'
	if (outcome === 'unknown') throw error
	if (outcome === 'wrong')
		throw new ApiError({
			status: 401,
			code: 'wrong_password',
			message: WRONG_PASSWORD,
			fields: { password: WRONG_PASSWORD }
		})
}

/** Throws for a wrong password. The server is asked if it can be reached. */
export async function checkPassword(password: string): Promise<void> {
	await callApi(confirmPassword, { body: { password } }).then(
		() => keepOfflinePassword(password),
		(error: unknown) => checkWithoutServer(password, error)
	)
	await forgiveWrongPins()
}
