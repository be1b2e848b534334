import type { Tally } from '@crime-watch/contract/reviews'

export function sayTally({ keep, suspend, remove }: Tally): string {
	return `${keep} kept, ${suspend} suspended, ${remove} removed`
}

export function totalOf({ keep, suspend, remove }: Tally): number {
	return keep + suspend + remove
}
