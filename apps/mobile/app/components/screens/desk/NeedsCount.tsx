import type { ReactNode } from 'react'

import { listNeeds } from '@crime-watch/contract/needs'

import { Count } from '@/components/ui/Count'

import { useRead } from '@/hooks/useRead'

import { totalOf } from './needs/total'

export function NeedsCount(): ReactNode {
	const { data } = useRead(listNeeds, { query: { limit: 1 } })
	return data && <Count count={totalOf(data.counts)} />
}
