import { exportMyData } from '@crime-watch/contract/erasure'

import { activity } from '#access/activity'
import { type Endpoint, answers } from '#access/http/endpoint'
import { loadUser } from '#access/people'
import { conflict } from '#access/refusal'
import type { Db } from '#platform/database/tables'

import { isUnvouched } from './reclaimed.ts'

const EXPORTED = activity('account.exported', 'user', 'downloaded their data')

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
			.execute()
	}
}

export const download: Endpoint = answers(
	exportMyData,
	async ({ server, db, now, write, caller: { userId } }) => {
		if (await isUnvouched(db, userId))
			throw conflict(
				'unvouched',
				'This account’s password was reset before its address was verified. Each scheme that it belonged to must let you back in before its data can be downloaded.'
			)
		await write(change => {
			change.log(EXPORTED, { schemeId: null, targetId: userId })
			return Promise.resolve()
		})
		const sections = await ownSections(db, userId, now)
		for (const feature of server.features)
			Object.assign(sections, await feature.exportUser?.(db, userId))
		return sections
	}
)
