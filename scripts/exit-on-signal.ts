import { constants } from 'node:os'

/** Node skips `exit` listeners when a signal ends it, and they do our tidying. */
export function exitOnSignal(): void {
	for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'] as const) {
		process.on(signal, () => process.exit(128 + constants.signals[signal]))
	}
}
