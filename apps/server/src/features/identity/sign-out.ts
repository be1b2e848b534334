import type { Change } from '#access/change'

import { endSessions } from './sessions.ts'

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
