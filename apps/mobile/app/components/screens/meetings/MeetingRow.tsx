import type { ReactNode } from 'react'

import type { Meeting } from '@crime-watch/contract/meetings'

import { Tag } from '@/components/ui/Tag'
import { Row } from '@/components/ui/list/Row'

import { useStack } from '@/hooks/useStack'

import { DateBlock } from './DateBlock'
import { sayMeetingTime } from './describe-meeting'
import { RSVPS } from './rsvps.data'

interface Props {
	meeting: Meeting
	/** Further tags, such as its scheme's name in a list across schemes. */
	tags?: ReactNode
	/** Controls beneath the row. */
	children?: ReactNode
}

function standingTag({ status, myRsvp, awaitsAnswer }: Meeting): ReactNode {
	if (status === 'cancelled') return <Tag label='Cancelled' tone='warning' />
	if (awaitsAnswer) return <Tag label='Reply needed' tone='danger' />
	return status === 'upcoming' && myRsvp && <Tag {...RSVPS[myRsvp]} />
}

export function MeetingRow({ meeting, tags, children }: Props): ReactNode {
	const stack = useStack()
	const { id, schemeId, status, going } = meeting
	const upcoming = status === 'upcoming'
	const standing = standingTag(meeting)
	const crowd = upcoming && going > 0 && <Tag label={`${going} said yes`} />
	return (
		<Row
			avatar={
				<DateBlock
					moment={meeting.startAt}
					tone={upcoming ? 'accent' : 'quiet'}
				/>
			}
			title={meeting.title}
			preview={`${sayMeetingTime(meeting, 'EEE d MMM yyyy')}\n${meeting.place}`}
			tags={
				(standing || crowd || tags) && (
					<>
						{standing}
						{crowd}
						{tags}
					</>
				)
			}
			onPress={() =>
				stack.navigate('MeetingDetail', { schemeId, meetingId: id })
			}
		>
			{children}
		</Row>
	)
}
