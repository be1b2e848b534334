import type { ReactNode } from 'react'

import { getReview } from '@crime-watch/contract/reviews'

import { Tag } from '@/components/ui/Tag'

import { useRead } from '@/hooks/useRead'
import { useScheme } from '@/hooks/useScheme'

export function ReviewDue(): ReactNode {
	const { schemeId } = useScheme()
	const { data } = useRead(getReview, { params: { schemeId } })
	return data?.due && <Tag tone='danger' label='Due' />
}
