import type { ReactNode } from 'react'

import { sayDay } from '@crime-watch/contract/london'
import type { MemberDetail } from '@crime-watch/contract/members'

import { Card } from '@/components/ui/Card'
import { Detail } from '@/components/ui/Detail'

import { sayLastSeen } from '../members/describe-member'

export function MemberFacts({ member }: { member: MemberDetail }): ReactNode {
	const { lastSeenAt, agreedAt } = member
	return (
		<Card>
			<Detail
				label='Last seen'
				value={lastSeenAt && sayLastSeen(lastSeenAt)}
			/>
			<Detail label='Email address' value={member.email} />
			<Detail label='Joined' value={sayDay(member.joinedAt)} />
			<Detail label='Invited by' value={member.invitedBy?.displayName} />
			<Detail
				label='Accepted the scheme’s rules'
				value={agreedAt && sayDay(agreedAt)}
			/>
			<Detail
				label='Premises named in their own profile'
				value={member.profilePremises}
			/>
		</Card>
	)
}
