import type { ReactNode } from 'react'
import { View } from 'react-native'

import type { Invitation } from '@crime-watch/contract/invite-replies'
import { sayDay } from '@crime-watch/contract/london'
import { ROLE_LABELS } from '@crime-watch/contract/roles'
import { SCHEME_TYPE_LABELS } from '@crime-watch/contract/schemes'

import { Avatar } from '@/components/ui/Avatar'
import { Card } from '@/components/ui/Card'
import { Detail } from '@/components/ui/Detail'
import { PersonName } from '@/components/ui/PersonName'
import { Text } from '@/components/ui/Text'

/** The scheme, the role and the inviter, for someone deciding whether to join. */
export function OfferCard({ offer }: { offer: Invitation }): ReactNode {
	const { schemeName, schemeType, town, role, premises, endsAt, note } = offer
	return (
		<Card>
			<View className='flex-row items-center gap-3'>
				<Avatar name={schemeName} />
				<View className='flex-1'>
					<Text variant='heading'>{schemeName}</Text>
					<Text variant='small' tone='quiet'>
						{schemeType === 'other'
							? town
							: `${SCHEME_TYPE_LABELS[schemeType]} in ${town}`}
					</Text>
				</View>
			</View>
			<View className='flex-row flex-wrap gap-x-8 gap-y-3'>
				<View className='max-w-full'>
					<Detail
						label='Invited by'
						value={
							<PersonName
								person={{
									displayName: offer.inviterName,
									badge: offer.inviterBadge
								}}
								variant='body'
							/>
						}
					/>
				</View>
				<View className='max-w-full'>
					<Detail
						label='Your role'
						value={
							premises
								? `${ROLE_LABELS[role]}, for ${premises}`
								: ROLE_LABELS[role]
						}
					/>
				</View>
			</View>
			<Detail label='Access ends' value={endsAt && sayDay(endsAt)} />
			{!!note && (
				<Text className='border-l-4 border-highlight pl-3'>{note}</Text>
			)}
		</Card>
	)
}
