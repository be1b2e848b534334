import { listForces } from '@crime-watch/contract/forces'

import type { Feature } from '#access/feature'
import { answers } from '#access/http/endpoint'

import { commands } from './commands.ts'

export { findForce, forceForEmail } from './lookup.ts'

export const feature: Feature = {
	endpoints: [
		answers(listForces, async ({ db }) => ({
			items: await db
				.selectFrom('forces')
				.selectAll()
				.orderBy('name')
				.execute(),
			next: null
		}))
	],
	commands
}
