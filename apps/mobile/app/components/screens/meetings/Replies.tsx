import { type ReactNode, useState } from 'react'

import {
	type MeetingDetail,
	type Rsvp,
	rsvp
} from '@crime-watch/contract/meetings'

import { Card } from '@/components/ui/Card'
import { Chips } from '@/components/ui/Chips'
import { PersonAvatar } from '@/components/ui/PersonAvatar'
import { Section } from '@/components/ui/Section'
import { Text } from '@/components/ui/Text'
import { Button } from '@/components/ui/button/Button'
import { Row } from '@/components/ui/list/Row'

import { RSVPS } from './rsvps.data'

const AT_A_TIME = 20

export function Replies({ meeting }: { meeting: MeetingDetail }): ReactNode {
	const [shown, setShown] = useState<Rsvp>('yes')
	const [most, setMost] = useState(AT_A_TIME)
	const whoSaid = (answer: Rsvp): MeetingDetail['respondents'] =>
		meeting.respondents.filter(({ id }) => meeting.rsvps[id] === answer)
	const people = whoSaid(shown)
	return (
		<Section title='Replies'>
			<Chips
				label='Replies'
				value={shown}
				onChange={setShown}
				options={rsvp.options.map(value => ({
					value,
					label: RSVPS[value].label,
					count: whoSaid(value).length
				}))}
			/>
			{people.length === 0 ? (
				<Text tone='quiet'>Nobody has said {shown}.</Text>
			) : (
				<Card rows>
					{people.slice(0, most).map(person => (
						<Row
							key={person.id}
							avatar={
								<PersonAvatar person={person} size='small' />
							}
							title={person.displayName}
							badge={person.badge}
							personRole={person.role}
						/>
					))}
					{people.length > most && (
						<Button
							label='Show more'
							variant='quiet'
							onPress={() => setMost(most + AT_A_TIME)}
						/>
					)}
				</Card>
			)}
		</Section>
	)
}
