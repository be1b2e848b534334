import type { ReactNode } from 'react'

import { listHandoverRequests } from '@crime-watch/contract/handovers'
import { listWaitingClaims } from '@crime-watch/contract/holdings'

import { Count } from '@/components/ui/Count'

import { useRead } from '@/hooks/useRead'
import { useScheme } from '@/hooks/useScheme'

export function WaitingCount(): ReactNode {
	const query = { schemeId: useScheme().schemeId }
	const count =
		(useRead(listHandoverRequests, { query }).data?.items.length ?? 0) +
		(useRead(listWaitingClaims, { query }).data?.items.length ?? 0)
	return count > 0 && <Count count={count} />
}
