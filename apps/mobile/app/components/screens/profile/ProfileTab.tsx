import BadgeCheck from 'lucide-react-native/icons/badge-check'
import UserRound from 'lucide-react-native/icons/user-round'
import { type ReactNode, useState } from 'react'

import { Card } from '@/components/ui/Card'
import { Row } from '@/components/ui/list/Row'

import { useStack } from '@/hooks/useStack'

import { OtherSchemesRow } from '../my-schemes/OtherSchemesRow'
import { DetailsSheet } from './DetailsSheet'
import { PhotoRow } from './PhotoRow'

export function ProfileTab(): ReactNode {
	const [editing, setEditing] = useState(false)
	const stack = useStack()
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
				<Row
					icon={BadgeCheck}
					title='Badge and organisations'
					preview='For police, councils and businesses.'
					onPress={() => stack.navigate('Organisations')}
				/>
				<OtherSchemesRow />
			</Card>
			{editing && <DetailsSheet onClose={() => setEditing(false)} />}
		</>
	)
}
