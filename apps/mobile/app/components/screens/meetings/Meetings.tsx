import CalendarDays from 'lucide-react-native/icons/calendar-days'
import Plus from 'lucide-react-native/icons/plus'
import { type ReactNode, useState } from 'react'

import {
	type MeetingPeriod,
	listMeetings
} from '@crime-watch/contract/meetings'

import { Page } from '@/components/layout/Page'
import { Tabs } from '@/components/ui/Tabs'
import { Button } from '@/components/ui/button/Button'
import { PagedList } from '@/components/ui/list/PagedList'

import { useList } from '@/hooks/useList'
import { useScheme } from '@/hooks/useScheme'
import type { ScreenProps } from '@/navigation/navigation.types'

import { MeetingRow } from './MeetingRow'

const EMPTY = {
	upcoming: {
		title: 'No meetings coming up',
		hint: 'When one is scheduled, every member is told and reminded.'
	},
	past: {
		title: 'No past meetings',
		hint: 'A meeting moves here once it has ended.'
	}
}

export function Meetings({ navigation }: ScreenProps<'Meetings'>): ReactNode {
	const { schemeId, whyNot, counts } = useScheme()
	const [when, setWhen] = useState<MeetingPeriod>('upcoming')
	const list = useList(listMeetings, {
		params: { schemeId },
		query: { when, rsvps: false }
	})
	const refusal = whyNot('manageMeetings')
	const isEmpty = !list.isLoading && list.items.length === 0
	return (
		<Page
			title='Meetings'
			scroll={false}
			footer={
				(!refusal || isEmpty) && (
					<Button
						label='Schedule a meeting'
						icon={Plus}
						whyNot={refusal}
						onPress={() =>
							navigation.navigate('MeetingForm', { schemeId })
						}
					/>
				)
			}
		>
			<PagedList
				list={list}
				keyOf={meeting => meeting.id}
				renderItem={meeting => <MeetingRow meeting={meeting} />}
				header={
					<Tabs
						value={when}
						onChange={setWhen}
						options={[
							{
								value: 'upcoming',
								label: 'Upcoming',
								count: counts.meetings
							},
							{ value: 'past', label: 'Past' }
						]}
					/>
				}
				empty={{ icon: CalendarDays, ...EMPTY[when] }}
			/>
		</Page>
	)
}
