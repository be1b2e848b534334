import { sql } from 'kysely'

import type { Attachment } from '@crime-watch/contract/attachments'
import type { LibraryFile } from '@crime-watch/contract/files'

import type { Selection } from '#access/paging'
import { personAt } from '#access/people'
import type { Scope } from '#access/standing'
import { attachmentsOf } from '#features/attachments'
import type { Db } from '#platform/database/tables'

export const FILE = 'file'

export function visibleFiles(
	db: Db,
	scope: Scope
): Selection<'files', LibraryFile> {
	return db
		.selectFrom('files')
		.innerJoin(scope.mine, 'mine.schemeId', 'files.schemeId')
		.select([
			'files.id',
			'files.schemeId',
			'files.createdAt',
			personAt('files.addedBy', scope.now, 'files.schemeId').as(
				'addedBy'
			),
			sql<Attachment>`${attachmentsOf(FILE, 'files.id')} -> 0`.as(
				'attachment'
			)
		])
}
