import { checkNotifications, saveDeviceToken } from '@crime-watch/contract/push'

import { example } from '#test/example'

export const examples = [
	example(checkNotifications),
	example(saveDeviceToken, () => ({
		body: { token: 'a1'.repeat(32), platform: 'ios' as const }
	}))
]
