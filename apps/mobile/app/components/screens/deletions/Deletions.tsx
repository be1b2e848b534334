import UserRoundX from 'lucide-react-native/icons/user-round-x'
import type { ReactNode } from 'react'

import {
	type DeletionRequest,
	confirmDeletion,
	deletionDue,
	listDeletions
} from '@crime-watch/contract/erasure'
import { sayDay } from '@crime-watch/contract/london'
import { FORMER_MEMBER } from '@crime-watch/contract/people'

import { Page } from '@/components/layout/Page'
import { Card } from '@/components/ui/Card'
import { EmptyState } from '@/components/ui/EmptyState'
import { Loaded } from '@/components/ui/Loaded'
import { PersonAvatar } from '@/components/ui/PersonAvatar'
import { Text } from '@/components/ui/Text'
import { Button } from '@/components/ui/button/Button'
import { Row } from '@/components/ui/list/Row'
import { toast } from '@/components/ui/toast'

import { useConfirm } from '@/hooks/useConfirm'
import { useRead } from '@/hooks/useRead'
import { useScheme } from '@/hooks/useScheme'
import { useWrite } from '@/hooks/useWrite'

function RequestRow({
	membershipId,
	person,
	requestedAt
}: DeletionRequest): ReactNode {
	const { schemeId } = useScheme()
	const confirm = useConfirm()
	const [send] = useWrite(confirmDeletion)

	async function agree(): Promise<void> {
		const sure = await confirm({
			title: `Confirm for ${person.displayName}?`,
			message:
				'Unless another scheme has yet to confirm, their account is erased now. This cannot be undone.',
			action: 'Confirm',
			destructive: true
		})
		if (!sure) return
		await send({ params: { schemeId, membershipId } })
		toast.success('Deletion confirmed.')
	}

	return (
		<Row
			title={person.displayName}
			badge={person.badge}
			avatar={<PersonAvatar person={person} />}
			preview={`Asked on ${sayDay(requestedAt)}. Erased by ${sayDay(deletionDue(requestedAt))}.`}
		>
			<Button
				label='Confirm deletion'
				variant='outline'
				onPress={agree}
			/>
		</Row>
	)
}

export function Deletions(): ReactNode {
	const { schemeId } = useScheme()
	const read = useRead(listDeletions, { params: { schemeId } })
	return (
		<Page title='Deletion requests'>
			<Loaded read={read}>
				{({ items }) =>
					items.length === 0 ? (
						<EmptyState
							icon={UserRoundX}
							title='No requests waiting'
							hint='When a member asks for their account to be deleted, you confirm it here.'
						/>
					) : (
						<>
							<Text tone='quiet'>
								These people have asked for their accounts to be
								deleted. What they wrote for the scheme stays,
								from “{FORMER_MEMBER}”.
							</Text>
							<Card rows>
								{items.map(request => (
									<RequestRow
										key={request.membershipId}
										{...request}
									/>
								))}
							</Card>
						</>
					)
				}
			</Loaded>
		</Page>
	)
}
