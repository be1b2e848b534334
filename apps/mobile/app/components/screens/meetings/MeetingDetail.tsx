import type { ReactNode } from 'react'

import { getMeeting } from '@crime-watch/contract/meetings'

import { Page } from '@/components/layout/Page'
import { Loaded } from '@/components/ui/Loaded'
import { Text } from '@/components/ui/Text'

import { useRead } from '@/hooks/useRead'
import { useScheme } from '@/hooks/useScheme'
import type { ScreenProps } from '@/navigation/navigation.types'

import { MeetingBody } from './MeetingBody'
import { MeetingMenu } from './MeetingMenu'
import { RsvpControl } from './RsvpControl'

export function MeetingDetail({
	route
}: ScreenProps<'MeetingDetail'>): ReactNode {
	const { schemeId, meetingId } = route.params
	const { may } = useScheme()
	const read = useRead(getMeeting, { params: { schemeId, meetingId } })
	const upcoming = read.data?.status === 'upcoming' ? read.data : null
	return (
		<Page
			title='Meeting'
			actions={
				upcoming &&
				may('manageMeetings') && <MeetingMenu meeting={upcoming} />
			}
			footer={
				upcoming && (
					<>
						<Text variant='label'>Are you going?</Text>
						<RsvpControl meeting={upcoming} />
					</>
				)
			}
		>
			<Loaded read={read}>
				{meeting => <MeetingBody meeting={meeting} />}
			</Loaded>
		</Page>
	)
}
