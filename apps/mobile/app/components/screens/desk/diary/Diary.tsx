import { format } from 'date-fns/format'
import CalendarDays from 'lucide-react-native/icons/calendar-days'
import type { ReactNode } from 'react'

import { inLondon } from '@crime-watch/contract/london'
import { listMyMeetings } from '@crime-watch/contract/meetings'

import { TablePage } from '@/components/layout/table/TablePage'

import { useList } from '@/hooks/useList'

import { MeetingRow } from '../../meetings/MeetingRow'
import { RsvpControl } from '../../meetings/RsvpControl'
import { FromScheme } from '../FromScheme'
import { LeftOut } from '../LeftOut'
import { Clashes } from './Clashes'
import { MeetingPane } from './MeetingPane'
import { COLUMNS } from './columns.data'

export function Diary(): ReactNode {
	const list = useList(listMyMeetings)
	return (
		<TablePage
			title='Diary'
			list={list}
			keyOf={meeting => meeting.id}
			sectionOf={({ startAt }) =>
				format(inLondon(startAt), 'EEEE d MMMM yyyy')
			}
			header={<LeftOut />}
			empty={{
				icon: CalendarDays,
				title: 'No meetings coming up',
				hint: 'A meeting in any of your schemes appears here as soon as it is scheduled.'
			}}
			row={meeting => (
				<FromScheme schemeId={meeting.schemeId}>
					<MeetingRow meeting={meeting}>
						{meeting.clashCount > 0 && (
							<>
								<Clashes meeting={meeting} />
								<RsvpControl meeting={meeting} />
							</>
						)}
					</MeetingRow>
				</FromScheme>
			)}
			columns={COLUMNS}
			prompt='Choose a meeting to read its agenda and reply.'
			detail={meeting => (
				<>
					<Clashes meeting={meeting} />
					<MeetingPane meeting={meeting} />
				</>
			)}
		/>
	)
}
