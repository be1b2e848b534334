import SquareUserRound from 'lucide-react-native/icons/square-user-round'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import type { Incident } from '@crime-watch/contract/incidents'
import { sayDayAndTime } from '@crime-watch/contract/london'

import { Card } from '@/components/ui/Card'
import { Detail } from '@/components/ui/Detail'
import { Heading } from '@/components/ui/Heading'
import { PersonName } from '@/components/ui/PersonName'
import { Text } from '@/components/ui/Text'
import { AttachmentList } from '@/components/ui/attachments/AttachmentList'
import { Row } from '@/components/ui/list/Row'

import { useStack } from '@/hooks/useStack'

import { StatusTag } from '../incidents/StatusTag'
import { incidentTitle } from '../incidents/describe-incident'

/** The linked entry is not named here, so that it stays behind the gallery's notice and log. */
export function IncidentBody({ incident }: { incident: Incident }): ReactNode {
	const { schemeId, galleryEntryId: entryId } = incident
	const stack = useStack()
	const title = incidentTitle(incident)
	return (
		<>
			<Card>
				<StatusTag status={incident.status} />
				<View className='gap-0.5'>
					<Heading variant='title' selectable>
						{title}
					</Heading>
					<Text tone='quiet'>
						{sayDayAndTime(incident.occurredAt)}
					</Text>
				</View>
				<Text selectable>{incident.description}</Text>
				<AttachmentList attachments={incident.photos} title={title} />
			</Card>
			{entryId && (
				<Card rows>
					<Row
						icon={SquareUserRound}
						title='Linked gallery entry'
						preview='See who this is about.'
						onPress={() =>
							stack.push('GalleryEntry', { schemeId, entryId })
						}
					/>
				</Card>
			)}
			<Card>
				<Detail
					label='Police reference'
					value={incident.policeReference}
				/>
				<Detail
					label={`Reported on ${sayDayAndTime(incident.createdAt)} by`}
					value={
						<PersonName person={incident.reporter} variant='body' />
					}
				/>
			</Card>
		</>
	)
}
