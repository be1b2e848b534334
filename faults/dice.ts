import { hash } from 'node:crypto'

export interface Dice {
	/** A whole number from 0, less than `limit`. */
	below(limit: number): number
	pick<Item>(items: readonly Item[]): Item
}

/** The same seed gives the same throws. */
export function diceFor(seed: string): Dice {
	let thrown = 0
	const below = (limit: number) =>
		hash('sha256', `${seed} ${thrown++}`, 'buffer').readUInt32BE() % limit
	return {
		below,
		pick: <Item>(items: readonly Item[]) =>
			items[below(items.length)] as Item
	}
}
