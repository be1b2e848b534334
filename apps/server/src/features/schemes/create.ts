import { STARTING_DEFAULTS } from '@crime-watch/contract/roles'
import { createScheme } from '@crime-watch/contract/schemes'

import { activity } from '#access/activity'
import { writes } from '#access/http/endpoint'
import { newId } from '#access/ids'
import { admit } from '#access/membership'

import { assertForceArea, slugTaken } from './checks.ts'
import { toScheme } from './present.ts'

const CREATED = activity('scheme.created', 'membership', 'created the scheme')

export const createSchemeEndpoint = writes(
	createScheme,
	async (change, { server, caller, body }) => {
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
