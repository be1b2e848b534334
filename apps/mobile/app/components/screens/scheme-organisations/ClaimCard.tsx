import type { ReactNode } from 'react'
import { View } from 'react-native'

import type { PremisesClaim } from '@crime-watch/contract/holdings'

import { Card } from '@/components/ui/Card'
import { Detail } from '@/components/ui/Detail'
import { PersonName } from '@/components/ui/PersonName'
import { Text } from '@/components/ui/Text'

import { sayKind } from '../organisations/describe-organisation'
import { ClaimButtons } from './ClaimButtons'

export function ClaimCard({ claim }: { claim: PremisesClaim }): ReactNode {
	return (
		<Card>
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
	)
}
