import type { ReactNode } from 'react'

import { getMeeting } from '@crime-watch/contract/meetings'

import { Page } from '@/components/layout/Page'
import { Loaded } from '@/components/ui/Loaded'

import { skip, useRead } from '@/hooks/useRead'
import type { ScreenProps } from '@/navigation/navigation.types'

import { MeetingEditor } from './MeetingEditor'

export function MeetingForm({ route }: ScreenProps<'MeetingForm'>): ReactNode {
	const { schemeId, meetingId } = route.params
	const read = useRead(
		getMeeting,
		meetingId ? { params: { schemeId, meetingId } } : skip
	)
	if (!meetingId || read.data) return <MeetingEditor meeting={read.data} />
	return (
		<Page title='Edit meeting'>
			<Loaded read={read}>{() => null}</Loaded>
		</Page>
	)
}
