import { sayDayAndTime } from '@crime-watch/contract/london'
import type { Vote } from '@crime-watch/contract/votes'

export function sayClosing({ status, closesAt }: Vote): string {
	return `${status === 'open' ? 'Closes' : 'Closed'} ${sayDayAndTime(closesAt)}`
}

/** How a vote ended, or null while it is open. */
export function sayOutcome({ status, options, tally }: Vote): string | null {
	if (status === 'open' || !tally) return null
	const most = Math.max(...tally)
	if (most === 0) return 'Nobody voted'
	const leaders = options.filter((_, index) => tally[index] === most)
	return `${leaders.length > 1 ? 'Tied' : 'Most votes'}: ${leaders.join('; ')}`
}
