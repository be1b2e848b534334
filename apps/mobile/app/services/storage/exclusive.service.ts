const lastInLine = new Map<string, Promise<unknown>>()

/** Runs `work` once all earlier work under this name has finished. */
export function exclusively<Value>(
	name: string,
	work: () => Promise<Value>
): Promise<Value> {
	const turn = (lastInLine.get(name) ?? Promise.resolve()).then(work, work)
	lastInLine.set(name, turn)
	return turn
}
