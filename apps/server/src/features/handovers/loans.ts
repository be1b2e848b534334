import { isDeepStrictEqual } from 'node:util'

import type { Change } from '#access/change'
import { on } from '#access/events'
import { changeMembership, findMembership } from '#access/membership'
import type { MembershipRow } from '#access/tables'
import { tellMembers } from '#features/notices'
import { isLastCoordinator, keepingHolding } from '#features/organisations'

import { COVER_ENDED } from './activities.ts'
import { editPart, refreshProgress } from './progress.ts'
import { parts } from './queries.ts'
import type { Loan, Part, Terms } from './tables.ts'
import { combined, termsOf, withoutLoan } from './terms.ts'

/** The cover that someone is giving in a scheme. */
function coverBy(
	{ trx }: Change,
	{ schemeId, userId }: MembershipRow
): Promise<(Part & { loan: Loan })[]> {
	return parts(trx)
		.where('schemeId', '=', schemeId)
		.where('successorId', '=', userId)
		.where('loan', 'is not', null)
		.$narrowType<{ loan: Loan }>()
		.execute()
}

function saveLoan(change: Change, part: Part, loan: Loan): Promise<void> {
	return editPart(change, part, { loan: JSON.stringify(loan) })
}

/**
 * Call once a successor has been given these terms on top of those that they had.
 * All of a stand-in's loans share one `before`, so they can end in any order.
 */
export async function recordLoans(
	change: Change,
	part: Part,
	membership: MembershipRow,
	{ had, given }: { had: Terms | null; given: Terms }
): Promise<void> {
	const earlier = await coverBy(change, membership)
	const own = had && earlier[0] ? withoutLoan(had, earlier[0].loan) : had
	const shared = {
		before: part.kind === 'cover' ? own : combined(own, given),
		during: termsOf(membership)
	}
	for (const other of earlier)
		await saveLoan(change, other, { ...other.loan, ...shared })
	if (part.kind === 'cover')
		await saveLoan(change, part, { ...shared, lent: given })
}

/** Takes back what this cover lent, and leaves what any other still does. */
export async function endCover(change: Change, part: Part): Promise<void> {
	const membership = await findMembership(
		change,
		part.schemeId,
		part.successorId ?? ''
	)
	const cover = membership ? await coverBy(change, membership) : []
	const loan = cover.find(one => one.id === part.id)?.loan
	await editPart(change, part, { loan: null })
	if (!membership || !loan || (await isLastCoordinator(change, membership)))
		return

	const own = termsOf(membership)
	const others = cover.filter(one => one.id !== part.id)
	const left = withoutLoan(own, {
		before: others.reduce(
			(terms, other) => combined(terms, other.loan.lent),
			loan.before
		),
		during: loan.during
	})
	for (const other of others)
		await saveLoan(change, other, {
			...other.loan,
			before: withoutLoan(own, loan),
			during: left ?? own
		})
	if (isDeepStrictEqual(left, own)) return

	await keepingHolding(change, membership.id, () =>
		changeMembership(
			change,
			membership,
			left ?? { status: 'removed' },
			COVER_ENDED
		)
	)
	await tellMembers(change, {
		schemeId: part.schemeId,
		userIds: [membership.userId],
		text: 'The cover that you were giving in this scheme has ended.'
	})
}

/** Otherwise the end of the cover would take from whatever they rejoin with. */
export const writeOffLoans = on(
	'membershipEnded',
	async (change, { membership }) => {
		const cover = await coverBy(change, membership)
		for (const part of cover)
			await editPart(change, part, {
				loan: null,
				state: part.endsAt > change.now ? 'cancelled' : part.state
			})
		await refreshProgress(change, cover)
	}
)
