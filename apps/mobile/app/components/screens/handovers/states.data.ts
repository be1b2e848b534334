import type { HandoverState } from '@crime-watch/contract/handovers'

import type { Wash } from '@/components/ui/wash.data'

export const STATE_TAGS: Record<HandoverState, { label: string; tone: Wash }> =
	{
		offered: { label: 'Not yet accepted', tone: 'info' },
		refused: { label: 'Not taking over', tone: 'danger' },
		waiting: { label: 'With the Coordinator', tone: 'warning' },
		approved: { label: 'Approved', tone: 'success' },
		trusted: { label: 'Approved on trust', tone: 'success' },
		declined: { label: 'Declined', tone: 'danger' },
		cancelled: { label: 'Called off', tone: 'quiet' }
	}
