import type { BrowserContext } from '@playwright/test'

/** Refusals and lost connections are things that tests bring about. */
const EXPECTED =
	/^Failed to load resource: (.* status of 4\d\d|net::ERR_)|^WebSocket connection to .* failed/

const faults = new WeakMap<BrowserContext, string[]>()

/** Collects console errors, uncaught errors and breaches of the CSP. */
export async function watchForFaults(context: BrowserContext): Promise<void> {
	const seen: string[] = []
	faults.set(context, seen)
	context.on('weberror', failure => seen.push(String(failure.error().stack)))
	context.on('console', message => {
		if (message.type() === 'error' && !EXPECTED.test(message.text())) {
			seen.push(`${message.text()} (${message.location().url})`)
		}
	})
	// A caught `eval` breaches the policy without reaching the console.
	await context.addInitScript(() =>
		document.addEventListener('securitypolicyviolation', breach =>
			console.error(
				`CSP: ${breach.violatedDirective} blocked ${breach.blockedURI} in ${breach.sourceFile}`
			)
		)
	)
}

export function takeFaults(context: BrowserContext): string[] {
	return faults.get(context)?.splice(0) ?? []
}
