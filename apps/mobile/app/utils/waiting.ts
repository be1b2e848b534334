import type { MyScheme } from '@crime-watch/contract/my-schemes'
import type { AlertCounts } from '@crime-watch/contract/posts'

/** Everything that waits for the person, over all the tiles of a scheme. */
export function waitingIn({ counts }: MyScheme): number {
	return Object.values(counts).reduce((sum, count) => sum + count, 0)
}

/** How many things a scheme may call the person away for. A step that would let them in is one. */
export function callsFrom(mine: MyScheme): number {
	if (mine.muted) return mine.urgent
	return mine.barrier === 'agreement' || mine.barrier === 'two_step'
		? 1
		: waitingIn(mine)
}

const postsFrom = ({ muted, urgent, counts }: MyScheme): number =>
	muted ? urgent : counts.noticeboard

/** One post can wait in thirty schemes, and counts once. */
export function waitingElsewhere(
	schemes: MyScheme[],
	here: MyScheme | null,
	alerts: AlertCounts | null | undefined
): number {
	const hereId = here?.scheme.id ?? ''
	const others = schemes.filter(({ scheme }) => scheme.id !== hereId)
	const total = (count: (mine: MyScheme) => number): number =>
		others.reduce((sum, mine) => sum + count(mine), 0)
	const copies = total(postsFrom)
	const posts = alerts
		? alerts.calling - (alerts.onlyFrom[hereId] ?? 0)
		: copies
	// The two reads arrive apart, and the list is the one on show.
	return total(callsFrom) - copies + Math.min(posts, copies)
}
