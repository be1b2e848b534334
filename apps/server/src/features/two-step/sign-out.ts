import type { Change } from '#access/change'
import { endSessions } from '#features/identity'

export async function signOutEverywhere(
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
