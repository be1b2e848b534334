import { sql } from 'kysely'

import {
	getMutedTypes,
	muteType,
	updateProfile
} from '@crime-watch/contract/account'
import { fold } from '@crime-watch/contract/fold'

import { activity } from '#access/activity'
import type { Change } from '#access/change'
import { type Endpoint, answers, writes } from '#access/http/endpoint'
import { loadUser } from '#access/people'
import { type AttachmentOwner, replaceAttachments } from '#features/attachments'

const EDITED = activity('account.edited', 'user', 'changed their profile')
const SWITCHED = activity(
	'account.notifications_changed',
	'user',
	'changed their notifications'
)

/** Seen by its owner, and by those who can open a scheme that the owner is in. */
export const profilePhotos: AttachmentOwner = {
	itemType: 'profile',
	exported: true,
	visible: (db, scope, userId) =>
		userId === scope.userId
			? db.selectFrom('users').select('id').where('id', '=', userId)
			: db
					.selectFrom('memberships')
					.innerJoin(
						scope.mine,
						'mine.schemeId',
						'memberships.schemeId'
					)
					.select('memberships.id')
					.where('memberships.userId', '=', userId)
					.where('memberships.status', '<>', 'removed')
}

export async function schemeIdsOf(
	{ trx }: Change,
	userId: string
): Promise<string[]> {
	const rows = await trx
		.selectFrom('memberships')
		.select('schemeId')
		.where('userId', '=', userId)
		.where('status', '<>', 'removed')
		.execute()
	return rows.map(row => row.schemeId)
}

export async function refreshDirectories(
	change: Change,
	userId: string
): Promise<void> {
	for (const schemeId of await schemeIdsOf(change, userId))
		change.announce(schemeId, ['members'])
}

export const profile: Endpoint[] = [
	writes(updateProfile, async (change, { caller, body }) => {
		const { userId } = caller
		const { displayName, premises, photoId } = body
		if (Object.keys(body).length > 0)
			await change.trx
				.updateTable('users')
				.set({
					displayName,
					nameKey: displayName && fold(displayName),
					premises: premises === '' ? null : premises,
					photoId
				})
				.where('id', '=', userId)
				.execute()
		if (photoId !== undefined)
			await replaceAttachments(
				change,
				{
					itemType: profilePhotos.itemType,
					itemId: userId,
					schemeId: null
				},
				photoId ? [photoId] : [],
				{ field: 'photoId', imagesOnly: true }
			)
		change.log(EDITED, { schemeId: null, targetId: userId })
		await refreshDirectories(change, userId)
		return await loadUser(change.trx, userId, change.now)
	}),

	answers(getMutedTypes, ({ db, caller }) =>
		db
			.selectFrom('users')
			.select('mutedTypes')
			.where('id', '=', caller.userId)
			.executeTakeFirstOrThrow()
	),

	writes(muteType, (change, { caller, body }) => {
		change.log(SWITCHED, {
			schemeId: null,
			targetId: caller.userId,
			detail: body
		})
		const added = body.muted ? [body.type] : []
		return change.trx
			.updateTable('users')
			.set({
				mutedTypes: sql`array_remove("mutedTypes", ${body.type}::text) || ${added}::text[]`
			})
			.where('id', '=', caller.userId)
			.returning('mutedTypes')
			.executeTakeFirstOrThrow()
	})
]
