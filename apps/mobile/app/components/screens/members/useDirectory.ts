import { useEffect } from 'react'

import {
	type Member,
	type MemberFilter,
	listMembers
} from '@crime-watch/contract/members'
import { PAGE_SIZE } from '@crime-watch/contract/paging'

import { type List, useList } from '@/hooks/useList'
import { useOnline } from '@/hooks/useOnline'
import { useScheme } from '@/hooks/useScheme'
import { matches } from '@/utils/words'

import { isUnseen } from './describe-member'
import { useCounts } from './useCounts'

/** Read ahead this far, so that all of a usual scheme is saved for reading offline. */
const READ_AHEAD = 2 * PAGE_SIZE.most

function passes(member: Member, filter: MemberFilter): boolean {
	const {
		q = '',
		status,
		role,
		permission,
		premisesId,
		unseen,
		awaiting
	} = filter
	return (
		matches(
			q,
			member.displayName,
			member.email,
			...member.premises.map(place => place.name)
		) &&
		(!status || member.status === status) &&
		(!role || member.role === role) &&
		(!permission || member.permissions.includes(permission)) &&
		(!premisesId ||
			member.premises.some(place => place.id === premisesId)) &&
		(!unseen || isUnseen(member)) &&
		(!awaiting || !!member.awaitingApproval)
	)
}

interface Directory extends List<Member> {
	/** Offline, with more people in the scheme than were saved. */
	savedInPart: boolean
}

/** The server searches and filters. Offline, the saved list is narrowed here instead. */
export function useDirectory(filter: MemberFilter, limit?: number): Directory {
	const { schemeId } = useScheme()
	const online = useOnline()
	const listed = useCounts()?.listed ?? 0
	const unlisted = filter.status === 'invited' || filter.status === 'removed'
	const asked = online
		? filter
		: { status: unlisted ? filter.status : undefined }
	const whole = !Object.values(asked).some(Boolean)
	const list = useList(listMembers, {
		params: { schemeId },
		query: { ...asked, limit: whole ? PAGE_SIZE.most : limit }
	})

	const { hasMore, items, loadMore, isFetching, error } = list
	const behind =
		online &&
		whole &&
		hasMore &&
		items.length < READ_AHEAD &&
		!isFetching &&
		!error
	useEffect(() => {
		if (behind) loadMore()
	}, [behind, loadMore])

	return {
		...list,
		items: online ? items : items.filter(member => passes(member, filter)),
		savedInPart: !online && whole && !error && items.length < listed
	}
}
