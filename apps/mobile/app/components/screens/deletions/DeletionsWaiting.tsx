import type { ReactNode } from 'react'

import { listDeletions } from '@crime-watch/contract/erasure'

import { Count } from '@/components/ui/Count'

import { useRead } from '@/hooks/useRead'
import { useScheme } from '@/hooks/useScheme'

export function DeletionsWaiting(): ReactNode {
	const { schemeId } = useScheme()
	const { data } = useRead(listDeletions, { params: { schemeId } })
	return !!data?.items.length && <Count count={data.items.length} />
}
