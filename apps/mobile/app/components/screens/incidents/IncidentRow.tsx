import Camera from 'lucide-react-native/icons/camera'
import type { ReactNode } from 'react'

import type { Incident } from '@crime-watch/contract/incidents'

import { Tag } from '@/components/ui/Tag'
import { Row } from '@/components/ui/list/Row'

import { counted, sayWhen } from '@/utils/words'

import { StatusTag } from './StatusTag'
import { incidentTitle } from './describe-incident'

interface Props {
	incident: Incident
	onPress: () => unknown
}

export function IncidentRow({ incident, onPress }: Props): ReactNode {
	const { description, status, photos, occurredAt, policeReference } =
		incident
	return (
		<Row
			title={incidentTitle(incident)}
			preview={description}
			trailing={sayWhen(occurredAt)}
			tags={
				<>
					<StatusTag status={status} />
					{!!policeReference && (
						<Tag label={`Ref ${policeReference}`} />
					)}
					{photos.length > 0 && (
						<Tag
							icon={Camera}
							label={counted(photos.length, 'photo')}
						/>
					)}
				</>
			}
			onPress={onPress}
		/>
	)
}
