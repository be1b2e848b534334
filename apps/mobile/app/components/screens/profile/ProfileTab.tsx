import UserRound from 'lucide-react-native/icons/user-round'
import { type ReactNode, useState } from 'react'

import { Card } from '@/components/ui/Card'
import { Row } from '@/components/ui/list/Row'

import { OtherSchemesRow } from '../my-schemes/OtherSchemesRow'
import { DetailsSheet } from './DetailsSheet'
import { PhotoRow } from './PhotoRow'

export function ProfileTab(): ReactNode {
	const [editing, setEditing] = useState(false)
	return (
		<>
			<Card rows>
				<Row
					icon={UserRound}
					title='Name and premises'
					preview='Who you are and where you work.'
					onPress={() => setEditing(true)}
				/>
				<PhotoRow />
				<OtherSchemesRow />
			</Card>
			{editing && <DetailsSheet onClose={() => setEditing(false)} />}
		</>
	)
}
