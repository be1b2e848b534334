import Building2 from 'lucide-react-native/icons/building-2'
import X from 'lucide-react-native/icons/x'
import type { ReactNode } from 'react'

import {
	type PremisesClaim,
	claimPremises,
	endClaim,
	listPremisesClaims
} from '@crime-watch/contract/holdings'

import { Card } from '@/components/ui/Card'
import { Section } from '@/components/ui/Section'
import { Tag } from '@/components/ui/Tag'
import { Button } from '@/components/ui/button/Button'
import { Row } from '@/components/ui/list/Row'

import { useConfirm } from '@/hooks/useConfirm'
import { useRead } from '@/hooks/useRead'
import { useScheme } from '@/hooks/useScheme'
import { useWrite } from '@/hooks/useWrite'

import { sayKind } from '../organisations/describe-organisation'
import { ClaimButtons } from './ClaimButtons'

export function PremisesOwner({
	premisesId
}: {
	premisesId: string
}): ReactNode {
	const { schemeId, may } = useScheme()
	const params = { schemeId, premisesId }
	const { data } = useRead(listPremisesClaims, { params })
	const [claim] = useWrite(claimPremises)
	const [end] = useWrite(endClaim)
	const confirm = useConfirm()
	if (!data || data.items.length + data.choices.length === 0) return null

	async function drop({ id, organisation }: PremisesClaim): Promise<void> {
		const sure = await confirm({
			title: `End the claim by ${organisation.name}?`,
			message:
				'Nobody’s membership changes. A new claim would need confirming again.',
			action: 'End the claim',
			destructive: true
		})
		if (sure) await end({ params: { schemeId, claimId: id } })
	}

	return (
		<Section title='Business'>
			{data.items.length > 0 && (
				<Card rows>
					{data.items.map(one => (
						<Row
							key={one.id}
							icon={Building2}
							title={one.organisation.name}
							preview={sayKind(one.organisation)}
							tags={
								!one.confirmed && (
									<Tag
										tone='warning'
										label='Waiting for the Coordinator'
									/>
								)
							}
							actions={[
								one.mayEnd && {
									label: 'End the claim',
									icon: X,
									destructive: true,
									onPress: () => drop(one)
								}
							]}
						>
							{!one.confirmed && may('runScheme') && (
								<ClaimButtons claim={one} />
							)}
						</Row>
					))}
				</Card>
			)}
			{data.choices.map(({ id, name }) => (
				<Button
					key={id}
					variant='outline'
					label={`Claim for ${name}`}
					onPress={() =>
						claim({ params, body: { organisationId: id } })
					}
				/>
			))}
		</Section>
	)
}
