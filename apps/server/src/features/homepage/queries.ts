import type { SelectQueryBuilder } from 'kysely'

import type { Attachment } from '@crime-watch/contract/attachments'

import type { Server } from '#access/feature'
import { attachmentsOf } from '#features/attachments'
import { loadJoinLink } from '#features/joining'
import type { Db, Tables } from '#platform/database/tables'

export const ITEM_TYPE = 'homepage'

export type Stored = Tables['homepages'] & { logos: Attachment[] }

export function homepages(
	db: Db
): SelectQueryBuilder<Tables, 'homepages', Stored> {
	return db
		.selectFrom('homepages')
		.selectAll('homepages')
		.select(attachmentsOf(ITEM_TYPE, 'homepages.schemeId').as('logos'))
}

export function pagePath(slug: string): string {
	return `/s/${slug}`
}

export function logoPath(slug: string, { logos }: Stored): string | null {
	return logos[0] ? `${pagePath(slug)}/logo` : null
}

export async function joinUrl(
	server: Server,
	db: Db,
	schemeId: string
): Promise<string | null> {
	const link = await loadJoinLink(server, db, schemeId)
	return link.onHomepage ? link.url : null
}
