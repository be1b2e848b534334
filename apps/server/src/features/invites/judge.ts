import { sql } from 'kysely'

import { sayAddressFault } from '@crime-watch/contract/email-slips'
import { email as emailAddress } from '@crime-watch/contract/fields'
import { whyNotInvite } from '@crime-watch/contract/invite-policy'
import {
	INVITE_LIMITS,
	type InviteRow,
	type RowOutcome,
	inviteeName
} from '@crime-watch/contract/invites'
import { may, startingPermissions } from '@crime-watch/contract/policy'
import { premisesKey, premisesName } from '@crime-watch/contract/premises'
import type { Preset } from '@crime-watch/contract/presets'
import { type Permission, ROLES, type Role } from '@crime-watch/contract/roles'

import { anyValue, preparedRows } from '#platform/database/prepared'
import type { Db } from '#platform/database/tables'

import type { Inviter } from './inviter.ts'
import { isOpen } from './queries.ts'

export interface Candidate extends InviteRow {
	/** In place of a name. The caller has checked that it is the scheme's. */
	premisesId?: string | null
}

export interface Verdict {
	outcome: RowOutcome
	reason: string | null
	/** Set where the row is sound but beyond the inviter's ceiling. */
	forbidden?: true
	email: string
	name: string | null
	/** Member where the row's role was blank or could not be read. */
	role: Role
	permissions: Permission[]
	presetId: string | null
	premises: string | null
	premisesId: string | null
}

export const TAKEN_REASONS = {
	duplicate: 'This address is higher up the list too.',
	member: 'This person is already a member of the scheme.',
	invited:
		'This person has been invited already. Resend that invitation if they need a new code.'
} as const

const findTaken = preparedRows(
	({
		schemeId,
		emails,
		now
	}: {
		schemeId: string
		emails: string[]
		now: string
	}) => sql<{
		email: string
		outcome: 'member' | 'invited'
		id: string
	}>`
		select taken.* from unnest(${anyValue(emails, 'text[]')}) as asked (address), lateral (
			select email, 'invited' as outcome, id from invites
			where email = address and "schemeId" = ${schemeId} and ${isOpen(now)}
			union all
			select email, 'member', m.id from users join memberships m on m."userId" = users.id
			where email = address and m."schemeId" = ${schemeId}
				and (m.status = 'suspended' or m.status = 'active' and coalesce(m."endsAt" > ${now}, true))
			offset 0
		) as taken
		order by outcome
	`
)

/** Which of these addresses belong to members, suspended ones too, or hold an open invitation. */
export async function takenAddresses(
	db: Db,
	schemeId: string,
	emails: string[],
	now: string
): Promise<Map<string, { outcome: 'member' | 'invited'; id: string }>> {
	const rows = await findTaken(db, { schemeId, emails, now })
	return new Map(rows.map(row => [row.email, row]))
}

/** A premises manager adds no premises, and need not name their only one. */
function ownPremisesId(
	{ managed }: Inviter,
	name: string | null
): string | null {
	if (!name) return managed.length === 1 ? (managed[0]?.id ?? null) : null
	return (
		managed.find(place => premisesKey(place.name) === premisesKey(name))
			?.id ?? null
	)
}

/** What can be told from the row alone. */
export function readRow(
	inviter: Inviter,
	row: Candidate,
	preset?: Preset
): Verdict {
	const typed = {
		email: row.email?.trim() ?? '',
		role: row.role?.trim().toLowerCase() || 'member',
		premises: row.premises?.trim() || null
	}
	const email = emailAddress.safeParse(typed.email).data
	const name = inviteeName.safeParse(row.name ?? '').data
	const knownRole = ROLES.find(role => role === typed.role)
	const premises =
		typed.premises && premisesName.safeParse(typed.premises).data

	const role = knownRole ?? 'member'
	const given = role === 'coordinator' ? undefined : preset
	const verdict: Verdict = {
		outcome: 'new',
		reason: null,
		email: email ?? typed.email,
		name: (name ?? row.name) || null,
		role,
		permissions:
			given?.permissions ??
			startingPermissions(inviter, role, inviter.roleDefaults),
		presetId: given?.id ?? null,
		premises: premises ?? typed.premises,
		premisesId:
			row.premisesId ??
			(may(inviter, 'manageMembers')
				? null
				: ownPremisesId(inviter, typed.premises))
	}
	const invalid = (reason: string): Verdict => ({
		...verdict,
		outcome: 'invalid',
		reason
	})

	if (!email) return invalid(sayAddressFault(typed.email))
	if (!knownRole)
		return invalid('The role must be Member, Authority or Coordinator.')
	if (name === undefined)
		return invalid(
			`The name is longer than ${INVITE_LIMITS.name} characters.`
		)
	if (premises === undefined)
		return invalid('The name of the premises is too long.')
	const refusal = whyNotInvite(inviter, verdict)
	return refusal ? { ...invalid(refusal), forbidden: true } : verdict
}

/** Picks out the sound rows whose address is repeated, a member's or already invited. */
export async function markTaken(
	db: Db,
	schemeId: string,
	verdicts: readonly Verdict[],
	now: string
): Promise<void> {
	const sound = verdicts.filter(verdict => verdict.outcome === 'new')
	const taken = await takenAddresses(
		db,
		schemeId,
		sound.map(verdict => verdict.email),
		now
	)
	const seen = new Set<string>()
	for (const verdict of sound) {
		const outcome = seen.has(verdict.email)
			? 'duplicate'
			: taken.get(verdict.email)?.outcome
		seen.add(verdict.email)
		if (outcome)
			Object.assign(verdict, { outcome, reason: TAKEN_REASONS[outcome] })
	}
}

/** One verdict for each row, in order, from one query. It changes nothing. */
export async function judgeRows(
	db: Db,
	inviter: Inviter,
	rows: readonly Candidate[],
	now: string,
	preset?: Preset
): Promise<Verdict[]> {
	const verdicts = rows.map(row => readRow(inviter, row, preset))
	await markTaken(db, inviter.schemeId, verdicts, now)
	return verdicts
}
