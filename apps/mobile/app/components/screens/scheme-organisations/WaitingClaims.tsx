import type { ReactNode } from 'react'

import { listWaitingClaims } from '@crime-watch/contract/holdings'

import { Section } from '@/components/ui/Section'

import { useRead } from '@/hooks/useRead'

import { ClaimCard } from './ClaimCard'

/** In one scheme, or in all that the person runs. Later ones come into view as these are answered. */
export function WaitingClaims({ schemeId }: { schemeId?: string }): ReactNode {
	const claims = useRead(listWaitingClaims, { query: { schemeId } }).data
		?.items
	if (!claims?.length) return null
	return (
		<Section
			title='Claims to premises'
			hint='Confirming gives nobody access to the scheme.'
		>
			{claims.map(claim => (
				<ClaimCard key={claim.id} claim={claim} />
			))}
		</Section>
	)
}
