import type { HandoverState } from '@crime-watch/contract/handovers'

import type { Wash } from '@/components/ui/wash.data'

/** In the order shown: what needs attention first. */
export const STATE_TAGS: Record<HandoverState, { label: string; tone: Wash }> =
	{
		declined: { label: 'Declined', tone: 'danger' },
		refused: { label: 'Not taking over', tone: 'danger' },
		waiting: { label: 'With the Coordinator', tone: 'warning' },
		offered: { label: 'Not yet accepted', tone: 'info' },
		approved: { label: 'Approved', tone: 'success' },
		trusted: { label: 'Approved on trust', tone: 'success' },
		cancelled: { label: 'Called off', tone: 'quiet' }
	}
