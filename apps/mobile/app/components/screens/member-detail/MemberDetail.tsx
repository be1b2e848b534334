import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Page } from '@/components/layout/Page'
import { Loaded } from '@/components/ui/Loaded'
import { Section } from '@/components/ui/Section'
import { Button } from '@/components/ui/button/Button'
import { MoreButton } from '@/components/ui/button/MoreButton'

import { useScheme } from '@/hooks/useScheme'
import type { ScreenProps } from '@/navigation/navigation.types'

import { DeletionNotice } from '../deletions/DeletionNotice'
import { useMemberActions } from '../member-edit/useMemberActions'
import { MemberPremises } from '../premises/MemberPremises'
import { MemberAffiliation } from '../scheme-organisations/MemberAffiliation'
import { HandOverButton } from '../succession/HandOverButton'
import { AccessNotice } from './AccessNotice'
import { LeaveButton } from './LeaveButton'
import { MemberFacts } from './MemberFacts'
import { MemberHeading } from './MemberHeading'
import { MemberHistory } from './MemberHistory'
import { MemberPermissions } from './MemberPermissions'
import { MemberTerms } from './MemberTerms'
import { useMember } from './useMember'

export function MemberDetail({
	route
}: ScreenProps<'MemberDetail'>): ReactNode {
	const { membershipId } = route.params
	const { may, membership } = useScheme()
	const read = useMember(membershipId)
	const actions = useMemberActions()
	const manager = may('manageMembers')
	const own = membershipId === membership.id
	const shown = read.data
	const ending =
		shown && manager && !own && shown.status !== 'removed' ? shown : null

	return (
		<Page
			title={own ? 'Your membership' : 'Member'}
			actions={
				shown &&
				manager && (
					<MoreButton
						title={shown.displayName}
						actions={actions.actionsFor(shown)}
					/>
				)
			}
			footer={
				ending &&
				!actions.whyNot(ending, {}) && (
					<View className='flex-row flex-wrap gap-2'>
						{ending.status === 'active' && (
							<Button
								{...actions.edit(ending, 'suspend')}
								label='Suspend'
								variant='outline'
								className='grow'
							/>
						)}
						<Button
							{...actions.edit(ending, 'remove')}
							label='Remove'
							variant='outline'
							className='grow'
						/>
					</View>
				)
			}
		>
			<Loaded read={read}>
				{member => (
					<>
						<MemberHeading member={member} />
						<DeletionNotice membershipId={membershipId} />
						{manager && member.barrier !== undefined && (
							<AccessNotice
								member={member}
								restore={actions.restore(member)}
							/>
						)}
						{member.status !== 'removed' && (manager || own) && (
							<>
								<MemberTerms
									member={member}
									actions={actions}
								/>
								<MemberPermissions
									member={member}
									actions={actions}
								/>
							</>
						)}
						<MemberAffiliation member={member} />
						<MemberPremises member={member} />
						<Section title='About'>
							<MemberFacts member={member} />
						</Section>
						{(manager || own) && <MemberHistory member={member} />}
						<HandOverButton member={member} />
						{own && <LeaveButton />}
					</>
				)}
			</Loaded>
			{actions.sheet}
		</Page>
	)
}
