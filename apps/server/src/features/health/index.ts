import { sql } from 'kysely'

import { getHealth } from '@crime-watch/contract/server'

import type { Feature } from '#access/feature'
import { answers } from '#access/http/endpoint'

const health = answers(getHealth, async ({ db, server: { config } }) => {
	await sql`select 1`.execute(db)
	return {
		private: config.isPrivate,
		sendsMail: !!config.smtpUrl,
		pushRelay: !!config.pushRelayUrl
	}
})

export const feature: Feature = { endpoints: [health] }
