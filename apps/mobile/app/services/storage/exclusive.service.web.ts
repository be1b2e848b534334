/** Runs `work` once all earlier work under this name, in any tab, has finished. */
export async function exclusively<Value>(
	name: string,
	work: () => Promise<Value>
): Promise<Value> {
	return await navigator.locks.request(name, work)
}
