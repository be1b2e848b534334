import CalendarPlus from 'lucide-react-native/icons/calendar-plus'
import type { ReactNode } from 'react'

import { getMeeting, whyMeetingIsShut } from '@crime-watch/contract/meetings'

import { Page } from '@/components/layout/Page'
import { Card } from '@/components/ui/Card'
import { Detail } from '@/components/ui/Detail'
import { Heading } from '@/components/ui/Heading'
import { Loaded } from '@/components/ui/Loaded'
import { Notice } from '@/components/ui/Notice'
import { Text } from '@/components/ui/Text'
import { Button } from '@/components/ui/button/Button'

import { useRead } from '@/hooks/useRead'
import { useScheme } from '@/hooks/useScheme'
import type { ScreenProps } from '@/navigation/navigation.types'
import { addToCalendar } from '@/services/calendar/calendar.service'

import { MeetingMenu } from './MeetingMenu'
import { Replies } from './Replies'
import { RsvpControl } from './RsvpControl'
import { sayMeetingTime, sayOffset } from './describe-meeting'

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
				{meeting => (
					<>
						{!upcoming && (
							<Notice
								tone={
									meeting.status === 'past'
										? 'info'
										: 'warning'
								}
							>
								{whyMeetingIsShut(meeting)}
							</Notice>
						)}
						<Card>
							<Heading variant='title' selectable>
								{meeting.title}
							</Heading>
							<Detail
								label='When'
								value={sayMeetingTime(meeting)}
							/>
							<Detail label='Where' value={meeting.place} />
							<Detail label='Agenda' value={meeting.agenda} />
							{upcoming && (
								<>
									<Detail
										label='Reminders'
										value={
											meeting.reminderMinutes
												.map(sayOffset)
												.join(', ') || 'None'
										}
									/>
									<Button
										label='Add to calendar'
										icon={CalendarPlus}
										variant='outline'
										onPress={() => addToCalendar(meeting)}
									/>
								</>
							)}
						</Card>
						<Replies meeting={meeting} />
					</>
				)}
			</Loaded>
		</Page>
	)
}
