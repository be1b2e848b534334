import type { ReactNode } from 'react'
import { View } from 'react-native'

import {
	type Meeting,
	answerMeeting,
	rsvp
} from '@crime-watch/contract/meetings'

import { Text } from '@/components/ui/Text'
import { Button } from '@/components/ui/button/Button'

import { useNeedsConnection } from '@/hooks/useNeedsConnection'
import { useWrite } from '@/hooks/useWrite'

import { RSVPS } from './rsvps.data'

/** Yes, maybe or no in one tap, for a meeting of any of the person's schemes. */
export function RsvpControl({ meeting }: { meeting: Meeting }): ReactNode {
	const [answer, { busy }] = useWrite(answerMeeting)
	const whyNot = useNeedsConnection()
	const params = { schemeId: meeting.schemeId, meetingId: meeting.id }
	return (
		<View className='w-full gap-1.5'>
			<View
				role='group'
				aria-label={`Are you going to ${meeting.title}?`}
				className='flex-row flex-wrap gap-2'
			>
				{rsvp.options.map(value => {
					const { answer: label, icon } = RSVPS[value]
					const chosen = value === meeting.myRsvp
					return (
						<Button
							key={value}
							label={label}
							icon={icon}
							spoken={
								chosen ? `${label}, your answer` : undefined
							}
							variant={chosen ? 'filled' : 'outline'}
							className='grow'
							disabled={!!whyNot}
							onPress={() =>
								!chosen &&
								!busy &&
								answer({ params, body: { rsvp: value } })
							}
						/>
					)
				})}
			</View>
			{!!whyNot && (
				<Text variant='small' tone='quiet' className='text-center'>
					{whyNot}
				</Text>
			)}
		</View>
	)
}
