import { exportMyArchive, exportMyData } from '@crime-watch/contract/erasure'

import { activity } from '#access/activity'
import type { Change } from '#access/change'
import type { Server } from '#access/feature'
import { type Endpoint, answers } from '#access/http/endpoint'
import { loadUser } from '#access/people'
import type { Scope } from '#access/standing'
import type { Db } from '#platform/database/tables'

import { zipWithUploads } from './archive.ts'
import { unvouchedSchemes } from './reclaimed.ts'

const EXPORTED = activity('account.exported', 'user', 'downloaded their data')

const WHY_WITHHELD =
	'This account’s password was reset before its address was verified, so it may have changed hands. What it did in these schemes is left out until each lets you back in.'

async function ownSections(
	db: Db,
	userId: string,
	now: string
): Promise<Record<string, unknown>> {
	return {
		exportedAt: now,
		account: {
			...(await loadUser(db, userId, now)),
			...(await db
				.selectFrom('users')
				.select(['mutedTypes', 'createdAt', 'lastSeenAt'])
				.where('id', '=', userId)
				.executeTakeFirstOrThrow())
		},
		devices: await db
			.selectFrom('sessions')
			.select(['deviceName', 'createdAt', 'lastSeenAt'])
			.where('userId', '=', userId)
			.orderBy('createdAt')
			.execute(),
		activity: await db
			.selectFrom('activity')
			.select(['at', 'schemeId', 'action', 'targetType', 'targetId'])
			.where('actorId', '=', userId)
			.orderBy('at')
			.orderBy('id')
			.execute(),
		changesByOthers: await db
			.selectFrom('activity')
			.select(['at', 'schemeId', 'action'])
			.where('subjectId', '=', userId)
			.where('actorId', 'is distinct from', userId)
			.where('private', '=', false)
			.orderBy('at')
			.execute(),
		notifications: await db
			.selectFrom('notifications')
			.select(['schemeId', 'type', 'text', 'createdAt', 'readAt'])
			.where('userId', '=', userId)
			.orderBy('createdAt')
			.execute()
	}
}

/** Leaves out every row of a scheme that has yet to say who holds the account. */
function withhold(
	sections: Record<string, unknown>,
	schemeIds: string[]
): Record<string, unknown> {
	if (schemeIds.length === 0) return sections
	const kept = Object.entries(sections).map(
		([name, rows]): [string, unknown] => [
			name,
			Array.isArray(rows)
				? rows.filter(
						(row: { schemeId?: string }) =>
							!schemeIds.includes(row.schemeId ?? '')
					)
				: rows
		]
	)
	return {
		withheld: { schemeIds, why: WHY_WITHHELD },
		...Object.fromEntries(kept)
	}
}

async function gather(
	server: Server,
	{ userId, now }: Scope
): Promise<Record<string, unknown>> {
	const { db } = server
	const sections = await ownSections(db, userId, now)
	for (const feature of server.features)
		Object.assign(sections, await feature.exportUser?.(db, userId))
	return withhold(sections, await unvouchedSchemes(db, userId))
}

function logExport(change: Change, { scope }: { scope: Scope }): Promise<void> {
	change.log(EXPORTED, { schemeId: null, targetId: scope.userId })
	return Promise.resolve()
}

export const downloads: Endpoint[] = [
	answers(exportMyData, async ({ server, scope, write }) => {
		await write(logExport)
		return await gather(server, scope)
	}),

	answers(exportMyArchive, async ({ server, scope, write }) => {
		await write(logExport)
		return {
			filename: 'crime-watch-my-data.zip',
			content: await zipWithUploads(
				server,
				scope,
				await gather(server, scope)
			)
		}
	})
]
