import { whyNotChange } from '@crime-watch/contract/member-rules'
import type { MemberEdit } from '@crime-watch/contract/members'
import { whyNotGrant, whyNotManage } from '@crime-watch/contract/policy'
import type { Preset } from '@crime-watch/contract/presets'
import { PERMISSIONS, defaultPermissions } from '@crime-watch/contract/roles'

import { badField, conflict, refuseIf } from '#access/refusal'
import type { Standing } from '#access/standing'
import type { MembershipRow } from '#access/tables'

import type { Subject } from './tables.ts'

/** What a manager asks for, checked as far as it can be without its subject. */
export interface Request extends MemberEdit {
	actor: Standing
	preset?: Preset
}

type Grant = Pick<MembershipRow, 'role' | 'permissions' | 'presetId'>
type Tenure = Pick<
	MembershipRow,
	'status' | 'statusReason' | 'suspendedUntil' | 'endsAt' | 'awaitingApproval'
>
export type Plan = Grant & Tenure

function planGrant({ row, roleDefaults }: Subject, request: Request): Grant {
	const { actor, role = row.role, preset, give = [], take = [] } = request
	// Someone reinstated comes back with no more than an invitation could give.
	const kept = row.permissions.filter(
		name => row.status !== 'removed' || actor.permissions.includes(name)
	)
	const carriesOn =
		role === row.role && kept.length === row.permissions.length
	const base =
		request.permissions ??
		preset?.permissions ??
		(role === row.role ? kept : defaultPermissions(role, roleDefaults))
	const { presetId = carriesOn ? row.presetId : null } = request
	return {
		role,
		presetId,
		permissions: PERMISSIONS.filter(
			name =>
				role === 'coordinator' ||
				((base.includes(name) || give.includes(name)) &&
					!take.includes(name))
		)
	}
}

function planTenure({ row }: Subject, request: Request): Tenure {
	const { status = row.status } = request
	const same = status === row.status
	const {
		reason = same ? row.statusReason : null,
		suspendedUntil = same ? row.suspendedUntil : null,
		endsAt = row.status === 'removed' && !same ? null : row.endsAt
	} = request
	if (request.suspendedUntil && status !== 'suspended')
		throw badField(
			'suspendedUntil',
			'Only a suspension has a day on which access returns.'
		)
	return {
		status,
		endsAt,
		suspendedUntil,
		statusReason: (status !== 'active' && reason) || null,
		// A manager who chooses a status has made the decision that was awaited.
		awaitingApproval:
			row.awaitingApproval && !request.status && !suspendedUntil
	}
}

/** The membership as the request would leave it, or a refusal. Writes nothing. */
export function plan(subject: Subject, request: Request): Plan {
	const { row, premisesManager } = subject
	const { actor, preset, status = row.status } = request
	const party = { ...row, premisesManager }
	refuseIf(whyNotManage(actor, party))
	if (row.status === 'removed' && status !== 'active') {
		if (request.status === 'removed') return row
		throw conflict(
			'removed',
			'This person is no longer a member. Reinstate them first.'
		)
	}
	const next = {
		...planGrant(subject, request),
		...planTenure(subject, request)
	}
	refuseIf(whyNotChange(actor, party, next))
	if (preset) refuseIf(whyNotGrant(actor, { ...preset, role: next.role }))
	return next
}

/** As `plan`, but ticking a long list cannot let in someone who was kept out for a reason of their own. */
export function planAmongMany(subject: Subject, request: Request): Plan {
	const { row } = subject
	const already = row.status === 'suspended' && request.status === 'suspended'
	const next = plan(subject, {
		...request,
		...(already && {
			status: undefined,
			reason: undefined,
			suspendedUntil: undefined
		})
	})
	if (
		row.awaitingApproval &&
		!next.awaitingApproval &&
		next.status !== 'removed'
	)
		throw conflict(
			'awaiting_approval',
			'Approve them from their own page, once you know who holds the account.'
		)
	return next
}
