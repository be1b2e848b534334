import type { Link } from '@crime-watch/contract/links'

/** Which ways a link carries anything, given both sides' choices. */
export function flowOf({
	sends,
	receives,
	theirs
}: Link): 'both' | 'out' | 'back' | 'none' {
	const back = receives && theirs.sends
	if (sends && theirs.receives) return back ? 'both' : 'out'
	return back ? 'back' : 'none'
}
