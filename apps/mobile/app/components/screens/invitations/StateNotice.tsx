import type { ReactNode } from 'react'

import { INVITE_STATE_LABELS, type Invite } from '@crime-watch/contract/invites'

import { Notice } from '@/components/ui/Notice'

import { STATE_LOOKS } from './states.data'

export function StateNotice({ invite }: { invite: Invite }): ReactNode {
	const { notice, meaning } = STATE_LOOKS[invite.state]
	return (
		<Notice tone={notice} title={INVITE_STATE_LABELS[invite.state]}>
			{invite.stateReason ?? meaning}
		</Notice>
	)
}
