import type { ReactNode } from 'react'

import { isUnsettled } from '@crime-watch/contract/invite-follow-up'
import { INVITE_STATE_LABELS, type Invite } from '@crime-watch/contract/invites'
import { ROLE_LABELS } from '@crime-watch/contract/roles'

import { Avatar } from '@/components/ui/Avatar'
import { Tag } from '@/components/ui/Tag'
import { Text } from '@/components/ui/Text'
import { Row } from '@/components/ui/list/Row'
import { TickRow } from '@/components/ui/list/TickRow'
import type { Actions } from '@/components/ui/overlay/ActionCard'

import { useStack } from '@/hooks/useStack'
import { sayWhen } from '@/utils/words'

import { StateTag } from './StateTag'

interface Props {
	invite: Invite
	actions: Actions
	/** Given while the list is choosing. */
	tick?: { checked: boolean; onChange: () => void }
}

export function InvitationRow({ invite, actions, tick }: Props): ReactNode {
	const stack = useStack()
	const { id, schemeId, name, email, premises, role, state } = invite
	const title = name ?? email
	const preview = [name && email, premises].filter(Boolean).join(' · ')

	if (tick)
		return (
			<TickRow
				label={title}
				hint={[INVITE_STATE_LABELS[state], preview]
					.filter(Boolean)
					.join(' · ')}
				whyNot={
					isUnsettled(invite)
						? invite.whyNotChange
						: INVITE_STATE_LABELS[state]
				}
				{...tick}
			/>
		)
	return (
		<Row
			avatar={<Avatar name={title} />}
			title={title}
			preview={preview}
			tags={
				<>
					<StateTag state={state} />
					{role !== 'member' && (
						<Tag label={ROLE_LABELS[role]} tone='accent' />
					)}
					<Text variant='caption' tone='quiet'>
						{sayWhen(
							invite.usedAt ?? invite.sentAt ?? invite.createdAt
						)}
					</Text>
					{state === 'undelivered' && (
						<Text variant='small' tone='danger' className='w-full'>
							{invite.stateReason}
						</Text>
					)}
				</>
			}
			onPress={() =>
				stack.navigate('Invitation', { schemeId, inviteId: id })
			}
			actions={actions}
		/>
	)
}
