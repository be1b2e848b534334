import Building2 from 'lucide-react-native/icons/building-2'
import type { ReactNode } from 'react'

import {
	listSchemeOrganisations,
	trustOrganisation
} from '@crime-watch/contract/handovers'

import { Page } from '@/components/layout/Page'
import { Card } from '@/components/ui/Card'
import { EmptyState } from '@/components/ui/EmptyState'
import { Loaded } from '@/components/ui/Loaded'
import { Section } from '@/components/ui/Section'
import { Text } from '@/components/ui/Text'
import { SwitchRow } from '@/components/ui/list/SwitchRow'

import { useRead } from '@/hooks/useRead'
import { useWrite } from '@/hooks/useWrite'
import type { ScreenProps } from '@/navigation/navigation.types'
import { counted } from '@/utils/words'

import { WaitingRequests } from '../handovers/WaitingRequests'
import { sayKind } from '../organisations/describe-organisation'
import { WaitingClaims } from './WaitingClaims'

export function SchemeOrganisations({
	route
}: ScreenProps<'SchemeOrganisations'>): ReactNode {
	const { schemeId } = route.params
	const read = useRead(listSchemeOrganisations, { params: { schemeId } })
	const [trust] = useWrite(trustOrganisation)
	return (
		<Page title='Handovers and claims'>
			<WaitingRequests schemeId={schemeId} />
			<WaitingClaims schemeId={schemeId} />
			<Section
				title='Trusted replacements'
				hint='Switch an organisation on, and a colleague who takes over from one of its people gets in without waiting for you. You are still told.'
			>
				<Loaded read={read}>
					{({ items }) =>
						items.length === 0 ? (
							<EmptyState
								icon={Building2}
								title='No organisations yet'
								hint='A force, council or business appears here once a membership is held for it.'
							/>
						) : (
							<>
								<Card rows>
									{items.map(one => (
										<SwitchRow
											key={one.id}
											label={one.name}
											hint={`${sayKind(one)} · ${counted(one.people, 'person', 'people')} here`}
											value={one.trusted}
											onChange={trusted =>
												trust({
													params: {
														schemeId,
														organisationId: one.id
													},
													body: { trusted }
												})
											}
										/>
									))}
								</Card>
								<Text variant='small' tone='quiet'>
									You are always asked about a Coordinator’s
									place, an administrator who names
									themselves, and anyone whom the scheme has
									suspended or removed.
								</Text>
							</>
						)
					}
				</Loaded>
			</Section>
		</Page>
	)
}
