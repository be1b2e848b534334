import type { MyScheme } from '@crime-watch/contract/my-schemes'

/** Everything that waits for the person, over all the tiles of these schemes. */
export function waitingIn(...schemes: MyScheme[]): number {
	return schemes
		.flatMap(({ counts }) => Object.values(counts))
		.reduce((sum, count) => sum + count, 0)
}
