import type { ReactNode } from 'react'

import { listLinks } from '@crime-watch/contract/links'

import { Count } from '@/components/ui/Count'

import { useList } from '@/hooks/useList'
import { useScheme } from '@/hooks/useScheme'

export function LinksWaiting(): ReactNode {
	const { schemeId } = useScheme()
	const { page } = useList(listLinks, { params: { schemeId } })
	return <Count count={page?.waiting ?? 0} />
}
