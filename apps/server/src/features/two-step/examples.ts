import {
	confirmTwoStep,
	getTwoStep,
	renewRecoveryCodes,
	startTwoStep,
	turnOffTwoStep
} from '@crime-watch/contract/two-step'

import { PASSWORD } from '#test/cast'
import { example } from '#test/example'
import { appCode, startSetUp, turnOnTwoStep } from '#test/two-step'

export const examples = [
	example(getTwoStep),
	example(startTwoStep, () => ({ body: { password: PASSWORD } })),
	example(confirmTwoStep, async (t, { coordinator }) => {
		const { key } = await startSetUp(t, coordinator)
		return { body: { code: appCode(t, key) } }
	}),
	...[renewRecoveryCodes, turnOffTwoStep].map(route =>
		example(route, async (t, { coordinator }) => {
			const { key } = await turnOnTwoStep(t, coordinator)
			return { body: { password: PASSWORD, code: appCode(t, key, 1) } }
		})
	)
]
