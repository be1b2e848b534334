import type { Feature } from '#access/feature'

import { eraseExpiredCodes, sendCodeMail } from './email-codes.ts'
import { endpoints } from './endpoints.ts'
import { pastAddressesOf } from './past-addresses.ts'
import { endLapsedSessions } from './sessions.ts'

export {
	EMAIL_TAKEN,
	assertPasswordUnchanged,
	createAccount,
	markVerified,
	takenEmailAllowance
} from './accounts.ts'
export {
	type ProvenCode,
	consumeCode,
	issueCode,
	proveCode,
	rationCodes
} from './email-codes.ts'
export { checkOwnPassword } from './password-checks.ts'
export {
	forgetPastAddresses,
	rememberAddress,
	wentToPastAddress
} from './past-addresses.ts'
export { assertStrong, hashNewPassword, passwordMatches } from './passwords.ts'
export { throttleTwoStepCodes } from './second-step.ts'
export { sameSecret } from './secrets.ts'
export { endSessions, startSession } from './sessions.ts'
export { signOutDevices } from './sign-out.ts'

export const feature: Feature = {
	endpoints,
	jobs: [sendCodeMail],
	daily: [endLapsedSessions, eraseExpiredCodes],
	exportUser: async (db, userId) => ({
		earlierAddresses: await pastAddressesOf(db, userId)
	})
}
