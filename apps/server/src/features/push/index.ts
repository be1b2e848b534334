import { on } from '#access/events'
import type { Feature } from '#access/feature'

import { endpoints } from './endpoints.ts'
import { pushThroughRelay, queuePushes } from './relay.ts'
import { queueUrgentMail, sendUrgentMail } from './urgent-mail.ts'

export const feature: Feature = {
	endpoints,
	reactions: [
		on('notified', (change, notified) =>
			change.server.config.pushRelayUrl
				? queuePushes(change, notified)
				: queueUrgentMail(change, notified)
		)
	],
	jobs: [pushThroughRelay, sendUrgentMail],
	exportUser: async (db, userId) => ({
		pushDevices: await db
			.selectFrom('deviceTokens')
			.select(['platform', 'updatedAt'])
			.where('userId', '=', userId)
			.execute()
	})
}
