import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left'
import Plus from 'lucide-react-native/icons/plus'
import { type ReactNode, useState } from 'react'

import { listMyOrganisations } from '@crime-watch/contract/organisations'

import { Page } from '@/components/layout/Page'
import { Card } from '@/components/ui/Card'
import { Loaded } from '@/components/ui/Loaded'
import { Section } from '@/components/ui/Section'
import { Tag } from '@/components/ui/Tag'
import { Row } from '@/components/ui/list/Row'

import { useRead } from '@/hooks/useRead'
import type { ScreenProps } from '@/navigation/navigation.types'

import { WaitingClaims } from '../scheme-organisations/WaitingClaims'
import { BadgeCard } from './BadgeCard'
import { BusinessSheet } from './BusinessSheet'
import { InvitationCard } from './InvitationCard'
import { ORGANISATION_ICONS, sayKind } from './describe-organisation'

export function Organisations({
	navigation
}: ScreenProps<'Organisations'>): ReactNode {
	const read = useRead(listMyOrganisations)
	const [creating, setCreating] = useState(false)
	const belongs = !!read.data?.items.length
	const badge = (
		<Section title='Your badge'>
			<BadgeCard />
		</Section>
	)
	return (
		<Page title='Organisations'>
			{read.data?.invitations.map(invitation => (
				<InvitationCard key={invitation.id} invitation={invitation} />
			))}
			<WaitingClaims />
			{!belongs && badge}
			<Section
				title='Your organisations'
				hint={
					belongs
						? 'Each can see which schemes you are in for work, and nothing inside them.'
						: 'You are in none. Ask an administrator at your force, council or company to invite you. The person who runs this server appoints the first for a force or council.'
				}
			>
				<Loaded read={read}>
					{({ items }) => (
						<Card rows>
							{items.map(one => (
								<Row
									key={one.id}
									icon={ORGANISATION_ICONS[one.kind]}
									title={one.name}
									preview={sayKind(one)}
									tags={
										one.admin && (
											<Tag
												tone='accent'
												label='Administrator'
											/>
										)
									}
									onPress={() =>
										navigation.navigate('Organisation', {
											organisationId: one.id
										})
									}
								/>
							))}
							<Row
								icon={Plus}
								title='Set up a business'
								preview='For a chain with people in several schemes.'
								onPress={() => setCreating(true)}
							/>
						</Card>
					)}
				</Loaded>
			</Section>
			{belongs && badge}
			<Card rows>
				<Row
					icon={ArrowRightLeft}
					title='Handovers'
					preview='Name a successor, arrange cover or take over.'
					onPress={() => navigation.navigate('Handovers')}
				/>
			</Card>
			{creating && <BusinessSheet onClose={() => setCreating(false)} />}
		</Page>
	)
}
