import {
	endOtherSignIns,
	endSignIn,
	listSignIns
} from '@crime-watch/contract/account'

import { lapseCutoff } from '#access/caller'
import type { Change } from '#access/change'
import { type Endpoint, answers, writes } from '#access/http/endpoint'
import { found } from '#access/refusal'
import { endSessions } from '#features/identity'

/** Ends a person's sign-ins, apart from the one named. */
export async function signOutDevices(
	change: Change,
	userId: string,
	keptSessionId?: string
): Promise<void> {
	const sessions = await change.trx
		.selectFrom('sessions')
		.select('id')
		.where('userId', '=', userId)
		.execute()
	await endSessions(
		change,
		sessions.map(({ id }) => id).filter(id => id !== keptSessionId)
	)
}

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
