import CalendarX from 'lucide-react-native/icons/calendar-x'
import Pencil from 'lucide-react-native/icons/pencil'
import type { ReactNode } from 'react'

import { type Meeting, cancelMeeting } from '@crime-watch/contract/meetings'

import { MoreButton } from '@/components/ui/button/MoreButton'

import { useConfirm } from '@/hooks/useConfirm'
import { useNeedsConnection } from '@/hooks/useNeedsConnection'
import { useStack } from '@/hooks/useStack'
import { useWrite } from '@/hooks/useWrite'

export function MeetingMenu({ meeting }: { meeting: Meeting }): ReactNode {
	const stack = useStack()
	const confirm = useConfirm()
	const [cancel] = useWrite(cancelMeeting)
	const whyNot = useNeedsConnection()
	const params = { schemeId: meeting.schemeId, meetingId: meeting.id }

	async function askToCancel(): Promise<void> {
		const agreed = await confirm({
			title: 'Cancel this meeting?',
			message:
				'Every member will be told, and its reminders will stop. This cannot be undone.',
			action: 'Cancel meeting',
			cancel: 'Keep it',
			destructive: true
		})
		if (agreed) await cancel({ params })
	}

	return (
		<MoreButton
			title={meeting.title}
			actions={[
				{
					label: 'Edit',
					icon: Pencil,
					whyNot,
					onPress: () => stack.navigate('MeetingForm', params)
				},
				{
					label: 'Cancel this meeting',
					icon: CalendarX,
					destructive: true,
					whyNot,
					onPress: askToCancel
				}
			]}
		/>
	)
}
