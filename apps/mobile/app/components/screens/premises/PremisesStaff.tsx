import Plus from 'lucide-react-native/icons/plus'
import { type ReactNode, useState } from 'react'

import type { Member } from '@crime-watch/contract/members'
import {
	type Premises,
	type StaffMember,
	attachStaff,
	detachingEndsAccess,
	looksAfterStaff,
	whyNotAttach,
	whyNotDetach
} from '@crime-watch/contract/premises'
import { ROLE_LABELS } from '@crime-watch/contract/roles'

import { Card } from '@/components/ui/Card'
import { PersonAvatar } from '@/components/ui/PersonAvatar'
import { Section } from '@/components/ui/Section'
import { Tag } from '@/components/ui/Tag'
import { Text } from '@/components/ui/Text'
import { Row } from '@/components/ui/list/Row'

import { useScheme } from '@/hooks/useScheme'
import { useStack } from '@/hooks/useStack'
import { useWrite } from '@/hooks/useWrite'

import { MemberSheet } from './MemberSheet'
import { useStaffActions } from './useStaffActions'

interface Props {
	premises: Premises
	staff: StaffMember[]
}

export function PremisesStaff({ premises, staff }: Props): ReactNode {
	const { schemeId, holder, may } = useScheme()
	const stack = useStack()
	const [attach] = useWrite(attachStaff)
	const actionsFor = useStaffActions()
	const [choosing, setChoosing] = useState(false)
	const { id: premisesId, name } = premises

	async function add({ id: membershipId }: Member): Promise<void> {
		await attach({
			params: { schemeId, premisesId, membershipId },
			body: {}
		})
		setChoosing(false)
	}

	const row = (one: StaffMember): ReactNode => (
		<Row
			key={one.membershipId}
			avatar={<PersonAvatar person={one.person} />}
			title={one.person.displayName}
			badge={one.person.badge}
			personRole={one.role}
			preview={[
				ROLE_LABELS[one.role],
				one.worksElsewhere && 'Also works elsewhere'
			]
				.filter(Boolean)
				.join(' · ')}
			tags={
				(one.manager || one.suspended) && (
					<>
						{one.manager && (
							<Tag tone='accent' label='Premises manager' />
						)}
						{one.suspended && (
							<Tag tone='warning' label='Suspended' />
						)}
					</>
				)
			}
			onPress={
				one.suspended && !may('manageMembers')
					? undefined
					: () =>
							stack.navigate('MemberDetail', {
								schemeId,
								membershipId: one.membershipId
							})
			}
			actions={
				looksAfterStaff(holder, premises)
					? actionsFor({
							premisesId,
							premisesName: name,
							membershipId: one.membershipId,
							displayName: one.person.displayName,
							manager: one.manager,
							endsAccess: detachingEndsAccess(holder, one),
							whyNotDetach: whyNotDetach(holder, one, premises)
						})
					: undefined
			}
		/>
	)

	return (
		<Section
			title='Staff'
			hint={
				premises.mine === 'manager'
					? 'You manage this premises. Detach people as soon as they leave.'
					: undefined
			}
			action={
				may('manageMembers')
					? {
							label: 'Attach a member',
							icon: Plus,
							onPress: () => setChoosing(true)
						}
					: undefined
			}
		>
			{staff.length > 0 ? (
				<Card rows>{staff.map(row)}</Card>
			) : (
				<Card>
					<Text tone='quiet'>
						Nobody is attached to this premises yet.
					</Text>
				</Card>
			)}
			{choosing && (
				<MemberSheet
					title={`Who works at ${name}?`}
					whyNot={member =>
						staff.some(one => one.membershipId === member.id)
							? 'Already attached.'
							: whyNotAttach(holder, member)
					}
					onChoose={add}
					onClose={() => setChoosing(false)}
				/>
			)}
		</Section>
	)
}
