import {
	type MemberCounts,
	type MemberFilter,
	countMembers
} from '@crime-watch/contract/members'

import { useLastKnown } from '@/hooks/useLastKnown'
import { useRead } from '@/hooks/useRead'
import { useScheme } from '@/hooks/useScheme'

/** The last numbers stay while the next load, so that the chips do not jump. */
export function useCounts({ q, role, premisesId }: MemberFilter = {}):
	MemberCounts | undefined {
	const { schemeId } = useScheme()
	const { data, isLoading } = useRead(countMembers, {
		params: { schemeId },
		query: { q: q || undefined, role, premisesId }
	})
	const last = useLastKnown(data ?? null)
	return isLoading && last ? last : data
}
