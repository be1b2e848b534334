import { type Activity, activity } from '#access/activity'
import type { Change } from '#access/change'
import { JOB } from '#access/write'

import type { LinkSide } from './tables.ts'

/** One happening, in the words of the side that did it and of the other. */
export type Happening = readonly [ours: Activity, theirs: Activity]

function happening(name: string, ours: string, theirs: string): Happening {
	return [
		activity(`link.${name}`, 'link', ours),
		activity(`link.${name}_by_other`, 'link', `recorded that ${theirs}`)
	]
}

export const ASKED = happening(
	'asked',
	'asked another scheme to link',
	'another scheme asked to link'
)
export const ACCEPTED = happening(
	'accepted',
	'accepted a request to link',
	'another scheme accepted a request to link'
)
export const DECLINED = happening(
	'declined',
	'declined a request to link',
	'another scheme declined a request to link'
)
export const CANCELLED = happening(
	'cancelled',
	'cancelled a request to link',
	'another scheme cancelled its request to link'
)
export const LAPSED = happening(
	'lapsed',
	'closed an unanswered request to link',
	'a request to link went unanswered'
)
export const DIRECTED = happening(
	'directed',
	'changed what a link sends or receives',
	'a linked scheme changed what it sends or receives'
)
export const ENDED = happening(
	'ended',
	'ended a link',
	'another scheme ended its link'
)

/** Logs it in the other scheme, with no actor: that log must not name this scheme's people. */
export function recordForOther(
	change: Change,
	[, theirs]: Happening,
	{ id: targetId, schemeId, otherId }: LinkSide
): void {
	const { actor } = change
	change.actor = JOB
	change.log(theirs, {
		schemeId: otherId,
		targetId,
		detail: { otherId: schemeId }
	})
	change.actor = actor
	change.announce(otherId, ['links', 'schemes'])
}

/** Logs it in this scheme alone, and tells its open apps. */
export function recordForOwn(
	change: Change,
	what: Happening,
	side: LinkSide
): void {
	const { id: targetId, schemeId, otherId, sends, receives, gallery } = side
	change.log(what[0], {
		schemeId,
		targetId,
		detail: { otherId, sends, receives, gallery }
	})
	change.announce(schemeId, ['links', 'schemes'])
}

export function record(change: Change, what: Happening, side: LinkSide): void {
	recordForOwn(change, what, side)
	recordForOther(change, what, side)
}
