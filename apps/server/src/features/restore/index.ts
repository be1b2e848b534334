import type { Command, Feature } from '#access/feature'
import { runSweeps } from '#access/sweeps'
import { OPERATOR, write } from '#access/write'
import { endSessions } from '#features/identity'
import { callReviews } from '#features/reviews'

/** A backup brings back sign-ins and members that may have been ended since. */
const afterRestore: Command = {
	name: 'after-restore',
	usage: 'after-restore',
	summary:
		'Sign everyone out, catch up on the daily job and make every access review due',
	async run(server) {
		await write(server, OPERATOR, async change => {
			const sessions = await change.trx
				.selectFrom('sessions')
				.select('id')
				.execute()
			await endSessions(
				change,
				sessions.map(({ id }) => id)
			)
			await callReviews(change)
		})
		await runSweeps(server, 'everyMinute')
		await runSweeps(server, 'daily')
		return 'Everyone is signed out, the daily job has run, and Coordinators are asked to review their members.'
	}
}

export const feature: Feature = { commands: [afterRestore] }
