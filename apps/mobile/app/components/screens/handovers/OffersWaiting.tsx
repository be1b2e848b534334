import type { ReactNode } from 'react'

import { listHandovers } from '@crime-watch/contract/handovers'

import { Count } from '@/components/ui/Count'

import { useList } from '@/hooks/useList'

export function OffersWaiting(): ReactNode {
	const count = useList(listHandovers).items.filter(
		one => one.mayAnswer
	).length
	return count > 0 && <Count count={count} />
}
