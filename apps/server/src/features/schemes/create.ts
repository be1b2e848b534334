import { shift } from '@crime-watch/contract/london'
import { STARTING_DEFAULTS } from '@crime-watch/contract/roles'
import { SCHEME_LIMITS, createScheme } from '@crime-watch/contract/schemes'

import { activity } from '#access/activity'
import type { Change } from '#access/change'
import { writes } from '#access/http/endpoint'
import { newId } from '#access/ids'
import { admit } from '#access/membership'
import { Refusal } from '#access/refusal'

import { assertForceArea, slugTaken } from './checks.ts'
import { toScheme } from './present.ts'

const CREATED = activity('scheme.created', 'membership', 'created the scheme')

async function assertRoomToday(
	{ trx, now }: Change,
	userId: string
): Promise<void> {
	const started = await trx
		.selectFrom('memberships')
		.innerJoin('schemes', 'schemes.id', 'memberships.schemeId')
		.select('schemes.id')
		.where('memberships.userId', '=', userId)
		.whereRef('memberships.joinedAt', '=', 'schemes.createdAt')
		.where('schemes.createdAt', '>', shift(now, { days: -1 }))
		.execute()
	if (started.length >= SCHEME_LIMITS.startedADay)
		throw new Refusal(
			429,
			'too_often',
			'You have started too many schemes today. Try again tomorrow.'
		)
}

export const createSchemeEndpoint = writes(
	createScheme,
	async (change, { server, caller, body }) => {
		await assertRoomToday(change, caller.userId)
		await assertForceArea(change, body.forceArea)
		const scheme = await change.trx
			.insertInto('schemes')
			.values({
				...body,
				id: newId(),
				roleDefaults: JSON.stringify(STARTING_DEFAULTS),
				verifiedAt: server.config.isPrivate ? change.now : null,
				createdAt: change.now
			})
			.onConflict(clash => clash.column('slug').doNothing())
			.returningAll()
			.executeTakeFirst()
		if (!scheme) throw slugTaken()
		await admit(
			change,
			{
				schemeId: scheme.id,
				userId: caller.userId,
				role: 'coordinator',
				permissions: []
			},
			CREATED
		)
		return toScheme(scheme)
	}
)
