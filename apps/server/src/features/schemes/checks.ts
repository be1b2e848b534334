import type { Change } from '#access/change'
import { type Refusal, badField, conflict } from '#access/refusal'
import { findForce } from '#features/forces'

export function slugTaken(): Refusal {
	return conflict(
		'slug_taken',
		'Another scheme already has that web address. Try adding your town to it.',
		'slug'
	)
}

export async function assertForceArea(
	change: Change,
	forceArea: string | null | undefined
): Promise<void> {
	if (forceArea && !(await findForce(change.trx, forceArea)))
		throw badField('forceArea', 'Choose a police force from the list.')
}
