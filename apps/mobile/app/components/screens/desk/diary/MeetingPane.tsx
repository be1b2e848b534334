import type { ReactNode } from 'react'

import { type Meeting, getMeeting } from '@crime-watch/contract/meetings'

import { DetailActions } from '@/components/layout/table/DetailActions'
import { Loaded } from '@/components/ui/Loaded'
import { Text } from '@/components/ui/Text'

import { useRead } from '@/hooks/useRead'

import { MeetingBody } from '../../meetings/MeetingBody'
import { RsvpControl } from '../../meetings/RsvpControl'

export function MeetingPane({ meeting }: { meeting: Meeting }): ReactNode {
	const read = useRead(getMeeting, {
		params: { schemeId: meeting.schemeId, meetingId: meeting.id }
	})
	return (
		<>
			<Loaded read={read}>
				{full => <MeetingBody meeting={full} />}
			</Loaded>
			<DetailActions>
				<Text variant='label'>Are you going?</Text>
				<RsvpControl meeting={meeting} />
			</DetailActions>
		</>
	)
}
