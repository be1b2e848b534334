import type { CountedTile, MyScheme } from '@crime-watch/contract/my-schemes'
import { ROLE_LABELS } from '@crime-watch/contract/roles'

import { counted } from '@/utils/words'

const WAITING: Record<CountedTile, (count: number) => string> = {
	noticeboard: count => counted(count, 'post'),
	chat: count => counted(count, 'message'),
	gallery: count => `${count} to approve`,
	meetings: count => counted(count, 'meeting'),
	votes: count => counted(count, 'vote'),
	members: count => counted(count, 'task')
}

/** "Coordinator · Eastmere" */
export function describeScheme({ scheme, membership }: MyScheme): string {
	return `${ROLE_LABELS[membership.role]} · ${scheme.town}`
}

/** "3 posts, 1 vote", or nothing. */
export function describeWaiting({ counts }: MyScheme): string {
	return (Object.keys(WAITING) as CountedTile[])
		.filter(tile => counts[tile] > 0)
		.map(tile => WAITING[tile](counts[tile]))
		.join(', ')
}
