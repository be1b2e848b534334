import type { Feature } from '#access/feature'

import { eraseExpiredCodes, sendCodeMail } from './email-codes.ts'
import { endpoints } from './endpoints.ts'
import { endLapsedSessions } from './sessions.ts'

export {
	EMAIL_TAKEN,
	assertPasswordUnchanged,
	createAccount,
	markVerified,
	takenEmailAllowance
} from './accounts.ts'
export {
	consumeCode,
	issueCode,
	proveCode,
	rationCodes
} from './email-codes.ts'
export { checkOwnPassword } from './password-checks.ts'
export { hashNewPassword } from './passwords.ts'
export { throttleTwoStepCodes } from './second-step.ts'
export { sameSecret } from './secrets.ts'
export { endSessions, startSession } from './sessions.ts'
export { signOutDevices } from './sign-out.ts'

export const feature: Feature = {
	endpoints,
	jobs: [sendCodeMail],
	daily: [endLapsedSessions, eraseExpiredCodes]
}
