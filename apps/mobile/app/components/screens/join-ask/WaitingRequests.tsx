import type { ReactNode } from 'react'

import { listMyJoinRequests } from '@crime-watch/contract/joining'

import { Notice } from '@/components/ui/Notice'

import { useList } from '@/hooks/useList'
import { counted } from '@/utils/words'

/** Tells someone with no scheme yet that there is nothing more to do. */
export function WaitingRequests(): ReactNode {
	const waiting = useList(listMyJoinRequests).items.filter(
		request => !request.declined
	)
	const [first] = waiting
	if (!first) return null
	const what =
		waiting.length > 1
			? counted(waiting.length, 'scheme')
			: first.scheme.name
	return (
		<Notice title={`You have asked to join ${what}`}>
			You will get an email when there is an answer.
		</Notice>
	)
}
