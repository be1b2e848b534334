/** Hears a desk keyboard, wherever the focus is. */
export function watchKeys(listener: (key: string) => void): () => void {
	function hear(event: KeyboardEvent): void {
		const shortcut = event.ctrlKey || event.metaKey || event.altKey
		if (!shortcut && !event.repeat) listener(event.key)
	}
	window.addEventListener('keydown', hear)
	return () => window.removeEventListener('keydown', hear)
}
