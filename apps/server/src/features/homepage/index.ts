import { sql } from 'kysely'

import type { Feature } from '#access/feature'
import { holds } from '#access/standing'

import { endpoints } from './endpoints.ts'
import { servePages } from './page.ts'
import { ITEM_TYPE } from './queries.ts'

export const feature: Feature = {
	endpoints,
	pages: servePages,
	attachments: [
		{
			itemType: ITEM_TYPE,
			outlivesUploader: true,
			visible: (db, scope, schemeId) =>
				db
					.selectFrom('homepages')
					.innerJoin(
						scope.mine,
						'mine.schemeId',
						'homepages.schemeId'
					)
					.select('homepages.schemeId')
					.where('homepages.schemeId', '=', schemeId)
					.where(sql<boolean>`(published or ${holds('runScheme')})`)
		}
	]
}
