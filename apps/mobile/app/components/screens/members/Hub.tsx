import { CommonActions } from '@react-navigation/native'
import BellRing from 'lucide-react-native/icons/bell-ring'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import UserRound from 'lucide-react-native/icons/user-round'
import UserRoundCheck from 'lucide-react-native/icons/user-round-check'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Avatar } from '@/components/ui/Avatar'
import { Card } from '@/components/ui/Card'
import { Count } from '@/components/ui/Count'
import { Icon } from '@/components/ui/Icon'
import { Section } from '@/components/ui/Section'
import { Row } from '@/components/ui/list/Row'

import { useInviter } from '@/hooks/useInviter'
import { useScheme } from '@/hooks/useScheme'
import { useStack } from '@/hooks/useStack'

import { HUB_GROUPS } from './hub-rows.data'
import { useCounts } from './useCounts'

interface Props {
	onShowAwaiting: () => void
}

/** Leads to everything else about the membership, and to each thing that turns the tile red. */
export function Hub({ onShowAwaiting }: Props): ReactNode {
	const { schemeId, membership, may } = useScheme()
	const stack = useStack()
	const counts = useCounts()
	const inviting = !useInviter().whyNot
	const groups = Object.entries(HUB_GROUPS)
		.map(([title, rows]) => ({
			title,
			rows: rows.filter(
				({ needs }) =>
					!needs || (needs === 'invite' ? inviting : may(needs))
			)
		}))
		.filter(group => group.rows.length > 0)

	return (
		<>
			{!!counts?.awaiting && (
				<Card rows>
					<Row
						avatar={<Avatar icon={UserRoundCheck} tone='danger' />}
						title='Awaiting approval'
						preview='Confirm who holds these accounts before they get back in.'
						trailing={<Count count={counts.awaiting} />}
						onPress={onShowAwaiting}
					/>
				</Card>
			)}
			{groups.map(group => (
				<Section key={group.title} title={group.title}>
					<Card rows>
						{group.rows.map(
							({ screen, icon, title, preview, Waiting }) => (
								<Row
									key={screen}
									icon={icon}
									title={title}
									preview={preview}
									trailing={
										<View className='flex-row items-center gap-1'>
											{Waiting && <Waiting />}
											<Icon
												icon={ChevronRight}
												tone='quiet'
											/>
										</View>
									}
									onPress={() =>
										stack.dispatch(
											CommonActions.navigate(screen, {
												schemeId
											})
										)
									}
								/>
							)
						)}
					</Card>
				</Section>
			))}
			<Section title='You'>
				<Card rows>
					<Row
						icon={UserRound}
						title='Your membership'
						preview='What you can do here, and how to leave.'
						onPress={() =>
							stack.navigate('MemberDetail', {
								schemeId,
								membershipId: membership.id
							})
						}
					/>
					<Row
						icon={BellRing}
						title='Notices'
						preview='What you have been told about your memberships.'
						onPress={() => stack.navigate('Notices')}
					/>
				</Card>
			</Section>
		</>
	)
}
