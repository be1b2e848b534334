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

export function waitingElsewhere(
	schemes: MyScheme[],
	here: MyScheme | null
): number {
	return schemes
		.filter(({ scheme }) => scheme.id !== here?.scheme.id)
		.reduce((sum, mine) => sum + callsFrom(mine), 0)
}
