import Building2 from 'lucide-react-native/icons/building-2'
import { type ReactNode, useState } from 'react'

import { listMyOrganisations } from '@crime-watch/contract/organisations'

import { Page } from '@/components/layout/Page'
import { Card } from '@/components/ui/Card'
import { EmptyState } from '@/components/ui/EmptyState'
import { Loaded } from '@/components/ui/Loaded'
import { Section } from '@/components/ui/Section'
import { Tag } from '@/components/ui/Tag'
import { Button } from '@/components/ui/button/Button'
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
		<Page
			title='Organisations'
			footer={
				<Button
					label='Set up a business'
					variant='outline'
					onPress={() => setCreating(true)}
				/>
			}
		>
			{read.data?.invitations.map(invitation => (
				<InvitationCard key={invitation.id} invitation={invitation} />
			))}
			<WaitingClaims />
			{!belongs && badge}
			<Section title='Your organisations'>
				<Loaded read={read}>
					{({ items }) =>
						items.length === 0 ? (
							<EmptyState
								icon={Building2}
								title='You are not in an organisation'
								hint='Ask your force, council or company to invite you. The person who runs this server sets up forces and councils.'
							/>
						) : (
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
											navigation.navigate(
												'Organisation',
												{ organisationId: one.id }
											)
										}
									/>
								))}
							</Card>
						)
					}
				</Loaded>
			</Section>
			{belongs && badge}
			{creating && <BusinessSheet onClose={() => setCreating(false)} />}
		</Page>
	)
}
