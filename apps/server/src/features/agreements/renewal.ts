import { sql } from 'kysely'

import type { Sweep } from '#access/feature'
import { standings } from '#access/standing'
import { JOB, write } from '#access/write'
import { tellMembers } from '#features/notices'

interface Lapsed {
	schemeId: string
	userId: string
}

/** A lapsed acceptance silences a scheme's alerts, so the person is told, once. */
export const askForRenewals: Sweep = (server, now) =>
	write(server, JOB, async change => {
		const { rows } = await sql<Lapsed>`
			update acceptances set "renewalAsked" = true
			from schemes s
				join memberships m on m."schemeId" = s.id and m."agreedVersion" = s."agreementVersion"
				join ${standings(now)} as standing on standing."membershipId" = m.id
			where s."agreementRenewMonths" is not null and standing.barrier = 'agreement'
				and acceptances."membershipId" = m.id and acceptances."acceptedAt" = m."agreedAt"
				and not "renewalAsked"
			returning m."schemeId", m."userId"
		`.execute(change.trx)

		for (const [schemeId, lapsed] of Map.groupBy(
			rows,
			row => row.schemeId
		)) {
			const userIds = lapsed.map(row => row.userId)
			change.send(userIds, { type: 'access.ended', schemeId })
			change.announce(schemeId, ['agreement'])
			await tellMembers(change, {
				schemeId,
				userIds,
				text: 'It is time to accept this scheme’s rules again. Open Crime Watch to do so. Until then you will get none of its alerts.',
				explains: 'agreement'
			})
		}
	})
