import {
	type BulkResult,
	removeMember,
	updateMember,
	updateMembers
} from '@crime-watch/contract/members'

import type { Change } from '#access/change'
import { type Endpoint, writes } from '#access/http/endpoint'
import { Refusal, forbidden } from '#access/refusal'
import { assertAccess } from '#access/standing'

import {
	carryOut,
	leave,
	loadSubject,
	manageMember,
	readRequest
} from './manage.ts'
import { type Request, planAmongMany } from './plan.ts'

async function changeOneOfMany(
	change: Change,
	request: Request,
	membershipId: string
): Promise<BulkResult> {
	const { actor } = request
	let writing = false
	try {
		// The rest of the batch rests on the standing that the actor began with.
		if (membershipId === actor.membershipId)
			throw forbidden(
				'You cannot include yourself in a change to several people.'
			)
		const subject = await loadSubject(change, actor.schemeId, membershipId)
		const next = planAmongMany(subject, request)
		writing = true
		const after = await carryOut(change, subject, next)
		return {
			membershipId,
			outcome: after === subject.row ? 'unchanged' : 'changed',
			reason: null
		}
	} catch (error) {
		// Only a refusal that came before any write can leave the rest to commit.
		if (
			!(error instanceof Refusal) ||
			(writing && error.code !== 'last_coordinator')
		)
			throw error
		return { membershipId, outcome: 'refused', reason: error.message }
	}
}

export const changes: Endpoint[] = [
	writes(
		updateMember,
		(change, { standing, params, body }) =>
			manageMember(change, standing, params.membershipId, body),
		{ locks: 'share' }
	),

	writes(
		removeMember,
		(change, { standing, params: { membershipId } }) =>
			membershipId === standing.membershipId
				? leave(change, standing)
				: manageMember(
						change,
						assertAccess(standing, 'manageMembers'),
						membershipId,
						{ status: 'removed' }
					),
		{ locks: true }
	),

	writes(
		updateMembers,
		async (change, { standing, body }) => {
			const request = await readRequest(change, standing, body.edit)
			const items: BulkResult[] = []
			for (const membershipId of new Set(body.membershipIds))
				items.push(await changeOneOfMany(change, request, membershipId))
			return { items }
		},
		{ locks: true }
	)
]
