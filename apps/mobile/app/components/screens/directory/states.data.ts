import type { AskingState } from '@crime-watch/contract/joining'

import type { Wash } from '@/components/ui/wash.data'

export const STATE_TAGS: Record<
	Exclude<AskingState, 'none'>,
	{ label: string; tone: Wash }
> = {
	waiting: { label: 'Awaiting an answer', tone: 'info' },
	declined: { label: 'Not approved', tone: 'warning' },
	member: { label: 'You are in', tone: 'success' },
	suspended: { label: 'Suspended', tone: 'warning' }
}
