import { WRONG_TWO_STEP_CODE } from '@crime-watch/contract/auth'

import type { Server } from '#access/feature'
import { throttleFailures } from '#access/throttle'

declare module '#access/events' {
	interface Events {
		/** The password was right. A reaction refuses the sign-in by throwing. */
		signingIn: { userId: string; twoStepCode: string | undefined }
	}
}

/** Wrong codes count against the account, wherever they come from. */
export function throttleTwoStepCodes<Result>(
	server: Server,
	userId: string,
	attempt: () => Promise<Result>
): Promise<Result> {
	return throttleFailures(
		server,
		[{ key: `two-step ${userId}`, most: 10, minutes: 60 }],
		WRONG_TWO_STEP_CODE,
		attempt
	)
}
