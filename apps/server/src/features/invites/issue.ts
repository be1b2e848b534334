import { sql } from 'kysely'

import type { IssuedInvite } from '@crime-watch/contract/invites'
import { aRole } from '@crime-watch/contract/roles'

import type { Change } from '#access/change'
import { notify } from '#access/notify'
import { preparedRows } from '#platform/database/prepared'

import { takeAllowance } from './allowance.ts'
import { newIssue } from './codes.ts'
import type { Inviter } from './inviter.ts'
import { presentIssued } from './present.ts'
import { type DescribedInvite, describedColumns } from './queries.ts'
import type { Delivery, StoredInvite } from './tables.ts'

export type Draft = Pick<
	StoredInvite,
	| 'id'
	| 'email'
	| 'name'
	| 'nameKey'
	| 'role'
	| 'permissions'
	| 'presetId'
	| 'premisesId'
	| 'endsAt'
	| 'note'
	| 'createdAt'
>

export interface Issued {
	row: DescribedInvite
	invite: IssuedInvite
}

/** What became of each address's email so far in one go. A further scheme's code travels in it. */
export type Posted = Map<string, Delivery>

/** A reissue overwrites these, so that nothing of the old code or its delivery is left. */
const REPLACED: readonly (keyof StoredInvite)[] = [
	'email',
	'note',
	'invitedBy',
	'codeDigest',
	'sealedCode',
	'proofGuesses',
	'delivery',
	'mailReason',
	'issuedAt',
	'expiresAt',
	'sentAt',
	'remindAt',
	'revokedAt',
	'revokedFor'
]
const REPLACING = sql.raw(
	REPLACED.map(column => `"${column}" = excluded."${column}"`).join()
)

const storeInvites = preparedRows(
	({
		stored,
		now,
		mails
	}: {
		stored: string
		now: string
		mails: boolean
	}) => sql<DescribedInvite & { inviteeId: string | null }>`
		insert into invites select * from json_populate_recordset(null::invites, ${stored})
		on conflict (id) do update set ${REPLACING}
		returning ${describedColumns(now, mails)},
			(select id from users where users.email = invites.email and "emailVerifiedAt" is not null) as "inviteeId"
	`
)

/** An invitation that reaches an account's verified address also waits in its app. */
async function tellInvitees(
	change: Change,
	invitees: (DescribedInvite & { inviteeId: string | null })[],
	posted: Posted
): Promise<void> {
	for (const { id, email, role, delivery, inviteeId } of invitees) {
		if (!inviteeId) continue
		change.refresh([inviteeId], ['invites'])
		// Phones ring within the allowance, and once however often it is resent.
		if (delivery === 'queued' && !posted.has(email))
			await notify(change, {
				type: 'invite',
				targetId: id,
				text: `You are invited to join a scheme as ${aRole(role)}`,
				to: { people: [inviteeId], schemeId: null }
			})
	}
}

/** Gives each draft a code in the inviter's name and stores them all, new or not, in one statement. */
export async function issueInvites(
	change: Change,
	inviter: Inviter,
	drafts: readonly Draft[],
	posted: Posted = new Map()
): Promise<Issued[]> {
	if (drafts.length === 0) return []
	const { server, now } = change
	const letters = drafts.filter(draft => !posted.has(draft.email)).length
	let allowed =
		inviter.emailVerified && letters > 0
			? await takeAllowance(change, inviter, letters)
			: 0
	const unmailed: Delivery = inviter.emailVerified ? 'held' : 'unverified'

	const codes = new Map<string, string>()
	const stored = drafts.map(draft => {
		const { code, ...issue } = newIssue(server.keys, now)
		codes.set(draft.id, code)
		return {
			...draft,
			...issue,
			// A code cannot outlast the access that it gives.
			expiresAt:
				draft.endsAt && draft.endsAt < issue.expiresAt
					? draft.endsAt
					: issue.expiresAt,
			schemeId: inviter.schemeId,
			invitedBy: inviter.userId,
			delivery:
				posted.get(draft.email) ?? (allowed-- > 0 ? 'queued' : unmailed)
		}
	})
	const rows = await storeInvites(change.trx, {
		stored: JSON.stringify(stored),
		now,
		mails: Boolean(server.config.smtpUrl)
	})
	await tellInvitees(change, rows, posted)
	for (const { email, delivery } of rows) posted.set(email, delivery)
	return rows.map(row => ({
		row,
		invite: presentIssued(server, row, codes.get(row.id) ?? '')
	}))
}
