import type { ReactNode } from 'react'

import { getInvite } from '@crime-watch/contract/invite-follow-up'
import type { IssuedInvite } from '@crime-watch/contract/invites'
import { aRole } from '@crime-watch/contract/roles'

import { CodeCard } from '@/components/screens/invitations/CodeCard'
import { StateNotice } from '@/components/screens/invitations/StateNotice'
import { Text } from '@/components/ui/Text'

import { useRead } from '@/hooks/useRead'

/** Follows the invitation as its email goes, and as the person joins. */
export function InviteSent({ sent }: { sent: IssuedInvite }): ReactNode {
	const { data: invite = sent } = useRead(getInvite, {
		params: { schemeId: sent.schemeId, inviteId: sent.id }
	})
	return (
		<>
			<Text>
				<Text variant='strong'>{invite.email}</Text> is invited as{' '}
				{aRole(invite.role)}.
			</Text>
			<StateNotice invite={invite} />
			<CodeCard invite={invite} />
		</>
	)
}
