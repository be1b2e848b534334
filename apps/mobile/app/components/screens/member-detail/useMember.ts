import {
	type MemberDetail,
	getMember,
	listMembers
} from '@crime-watch/contract/members'
import { PAGE_SIZE } from '@crime-watch/contract/paging'

import { useList } from '@/hooks/useList'
import { type Read, skip, useRead } from '@/hooks/useRead'
import { useScheme } from '@/hooks/useScheme'

/** Offline, a page that was never opened is drawn from the saved directory. */
export function useMember(membershipId: string): Read<MemberDetail> {
	const { schemeId } = useScheme()
	const read = useRead(getMember, { params: { schemeId, membershipId } })
	const listed = useList(
		listMembers,
		read.error?.offline
			? { params: { schemeId }, query: { limit: PAGE_SIZE.most } }
			: skip
	).items.find(member => member.id === membershipId)
	if (!listed?.userId) return read
	return {
		...read,
		error: undefined,
		data: {
			...listed,
			userId: listed.userId,
			profilePremises: null,
			invitedBy: null
		}
	}
}
