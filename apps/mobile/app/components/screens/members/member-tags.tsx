import type { ReactNode } from 'react'

import { sayEnd } from '@crime-watch/contract/member-rules'
import type { Member } from '@crime-watch/contract/members'

import { Tag } from '@/components/ui/Tag'

import { isUnseen } from './describe-member'

/** What is out of the ordinary about a member. Null if nothing is, so that a Row leaves no gap. */
export function memberTags(member: Member): ReactNode {
	const { status, awaitingApproval, suspendedUntil, endsAt } = member
	if (status === 'invited') return <Tag tone='info' label='Invited' />
	if (status === 'removed') return <Tag label='No longer a member' />
	const unseen = isUnseen(member)
	if (status === 'active' && !endsAt && !unseen) return null
	return (
		<>
			{awaitingApproval && (
				<Tag tone='danger' label='Awaiting approval' />
			)}
			{status === 'suspended' &&
				(!awaitingApproval || !!member.statusReason) && (
					<Tag
						tone='warning'
						label={
							suspendedUntil
								? `Suspended until ${sayEnd(suspendedUntil)}`
								: 'Suspended'
						}
					/>
				)}
			{!!endsAt && <Tag tone='info' label={`Ends ${sayEnd(endsAt)}`} />}
			{unseen && <Tag label='Not seen lately' />}
		</>
	)
}
