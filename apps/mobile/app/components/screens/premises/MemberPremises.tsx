import Plus from 'lucide-react-native/icons/plus'
import Store from 'lucide-react-native/icons/store'
import { type ReactNode, useState } from 'react'

import type { Membership } from '@crime-watch/contract/membership'
import {
	type Workplace,
	attachStaff,
	whyNotAppoint,
	whyNotAttach
} from '@crime-watch/contract/premises'

import { Card } from '@/components/ui/Card'
import { Section } from '@/components/ui/Section'
import { Tag } from '@/components/ui/Tag'
import { Text } from '@/components/ui/Text'
import { Row } from '@/components/ui/list/Row'

import { useScheme } from '@/hooks/useScheme'
import { useStack } from '@/hooks/useStack'
import { useWrite } from '@/hooks/useWrite'

import { PremisesSheet } from './PremisesSheet'
import { useStaffActions } from './useStaffActions'

interface Props {
	member: Pick<Membership, 'id' | 'userId' | 'role' | 'status'> & {
		displayName: string
		premises: Workplace[]
	}
}

/** The part of a member's page that says where they work. */
export function MemberPremises({ member }: Props): ReactNode {
	const { schemeId, holder, may } = useScheme()
	const stack = useStack()
	const [attach] = useWrite(attachStaff)
	const actionsFor = useStaffActions()
	const [choosing, setChoosing] = useState(false)
	const { id: membershipId, displayName, premises } = member
	const whyNot = whyNotAttach(holder, member)
	const manager = may('manageMembers')
	if (member.status === 'removed' || (premises.length === 0 && !manager))
		return null

	return (
		<Section
			title='Premises'
			hint={manager ? (whyNot ?? undefined) : undefined}
			action={
				whyNot
					? undefined
					: {
							label: 'Attach',
							spoken: 'Attach to a premises',
							icon: Plus,
							onPress: () => setChoosing(true)
						}
			}
		>
			{premises.length === 0 ? (
				<Card>
					<Text tone='quiet'>Not attached to any premises.</Text>
				</Card>
			) : (
				<Card rows>
					{premises.map(place => (
						<Row
							key={place.id}
							icon={Store}
							title={place.name}
							tags={
								place.manager && (
									<Tag
										tone='accent'
										label='Premises manager'
									/>
								)
							}
							onPress={() =>
								stack.navigate('PremisesDetail', {
									schemeId,
									premisesId: place.id
								})
							}
							actions={
								whyNot
									? undefined
									: actionsFor({
											premisesId: place.id,
											premisesName: place.name,
											membershipId,
											displayName,
											manager: place.manager,
											whyNotDetach: place.manager
												? whyNotAppoint(holder)
												: null
										})
							}
						/>
					))}
				</Card>
			)}
			{choosing && (
				<PremisesSheet
					title={`Where does ${displayName} work?`}
					mayAdd
					onChoose={({ id: premisesId }) =>
						attach({
							params: { schemeId, premisesId, membershipId },
							body: {}
						})
					}
					onClose={() => setChoosing(false)}
				/>
			)}
		</Section>
	)
}
