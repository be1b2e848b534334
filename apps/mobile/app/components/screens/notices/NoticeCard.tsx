import type { ReactNode } from 'react'
import { View } from 'react-native'

import {
	type MembershipNotice,
	readNotice,
	sayWhomToAsk
} from '@crime-watch/contract/notices'

import { Card } from '@/components/ui/Card'
import { Detail } from '@/components/ui/Detail'
import { Text } from '@/components/ui/Text'
import { Button } from '@/components/ui/button/Button'

import { callApi } from '@/services/api/call-api.service'
import { sayWhen } from '@/utils/words'

export function NoticeCard({
	notice
}: {
	notice: MembershipNotice
}): ReactNode {
	const {
		id: noticeId,
		schemeName,
		text,
		reason,
		ask,
		unread,
		createdAt
	} = notice
	return (
		<Card className='gap-2'>
			<View className='flex-row flex-wrap items-center justify-between gap-x-2'>
				<Text
					variant='label'
					tone='accent'
					className='shrink font-semibold'
				>
					{schemeName}
				</Text>
				<Text variant='small' tone='quiet'>
					{sayWhen(createdAt)}
				</Text>
			</View>
			<Text>{text}</Text>
			<Detail label='Reason given' value={reason} />
			<View className='flex-row flex-wrap items-center justify-between gap-x-2'>
				<Text
					variant='small'
					tone='quiet'
					className='shrink grow basis-40'
				>
					{sayWhomToAsk(ask)}
				</Text>
				{unread && (
					<Button
						variant='quiet'
						className='-my-2 -mr-3'
						label='Mark as read'
						onPress={() =>
							callApi(readNotice, { params: { noticeId } })
						}
					/>
				)}
			</View>
		</Card>
	)
}
