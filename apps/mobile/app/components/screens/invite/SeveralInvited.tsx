import type { ReactNode } from 'react'

import { type inviteToSeveral, sayCode } from '@crime-watch/contract/invites'
import type { Reply } from '@crime-watch/contract/route'

import { Page } from '@/components/layout/Page'
import { Card } from '@/components/ui/Card'
import { Notice } from '@/components/ui/Notice'
import { Tag } from '@/components/ui/Tag'
import { Text } from '@/components/ui/Text'
import { Button } from '@/components/ui/button/Button'
import { Row } from '@/components/ui/list/Row'

import { useMySchemes } from '@/hooks/useMySchemes'
import { useStack } from '@/hooks/useStack'
import { counted } from '@/utils/words'

export type SeveralSent = Reply<typeof inviteToSeveral> & { email: string }

const TAGS = {
	refused: { tone: 'danger', label: 'Not invited' },
	member: { tone: 'info', label: 'Already a member' },
	invited: { tone: 'info', label: 'Already invited' },
	new: { tone: 'success', label: 'Invited' }
} as const

export function SeveralInvited({ email, items }: SeveralSent): ReactNode {
	const stack = useStack()
	const { schemes } = useMySchemes()
	const names = new Map(schemes.map(({ scheme }) => [scheme.id, scheme.name]))
	const made = items.filter(item => item.invite)
	const missed = items.filter(item => !item.invite)
	const share = missed.length > 0 ? `${made.length} of ` : ''
	const delay = made[0]?.invite?.stateReason
	return (
		<Page
			title={`Invited to ${share}${counted(items.length, 'scheme')}`}
			footer={<Button label='Done' onPress={() => stack.goBack()} />}
		>
			{made.length > 0 && (
				<Text>
					<Text variant='strong'>{email}</Text> has a code for each
					scheme that is marked Invited. Open one to share or follow
					it.
				</Text>
			)}
			{!!delay && <Notice>{delay}</Notice>}
			<Card rows>
				{[...missed, ...made].map(
					({ schemeId, outcome, reason, invite }) => (
						<Row
							key={schemeId}
							title={
								names.get(schemeId) ??
								'A scheme that you have left'
							}
							preview={invite && `Code ${sayCode(invite.code)}`}
							trailing={<Tag {...TAGS[outcome]} />}
							onPress={
								invite &&
								(() =>
									stack.navigate('Invitation', {
										schemeId,
										inviteId: invite.id
									}))
							}
						>
							{outcome === 'refused' && (
								<Text
									variant='small'
									tone='quiet'
									className='flex-1'
								>
									{reason}
								</Text>
							)}
						</Row>
					)
				)}
			</Card>
		</Page>
	)
}
