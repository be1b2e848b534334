import type { Readable } from 'node:stream'

import type { Server } from '#access/feature'
import type { Scope } from '#access/standing'

import { storageKey } from './erase.ts'
import { maySee, ownersIn } from './owners.ts'

export interface OwnFile {
	id: string
	name: string
	sizeBytes: number
	open(): Promise<Readable | null>
}

/** A person's uploads, newest first, less any that they could not open in the app today. */
export async function* exportableFiles(
	server: Server,
	scope: Scope
): AsyncIterable<OwnFile> {
	const kinds = ownersIn(server)
		.filter(owner => owner.exported)
		.map(owner => owner.itemType)
	const rows = await server.db
		.selectFrom('attachments')
		.selectAll()
		.where('uploadedBy', '=', scope.userId)
		.orderBy('id', 'desc')
		.execute()
	for (const row of rows)
		if (
			kinds.includes(row.itemType ?? '') &&
			(await maySee(server, scope, row))
		)
			yield { ...row, open: () => server.storage.get(storageKey(row.id)) }
}
