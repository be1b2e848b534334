import Briefcase from 'lucide-react-native/icons/briefcase'
import IdCard from 'lucide-react-native/icons/id-card'
import UserRound from 'lucide-react-native/icons/user-round'
import type { ReactNode } from 'react'

import { sayOfficer } from '@crime-watch/contract/badges'
import { getAffiliation } from '@crime-watch/contract/holdings'
import type { Member } from '@crime-watch/contract/members'

import { Card } from '@/components/ui/Card'
import { Section } from '@/components/ui/Section'
import { Row } from '@/components/ui/list/Row'

import { skip, useRead } from '@/hooks/useRead'
import { useScheme } from '@/hooks/useScheme'

import {
	ORGANISATION_ICONS,
	sayKind
} from '../organisations/describe-organisation'
import { useHolding } from './useHolding'

export function MemberAffiliation({ member }: { member: Member }): ReactNode {
	const { schemeId, may } = useScheme()
	const params = { schemeId, membershipId: member.id }
	const { data } = useRead(
		getAffiliation,
		member.status === 'removed' ? skip : { params }
	)
	const hold = useHolding()
	if (!data) return null
	const { heldFor, choices } = data
	const officer = data.officer && sayOfficer(data.officer)
	const showHolding = !!heldFor || choices.length > 0
	if (!officer && !showHolding) return null

	return (
		<Section title='Organisation'>
			<Card rows>
				{!!officer && (
					<Row
						icon={IdCard}
						title={officer}
						preview='In their own words'
					/>
				)}
				{showHolding && (
					<Row
						icon={
							heldFor
								? ORGANISATION_ICONS[heldFor.kind]
								: UserRound
						}
						title={
							heldFor
								? `Held for ${heldFor.name}`
								: 'A personal membership'
						}
						preview={
							heldFor
								? sayKind(heldFor)
								: 'No organisation can see it or end it.'
						}
						actions={[
							...choices
								.filter(choice => choice.id !== heldFor?.id)
								.map(choice => ({
									label: `Hold it for ${choice.name}`,
									icon: Briefcase,
									onPress: () => hold(params, choice)
								})),
							heldFor &&
								may('runScheme') && {
									label: 'Make it personal',
									icon: UserRound,
									onPress: () => hold(params, null)
								}
						]}
					/>
				)}
			</Card>
		</Section>
	)
}
