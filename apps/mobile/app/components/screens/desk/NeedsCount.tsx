import type { ReactNode } from 'react'

import { Count } from '@/components/ui/Count'

import { useNeedsCount } from '@/hooks/useNeedsCount'

export function NeedsCount(): ReactNode {
	return <Count count={useNeedsCount()} />
}
