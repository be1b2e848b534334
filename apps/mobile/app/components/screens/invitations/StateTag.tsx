import type { ReactNode } from 'react'

import {
	INVITE_STATE_LABELS,
	type InviteState
} from '@crime-watch/contract/invites'

import { Tag } from '@/components/ui/Tag'

import { STATE_LOOKS } from './states.data'

export function StateTag({ state }: { state: InviteState }): ReactNode {
	return (
		<Tag label={INVITE_STATE_LABELS[state]} tone={STATE_LOOKS[state].tag} />
	)
}
