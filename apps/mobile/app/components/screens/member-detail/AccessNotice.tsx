import Eye from 'lucide-react-native/icons/eye'
import EyeOff from 'lucide-react-native/icons/eye-off'
import type { ReactNode } from 'react'

import type { MemberDetail } from '@crime-watch/contract/members'

import { Notice } from '@/components/ui/Notice'
import type { Action } from '@/components/ui/overlay/ActionCard'

import { sayAccess } from '../member-access/describe-access'

interface Props {
	member: MemberDetail
	restore: Action
}

function explain(member: MemberDetail): string {
	const { awaitingApproval, leftSuspended, statusReason } = member
	if (awaitingApproval)
		return `Their password was reset before their address was verified, so someone else may now hold the account.${statusReason ? ` They were already suspended, and approving them lifts that. Reason given: ${statusReason}` : ''}`
	if (leftSuspended)
		return 'Their membership ended while it was suspended, so no invitation will let them back in.'
	return [sayAccess(member), statusReason && `Reason given: ${statusReason}`]
		.filter(Boolean)
		.join(' ')
}

/** Tells a manager whether this person can see offenders' photos, and why. */
export function AccessNotice({ member, restore }: Props): ReactNode {
	const { barrier, status } = member
	if (!barrier)
		return (
			<Notice icon={Eye} title='Can see the gallery'>
				{sayAccess(member)}
			</Notice>
		)
	return (
		<Notice
			tone='warning'
			icon={EyeOff}
			title='Cannot see the gallery or anything else'
			action={status === 'active' ? undefined : restore}
		>
			{explain(member)}
		</Notice>
	)
}
