import type { ReactNode } from 'react'

import { listJoinRequests } from '@crime-watch/contract/joining'

import { Count } from '@/components/ui/Count'

import { useRead } from '@/hooks/useRead'
import { useScheme } from '@/hooks/useScheme'

export function RequestCount(): ReactNode {
	const { schemeId } = useScheme()
	const { data } = useRead(listJoinRequests, {
		params: { schemeId },
		query: { limit: 1 }
	})
	return !!data?.total && <Count count={data.total} />
}
