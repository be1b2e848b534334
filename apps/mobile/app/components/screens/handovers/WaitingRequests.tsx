import type { ReactNode } from 'react'

import { listHandoverRequests } from '@crime-watch/contract/handovers'

import { Section } from '@/components/ui/Section'

import { useRead } from '@/hooks/useRead'

import { RequestCard } from './RequestCard'

/** In one scheme, or in all that the person runs. Later ones come into view as these are answered. */
export function WaitingRequests({
	schemeId
}: {
	schemeId?: string
}): ReactNode {
	const requests = useRead(listHandoverRequests, { query: { schemeId } }).data
		?.items
	if (!requests?.length) return null
	return (
		<Section title='For your approval'>
			{requests.map(request => (
				<RequestCard key={request.id} request={request} />
			))}
		</Section>
	)
}
