import {
	endOtherSignIns,
	endSignIn,
	listSignIns
} from '@crime-watch/contract/account'

import { lapseCutoff } from '#access/caller'
import { type Endpoint, answers, writes } from '#access/http/endpoint'
import { found } from '#access/refusal'
import { endSessions, signOutDevices } from '#features/identity'

export const devices: Endpoint[] = [
	answers(listSignIns, async ({ db, caller, now }) => ({
		items: await db
			.selectFrom('sessions')
			.select(eb => [
				'id',
				'deviceName',
				'createdAt',
				'lastSeenAt',
				eb('id', '=', caller.sessionId).$castTo<boolean>().as('current')
			])
			.where('userId', '=', caller.userId)
			.where('lastSeenAt', '>', lapseCutoff(now))
			.orderBy('current', 'desc')
			.orderBy('lastSeenAt', 'desc')
			.execute()
	})),

	writes(endSignIn, async (change, { caller, params }) => {
		const session = await change.trx
			.selectFrom('sessions')
			.select('id')
			.where('id', '=', params.sessionId)
			.where('userId', '=', caller.userId)
			.executeTakeFirst()
		await endSessions(change, [found(session, 'sign-in').id])
	}),

	writes(endOtherSignIns, (change, { caller }) =>
		signOutDevices(change, caller.userId, caller.sessionId)
	)
]
