import { listMyInvites } from '@crime-watch/contract/invite-replies'
import { listNotices } from '@crime-watch/contract/notices'

import { useMe } from '@/hooks/useMe'
import { useRead } from '@/hooks/useRead'

/** Whether Home shows a notice, an invitation or the prompt to verify. */
export function useHasPrompt(): boolean {
	const { emailVerified } = useMe()
	const reads = [
		useRead(listNotices, { query: { unread: true, limit: 1 } }),
		useRead(listMyInvites)
	]
	return !emailVerified || reads.some(({ data }) => data?.items.length)
}
