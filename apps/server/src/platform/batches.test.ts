import { expect, test, vi } from 'vitest'

import { inBatches } from './batches.ts'

/** Items are keyed by their first letter, and each batch waits to be finished. */
function held() {
	const batches = []
	const submit = inBatches(
		(items: string[]) => {
			const { promise, resolve, reject } =
				Promise.withResolvers<string[]>()
			batches.push({
				items,
				reject,
				finish: () => resolve(items.map(item => item.toUpperCase()))
			})
			return promise
		},
		item => item[0]
	)
	const started = count =>
		vi.waitFor(() => expect(batches.length).toBeGreaterThanOrEqual(count))
	return { batches, submit, started }
}

test('the first goes alone, and the rest in order with one of each key', async () => {
	const { batches, submit, started } = held()
	const results = ['a1', 'a2', 'b1', 'a3', 'c1'].map(submit)
	for (const turn of [0, 1, 2]) {
		await started(turn + 1)
		batches[turn].finish()
	}
	expect(batches.map(batch => batch.items)).toEqual([
		['a1'],
		['a2', 'b1', 'c1'],
		['a3']
	])
	expect(await Promise.all(results)).toEqual(['A1', 'A2', 'B1', 'A3', 'C1'])
})

test('a batch that hangs or fails holds up no other', async () => {
	const { batches, submit, started } = held()
	const [stuck, next] = ['a', 'b'].map(submit)
	await started(2)
	batches[1].finish()
	expect(await next).toBe('B')
	batches[0].reject(new Error('Lost'))
	await expect(stuck).rejects.toThrow('Lost')
})
