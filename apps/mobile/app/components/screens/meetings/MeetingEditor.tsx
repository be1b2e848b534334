import type { ReactNode } from 'react'

import { londonDay } from '@crime-watch/contract/london'
import {
	DEFAULT_REMINDERS,
	type MeetingDetail,
	createMeeting,
	updateMeeting
} from '@crime-watch/contract/meetings'

import { Page } from '@/components/layout/Page'
import { DateTimeField } from '@/components/ui/field/DateTimeField'
import { SubmitButton } from '@/components/ui/field/SubmitButton'
import { TextField } from '@/components/ui/field/TextField'

import { useEditVersion } from '@/hooks/useEditVersion'
import { useNeedsConnection } from '@/hooks/useNeedsConnection'
import { useSchemaForm } from '@/hooks/useSchemaForm'
import { useScheme } from '@/hooks/useScheme'
import { useStack } from '@/hooks/useStack'
import { useWrite } from '@/hooks/useWrite'
import { meetingSchema } from '@/schemas/meeting.schema'

import { VenueField } from '../premises/VenueField'
import { RemindersField } from './RemindersField'
import { useEndFollowsStart } from './useEndFollowsStart'

/** Edits a meeting, or with none schedules one. */
export function MeetingEditor({
	meeting
}: {
	meeting?: MeetingDetail
}): ReactNode {
	const { schemeId, whyNot } = useScheme()
	const stack = useStack()
	const whyNotOffline = useNeedsConnection()
	const [create] = useWrite(createMeeting)
	const [update] = useWrite(updateMeeting)
	const version = useEditVersion(meeting?.version)
	const form = useSchemaForm({
		schema: meetingSchema,
		defaults: meeting ?? {
			title: '',
			startAt: '',
			endAt: '',
			place: '',
			agenda: '',
			reminderMinutes: [...DEFAULT_REMINDERS]
		},
		onSubmit: async body => {
			if (meeting) {
				await update({
					params: { schemeId, meetingId: meeting.id },
					body: { ...body, version: version() }
				})
				return stack.goBack()
			}
			const { id } = await create({ params: { schemeId }, body })
			stack.replace('MeetingDetail', { schemeId, meetingId: id })
		}
	})
	useEndFollowsStart(form)

	const today = londonDay(new Date())
	return (
		<Page
			title={meeting ? 'Edit meeting' : 'New meeting'}
			footer={
				<SubmitButton
					form={form}
					label={meeting ? 'Save changes' : 'Schedule'}
					whyNot={whyNot('manageMeetings') ?? whyNotOffline}
				/>
			}
		>
			<TextField form={form} name='title' label='Title' />
			<DateTimeField
				form={form}
				name='startAt'
				label='Starts'
				earliest={today}
				hint={
					meeting?.respondents.length
						? 'Moving it to another day clears the replies, and asks everyone again.'
						: undefined
				}
			/>
			<DateTimeField
				form={form}
				name='endAt'
				label='Ends'
				earliest={today}
			/>
			<VenueField form={form} name='place' label='Place' />
			<TextField
				form={form}
				name='agenda'
				label='Agenda (optional)'
				kind='prose'
			/>
			<RemindersField
				form={form}
				name='reminderMinutes'
				label='Reminders'
			/>
		</Page>
	)
}
