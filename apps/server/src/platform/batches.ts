import { setTimeout } from 'node:timers/promises'

const MOST = 64
/** A batch that is held up, as by a lock, keeps the next waiting no longer than this. */
const PATIENCE_MS = 50

interface Waiting<Item, Result> {
	item: Item
	settle: PromiseWithResolvers<Result>
}

/**
 * Runs an item at once when idle. Those that come meanwhile go together next,
 * in order and with at most one of each key. `run` gives a result for each.
 */
export function inBatches<Item, Result>(
	run: (items: Item[]) => Promise<Result[]>,
	keyOf: (item: Item) => unknown = item => item
): (item: Item) => Promise<Result> {
	let waiting: Waiting<Item, Result>[] = []
	let draining = false

	function takeBatch(): Waiting<Item, Result>[] {
		const batch = new Map<unknown, Waiting<Item, Result>>()
		waiting = waiting.filter(entry => {
			const key = keyOf(entry.item)
			if (batch.size === MOST || batch.has(key)) return true
			batch.set(key, entry)
			return false
		})
		return [...batch.values()]
	}

	async function answer(batch: Waiting<Item, Result>[]): Promise<void> {
		try {
			const results = await run(batch.map(entry => entry.item))
			results.forEach((result, index) =>
				batch[index]?.settle.resolve(result)
			)
		} catch (error) {
			for (const { settle } of batch) settle.reject(error)
		}
	}

	async function drain(): Promise<void> {
		draining = true
		while (waiting.length > 0)
			await Promise.race([
				answer(takeBatch()),
				setTimeout(PATIENCE_MS, null, { ref: false })
			])
		draining = false
	}

	return item => {
		const settle = Promise.withResolvers<Result>()
		waiting.push({ item, settle })
		if (!draining) void drain()
		return settle.promise
	}
}
