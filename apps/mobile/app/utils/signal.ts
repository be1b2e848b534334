export interface Signal<Value> {
	/** Returns the function that stops listening. */
	listen(listener: (value: Value) => unknown): () => void
	/** Calls every listener at once, and resolves when all have settled. */
	send(value: Value): Promise<void>
}

export function createSignal<Value = void>(): Signal<Value> {
	const listeners = new Set<(value: Value) => unknown>()
	return {
		listen(listener) {
			listeners.add(listener)
			return () => void listeners.delete(listener)
		},
		async send(value) {
			// One listener's fault must not stop a wipe or a sign-out half way.
			const results = await Promise.allSettled(
				[...listeners].map(async listener => listener(value))
			)
			for (const result of results)
				if (result.status === 'rejected') console.error(result.reason)
		}
	}
}
