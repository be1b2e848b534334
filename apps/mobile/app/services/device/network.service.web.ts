export function watchNetwork(report: (connected: boolean) => void): () => void {
	const watching = new AbortController()
	const check = (): void => report(navigator.onLine)
	window.addEventListener('online', check, { signal: watching.signal })
	window.addEventListener('offline', check, { signal: watching.signal })
	check()
	return () => watching.abort()
}
