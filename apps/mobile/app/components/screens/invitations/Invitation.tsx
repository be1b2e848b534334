import { type ReactNode, useState } from 'react'

import { getInvite } from '@crime-watch/contract/invite-follow-up'
import type { Invite } from '@crime-watch/contract/invites'
import { sayDay, sayDayAndTime } from '@crime-watch/contract/london'
import { PERMISSION_WORDS, ROLE_LABELS } from '@crime-watch/contract/roles'

import { Page } from '@/components/layout/Page'
import { Card } from '@/components/ui/Card'
import { Detail } from '@/components/ui/Detail'
import { Heading } from '@/components/ui/Heading'
import { Loaded } from '@/components/ui/Loaded'
import { Notice } from '@/components/ui/Notice'
import { Button } from '@/components/ui/button/Button'

import { useRead } from '@/hooks/useRead'
import type { ScreenProps } from '@/navigation/navigation.types'

import { CodeCard } from './CodeCard'
import { CorrectAddress } from './CorrectAddress'
import { StateNotice } from './StateNotice'
import { useInviteActions } from './useInviteActions'

function factsOf(invite: Invite): Record<string, string | null> {
	const { permissions, endsAt, sentAt, usedAt } = invite
	return {
		'Email address': invite.email,
		Role: ROLE_LABELS[invite.role],
		Permissions:
			permissions.map(name => PERMISSION_WORDS[name].label).join(', ') ||
			'None',
		Premises: invite.premises,
		'Access ends': endsAt && sayDay(endsAt),
		Note: invite.note,
		Invited: `${sayDay(invite.createdAt)}, by ${invite.inviterName}`,
		Emailed:
			invite.state === 'sent' && sentAt ? sayDayAndTime(sentAt) : null,
		Joined: usedAt && sayDayAndTime(usedAt)
	}
}

export function Invitation({ route }: ScreenProps<'Invitation'>): ReactNode {
	const { schemeId, inviteId } = route.params
	const read = useRead(getInvite, { params: { schemeId, inviteId } })
	const [correcting, setCorrecting] = useState(false)
	const actionsFor = useInviteActions(() => setCorrecting(true))

	return (
		<Page title='Invitation'>
			<Loaded read={read}>
				{invite => (
					<>
						<Heading>{invite.name ?? invite.email}</Heading>
						<StateNotice invite={invite} />
						<CodeCard invite={invite} />
						{invite.whyNotChange ? (
							<Notice title='Not yours to share or change'>
								{invite.whyNotChange}
							</Notice>
						) : (
							actionsFor(invite).map(
								({ label, icon, onPress }) => (
									<Button
										key={label}
										label={label}
										icon={icon}
										variant='outline'
										onPress={onPress}
									/>
								)
							)
						)}
						<Card>
							{Object.entries(factsOf(invite)).map(
								([label, value]) => (
									<Detail
										key={label}
										label={label}
										value={value}
									/>
								)
							)}
						</Card>
						{correcting && (
							<CorrectAddress
								invite={invite}
								onClose={() => setCorrecting(false)}
							/>
						)}
					</>
				)}
			</Loaded>
		</Page>
	)
}
