import type { MyScheme } from '@crime-watch/contract/my-schemes'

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

/** One post can wait in thirty schemes, so posts count for no more than are unread in all. */
export function waitingElsewhere(
	schemes: MyScheme[],
	here: MyScheme | null,
	unreadPosts: number = Infinity
): number {
	const others = schemes.filter(({ scheme }) => scheme.id !== here?.scheme.id)
	const total = (count: (mine: MyScheme) => number): number =>
		others.reduce((sum, mine) => sum + count(mine), 0)
	return total(callsFrom) - Math.max(0, total(postsFrom) - unreadPosts)
}
