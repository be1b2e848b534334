import UserRoundX from 'lucide-react-native/icons/user-round-x'
import type { ReactNode } from 'react'

import { deletionDue, listDeletions } from '@crime-watch/contract/erasure'
import { sayDay } from '@crime-watch/contract/london'

import { Notice } from '@/components/ui/Notice'

import { skip, useRead } from '@/hooks/useRead'
import { useScheme } from '@/hooks/useScheme'
import { useStack } from '@/hooks/useStack'

/** For a member's page, which is where a request's notification leads. */
export function DeletionNotice({
	membershipId
}: {
	membershipId: string
}): ReactNode {
	const { schemeId, may } = useScheme()
	const stack = useStack()
	const request = useRead(
		listDeletions,
		may('runScheme') ? { params: { schemeId } } : skip
	).data?.items.find(one => one.membershipId === membershipId)
	if (!request) return null
	return (
		<Notice
			tone='warning'
			icon={UserRoundX}
			title='Asked for their account to be deleted'
			action={{
				label: 'See the request',
				// Confirming may erase the page that Back would return to.
				onPress: () => stack.replace('Deletions', { schemeId })
			}}
		>
			{`It is erased once all their schemes confirm, or by ${sayDay(deletionDue(request.requestedAt))}.`}
		</Notice>
	)
}
