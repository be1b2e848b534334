import { inLondon } from '@crime-watch/contract/london'

export function greeting(name: string, now: Date = new Date()): string {
	const hour = inLondon(now).getHours()
	// Bar staff closing up at two have not reached the morning.
	const part =
		hour < 4 || hour >= 18 ? 'evening' : hour < 12 ? 'morning' : 'afternoon'
	return `Good ${part}, ${name}`
}
