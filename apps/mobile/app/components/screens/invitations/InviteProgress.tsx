import Store from 'lucide-react-native/icons/store'
import type { ReactNode } from 'react'

import { getInviteProgress } from '@crime-watch/contract/invite-follow-up'

import { Page } from '@/components/layout/Page'
import { Card } from '@/components/ui/Card'
import { Loaded } from '@/components/ui/Loaded'
import { Section } from '@/components/ui/Section'
import { Text } from '@/components/ui/Text'
import { Row } from '@/components/ui/list/Row'

import { useRead } from '@/hooks/useRead'
import type { ScreenProps } from '@/navigation/navigation.types'
import { counted } from '@/utils/words'

import { WeekChart } from './WeekChart'
import { sayJoined } from './say-joined'

export function InviteProgress({
	navigation,
	route
}: ScreenProps<'InviteProgress'>): ReactNode {
	const { schemeId } = route.params
	const read = useRead(getInviteProgress, { params: { schemeId } })
	return (
		<Page title='Who has joined'>
			<Loaded read={read}>
				{progress => {
					const { weeks, emptyPremises, emptyPremisesCount } =
						progress
					const unlisted = emptyPremisesCount - emptyPremises.length
					return (
						<>
							<Section title={sayJoined(progress)}>
								<Card>
									<WeekChart weeks={weeks} />
								</Card>
							</Section>
							{emptyPremisesCount > 0 && (
								<Section
									title='Premises with nobody yet'
									hint='Choose one to invite someone who works there.'
								>
									<Card rows>
										{emptyPremises.map(
											({ id, name, invited }) => (
												<Row
													key={id}
													icon={Store}
													title={name}
													preview={
														invited > 0
															? `${counted(invited, 'invitation')} open`
															: 'No invitation open'
													}
													onPress={() =>
														navigation.navigate(
															'Invite',
															{
																schemeId,
																premisesId: id
															}
														)
													}
												/>
											)
										)}
									</Card>
									{unlisted > 0 && (
										<Text tone='quiet'>
											And {counted(unlisted, 'other')},
											listed under Premises.
										</Text>
									)}
								</Section>
							)}
						</>
					)
				}}
			</Loaded>
		</Page>
	)
}
