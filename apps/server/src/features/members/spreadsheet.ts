import { londonDay } from '@crime-watch/contract/london'
import { type Member, exportMembers } from '@crime-watch/contract/members'
import {
	PERMISSIONS,
	PERMISSION_WORDS,
	ROLE_LABELS
} from '@crime-watch/contract/roles'

import { answers } from '#access/http/endpoint'
import { everyRow } from '#access/paging'
import { type Columns, csvStream } from '#platform/csv'

import { EXPORTED } from './activities.ts'
import { directoryPage } from './directory.ts'

const ROWS_A_QUERY = 1000

const dayOf = (moment?: string | null): string =>
	moment ? londonDay(moment) : ''

const COLUMNS: Columns<Member> = {
	Name: row => row.displayName,
	Email: row => row.email,
	Role: row => ROLE_LABELS[row.role],
	Title: row => row.title,
	Premises: row => row.premises.map(place => place.name).join('; '),
	Status: row => row.status,
	Joined: row => dayOf(row.userId && row.joinedAt),
	'Last seen': row => dayOf(row.lastSeenAt),
	'Access ends': row => dayOf(row.endsAt),
	...Object.fromEntries(
		PERMISSIONS.map(name => [
			PERMISSION_WORDS[name].label,
			(row: Member) => (row.permissions.includes(name) ? 'Yes' : 'No')
		])
	)
}

export const exportMembersEndpoint = answers(exportMembers, async call => {
	const { db, query, standing, now } = call
	const { schemeId } = standing
	await call.write(change => {
		change.log(EXPORTED, { schemeId, targetId: schemeId })
		return Promise.resolve()
	})
	const rows = everyRow(cursor =>
		directoryPage(db, call, { ...query, cursor, limit: ROWS_A_QUERY })
	)
	return {
		content: csvStream(COLUMNS, rows),
		filename: `members-${londonDay(now)}.csv`
	}
})
