import CalendarPlus from 'lucide-react-native/icons/calendar-plus'
import type { ReactNode } from 'react'

import {
	type MeetingDetail,
	whyMeetingIsShut
} from '@crime-watch/contract/meetings'

import { Card } from '@/components/ui/Card'
import { Detail } from '@/components/ui/Detail'
import { Heading } from '@/components/ui/Heading'
import { Notice } from '@/components/ui/Notice'
import { Button } from '@/components/ui/button/Button'

import { addToCalendar } from '@/services/calendar/calendar.service'

import { Replies } from './Replies'
import { sayMeetingTime, sayOffset } from './describe-meeting'

export function MeetingBody({
	meeting
}: {
	meeting: MeetingDetail
}): ReactNode {
	const upcoming = meeting.status === 'upcoming'
	return (
		<>
			{!upcoming && (
				<Notice tone={meeting.status === 'past' ? 'info' : 'warning'}>
					{whyMeetingIsShut(meeting)}
				</Notice>
			)}
			<Card>
				<Heading variant='title' selectable>
					{meeting.title}
				</Heading>
				<Detail label='When' value={sayMeetingTime(meeting)} />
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
	)
}
