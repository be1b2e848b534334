import { sayEnd } from '@crime-watch/contract/member-rules'
import { listMemberHistory } from '@crime-watch/contract/members'
import { whyNot } from '@crime-watch/contract/policy'
import type { Decision } from '@crime-watch/contract/reviews'
import {
	PERMISSION_WORDS,
	type Permission,
	ROLE_LABELS
} from '@crime-watch/contract/roles'

import { answers } from '#access/http/endpoint'
import { paginate } from '#access/paging'
import { refuseIf } from '#access/refusal'
import { sayActivity } from '#access/sentence'
import type { MembershipRow } from '#access/tables'

import { loadMember } from './directory.ts'

/** A logged change holds only the fields that differed. */
interface Difference {
	before?: Partial<MembershipRow> | null
	after?: Partial<MembershipRow>
	decision?: Decision
}

function sayPermissions(
	lead: string,
	these: Permission[] = [],
	without: Permission[] = []
): string | false {
	const labels = these
		.filter(name => !without.includes(name))
		.map(name => PERMISSION_WORDS[name].label)
	return labels.length > 0 && `${lead}: ${labels.join(', ')}`
}

function sayChanges(
	{ before, after = {}, decision }: Difference,
	premisesName: string | null,
	presetNames: Map<string, string>
): string[] {
	const { role, permissions, presetId, status, suspendedUntil, endsAt } =
		after
	return [
		premisesName && `Premises: ${premisesName}`,
		decision && `Decision: ${decision}`,
		role &&
			`Role: ${before?.role ? `${ROLE_LABELS[before.role]} to ` : ''}${ROLE_LABELS[role]}`,
		presetId === null && 'Preset taken off',
		presetId &&
			`Preset: ${presetNames.get(presetId) ?? 'one since deleted'}`,
		sayPermissions('Gained', permissions, before?.permissions),
		sayPermissions('Lost', before?.permissions, permissions),
		suspendedUntil && `Suspended until ${sayEnd(suspendedUntil)}`,
		suspendedUntil === null &&
			!status &&
			'Suspended until someone lifts it',
		endsAt === null && 'End date taken off',
		endsAt && `Access ends on ${sayEnd(endsAt)}`
	].filter(line => typeof line === 'string')
}

export const historyEndpoint = answers(listMemberHistory, async call => {
	const { db, standing, params, query } = call
	const member = await loadMember(db, call, params.membershipId)
	if (member.userId !== standing.userId)
		refuseIf(whyNot(standing, 'manageMembers'))

	const { items, next } = await paginate(
		db
			.selectFrom('activity')
			.leftJoin('users', 'users.id', 'activity.actorId')
			.leftJoin('premises', 'premises.id', 'activity.targetId')
			.select([
				'activity.id',
				'at',
				'action',
				'actorKind',
				'detail',
				'displayName as actorName',
				'premises.name as premisesName'
			])
			.where('subjectId', '=', member.userId)
			.where('activity.schemeId', '=', standing.schemeId)
			.where('targetType', 'in', ['membership', 'premises']),
		query,
		{ by: ['activity.at', 'activity.id'], descending: true }
	)
	const presets = await db
		.selectFrom('presets')
		.select(['id', 'name'])
		.where('schemeId', '=', standing.schemeId)
		.execute()
	const presetNames = new Map(presets.map(({ id, name }) => [id, name]))

	return {
		next,
		items: items.map(row => ({
			id: row.id,
			at: row.at,
			text: sayActivity({ ...row, subjectName: member.displayName }),
			changes: sayChanges(row.detail ?? {}, row.premisesName, presetNames)
		}))
	}
})
