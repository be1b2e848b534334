import type { ReactNode } from 'react'
import { View } from 'react-native'

import { listWaitingClaims } from '@crime-watch/contract/holdings'

import { Card } from '@/components/ui/Card'
import { Detail } from '@/components/ui/Detail'
import { PersonName } from '@/components/ui/PersonName'
import { Section } from '@/components/ui/Section'
import { Text } from '@/components/ui/Text'

import { useRead } from '@/hooks/useRead'

import { sayKind } from '../organisations/describe-organisation'
import { ClaimButtons } from './ClaimButtons'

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
				<Card key={claim.id}>
					<View className='gap-0.5'>
						<Text variant='heading'>{claim.premisesName}</Text>
						<Text variant='small' tone='quiet'>
							{claim.scheme.name}
						</Text>
					</View>
					<Detail
						label='Claimed for'
						value={`${claim.organisation.name} (${sayKind(claim.organisation)})`}
					/>
					<Detail
						label='By'
						value={<PersonName person={claim.claimedBy} />}
					/>
					<ClaimButtons claim={claim} />
				</Card>
			))}
		</Section>
	)
}
