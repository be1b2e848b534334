/** A link's name for screen readers, with its red count. */
export function withWaiting(label: string, count: number): string {
	return count > 0 ? `${label}, ${count} waiting` : label
}
