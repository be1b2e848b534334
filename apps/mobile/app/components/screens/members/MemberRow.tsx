import type { ReactNode } from 'react'

import type { Member } from '@crime-watch/contract/members'

import { PersonAvatar } from '@/components/ui/PersonAvatar'
import { Row } from '@/components/ui/list/Row'
import type { Actions } from '@/components/ui/overlay/ActionCard'

import { useScheme } from '@/hooks/useScheme'
import { useStack } from '@/hooks/useStack'

import { sayWho } from './describe-member'
import { memberTags } from './member-tags'

interface Props {
	member: Member
	/** In place of their position and premises. */
	preview?: string
	actions?: Actions
}

export function MemberRow({
	member,
	preview = sayWho(member),
	actions
}: Props): ReactNode {
	const stack = useStack()
	const { schemeId, id, userId } = member
	const { may } = useScheme()

	function open(): void {
		if (userId)
			stack.navigate('MemberDetail', { schemeId, membershipId: id })
		else stack.navigate('Invitation', { schemeId, inviteId: id })
	}

	return (
		<Row
			avatar={<PersonAvatar person={member} />}
			title={member.displayName}
			badge={member.badge}
			personRole={userId ? member.role : null}
			preview={preview}
			tags={memberTags(member)}
			actions={actions}
			onPress={userId || may('manageMembers') ? open : undefined}
		/>
	)
}
