import type { Feature } from '#access/feature'

import { commands } from './commands.ts'
import { vouching } from './vouch.ts'

export const feature: Feature = {
	endpoints: vouching,
	commands,
	exportUser: async (db, userId) => ({
		schemesVouchedFor: await db
			.selectFrom('verifications')
			.select(['schemeId', 'withdrawnAt'])
			.where('vouchedById', '=', userId)
			.execute()
	})
}
